import {
  SYSTEM_SETTINGS_FAILURE_TEXT,
  useDialogs,
} from '../../hooks/useDialogs';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePlatform } from '../../hooks/usePlatform';

/** Returns the action that changes the notification permission: the prompt, or the system settings after it. */
export function usePermissionAction(): {
  label: string;
  onPress(): Promise<unknown>;
} {
  const { notificationScheduler } = usePlatform();
  const { permission, requestPermission } = useNotificationPermission();
  const { runWithErrorDialog } = useDialogs();
  return permission === 'undetermined'
    ? { label: 'Allow', onPress: requestPermission }
    : {
        label: 'Open settings',
        onPress: () =>
          runWithErrorDialog(
            () => notificationScheduler.openSettings(),
            SYSTEM_SETTINGS_FAILURE_TEXT,
          ),
      };
}

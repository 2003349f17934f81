import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTasks } from '../../hooks/useDatabaseQuery';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { NotificationPermissionContext } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { NotificationPermission } from '../../platform/NotificationScheduler';
import { createSerialQueue } from '../../platform/serialQueue';
import {
  readNotificationPermission,
  reconcileReminders,
  requestNotificationPermission,
} from '../../services/reminders';

/** Reconciles reminders at launch, after changes and on foreground, and supplies the permission status. */
export function ReminderProvider({
  children,
}: PropsWithChildren): ReactElement {
  const services = useServices();
  const tasks = useTasks();
  const areRemindersEnabled = useSetting('remindersEnabled');
  const isLockEnabled = useSetting('lockEnabled');
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );
  const [enqueueOperation] = useState(createSerialQueue);

  const synchronizeReminders = useCallback(
    () =>
      enqueueOperation(async () => {
        try {
          setPermission(await readNotificationPermission(services));
          await reconcileReminders(services);
        } catch {
          // Reminders are derived state: the next change or foreground repairs them.
        }
      }),
    [enqueueOperation, services],
  );

  useForegroundListener(synchronizeReminders);
  useEffect(() => {
    synchronizeReminders();
  }, [synchronizeReminders, tasks, areRemindersEnabled, isLockEnabled]);

  const value = useMemo(
    () => ({
      permission,
      // A failed request leaves the permission undetermined, and the banner offers it again.
      requestPermission: () =>
        requestNotificationPermission(services).then(
          synchronizeReminders,
          synchronizeReminders,
        ),
    }),
    [permission, services, synchronizeReminders],
  );
  return (
    <NotificationPermissionContext value={value}>
      {children}
    </NotificationPermissionContext>
  );
}

import type { ReactElement } from 'react';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSetting } from '../../hooks/useSetting';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { usePermissionAction } from './usePermissionAction';

/** Explains that saved reminders will not appear. Renders nothing when they will. */
export function PermissionBanner(): ReactElement | null {
  const { permission } = useNotificationPermission();
  const areRemindersEnabled = useSetting('remindersEnabled');
  const action = usePermissionAction();
  if (!areRemindersEnabled || permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off"
      tone="warning"
      message="Your reminders are saved, but they won’t be shown while notifications are off for Handback."
    >
      <TextButton {...action} color="warning" />
    </Banner>
  );
}

import type { ReactElement } from 'react';
import { usePermissionAction } from '../../../components/reminders/usePermissionAction';
import { Card } from '../../../components/ui/Card';
import { ListGroup, ListRow } from '../../../components/ui/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { REMINDER_TIME_LABEL } from '../../../domain/reminders';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsSingleColumn } from '../../../hooks/useIsSingleColumn';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import type { NotificationPermission } from '../../../platform/NotificationScheduler';
import { updateSettings } from '../../../services/settings';
import { DeviceLockRow } from './DeviceLockRow';

const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  denied: 'Not allowed, so reminders won’t be shown',
  undetermined: 'Not asked yet',
};

export function PrivacyCard(): ReactElement {
  const { database } = useServices();
  const { runWithErrorDialog } = useDialogs();
  const areRemindersEnabled = useSetting('remindersEnabled');
  const { permission } = useNotificationPermission();
  const isSingleColumn = useIsSingleColumn();
  const permissionAction = usePermissionAction();
  return (
    <Card title="Privacy and reminders">
      <ListGroup>
        <DeviceLockRow />
        <SwitchRow
          icon="alarm"
          tone="warning"
          title="Reminders"
          subtitle={`At ${REMINDER_TIME_LABEL} before a deadline`}
          isChecked={areRemindersEnabled}
          onChange={remindersEnabled =>
            runWithErrorDialog(() =>
              updateSettings(database, { remindersEnabled }),
            )
          }
        />
        <ListRow
          icon="notifications"
          tone="info"
          title="Notifications"
          subtitle={permission ? PERMISSION_LABELS[permission] : undefined}
          accessory={
            isSingleColumn ? undefined : (
              <Text variant="label" color="primary">
                {permissionAction.label}
              </Text>
            )
          }
          accessoryLabel={permissionAction.label}
          onPress={permissionAction.onPress}
        />
      </ListGroup>
    </Card>
  );
}

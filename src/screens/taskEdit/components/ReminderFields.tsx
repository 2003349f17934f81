import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChipField } from '../../../components/forms/ChipField';
import { PermissionBanner } from '../../../components/reminders/PermissionBanner';
import { Banner } from '../../../components/ui/Banner';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatShortDate, formatWeekday } from '../../../domain/dates';
import { formatCount } from '../../../domain/labels';
import { REMINDER_LEAD_DAYS } from '../../../domain/records';
import {
  getReminderDate,
  REMINDER_TIME_LABEL,
} from '../../../domain/reminders';
import { PastReminderBanner } from '../../../components/reminders/PastReminderBanner';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useSetting } from '../../../hooks/useSetting';
import { useToday } from '../../../hooks/useToday';
import type { TaskFormControl } from '../taskForm';

const LEAD_OPTIONS = REMINDER_LEAD_DAYS.map(value => ({
  value,
  label: value === 0 ? 'On the day' : formatCount(value, 'day'),
}));

interface ReminderFieldsProps {
  control: TaskFormControl;
  isTaskClosed: boolean;
}

export function ReminderFields({
  control,
  isTaskClosed,
}: ReminderFieldsProps): ReactElement {
  const today = useToday();
  const areRemindersEnabled = useSetting('remindersEnabled');
  const { requestPermission } = useNotificationPermission();
  const { field } = useController({ control, name: 'reminderOn' });
  const [deadline, leadDays] = useWatch({
    control,
    name: ['deadline', 'reminderLeadDays'],
  });

  function getSubtitle(): string {
    if (!field.value) {
      return `At ${REMINDER_TIME_LABEL} before the deadline`;
    }
    if (isTaskClosed) {
      return 'Closed tasks send no reminders';
    }
    if (deadline === null) {
      return 'Choose a deadline to get a reminder';
    }
    const date = getReminderDate(deadline, leadDays);
    return `${formatWeekday(date)}, ${formatShortDate(date, today)} at ${REMINDER_TIME_LABEL}`;
  }

  async function handleToggle(isOn: boolean): Promise<void> {
    field.onChange(isOn);
    if (isOn) {
      await requestPermission();
    }
  }

  return (
    <>
      <SwitchRow
        title="Remind me"
        subtitle={getSubtitle()}
        isChecked={field.value}
        onChange={handleToggle}
      />
      {field.value && !isTaskClosed && (
        <>
          <ChipField
            control={control}
            name="reminderLeadDays"
            label="How long before"
            options={LEAD_OPTIONS}
          />
          <PastReminderBanner deadline={deadline} leadDays={leadDays} />
          {!areRemindersEnabled && (
            <Banner
              icon="notifications-off"
              tone="warning"
              message="Reminders are turned off in Settings, so this one won’t be shown."
            />
          )}
          <PermissionBanner />
        </>
      )}
    </>
  );
}

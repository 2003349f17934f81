import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { PressTarget } from '../../../components/ui/PressTarget';
import { isTaskOverdue } from '../../../domain/checklist';
import { formatShortDate } from '../../../domain/dates';
import { joinLabels } from '../../../domain/labels';
import type { Task } from '../../../domain/records';
import { useToday } from '../../../hooks/useToday';
import { SIZES, SPACING } from '../../../theme';

export function DeadlineButton({
  task,
  onPress,
}: {
  task: Task;
  onPress(): unknown;
}): ReactElement {
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today);
  const isReminderScheduled = task.notificationId !== null;
  const color = isOverdue ? 'error' : 'textSecondary';
  const text = task.deadline
    ? `${isOverdue ? 'Overdue since' : 'Due'} ${formatShortDate(task.deadline, today)}`
    : 'No deadline';
  return (
    <PressTarget
      label={joinLabels(
        [text, isReminderScheduled && 'reminder set', 'change deadline'],
        ', ',
      )}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={
          isReminderScheduled ? 'notifications-outline' : 'calendar-outline'
        }
        size={16}
        color={color}
      />
      <Text
        variant={isOverdue ? 'label' : 'small'}
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});

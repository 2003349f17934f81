import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { RowCard, RowCardLine } from '../../../components/ui/RowCard';
import { Text } from '../../../components/ui/Text';
import { formatAmount } from '../../../domain/amountFormat';
import { formatShortDate } from '../../../domain/dates';
import {
  getDeadlineLabel,
  type DeadlineLabel,
} from '../../../domain/deadlineLabels';
import {
  CATEGORY_LABELS,
  joinLabels,
  STATUS_LABELS,
} from '../../../domain/labels';
import { TASK_STATUSES, type Task } from '../../../domain/records';
import { getStatusIndex } from '../../../domain/steps';
import { useRefundSummary } from '../../../hooks/useDatabaseQuery';
import { useAmountFormat } from '../../../hooks/useMove';
import { useToday } from '../../../hooks/useToday';
import {
  CATEGORY_STYLES,
  createThemedStyles,
  RADII,
  SPACING,
} from '../../../theme';

function DeadlineBadge({ text, urgency }: DeadlineLabel): ReactElement {
  if (urgency === 'normal') {
    return (
      <Text variant="captionStrong" color="textSecondary">
        {text}
      </Text>
    );
  }
  return (
    <Badge label={text} tone={urgency === 'overdue' ? 'error' : 'warning'} />
  );
}

/** Subscribes to its own refund, so a payment re-renders only this row. */
export const TaskRow = memo(({ task }: { task: Task }): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const format = useAmountFormat();
  const { outstandingMinor } = useRefundSummary(task);

  const deadlineLabel = getDeadlineLabel(task, today);
  const dateText = task.deadline && formatShortDate(task.deadline, today);
  const amountText =
    outstandingMinor > 0 && formatAmount(outstandingMinor, format);
  const detailText = joinLabels([task.provider, dateText]);
  const label = joinLabels(
    [
      task.title,
      CATEGORY_LABELS[task.category],
      task.provider,
      STATUS_LABELS[task.status],
      dateText && `due ${dateText}`,
      deadlineLabel?.text.toLowerCase(),
      amountText && `${amountText} outstanding`,
    ],
    ', ',
  );

  return (
    <RowCard
      {...CATEGORY_STYLES[task.category]}
      label={label}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <RowCardLine text={task.title} isTitle>
        {deadlineLabel && <DeadlineBadge {...deadlineLabel} />}
      </RowCardLine>
      {(detailText !== '' || outstandingMinor > 0) && (
        <RowCardLine text={detailText}>
          {outstandingMinor > 0 && (
            <Text variant="label" isNumeric>
              {amountText}
            </Text>
          )}
        </RowCardLine>
      )}
      <View style={styles.progress}>
        {TASK_STATUSES.slice(1).map((status, index) => (
          <View
            key={status}
            style={[
              styles.segment,
              index < getStatusIndex(task.status) && styles.reachedSegment,
            ]}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.status}>
          {STATUS_LABELS[task.status]}
        </Text>
      </View>
    </RowCard>
  );
});

const useStyles = createThemedStyles(colors => ({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginTop: SPACING.xxs,
  },
  segment: {
    width: 14,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.progressPrimary },
  status: { flex: 1, marginLeft: SPACING.xs },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisputedBadge } from '../../../components/refunds/DisputedBadge';
import { RefundBar } from '../../../components/refunds/RefundBar';
import { RowCard, RowCardLine } from '../../../components/ui/RowCard';
import { SplitRow } from '../../../components/ui/SplitRow';
import { Text } from '../../../components/ui/Text';
import { formatAmount } from '../../../domain/amountFormat';
import {
  countDaysBetween,
  formatShortDate,
  type CalendarDate,
} from '../../../domain/dates';
import {
  CATEGORY_LABELS,
  formatCount,
  joinLabels,
} from '../../../domain/labels';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useAmountFormat } from '../../../hooks/useMove';
import { useToday } from '../../../hooks/useToday';
import {
  findLastProgressDate,
  type TaskRefund,
} from '../../../services/refunds';
import { CATEGORY_STYLES, SPACING } from '../../../theme';

function describeLastProgress(
  date: CalendarDate | null,
  today: CalendarDate,
): string {
  if (date === null) {
    return 'No step or payment yet';
  }
  const dayCount = countDaysBetween(date, today);
  if (dayCount < 0) {
    return `Last update dated ${formatShortDate(date, today)}`;
  }
  return `Last update ${dayCount > 0 ? `${formatCount(dayCount, 'day')} ago` : 'today'}`;
}

export function RefundRow({ task, refund }: TaskRefund): ReactElement {
  const navigation = useNavigation();
  const format = useAmountFormat();
  const progressText = describeLastProgress(
    useDatabaseQuery(database => findLastProgressDate(database, task.id)),
    useToday(),
  );
  const isOutstanding = refund.outstandingMinor > 0;
  const amountText = formatAmount(
    isOutstanding ? refund.outstandingMinor : refund.receivedMinor,
    format,
  );
  const label = joinLabels(
    [
      task.provider,
      task.title,
      `${amountText} ${isOutstanding ? 'outstanding' : 'received'}`,
      refund.disputedMinor > 0 &&
        `${formatAmount(refund.disputedMinor, format)} disputed`,
      progressText,
    ],
    ', ',
  );

  return (
    <RowCard
      {...CATEGORY_STYLES[task.category]}
      label={label}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <RowCardLine text={task.provider ?? task.title} isTitle>
        <Text
          variant="rowTitle"
          color={isOutstanding ? 'text' : 'primary'}
          isNumeric
        >
          {amountText}
        </Text>
      </RowCardLine>
      <RowCardLine
        text={task.provider ? task.title : CATEGORY_LABELS[task.category]}
      >
        <Text variant="caption" color="textSecondary">
          {isOutstanding
            ? `of ${formatAmount(refund.expectedMinor, format)}`
            : 'received'}
        </Text>
      </RowCardLine>
      {isOutstanding && (
        <View style={styles.progress}>
          <RefundBar refund={refund} height={6} />
          <SplitRow>
            <Text variant="caption" color="textSecondary">
              {progressText}
            </Text>
            <DisputedBadge refund={refund} />
          </SplitRow>
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, marginTop: SPACING.xs },
});

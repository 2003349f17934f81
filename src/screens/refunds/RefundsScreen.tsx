import type { ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { ListScreen } from '../../components/layout/ListScreen';
import { DisputedBadge } from '../../components/refunds/DisputedBadge';
import { RefundFigures } from '../../components/refunds/RefundFigures';
import { RefundNotices } from '../../components/refunds/RefundNotices';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { GroupTitle } from '../../components/ui/GroupTitle';
import { sumRefundSummaries } from '../../domain/refunds';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listTaskRefunds, type TaskRefund } from '../../services/refunds';
import { SPACING } from '../../theme';
import { RefundRow } from './components/RefundRow';

export function RefundsScreen(): ReactElement {
  const taskRefunds = useDatabaseQuery(listTaskRefunds);
  const total = sumRefundSummaries(taskRefunds.map(({ refund }) => refund));
  const outstandingCount = taskRefunds.filter(
    ({ refund }) => refund.outstandingMinor > 0,
  ).length;

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<TaskRefund>): ReactElement {
    return (
      <View style={styles.cell}>
        {index === 0 && outstandingCount > 0 && (
          <GroupTitle title="Still owed to you" taskCount={outstandingCount} />
        )}
        {index === outstandingCount && (
          <GroupTitle
            title="Nothing outstanding"
            taskCount={taskRefunds.length - outstandingCount}
          />
        )}
        <RefundRow {...item} />
      </View>
    );
  }

  return (
    <ListScreen
      title="Refunds"
      data={taskRefunds}
      keyExtractor={({ task }) => task.id}
      renderItem={renderItem}
      ListHeaderComponent={
        taskRefunds.length > 0 ? (
          <Card title="Whole move" accessory={<DisputedBadge refund={total} />}>
            <RefundFigures refund={total} barHeight={16} />
            <RefundNotices refund={total} />
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="wallet"
          title="No refunds expected yet"
          message="Add an expected refund to a task, such as your deposit, and follow it here until it’s paid."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.sm },
});

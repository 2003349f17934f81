import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../../components/modals/overlayContexts';
import { DisputedBadge } from '../../../components/refunds/DisputedBadge';
import { RefundFigures } from '../../../components/refunds/RefundFigures';
import { RefundNotices } from '../../../components/refunds/RefundNotices';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { SplitRow } from '../../../components/ui/SplitRow';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { formatAmount } from '../../../domain/amountFormat';
import type { Deduction, Payment, Task } from '../../../domain/records';
import { sortByDate } from '../../../domain/sorting';
import {
  useRefundSummary,
  useTaskRecords,
} from '../../../hooks/useDatabaseQuery';
import { useAmountFormat } from '../../../hooks/useMove';
import { SPACING } from '../../../theme';
import { AmountRecordRow } from './AmountRecordRow';
import { DeductionSheet } from './DeductionSheet';
import { ExpectedRefundSheet } from './ExpectedRefundSheet';
import { PaymentSheet } from './PaymentSheet';

export function RefundCard({ task }: { task: Task }): ReactElement {
  const { presentOverlay } = useOverlays();
  const format = useAmountFormat();
  const refund = useRefundSummary(task);
  const payments = sortByDate(useTaskRecords('payments', task.id));
  const deductions = sortByDate(useTaskRecords('deductions', task.id));

  const openPaymentSheet = (payment?: Payment): Promise<unknown> =>
    presentOverlay(onClose => (
      <PaymentSheet task={task} payment={payment} onClose={onClose} />
    ));
  const openDeductionSheet = (deduction?: Deduction): Promise<unknown> =>
    presentOverlay(onClose => (
      <DeductionSheet
        taskId={task.id}
        deduction={deduction}
        onClose={onClose}
      />
    ));
  const openExpectedRefundSheet = (): Promise<unknown> =>
    presentOverlay(onClose => (
      <ExpectedRefundSheet task={task} onClose={onClose} />
    ));

  const recordRows = payments.length + deductions.length > 0 && (
    <>
      <Divider />
      <View style={styles.records}>
        {payments.map(payment => (
          <AmountRecordRow
            key={payment.id}
            record={payment}
            onPress={() => openPaymentSheet(payment)}
          />
        ))}
        {deductions.map(deduction => (
          <AmountRecordRow
            key={deduction.id}
            record={deduction}
            onPress={() => openDeductionSheet(deduction)}
          />
        ))}
      </View>
    </>
  );

  if (task.expectedRefundMinor === null) {
    const statusText =
      refund.receivedMinor > 0
        ? `${formatAmount(refund.receivedMinor, format)} received`
        : 'None expected';
    return (
      <Card
        title="Refund"
        accessory={
          <Text variant="small" color="textSecondary">
            {statusText}
          </Text>
        }
      >
        {recordRows}
        <SplitRow style={styles.textButtons}>
          <TextButton
            label="Add expected refund"
            onPress={openExpectedRefundSheet}
          />
          <TextButton label="Add payment" onPress={() => openPaymentSheet()} />
        </SplitRow>
      </Card>
    );
  }

  const isSettled =
    refund.expectedMinor > 0 &&
    refund.outstandingMinor + refund.excessDeductionMinor === 0;
  return (
    <Card
      title="Refund"
      accessory={
        isSettled ? (
          <Badge tone="primary" label="Settled" />
        ) : (
          <DisputedBadge refund={refund} />
        )
      }
    >
      <RefundFigures refund={refund} />
      <RefundNotices refund={refund} />
      {recordRows}
      <ButtonRow>
        <Button
          label="Add payment"
          icon="add"
          variant="tinted"
          onPress={() => openPaymentSheet()}
        />
        <Button
          label="Add deduction"
          variant="plain"
          onPress={() => openDeductionSheet()}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  records: { marginVertical: -SPACING.xs },
  textButtons: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});

import type { ReactElement } from 'react';
import { formatAmount } from '../../domain/amountFormat';
import type { RefundSummary } from '../../domain/refunds';
import { useAmountFormat } from '../../hooks/useMove';
import { Banner } from '../ui/Banner';

/** States the amounts that go beyond the expected refund. */
export function RefundNotices({
  refund,
}: {
  refund: RefundSummary;
}): ReactElement {
  const format = useAmountFormat();
  return (
    <>
      {refund.overReceivedMinor > 0 && (
        <Banner
          icon="information-circle"
          tone="info"
          message={`Over-received by ${formatAmount(refund.overReceivedMinor, format)}`}
        />
      )}
      {refund.excessDeductionMinor > 0 && (
        <Banner
          icon="alert-circle"
          tone="warning"
          message={`Deductions exceed the expected refund by ${formatAmount(refund.excessDeductionMinor, format)}`}
        />
      )}
    </>
  );
}

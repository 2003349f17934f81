import type { ReactElement } from 'react';
import type { RefundSummary } from '../../domain/refunds';
import { ProgressBar } from '../ui/ProgressBar';

/** The whole bar is the expected amount, and its unfilled part is outstanding. */
export function RefundBar({
  refund,
  height,
}: {
  refund: RefundSummary;
  height?: number;
}): ReactElement {
  const totalMinor = Math.max(refund.expectedMinor, 1);
  return (
    <ProgressBar
      height={height}
      segments={[
        {
          color: 'progressPrimary',
          fraction:
            (refund.receivedMinor - refund.overReceivedMinor) / totalMinor,
        },
        {
          color: 'progressSecondary',
          fraction:
            (refund.deductedMinor - refund.excessDeductionMinor) / totalMinor,
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { formatAmount } from '../../domain/amountFormat';
import type { RefundSummary } from '../../domain/refunds';
import { useAmountFormat } from '../../hooks/useMove';
import { Badge } from '../ui/Badge';

export function DisputedBadge({
  refund,
}: {
  refund: RefundSummary;
}): ReactElement | null {
  const format = useAmountFormat();
  return refund.disputedMinor > 0 ? (
    <Badge
      tone="warning"
      label={`${formatAmount(refund.disputedMinor, format)} disputed`}
    />
  ) : null;
}

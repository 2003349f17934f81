import type { Deduction, Payment } from './records';

/**
 * Every field is non-negative, and expectedMinor + overReceivedMinor +
 * excessDeductionMinor equals receivedMinor + deductedMinor + outstandingMinor.
 */
export interface RefundSummary {
  /** Before deductions; 0 when the task has no expected refund. */
  expectedMinor: number;
  receivedMinor: number;
  /** Sum of accepted deductions. */
  deductedMinor: number;
  outstandingMinor: number;
  /** The part of outstandingMinor that disputed deductions cover. */
  disputedMinor: number;
  overReceivedMinor: number;
  /** Amount by which deductedMinor exceeds expectedMinor. */
  excessDeductionMinor: number;
}

function sumAmounts(records: readonly { amountMinor: number }[]): number {
  return records.reduce((sum, record) => sum + record.amountMinor, 0);
}

export function calculateRefundSummary(
  expectedRefundMinor: number | null,
  payments: readonly Payment[],
  deductions: readonly Deduction[],
): RefundSummary {
  const expectedMinor = expectedRefundMinor ?? 0;
  const receivedMinor = sumAmounts(payments);
  const deductedMinor = sumAmounts(
    deductions.filter(deduction => deduction.status === 'accepted'),
  );
  const netExpectedMinor = Math.max(expectedMinor - deductedMinor, 0);
  const outstandingMinor = Math.max(netExpectedMinor - receivedMinor, 0);
  return {
    expectedMinor,
    receivedMinor,
    deductedMinor,
    outstandingMinor,
    disputedMinor: Math.min(
      sumAmounts(deductions) - deductedMinor,
      outstandingMinor,
    ),
    overReceivedMinor: Math.max(receivedMinor - netExpectedMinor, 0),
    excessDeductionMinor: Math.max(deductedMinor - expectedMinor, 0),
  };
}

/** Sums per task, so one task's surplus never reduces another's outstanding amount. */
export function sumRefundSummaries(
  summaries: readonly RefundSummary[],
): RefundSummary {
  const sumField = (field: keyof RefundSummary): number =>
    summaries.reduce((sum, summary) => sum + summary[field], 0);
  return {
    expectedMinor: sumField('expectedMinor'),
    receivedMinor: sumField('receivedMinor'),
    deductedMinor: sumField('deductedMinor'),
    outstandingMinor: sumField('outstandingMinor'),
    disputedMinor: sumField('disputedMinor'),
    overReceivedMinor: sumField('overReceivedMinor'),
    excessDeductionMinor: sumField('excessDeductionMinor'),
  };
}

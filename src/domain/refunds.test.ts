import { buildDeduction, buildPayment } from '../../test/builders';
import { calculateRefundSummary, sumRefundSummaries } from './refunds';

function calculateSummary(
  expectedMinor,
  { payments = [], accepted = [], disputed = [] },
) {
  const taskId = 'task';
  return calculateRefundSummary(
    expectedMinor,
    payments.map(amountMinor => buildPayment({ taskId, amountMinor })),
    [
      ...accepted.map(amountMinor => buildDeduction({ taskId, amountMinor })),
      ...disputed.map(amountMinor =>
        buildDeduction({ taskId, amountMinor, status: 'disputed' }),
      ),
    ],
  );
}

test('subtracts the sum of payments from expectedMinor', () => {
  expect(calculateSummary(500, { payments: [200, 100] })).toMatchObject({
    receivedMinor: 300,
    outstandingMinor: 200,
  });
});

test('returns 0 outstanding and the surplus when receivedMinor exceeds expectedMinor', () => {
  expect(calculateSummary(500, { payments: [520] })).toMatchObject({
    outstandingMinor: 0,
    overReceivedMinor: 20,
  });
});

test('subtracts accepted deductions and keeps disputed ones outstanding', () => {
  expect(
    calculateSummary(1800, {
      payments: [1250],
      accepted: [150],
      disputed: [400],
    }),
  ).toMatchObject({
    deductedMinor: 150,
    outstandingMinor: 400,
    disputedMinor: 400,
  });
});

test('caps disputedMinor at outstandingMinor', () => {
  expect(
    calculateSummary(1800, { payments: [1700], disputed: [400] }).disputedMinor,
  ).toBe(100);
});

test('measures a surplus against the amount after accepted deductions', () => {
  expect(
    calculateSummary(500, { payments: [500], accepted: [100] })
      .overReceivedMinor,
  ).toBe(100);
});

test('returns the excess when accepted deductions exceed expectedMinor', () => {
  expect(calculateSummary(200, { accepted: [260] })).toMatchObject({
    outstandingMinor: 0,
    excessDeductionMinor: 60,
    overReceivedMinor: 0,
  });
});

test('does not offset one task’s outstanding amount with another’s surplus', () => {
  const summaries = [
    calculateSummary(100, { payments: [150] }),
    calculateSummary(null, { payments: [30] }),
    calculateSummary(80, {}),
  ];
  expect(sumRefundSummaries(summaries).outstandingMinor).toBe(80);
});

import {
  buildDeduction,
  buildMove,
  buildPayment,
  buildTask,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { formatAmount } from '../domain/amountFormat';
import { changeCurrency } from './currency';
import { getAmountFormat } from './moves';
import { getMoveRefundSummary } from './refunds';

test.each([
  [20000, ['USD'], 'USD 200.00'],
  [20000, ['JPY'], 'JPY 200'],
  [20000, ['KWD'], 'KWD 200.000'],
  [20000, ['JPY', 'EUR'], 'EUR 200.00'],
  [245050, ['JPY'], 'JPY 2,450.50'],
  [245050, ['KWD', 'JPY'], 'JPY 2,450.50'],
  [245050, ['JPY', 'EUR'], 'EUR 2,450.50'],
  [245050, ['KWD', 'EUR'], 'EUR 2,450.50'],
])(
  'shows %d euro cents after changes to %j as %s',
  async (expectedRefundMinor, currencies, expected) => {
    const context = await createTestContext({
      moves: [buildMove()],
      tasks: [buildTask({ expectedRefundMinor })],
    });
    currencies.forEach(currency => changeCurrency(context, currency));
    expect(
      formatAmount(
        getMoveRefundSummary(context.database).outstandingMinor,
        getAmountFormat(context),
      ),
    ).toBe(expected);
  },
);

test('rescales payments and deductions with the expected refund', async () => {
  const task = buildTask({ expectedRefundMinor: 50000 });
  const context = await createTestContext({
    moves: [buildMove()],
    tasks: [task],
    payments: [buildPayment({ taskId: task.id, amountMinor: 10000 })],
    deductions: [buildDeduction({ taskId: task.id, amountMinor: 15000 })],
  });
  changeCurrency(context, 'JPY');
  expect(getMoveRefundSummary(context.database)).toMatchObject({
    expectedMinor: 500,
    receivedMinor: 100,
    deductedMinor: 150,
  });
});

test('keeps the decimals that only a deduction needs', async () => {
  const task = buildTask({ expectedRefundMinor: 200000 });
  const context = await createTestContext({
    moves: [buildMove()],
    tasks: [task],
    deductions: [buildDeduction({ taskId: task.id, amountMinor: 61240 })],
  });
  changeCurrency(context, 'JPY');
  expect(context.database.listRecords('deductions')[0].amountMinor).toBe(61240);
});

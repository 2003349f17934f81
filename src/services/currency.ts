import { getCurrencyExponent } from '../domain/currencies';
import { requireMove } from './moves';
import type { ServiceContext } from './ServiceContext';
import { getTimestamp } from './time';
import { runMoveTransaction } from './transactions';

const ISO_EXPONENTS = [0, 2, 3];

/** Returns the lowest exponent, from minExponent up, that rounds none of amountsMinor. */
function findLosslessExponent(
  amountsMinor: readonly number[],
  currentExponent: number,
  minExponent: number,
): number {
  const isLossless = (exponent: number): boolean =>
    exponent >= currentExponent ||
    amountsMinor.every(
      amountMinor => amountMinor % 10 ** (currentExponent - exponent) === 0,
    );
  return (
    ISO_EXPONENTS.find(
      exponent => exponent >= minExponent && isLossless(exponent),
    ) ?? currentExponent
  );
}

/** Relabels every amount with currency, keeping each face value. */
export function changeCurrency(
  context: ServiceContext,
  currency: string,
): void {
  const { database } = context;
  const move = requireMove(database);
  const tasks = database.listRecords('tasks');
  const payments = database.listRecords('payments');
  const deductions = database.listRecords('deductions');
  const amountsMinor = [
    ...tasks.map(task => task.expectedRefundMinor ?? 0),
    ...[...payments, ...deductions].map(record => record.amountMinor),
  ];
  const minorUnitExponent = findLosslessExponent(
    amountsMinor,
    move.minorUnitExponent,
    getCurrencyExponent(currency),
  );
  const shift = minorUnitExponent - move.minorUnitExponent;
  // Dividing is exact here; multiplying by a negative power of ten would not be.
  const rescaleAmount = (amountMinor: number): number =>
    shift >= 0 ? amountMinor * 10 ** shift : amountMinor / 10 ** -shift;

  runMoveTransaction(database, writer => {
    writer.upsertRecord('moves', {
      ...move,
      currency,
      minorUnitExponent,
      updatedAt: getTimestamp(context),
    });
    for (const task of tasks) {
      if (task.expectedRefundMinor !== null) {
        writer.upsertRecord('tasks', {
          ...task,
          expectedRefundMinor: rescaleAmount(task.expectedRefundMinor),
        });
      }
    }
    for (const payment of payments) {
      writer.upsertRecord('payments', {
        ...payment,
        amountMinor: rescaleAmount(payment.amountMinor),
      });
    }
    for (const deduction of deductions) {
      writer.upsertRecord('deductions', {
        ...deduction,
        amountMinor: rescaleAmount(deduction.amountMinor),
      });
    }
  });
}

import { COMMA_DECIMAL, POINT_DECIMAL } from '../../test/fakes/localization';
import { formatAmount } from './amountFormat';

test.each([
  ['USD 200.00', 20000, 2, POINT_DECIMAL],
  ['USD 0.05', 5, 2, POINT_DECIMAL],
  ['EUR 1.234.567,89', 123456789, 2, COMMA_DECIMAL],
  ['JPY 4,444', 4444, 0, POINT_DECIMAL],
  ['KWD 150.750', 150750, 3, POINT_DECIMAL],
])('formats %s', (expected, amountMinor, minorUnitExponent, separators) => {
  expect(
    formatAmount(amountMinor, {
      currency: expected.slice(0, 3),
      minorUnitExponent,
      ...separators,
    }),
  ).toBe(expected);
});

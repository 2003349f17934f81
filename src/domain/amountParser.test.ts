import fc from 'fast-check';
import { COMMA_DECIMAL, POINT_DECIMAL } from '../../test/fakes/localization';
import { getPropertyOptions } from '../../test/propertyOptions';
import { formatAmount } from './amountFormat';
import { parseAmount } from './amountParser';
import { getCurrencyExponent } from './currencies';

function buildFormat(currency, separators = POINT_DECIMAL) {
  return {
    currency,
    minorUnitExponent: getCurrencyExponent(currency),
    ...separators,
  };
}

describe.each([
  ['point', POINT_DECIMAL],
  ['comma', COMMA_DECIMAL],
])('on a device with a decimal %s', (_name, separators) => {
  test.each([
    ['14,99', 'EUR', 1499],
    ['14.99', 'EUR', 1499],
    ['2.450,50', 'EUR', 245050],
    ['2,450.50', 'EUR', 245050],
    ['1 200', 'EUR', 120000],
    ['1\u202f200,5', 'EUR', 120050],
    ['1’200.50', 'CHF', 120050],
    ['1.234.567', 'EUR', 123456700],
    ['1,23,456.70', 'INR', 12345670],
    ['€ 60', 'EUR', 6000],
    ['60€', 'EUR', 6000],
    ['eur 60', 'EUR', 6000],
    ['60,- €', 'EUR', 6000],
    ['R$ 1.200,00', 'BRL', 120000],
    ['Rs.500', 'INR', 50000],
    ['Fr. 60.–', 'CHF', 6000],
    ['60 zł', 'PLN', 6000],
    ['+60.00', 'EUR', 6000],
    ['  60\n', 'EUR', 6000],
    ['\u200f60', 'EUR', 6000],
    ['.5', 'EUR', 50],
    ['5,', 'EUR', 500],
    ['007', 'EUR', 700],
    ['0', 'EUR', 0],
    ['١٥٠٫٧٥٠', 'KWD', 150750],
    ['١٬٢٠٠', 'KWD', 1200000],
    ['0,750', 'KWD', 750],
    ['1234.567', 'KWD', 1234567],
    ['1 200,500', 'KWD', 1200500],
    ['１２００円', 'JPY', 1200],
    ['200.00', 'JPY', 200],
    ['99999999999.99', 'EUR', 9999999999999],
  ])('parses %j in %s as %d', (text, currency, amountMinor) => {
    expect(parseAmount(text, buildFormat(currency, separators))).toEqual({
      isValid: true,
      amountMinor,
    });
  });

  test.each([
    ['-5', 'EUR', 'negative'],
    ['−5,00 €', 'EUR', 'negative'],
    ['5-', 'EUR', 'negative'],
    ['(5.00)', 'EUR', 'negative'],
    ['1.2345', 'EUR', 'excess_decimals'],
    ['0.125', 'EUR', 'excess_decimals'],
    ['12.5', 'JPY', 'excess_decimals'],
    ['100000000000', 'EUR', 'too_large'],
    ['abc', 'EUR', 'not_a_number'],
    ['', 'EUR', 'not_a_number'],
    ['1e5', 'EUR', 'not_a_number'],
    ['5k', 'EUR', 'not_a_number'],
    ['10²', 'EUR', 'not_a_number'],
    ['1½', 'EUR', 'not_a_number'],
    ['50¢', 'USD', 'not_a_number'],
    ['10-20', 'EUR', 'not_a_number'],
    ['12 34', 'EUR', 'invalid_grouping'],
    ['1,2,3', 'EUR', 'invalid_grouping'],
    ['1..5', 'EUR', 'invalid_grouping'],
    ['USD 60', 'EUR', 'other_currency'],
  ])('refuses %j in %s with %s', (text, currency, code) => {
    expect(parseAmount(text, buildFormat(currency, separators))).toMatchObject({
      isValid: false,
      code,
    });
  });
});

describe('a single separator before three digits', () => {
  test('is grouping when it is not the device’s decimal separator', () => {
    expect(parseAmount('4,444', buildFormat('JPY')).amountMinor).toBe(4444);
    expect(
      parseAmount('1.800', buildFormat('EUR', COMMA_DECIMAL)).amountMinor,
    ).toBe(180000);
  });

  test('is a decimal point when it is the device’s', () => {
    expect(parseAmount('1.200', buildFormat('KWD')).amountMinor).toBe(1200);
  });

  test('has excess decimals when it is the device’s and the exponent is 2', () => {
    expect(parseAmount('1.000', buildFormat('EUR')).message).toBe(
      'Use at most 2 decimal places',
    );
  });

  test('is ambiguous when it is not the device’s and the exponent is 3', () => {
    expect(parseAmount('1,200', buildFormat('KWD')).message).toBe(
      '1,200 could mean two amounts. Type 1200 or 1.200',
    );
  });
});

test('refuses a million digits as too large', () => {
  expect(parseAmount('9'.repeat(1000000), buildFormat('EUR')).code).toBe(
    'too_large',
  );
});

describe('properties', () => {
  const formatArbitrary = fc
    .tuple(
      fc.constantFrom('JPY', 'EUR', 'KWD'),
      fc.constantFrom(
        POINT_DECIMAL,
        COMMA_DECIMAL,
        { decimalSeparator: ',', groupingSeparator: '\u202f' },
        { decimalSeparator: '.', groupingSeparator: '’' },
        { decimalSeparator: '٫', groupingSeparator: '٬' },
      ),
    )
    .map(([currency, separators]) => buildFormat(currency, separators));
  const amountArbitrary = formatArbitrary.chain(format =>
    fc.record({
      format: fc.constant(format),
      amountMinor: fc
        .integer({ min: 1, max: 11 + format.minorUnitExponent })
        .chain(digitCount => fc.integer({ min: 0, max: 10 ** digitCount - 1 })),
    }),
  );

  test('parsing inverts formatting', () => {
    fc.assert(
      fc.property(amountArbitrary, ({ amountMinor, format }) => {
        expect(parseAmount(formatAmount(amountMinor, format), format)).toEqual({
          isValid: true,
          amountMinor,
        });
      }),
      getPropertyOptions(3000),
    );
  });

  test('mutated text is refused with a message or keeps every significant digit', () => {
    const editArbitrary = fc.tuple(
      fc.nat(24),
      fc.nat(1),
      fc.constantFrom('', ...'0159.,٫ -+€e()\n'),
    );
    const getSignificantDigits = text =>
      text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.array(editArbitrary, { minLength: 1, maxLength: 3 }),
        ({ amountMinor, format }, edits) => {
          const text = edits.reduce(
            (current, [index, deleteCount, insertion]) =>
              current.slice(0, index) +
              insertion +
              current.slice(index + deleteCount),
            formatAmount(amountMinor, format),
          );
          const result = parseAmount(text, format);
          if (result.isValid) {
            expect(Number.isSafeInteger(result.amountMinor)).toBe(true);
            expect(getSignificantDigits(String(result.amountMinor))).toBe(
              getSignificantDigits(text),
            );
          } else {
            expect(result.message).toMatch(/\w/);
          }
        },
      ),
      getPropertyOptions(10000),
    );
  });
});

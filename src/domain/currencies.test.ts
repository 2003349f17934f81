import {
  findCurrency,
  getDefaultCurrencyCode,
  searchCurrencies,
} from './currencies';

test('includes XCG, which the library lacks', () => {
  expect(findCurrency('XCG')?.exponent).toBe(2);
});

test.each(['XAU', 'XXX', 'CLF', 'BGN'])('excludes %s', code => {
  expect(findCurrency(code)).toBeUndefined();
});

test('defaults to the successor of a withdrawn device currency', () => {
  expect(getDefaultCurrencyCode('BGN')).toBe('EUR');
});

test.each(['jpy', 'Yen', 'japan'])('finds JPY for query %s', query => {
  expect(searchCurrencies(query, [])[0].code).toBe('JPY');
});

test('lists preferredCodes first for an empty query', () => {
  expect(
    searchCurrencies('', ['USD', 'EUR', 'USD'])
      .slice(0, 3)
      .map(({ code }) => code),
  ).toEqual(['USD', 'EUR', 'AED']);
});

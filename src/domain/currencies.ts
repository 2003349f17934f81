import { data as isoCurrencies } from 'currency-codes';
import {
  findMatches,
  normalizeSearchText,
  parseSearchTerms,
  type SearchEntry,
} from './search';
import { compareStrings } from './sorting';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
  /** ISO 4217 number of decimal places. */
  exponent: number;
}

/** Fund, metal, bond-market and test codes, in which no refund is paid. */
const NON_CURRENCY_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );

// ISO 4217 amendments published after the June 2024 list in currency-codes.
const SUCCESSOR_CODES: Record<string, string> = {
  ANG: 'XCG',
  BGN: 'EUR',
  CUC: 'CUP',
};
const ADDED_CURRENCIES: Currency[] = [
  {
    code: 'XCG',
    name: 'Caribbean Guilder',
    countries: ['Curaçao', 'Sint Maarten'],
    exponent: 2,
  },
];

const EXCLUDED_CODES = new Set([
  ...NON_CURRENCY_CODES,
  ...Object.keys(SUCCESSOR_CODES),
]);
const DEFAULT_EXPONENT = 2;

const ISO_CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !EXCLUDED_CODES.has(code))
  .map(({ code, currency, countries, digits }) => ({
    code,
    name: currency,
    countries,
    exponent: digits,
  }))
  .concat(ADDED_CURRENCIES)
  .sort((left, right) => compareStrings(left.code, right.code));

export function findCurrency(code: string): Currency | undefined {
  return ISO_CURRENCIES.find(currency => currency.code === code);
}

/** A stored move can hold a code that has since been withdrawn. */
export function getCurrencyExponent(code: string): number {
  return findCurrency(code)?.exponent ?? DEFAULT_EXPONENT;
}

let searchIndex: SearchEntry<Currency>[] | undefined;

/** Returns the currencies that match query, with an exact code and then preferredCodes first. */
export function searchCurrencies(
  query: string,
  preferredCodes: readonly string[],
): Currency[] {
  searchIndex ??= ISO_CURRENCIES.map(currency => ({
    item: currency,
    text: normalizeSearchText(
      [currency.code, currency.name, ...currency.countries].join(' '),
    ),
  }));
  const matches = findMatches(searchIndex, parseSearchTerms(query));
  const leadingMatches = [
    query.trim().toUpperCase(),
    ...preferredCodes,
  ].flatMap(code => matches.filter(currency => currency.code === code));
  return [...new Set([...leadingMatches, ...matches])];
}

/** An older operating system can still report a withdrawn deviceCode. */
export function getDefaultCurrencyCode(deviceCode: string): string {
  return SUCCESSOR_CODES[deviceCode] ?? deviceCode;
}

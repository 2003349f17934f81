import { data as isoCurrencies } from 'currency-codes';
import { compareStrings } from './sorting';

export interface Currency {
  code: string;
  name: string;
  /** ISO 4217 number of decimal places. */
  exponent: number;
}

/** Fund, metal, bond-market and test codes, in which no refund is paid. */
const NON_CURRENCY_CODES =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );

// ISO 4217 amendments published after the June 2024 list in currency-codes.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const ADDED_CURRENCIES: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', exponent: 2 },
];

const EXCLUDED_CODES = new Set([...NON_CURRENCY_CODES, ...WITHDRAWN_CODES]);
const DEFAULT_EXPONENT = 2;

export const ISO_CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !EXCLUDED_CODES.has(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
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

import type { NumberSeparators } from '../domain/amountFormat';

/** Each method returns the device's current setting. */
export interface Localization {
  /** ISO 4217 code. */
  getCurrencyCode(): string;
  /** ISO 3166-1 alpha-2 code. */
  getCountryCode(): string;
  /** IANA identifier. */
  getTimeZone(): string;
  getNumberSeparators(): NumberSeparators;
}

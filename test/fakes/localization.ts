import type { NumberSeparators } from '../../src/domain/amountFormat';
import type { Localization } from '../../src/platform/Localization';

export const POINT_DECIMAL: NumberSeparators = {
  decimalSeparator: '.',
  groupingSeparator: ',',
};
export const COMMA_DECIMAL: NumberSeparators = {
  decimalSeparator: ',',
  groupingSeparator: '.',
};

interface FakeLocalization extends Localization {
  currencyCode: string;
  countryCode: string;
  timeZone: string;
  numberSeparators: NumberSeparators;
}

export function createFakeLocalization(): FakeLocalization {
  const localization: FakeLocalization = {
    currencyCode: 'EUR',
    countryCode: 'DE',
    timeZone: 'Europe/Berlin',
    numberSeparators: POINT_DECIMAL,
    getCurrencyCode: () => localization.currencyCode,
    getCountryCode: () => localization.countryCode,
    getTimeZone: () => localization.timeZone,
    getNumberSeparators: () => ({ ...localization.numberSeparators }),
  };
  return localization;
}

import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type { Localization } from '../Localization';

export const localization: Localization = {
  getCurrencyCode: () => getCurrencies()[0] ?? 'USD',
  getCountryCode: getCountry,
  getTimeZone,
  getNumberSeparators: getNumberFormatSettings,
};

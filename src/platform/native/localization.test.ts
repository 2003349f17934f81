import { getTimeZone } from 'react-native-localize';
import { localization } from './localization';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'CH',
  getCurrencies: () => ['CHF', 'EUR'],
  getNumberFormatSettings: () => ({
    decimalSeparator: '.',
    groupingSeparator: '’',
  }),
  getTimeZone: jest.fn(),
}));

test('getCurrencyCode returns the currency of the first preferred locale', () => {
  expect(localization.getCurrencyCode()).toBe('CHF');
});

test('getCountryCode returns the device region', () => {
  expect(localization.getCountryCode()).toBe('CH');
});

test('getNumberSeparators returns the device separators', () => {
  expect(localization.getNumberSeparators()).toEqual({
    decimalSeparator: '.',
    groupingSeparator: '’',
  });
});

test('getTimeZone reflects a zone change without a restart', () => {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Europe/Berlin')
    .mockReturnValueOnce('Asia/Tokyo');

  expect(localization.getTimeZone()).toBe('Europe/Berlin');
  expect(localization.getTimeZone()).toBe('Asia/Tokyo');
});

import {
  findBestLanguageTag,
  getCountry,
  getNumberFormatSettings,
} from 'react-native-localize';
import {readDeviceLocale} from './device-locale';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: jest.fn(),
  getCurrencies: () => ['EUR'],
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: () => true,
}));

function mockDevice(
  languageTag: string | undefined,
  countryCode: string,
  decimalSeparator = '.',
) {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue(languageTag && {languageTag});
  jest.mocked(getCountry).mockReturnValue(countryCode);
  jest.mocked(getNumberFormatSettings).mockReturnValue({decimalSeparator});
}

it('falls back to English when no language matches', () => {
  mockDevice(undefined, 'JP');

  expect(readDeviceLocale().language).toBe('en');
});

it.each([
  ['de', 'CH', 'de-CH'],
  ['es', 'UN', 'es-419'],
  ['fr', 'GLOBAL', 'fr'],
])(
  'formats language %s in region %s as %s',
  (language, countryCode, expectedTag) => {
    mockDevice(language, countryCode);

    expect(readDeviceLocale().formatTag).toBe(expectedTag);
  },
);

it('keeps the decimal comma of a region without English formats', () => {
  mockDevice(undefined, 'BR', ',');

  expect(new Intl.NumberFormat(readDeviceLocale().formatTag).format(1.5)).toBe(
    '1,5',
  );
});

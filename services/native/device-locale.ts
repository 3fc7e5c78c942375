import {
  findBestLanguageTag,
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import {LANGUAGES, type DeviceLocale, type Language} from '../../models/locale';

const DECIMAL_COMMA_ENGLISH_TAG = 'en-DE';

export function readDeviceLocale(): DeviceLocale {
  const language = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
  const countryCode = getCountry();
  return {
    language,
    formatTag: selectFormatTag(language, countryCode),
    countryCode,
    currency: getCurrencies()[0] ?? 'USD',
    uses24HourClock: uses24HourClock(),
  };
}

function selectFormatTag(language: Language, countryCode: string): string {
  const regionalTag = buildRegionalTag(language, countryCode);
  // Intl uses US formats for a region that it has no English data for.
  const lacksDecimalComma =
    getNumberFormatSettings().decimalSeparator === ',' &&
    !new Intl.NumberFormat(regionalTag).format(0.5).includes(',');
  return language === 'en' && lacksDecimalComma
    ? DECIMAL_COMMA_ENGLISH_TAG
    : regionalTag;
}

function buildRegionalTag(language: Language, countryCode: string): string {
  // The library reports Latin America, region 419, as UN.
  if (countryCode === 'UN') {
    return `${language}-419`;
  }
  // Xiaomi phones supply an unchecked value, and Intl throws on a malformed tag.
  const isRegionSubtag = /^([A-Z]{2}|\d{3})$/.test(countryCode);
  return isRegionSubtag ? `${language}-${countryCode}` : language;
}

import type {ApiSchemas} from './records';

export type Language = ApiSchemas['Language'];
export type AccountSettings = ApiSchemas['AccountSettings'];

export const LANGUAGES: readonly Language[] = [
  'en',
  'de',
  'es',
  'fr',
  'it',
  'nl',
];

export interface DeviceLocale {
  /** The first of the phone's languages that the app ships, or English. */
  language: Language;
  /** The BCP 47 tag that formats numbers and dates, such as `de-CH`. */
  formatTag: string;
  /** ISO 3166 code of the phone's region. */
  countryCode: string;
  /** ISO 4217 code of the region's currency. */
  currency: string;
  uses24HourClock: boolean;
}

export function getDefaultAccountSettings({
  countryCode,
  currency,
}: DeviceLocale): AccountSettings {
  return countryCode === 'US'
    ? {fuelUnit: 'gal', lengthUnit: 'ft', currency}
    : {fuelUnit: 'L', lengthUnit: 'm', currency};
}

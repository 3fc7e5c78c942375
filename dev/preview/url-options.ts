import {z} from 'zod';
import {LANGUAGES, type DeviceLocale} from '../../models/locale';
import {SAMPLE_ACCOUNT_NAMES} from '../demo/sample-accounts';

// A browser does not report the region's currency. Other regions get the euro.
const CURRENCY_BY_COUNTRY_CODE: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  DK: 'DKK',
  GB: 'GBP',
  JP: 'JPY',
  NO: 'NOK',
  NZ: 'NZD',
  SE: 'SEK',
  US: 'USD',
};

const urlOptionsSchema = z.object({
  account: z.enum(SAMPLE_ACCOUNT_NAMES).optional(),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  locale: z.string().default(navigator.language).transform(buildDeviceLocale),
  now: z.coerce.date().default(() => new Date()),
});

export type UrlOptions = z.output<typeof urlOptionsSchema>;

export function readUrlOptions(): UrlOptions {
  const parameters = new URLSearchParams(window.location.search);
  return urlOptionsSchema.parse(Object.fromEntries(parameters));
}

/** Returns the page's URL with one option set, or removed when `value` is null. */
export function buildUrlWithOption(
  name: keyof UrlOptions,
  value: string | null,
): string {
  const url = new URL(window.location.href);
  if (value === null) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  return url.href;
}

function buildDeviceLocale(languageTag: string): DeviceLocale {
  // Chromium appends "@posix" to its language when the system has no locale.
  const formatTag = languageTag.replace(/@.*/, '');
  // eslint-disable-next-line no-restricted-properties -- The preview does not run on Hermes.
  const {language, region = 'GB'} = new Intl.Locale(formatTag).maximize();
  const hourFormat = new Intl.DateTimeFormat(formatTag, {hour: 'numeric'});
  return {
    language: LANGUAGES.find(candidate => candidate === language) ?? 'en',
    formatTag,
    countryCode: region,
    currency: CURRENCY_BY_COUNTRY_CODE[region] ?? 'EUR',
    uses24HourClock: !hourFormat.resolvedOptions().hour12,
  };
}

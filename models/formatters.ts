import {
  getIsoYear,
  toUtcDate,
  type IsoDate,
  type IsoDateTime,
  type IsoMonth,
} from './dates';
import type {DeviceLocale} from './locale';

/** Formats values for the phone's region. The examples are for `en-GB`. */
export interface Formatters {
  /** 14 Jun 2027 */
  formatDate(date: IsoDate): string;
  /** 14 Jun, with the year when it is not the year of `today`. */
  formatShortDate(date: IsoDate, today: IsoDate): string;
  /** 14 Jun 2027, 09:30, in the time zone in which it was recorded. */
  formatDateTime(dateTime: IsoDateTime): string;
  /** June 2027 */
  formatMonth(month: IsoMonth): string;
  /** June, Jun or J */
  formatMonthName(
    month: IsoMonth | IsoDate,
    width?: 'long' | 'short' | 'narrow',
  ): string;
  /** Mon */
  formatWeekday(date: IsoDate): string;
  /** 1,262.4 or 150: at most `maxFractionDigits` decimals. */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** 10.0: exactly `fractionDigits` decimals. */
  formatFixed(value: number, fractionDigits: number): string;
  /** €1,043.20 or JP¥1,500. Never rounds. */
  formatMoney(amountCents: number, currency: string): string;
  /** 1,043.20 or 1,500: `formatMoney` without the currency, for a form field. */
  formatAmount(amountCents: number, currency: string): string;
  /** Danish krone */
  formatCurrencyName(currency: string): string;
}

/** Caches by options, because constructing an Intl formatter is far slower than calling one. */
function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formatByKey = new Map<string, Format>();
  return options => {
    const key = JSON.stringify(options);
    const format = formatByKey.get(key) ?? createFormat(options);
    formatByKey.set(key, format);
    return format;
  };
}

const DAY_AND_MONTH = {day: 'numeric', month: 'short'} as const;
const FULL_DATE = {...DAY_AND_MONTH, year: 'numeric'} as const;

function fixFractionDigits(digitCount: number): Intl.NumberFormatOptions {
  return {minimumFractionDigits: digitCount, maximumFractionDigits: digitCount};
}

export function createFormatters({
  formatTag,
  uses24HourClock,
}: Pick<DeviceLocale, 'formatTag' | 'uses24HourClock'>): Formatters {
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(formatTag, {...options, timeZone: 'UTC'}),
  );
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(formatTag, options),
  );
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'}
    : {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'};

  // A cached formatter keeps its time zone while the phone's can change, so
  // both the formatter and its input are fixed to UTC.
  function formatDateWith(
    value: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateFormat(options).format(toUtcDate(value));
  }

  function getAmountDigits(
    amountCents: number,
    currency: string,
  ): Intl.NumberFormatOptions {
    const hasMinorUnit = /\d[.,]\d/.test(
      getNumberFormat({style: 'currency', currency}).format(1),
    );
    return fixFractionDigits(hasMinorUnit || amountCents % 100 !== 0 ? 2 : 0);
  }

  return {
    formatDate: date => formatDateWith(date, FULL_DATE),
    formatShortDate: (date, today) =>
      formatDateWith(
        date,
        getIsoYear(date) === getIsoYear(today) ? DAY_AND_MONTH : FULL_DATE,
      ),
    formatDateTime: dateTime =>
      formatDateWith(dateTime, {...FULL_DATE, ...timeOptions}),
    formatMonth: month =>
      formatDateWith(month, {month: 'long', year: 'numeric'}),
    formatMonthName: (month, width = 'long') =>
      formatDateWith(month, {month: width}),
    formatWeekday: date => formatDateWith(date, {weekday: 'short'}),
    formatNumber: (value, maxFractionDigits = 0) =>
      getNumberFormat({maximumFractionDigits: maxFractionDigits}).format(value),
    formatFixed: (value, fractionDigits) =>
      getNumberFormat(fixFractionDigits(fractionDigits)).format(value),
    formatMoney: (amountCents, currency) =>
      getNumberFormat({
        style: 'currency',
        currency,
        ...getAmountDigits(amountCents, currency),
      }).format(amountCents / 100),
    formatAmount: (amountCents, currency) =>
      getNumberFormat(getAmountDigits(amountCents, currency)).format(
        amountCents / 100,
      ),
    formatCurrencyName(currency) {
      // Hermes has no Intl.DisplayNames, so the name is cut from "1 Danish krone".
      const format = getNumberFormat({
        style: 'currency',
        currency,
        currencyDisplay: 'name',
        ...fixFractionDigits(0),
      });
      return capitalizeText(format.format(1).replace('1', '').trim());
    },
  };
}

/** Month and currency names are lower-case in several languages. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

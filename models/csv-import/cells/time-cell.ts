import type {IsoDate, IsoDateTime} from '../../dates';
import {padTwoDigits} from './date-cell';

export interface TimeCell {
  /** `HH:mm:ss` */
  clockTime: string;
  /** `±HH:mm`, or null for the phone's time zone. */
  utcOffset: string | null;
}

export const MIDNIGHT: TimeCell = {clockTime: '00:00:00', utcOffset: null};

// Without seconds before it, "-11:00" is the end of a range such as "09:00-11:00".
const UTC_OFFSET =
  /^(.*:\d\d:[\d.]+|.*\d(?=\s?\+))\s?([+-])(0\d|1[0-4]):?([0-5]\d)?$/;
const UTC_SUFFIX = /\s?(z|utc|gmt)$/i;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?::(\d\d)(?:\.\d+)?)?)?\s?(?:([ap])\.?\s?m\.?|h|hrs|uhr|uur|u)?$/i;
const MAX_TIME_TEXT_LENGTH = 40;

/** Parses `14:30`, `2:30 PM`, `14h30`, `14.30 Uhr`, `0930` or `14:30:00+02:00`. */
export function parseTimeCell(text: string): TimeCell | null {
  if (text.length > MAX_TIME_TEXT_LENGTH) {
    return null;
  }
  const [, clockText = text, sign, hours, minutes = '00'] =
    UTC_OFFSET.exec(text.replace(UTC_SUFFIX, '+00:00')) ?? [];
  const clockTime = parseClockTime(clockText);
  return clockTime === null
    ? null
    : {clockTime, utcOffset: sign ? `${sign}${hours}:${minutes}` : null};
}

function parseClockTime(text: string): string | null {
  const match = CLOCK_TIME.exec(text);
  if (!match) {
    return null;
  }
  const [, hourDigits, minutes = '00', seconds = '00', meridiem] = match;
  let hour = Number(hourDigits);
  if (hour > (meridiem ? 12 : 23) || minutes > '59' || seconds > '59') {
    return null;
  }
  if (meridiem) {
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  return `${padTwoDigits(hour)}:${minutes}:${seconds}`;
}

/** A time without an offset takes the one that the phone's time zone has on `date`. */
export function joinDateTime(
  date: IsoDate,
  {clockTime, utcOffset}: TimeCell,
): IsoDateTime {
  const localDateTime = `${date}T${clockTime}`;
  return localDateTime + (utcOffset ?? getLocalUtcOffset(localDateTime));
}

// This runs for each row, where moment is too slow.
function getLocalUtcOffset(localDateTime: string): string {
  const minutesBehindUtc = new Date(localDateTime).getTimezoneOffset();
  const minutes = Math.round(Math.abs(minutesBehindUtc));
  const sign = minutesBehindUtc > 0 ? '-' : '+';
  return `${sign}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

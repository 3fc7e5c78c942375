import {addDays, type IsoDate} from '../../dates';
import {splitTokens} from '../tokens';
import {DATE_FILLER_WORDS, getMonthNumber} from './calendar-words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  /** Three groups of digits. */
  parts: readonly string[];
  /** Null when the spelling leaves the order of `parts` to the column. */
  order: DateOrder | null;
  /** The text of the time that follows the date, or ''. */
  timeText: string;
}

const PART_INDEXES = {
  dayFirst: {day: 0, month: 1, year: 2},
  monthFirst: {month: 0, day: 1, year: 2},
  yearFirst: {year: 0, month: 1, day: 2},
};

const MAX_DATE_TEXT_LENGTH = 80;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** As in Excel, two-digit years run from 1950 to 2049. */
const TWO_DIGIT_YEAR_PIVOT = 50;
const SERIAL_DATE_EPOCH = '1899-12-30';

const TRAILING_TIME =
  /[T\s](\d{1,2}(?:(?:[:h]\d\d|\s?[ap]\.?\s?m\b).*|\.\d\d(?:\s\D+)?))$/i;
const NUMERIC_DATE = /^(\d+)[-./](\d+)[-./](\d+)$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
// The day number of a date cell that lost its format: 1982 to 2064.
const SERIAL_DATE = /^[3-5]\d{4}$/;

export function getLocaleDateOrder(locale: string): DateOrder {
  const sample = new Date(2000, 10, 22).toLocaleDateString(locale);
  return sample.startsWith('11') ? 'monthFirst' : 'dayFirst';
}

/** Returns null for text that is not spelled as a date. */
export function splitDateCell(text: string): DateCell | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) {
    return null;
  }
  const timeMatch = TRAILING_TIME.exec(text);
  const date = splitDate(timeMatch ? text.slice(0, timeMatch.index) : text);
  return (
    date && {
      parts: date.parts,
      order: date.order,
      timeText: timeMatch?.[1] ?? '',
    }
  );
}

type DateParts = Pick<DateCell, 'parts' | 'order'>;

function splitDate(text: string): DateParts | null {
  const match = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) {
    return orderNumericParts(match.slice(1));
  }
  if (SERIAL_DATE.test(text)) {
    return splitDate(addDays(SERIAL_DATE_EPOCH, Number(text)));
  }
  return splitWordedDate(text);
}

function orderNumericParts(parts: string[]): DateParts | null {
  // Three digits are a group of thousands, as in 1.262,50.
  if (parts.some(part => part.length === 3)) {
    return null;
  }
  return {parts, order: parts[0]?.length === 4 ? 'yearFirst' : null};
}

function splitWordedDate(text: string): DateParts | null {
  const tokens = splitTokens(text);
  const numbers = tokens.filter(token => /^\d/.test(token));
  const words = tokens.filter(token => !/^\d/.test(token));
  if (numbers.length === 3) {
    return words.every(word => DATE_FILLER_WORDS.has(word))
      ? orderNumericParts(numbers)
      : null;
  }

  // The last one, because a weekday comes first and "mar" is also Tuesday.
  const monthName = words.filter(word => getMonthNumber(word) > 0).at(-1);
  const [first = '', second = ''] = numbers;
  if (
    monthName === undefined ||
    numbers.length !== 2 ||
    words.some(word => word !== monthName && !DATE_FILLER_WORDS.has(word))
  ) {
    return null;
  }
  return {
    parts: [first, String(getMonthNumber(monthName)), second],
    order: first.length === 4 ? 'yearFirst' : 'dayFirst',
  };
}

/** Returns null for a date that does not exist. */
export function resolveDate(
  {parts, order}: DateCell,
  columnOrder: DateOrder,
): IsoDate | null {
  const indexes = PART_INDEXES[order ?? columnOrder];
  const year = expandYear(parts[indexes.year] ?? '');
  const month = Number(parts[indexes.month]);
  const day = Number(parts[indexes.day]);
  const exists =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  return exists ? `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}` : null;
}

/** Reads the date of a cell, without its time. */
export function parseDateText(
  text: string,
  columnOrder: DateOrder,
): IsoDate | null {
  const cell = splitDateCell(text);
  return cell && resolveDate(cell, columnOrder);
}

export function isDateText(text: string): boolean {
  return splitDateCell(text) !== null;
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

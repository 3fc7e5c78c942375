import moment from 'moment';

/** `YYYY-MM-DD`: a calendar date with no time zone. Compare as strings. */
export type IsoDate = string;
/** `YYYY-MM` */
export type IsoMonth = string;
/** `YYYY-MM-DDTHH:mm:ss±HH:mm`: a local time with its UTC offset. */
export type IsoDateTime = string;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

export function toIsoDate(date: Date): IsoDate {
  return moment(date).format(ISO_DATE_FORMAT);
}

export function toIsoDateTime(date: Date): IsoDateTime {
  return moment(date).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** Returns the same date and wall-clock time in the device's time zone. */
export function toLocalDate(value: IsoMonth | IsoDate | IsoDateTime): Date {
  return moment(removeUtcOffset(value)).toDate();
}

/** Returns the same date and wall-clock time in UTC. */
export function toUtcDate(value: IsoMonth | IsoDate | IsoDateTime): Date {
  return moment.utc(removeUtcOffset(value)).toDate();
}

function removeUtcOffset(value: string): string {
  return value.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

export function getIsoDate(dateTime: IsoDateTime): IsoDate {
  return dateTime.slice(0, 10);
}

export function getIsoMonth(date: IsoDate | IsoDateTime): IsoMonth {
  return date.slice(0, 7);
}

export function getIsoYear(date: IsoMonth | IsoDate | IsoDateTime): string {
  return date.slice(0, 4);
}

// This and countDaysBetween run in loops over records, where moment is too
// slow. Date-only text parses as UTC, so no time zone takes part.
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const timeMs = Date.parse(date) + dayCount * MS_PER_DAY;
  return getIsoDate(new Date(timeMs).toISOString());
}

/** Clamps to the end of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return moment(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

/** Negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

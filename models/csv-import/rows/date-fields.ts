import type {CsvField} from '../../csv/columns';
import {addDays, type IsoDate} from '../../dates';
import type {Trip} from '../../records';
import {parseDateText, splitDateCell} from '../cells/date-cell';
import {
  joinDateTime,
  MIDNIGHT,
  parseTimeCell,
  type TimeCell,
} from '../cells/time-cell';
import {CsvRowError} from '../import-errors';
import {
  addAdjustment,
  findColumn,
  getValueText,
  requireCell,
  type RowContext,
} from './row-context';

/** Reads the date as it is written, whatever time and UTC offset follow it. */
export function readDate(row: RowContext, field: CsvField): IsoDate | null {
  const column = findColumn(row, field);
  const text = getValueText(row, column);
  if (!column || text === '') {
    return null;
  }
  const date = parseDateText(text, column.dateOrder);
  if (date === null) {
    throw new CsvRowError('invalidDate', column);
  }
  return date;
}

/** Reads the time from its own column, or else from the end of the date's cell. */
function readTime(
  row: RowContext,
  timeField: CsvField,
  dateField: CsvField,
): TimeCell | null {
  const timeColumn = findColumn(row, timeField);
  const dateColumn = findColumn(row, dateField);
  const ownText = getValueText(row, timeColumn);
  const text =
    ownText || splitDateCell(getValueText(row, dateColumn))?.timeText;
  if (!text) {
    return null;
  }
  const time = parseTimeCell(text);
  if (time === null) {
    throw new CsvRowError('invalidTime', ownText ? timeColumn : dateColumn);
  }
  return time;
}

export function readTripTimes(
  row: RowContext,
): Pick<Trip, 'startAt' | 'endAt'> {
  const startDate = requireCell(readDate(row, 'startDate'), row, 'startDate');
  const startAt = joinDateTime(
    startDate,
    readTime(row, 'startTime', 'startDate') ?? MIDNIGHT,
  );
  const endDate = readDate(row, 'endDate');
  const endTime = readTime(row, 'endTime', 'endDate');
  if (endTime === null && (endDate === null || endDate === startDate)) {
    return {startAt, endAt: null};
  }

  const endAt = joinDateTime(endDate ?? startDate, endTime ?? MIDNIGHT);
  if (Date.parse(endAt) >= Date.parse(startAt)) {
    return {startAt, endAt};
  }
  if (endDate !== null || endTime === null) {
    throw new CsvRowError('endBeforeStart', findColumn(row, 'endDate'));
  }
  addAdjustment(row, 'endsNextDay');
  return {startAt, endAt: joinDateTime(addDays(startDate, 1), endTime)};
}

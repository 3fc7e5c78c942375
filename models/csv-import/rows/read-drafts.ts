import type {CsvRecordType} from '../../csv/columns';
import type {IsoDate} from '../../dates';
import {
  LEAD_DAYS_LIMITS,
  REPEAT_MONTHS_LIMITS,
} from '../../maintenance/reminder-form';
import {DEFAULT_LEAD_DAYS} from '../../maintenance/reminder-state';
import {
  findCategory,
  findKind,
  isIncomeLabel,
  isUncheckedLabel,
} from '../cells/enum-cell';
import {parseIntervalWord} from '../cells/interval-cell';
import type {
  DraftByType,
  ExpenseDraft,
  HoursDraft,
  ReminderDraft,
  ServiceDraft,
  TripDraft,
} from '../drafts';
import {CsvRowError} from '../import-errors';
import {readDate, readTripTimes} from './date-fields';
import {readMoney} from './money-fields';
import {
  readCount,
  readFuelLitres,
  readHours,
  readPosition,
} from './quantity-fields';
import {
  addAdjustment,
  findColumn,
  getValueText,
  listColumns,
  requireCell,
  type RowContext,
} from './row-context';
import type {Column} from './table-context';
import {
  keepCellInNotes,
  readEnum,
  readNotes,
  readText,
  readTitle,
} from './text-fields';

export const DRAFT_READERS: {
  [Type in CsvRecordType]: (row: RowContext) => DraftByType[Type];
} = {
  service: readService,
  expense: readExpense,
  trip: readTrip,
  reminder: readReminder,
};

function readBoatName(row: RowContext): string | null {
  return readText(row, findColumn(row, 'boat'));
}

function readEngineName(
  row: RowContext,
  engineIndex: number = 0,
): string | null {
  const column = listColumns(row, 'engine')[engineIndex];
  return getValueText(row, column) === '' ? null : readText(row, column);
}

/** The nth engine column names the engine of the nth hours column. Without one, its header does. */
function readEngineHours(row: RowContext): (HoursDraft & {column: Column})[] {
  return listColumns(row, 'engineHours').flatMap((column, index) => {
    const hours = readHours(row, column);
    const engineName = readEngineName(row, index) ?? column.engineName;
    return hours === null ? [] : [{engineName, hours, column}];
  });
}

function readService(row: RowContext): ServiceDraft {
  const date = requireCell(readDate(row, 'date'), row, 'date');
  const title = requireCell(readTitle(row, 'title'), row, 'title');
  const {cents, currency} = readMoney(row, 'cost');
  const [reading, ...otherReadings] = readEngineHours(row);
  for (const {column} of otherReadings) {
    addAdjustment(row, 'hoursInNotes');
    keepCellInNotes(row, column);
  }
  return {
    boatName: readBoatName(row),
    engineName: reading?.engineName ?? readEngineName(row),
    date,
    title,
    kind: readEnum(row, 'kind', findKind, 'unknownKind') ?? 'routine',
    costCents: cents,
    currency,
    engineHours: reading?.hours ?? null,
    notes: readNotes(row),
  };
}

function readExpense(row: RowContext): ExpenseDraft {
  const date = requireCell(readDate(row, 'date'), row, 'date');
  rejectIncome(row);
  const {cents, currency} = readMoney(row, 'amount');
  if (cents === 0) {
    throw new CsvRowError('zeroAmount', findColumn(row, 'amount'));
  }
  return {
    boatName: readBoatName(row),
    date,
    amountCents: requireCell(cents, row, 'amount'),
    currency,
    category: readCategory(row),
    notes: readNotes(row),
  };
}

function rejectIncome({table, cells}: RowContext): void {
  for (const index of table.typeColumnIndexes) {
    if (isIncomeLabel(cells[index] ?? '')) {
      throw new CsvRowError('negativeAmount', {index});
    }
  }
}

/** In a sheet without a category column, a fuel quantity or a description such as "Diesel" gives it. */
function readCategory(row: RowContext): ExpenseDraft['category'] {
  if (findColumn(row, 'category')) {
    return (
      readEnum(row, 'category', findCategory, 'unknownCategory') ?? 'other'
    );
  }
  if (hasFuelQuantity(row)) {
    return 'fuel';
  }
  return findCategory(getValueText(row, findColumn(row, 'notes'))) ?? 'other';
}

function hasFuelQuantity({table, cells}: RowContext): boolean {
  return table.fuelColumnIndexes.some(index =>
    /[1-9]/.test(cells[index] ?? ''),
  );
}

function readTrip(row: RowContext): TripDraft {
  const {startAt, endAt} = readTripTimes(row);
  const start = readPosition(row, 'startLat', 'startLng');
  const end = readPosition(row, 'endLat', 'endLng');
  const {cents, currency} = readMoney(row, 'fuelCost');
  return {
    boatName: readBoatName(row),
    startAt,
    endAt,
    fromName: findColumn(row, 'fromName')
      ? requireCell(readTitle(row, 'fromName'), row, 'fromName')
      : (row.table.options.defaultFromName ?? '—'),
    toName: readTitle(row, 'toName'),
    startLat: start?.latitude ?? null,
    startLng: start?.longitude ?? null,
    endLat: end?.latitude ?? null,
    endLng: end?.longitude ?? null,
    fuelUsed: readFuelLitres(row),
    fuelCostCents: cents,
    currency,
    engineHours: readEngineHours(row).map(({engineName, hours}) => ({
      engineName,
      hours,
    })),
    notes: readNotes(row),
  };
}

function readReminder(row: RowContext): ReminderDraft {
  const title = requireCell(readTitle(row, 'title'), row, 'title');
  const dueDate = readDate(row, 'dueDate');
  const dueHours = readHours(row, findColumn(row, 'dueHours'));
  if (dueDate === null && dueHours === null) {
    throw new CsvRowError('missingDue');
  }
  // An interval of 0 means that the reminder does not repeat.
  const repeatMonths = readRepeatMonths(row) || null;
  const repeatHours = readHours(row, findColumn(row, 'repeatHours')) || null;
  if (
    (repeatMonths && dueDate === null) ||
    (repeatHours && dueHours === null)
  ) {
    throw new CsvRowError('repeatWithoutDue');
  }
  return {
    boatName: readBoatName(row),
    engineName: readEngineName(row),
    title,
    dueDate,
    dueHours,
    repeatMonths,
    repeatHours,
    leadDays:
      readCount(row, 'leadDays', LEAD_DAYS_LIMITS.maximum) ?? DEFAULT_LEAD_DAYS,
    completedDate: readCompletedDate(row),
  };
}

function readRepeatMonths(row: RowContext): number | null {
  return (
    parseIntervalWord(getValueText(row, findColumn(row, 'repeatMonths'))) ??
    readCount(row, 'repeatMonths', REPEAT_MONTHS_LIMITS.maximum)
  );
}

/** A "Done" column can hold checkboxes. An unchecked one leaves the reminder open. */
function readCompletedDate(row: RowContext): IsoDate | null {
  const text = getValueText(row, findColumn(row, 'completedDate'));
  return isUncheckedLabel(text) ? null : readDate(row, 'completedDate');
}

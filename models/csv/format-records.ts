import type {DeviceLocale} from '../locale';
import type {
  Expense,
  RecordByType,
  Reminder,
  ServiceRecord,
  Trip,
} from '../records';
import {convertToMetric, getFieldValue, type FuelUnit} from '../units';
import {getPrimaryAlias} from './aliases';
import type {CsvField, CsvRecordType} from './columns';
import {formatCsv, type CsvCell} from './format-csv';
import {HEADER_ALIASES} from './header-aliases';
import {
  CATEGORY_ALIASES,
  DELETED_ENGINE_NAME,
  KIND_ALIASES,
} from './value-aliases';

export interface CsvExportOptions {
  locale: Pick<DeviceLocale, 'language' | 'formatTag'>;
  fuelUnit: FuelUnit;
  boatNameById: ReadonlyMap<string, string>;
  engineNameById: ReadonlyMap<string, string>;
}

interface Column<Item> {
  field: CsvField;
  headerSuffix?: string;
  getCell: (record: Item) => CsvCell;
}

type ColumnLister<Item> = (
  options: CsvExportOptions,
  records: readonly Item[],
) => Column<Item>[];

const COLUMN_LISTERS: {
  [Type in CsvRecordType]: ColumnLister<RecordByType[Type]>;
} = {
  service: listServiceColumns,
  expense: listExpenseColumns,
  trip: listTripColumns,
  reminder: listReminderColumns,
};

/** Formats `records`, in their order, as a file that `parseCsvImport` reads back. */
export function formatRecordsCsv<Type extends CsvRecordType>(
  recordType: Type,
  records: readonly RecordByType[Type][],
  options: CsvExportOptions,
): string {
  const {locale, boatNameById} = options;
  const columns: Column<RecordByType[Type]>[] = [
    {field: 'boat', getCell: ({boatId}) => boatNameById.get(boatId) ?? null},
    ...COLUMN_LISTERS[recordType](options, records),
  ];
  const header = columns.map(
    ({field, headerSuffix = ''}) =>
      getPrimaryAlias(HEADER_ALIASES[field], locale.language) + headerSuffix,
  );
  const rows = records.map(record =>
    columns.map(column => column.getCell(record)),
  );
  return formatCsv([header, ...rows], locale.formatTag);
}

function getAmountCell(cents: number | null): CsvCell {
  return cents === null ? null : {cents};
}

/** With a blank cell, an import would give a deleted engine's hours to the engine that replaced it. */
function getEngineCell(
  engineId: string | null | undefined,
  {engineNameById, locale}: CsvExportOptions,
): CsvCell {
  if (!engineId) {
    return null;
  }
  return (
    engineNameById.get(engineId) ??
    getPrimaryAlias(DELETED_ENGINE_NAME, locale.language)
  );
}

function listServiceColumns(
  options: CsvExportOptions,
): Column<ServiceRecord>[] {
  const {language} = options.locale;
  return [
    {field: 'date', getCell: ({date}) => date},
    {field: 'title', getCell: ({title}) => title},
    {
      field: 'kind',
      getCell: ({kind}) => getPrimaryAlias(KIND_ALIASES[kind], language),
    },
    {
      field: 'engine',
      getCell: ({engineId}) => getEngineCell(engineId, options),
    },
    {field: 'engineHours', getCell: ({engineHours}) => engineHours},
    {field: 'cost', getCell: ({costCents}) => getAmountCell(costCents)},
    {field: 'currency', getCell: ({currency}) => currency},
    {field: 'notes', getCell: ({notes}) => notes},
  ];
}

function listExpenseColumns({locale}: CsvExportOptions): Column<Expense>[] {
  return [
    {field: 'date', getCell: ({date}) => date},
    {
      field: 'category',
      getCell: ({category}) =>
        getPrimaryAlias(CATEGORY_ALIASES[category], locale.language),
    },
    {field: 'amount', getCell: ({amountCents}) => getAmountCell(amountCents)},
    {field: 'currency', getCell: ({currency}) => currency},
    {field: 'notes', getCell: ({notes}) => notes},
  ];
}

function listTripColumns(
  options: CsvExportOptions,
  trips: readonly Trip[],
): Column<Trip>[] {
  return [
    {field: 'startDate', getCell: ({startAt}) => startAt},
    {field: 'endDate', getCell: ({endAt}) => endAt},
    {field: 'fromName', getCell: ({fromName}) => fromName},
    {field: 'toName', getCell: ({toName}) => toName},
    createFuelColumn(options.fuelUnit, trips),
    {field: 'fuelCost', getCell: trip => getAmountCell(trip.fuelCostCents)},
    {field: 'currency', getCell: ({currency}) => currency},
    ...listTripEngineColumns(options, trips),
    {field: 'startLat', getCell: ({startLat}) => startLat},
    {field: 'startLng', getCell: ({startLng}) => startLng},
    {field: 'endLat', getCell: ({endLat}) => endLat},
    {field: 'endLng', getCell: ({endLng}) => endLng},
    {field: 'notes', getCell: ({notes}) => notes},
  ];
}

/** Uses the stored litres unless every value converts to `unit` and back unchanged. */
function createFuelColumn(
  unit: FuelUnit,
  trips: readonly Trip[],
): Column<Trip> {
  const isLossless = trips.every(
    ({fuelUsed}) =>
      fuelUsed === null ||
      convertToMetric(getFieldValue(fuelUsed, unit), unit) === fuelUsed,
  );
  return {
    field: 'fuelUsed',
    headerSuffix: ` (${isLossless ? unit : 'L'})`,
    getCell: ({fuelUsed}) =>
      isLossless && fuelUsed !== null
        ? getFieldValue(fuelUsed, unit)
        : fuelUsed,
  };
}

/** Lists one pair of name and hours columns for each engine of a trip. */
function listTripEngineColumns(
  options: CsvExportOptions,
  trips: readonly Trip[],
): Column<Trip>[] {
  const pairCount = trips.reduce(
    (count, trip) => Math.max(count, trip.engineHours.length),
    1,
  );
  return Array.from({length: pairCount}, (_, index): Column<Trip>[] => {
    const headerSuffix = pairCount > 1 ? ` ${index + 1}` : '';
    return [
      {
        field: 'engine',
        headerSuffix,
        getCell: trip =>
          getEngineCell(trip.engineHours[index]?.engineId, options),
      },
      {
        field: 'engineHours',
        headerSuffix,
        getCell: trip => trip.engineHours[index]?.hours ?? null,
      },
    ];
  }).flat();
}

function listReminderColumns(options: CsvExportOptions): Column<Reminder>[] {
  return [
    {field: 'title', getCell: ({title}) => title},
    {
      field: 'engine',
      getCell: ({engineId}) => getEngineCell(engineId, options),
    },
    {field: 'dueDate', getCell: ({dueDate}) => dueDate},
    {field: 'dueHours', getCell: ({dueHours}) => dueHours},
    {field: 'repeatMonths', getCell: ({repeatMonths}) => repeatMonths},
    {field: 'repeatHours', getCell: ({repeatHours}) => repeatHours},
    {field: 'leadDays', getCell: ({leadDays}) => leadDays},
    {field: 'completedDate', getCell: ({completedDate}) => completedDate},
  ];
}

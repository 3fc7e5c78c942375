import {
  CSV_FIELDS,
  CSV_RECORD_TYPES,
  type CsvField,
  type CsvRecordType,
} from '../csv/columns';
import type {HeaderName} from '../csv/header-aliases';
import {listTokenCurrencies} from './cells/currency-tokens';
import {isDateText} from './cells/date-cell';
import {parseTimeCell} from './cells/time-cell';
import {
  acceptsQualifier,
  listHeaderMatches,
  type HeaderMatch,
} from './header-matching';
import {listColumnCells, type CsvTable} from './read-table';
import {getMatchKey, hasCurrencySymbol} from './tokens';

/** The field of each column, or null for a column that is not imported. */
export type ColumnMapping = readonly (CsvField | null)[];

const SAMPLE_CELL_COUNT = 20;
const BERTH_NUMBER = /^\d{1,3}[a-z]?$/i;

/** Each inner list needs a column for at least one of its fields. */
const REQUIRED_FIELDS: Record<CsvRecordType, CsvField[][]> = {
  service: [['date'], ['title']],
  expense: [['date'], ['amount']],
  trip: [['startDate']],
  reminder: [['title'], ['dueDate', 'dueHours']],
};

/** The headers that a field takes when no column has its own, best first. */
const FALLBACK_HEADERS: Partial<Record<CsvField, HeaderName[]>> = {
  title: ['notes'],
  notes: ['title'],
  kind: ['category'],
  category: ['kind'],
  amount: ['cost', 'total', 'price', 'fuelCost'],
  cost: ['amount', 'total', 'price'],
  fuelCost: ['cost', 'total', 'fuelUsed'],
  engineHours: ['hours'],
  startDate: ['date', 'departure', 'startTime'],
  startTime: ['departure'],
  fromName: ['departure'],
  endDate: ['arrival', 'endTime'],
  endTime: ['arrival'],
  toName: ['arrival'],
  dueDate: ['date'],
  dueHours: ['engineHours', 'hours'],
};

interface Candidate extends HeaderMatch {
  columnIndex: number;
}

/** Whether several columns can hold `field`. */
export function isRepeatableField(
  field: CsvField,
  recordType: CsvRecordType,
): boolean {
  return (
    field === 'notes' ||
    field === 'engineHours' ||
    (field === 'engine' && recordType === 'trip')
  );
}

/** Matches columns to fields by their headers. */
export function suggestMapping(
  table: CsvTable,
  recordType: CsvRecordType,
): ColumnMapping {
  const samples = table.headers.map((_, index) =>
    listColumnCells(table, index, SAMPLE_CELL_COUNT),
  );
  const candidates = table.headers
    .flatMap((header, columnIndex) =>
      listHeaderMatches(header).map(match => ({...match, columnIndex})),
    )
    .sort((first, second) => first.rank - second.rank);
  let mapping: (CsvField | null)[] = table.headers.map(() => null);

  for (const field of CSV_FIELDS[recordType]) {
    const fittingCandidates = candidates.filter(
      candidate =>
        mapping[candidate.columnIndex] === null &&
        acceptsQualifier(field, candidate.qualifier) &&
        fitsField(
          candidate,
          samples[candidate.columnIndex] ?? [],
          field,
          recordType,
        ),
    );
    for (const {columnIndex} of chooseCandidates(
      fittingCandidates,
      field,
      recordType,
    )) {
      mapping[columnIndex] = field;
    }
  }

  // Without an hours column, a logbook's "Engine" holds running times, not names.
  if (recordType === 'trip' && !mapping.includes('engineHours')) {
    mapping = mapping.map(field => (field === 'engine' ? null : field));
  }

  // Under any header, a column of currencies must not leave its amounts in the default one.
  if (recordType !== 'reminder' && !mapping.includes('currency')) {
    const index = samples.findIndex(
      (cells, columnIndex) =>
        mapping[columnIndex] === null && holdsCurrencies(cells),
    );
    return assignColumn(mapping, index, 'currency', recordType);
  }
  return mapping;
}

function chooseCandidates(
  candidates: readonly Candidate[],
  field: CsvField,
  recordType: CsvRecordType,
): Candidate[] {
  const groups = [field, ...(FALLBACK_HEADERS[field] ?? [])].map(headerName =>
    candidates.filter(candidate => candidate.headerName === headerName),
  );
  if (field === 'notes' || (field === 'engineHours' && recordType === 'trip')) {
    return groups.flat();
  }
  const bestGroup = groups.find(group => group.length > 0) ?? [];
  return isRepeatableField(field, recordType)
    ? bestGroup
    : bestGroup.slice(0, 1);
}

/** Settles headers with several meanings: "Departure" can head dates, times or places. */
function fitsField(
  {headerName, qualifier}: HeaderMatch,
  sampleCells: readonly string[],
  field: CsvField,
  recordType: CsvRecordType,
): boolean {
  if (recordType !== 'trip' || headerName === field || headerName === 'date') {
    return true;
  }
  // In a logbook, plain "Hours" is a duration and plain "Fuel" is no cost.
  if (headerName === 'hours' || headerName === 'fuelUsed') {
    return qualifier.length > 0;
  }
  if (field === 'startDate' || field === 'endDate') {
    return holdsMostly(sampleCells, isDateText);
  }
  if (field === 'startTime' || field === 'endTime') {
    return holdsMostly(
      sampleCells,
      cell => !BERTH_NUMBER.test(cell) && parseTimeCell(cell) !== null,
    );
  }
  return true;
}

function holdsMostly(
  cells: readonly string[],
  isMatch: (cell: string) => boolean,
): boolean {
  return cells.filter(isMatch).length > cells.length / 2;
}

/** Codes must be upper-case here, because "Bob" and "Ron" are more likely crew. */
function holdsCurrencies(cells: readonly string[]): boolean {
  return holdsMostly(
    cells,
    cell =>
      (/^[A-Z]{3}$/.test(cell) || hasCurrencySymbol(cell)) &&
      listTokenCurrencies(getMatchKey(cell)).length > 0,
  );
}

/** Maps one column, and takes `field` from its previous column unless it is repeatable. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
  recordType: CsvRecordType,
): ColumnMapping {
  const isExclusive = field !== null && !isRepeatableField(field, recordType);
  return mapping.map((mappedField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && mappedField === field ? null : mappedField;
  });
}

/** Returns the first required field that has no column. */
export function findMissingField(
  mapping: ColumnMapping,
  recordType: CsvRecordType,
): CsvField | undefined {
  // A trip stores an engine only with its hours.
  if (
    recordType === 'trip' &&
    mapping.includes('engine') &&
    !mapping.includes('engineHours')
  ) {
    return 'engineHours';
  }
  return REQUIRED_FIELDS[recordType].find(
    fields => !fields.some(field => mapping.includes(field)),
  )?.[0];
}

/** Returns the record type whose fields match the most headers, or null when none has its required columns. */
export function suggestRecordType(table: CsvTable): CsvRecordType | null {
  const scores = CSV_RECORD_TYPES.map(recordType =>
    scoreRecordType(table, recordType),
  );
  const bestScore = Math.max(...scores);
  return bestScore > 0
    ? (CSV_RECORD_TYPES[scores.indexOf(bestScore)] ?? null)
    : null;
}

/** A column counts twice when it has its field's own header. */
function scoreRecordType(table: CsvTable, recordType: CsvRecordType): number {
  const mapping = suggestMapping(table, recordType);
  // A trip requires only a date, which every sheet has.
  const lacksTripColumns =
    recordType === 'trip' &&
    !mapping.some(
      field =>
        field === 'fromName' || field === 'toName' || field === 'fuelUsed',
    );
  if (lacksTripColumns || findMissingField(mapping, recordType)) {
    return 0;
  }
  const ownHeaders = table.headers.filter((header, index) =>
    listHeaderMatches(header).some(
      match => match.headerName === mapping[index],
    ),
  );
  return mapping.filter(Boolean).length + ownHeaders.length;
}

import {CSV_FIELDS, type CsvField, type CsvRecordType} from '../csv/columns';
import type {HeaderName} from '../csv/header-aliases';
import {listCandidates, type Candidate} from './column-candidates';
import {holdsAmounts, holdsCurrencies, holdsDates} from './column-contents';
import {fitsField} from './column-fit';
import {listMatchingColumns} from './header-matching';
import {listSampleCells, type CsvTable} from './read-table';

/** The field of each column, or null for a column that is not imported. */
export type ColumnMapping = readonly (CsvField | null)[];

/** Each inner list needs a column for at least one of its fields. */
const REQUIRED_FIELDS: Record<CsvRecordType, CsvField[][]> = {
  service: [['date'], ['title']],
  expense: [['date'], ['amount']],
  trip: [['startDate']],
  reminder: [['title'], ['dueDate', 'dueHours']],
};

/** The headers that a field takes when no column has its own, best first. */
const FALLBACK_HEADERS: Partial<Record<CsvField, HeaderName[]>> = {
  title: ['description', 'kind', 'notes'],
  notes: ['title', 'description'],
  kind: ['category'],
  category: ['kind'],
  amount: ['cost', 'payment', 'total', 'price', 'fuelCost'],
  cost: ['amount', 'payment', 'total', 'price'],
  fuelCost: ['cost', 'payment', 'total', 'fuelUsed'],
  engineHours: ['hours'],
  startDate: ['date', 'departure', 'startTime'],
  startTime: ['departure'],
  fromName: ['departure'],
  endDate: ['arrival', 'endTime'],
  endTime: ['arrival'],
  toName: ['arrival'],
  dueDate: ['date'],
  dueHours: ['dueDate', 'engineHours', 'hours'],
  repeatMonths: ['interval'],
  repeatHours: ['interval'],
};

/** Whether several columns can hold `field`. */
function isRepeatableField(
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
  const candidates = listCandidates(table, recordType);
  let mapping: ColumnMapping = table.headers.map(() => null);

  for (const field of CSV_FIELDS[recordType]) {
    const fittingCandidates = candidates.filter(
      candidate =>
        mapping[candidate.columnIndex] === null &&
        fitsField(candidate, field, recordType, table),
    );
    for (const {columnIndex} of chooseCandidates(
      fittingCandidates,
      field,
      recordType,
    )) {
      mapping = assignColumn(mapping, columnIndex, field, recordType);
    }
  }

  // Without an hours column, a logbook's "Engine" holds running times, not names.
  if (recordType === 'trip' && !mapping.includes('engineHours')) {
    mapping = mapping.map(field => (field === 'engine' ? null : field));
  }

  if (
    (recordType === 'service' || recordType === 'expense') &&
    !mapping.includes('date')
  ) {
    mapping = assignColumn(
      mapping,
      findOnlyDateColumn(table),
      'date',
      recordType,
    );
  }

  // Under any header, a column of currencies must not leave its amounts in the default one.
  if (recordType !== 'reminder' && !mapping.includes('currency')) {
    const index = mapping.findIndex(
      (field, columnIndex) =>
        field === null && holdsCurrencies(listSampleCells(table, columnIndex)),
    );
    return assignColumn(mapping, index, 'currency', recordType);
  }
  return mapping;
}

/** Returns -1 unless exactly one column holds dates other than due dates. Plain digits may be invoice numbers. */
function findOnlyDateColumn(table: CsvTable): number {
  const dueIndexes = listMatchingColumns(table.headers, 'dueDate', 'dueDate');
  const [dateIndex = -1, ...otherIndexes] = [...table.headers.keys()].filter(
    index => {
      const cells = listSampleCells(table, index);
      return (
        !dueIndexes.includes(index) && holdsDates(cells) && !holdsAmounts(cells)
      );
    },
  );
  return otherIndexes.length === 0 ? dateIndex : -1;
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

import {
  CSV_RECORD_TYPES,
  type CsvField,
  type CsvRecordType,
} from '../csv/columns';
import type {HeaderName} from '../csv/header-aliases';
import {findMissingField, suggestMapping} from './column-mapping';
import {listHeaderMatches} from './header-matching';
import type {CsvTable} from './read-table';

/** These headers point to a record type as clearly as the field's own header does. */
const FIELD_BY_HEADER_NAME: Partial<Record<HeaderName, CsvField>> = {
  payment: 'amount',
  interval: 'repeatMonths',
};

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
      ({headerName}) =>
        mapping[index] === (FIELD_BY_HEADER_NAME[headerName] ?? headerName),
    ),
  );
  return mapping.filter(Boolean).length + ownHeaders.length;
}

import type {CsvField, CsvRecordType} from '../csv/columns';
import type {HeaderName} from '../csv/header-aliases';
import {isCurrencyToken} from './cells/currency-tokens';
import {
  holdsAmounts,
  holdsDurations,
  holdsRunningTotals,
} from './column-contents';
import {listHeaderMatches, type HeaderMatch} from './header-matching';
import {acceptsQualifier} from './header-qualifiers';
import {listSampleCells, type CsvTable} from './read-table';

/** One meaning that a column's header can have. */
export interface Candidate extends HeaderMatch {
  columnIndex: number;
  header: string;
  sampleCells: readonly string[];
}

/** Lists the meanings that the other columns do not rule out, best match first. */
export function listCandidates(
  table: CsvTable,
  recordType: CsvRecordType,
): Candidate[] {
  const candidates = table.headers.flatMap((header, columnIndex) => {
    const sampleCells = listSampleCells(table, columnIndex);
    return listHeaderMatches(header).map(match => ({
      ...match,
      columnIndex,
      header,
      sampleCells,
    }));
  });
  const isOtherHours = recordType === 'reminder' ? isPastReading : isDuration;
  return candidates
    .filter(
      candidate =>
        !isPartialAmount(candidate, candidates) &&
        !isOtherHours(candidate, candidates),
    )
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.qualifier.length - second.qualifier.length,
    );
}

/** Lists the sample cells under `headerName`, qualified as `field` can be. */
function listHeaderCells(
  candidates: readonly Candidate[],
  headerName: HeaderName,
  field: CsvField,
): string[] {
  return candidates
    .filter(
      candidate =>
        candidate.headerName === headerName &&
        acceptsQualifier(field, candidate.qualifier),
    )
    .flatMap(candidate => candidate.sampleCells);
}

/** A header that is only a currency, such as "€", is no unit price. */
function isPriceCandidate({headerName, key}: Candidate): boolean {
  return headerName === 'price' && !isCurrencyToken(key);
}

function hasQuantities(candidates: readonly Candidate[]): boolean {
  return [
    ...listHeaderCells(candidates, 'quantity', 'fuelUsed'),
    ...listHeaderCells(candidates, 'fuelUsed', 'fuelUsed'),
  ].some(cell => cell !== '1');
}

/** Whether a column may be a unit price, a quantity, or an amount before tax or labour. */
function isPartialAmount(
  candidate: Candidate,
  candidates: readonly Candidate[],
): boolean {
  const {headerName, sampleCells} = candidate;
  if (
    headerName !== 'amount' &&
    headerName !== 'cost' &&
    headerName !== 'price'
  ) {
    return false;
  }
  const hasPrice = candidates.some(isPriceCandidate);
  const totalCells = listHeaderCells(candidates, 'total', 'amount');
  const hasBreakdown =
    hasPrice ||
    hasQuantities(candidates) ||
    listHeaderCells(candidates, 'costComponent', 'amount').length > 0;
  const hasLineTotal =
    hasBreakdown &&
    holdsAmounts(totalCells) &&
    !holdsRunningTotals(totalCells, sampleCells);
  const isUnitPrice = isPriceCandidate(candidate) && hasQuantities(candidates);
  const isQuantity =
    headerName === 'amount' &&
    hasPrice &&
    listHeaderCells(candidates, 'cost', 'amount').length > 0;
  return hasLineTotal || isUnitPrice || isQuantity;
}

function isHoursCandidate({headerName}: Candidate): boolean {
  return headerName === 'engineHours' || headerName === 'hours';
}

/** Whether hours are running or labour times. The readings of several engines also rise and fall. */
function isDuration(
  candidate: Candidate,
  candidates: readonly Candidate[],
): boolean {
  return (
    isHoursCandidate(candidate) &&
    holdsDurations(candidate.sampleCells) &&
    listHeaderCells(candidates, 'engine', 'engine').length === 0 &&
    listHeaderCells(candidates, 'boat', 'boat').length === 0
  );
}

/** In a schedule that has both the last and the next date, plain hours belong to the last service. */
function isPastReading(
  candidate: Candidate,
  candidates: readonly Candidate[],
): boolean {
  const pastDates = [
    ...listHeaderCells(candidates, 'date', 'date'),
    ...listHeaderCells(candidates, 'lastDone', 'date'),
  ];
  return (
    isHoursCandidate(candidate) &&
    pastDates.length > 0 &&
    listHeaderCells(candidates, 'dueDate', 'dueDate').length > 0
  );
}

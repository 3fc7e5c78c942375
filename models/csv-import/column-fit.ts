import type {CsvField, CsvRecordType} from '../csv/columns';
import type {Candidate} from './column-candidates';
import {
  holdsAmounts,
  holdsDates,
  holdsIntervals,
  holdsKinds,
  holdsTimes,
} from './column-contents';
import {listHeaderMatches} from './header-matching';
import {acceptsQualifier} from './header-qualifiers';
import {listColumnCells, type CsvTable} from './read-table';

/** Settles headers with several meanings by their cells: "Expense" can head amounts or descriptions. */
export function fitsField(
  candidate: Candidate,
  field: CsvField,
  recordType: CsvRecordType,
  table: CsvTable,
): boolean {
  const {header, headerName, qualifier, sampleCells, columnIndex} = candidate;
  if (!acceptsQualifier(field, qualifier)) {
    return false;
  }
  switch (headerName) {
    case 'payment':
      return holdsAmounts(sampleCells);
    case 'description':
    case 'title':
      return !(namesPayment(header) && holdsAmounts(sampleCells));
    case 'kind':
      // "Service type" heads titles such as "Oil change" as often as kinds.
      return field !== 'title' || !holdsKinds(sampleCells);
    case 'notes':
      // Occasional remarks are not the titles of a sheet whose title header is unknown.
      return (
        field !== 'title' ||
        listColumnCells(table, columnIndex).length > table.rows.length / 2
      );
    case 'currency':
      // On a German bank statement, "Valuta" is the value date.
      return !holdsDates(sampleCells);
    case 'dueDate':
      return field === 'dueDate' || qualifier.length > 0;
    case 'interval':
      return qualifier.length > 0 || holdsIntervals(sampleCells, field);
    default:
      return recordType !== 'trip' || fitsTripField(candidate, field);
  }
}

function namesPayment(header: string): boolean {
  return listHeaderMatches(header).some(
    match => match.headerName === 'payment',
  );
}

/** "Departure" can head dates, times or places. */
function fitsTripField(
  {headerName, qualifier, sampleCells}: Candidate,
  field: CsvField,
): boolean {
  if (headerName === field || headerName === 'date') {
    return true;
  }
  // In a logbook, plain "Hours" is a duration and plain "Fuel" is no cost.
  if (headerName === 'hours' || headerName === 'fuelUsed') {
    return qualifier.length > 0;
  }
  if (field === 'startDate' || field === 'endDate') {
    return holdsDates(sampleCells);
  }
  if (field === 'startTime' || field === 'endTime') {
    return holdsTimes(sampleCells);
  }
  return true;
}

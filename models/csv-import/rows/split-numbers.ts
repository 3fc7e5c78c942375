import type {CsvField} from '../../csv/columns';
import {holdsAmounts, isAmountText} from '../column-contents';
import type {ColumnMapping} from '../column-mapping';
import {isNumberField} from '../field-kinds';
import {listSampleCells, type CsvTable} from '../read-table';

const WHOLE_NUMBER_END = /^\D{0,4}\d+(\.\d{3})*$/;
const FRACTION_OR_GROUP_START = /^(\d\d?|\d{3}(\.\d+)?)\s?\D{0,3}$/;
const TEXT_FIELDS: readonly CsvField[] = [
  'title',
  'notes',
  'kind',
  'category',
  'fromName',
  'toName',
];

function startsSplitNumber(cells: readonly string[], index: number): boolean {
  return (
    WHOLE_NUMBER_END.test(cells[index] ?? '') &&
    FRACTION_OR_GROUP_START.test(cells[index + 1] ?? '')
  );
}

/**
 * Creates a function that tells whether the delimiter may have split an unquoted
 * `12,50` or `1,250.00`. Such a row is too long, or has a number in a text column.
 */
export function createSplitNumberDetector(
  table: CsvTable,
  mapping: ColumnMapping,
): (cells: readonly string[]) => boolean {
  if (table.delimiter !== ',') {
    return () => false;
  }
  const columnPairs = listColumnPairs(table, mapping);
  return cells =>
    cells.length > table.headers.length
      ? cells.some((_, index) => startsSplitNumber(cells, index))
      : columnPairs.some(
          ({numberIndex, textIndex}) =>
            startsSplitNumber(cells, numberIndex) &&
            isAmountText(cells[textIndex] ?? ''),
        );
}

/** Pairs each number column with the text column into which its split would shift a number. */
function listColumnPairs(
  table: CsvTable,
  mapping: ColumnMapping,
): {numberIndex: number; textIndex: number}[] {
  const numberFlags = mapping.map(
    field => field !== null && isNumberField(field),
  );
  return numberFlags.flatMap((isNumber, numberIndex) => {
    const textIndex = numberFlags.indexOf(false, numberIndex);
    return isNumber && isTextColumn(table, mapping, textIndex)
      ? [{numberIndex, textIndex}]
      : [];
  });
}

function isTextColumn(
  table: CsvTable,
  mapping: ColumnMapping,
  index: number,
): boolean {
  const field = mapping[index];
  return field === null
    ? !holdsAmounts(listSampleCells(table, index))
    : field !== undefined && TEXT_FIELDS.includes(field);
}

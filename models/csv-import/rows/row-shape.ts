import {isDateText} from '../cells/date-cell';
import type {ColumnMapping} from '../column-mapping';
import {listMatchingColumns} from '../header-matching';
import type {CsvRowErrorCode} from '../import-errors';
import type {CsvTable} from '../read-table';
import type {CsvRow} from '../split-rows';
import {createSplitNumberDetector} from './split-numbers';

const TOTAL_WORDS =
  '(grand |sub-?)?totals?|sum|(gesamt|zwischen)?summe|(ins)?gesamt|suma|somme|sous-total|totaux|(sub)?totale|somma|(sub|eind)?totaal';
const TOTAL_WORD = new RegExp(`\\b(${TOTAL_WORDS})\\b`, 'i');
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})( \\d{4})?:?$`, 'i');

/** Creates a function that returns why a row is no record, whatever its values are. */
export function createShapeChecker(
  table: CsvTable,
  mapping: ColumnMapping,
): (row: CsvRow) => CsvRowErrorCode | null {
  const {headers} = table;
  const hasSplitNumber = createSplitNumberDetector(table, mapping);
  const labelIndexes = listLabelColumns(headers, mapping);
  return ({cells, hasQuoteError}) => {
    if (hasQuoteError) {
      return 'unclosedQuote';
    }
    if (cells.every((cell, index) => cell === headers[index])) {
      return 'repeatedHeader';
    }
    if (cells.slice(headers.length).some(Boolean) || hasSplitNumber(cells)) {
      return 'extraCells';
    }
    return labelIndexes.some(index => isLabelledTotal(cells, index))
      ? 'totalRow'
      : null;
  };
}

/** Lists the columns in which "Total" labels a sum. In a notes or place column, it can be the fuel station. */
function listLabelColumns(
  headers: readonly string[],
  mapping: ColumnMapping,
): number[] {
  return [
    ...[...mapping.keys()].filter(
      index => mapping[index] === 'title' || mapping[index] === 'category',
    ),
    ...listMatchingColumns(headers, 'description', 'title'),
  ];
}

/** Whether a row holds only figures, and "Total" at `labelIndex`. */
function isLabelledTotal(
  cells: readonly string[],
  labelIndex: number,
): boolean {
  return (
    TOTAL_LABEL.test(cells[labelIndex] ?? '') &&
    cells.every(
      (cell, index) => index === labelIndex || cell === '' || /\d/.test(cell),
    )
  );
}

/** Whether a row that could not be read has a word such as "Total" and no date. */
export function isUndatedTotalRow({cells}: CsvRow): boolean {
  return cells.some(cell => TOTAL_WORD.test(cell)) && !cells.some(isDateText);
}

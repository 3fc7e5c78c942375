import {isDateText} from '../cells/date-cell';
import type {ColumnMapping} from '../column-mapping';
import type {CsvRowErrorCode} from '../import-errors';
import type {CsvTable} from '../read-table';
import type {CsvRow} from '../split-rows';

const TOTAL_WORDS =
  '(grand |sub-?)?totals?|sum|(gesamt|zwischen)?summe|(ins)?gesamt|suma|somme|sous-total|totaux|(sub)?totale|somma|(sub|eind)?totaal';
const TOTAL_WORD = new RegExp(`\\b(${TOTAL_WORDS})\\b`, 'i');
const TOTAL_LABEL = new RegExp(`^(${TOTAL_WORDS})( \\d{4})?:?$`, 'i');

const WHOLE_NUMBER_END = /^\D{0,4}[\d.]*\d$/;
const FRACTION_OR_GROUP_START = /^\d{1,3}(\.\d+)?\s?\D{0,3}$/;

/** Returns why a row is no record, whatever its values are. */
export function findShapeError(
  {cells, hasQuoteError}: CsvRow,
  table: CsvTable,
  mapping: ColumnMapping,
): CsvRowErrorCode | null {
  if (hasQuoteError) {
    return 'unclosedQuote';
  }
  if (cells.every((cell, index) => cell === table.headers[index])) {
    return 'repeatedHeader';
  }
  if (hasExtraCells(cells, table)) {
    return 'extraCells';
  }
  return isLabelledTotal(cells, mapping) ? 'totalRow' : null;
}

/** Whether a row holds only figures and "Total". In a notes or place column, that can be the fuel station. */
function isLabelledTotal(
  cells: readonly string[],
  mapping: ColumnMapping,
): boolean {
  const labelIndex = mapping.findIndex(
    (field, index) =>
      (field === 'title' || field === 'category') &&
      TOTAL_LABEL.test(cells[index] ?? ''),
  );
  return (
    labelIndex >= 0 &&
    cells.every(
      (cell, index) => index === labelIndex || cell === '' || /\d/.test(cell),
    )
  );
}

/** Blank cells past the header are harmless, unless an unquoted `12,50` pushed them there. */
function hasExtraCells(
  cells: readonly string[],
  {headers, delimiter}: CsvTable,
): boolean {
  if (cells.length <= headers.length) {
    return false;
  }
  const hasSplitNumber =
    delimiter === ',' &&
    cells.some(
      (cell, index) =>
        WHOLE_NUMBER_END.test(cell) &&
        FRACTION_OR_GROUP_START.test(cells[index + 1] ?? ''),
    );
  return hasSplitNumber || cells.slice(headers.length).some(Boolean);
}

/** Whether a row that could not be read has a word such as "Total" and no date. */
export function isUndatedTotalRow({cells}: CsvRow): boolean {
  return cells.some(cell => TOTAL_WORD.test(cell)) && !cells.some(isDateText);
}

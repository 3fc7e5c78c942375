import Papa from 'papaparse';
import {
  getLocaleDecimalMark,
  isAmbiguousNumber,
  type DecimalMark,
} from './decimal-mark';
import {escapeFormula} from './formula-escape';

export const BYTE_ORDER_MARK = '\ufeff';

/** `{cents}` is written as an amount with two decimals, and null as an empty cell. */
export type CsvCell = string | number | {cents: number} | null;

/**
 * Formats rows for a spreadsheet application set to `locale`, a BCP 47 tag.
 * Where the decimal mark is a comma, it expects semicolons between cells.
 */
export function formatCsv(
  rows: readonly (readonly CsvCell[])[],
  locale: string,
): string {
  const decimalMark = getLocaleDecimalMark(locale);
  const text = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, decimalMark))),
    {
      delimiter: decimalMark === ',' ? ';' : ',',
      // LibreOffice splits on all three delimiters by default.
      quotes: (cell: string) => /[,;\t]/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

function formatCell(cell: CsvCell, decimalMark: DecimalMark): string {
  if (cell === null) {
    return '';
  }
  if (typeof cell === 'string') {
    return escapeFormula(cell);
  }
  const digits =
    typeof cell === 'number' ? String(cell) : (cell.cents / 100).toFixed(2);
  // With a fourth decimal, no locale reads the mark as a thousands separator.
  const padding = isAmbiguousNumber(digits.replace('-', '')) ? '0' : '';
  return digits.replace('.', decimalMark) + padding;
}

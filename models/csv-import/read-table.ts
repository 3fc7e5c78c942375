import {BYTE_ORDER_MARK} from '../csv/format-csv';
import {isDateText} from './cells/date-cell';
import {isKnownHeader} from './header-matching';
import {appendUnits, isUnitsRow} from './header-units';
import {CsvFileError} from './import-errors';
import {splitRows, type CsvRow} from './split-rows';

export const MAX_CSV_SIZE_MB = 10;
export const MAX_CSV_SIZE_BYTES = MAX_CSV_SIZE_MB * 1024 * 1024;
export const MAX_CSV_ROW_COUNT = 20_000;
export const MAX_CSV_COLUMN_COUNT = 200;

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is searched for in this many rows and characters. */
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 50_000;
const SAMPLE_CELL_COUNT = 20;

// A ZIP archive (xlsx, ods, Numbers) or a compound file (xls), decoded as UTF-8.
const WORKBOOK_SIGNATURES = [
  'PK\u0003\u0004',
  '\ufffd\ufffd\u0011\u0871\u001a',
];

export interface CsvTable {
  delimiter: string;
  /** One for each column. A column without a header has ''. */
  headers: readonly string[];
  /** Null for a file that starts with its data. */
  headerLineNumber: number | null;
  rowsAboveHeader: readonly CsvRow[];
  rows: readonly CsvRow[];
}

/** Finds the delimiter, header and rows of decoded text. Throws `CsvFileError`. */
export function readCsvTable(fileText: string): CsvTable {
  checkFileText(fileText);
  // Files that were joined together have a byte order mark in the middle.
  const text = fileText.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  const {delimiter, rowIndex, row, nextRow} = findTableStart(
    text.slice(0, SAMPLE_LENGTH),
  );
  const hasHeader = !row.cells.some(isDateText);
  const unitsRow = hasHeader && nextRow && isUnitsRow(nextRow) ? nextRow : null;
  const dataIndex = rowIndex + (hasHeader ? 1 : 0) + (unitsRow ? 1 : 0);
  const allRows = splitRows(text, delimiter, dataIndex + MAX_CSV_ROW_COUNT + 1);
  const rows = allRows.slice(dataIndex);
  const headers = hasHeader ? row.cells : row.cells.map(() => '');

  if (rows.length === 0) {
    throw new CsvFileError('emptyFile');
  }
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw new CsvFileError('tooManyRows');
  }
  if (countFilledCells(row) > MAX_CSV_COLUMN_COUNT) {
    throw new CsvFileError('tooManyColumns');
  }
  return {
    delimiter,
    headers: unitsRow ? appendUnits(headers, unitsRow) : headers,
    headerLineNumber: hasHeader ? row.lineNumber : null,
    rowsAboveHeader: allRows.slice(0, rowIndex),
    rows,
  };
}

function checkFileText(text: string): void {
  if (text.length > MAX_CSV_SIZE_BYTES) {
    throw new CsvFileError('fileTooLarge');
  }
  if (WORKBOOK_SIGNATURES.some(signature => text.startsWith(signature))) {
    throw new CsvFileError('workbook');
  }
  // Decoding turns invalid bytes into U+FFFD, and UTF-16 into text with NULs.
  const isDeclaredUtf8 = text.startsWith(BYTE_ORDER_MARK);
  if (text.includes('\0') || (!isDeclaredUtf8 && text.includes('\ufffd'))) {
    throw new CsvFileError('notUtf8');
  }
}

interface TableStart {
  delimiter: string;
  rowIndex: number;
  row: CsvRow;
  nextRow: CsvRow | undefined;
  score: number;
}

/** Papa Parse's own guess fails on a title row, so each delimiter is judged by the header that it yields. */
function findTableStart(sample: string): TableStart {
  const declaredDelimiter = /^"?sep=([^"\n])/i.exec(sample)?.[1];
  let bestStart: TableStart | undefined;
  for (const delimiter of declaredDelimiter
    ? [declaredDelimiter]
    : DELIMITERS) {
    const rows = splitRows(sample, delimiter, SAMPLE_ROW_COUNT);
    for (const [rowIndex, row] of rows.entries()) {
      const score = scoreTableStart(row, rows.slice(rowIndex));
      if (!bestStart || score > bestStart.score) {
        bestStart = {
          delimiter,
          rowIndex,
          row,
          nextRow: rows[rowIndex + 1],
          score,
        };
      }
    }
  }
  if (!bestStart) {
    throw new CsvFileError('emptyFile');
  }
  return bestStart;
}

/** Two or more known headers outrank everything. Otherwise the longest run of rows of one width wins. */
function scoreTableStart(
  row: CsvRow,
  remainingRows: readonly CsvRow[],
): number {
  const {cells} = row;
  const isRecord = cells.some(isDateText);
  const knownHeaderCount = isRecord ? 0 : cells.filter(isKnownHeader).length;
  if (knownHeaderCount >= 2) {
    // The fraction ranks "Date, Title" above a title such as "Boat, Sea Lark, Engine, Yanmar".
    return (
      SAMPLE_ROW_COUNT +
      knownHeaderCount +
      knownHeaderCount / countFilledCells(row)
    );
  }
  if (countFilledCells(row) < 2) {
    return 0;
  }
  // A spreadsheet pads a title to the table's width, but it has fewer filled cells than a header.
  return remainingRows.filter(
    otherRow =>
      otherRow.cells.length === cells.length &&
      (isRecord || countFilledCells(otherRow) <= countFilledCells(row)),
  ).length;
}

export function countFilledCells({cells}: CsvRow): number {
  return cells.filter(Boolean).length;
}

/** Lists the first `maxCount` cells of a column that are not blank. */
export function listColumnCells(
  {rows}: CsvTable,
  columnIndex: number,
  maxCount: number = Infinity,
): string[] {
  const columnCells: string[] = [];
  for (const {cells, hasQuoteError} of rows) {
    const cell = cells[columnIndex];
    if (cell && !hasQuoteError) {
      columnCells.push(cell);
    }
    if (columnCells.length === maxCount) {
      break;
    }
  }
  return columnCells;
}

/** Lists enough cells of a column to tell what it holds. */
export function listSampleCells(
  table: CsvTable,
  columnIndex: number,
): string[] {
  return listColumnCells(table, columnIndex, SAMPLE_CELL_COUNT);
}

/** Lists the indexes of the columns that hold any data. */
export function listFilledColumns(table: CsvTable): number[] {
  return [...table.headers.keys()].filter(
    index => listColumnCells(table, index, 1).length > 0,
  );
}

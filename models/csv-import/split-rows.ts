import Papa from 'papaparse';
import {CsvFileError} from './import-errors';

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: readonly string[];
  /** The row's only cell is then the text of its first line. */
  hasQuoteError: boolean;
}

// Each one can make the parser scan the rest of the file.
const MAX_QUOTE_ERROR_COUNT = 50;

/**
 * Splits `text`, whose lines end with `\n`, into at most `maxRowCount` rows that
 * are not blank. An unclosed quote costs one line: parsing resumes on the next.
 */
export function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowOffset = 0;
  let lineNumber = 1;

  function addRow(
    cells: string[],
    endOffset: number,
    hasQuoteError: boolean,
  ): void {
    const trimmedCells = cells.map(cell => cell.trim());
    if (trimmedCells.some(Boolean)) {
      rows.push({lineNumber, cells: trimmedCells, hasQuoteError});
    }
    lineNumber += text.slice(rowOffset, endOffset).split('\n').length - 1;
    rowOffset = endOffset;
  }

  function parseUntilQuoteError(): void {
    const startOffset = rowOffset;
    Papa.parse<string[]>(text.slice(startOffset), {
      delimiter,
      newline: '\n',
      step({data: cells, errors, meta}, parser) {
        const hasQuoteError = errors.length > 0;
        if (hasQuoteError) {
          const nextLineOffset =
            text.indexOf('\n', rowOffset) + 1 || text.length;
          addRow([text.slice(rowOffset, nextLineOffset)], nextLineOffset, true);
        } else {
          addRow(cells, startOffset + meta.cursor, false);
        }
        if (hasQuoteError || rows.length === maxRowCount) {
          parser.abort();
        }
      },
    });
  }

  for (
    let errorCount = 0;
    rowOffset < text.length && rows.length < maxRowCount;
    errorCount += 1
  ) {
    if (errorCount > MAX_QUOTE_ERROR_COUNT) {
      throw new CsvFileError('tooManyQuoteErrors');
    }
    parseUntilQuoteError();
  }
  return rows;
}

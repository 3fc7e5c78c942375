import type {CsvField} from '../../csv/columns';
import {unescapeFormula} from '../../csv/formula-escape';
import {cleanText} from '../../field-schemas';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH} from '../../records';
import {CsvRowError, type AdjustmentCode} from '../import-errors';
import {
  addAdjustment,
  findColumn,
  getValueText,
  listColumns,
  type RowContext,
} from './row-context';
import type {Column} from './table-context';

export function readText(
  row: RowContext,
  column: Column | undefined,
): string | null {
  const text = column && row.cells[column.index];
  return text ? cleanText(unescapeFormula(text)) || null : null;
}

/** Reads a title or a place as one line. A longer one than the field holds is kept in full in the notes. */
export function readTitle(row: RowContext, field: CsvField): string | null {
  const column = findColumn(row, field);
  const text = readText(row, column);
  if (text === null) {
    return null;
  }
  const title = text.replace(/\n+/g, ' ');
  if (title.length <= MAX_TITLE_LENGTH) {
    return title;
  }
  if (row.table.options.recordType === 'reminder') {
    throw new CsvRowError('textTooLong', column);
  }
  addAdjustment(row, 'titleShortened');
  row.noteLines.push(text);
  return `${cleanText(title.slice(0, MAX_TITLE_LENGTH - 1))}…`;
}

/** Reads a category or a kind. A name that `findValue` does not know is kept in the notes. */
export function readEnum<Value>(
  row: RowContext,
  field: CsvField,
  findValue: (text: string) => Value | undefined,
  unknownCode: AdjustmentCode,
): Value | undefined {
  const column = findColumn(row, field);
  const text = getValueText(row, column);
  if (!column || text === '') {
    return undefined;
  }
  const value = findValue(text);
  if (value === undefined) {
    addAdjustment(row, unknownCode);
    keepCellInNotes(row, column);
  }
  return value;
}

export function keepCellInNotes(row: RowContext, column: Column): void {
  row.noteLines.push(labelText(readText(row, column) ?? '', column));
}

function labelText(text: string, {header}: Column): string {
  return header === '' ? text : `${cleanText(header)}: ${text}`;
}

/** Joins the notes columns, each but the first under its header, and `row.noteLines`. Call it after the other readers. */
export function readNotes(row: RowContext): string | null {
  const columns = listColumns(row, 'notes');
  const lines = columns.map((column, index) => {
    const text = readText(row, column);
    return text && index > 0 ? labelText(text, column) : text;
  });
  const notes = lines.concat(row.noteLines).filter(Boolean).join('\n');
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new CsvRowError('textTooLong', columns[0]);
  }
  return notes || null;
}

import type {CsvField} from '../../csv/columns';
import {CsvRowError, type AdjustmentCode} from '../import-errors';
import type {Column, TableContext} from './table-context';

/** One row while it is read. The `read…` functions throw `CsvRowError` to skip it. */
export interface RowContext {
  table: TableContext;
  cells: readonly string[];
  adjustments: AdjustmentCode[];
  /** Text that fits no field and is appended to the notes. */
  noteLines: string[];
}

// What people and accounting formats write for "none": "-", "n/a", "$ -".
const PLACEHOLDER = /^([$€£]?\s*[-–—]+\s*[$€£]?|#?n\/?a|null|none|nan)$/i;
const NO_COLUMNS: readonly Column[] = [];

export function listColumns(
  row: RowContext,
  field: CsvField,
): readonly Column[] {
  return row.table.columnsByField.get(field) ?? NO_COLUMNS;
}

export function findColumn(
  row: RowContext,
  field: CsvField,
): Column | undefined {
  return listColumns(row, field)[0];
}

/** Returns the text of a cell that holds no free text, or '' for a placeholder. */
export function getValueText(
  row: RowContext,
  column: Column | undefined,
): string {
  const text = column && row.cells[column.index];
  return !text || PLACEHOLDER.test(text) ? '' : text;
}

export function requireCell<Value>(
  value: Value | null,
  row: RowContext,
  field: CsvField,
): Value {
  if (value === null) {
    throw new CsvRowError('missingValue', findColumn(row, field));
  }
  return value;
}

export function addAdjustment(row: RowContext, code: AdjustmentCode): void {
  if (!row.adjustments.includes(code)) {
    row.adjustments.push(code);
  }
}

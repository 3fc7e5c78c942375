import type {CsvRecordType} from '../csv/columns';
import {isDateText} from './cells/date-cell';
import type {ColumnMapping} from './column-mapping';
import type {DraftByType} from './drafts';
import {DATE_FIELDS} from './field-kinds';
import {
  CsvRowError,
  type AdjustmentCode,
  type CsvImportError,
  type CsvRowErrorCode,
} from './import-errors';
import type {CsvImportOptions} from './import-options';
import {countFilledCells, listFilledColumns, type CsvTable} from './read-table';
import {DRAFT_READERS} from './rows/read-drafts';
import type {RowContext} from './rows/row-context';
import {createShapeChecker, isUndatedTotalRow} from './rows/row-shape';
import {createTableContext, type Ambiguities} from './rows/table-context';
import type {CsvRow} from './split-rows';

export interface ParsedRow<Type extends CsvRecordType = CsvRecordType> {
  lineNumber: number;
  draft: DraftByType[Type];
  adjustments: readonly AdjustmentCode[];
}

export type SkippedLine = CsvImportError<CsvRowErrorCode>;

export interface ParsedTable<Type extends CsvRecordType = CsvRecordType> {
  recordType: Type;
  rows: ParsedRow<Type>[];
  skippedLines: SkippedLine[];
  /** The columns that hold data and are not imported. */
  ignoredColumnIndexes: number[];
  ambiguities: Ambiguities;
}

/** Turns each row of `table` into a draft or a skipped line. */
export function parseCsvTable<Type extends CsvRecordType>(
  table: CsvTable,
  mapping: ColumnMapping,
  options: CsvImportOptions<Type>,
): ParsedTable<Type> {
  const tableContext = createTableContext(table, mapping, options);
  const findShapeError = createShapeChecker(table, mapping);
  const readDraft = DRAFT_READERS[options.recordType];
  const rows: ParsedRow<Type>[] = [];
  const skippedLines = listRecordsAboveHeader(table, mapping);

  for (const row of table.rows) {
    const {lineNumber, cells} = row;
    const errorCode = findShapeError(row);
    if (errorCode) {
      skippedLines.push({lineNumber, errorCode});
      continue;
    }
    const context: RowContext = {
      table: tableContext,
      cells,
      adjustments: [],
      noteLines: [],
    };
    try {
      rows.push({
        lineNumber,
        draft: readDraft(context),
        adjustments: context.adjustments,
      });
    } catch (error) {
      if (!(error instanceof CsvRowError)) {
        throw error;
      }
      skippedLines.push(describeRowError(error, row));
    }
  }

  return {
    recordType: options.recordType,
    rows,
    skippedLines,
    ignoredColumnIndexes: listFilledColumns(table).filter(
      index => !mapping[index],
    ),
    ambiguities: tableContext.ambiguities,
  };
}

function describeRowError(
  {errorCode, columnIndex}: CsvRowError,
  row: CsvRow,
): SkippedLine {
  const {lineNumber} = row;
  return isUndatedTotalRow(row)
    ? {lineNumber, errorCode: 'totalRow'}
    : {lineNumber, errorCode, columnIndex};
}

/** A title above the header needs no report, but a row with a date in a date column does. */
function listRecordsAboveHeader(
  {rowsAboveHeader}: CsvTable,
  mapping: ColumnMapping,
): SkippedLine[] {
  const dateIndex = mapping.findIndex(
    field => field !== null && DATE_FIELDS.includes(field),
  );
  return rowsAboveHeader
    .filter(
      row =>
        countFilledCells(row) > 1 && isDateText(row.cells[dateIndex] ?? ''),
    )
    .map(({lineNumber}) => ({lineNumber, errorCode: 'aboveHeader'}));
}

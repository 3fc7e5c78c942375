import type {CsvRecordType} from '../csv/columns';
import {findMissingField, suggestMapping} from './column-mapping';
import type {DraftByType} from './drafts';
import {CsvFileError, type CsvImportError} from './import-errors';
import type {CsvImportOptions} from './import-options';
import {parseCsvTable, type ParsedTable} from './parse-table';
import {readCsvTable} from './read-table';

export interface CsvImportResult<Type extends CsvRecordType> {
  recordDrafts: DraftByType[Type][];
  /** One for each skipped line, or a single one for a file that is refused. */
  errors: Pick<CsvImportError, 'lineNumber' | 'errorCode'>[];
  /** Adjusted rows, ignored columns and ambiguous formats. Null for a file that is refused. */
  details: ParsedTable<Type> | null;
}

/** Parses the decoded text of a CSV file into drafts of one record type. */
export function parseCsvImport<Type extends CsvRecordType>(
  text: string,
  options: CsvImportOptions<Type>,
): CsvImportResult<Type> {
  try {
    const table = readCsvTable(text);
    const mapping =
      options.mapping ?? suggestMapping(table, options.recordType);
    if (findMissingField(mapping, options.recordType)) {
      return refuseFile({
        lineNumber: table.headerLineNumber ?? 1,
        errorCode: 'missingColumn',
      });
    }
    const details = parseCsvTable(table, mapping, options);
    return {
      recordDrafts: details.rows.map(row => row.draft),
      errors: details.skippedLines.map(({lineNumber, errorCode}) => ({
        lineNumber,
        errorCode,
      })),
      details,
    };
  } catch (error) {
    if (error instanceof CsvFileError) {
      return refuseFile({lineNumber: 1, errorCode: error.errorCode});
    }
    throw error;
  }
}

function refuseFile<Type extends CsvRecordType>(
  error: CsvImportError,
): CsvImportResult<Type> {
  return {recordDrafts: [], errors: [error], details: null};
}

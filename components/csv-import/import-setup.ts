import {
  suggestMapping,
  type ColumnMapping,
} from '../../models/csv-import/column-mapping';
import type {FormatChoices} from '../../models/csv-import/import-options';
import type {TargetChoices} from '../../models/csv-import/plan/import-plan';
import type {CsvRecordType} from '../../models/csv/columns';
import type {CsvFile} from '../../store/csv-import/pick-csv-file';

/** A picked file and everything that the user has decided about it. */
export interface ImportSetup {
  file: CsvFile;
  recordType: CsvRecordType;
  mapping: ColumnMapping;
  formatChoices: FormatChoices;
  targetChoices: TargetChoices;
}

export function createImportSetup(
  file: CsvFile,
  recordType: CsvRecordType,
  mapping: ColumnMapping = suggestMapping(file.table, recordType),
): ImportSetup {
  return {file, recordType, mapping, formatChoices: {}, targetChoices: {}};
}

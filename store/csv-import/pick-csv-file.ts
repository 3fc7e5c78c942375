import {CsvFileError} from '../../models/csv-import/import-errors';
import {
  MAX_CSV_SIZE_BYTES,
  readCsvTable,
  type CsvTable,
} from '../../models/csv-import/read-table';
import type {AppThunk} from '../store-types';

export interface CsvFile {
  fileName: string | null;
  table: CsvTable;
}

/** Resolves with null when the picker is cancelled. Rejects with `CsvFileError` or `FileError`. */
export function pickCsvFile(): AppThunk<Promise<CsvFile | null>> {
  return async (_dispatch, _getState, {services: {fileStorage, pickers}}) => {
    const [file] = await pickers.pickSpreadsheet();
    if (!file) {
      return null;
    }
    try {
      const sizeBytes = await fileStorage.getSizeBytes(file.uri);
      if (sizeBytes !== null && sizeBytes > MAX_CSV_SIZE_BYTES) {
        throw new CsvFileError('fileTooLarge');
      }
      const text = await fileStorage.readText(file.uri);
      return {fileName: file.fileName, table: readCsvTable(text)};
    } finally {
      await fileStorage.removeFile(file.uri);
    }
  };
}

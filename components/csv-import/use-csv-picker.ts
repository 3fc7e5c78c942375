import {useTranslation} from 'react-i18next';
import {
  CsvFileError,
  type CsvFileErrorCode,
} from '../../models/csv-import/import-errors';
import {
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
  MAX_CSV_SIZE_MB,
} from '../../models/csv-import/read-table';
import {FileError} from '../../services/file-error';
import {pickCsvFile, type CsvFile} from '../../store/csv-import/pick-csv-file';
import {useAppDispatch, useServices} from '../common/app-hooks';
import {useAsyncAction, type AsyncAction} from './use-async-action';

type PickErrorCode = CsvFileErrorCode | 'unreadable' | 'diskFull';

/** Returns null for an error that says nothing about the file. */
function getPickErrorCode(error: unknown): PickErrorCode | null {
  if (error instanceof CsvFileError) {
    return error.errorCode;
  }
  if (!(error instanceof FileError)) {
    return null;
  }
  if (error.code === 'empty') {
    return 'emptyFile';
  }
  return error.code === 'diskFull' ? 'diskFull' : 'unreadable';
}

export function useCsvPicker(
  onFilePicked: (file: CsvFile) => void,
): AsyncAction {
  const {t} = useTranslation();
  const {crashReports} = useServices();
  const dispatch = useAppDispatch();

  async function pickFile(): Promise<void> {
    const file = await dispatch(pickCsvFile());
    if (file) {
      onFilePicked(file);
    }
  }

  function handleError(error: unknown): string {
    const errorCode = getPickErrorCode(error);
    if (errorCode === null) {
      crashReports.recordError(error, 'csvImport.pick');
    }
    return t(`csvImport.fileErrors.${errorCode ?? 'unreadable'}`, {
      maxSizeMb: MAX_CSV_SIZE_MB,
      maxRowCount: MAX_CSV_ROW_COUNT,
      maxColumnCount: MAX_CSV_COLUMN_COUNT,
    });
  }

  return useAsyncAction(pickFile, handleError);
}

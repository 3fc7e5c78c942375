import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {DraftFile} from '../../models/files/file-record';
import {FileError, type FileErrorCode} from '../../services/file-error';
import type {PickedFile} from '../../services/picker-service';
import {importFile, type ImportOptions} from '../../store/files/import-file';
import {useAppDispatch, useServices} from '../common/app-hooks';

export type FileSource = 'camera' | 'library' | 'files';

export interface ImportResult {
  importedCount: number;
  /** One code for each file that was not imported. */
  errorCodes: FileErrorCode[];
}

interface FileImportOptions extends ImportOptions {
  /** The most images that the library lets the user select. */
  maxCount: number;
  onFileImported: (file: DraftFile) => void | Promise<void>;
  onImportingChange: (isImporting: boolean) => void;
}

export interface FileImport {
  lastResult: ImportResult;
  /** Opens a picker and imports its files one by one. Never rejects. */
  importFiles: (source: FileSource) => Promise<ImportResult>;
}

const EMPTY_RESULT: ImportResult = {importedCount: 0, errorCodes: []};

export function useFileImport({
  maxCount,
  onFileImported,
  onImportingChange,
  ...importOptions
}: FileImportOptions): FileImport {
  const {crashReports, pickers} = useServices();
  const dispatch = useAppDispatch();
  const [lastResult, setLastResult] = useState(EMPTY_RESULT);
  // A ref, because a second tap can arrive before the picker covers the screen.
  const isBusyRef = useRef(false);

  function pickFiles(source: FileSource): Promise<PickedFile[]> {
    switch (source) {
      case 'camera':
        return pickers.takePhoto();
      case 'library':
        return pickers.pickImages(maxCount);
      case 'files':
        return pickers.pickDocument();
    }
  }

  function getErrorCode(error: unknown): FileErrorCode {
    if (error instanceof FileError) {
      return error.code;
    }
    crashReports.recordError(error, 'files.import');
    return 'unreadable';
  }

  async function importPickedFiles(files: PickedFile[]): Promise<ImportResult> {
    const errorCodes: FileErrorCode[] = [];
    for (const file of files) {
      try {
        await onFileImported(await dispatch(importFile(file, importOptions)));
      } catch (error) {
        errorCodes.push(getErrorCode(error));
      }
    }
    return {importedCount: files.length - errorCodes.length, errorCodes};
  }

  async function importFiles(source: FileSource): Promise<ImportResult> {
    if (isBusyRef.current) {
      return EMPTY_RESULT;
    }
    isBusyRef.current = true;
    Keyboard.dismiss();
    setLastResult(EMPTY_RESULT);
    // A picker closes before it has fetched a file from cloud storage.
    onImportingChange(true);
    const result = await pickFiles(source).then(importPickedFiles, error => ({
      importedCount: 0,
      errorCodes: [getErrorCode(error)],
    }));
    isBusyRef.current = false;
    onImportingChange(false);
    setLastResult(result);
    return result;
  }

  return {lastResult, importFiles};
}

/** Returns a function that asks where a file comes from, and resolves with null when cancelled. */
export function useSourceChoice(
  title: string,
  sources: readonly FileSource[],
): () => Promise<FileSource | null> {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  return () =>
    dialogs.showActionSheet({
      title,
      cancelLabel: t('common.cancel'),
      actions: sources.map(id => ({id, label: t(`files.sources.${id}`)})),
    });
}

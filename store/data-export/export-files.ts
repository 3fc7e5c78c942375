import type {
  FileLocation,
  OmissionReason,
} from '../../models/data-export/export-job';
import {sumFileSizes} from '../../models/data-export/export-records';
import type {FileRecord} from '../../models/files/file-record';
import {ConnectionError, isRequestError} from '../../services/api-errors';
import {selectCanReachServer} from '../device/device-slice';
import {downloadFile} from '../files/download-queue';
import {selectDownloadStatus, selectLocalFile} from '../files/file-selectors';
import type {AppThunk, RootState} from '../store-types';
import {throwIfAborted, type JobControls} from './job-controls';

// On a network without internet access, each further file would wait for its own timeout.
const MAX_CONSECUTIVE_CONNECTION_ERROR_COUNT = 2;

export function selectIsDownloadable(
  state: RootState,
  file: FileRecord,
): boolean {
  return (
    selectCanReachServer(state) &&
    file.storageKey !== null &&
    !selectLocalFile(state, file.id)
  );
}

/** A failed request leaves its file missing, which `locateFile` reports. A `FileError` rejects. */
export function downloadMissingFiles(
  files: readonly FileRecord[],
  {signal, reportProgress}: JobControls,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const missingFiles = files.filter(file =>
      selectIsDownloadable(getState(), file),
    );
    const totalBytes = sumFileSizes(missingFiles);
    let completedBytes = 0;
    let connectionErrorCount = 0;
    for (const {id, sizeBytes} of missingFiles) {
      const onProgress = (fraction: number): void =>
        reportProgress(
          'downloading',
          (completedBytes + fraction * sizeBytes) / totalBytes,
        );
      onProgress(0);
      try {
        await dispatch(downloadFile(id, {signal, onProgress}));
        connectionErrorCount = 0;
      } catch (error) {
        if (!isRequestError(error)) {
          throw error;
        }
        connectionErrorCount += error instanceof ConnectionError ? 1 : 0;
      }
      throwIfAborted(signal);
      if (connectionErrorCount === MAX_CONSECUTIVE_CONNECTION_ERROR_COUNT) {
        return;
      }
      completedBytes += sizeBytes;
    }
  };
}

export function locateFile(fileId: string): AppThunk<Promise<FileLocation>> {
  return async (_dispatch, getState, {services: {fileStorage}}) => {
    const localFile = selectLocalFile(getState(), fileId);
    if (!localFile) {
      return {reason: selectOmissionReason(getState(), fileId)};
    }
    const uri = fileStorage.resolveUri(localFile.relativePath);
    const sizeBytes = await fileStorage.getSizeBytes(uri);
    return sizeBytes === null ? {reason: 'unreadable'} : {uri};
  };
}

function selectOmissionReason(
  state: RootState,
  fileId: string,
): OmissionReason {
  const status = selectDownloadStatus(state, fileId);
  return status.state === 'downloading' || status.state === 'failed'
    ? 'downloadFailed'
    : status.state;
}

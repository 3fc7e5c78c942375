import {getFileOwner, setStorageKey} from '../../models/files/file-record';
import {canRetryUpload} from '../../models/files/transfer-status';
import type {UploadRefusal} from '../../models/local-file';
import {ApiError} from '../../services/api-errors';
import {FileError} from '../../services/file-error';
import type {TransferOptions} from '../../services/file-transfer-service';
import type {Unsubscribe} from '../../services/subscription';
import {retryStorageWrite} from '../device/device-task';
import {changesCommitted} from '../records/commit-changes';
import type {AppThunk, TaskContext} from '../store-types';
import {
  selectFileRecord,
  selectLocalFile,
  selectLocalFiles,
} from './file-selectors';
import {
  uploadRefused,
  uploadsRequeued,
  uploadSucceeded,
} from './local-files-reducer';
import {startTransferQueue} from './transfer-queue';
import {backoffsReset} from './transfers-slice';
import {selectUploadStatus, selectWaitingUploadIds} from './upload-selectors';

export function startUploadQueue(context: TaskContext): Unsubscribe {
  return startTransferQueue(context, {
    selectFileIds: selectWaitingUploadIds,
    transferFile: uploadFile,
  });
}

/** Retries at once those of `fileIds` whose upload failed and can still succeed. */
export function retryUploads(fileIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const failedIds = fileIds.filter(fileId =>
      canRetryUpload(selectUploadStatus(getState(), fileId)),
    );
    dispatch(uploadsRequeued(failedIds));
    dispatch(backoffsReset(failedIds));
  };
}

export function retryFailedUploads(): AppThunk {
  return (dispatch, getState) =>
    dispatch(retryUploads(selectLocalFiles(getState()).map(({id}) => id)));
}

function uploadFile(
  fileId: string,
  options: TransferOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services}) => {
    const file = selectFileRecord(getState(), fileId);
    const localFile = selectLocalFile(getState(), fileId);
    if (!file || !localFile) {
      return;
    }
    try {
      const storageKey = await api.uploadFile({
        ...options,
        ...getFileOwner(file),
        id: fileId,
        mime: file.mime,
        uri: services.fileStorage.resolveUri(localFile.relativePath),
      });
      dispatch(completeUpload(fileId, storageKey));
    } catch (error) {
      const refusal = getUploadRefusal(error);
      if (!refusal) {
        throw error;
      }
      dispatch(uploadRefused({fileId, refusal}));
    }
    await dispatch(retryStorageWrite());
  };
}

function completeUpload(fileId: string, storageKey: string): AppThunk {
  return (dispatch, getState) => {
    // The record can move or disappear during the upload.
    const file = selectFileRecord(getState(), fileId);
    if (file) {
      dispatch(changesCommitted([setStorageKey(file, storageKey)]));
      dispatch(uploadSucceeded(fileId));
    }
  };
}

/**
 * A 410 is no refusal. The next pull either deletes the record or its owner,
 * or gives it the owner under which a retry succeeds.
 */
function getUploadRefusal(error: unknown): UploadRefusal | null {
  if (error instanceof FileError && error.code === 'unreadable') {
    return 'unreadable';
  }
  if (error instanceof ApiError && error.status === 413) {
    return error.errorCode === 'quota_exceeded' ? 'quotaExceeded' : 'tooLarge';
  }
  if (error instanceof ApiError && error.status === 415) {
    return 'unsupportedType';
  }
  return null;
}

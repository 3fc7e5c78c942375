import {createSelector} from '@reduxjs/toolkit';
import {getLocalFilePath} from '../../models/local-file';
import {addLocalFile} from '../../models/record-changes';
import type {TransferOptions} from '../../services/file-transfer-service';
import type {Unsubscribe} from '../../services/subscription';
import {selectMissingPages} from '../documents/document-selectors';
import {tryCommitChanges} from '../records/try-commit-changes';
import type {AppThunk, RootState, TaskContext} from '../store-types';
import {selectFileRecord, selectLocalFile} from './file-selectors';
import {startTransferQueue} from './transfer-queue';
import {selectRequestedFileIds} from './transfers-slice';

const selectDownloadablePageIds = createSelector(
  [selectMissingPages],
  (pages): string[] =>
    pages.filter(page => page.storageKey).map(page => page.id),
);

function selectDownloadableRequestedIds(state: RootState): string[] {
  return selectRequestedFileIds(state).filter(
    fileId =>
      !selectLocalFile(state, fileId) &&
      selectFileRecord(state, fileId)?.storageKey,
  );
}

/** Keeps every document on the device, viewed or not. */
export function startDocumentDownloads(context: TaskContext): Unsubscribe {
  return startTransferQueue(context, {
    selectFileIds: selectDownloadablePageIds,
    transferFile: downloadFile,
  });
}

/** A queue of its own, so that a file on screen never waits for the documents. */
export function startRequestedDownloads(context: TaskContext): Unsubscribe {
  return startTransferQueue(context, {
    selectFileIds: selectDownloadableRequestedIds,
    transferFile: downloadFile,
  });
}

/** Does nothing for a file that is on the device or is not uploaded yet. */
export function downloadFile(
  fileId: string,
  options: TransferOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectLocalFile(getState(), fileId)) {
      await dispatch(storeServerCopy(fileId, options));
    }
  };
}

/** Replaces an existing local file only once the download is complete. */
export function storeServerCopy(
  fileId: string,
  options: TransferOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services, storageNamespace}) => {
    const file = selectFileRecord(getState(), fileId);
    if (!file?.storageKey) {
      return;
    }
    const temporaryUri = await api.downloadFile({
      ...options,
      storageKey: file.storageKey,
      expectedSizeBytes: file.sizeBytes,
    });
    const relativePath = getLocalFilePath(storageNamespace, file);
    await services.fileStorage.storeFile(temporaryUri, relativePath);
    await dispatch(
      tryCommitChanges([
        addLocalFile({id: fileId, relativePath, uploadState: 'done'}),
      ]),
    );
  };
}

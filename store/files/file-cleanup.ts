import {getFileDirectory, getFileIdFromPath} from '../../models/local-file';
import type {Change} from '../../models/record-changes';
import {selectCanReachServer} from '../device/device-slice';
import type {AppThunk, RootState} from '../store-types';
import {
  selectFileRecord,
  selectLocalFile,
  selectLocalFiles,
} from './file-selectors';
import {localFilesRemoved} from './local-files-reducer';
import {draftReleased, selectDraftFile} from './transfers-slice';

/** Resolves with false when the write fails. An unstored deletion is undone by the next launch. */
function tryFlushStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, {flushStorage}) =>
    flushStorage().then(
      () => true,
      () => false,
    );
}

/** Every removal of a stored file goes through this check. The next launch repeats a failed one. */
function removeFileIfUnused(relativePath: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const {crashReports, fileStorage} = services;
    const state = getState();
    const fileId = getFileIdFromPath(relativePath);
    if (
      selectFileRecord(state, fileId) ||
      selectLocalFile(state, fileId) ||
      selectDraftFile(state, fileId)
    ) {
      return;
    }
    await fileStorage
      .removeFile(fileStorage.resolveUri(relativePath))
      .catch(error => crashReports.recordError(error, 'files.remove'));
  };
}

/** Ends a form's use of a draft, and removes its file unless it was saved. */
export function releaseDraftFile(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectDraftFile(getState(), fileId);
    if (draft) {
      dispatch(draftReleased(fileId));
      await dispatch(removeFileIfUnused(draft.relativePath));
    }
  };
}

/** Removes the files of deleted records, once those deletions are in storage. */
export function removeOrphanedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const orphanedFiles = selectLocalFiles(getState()).filter(
      ({id}) => !selectFileRecord(getState(), id),
    );
    if (orphanedFiles.length === 0 || !(await dispatch(tryFlushStorage()))) {
      return;
    }
    dispatch(localFilesRemoved(orphanedFiles.map(({id}) => id)));
    for (const {relativePath} of orphanedFiles) {
      await dispatch(removeFileIfUnused(relativePath));
    }
  };
}

/**
 * Omits the files of a deleted boat. Its tombstone deletes them, except those
 * that another device has meanwhile moved to another boat.
 */
export function listRemovedStorageKeys(
  previousState: RootState,
  changes: readonly Change[],
): string[] {
  const removedIds = new Set(
    changes.filter(({operation}) => operation === 'remove').map(({id}) => id),
  );
  return [...removedIds]
    .flatMap(id => selectFileRecord(previousState, id) ?? [])
    .filter(file => !removedIds.has(file.boatId))
    .flatMap(file => file.storageKey ?? []);
}

/** A failed request is not repeated, because the record's tombstone also deletes the file. */
export function deleteServerFiles(
  storageKeys: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    if (storageKeys.length === 0 || !(await dispatch(tryFlushStorage()))) {
      return;
    }
    for (const storageKey of storageKeys) {
      if (selectCanReachServer(getState())) {
        await api.deleteFile(storageKey).catch(() => undefined);
      }
    }
  };
}

/**
 * Removes the drafts that a terminated app left behind, and forgets uploaded
 * files that are gone from the directory, so that they download again.
 */
export function reconcileFileDirectory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, storageNamespace}) => {
    // Selected first, because a file stored during the listing may be absent from it.
    const uploadedFiles = selectLocalFiles(getState()).filter(
      localFile => localFile.uploadState === 'done',
    );
    const paths = new Set(
      await services.fileStorage.listFiles(getFileDirectory(storageNamespace)),
    );
    const missingIds = uploadedFiles
      .filter(({relativePath}) => !paths.has(relativePath))
      .map(({id}) => id);
    dispatch(localFilesRemoved(missingIds));
    for (const path of paths) {
      if (!selectLocalFile(getState(), getFileIdFromPath(path))) {
        await dispatch(removeFileIfUnused(path));
      }
    }
  };
}

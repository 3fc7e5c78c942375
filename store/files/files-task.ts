import type {Unsubscribe} from '../../services/subscription';
import {storageWriteRecovered} from '../device/device-slice';
import {changesCommitted} from '../records/commit-changes';
import type {TaskContext} from '../store-types';
import {
  startDocumentDownloads,
  startRequestedDownloads,
} from './download-queue';
import {
  deleteServerFiles,
  listRemovedStorageKeys,
  reconcileFileDirectory,
  removeOrphanedFiles,
} from './file-cleanup';
import {startUploadQueue} from './upload-queue';

/** Uploads, downloads and removes files as the records require. */
export function startFilesTask(context: TaskContext): Unsubscribe {
  startFileCleanup(context);
  const stopFunctions = [
    startUploadQueue(context),
    startRequestedDownloads(context),
    startDocumentDownloads(context),
  ];
  return () => stopFunctions.forEach(stopQueue => stopQueue());
}

function startFileCleanup({
  dispatch,
  services,
  startListening,
}: TaskContext): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.records.attachment !== previousState.records.attachment ||
      state.records.photo !== previousState.records.photo ||
      state.localFiles !== previousState.localFiles ||
      storageWriteRecovered.match(action),
    effect: () => dispatch(removeOrphanedFiles()),
  });
  startListening({
    actionCreator: changesCommitted,
    effect: ({payload: changes}, {getOriginalState}) =>
      dispatch(
        deleteServerFiles(listRemovedStorageKeys(getOriginalState(), changes)),
      ),
  });

  Promise.all([
    services.fileStorage.clearTemporaryFiles(),
    dispatch(removeOrphanedFiles()),
    dispatch(reconcileFileDirectory()),
  ]).catch(error => services.crashReports.recordError(error, 'files.cleanup'));
}

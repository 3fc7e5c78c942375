import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {LocalFile, UploadRefusal} from '../../models/local-file';
import {EMPTY_TABLE, updateValues, type BucketTable} from '../bucket-table';
import {changesCommitted} from '../records/commit-changes';

type LocalFileTable = BucketTable<LocalFile>;

export const uploadSucceeded = createAction<string>(
  'localFiles/uploadSucceeded',
);
export const uploadRefused = createAction<{
  fileId: string;
  refusal: UploadRefusal;
}>('localFiles/uploadRefused');
/** Ignores IDs that have no local file. */
export const uploadsRequeued = createAction<readonly string[]>(
  'localFiles/uploadsRequeued',
);
export const localFilesRemoved = createAction<readonly string[]>(
  'localFiles/localFilesRemoved',
);

export function localFilesReducer(
  table: LocalFileTable = EMPTY_TABLE,
  action: UnknownAction,
): LocalFileTable {
  if (changesCommitted.match(action)) {
    const additions = action.payload.filter(
      change => change.operation === 'addLocalFile',
    );
    return updateValues(
      table,
      additions,
      (localFile, addition) => localFile ?? addition.localFile,
    );
  }
  if (uploadSucceeded.match(action)) {
    return setUploadState(table, [action.payload], 'done');
  }
  if (uploadRefused.match(action)) {
    const {fileId, refusal} = action.payload;
    return setUploadState(table, [fileId], 'failed', refusal);
  }
  if (uploadsRequeued.match(action)) {
    return setUploadState(table, action.payload, 'queued');
  }
  if (localFilesRemoved.match(action)) {
    return updateLocalFiles(table, action.payload, () => undefined);
  }
  return table;
}

function setUploadState(
  table: LocalFileTable,
  fileIds: readonly string[],
  uploadState: LocalFile['uploadState'],
  refusal?: UploadRefusal,
): LocalFileTable {
  return updateLocalFiles(table, fileIds, localFile => ({
    ...localFile,
    uploadState,
    refusal,
  }));
}

function updateLocalFiles(
  table: LocalFileTable,
  fileIds: readonly string[],
  getNextValue: (localFile: LocalFile) => LocalFile | undefined,
): LocalFileTable {
  return updateValues(
    table,
    fileIds.map(id => ({id})),
    localFile => localFile && getNextValue(localFile),
  );
}

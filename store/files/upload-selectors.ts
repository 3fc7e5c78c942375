import {createSelector} from '@reduxjs/toolkit';
import {getFileOwner, type FileRecord} from '../../models/files/file-record';
import type {UploadStatus} from '../../models/files/transfer-status';
import type {LocalFile, UploadRefusal} from '../../models/local-file';
import {createTableQuery} from '../bucket-table';
import {getRecord, type RecordTables} from '../records/record-tables';
import type {RootState} from '../store-types';
import {getFileRecord, selectLocalFile} from './file-selectors';
import {selectBackoff, selectTransferProgress} from './transfers-slice';

export interface RefusedUpload {
  file: FileRecord;
  refusal: UploadRefusal;
}

const listUnfinishedFiles = createTableQuery((localFiles: LocalFile[]) =>
  localFiles.filter(localFile => localFile.uploadState !== 'done'),
);

function hasOwner(tables: RecordTables, file: FileRecord): boolean {
  const {ownerType, ownerId} = getFileOwner(file);
  return getRecord<unknown>(tables[ownerType], ownerId) !== undefined;
}

// The server answers 410 for a file whose owner another device has deleted.
const selectUnfinishedUploads = createSelector(
  [
    (state: RootState) => listUnfinishedFiles(state.localFiles),
    (state: RootState) => state.records,
  ],
  (localFiles, tables) =>
    localFiles.flatMap(({id, refusal}) => {
      const file = getFileRecord(tables, id);
      return file && hasOwner(tables, file) ? {file, refusal} : [];
    }),
);

/** Files that are queued, uploading or waiting for a retry. */
export const selectWaitingUploadIds = createSelector(
  [selectUnfinishedUploads],
  (uploads): string[] =>
    uploads.filter(({refusal}) => !refusal).map(({file}) => file.id),
);

export const selectRefusedUploads = createSelector(
  [selectUnfinishedUploads],
  (uploads): RefusedUpload[] =>
    uploads.flatMap(({file, refusal}) => (refusal ? {file, refusal} : [])),
);

export function selectWaitingUploadCount(state: RootState): number {
  return selectWaitingUploadIds(state).length;
}

/** A draft or another device's file counts as done: this device has nothing to upload. */
export function selectUploadStatus(
  state: RootState,
  fileId: string,
): UploadStatus {
  const localFile = selectLocalFile(state, fileId);
  if (!localFile || localFile.uploadState === 'done') {
    return {state: 'done'};
  }
  if (localFile.refusal) {
    return {state: 'failed', failure: localFile.refusal};
  }
  const fraction = selectTransferProgress(state, fileId);
  if (fraction !== undefined) {
    return {state: 'uploading', fraction};
  }
  return selectBackoff(state, fileId)
    ? {state: 'failed', failure: 'connection'}
    : {state: 'queued'};
}

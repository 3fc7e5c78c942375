import {weakMapMemoize} from '@reduxjs/toolkit';
import {sortAttachments} from '../../models/files/attachments';
import type {FileRecord} from '../../models/files/file-record';
import type {DownloadStatus} from '../../models/files/transfer-status';
import type {LocalFile} from '../../models/local-file';
import type {Attachment} from '../../models/records';
import {createTableQuery, getValue} from '../bucket-table';
import {selectIsAuthorized, selectIsOnline} from '../device/device-slice';
import {createGroupedRecordsSelector} from '../records/record-selectors';
import {getRecord, type RecordTables} from '../records/record-tables';
import type {RootState} from '../store-types';
import {
  selectBackoff,
  selectDraftFile,
  selectTransferProgress,
} from './transfers-slice';

const NO_ATTACHMENTS: readonly Attachment[] = [];

const getSortedAttachments = weakMapMemoize(sortAttachments);
const listLocalFiles = createTableQuery((files: LocalFile[]) => files);

export function getFileRecord(
  tables: RecordTables,
  fileId: string,
): FileRecord | undefined {
  return (
    getRecord(tables.attachment, fileId) ?? getRecord(tables.photo, fileId)
  );
}

export function selectFileRecord(
  state: RootState,
  fileId: string,
): FileRecord | undefined {
  return getFileRecord(state.records, fileId);
}

export function selectLocalFile(
  state: RootState,
  fileId: string,
): LocalFile | undefined {
  return getValue(state.localFiles, fileId);
}

export function selectLocalFiles(state: RootState): readonly LocalFile[] {
  return listLocalFiles(state.localFiles);
}

/** Each group is in no particular order. */
export const selectAttachmentsByOwnerId = createGroupedRecordsSelector(
  'attachment',
  attachment => attachment.ownerId,
);

export function selectOwnerAttachments(
  state: RootState,
  ownerId: string,
): readonly Attachment[] {
  return getSortedAttachments(
    selectAttachmentsByOwnerId(state).get(ownerId) ?? NO_ATTACHMENTS,
  );
}

/** The relative path of a saved or draft file, if it is on the device. */
export function selectFilePath(
  state: RootState,
  fileId: string,
): string | undefined {
  const file = selectLocalFile(state, fileId) ?? selectDraftFile(state, fileId);
  return file?.relativePath;
}

export function selectDownloadStatus(
  state: RootState,
  fileId: string,
): DownloadStatus {
  if (!selectFileRecord(state, fileId)?.storageKey) {
    return {state: 'notUploaded'};
  }
  if (!selectIsOnline(state)) {
    return {state: 'offline'};
  }
  if (!selectIsAuthorized(state)) {
    return {state: 'signedOut'};
  }
  const backoff = selectBackoff(state, fileId);
  if (backoff && !backoff.isElapsed) {
    return {state: 'failed', failure: backoff.failure};
  }
  const fraction = selectTransferProgress(state, fileId) ?? 0;
  return {state: 'downloading', fraction};
}

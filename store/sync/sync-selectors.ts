import {createSelector} from '@reduxjs/toolkit';
import type {IsoDateTime} from '../../models/dates';
import type {BackupState, RefusedItem} from '../../models/sync/backup-status';
import {
  selectRefusedUploads,
  selectWaitingUploadCount,
} from '../files/upload-selectors';
import type {RootState} from '../store-types';
import {listPendingRecords, listRejectedRecords} from './pending-records';
import {selectIsRestored} from './sync-slice';

/** Counts the records and settings that a sync would send. */
export function selectWaitingChangeCount({
  records,
  settings,
}: RootState): number {
  return (
    listPendingRecords(records).length -
    listRejectedRecords(records).length +
    settings.pendingFields.length
  );
}

export const selectRefusedItems = createSelector(
  [
    (state: RootState) => listRejectedRecords(state.records),
    selectRefusedUploads,
  ],
  (records, uploads) =>
    [
      ...records.map(({type, entry}) => ({
        type,
        record: entry.data,
        reason: entry.rejectionReason,
      })),
      ...uploads.map(({file, refusal}) => ({
        type: 'ownerId' in file ? 'attachment' : 'photo',
        record: file,
        reason: refusal,
      })),
    ] as RefusedItem[],
);

/** True while this device holds a change or a file that the server lacks. */
export function selectHasUnsyncedData(state: RootState): boolean {
  return (
    selectWaitingChangeCount(state) > 0 ||
    selectWaitingUploadCount(state) > 0 ||
    selectRefusedItems(state).length > 0
  );
}

export function selectLastSyncAt(state: RootState): IsoDateTime | null {
  return state.syncActivity.lastSuccessAt ?? state.sync.lastTransferAt;
}

export function selectBackupState(state: RootState): BackupState {
  const {device, syncActivity} = state;
  if (!device.isAuthorized) {
    return 'signedOut';
  }
  if (!device.isOnline) {
    return 'offline';
  }
  if (device.hasUnstoredChanges) {
    return 'storageFailed';
  }
  if (syncActivity.failureCount > 0) {
    return 'unreachable';
  }
  if (!selectIsRestored(state)) {
    return 'restoring';
  }
  if (selectRefusedItems(state).length > 0) {
    return 'refused';
  }
  return selectHasUnsyncedData(state) ? 'waiting' : 'backedUp';
}

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoDateTime} from '../../models/dates';
import type {PulledRecord} from '../../models/sync/merge-record';
import {advanceCursor, type PushOutcome} from '../../models/sync/push-batch';

/** A deleted record that can have attachments. */
export interface DeletedOwner {
  id: string;
  /** The linked expense, which takes over the receipts if it was kept. */
  expenseId: string | null;
}

/** Persisted in the same transaction as the records that it describes. */
export interface SyncState {
  /** The history to which revisions belong. Null before the first pull. */
  syncEpoch: string | null;
  /** Every change up to this revision is merged. */
  cursorRevision: number;
  /** The owners whose attachments wait for the last page of the current pull. */
  deletedOwners: DeletedOwner[];
  restoreState: 'running' | 'runningInBackground' | 'finished';
  /** The end of the last successful sync that transferred a record. */
  lastTransferAt: IsoDateTime | null;
}

interface PulledRecords {
  records: readonly PulledRecord[];
  syncEpoch: string;
  cursorRevision: number;
}

const initialState: SyncState = {
  syncEpoch: null,
  cursorRevision: 0,
  deletedOwners: [],
  restoreState: 'running',
  lastTransferAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    recordsPulled(state, {payload}: PayloadAction<PulledRecords>) {
      state.syncEpoch = payload.syncEpoch;
      state.cursorRevision = payload.cursorRevision;
    },
    ownersDeleted(state, {payload}: PayloadAction<DeletedOwner[]>) {
      state.deletedOwners.push(...payload);
    },
    attachmentsRepaired(state) {
      state.deletedOwners = [];
    },
    recordsPushed(state, {payload}: PayloadAction<readonly PushOutcome[]>) {
      state.cursorRevision = advanceCursor(state.cursorRevision, payload);
    },
    syncEpochChanged(state, {payload}: PayloadAction<string>) {
      state.syncEpoch = payload;
      state.cursorRevision = 0;
    },
    transferFinished(state, {payload}: PayloadAction<IsoDateTime>) {
      state.lastTransferAt = payload;
    },
    restoreScreenDismissed(state) {
      if (state.restoreState === 'running') {
        state.restoreState = 'runningInBackground';
      }
    },
    restoreFinished(state) {
      state.restoreState = 'finished';
    },
  },
  selectors: {
    /** False until the first pull ends. Until then a missing record may be on the server. */
    selectIsRestored: state => state.restoreState === 'finished',
    selectShowsRestoreScreen: state => state.restoreState === 'running',
  },
});

export const {
  attachmentsRepaired,
  ownersDeleted,
  recordsPulled,
  recordsPushed,
  restoreFinished,
  restoreScreenDismissed,
  syncEpochChanged,
  transferFinished,
} = syncSlice.actions;
export const {selectIsRestored, selectShowsRestoreScreen} = syncSlice.selectors;

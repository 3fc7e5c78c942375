import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {DraftFile} from '../../models/files/file-record';
import type {TransferFailure} from '../../models/files/transfer-status';
import {
  authorizationChanged,
  connectivityChanged,
  foregroundEntered,
} from '../device/device-slice';

interface Backoff {
  failure: TransferFailure;
  failureCount: number;
  isElapsed: boolean;
}

/** Not persisted, so a launch starts without progress, backoff or drafts. */
export interface TransfersState {
  /** The transferred fraction of each running upload and download. */
  progressByFileId: Record<string, number>;
  backoffByFileId: Record<string, Backoff>;
  /** Files that a screen needs, in download order. */
  requestedFileIds: string[];
  /** Files that an open form holds. Cleanup leaves them alone. */
  draftByFileId: Record<string, DraftFile>;
}

const initialState: TransfersState = {
  progressByFileId: {},
  backoffByFileId: {},
  requestedFileIds: [],
  draftByFileId: {},
};

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferStarted(state, {payload: fileId}: PayloadAction<string>) {
      state.progressByFileId[fileId] = 0;
    },
    transferProgressed(
      state,
      {payload}: PayloadAction<{fileId: string; fraction: number}>,
    ) {
      // A throttled progress event can arrive after the transfer has ended.
      if (payload.fileId in state.progressByFileId) {
        state.progressByFileId[payload.fileId] = payload.fraction;
      }
    },
    transferEnded(state, {payload: fileId}: PayloadAction<string>) {
      delete state.progressByFileId[fileId];
      delete state.backoffByFileId[fileId];
    },
    transferFailed(
      state,
      {payload}: PayloadAction<{fileId: string; failure: TransferFailure}>,
    ) {
      const {fileId, failure} = payload;
      const previousCount = state.backoffByFileId[fileId]?.failureCount ?? 0;
      delete state.progressByFileId[fileId];
      state.backoffByFileId[fileId] = {
        failure,
        failureCount: previousCount + 1,
        isElapsed: false,
      };
    },
    backoffElapsed(state, {payload: fileId}: PayloadAction<string>) {
      const backoff = state.backoffByFileId[fileId];
      if (backoff) {
        backoff.isElapsed = true;
      }
    },
    backoffsReset(state, {payload: fileIds}: PayloadAction<readonly string[]>) {
      for (const fileId of fileIds) {
        delete state.backoffByFileId[fileId];
      }
    },
    downloadRequested(state, {payload: fileId}: PayloadAction<string>) {
      state.requestedFileIds = [
        ...new Set([...state.requestedFileIds, fileId]),
      ];
    },
    downloadPrioritized(state, {payload: fileId}: PayloadAction<string>) {
      state.requestedFileIds = [
        ...new Set([fileId, ...state.requestedFileIds]),
      ];
    },
    draftAdded(state, {payload: draft}: PayloadAction<DraftFile>) {
      state.draftByFileId[draft.id] = draft;
    },
    draftReleased(state, {payload: fileId}: PayloadAction<string>) {
      delete state.draftByFileId[fileId];
    },
  },
  extraReducers(builder) {
    // Losing the connection also resets: an offline file is queued, not failed.
    builder.addMatcher(
      isAnyOf(authorizationChanged, connectivityChanged, foregroundEntered),
      state => {
        state.backoffByFileId = {};
      },
    );
  },
  selectors: {
    selectTransferProgress: (state, fileId: string) =>
      state.progressByFileId[fileId],
    selectBackoff: (state, fileId: string) => state.backoffByFileId[fileId],
    selectRequestedFileIds: state => state.requestedFileIds,
    selectDraftFile: (state, fileId: string) => state.draftByFileId[fileId],
  },
});

export const {
  backoffElapsed,
  backoffsReset,
  downloadPrioritized,
  downloadRequested,
  draftAdded,
  draftReleased,
  transferEnded,
  transferFailed,
  transferProgressed,
  transferStarted,
} = transfersSlice.actions;

export const {
  selectBackoff,
  selectDraftFile,
  selectRequestedFileIds,
  selectTransferProgress,
} = transfersSlice.selectors;

import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoDateTime} from '../../models/dates';

/** What the sync task is doing. Not persisted. */
export interface SyncActivityState {
  isSyncing: boolean;
  /** Failed syncs since the last successful one. */
  failureCount: number;
  /** From 0 to 1. Null unless the running sync has pulled a page that was not the last. */
  pullProgress: number | null;
  lastSuccessAt: IsoDateTime | null;
}

const initialState: SyncActivityState = {
  isSyncing: false,
  failureCount: 0,
  pullProgress: null,
  lastSuccessAt: null,
};

/** The user asks for a sync now. Rejected records are sent again. */
export const syncRequested = createAction('syncActivity/syncRequested');

export const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    pullProgressed(state, {payload}: PayloadAction<number>) {
      state.pullProgress = payload;
    },
    syncSucceeded(state, {payload}: PayloadAction<IsoDateTime>) {
      state.isSyncing = false;
      state.pullProgress = null;
      state.failureCount = 0;
      state.lastSuccessAt = payload;
    },
    syncFailed(state) {
      state.isSyncing = false;
      state.pullProgress = null;
      state.failureCount += 1;
    },
  },
  selectors: {
    selectIsSyncing: state => state.isSyncing,
    selectPullProgress: state => state.pullProgress,
  },
});

export const {pullProgressed, syncFailed, syncStarted, syncSucceeded} =
  syncActivitySlice.actions;
export const {selectIsSyncing, selectPullProgress} =
  syncActivitySlice.selectors;

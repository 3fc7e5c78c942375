import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoDate} from '../../models/dates';

/** The conditions under which the app runs. Not persisted. */
export interface DeviceState {
  today: IsoDate;
  isOnline: boolean;
  isForeground: boolean;
  /** False after a 401, until the user signs in again. */
  isAuthorized: boolean;
  hasUnstoredChanges: boolean;
}

const initialState: DeviceState = {
  today: '',
  isOnline: true,
  isForeground: true,
  isAuthorized: false,
  hasUnstoredChanges: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    dateChanged(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundEntered(state) {
      state.isForeground = true;
    },
    backgroundEntered(state) {
      state.isForeground = false;
    },
    authorizationChanged(state, action: PayloadAction<boolean>) {
      state.isAuthorized = action.payload;
    },
    storageWriteFailed(state) {
      state.hasUnstoredChanges = true;
    },
    storageWriteRecovered(state) {
      state.hasUnstoredChanges = false;
    },
  },
  selectors: {
    selectToday: state => state.today,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsAuthorized: state => state.isAuthorized,
    selectCanReachServer: state => state.isOnline && state.isAuthorized,
    selectHasUnstoredChanges: state => state.hasUnstoredChanges,
  },
});

export const {
  authorizationChanged,
  backgroundEntered,
  connectivityChanged,
  dateChanged,
  foregroundEntered,
  storageWriteFailed,
  storageWriteRecovered,
} = deviceSlice.actions;

export const {
  selectCanReachServer,
  selectHasUnstoredChanges,
  selectIsAuthorized,
  selectIsForeground,
  selectIsOnline,
  selectToday,
} = deviceSlice.selectors;

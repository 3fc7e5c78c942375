import {combineReducers} from '@reduxjs/toolkit';
import {exportJobsSlice} from './data-export/export-jobs-slice';
import {deviceSlice} from './device/device-slice';
import {localFilesReducer} from './files/local-files-reducer';
import {transfersSlice} from './files/transfers-slice';
import {notificationsSlice} from './notifications/notifications-slice';
import {recordsReducer} from './records/records-reducer';
import {settingsSlice} from './settings/settings-slice';
import {syncActivitySlice} from './sync/sync-activity-slice';
import {syncSlice} from './sync/sync-slice';

// A change to the shape of these needs an entry in persistence/migrations.ts.
const persistedReducers = {
  records: recordsReducer,
  localFiles: localFilesReducer,
  notifications: notificationsSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
};

export const PERSISTED_KEYS = Object.keys(persistedReducers);

export const rootReducer = combineReducers({
  ...persistedReducers,
  device: deviceSlice.reducer,
  exportJobs: exportJobsSlice.reducer,
  syncActivity: syncActivitySlice.reducer,
  transfers: transfersSlice.reducer,
});

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ForecastAlertDates} from '../../models/notifications/alert-schedule';

export interface NotificationsState {
  /** Stored, because Android reports a permission that was never requested as denied. */
  permission: 'undetermined' | 'granted' | 'denied';
  forecastAlertDates: ForecastAlertDates;
}

const initialState: NotificationsState = {
  permission: 'undetermined',
  forecastAlertDates: {},
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChecked(state, {payload: isGranted}: PayloadAction<boolean>) {
      if (isGranted || state.permission !== 'undetermined') {
        state.permission = isGranted ? 'granted' : 'denied';
      }
    },
    permissionAnswered(state, {payload: isGranted}: PayloadAction<boolean>) {
      state.permission = isGranted ? 'granted' : 'denied';
    },
    forecastAlertsScheduled(state, action: PayloadAction<ForecastAlertDates>) {
      state.forecastAlertDates = action.payload;
    },
  },
  selectors: {
    selectNotificationPermission: state => state.permission,
    selectForecastAlertDates: state => state.forecastAlertDates,
  },
});

export const {forecastAlertsScheduled, permissionAnswered, permissionChecked} =
  notificationsSlice.actions;
export const {selectForecastAlertDates, selectNotificationPermission} =
  notificationsSlice.selectors;

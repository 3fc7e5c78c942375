import type {AppThunk} from '../store-types';
import {
  permissionAnswered,
  permissionChecked,
  selectNotificationPermission,
} from './notifications-slice';

export function checkPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(permissionChecked(await services.notifications.hasPermission()));
  };
}

export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(
      permissionAnswered(await services.notifications.requestPermission()),
    );
  };
}

/** iOS lists an app's notification settings only after it has requested the permission. */
export function openPermissionSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    if (selectNotificationPermission(getState()) === 'undetermined') {
      await dispatch(requestPermission());
    }
    if (selectNotificationPermission(getState()) === 'denied') {
      await services.notifications.openSettings();
    }
  };
}

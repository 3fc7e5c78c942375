import type {AlertSources} from '../../models/notifications/alert-schedule';
import {selectToday} from '../device/device-slice';
import {selectAlertingDocuments} from '../documents/document-selectors';
import {selectForecastDaysByReminderId} from '../maintenance/forecast-selectors';
import {selectActiveReminderStatuses} from '../maintenance/reminder-selectors';
import {selectAlertSettings} from '../settings/settings-slice';
import type {RootState} from '../store-types';
import {
  selectForecastAlertDates,
  selectNotificationPermission,
} from './notifications-slice';

export function selectAlertSources(state: RootState): AlertSources {
  return {
    statuses: selectActiveReminderStatuses(state),
    forecastDaysByReminderId: selectForecastDaysByReminderId(state),
    forecastAlertDates: selectForecastAlertDates(state),
    documents: selectAlertingDocuments(state),
    settings: selectAlertSettings(state),
  };
}

/** True when a record can cause an alert that Settings allows. */
export function selectNeedsAlerts(state: RootState): boolean {
  const {maintenance, documents} = selectAlertSettings(state);
  const today = selectToday(state);
  return (
    (maintenance && selectActiveReminderStatuses(state).length > 0) ||
    (documents &&
      selectAlertingDocuments(state).some(
        ({expiryDate}) => expiryDate !== null && expiryDate >= today,
      ))
  );
}

export function selectShowsPermissionBanner(state: RootState): boolean {
  const {maintenance, documents} = selectAlertSettings(state);
  switch (selectNotificationPermission(state)) {
    case 'granted':
      return false;
    case 'denied':
      return maintenance || documents;
    case 'undetermined':
      return selectNeedsAlerts(state);
  }
}

import isEqual from 'fast-deep-equal';
import type {TFunction} from 'i18next';
import {getEngineName} from '../../models/engines/engine-text';
import {
  buildAlertSchedule,
  getDeliveryTime,
} from '../../models/notifications/alert-schedule';
import {listHoursAlerts} from '../../models/notifications/alerts';
import {
  buildNotification,
  type ContentContext,
} from '../../models/notifications/notification-content';
import type {LocalNotification} from '../../services/notification-service';
import {selectEngineAmongSeveral} from '../maintenance/engine-choice';
import {selectActiveReminderStatuses} from '../maintenance/reminder-selectors';
import {selectRecord} from '../records/record-selectors';
import type {AppThunk, RootState} from '../store-types';
import {selectAlertSources} from './alert-selectors';
import type {PlannedNotification} from './notification-scheduler';
import {forecastAlertsScheduled} from './notifications-slice';

function createContentContext(state: RootState, t: TFunction): ContentContext {
  return {
    t,
    getOwnerName({boatId, engineId}) {
      const boat = selectRecord(state, 'boat', boatId)?.name ?? '';
      const engine = selectEngineAmongSeveral(state, boatId, engineId);
      return engine
        ? t('notifications.boatAndEngine', {
            boat,
            engine: getEngineName(engine, t),
          })
        : boat;
    },
  };
}

/** Returns the notifications from today on, and stores the dates of their forecast alerts. */
export function planNotifications(): AppThunk<PlannedNotification[]> {
  return (dispatch, getState, {services, t}) => {
    const sources = selectAlertSources(getState());
    const context = createContentContext(getState(), t);
    const {groups, elapsedGroup, forecastAlertDates} = buildAlertSchedule(
      sources,
      services.clock.getNow(),
    );
    if (!isEqual(forecastAlertDates, sources.forecastAlertDates)) {
      dispatch(forecastAlertsScheduled(forecastAlertDates));
    }
    const plannedGroups = elapsedGroup ? [elapsedGroup, ...groups] : groups;
    return plannedGroups.map(({date, alerts}) => ({
      notification: buildNotification(`alerts-${date}`, alerts, context),
      deliveryTime: getDeliveryTime(date),
    }));
  };
}

/** Returns the notification for the reminders that a reading has made due or overdue since `previousState`. */
export function buildHoursNotification(
  previousState: RootState,
  state: RootState,
  t: TFunction,
): LocalNotification | null {
  const alerts = listHoursAlerts(
    selectActiveReminderStatuses(previousState),
    selectActiveReminderStatuses(state),
  );
  const [firstAlert] = alerts;
  if (!firstAlert) {
    return null;
  }
  return buildNotification(
    `hours-${firstAlert.subject.id}`,
    alerts,
    createContentContext(state, t),
  );
}

import type {RecordType} from '../../models/records';
import type {Unsubscribe} from '../../services/subscription';
import {
  foregroundEntered,
  selectIsForeground,
  selectToday,
} from '../device/device-slice';
import {changesCommitted} from '../records/commit-changes';
import {selectAlertSettings} from '../settings/settings-slice';
import type {RootState, TaskContext} from '../store-types';
import {selectIsRestored} from '../sync/sync-slice';
import {selectNeedsAlerts} from './alert-selectors';
import {buildHoursNotification, planNotifications} from './notification-plan';
import {createNotificationScheduler} from './notification-scheduler';
import {
  permissionAnswered,
  selectNotificationPermission,
} from './notifications-slice';
import {checkPermission, requestPermission} from './permission-thunks';

/** Lets Home render before the schedule is computed. */
export const LAUNCH_RECONCILIATION_DELAY_MS = 1000;

const SUBJECT_TYPES: readonly RecordType[] = ['boat', 'reminder', 'document'];
const READING_TYPES: readonly RecordType[] = [
  'engine',
  'engineHoursReading',
  'service',
  'trip',
];

function hasSubjectChange(state: RootState, previousState: RootState): boolean {
  return (
    selectAlertSettings(state) !== selectAlertSettings(previousState) ||
    SUBJECT_TYPES.some(
      type => state.records[type] !== previousState.records[type],
    )
  );
}

function hasReadingChange(state: RootState, previousState: RootState): boolean {
  return READING_TYPES.some(
    type => state.records[type] !== previousState.records[type],
  );
}

/** Keeps the system's pending notifications equal to the schedule, and requests the permission for them. */
export function startNotificationsTask({
  dispatch,
  getState,
  services,
  startListening,
  t,
}: TaskContext): Unsubscribe {
  const scheduler = createNotificationScheduler({
    services,
    channelName: t('notifications.channelName'),
    getPlan: () => dispatch(planNotifications()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      hasSubjectChange(state, previousState) ||
      hasReadingChange(state, previousState) ||
      selectToday(state) !== selectToday(previousState),
    effect: () => scheduler.applyChanges(),
  });

  startListening({
    actionCreator: foregroundEntered,
    async effect() {
      scheduler.recreateAll();
      await dispatch(checkPermission());
    },
  });

  // iOS can refuse a notification that is scheduled without the permission.
  startListening({
    predicate: action => permissionAnswered.match(action) && action.payload,
    effect: () => scheduler.recreateAll(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectNotificationPermission(state) === 'undetermined' &&
      selectIsForeground(state) &&
      hasSubjectChange(state, previousState) &&
      selectNeedsAlerts(state),
    async effect(_action, listener) {
      listener.unsubscribe();
      await dispatch(requestPermission());
    },
  });

  startListening({
    // A restore replays past readings, which must not alert.
    predicate: (action, state, previousState) =>
      hasReadingChange(state, previousState) &&
      selectAlertSettings(state).maintenance &&
      (changesCommitted.match(action) || selectIsRestored(previousState)),
    effect(_action, {getOriginalState}) {
      const notification = buildHoursNotification(
        getOriginalState(),
        getState(),
        t,
      );
      if (notification) {
        scheduler.displayNotification(notification);
      }
    },
  });

  dispatch(checkPermission()).catch(error =>
    services.crashReports.recordError(error, 'notifications.permission'),
  );
  const cancelLaunchTimer = services.clock.startTimer(
    () => scheduler.recreateAll(),
    LAUNCH_RECONCILIATION_DELAY_MS,
  );

  return () => {
    cancelLaunchTimer();
    scheduler.stop();
  };
}

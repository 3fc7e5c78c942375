import {addDays, toIsoDate, toLocalDate} from '../../models/dates';
import type {Unsubscribe} from '../../services/subscription';
import type {AppThunk, TaskContext} from '../store-types';
import {
  backgroundEntered,
  connectivityChanged,
  dateChanged,
  foregroundEntered,
} from './device-slice';

/** Writes whatever is not in storage yet. A failure shows as `hasUnstoredChanges`. */
export function retryStorageWrite(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {flushStorage}) =>
    flushStorage().catch(() => undefined);
}

/** Keeps the date, the connectivity and the foreground state current. */
export function startDeviceTask({
  dispatch,
  services,
}: TaskContext): Unsubscribe {
  let cancelMidnightTimer: Unsubscribe | undefined;

  function refreshDate(): void {
    const now = services.clock.getNow();
    const today = toIsoDate(now);
    const nextMidnight = toLocalDate(addDays(today, 1));
    cancelMidnightTimer?.();
    cancelMidnightTimer = services.clock.startTimer(
      refreshDate,
      nextMidnight.getTime() - now.getTime(),
    );
    dispatch(dateChanged(today));
  }

  refreshDate();
  const stopConnectivity = services.connectivity.subscribe(isOnline =>
    dispatch(connectivityChanged(isOnline)),
  );
  const stopLifecycle = services.lifecycle.subscribe(isForeground => {
    refreshDate();
    dispatch(isForeground ? foregroundEntered() : backgroundEntered());
    dispatch(retryStorageWrite());
  });

  return () => {
    cancelMidnightTimer?.();
    stopConnectivity();
    stopLifecycle();
  };
}

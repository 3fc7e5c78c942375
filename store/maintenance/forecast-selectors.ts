import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  estimateEngineUsage,
  forecastDaysLeft,
  type EngineUsage,
} from '../../models/maintenance/hours-forecast';
import {selectToday} from '../device/device-slice';
import {selectReadingsByEngineId} from '../engines/engine-selectors';
import {selectActiveReminderStatuses} from './reminder-selectors';

const estimateMemoizedUsage = weakMapMemoize(estimateEngineUsage);

const selectUsageByEngineId = createSelector(
  [selectReadingsByEngineId, selectToday],
  (readingsByEngineId, today): ReadonlyMap<string | null, EngineUsage | null> =>
    new Map(
      Array.from(readingsByEngineId, ([engineId, readings]) => [
        engineId,
        estimateMemoizedUsage(readings, today),
      ]),
    ),
);

/** The estimated days until each reminder reaches its due hours. A reminder without an estimate has no entry. */
export const selectForecastDaysByReminderId = createSelector(
  [selectActiveReminderStatuses, selectUsageByEngineId],
  (statuses, usageByEngineId): ReadonlyMap<string, number> => {
    const daysByReminderId = new Map<string, number>();
    for (const status of statuses) {
      const usage = usageByEngineId.get(status.reminder.engineId) ?? null;
      const daysLeft = forecastDaysLeft(status, usage);
      if (daysLeft !== null) {
        daysByReminderId.set(status.reminder.id, daysLeft);
      }
    }
    return daysByReminderId;
  },
);

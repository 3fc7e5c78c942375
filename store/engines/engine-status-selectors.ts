import {createSelector} from '@reduxjs/toolkit';
import {addDays} from '../../models/dates';
import {
  MAX_READING_AGE_DAYS,
  type CurrentHours,
} from '../../models/engines/engine-hours';
import type {Boat, Engine} from '../../models/records';
import {selectToday} from '../device/device-slice';
import {selectEngineIdsWithHoursReminder} from '../maintenance/reminder-selectors';
import {
  selectActiveBoats,
  selectSelectedBoatId,
} from '../records/boat-selection';
import {
  selectCurrentHoursByEngineId,
  selectEnginesByBoatId,
} from './engine-selectors';

export interface EngineStatus extends CurrentHours {
  boat: Boat;
  engine: Engine;
}

/** The engines of the boats chosen in the switcher, by boat name. */
export const selectVisibleEngineStatuses = createSelector(
  [
    selectActiveBoats,
    selectSelectedBoatId,
    selectEnginesByBoatId,
    selectCurrentHoursByEngineId,
  ],
  (
    boats,
    selectedBoatId,
    enginesByBoatId,
    hoursByEngineId,
  ): readonly EngineStatus[] => {
    const statuses: EngineStatus[] = [];
    const visibleBoats = boats.filter(
      boat => selectedBoatId === null || boat.id === selectedBoatId,
    );
    for (const boat of visibleBoats) {
      for (const engine of enginesByBoatId.get(boat.id) ?? []) {
        const currentHours = hoursByEngineId.get(engine.id);
        if (currentHours) {
          statuses.push({boat, engine, ...currentHours});
        }
      }
    }
    return statuses;
  },
);

/** The visible engines whose last reading is too old for the reminders that depend on it. */
export const selectStaleEngineStatuses = createSelector(
  [selectVisibleEngineStatuses, selectEngineIdsWithHoursReminder, selectToday],
  (statuses, engineIdsWithReminder, today): readonly EngineStatus[] => {
    const oldestFreshDate = addDays(today, -MAX_READING_AGE_DAYS);
    return statuses.filter(
      ({engine, lastReadingDate}) =>
        engineIdsWithReminder.has(engine.id) &&
        lastReadingDate < oldestFreshDate,
    );
  },
);

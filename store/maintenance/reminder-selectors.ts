import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupByKey} from '../../models/collections';
import {
  compareReminderStatuses,
  countReminderStates,
  getReminderStatus,
  isReminderOpen,
  type ReminderCounts,
  type ReminderStatus,
} from '../../models/maintenance/reminder-state';
import type {Reminder} from '../../models/records';
import {selectToday} from '../device/device-slice';
import {selectCurrentHoursByEngineId} from '../engines/engine-selectors';
import {
  selectActiveBoats,
  selectSelectedBoatId,
} from '../records/boat-selection';
import {selectRecords} from '../records/record-selectors';
import type {RootState} from '../store-types';

// An unchanged reminder keeps its status object, so its row does not render again.
const getMemoizedStatus = weakMapMemoize(getReminderStatus);

/** The open reminders of every boat, archived ones included, in no particular order. */
export const selectOpenReminders = createSelector(
  [(state: RootState) => selectRecords(state, 'reminder')],
  (reminders): readonly Reminder[] => reminders.filter(isReminderOpen),
);

/** The open reminders of every boat, archived ones included, earliest first. */
export const selectReminderStatuses = createSelector(
  [selectOpenReminders, selectToday, selectCurrentHoursByEngineId],
  (reminders, today, hoursByEngineId): readonly ReminderStatus[] =>
    reminders
      .map(reminder =>
        getMemoizedStatus(
          reminder,
          today,
          hoursByEngineId.get(reminder.engineId ?? '')?.hours ?? null,
        ),
      )
      .sort(compareReminderStatuses),
);

/** The open reminders of the boats that are not archived, earliest first. */
export const selectActiveReminderStatuses = createSelector(
  [selectReminderStatuses, selectActiveBoats],
  (statuses, boats): readonly ReminderStatus[] => {
    const boatIds = new Set(boats.map(boat => boat.id));
    return statuses.filter(({reminder}) => boatIds.has(reminder.boatId));
  },
);

/** The open reminders of the boats chosen in the switcher, earliest first. */
export const selectVisibleReminderStatuses = createSelector(
  [selectActiveReminderStatuses, selectSelectedBoatId],
  (statuses, boatId): readonly ReminderStatus[] =>
    statuses.filter(
      ({reminder}) => boatId === null || reminder.boatId === boatId,
    ),
);

export const selectVisibleReminderCounts = createSelector(
  [selectVisibleReminderStatuses],
  countReminderStates,
);

/** Counts the overdue and due reminders of the boats chosen in the switcher. */
export function selectUrgentReminderCount(state: RootState): number {
  const {overdue, due} = selectVisibleReminderCounts(state);
  return overdue + due;
}

/** Has no entry for a boat that is archived or has no open reminder. */
export const selectReminderCountsByBoatId = createSelector(
  [selectActiveReminderStatuses],
  (statuses): ReadonlyMap<string, ReminderCounts> =>
    new Map(
      Array.from(
        groupByKey(statuses, ({reminder}) => reminder.boatId),
        ([boatId, boatStatuses]) => [boatId, countReminderStates(boatStatuses)],
      ),
    ),
);

/** The engines on whose hours an open reminder of an active boat depends. */
export const selectEngineIdsWithHoursReminder = createSelector(
  [selectActiveReminderStatuses],
  (statuses): ReadonlySet<string> =>
    new Set(
      statuses
        .filter(({byHours}) => byHours !== null)
        .flatMap(({reminder}) => reminder.engineId ?? []),
    ),
);

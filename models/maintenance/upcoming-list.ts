import {
  countReminderStates,
  OPEN_REMINDER_STATES,
  type ReminderCounts,
  type ReminderStatus,
} from './reminder-state';

const MAX_UNGROUPED_COUNT = 8;

export interface UpcomingList {
  statuses: readonly ReminderStatus[];
  counts: ReminderCounts;
  /** A long list is grouped by state, most urgent first. */
  isGrouped: boolean;
}

/** Keeps the order of `statuses` within each group. */
export function buildUpcomingList(
  statuses: readonly ReminderStatus[],
): UpcomingList {
  const counts = countReminderStates(statuses);
  if (statuses.length <= MAX_UNGROUPED_COUNT) {
    return {statuses, counts, isGrouped: false};
  }
  const groupedStatuses = OPEN_REMINDER_STATES.flatMap(state =>
    statuses.filter(status => status.state === state),
  );
  return {statuses: groupedStatuses, counts, isGrouped: true};
}

import {compareStrings} from '../collections';
import {countDaysBetween, type IsoDate} from '../dates';
import {roundHours} from '../engines/engine-hours';
import type {Reminder} from '../records';

export type OpenReminderState = 'overdue' | 'due' | 'upcoming';

/** Most urgent first. */
export const OPEN_REMINDER_STATES: readonly OpenReminderState[] = [
  'overdue',
  'due',
  'upcoming',
];

export const DEFAULT_LEAD_DAYS = 7;
const LEAD_HOURS = 10;

/** An open reminder, measured against today and its engine's hours. */
export interface ReminderStatus {
  reminder: Reminder;
  /** The more urgent of the states by date and by hours. */
  state: OpenReminderState;
  byDate: {state: OpenReminderState; dueDate: IsoDate; daysLeft: number} | null;
  /** Also null while the reminder's engine is missing. */
  byHours: {state: OpenReminderState; hoursLeft: number} | null;
}

export type ReminderCounts = Record<OpenReminderState, number>;

export function isReminderOpen(reminder: Reminder): boolean {
  return reminder.completedDate === null;
}

/** `currentHours` are the lifetime hours of the reminder's engine. */
export function getReminderStatus(
  reminder: Reminder,
  today: IsoDate,
  currentHours: number | null,
): ReminderStatus {
  const byDate = measureByDate(reminder, today);
  const byHours = measureByHours(reminder, currentHours);
  const state = OPEN_REMINDER_STATES.find(
    candidate => candidate === byDate?.state || candidate === byHours?.state,
  );
  return {reminder, state: state ?? 'upcoming', byDate, byHours};
}

function measureByDate(
  {dueDate, leadDays}: Reminder,
  today: IsoDate,
): ReminderStatus['byDate'] {
  if (dueDate === null) {
    return null;
  }
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) {
    return {state: 'overdue', dueDate, daysLeft};
  }
  return {state: daysLeft <= leadDays ? 'due' : 'upcoming', dueDate, daysLeft};
}

function measureByHours(
  {dueHours}: Reminder,
  currentHours: number | null,
): ReminderStatus['byHours'] {
  if (dueHours === null || currentHours === null) {
    return null;
  }
  const hoursLeft = roundHours(dueHours - currentHours);
  if (hoursLeft <= 0) {
    return {state: 'overdue', hoursLeft};
  }
  return {state: hoursLeft <= LEAD_HOURS ? 'due' : 'upcoming', hoursLeft};
}

const LAST_SORT_VALUE = Number.MAX_SAFE_INTEGER;
/** A reminder that is overdue or due by hours sorts as yesterday or today. */
const SORT_DAYS_BY_HOURS_STATE = {
  overdue: -1,
  due: 0,
  upcoming: LAST_SORT_VALUE,
};

function getSortDays({byDate, byHours}: ReminderStatus): number {
  return Math.min(
    byDate?.daysLeft ?? LAST_SORT_VALUE,
    SORT_DAYS_BY_HOURS_STATE[byHours?.state ?? 'upcoming'],
  );
}

/** Orders by due date. Upcoming reminders without one come last, by hours left. */
export function compareReminderStatuses(
  first: ReminderStatus,
  second: ReminderStatus,
): number {
  return (
    getSortDays(first) - getSortDays(second) ||
    (first.byHours?.hoursLeft ?? LAST_SORT_VALUE) -
      (second.byHours?.hoursLeft ?? LAST_SORT_VALUE) ||
    compareStrings(first.reminder.title, second.reminder.title) ||
    compareStrings(first.reminder.id, second.reminder.id)
  );
}

export function countReminderStates(
  statuses: readonly ReminderStatus[],
): ReminderCounts {
  const counts = {overdue: 0, due: 0, upcoming: 0};
  for (const {state} of statuses) {
    counts[state] += 1;
  }
  return counts;
}

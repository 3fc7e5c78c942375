import {compareStrings} from '../collections';
import {addDays, countDaysBetween, type IsoDate} from '../dates';
import {MAX_READING_AGE_DAYS, type DatedReading} from '../engines/engine-hours';
import type {ReminderStatus} from './reminder-state';

const WINDOW_DAYS = 90;
/** A shorter span, such as one weekend, says little about average use. */
const MIN_SPAN_DAYS = 7;
const MAX_HOURS_PER_DAY = 24;
const MAX_FORECAST_DAYS = 3650;

type Reading = Pick<DatedReading, 'date' | 'hours'>;

export interface EngineUsage {
  hoursPerDay: number;
  lastReadingAgeDays: number;
}

/** Averages an engine's recent use. Returns null without enough recent readings, or when they show no plausible use. */
export function estimateEngineUsage(
  readings: readonly Reading[],
  today: IsoDate,
): EngineUsage | null {
  const recentReadings = listRecentReadings(readings, today);
  const first = recentReadings[0];
  const last = recentReadings.at(-1);
  if (!first || !last) {
    return null;
  }

  const spanDays = countDaysBetween(first.date, last.date);
  const lastReadingAgeDays = countDaysBetween(last.date, today);
  if (spanDays < MIN_SPAN_DAYS || lastReadingAgeDays > MAX_READING_AGE_DAYS) {
    return null;
  }
  const hoursPerDay = (last.hours - first.hours) / spanDays;
  return hoursPerDay > 0 && hoursPerDay <= MAX_HOURS_PER_DAY
    ? {hoursPerDay, lastReadingAgeDays}
    : null;
}

/** Oldest first. Skips readings of 0, which an engine has when it was added without its hours. */
function listRecentReadings(
  readings: readonly Reading[],
  today: IsoDate,
): Reading[] {
  const startDate = addDays(today, -WINDOW_DAYS);
  return readings
    .filter(({date, hours}) => date >= startDate && date <= today && hours > 0)
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || first.hours - second.hours,
    );
}

/**
 * Estimates the days from today until a reminder reaches its due hours: 0 when
 * it may have reached them since the last reading. Returns null when the
 * reminder is overdue, or when its due date comes first.
 */
export function forecastDaysLeft(
  {state, byDate, byHours}: ReminderStatus,
  usage: EngineUsage | null,
): number | null {
  if (!usage || !byHours || state === 'overdue') {
    return null;
  }
  const daysAfterReading = Math.round(byHours.hoursLeft / usage.hoursPerDay);
  const daysLeft = Math.max(0, daysAfterReading - usage.lastReadingAgeDays);
  return daysLeft < (byDate?.daysLeft ?? MAX_FORECAST_DAYS) ? daysLeft : null;
}

import type {Reminder} from '../records';
import {DAYS_PER_MONTH} from './reminder-text';

// The bar of a reminder that does not repeat spans a typical service interval.
const DEFAULT_SPAN_MONTHS = 12;
const DEFAULT_SPAN_HOURS = 100;

/** Returns the elapsed fraction of the interval by date. It is below 0 before the interval, and above 1 after it. */
export function getDateProgress(
  {repeatMonths}: Reminder,
  daysLeft: number,
): number {
  return (
    1 - daysLeft / ((repeatMonths ?? DEFAULT_SPAN_MONTHS) * DAYS_PER_MONTH)
  );
}

/** Returns the elapsed fraction of the interval by hours. */
export function getHoursProgress(
  {repeatHours}: Reminder,
  hoursLeft: number,
): number {
  return 1 - hoursLeft / (repeatHours || DEFAULT_SPAN_HOURS);
}

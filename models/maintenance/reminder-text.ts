import type {TFunction} from 'i18next';
import type {IsoDate} from '../dates';
import type {Formatters} from '../formatters';
import type {Reminder} from '../records';
import type {NextDue} from './reminder-completion';
import type {ReminderStatus} from './reminder-state';

export const DAYS_PER_MONTH = 365.25 / 12;

interface Duration {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** Rounds to the largest unit of which `dayCount` holds at least two. */
function roundDuration(dayCount: number): Duration {
  const monthCount = dayCount / DAYS_PER_MONTH;
  if (dayCount < 14) {
    return {unit: 'days', count: dayCount};
  }
  if (monthCount < 2) {
    return {unit: 'weeks', count: Math.round(dayCount / 7)};
  }
  return Math.round(monthCount) < 24
    ? {unit: 'months', count: Math.round(monthCount)}
    : {unit: 'years', count: Math.round(monthCount / 12)};
}

/** "every 150 h or 12 months", or null for a reminder that does not repeat. */
export function formatRepeatInterval(
  {repeatMonths, repeatHours}: Pick<Reminder, 'repeatMonths' | 'repeatHours'>,
  t: TFunction,
): string | null {
  if (repeatMonths === null) {
    return repeatHours === null
      ? null
      : t('maintenance.interval.hours', {hours: repeatHours});
  }
  return repeatHours === null
    ? t('maintenance.interval.months', {count: repeatMonths})
    : t('maintenance.interval.both', {count: repeatMonths, hours: repeatHours});
}

/** "4 months left" or "3 days over" */
export function formatDaysLeft(daysLeft: number, t: TFunction): string {
  if (daysLeft === 0) {
    return t('maintenance.left.today');
  }
  const {unit, count} = roundDuration(Math.abs(daysLeft));
  return t(`maintenance.${daysLeft > 0 ? 'left' : 'over'}.${unit}`, {count});
}

/** "7.7 h left" or "12.4 h over" */
export function formatHoursLeft(hoursLeft: number, t: TFunction): string {
  if (hoursLeft === 0) {
    return t('maintenance.over.hoursReached');
  }
  return t(`maintenance.${hoursLeft > 0 ? 'left' : 'over'}.hours`, {
    hours: Math.abs(hoursLeft),
  });
}

/** "About 3 weeks at your current use" */
export function formatForecast(daysLeft: number, t: TFunction): string {
  if (daysLeft <= 0) {
    return t('maintenance.forecast.now');
  }
  const {unit, count} = roundDuration(daysLeft);
  return t(`maintenance.forecast.${unit}`, {count});
}

/** "Next due 15 Oct 2028 or at 1,410 h", with the hours as the meter will show them. Null without a successor. */
export function formatNextDue(
  {dueDate, dueHours}: NextDue,
  meterOffset: number,
  t: TFunction,
  {formatDate}: Formatters,
): string | null {
  const date = dueDate && formatDate(dueDate);
  if (dueHours === null) {
    return date && t('maintenance.serviceForm.nextDueDate', {date});
  }
  const hours = dueHours - meterOffset;
  return date
    ? t('maintenance.serviceForm.nextDueBoth', {date, hours})
    : t('maintenance.serviceForm.nextDueHours', {hours});
}

/** Follows the name of the state, and gives the measure that caused it: "by 12.4 h", "in 5 days" or "20 Aug". */
export function formatStateDetail(
  {state, byDate, byHours}: ReminderStatus,
  today: IsoDate,
  t: TFunction,
  {formatShortDate}: Formatters,
): string | null {
  if (byDate?.state !== state) {
    return byHours && formatHoursDetail(byHours.hoursLeft, t);
  }
  return state === 'upcoming'
    ? formatShortDate(byDate.dueDate, today)
    : formatDaysDetail(byDate.daysLeft, t);
}

function formatDaysDetail(daysLeft: number, t: TFunction): string {
  if (daysLeft === 0) {
    return t('maintenance.nextDue.today');
  }
  return t(`maintenance.nextDue.${daysLeft > 0 ? 'inDays' : 'byDays'}`, {
    count: Math.abs(daysLeft),
  });
}

function formatHoursDetail(hoursLeft: number, t: TFunction): string {
  if (hoursLeft === 0) {
    return t('maintenance.nextDue.hoursReached');
  }
  return t(`maintenance.nextDue.${hoursLeft > 0 ? 'inHours' : 'byHours'}`, {
    hours: Math.abs(hoursLeft),
  });
}

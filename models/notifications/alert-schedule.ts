import {compareStrings, groupByKey} from '../collections';
import {addDays, toIsoDate, toLocalDate, type IsoDate} from '../dates';
import type {ReminderStatus} from '../maintenance/reminder-state';
import type {Document, Reminder} from '../records';
import {
  listDocumentAlerts,
  listReminderAlerts,
  type DatedAlert,
} from './alerts';

const DELIVERY_TIME = '09:00:00';
// Android keeps 50 pending notifications, and iOS 64.
const MAX_SCHEDULED_DATE_COUNT = 48;

/** The date of each forecast alert that is scheduled or was delivered, by `getForecastKey`. */
export type ForecastAlertDates = Record<string, IsoDate>;

export interface AlertSources {
  /** The open reminders of the boats that are not archived. */
  statuses: readonly ReminderStatus[];
  forecastDaysByReminderId: ReadonlyMap<string, number>;
  forecastAlertDates: ForecastAlertDates;
  /** The documents that are not renewed, of the boats that are not archived. */
  documents: readonly Document[];
  settings: {maintenance: boolean; documents: boolean};
}

interface AlertGroup {
  date: IsoDate;
  alerts: DatedAlert[];
}

export interface AlertSchedule {
  /** The future alerts, earliest first. */
  groups: AlertGroup[];
  /** Today's alerts, once their delivery time has passed. */
  elapsedGroup: AlertGroup | null;
  /** The next value of `AlertSources.forecastAlertDates`. */
  forecastAlertDates: ForecastAlertDates;
}

export function getDeliveryTime(date: IsoDate): Date {
  return toLocalDate(`${date}T${DELIVERY_TIME}`);
}

/** Groups the future alerts by date, and keeps the earliest dates. */
export function buildAlertSchedule(
  sources: AlertSources,
  now: Date,
): AlertSchedule {
  const {statuses, documents, settings} = sources;
  const today = toIsoDate(now);
  const firstDate = now < getDeliveryTime(today) ? today : addDays(today, 1);
  const forecastAlerts = listForecastAlerts(sources, today, firstDate);
  const maintenanceAlerts = statuses
    .flatMap(({reminder}) => listReminderAlerts(reminder))
    .concat(forecastAlerts);
  const enabledAlerts = [
    ...(settings.maintenance ? maintenanceAlerts : []),
    ...(settings.documents ? documents.flatMap(listDocumentAlerts) : []),
  ];
  const futureAlerts = enabledAlerts.filter(({date}) => date >= firstDate);
  const elapsedAlerts = enabledAlerts.filter(
    ({date}) => date === today && date < firstDate,
  );
  const elapsedGroup =
    elapsedAlerts.length > 0 ? {date: today, alerts: elapsedAlerts} : null;

  const groups = Array.from(
    groupByKey(futureAlerts, alert => alert.date),
    ([date, alerts]) => ({date, alerts}),
  )
    .sort((first, second) => compareStrings(first.date, second.date))
    .slice(0, MAX_SCHEDULED_DATE_COUNT);

  const scheduledAlerts = new Set(groups.flatMap(group => group.alerts));
  const forecastAlertDates = Object.fromEntries(
    forecastAlerts
      .filter(alert => alert.date < firstDate || scheduledAlerts.has(alert))
      .map(alert => [getForecastKey(alert.subject), alert.date]),
  );
  return {groups, elapsedGroup, forecastAlertDates};
}

/** Changed due hours get a new forecast alert. */
function getForecastKey({id, dueHours}: Reminder): string {
  return `${id}/${dueHours}`;
}

/** A delivered alert keeps its past date, so it is not sent again when the estimate moves. */
function listForecastAlerts(
  {statuses, forecastDaysByReminderId, forecastAlertDates}: AlertSources,
  today: IsoDate,
  firstDate: IsoDate,
): (DatedAlert & {subject: Reminder})[] {
  function findAlertDate({reminder, byHours}: ReminderStatus): IsoDate | null {
    const storedDate = forecastAlertDates[getForecastKey(reminder)];
    if (storedDate !== undefined && storedDate < firstDate) {
      return storedDate;
    }
    const daysLeft = forecastDaysByReminderId.get(reminder.id);
    if (daysLeft === undefined || byHours?.state !== 'upcoming') {
      return null;
    }
    // A new reading can move the estimate inside the lead time.
    return daysLeft > reminder.leadDays
      ? addDays(today, daysLeft - reminder.leadDays)
      : firstDate;
  }

  return statuses.flatMap(status => {
    const date = findAlertDate(status);
    return date ? [{kind: 'forecast', subject: status.reminder, date}] : [];
  });
}

import {addDays, type IsoDate} from '../dates';
import {EXPIRY_LEAD_DAYS} from '../documents/expiry';
import {
  OPEN_REMINDER_STATES,
  type ReminderStatus,
} from '../maintenance/reminder-state';
import type {Document, Reminder} from '../records';

export interface AlertSubject {
  id: string;
  boatId: string;
  engineId?: string | null;
  title: string;
}

/** One reason to notify. Alerts that are sent together share a notification. */
export type Alert = {subject: AlertSubject} & (
  | {kind: 'dueDate' | 'expiry'; daysLeft: number}
  | {kind: 'hours'; hoursLeft: number}
  | {kind: 'forecast'}
);

export type DatedAlert = Alert & {date: IsoDate};

export function listReminderAlerts(reminder: Reminder): DatedAlert[] {
  const {dueDate, leadDays} = reminder;
  return listDateAlerts('dueDate', reminder, dueDate, leadDays);
}

export function listDocumentAlerts(document: Document): DatedAlert[] {
  const {expiryDate} = document;
  return listDateAlerts('expiry', document, expiryDate, EXPIRY_LEAD_DAYS);
}

function listDateAlerts(
  kind: 'dueDate' | 'expiry',
  subject: AlertSubject,
  date: IsoDate | null,
  leadDays: number,
): DatedAlert[] {
  if (date === null) {
    return [];
  }
  const finalAlert = {kind, subject, date, daysLeft: 0};
  if (leadDays === 0) {
    return [finalAlert];
  }
  return [
    {kind, subject, date: addDays(date, -leadDays), daysLeft: leadDays},
    finalAlert,
  ];
}

/** Lists the reminders that a higher reading made due or overdue. An edit of the due hours is not a reading. */
export function listHoursAlerts(
  previousStatuses: readonly ReminderStatus[],
  statuses: readonly ReminderStatus[],
): Alert[] {
  const previousById = new Map(
    previousStatuses.map(status => [status.reminder.id, status]),
  );
  return statuses.flatMap(({reminder, byHours}): Alert[] => {
    const previous = previousById.get(reminder.id);
    if (!previous?.byHours || !byHours) {
      return [];
    }
    const hasSameDueHours =
      reminder.dueHours === previous.reminder.dueHours &&
      reminder.engineId === previous.reminder.engineId;
    const isMoreUrgent =
      OPEN_REMINDER_STATES.indexOf(byHours.state) <
      OPEN_REMINDER_STATES.indexOf(previous.state);
    return hasSameDueHours && isMoreUrgent
      ? [{kind: 'hours', subject: reminder, hoursLeft: byHours.hoursLeft}]
      : [];
  });
}

import {v5 as generateNameBasedId} from 'uuid';
import {addMonths, type IsoDateTime} from '../dates';
import {roundHours} from '../engines/engine-hours';
import {
  listChangedFields,
  removeRecord,
  upsertRecord,
  type RecordChange,
} from '../record-changes';
import type {Reminder, ServiceRecord} from '../records';
import {isReminderOpen, type ReminderStatus} from './reminder-state';

/** The date from which a successor's months are counted. */
export type RepeatOrigin = 'dueDate' | 'serviceDate';
export type NextDue = Pick<Reminder, 'dueDate' | 'dueHours'>;
type ServiceReading = Pick<ServiceRecord, 'date' | 'engineHours'>;

/** A completed reminder, with its successor if that exists. */
export interface Completion {
  reminder: Reminder;
  successor: Reminder | undefined;
}

export interface SuccessorOptions {
  repeatOrigin: RepeatOrigin;
  createdAt: IsoDateTime;
}

export const REPEAT_ORIGINS: readonly RepeatOrigin[] = [
  'dueDate',
  'serviceDate',
];
const SUCCESSOR_ID_NAMESPACE = '5b1d6c0e-7a43-4f0b-9d52-3e8c1a6f2b97';

/** Lists the reminders that a service can complete: those of its engine, then those of its boat as a whole. */
export function listCompletableStatuses(
  statuses: readonly ReminderStatus[],
  {boatId, engineId}: Pick<ServiceRecord, 'boatId' | 'engineId'>,
): ReminderStatus[] {
  const engineIds = engineId === null ? [null] : [engineId, null];
  return engineIds.flatMap(id =>
    statuses.filter(
      ({reminder}) => reminder.boatId === boatId && reminder.engineId === id,
    ),
  );
}

/** Deterministic, so that two devices that complete one reminder create one successor. */
export function getSuccessorId({id, reopenCount}: Reminder): string {
  return generateNameBasedId(`${id}/${reopenCount}`, SUCCESSOR_ID_NAMESPACE);
}

export function getNextDue(
  {dueDate, dueHours, repeatMonths, repeatHours}: Reminder,
  service: ServiceReading,
  repeatOrigin: RepeatOrigin,
): NextDue {
  const startDate =
    repeatOrigin === 'dueDate' && dueDate !== null ? dueDate : service.date;
  const startHours = service.engineHours ?? dueHours;
  return {
    dueDate: repeatMonths === null ? null : addMonths(startDate, repeatMonths),
    dueHours:
      repeatHours === null || startHours === null
        ? null
        : roundHours(startHours + repeatHours),
  };
}

function buildSuccessor(
  reminder: Reminder,
  service: ServiceReading,
  {repeatOrigin, createdAt}: SuccessorOptions,
): Reminder {
  return {
    ...reminder,
    ...getNextDue(reminder, service, repeatOrigin),
    id: getSuccessorId(reminder),
    completedDate: null,
    completedByServiceId: null,
    reopenCount: 0,
    createdAt,
  };
}

function markCompleted(
  reminder: Reminder,
  service: ServiceRecord,
): RecordChange {
  return upsertRecord('reminder', {
    ...reminder,
    completedDate: service.date,
    completedByServiceId: service.id,
  });
}

/** Marks a reminder as done, and creates its successor if it repeats. */
export function buildCompletionChanges(
  reminder: Reminder,
  service: ServiceRecord,
  options: SuccessorOptions,
): RecordChange[] {
  const changes = [markCompleted(reminder, service)];
  const successor = buildSuccessor(reminder, service, options);
  if (successor.dueDate !== null || successor.dueHours !== null) {
    changes.push(upsertRecord('reminder', successor));
  }
  return changes;
}

/** Returns the options with which `service` created the successor, or undefined once that is edited, done or deleted. */
function findUntouchedSuccessorOptions(
  {reminder, successor}: Completion,
  service: ServiceRecord,
): SuccessorOptions | undefined {
  if (!successor) {
    return undefined;
  }
  const {createdAt} = successor;
  return REPEAT_ORIGINS.map(repeatOrigin => ({repeatOrigin, createdAt})).find(
    options =>
      listChangedFields(successor, buildSuccessor(reminder, service, options))
        .length === 0,
  );
}

/** Carries a corrected date or reading of a service to its reminder and to an untouched successor. */
export function buildCorrectionChanges(
  completion: Completion,
  storedService: ServiceRecord,
  editedService: ServiceRecord,
): RecordChange[] {
  const options = findUntouchedSuccessorOptions(completion, storedService);
  return options && editedService.engineId === storedService.engineId
    ? buildCompletionChanges(completion.reminder, editedService, options)
    : [markCompleted(completion.reminder, editedService)];
}

/** False once the job has been done again, because reopening would start a second series. */
export function canReopenReminder({successor}: Completion): boolean {
  return successor === undefined || isReminderOpen(successor);
}

/** Opens a reminder again, and removes its successor if that is untouched. */
export function buildReopenChanges(
  completion: Completion,
  service: ServiceRecord,
): RecordChange[] {
  const {reminder} = completion;
  const changes = [
    upsertRecord('reminder', {
      ...reminder,
      completedDate: null,
      completedByServiceId: null,
      // A deleted ID cannot be used again, so the next successor needs another.
      reopenCount: reminder.reopenCount + 1,
    }),
  ];
  if (findUntouchedSuccessorOptions(completion, service)) {
    changes.push(removeRecord('reminder', getSuccessorId(reminder)));
  }
  return changes;
}

import {groupByKey} from '../collections';
import {addMonths, type IsoDate} from '../dates';
import {roundHours} from '../engines/engine-hours';
import type {Reminder} from '../records';
import {
  listMatchingEngines,
  type BoatWithEngines,
  type EngineWithHours,
  type ReminderDraft,
} from './reminder-drafts';

function findEngine(
  {engines}: BoatWithEngines,
  reminder: Reminder,
): EngineWithHours | undefined {
  return engines.find(({engine}) => engine.id === reminder.engineId);
}

/** Keeps one reminder for a job that twin engines share, because a copy goes to every matching engine. */
export function listDistinctJobs(
  reminders: readonly Reminder[],
  source: BoatWithEngines,
): Reminder[] {
  const groups = groupByKey(
    reminders,
    reminder =>
      `${findEngine(source, reminder)?.engine.fuelType}/${reminder.title}`,
  );
  return [...groups.values()].flatMap(group => group.slice(0, 1));
}

/** Builds the copies of `reminder` for `target`. A boat without an engine gets no reminder that has only hours. */
export function buildCopyDrafts(
  reminder: Reminder,
  source: BoatWithEngines,
  target: BoatWithEngines,
  today: IsoDate,
): ReminderDraft[] {
  const {title, repeatMonths, repeatHours, leadDays, templateTaskId} = reminder;
  const boatDraft: ReminderDraft = {
    boatId: target.boatId,
    engineId: null,
    title,
    dueDate: getCopiedDueDate(reminder, today),
    dueHours: null,
    repeatMonths,
    repeatHours: null,
    leadDays,
    templateTaskId,
  };

  const sourceEngine = findEngine(source, reminder);
  const hoursUntilDue = sourceEngine
    ? getHoursUntilDue(reminder, sourceEngine.currentHours)
    : null;
  const engineDrafts = listMatchingEngines(
    target,
    sourceEngine?.engine.fuelType ?? null,
  ).map(({engine, currentHours}) => ({
    ...boatDraft,
    engineId: engine.id,
    dueHours:
      hoursUntilDue === null ? null : roundHours(currentHours + hoursUntilDue),
    repeatHours,
  }));
  if (engineDrafts.length > 0) {
    return engineDrafts;
  }
  return boatDraft.dueDate === null ? [] : [boatDraft];
}

/** One boat being late with a repeating job does not make the others late. */
function getCopiedDueDate(
  {dueDate, repeatMonths}: Reminder,
  today: IsoDate,
): IsoDate | null {
  const isPast = dueDate !== null && dueDate < today;
  return isPast && repeatMonths !== null
    ? addMonths(today, repeatMonths)
    : dueDate;
}

/** A full interval, or the hours left when the reminder does not repeat. */
function getHoursUntilDue(
  {dueHours, repeatHours}: Reminder,
  sourceHours: number,
): number | null {
  return dueHours === null
    ? null
    : (repeatHours ?? Math.max(dueHours - sourceHours, 0));
}

import {groupByKey} from '../collections';
import type {DatedReading} from '../engines/engine-hours';
import type {Engine, Reminder} from '../records';
import {normalizeSearchText} from '../search';

/** A reminder that a template or a copy is about to add. */
export type ReminderDraft = Pick<
  Reminder,
  | 'boatId'
  | 'engineId'
  | 'title'
  | 'dueDate'
  | 'dueHours'
  | 'repeatMonths'
  | 'repeatHours'
  | 'leadDays'
  | 'templateTaskId'
>;

export interface EngineWithHours {
  engine: Engine;
  currentHours: number;
  readings: readonly DatedReading[];
}

export interface BoatWithEngines {
  boatId: string;
  engines: readonly EngineWithHours[];
}

/** Lists the engines that run on `fuelType`, or all engines when none does. */
export function listMatchingEngines(
  {engines}: BoatWithEngines,
  fuelType: Engine['fuelType'] | null,
): readonly EngineWithHours[] {
  if (fuelType === null) {
    return [];
  }
  const matchingEngines = engines.filter(
    ({engine}) => engine.fuelType === fuelType,
  );
  return matchingEngines.length > 0 ? matchingEngines : engines;
}

/** A reminder without an engine covers every engine of its boat. */
function isSameJob(first: ReminderDraft, second: ReminderDraft): boolean {
  const sharesEngine =
    first.engineId === second.engineId ||
    first.engineId === null ||
    second.engineId === null;
  const sharesTask =
    first.templateTaskId !== null &&
    first.templateTaskId === second.templateTaskId;
  return sharesEngine && (sharesTask || first.title === second.title);
}

function normalizeTitle(draft: ReminderDraft): ReminderDraft {
  return {...draft, title: normalizeSearchText(draft.title)};
}

/** Drops each draft whose job an open reminder or an earlier draft already covers. */
export function removeDuplicateDrafts(
  drafts: readonly ReminderDraft[],
  openReminders: readonly Reminder[],
): ReminderDraft[] {
  const jobsByBoatId = groupByKey(
    openReminders.map(normalizeTitle),
    job => job.boatId,
  );
  const newDrafts: ReminderDraft[] = [];
  for (const draft of drafts) {
    const newJob = normalizeTitle(draft);
    const boatJobs = jobsByBoatId.get(draft.boatId) ?? [];
    if (!boatJobs.some(job => isSameJob(job, newJob))) {
      jobsByBoatId.set(draft.boatId, [...boatJobs, newJob]);
      newDrafts.push(draft);
    }
  }
  return newDrafts;
}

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

/** Two reminders are the same job when they share one of these keys. */
function listJobKeys({
  boatId,
  engineId,
  title,
  templateTaskId,
}: ReminderDraft): string[] {
  const titleKey = `${boatId}/${engineId}/title/${normalizeSearchText(title)}`;
  return templateTaskId === null
    ? [titleKey]
    : [titleKey, `${boatId}/${engineId}/task/${templateTaskId}`];
}

/** Drops each draft whose job an open reminder or an earlier draft already covers. */
export function removeDuplicateDrafts(
  drafts: readonly ReminderDraft[],
  openReminders: readonly Reminder[],
): ReminderDraft[] {
  const coveredKeys = new Set(openReminders.flatMap(listJobKeys));
  const newDrafts: ReminderDraft[] = [];
  for (const draft of drafts) {
    const jobKeys = listJobKeys(draft);
    if (!jobKeys.some(key => coveredKeys.has(key))) {
      jobKeys.forEach(key => coveredKeys.add(key));
      newDrafts.push(draft);
    }
  }
  return newDrafts;
}

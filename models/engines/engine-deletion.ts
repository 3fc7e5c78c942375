import {isReminderOpen} from '../maintenance/reminder-state';
import {removeRecord, upsertRecord, type Change} from '../record-changes';
import type {EngineHoursReading, Reminder} from '../records';

export interface EngineDeletion {
  changes: Change[];
  /** The open reminders that have no due date, and so no trigger without the engine. */
  deletedReminders: Reminder[];
}

/** Services, trips and completed reminders are history, and stay as they are. */
export function planEngineDeletion(
  engineId: string,
  reminders: readonly Reminder[],
  readings: readonly EngineHoursReading[],
): EngineDeletion {
  const openReminders = reminders.filter(
    reminder => reminder.engineId === engineId && isReminderOpen(reminder),
  );
  const deletedReminders = openReminders.filter(
    ({dueDate}) => dueDate === null,
  );
  const keptReminders = openReminders.filter(({dueDate}) => dueDate !== null);
  const deletedReadings = readings.filter(
    reading => reading.engineId === engineId,
  );
  return {
    deletedReminders,
    changes: [
      ...keptReminders.map(reminder =>
        upsertRecord('reminder', {
          ...reminder,
          engineId: null,
          dueHours: null,
          repeatHours: null,
        }),
      ),
      ...deletedReminders.map(({id}) => removeRecord('reminder', id)),
      ...deletedReadings.map(({id}) => removeRecord('engineHoursReading', id)),
      removeRecord('engine', engineId),
    ],
  };
}

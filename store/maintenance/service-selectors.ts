import type {IsoDate} from '../../models/dates';
import {findPreviousReading} from '../../models/engines/engine-hours';
import {
  buildCorrectionChanges,
  getSuccessorId,
  type Completion,
} from '../../models/maintenance/reminder-completion';
import {createService} from '../../models/maintenance/service-form';
import type {RecordChange} from '../../models/record-changes';
import type {ServiceRecord} from '../../models/records';
import {selectToday} from '../device/device-slice';
import {selectEngineReadings} from '../engines/engine-selectors';
import {selectDefaultBoatId} from '../records/boat-selection';
import {selectRecord, selectRecords} from '../records/record-selectors';
import {selectDefaultCurrency} from '../settings/settings-slice';
import type {RootState} from '../store-types';
import {selectDefaultEngineId} from './engine-choice';

/** Returns the engine's highest reading up to `date`, or null without one. */
export function selectHoursOnDate(
  state: RootState,
  engineId: string | null,
  date: IsoDate,
): number | null {
  const engine = selectRecord(state, 'engine', engineId);
  const readings = engine ? selectEngineReadings(state, engine.id) : [];
  return findPreviousReading(readings, date)?.hours ?? null;
}

/** Returns a new service, prefilled from the reminder that it completes or else with the defaults. */
export function selectNewService(
  state: RootState,
  id: string,
  origin: {reminderId?: string; boatId?: string},
): ServiceRecord {
  const defaults = {
    id,
    date: selectToday(state),
    currency: selectDefaultCurrency(state),
  };
  const reminder = selectRecord(state, 'reminder', origin.reminderId);
  if (reminder) {
    const {boatId, engineId} = reminder;
    const engineHours = selectHoursOnDate(state, engineId, defaults.date);
    return createService(
      {...defaults, boatId, engineId, engineHours},
      reminder,
    );
  }
  const boatId = origin.boatId ?? selectDefaultBoatId(state) ?? '';
  const engineId = selectDefaultEngineId(state, boatId);
  return createService({...defaults, boatId, engineId, engineHours: null});
}

/** Lists the reminders that a service completed. Not memoized: call it when saving or deleting. */
export function selectServiceCompletions(
  state: RootState,
  serviceId: string,
): Completion[] {
  return selectRecords(state, 'reminder')
    .filter(reminder => reminder.completedByServiceId === serviceId)
    .map(reminder => ({
      reminder,
      successor: selectRecord(state, 'reminder', getSuccessorId(reminder)),
    }));
}

/** Returns the changes that carry an edit of a stored service to the reminders that it completed. */
export function selectCorrectionChanges(
  state: RootState,
  editedService: ServiceRecord,
): RecordChange[] {
  const {id} = editedService;
  const storedService = selectRecord(state, 'service', id) ?? editedService;
  return selectServiceCompletions(state, id).flatMap(completion =>
    buildCorrectionChanges(completion, storedService, editedService),
  );
}

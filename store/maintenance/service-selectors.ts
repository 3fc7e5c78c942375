import {
  getSuccessorId,
  type Completion,
} from '../../models/maintenance/reminder-completion';
import {createService} from '../../models/maintenance/service-form';
import type {ServiceRecord} from '../../models/records';
import {selectToday} from '../device/device-slice';
import {selectCurrentHours} from '../engines/engine-selectors';
import {selectDefaultBoatId} from '../records/boat-selection';
import {selectRecord, selectRecords} from '../records/record-selectors';
import {selectDefaultCurrency} from '../settings/settings-slice';
import type {RootState} from '../store-types';
import {selectDefaultEngineId} from './engine-choice';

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
    const engineHours = selectCurrentHours(state, engineId)?.hours ?? null;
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

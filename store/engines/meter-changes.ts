import type {DatedReading} from '../../models/engines/engine-hours';
import {
  convertDueHours,
  removeLatestMeterReplacement,
  type MeterChange,
} from '../../models/engines/meter-replacement';
import {upsertRecord, type Change} from '../../models/record-changes';
import type {Engine} from '../../models/records';
import {selectOpenReminders} from '../maintenance/reminder-selectors';
import {changesCommitted} from '../records/commit-changes';
import {selectRecord} from '../records/record-selectors';
import type {AppThunk, RootState} from '../store-types';
import {selectEngineReadings} from './engine-selectors';

/** Returns the change that writes `reading.hours` to the record that holds the reading. */
function buildReadingChange(
  state: RootState,
  engine: Engine,
  {sourceType, sourceId, hours}: DatedReading,
): Change | undefined {
  switch (sourceType) {
    case 'engine':
      return upsertRecord(sourceType, {...engine, hours});
    case 'engineHoursReading': {
      const reading = selectRecord(state, sourceType, sourceId);
      return reading && upsertRecord(sourceType, {...reading, hours});
    }
    case 'service': {
      const service = selectRecord(state, sourceType, sourceId);
      return (
        service && upsertRecord(sourceType, {...service, engineHours: hours})
      );
    }
    case 'trip': {
      const trip = selectRecord(state, sourceType, sourceId);
      return (
        trip &&
        upsertRecord(sourceType, {
          ...trip,
          engineHours: trip.engineHours.map(entry =>
            entry.engineId === engine.id ? {...entry, hours} : entry,
          ),
        })
      );
    }
  }
}

export function buildMeterChanges(
  state: RootState,
  {engine, convertedReadings}: MeterChange,
): Change[] {
  const convertedReminders = convertDueHours(
    selectOpenReminders(state),
    selectEngineReadings(state, engine.id),
    convertedReadings,
  );
  return [
    upsertRecord('engine', engine),
    ...convertedReminders.map(reminder => upsertRecord('reminder', reminder)),
    ...convertedReadings.flatMap(
      reading => buildReadingChange(state, engine, reading) ?? [],
    ),
  ];
}

export function undoMeterReplacement(engineId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const engine = selectRecord(state, 'engine', engineId);
    if (engine) {
      const readings = selectEngineReadings(state, engineId);
      const meterChange = removeLatestMeterReplacement(engine, readings);
      dispatch(changesCommitted(buildMeterChanges(state, meterChange)));
    }
  };
}

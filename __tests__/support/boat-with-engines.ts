import {generateId} from '../../dev/fakes/generate-id';
import {getInitialReading} from '../../models/engines/engine-hours';
import type {Engine} from '../../models/records';
import {BOAT_ID, buildEngine} from './record-builders';

export function buildBoatWithEngines(...engineFields: Partial<Engine>[]) {
  const engines = engineFields.map(fields =>
    buildEngine({id: generateId(), ...fields}),
  );
  return {
    boatId: BOAT_ID,
    engines: engines.map(engine => ({
      engine,
      currentHours: engine.hours,
      readings: [getInitialReading(engine)],
    })),
  };
}

import {openTab} from './interactions';
import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildTrip,
  ENGINE_ID,
} from './record-builders';
import {renderApp} from './render-app';
import type {TestAccountOptions} from './test-account';
import {generateId} from '../../dev/fakes/generate-id';

export const KITTIWAKE = buildOtherBoat({homePort: 'Laboe'});
export const PORT_ENGINE = buildEngine({
  id: generateId(),
  boatId: KITTIWAKE.id,
  position: 'Port',
});
export const STARBOARD_ENGINE = buildEngine({
  id: generateId(),
  boatId: KITTIWAKE.id,
  position: 'Starboard',
});
export const JUNE_TRIP = buildTrip({
  startAt: '2027-06-11T08:50:00+02:00',
  endAt: '2027-06-11T16:00:00+02:00',
  fuelUsed: 8,
  engineHours: [{engineId: ENGINE_ID, hours: 103.2}],
});
export const MAY_TRIP = buildTrip({
  startAt: '2027-05-31T23:30:00-04:00',
  fromName: 'Sønderborg',
  toName: null,
  fuelUsed: 3.5,
});

export async function openTrips(records: TestAccountOptions['records'] = {}) {
  const services = await renderApp({
    records: {
      boat: [buildBoat({homePort: 'Kiel'})],
      engine: [buildEngine()],
      ...records,
    },
  });
  await openTab('Trips');
  return services;
}

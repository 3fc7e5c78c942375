import {openBoatDetail} from './boat-interactions';
import {pressButton} from './interactions';
import {buildBoat, buildEngine} from './record-builders';
import {renderApp} from './render-app';
import type {TestAccountOptions} from './test-account';

type Records = TestAccountOptions['records'];

export const HOURS_FIELD_LABEL = 'Engine hours · Yanmar 3YM30';

function renderHome(records: Records) {
  return renderApp({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine({hours: 100})],
      ...records,
    },
  });
}

export async function renderNewEngine(records?: Records) {
  const services = await renderHome(records);
  await openBoatDetail();
  await pressButton('Add engine');
  return services;
}

export async function renderEngineEdit(records?: Records) {
  const services = await renderHome(records);
  await openBoatDetail();
  await pressButton(/^Yanmar 3YM30/);
  return services;
}

export async function renderUpdateHours(records?: Records) {
  const services = await renderHome(records);
  await pressButton('Update hours');
  return services;
}

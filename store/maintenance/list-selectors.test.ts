import {
  BOAT_ID,
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildReminder,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {openTestAccount} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {upsertRecord} from '../../models/record-changes';
import {createAppEnvironment} from '../app-environment';
import {commitChanges} from '../records/commit-changes';
import {boatSelected} from '../settings/settings-slice';
import type {AppStore} from '../store-types';
import {selectServiceHistory, selectUpcomingList} from './list-selectors';

const {t} = createAppEnvironment(createFakeServices());
const kittiwake = buildOtherBoat();
const archivedKittiwake = {
  ...kittiwake,
  archivedAt: '2027-06-01T10:00:00+02:00',
};
let store: AppStore;

beforeEach(async () => {
  ({store} = await openTestAccount({
    records: {
      boat: [buildBoat(), kittiwake],
      engine: [buildEngine({hours: 120})],
      reminder: [
        buildReminder({
          title: 'Oil change',
          engineId: ENGINE_ID,
          dueHours: 200,
        }),
        buildReminder({
          title: 'Anodes',
          boatId: kittiwake.id,
          dueDate: '2027-10-01',
        }),
      ],
      service: [
        buildService({
          title: 'Pump',
          date: '2026-03-01',
          costCents: 10,
          notes: 'Sønderborg',
        }),
        buildService({title: 'Rig', kind: 'inspection', costCents: 20}),
        buildService({
          title: 'Hull',
          boatId: kittiwake.id,
          date: '2027-01-01',
          costCents: 500,
          currency: 'DKK',
        }),
      ],
    },
  }));
});

function listReminderTitles(query = '') {
  return selectUpcomingList(store.getState(), query).statuses.map(
    ({reminder}) => reminder.title,
  );
}

function listServiceTitles(query = '') {
  return selectServiceHistory(store.getState(), query, t).services.map(
    ({title}) => title,
  );
}

function getOilStatus() {
  return selectUpcomingList(store.getState(), 'oil').statuses[0];
}

function saveTripHours(tripId: string, hours: number) {
  const trip = buildTrip({
    id: tripId,
    engineHours: [{engineId: ENGINE_ID, hours}],
  });
  return store.dispatch(commitChanges([upsertRecord('trip', trip)]));
}

describe('selectUpcomingList', () => {
  it('lists only the selected boat', () => {
    store.dispatch(boatSelected(BOAT_ID));

    expect(listReminderTitles()).toEqual(['Oil change']);
  });

  it('hides the reminders of an archived boat', async () => {
    await store.dispatch(
      commitChanges([upsertRecord('boat', archivedKittiwake)]),
    );

    expect(listReminderTitles()).toEqual(['Oil change']);
  });

  it('searches boat names', () => {
    expect(listReminderTitles('kitti')).toEqual(['Anodes']);
  });

  it('follows a mistyped reading and its correction', async () => {
    const {id} = buildTrip();
    await saveTripHours(id, 1250);
    const stateAfterTypo = getOilStatus()?.state;

    await saveTripHours(id, 125);

    expect([stateAfterTypo, getOilStatus()?.state]).toEqual([
      'overdue',
      'upcoming',
    ]);
  });

  it('keeps the status object of a reminder that a save did not affect', async () => {
    const previousStatus = getOilStatus();

    await store.dispatch(
      commitChanges([
        upsertRecord('reminder', buildReminder({title: 'Flares'})),
      ]),
    );

    expect(getOilStatus()).toBe(previousStatus);
  });
});

describe('selectServiceHistory', () => {
  it('lists the newest service first', () => {
    expect(listServiceTitles()).toEqual(['Rig', 'Hull', 'Pump']);
  });

  it('keeps the services of an archived boat under all boats', async () => {
    await store.dispatch(
      commitChanges([upsertRecord('boat', archivedKittiwake)]),
    );

    expect(listServiceTitles()).toContain('Hull');
  });

  it.each([
    ['sonderborg', ['Pump']],
    ['inspection', ['Rig']],
    ['kittiwake repair', ['Hull']],
  ])('finds "%s"', (query, expectedTitles) => {
    expect(listServiceTitles(query)).toEqual(expectedTitles);
  });

  it('totals each currency separately', () => {
    expect(selectServiceHistory(store.getState(), '', t).costTotals).toEqual([
      {amountCents: 30, currency: 'EUR'},
      {amountCents: 500, currency: 'DKK'},
    ]);
  });
});

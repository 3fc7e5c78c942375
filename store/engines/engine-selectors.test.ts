import {
  buildBoat,
  buildEngine,
  buildReading,
  buildReminder,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {
  openTestAccount,
  type TestAccountOptions,
} from '../../__tests__/support/test-account';
import {generateId} from '../../dev/fakes/generate-id';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import {selectReminderStatuses} from '../maintenance/reminder-selectors';
import {commitChanges} from '../records/commit-changes';
import {selectRecords} from '../records/record-selectors';
import {selectCurrentHours} from './engine-selectors';
import {selectStaleEngineStatuses} from './engine-status-selectors';
import {undoMeterReplacement} from './meter-changes';

const STARBOARD_ID = generateId();
const HOURS_REMINDER = buildReminder({
  engineId: ENGINE_ID,
  dueDate: null,
  dueHours: 200,
});

async function openStore(records: TestAccountOptions['records']) {
  const {store} = await openTestAccount({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine({hours: 100})],
      ...records,
    },
  });
  return store;
}

function buildTripWithHours(hours: number) {
  return buildTrip({engineHours: [{engineId: ENGINE_ID, hours}]});
}

describe('selectCurrentHours', () => {
  it.each([
    ['reading', {engineHoursReading: [buildReading({hours: 125})]}],
    [
      'service',
      {service: [buildService({engineId: ENGINE_ID, engineHours: 125})]},
    ],
    ['trip', {trip: [buildTripWithHours(125)]}],
  ])('takes higher hours from a %s', async (_name, records) => {
    const store = await openStore(records);

    expect(selectCurrentHours(store.getState(), ENGINE_ID)?.hours).toBe(125);
  });

  it('is unchanged by a backdated lower reading', async () => {
    const store = await openStore({
      engineHoursReading: [buildReading({date: '2027-08-01', hours: 140})],
    });
    const backdatedReading = buildReading({date: '2027-07-01', hours: 120});

    await store.dispatch(
      commitChanges([upsertRecord('engineHoursReading', backdatedReading)]),
    );

    expect(selectCurrentHours(store.getState(), ENGINE_ID)).toEqual({
      hours: 140,
      lastReadingDate: '2027-08-01',
    });
  });

  it('ignores a deleted trip', async () => {
    const trip = buildTripWithHours(125);
    const store = await openStore({trip: [trip]});

    await store.dispatch(commitChanges([removeRecord('trip', trip.id)]));

    expect(selectCurrentHours(store.getState(), ENGINE_ID)?.hours).toBe(100);
  });

  it('gives each engine its own value from one trip', async () => {
    const engineHours = [
      {engineId: ENGINE_ID, hours: 510.2},
      {engineId: STARBOARD_ID, hours: 498.7},
    ];
    const store = await openStore({
      engine: [buildEngine(), buildEngine({id: STARBOARD_ID})],
      trip: [buildTrip({engineHours})],
    });

    expect(selectCurrentHours(store.getState(), ENGINE_ID)?.hours).toBe(510.2);
    expect(selectCurrentHours(store.getState(), STARBOARD_ID)?.hours).toBe(
      498.7,
    );
  });

  it('returns undefined for a deleted engine that still has trips', async () => {
    const store = await openStore({
      engine: [],
      trip: [buildTripWithHours(125)],
    });

    expect(selectCurrentHours(store.getState(), ENGINE_ID)).toBeUndefined();
  });
});

describe('correcting a trip from 1250 h to 125 h', () => {
  async function getCorrectedState() {
    const trip = buildTripWithHours(1250);
    const store = await openStore({trip: [trip], reminder: [HOURS_REMINDER]});
    await store.dispatch(
      commitChanges([
        upsertRecord('trip', {...buildTripWithHours(125), id: trip.id}),
      ]),
    );
    return store.getState();
  }

  it('corrects the engine', async () => {
    expect(
      selectCurrentHours(await getCorrectedState(), ENGINE_ID)?.hours,
    ).toBe(125);
  });

  it('corrects the state of a reminder', async () => {
    expect(selectReminderStatuses(await getCorrectedState())).toMatchObject([
      {state: 'upcoming'},
    ]);
  });
});

describe('selectStaleEngineStatuses', () => {
  const staleEngine = buildEngine({hoursDate: '2027-05-14'});

  it('includes a reading that is 31 days old', async () => {
    const store = await openStore({
      engine: [staleEngine],
      reminder: [HOURS_REMINDER],
    });

    expect(selectStaleEngineStatuses(store.getState())).toMatchObject([
      {lastReadingDate: '2027-05-14'},
    ]);
  });

  it.each([
    [
      'a reading that is 30 days old',
      {engine: [buildEngine({hoursDate: '2027-05-15'})]},
    ],
    [
      'an engine whose reminders are due by date',
      {reminder: [buildReminder({engineId: ENGINE_ID})]},
    ],
    [
      'an archived boat',
      {boat: [buildBoat({archivedAt: '2027-06-01T12:00:00+00:00'})]},
    ],
  ])('excludes %s', async (_name, records) => {
    const store = await openStore({
      engine: [staleEngine],
      reminder: [HOURS_REMINDER],
      ...records,
    });

    expect(selectStaleEngineStatuses(store.getState())).toEqual([]);
  });
});

describe('undoMeterReplacement', () => {
  const engine = buildEngine({
    hours: 910,
    meterReplacements: [{date: '2027-05-01', offsetHours: 900}],
  });

  async function getStateAfterUndo(records: TestAccountOptions['records']) {
    const store = await openStore({engine: [engine], ...records});
    store.dispatch(undoMeterReplacement(ENGINE_ID));
    return store.getState();
  }

  it("converts the engine's own hours", async () => {
    expect(selectRecords(await getStateAfterUndo({}), 'engine')).toMatchObject([
      {hours: 10, meterReplacements: []},
    ]);
  });

  it('converts the hours of a service', async () => {
    const state = await getStateAfterUndo({
      service: [buildService({engineId: ENGINE_ID, engineHours: 930})],
    });

    expect(selectRecords(state, 'service')).toMatchObject([{engineHours: 30}]);
  });

  it("converts only this engine's hours of a trip", async () => {
    const engineHours = [
      {engineId: ENGINE_ID, hours: 930},
      {engineId: STARBOARD_ID, hours: 925},
    ];

    const state = await getStateAfterUndo({trip: [buildTrip({engineHours})]});

    expect(selectRecords(state, 'trip')).toMatchObject([
      {engineHours: [{hours: 30}, {hours: 925}]},
    ]);
  });
});

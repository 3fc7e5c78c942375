import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  openTab,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildExpense,
  buildOtherBoat,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {generateId} from '../../dev/fakes/generate-id';

const KITTIWAKE = buildOtherBoat({homePort: 'Laboe'});
const PORT_ENGINE = buildEngine({
  id: generateId(),
  boatId: KITTIWAKE.id,
  position: 'Port',
});
const STARBOARD_ENGINE = buildEngine({
  id: generateId(),
  boatId: KITTIWAKE.id,
  position: 'Starboard',
});
const JUNE_TRIP = buildTrip({
  startAt: '2027-06-11T08:50:00+02:00',
  endAt: '2027-06-11T16:00:00+02:00',
  fuelUsed: 8,
  engineHours: [{engineId: ENGINE_ID, hours: 103.2}],
});
const MAY_TRIP = buildTrip({
  startAt: '2027-05-31T23:30:00-04:00',
  fromName: 'Sønderborg',
  toName: null,
  fuelUsed: 3.5,
});

async function openTrips(records: TestAccountOptions['records'] = {}) {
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

describe('the Trips list', () => {
  it('asks for a boat first', async () => {
    await openTrips({boat: [], engine: []});

    expect(screen.getByText('Add a boat to start its trip log.')).toBeVisible();
  });

  it('offers the first trip while it is empty', async () => {
    await openTrips();
    await pressButton('Log your first trip');

    expect(screen.getByRole('heading', {name: 'Log trip'})).toBeVisible();
  });

  it('shows automatic logging as disabled', async () => {
    await openTrips();

    expect(
      screen.getByRole('button', {name: 'Auto GPS logging — coming soon'}),
    ).toBeDisabled();
  });

  it('groups trips by the month in which they were recorded, newest first', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});

    const headings = screen.getAllByRole('heading', {name: /2027$/});
    expect(headings.map(heading => heading.props.children)).toEqual([
      'June 2027',
      'May 2027',
    ]);
  });

  it('shows the duration and engine time of a trip', async () => {
    await openTrips({trip: [JUNE_TRIP]});

    expect(screen.getByText('7 h 10 min · engine 3.2 h')).toBeVisible();
  });

  it('derives engine time regardless of the trips of other boats', async () => {
    const otherTrip = buildTrip({
      boatId: KITTIWAKE.id,
      startAt: '2027-06-05T09:00:00+02:00',
    });
    await openTrips({
      boat: [buildBoat(), KITTIWAKE],
      trip: [otherTrip, JUNE_TRIP],
    });

    expect(
      screen.getByText('Sea Lark · 7 h 10 min · engine 3.2 h'),
    ).toBeVisible();
  });

  it('totals trips, fuel and fuel per engine hour', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});

    expect(
      screen.getByText('2 trips · 11.5 L fuel · 2.5 L per engine hour'),
    ).toBeVisible();
  });

  it('totals only the trips that match the search', async () => {
    await openTrips({trip: [MAY_TRIP, JUNE_TRIP]});
    await fillTextField('Search trips', 'sonderborg');

    expect(screen.getByText('1 trip · 3.5 L fuel')).toBeVisible();
  });

  it('says when nothing matches the search', async () => {
    await openTrips({trip: [JUNE_TRIP]});
    await fillTextField('Search trips', 'Oslo');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  it('hides the trips of other boats', async () => {
    await openTrips({boat: [buildBoat(), KITTIWAKE], trip: [JUNE_TRIP]});
    await chooseOption('Kittiwake');

    expect(screen.getByText('No trips yet')).toBeVisible();
  });
});

describe('a new trip', () => {
  async function openNewTrip(records?: TestAccountOptions['records']) {
    const services = await openTrips(records);
    await pressButton('Log trip');
    return services;
  }

  it('departs from the last destination', async () => {
    await openNewTrip({trip: [JUNE_TRIP]});

    expect(screen.getByLabelText('From')).toHaveDisplayValue('Marstal');
  });

  it('takes a recent place from its chip', async () => {
    await openNewTrip({trip: [MAY_TRIP]});
    await pressButton('To: Sønderborg');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Sønderborg');
  });

  it('requires a departure', async () => {
    await openNewTrip();
    await fillTextField('From', '');
    await pressButton('Save');

    expect(screen.getByText('Enter where the trip started.')).toBeVisible();
  });

  it('closes without a question while it is unedited', async () => {
    await openNewTrip();
    await pressButton('Cancel');

    expect(screen.getByText('No trips yet')).toBeVisible();
  });

  it('does not request the location on opening', async () => {
    const services = await openNewTrip();

    expect(services.location.getRequestCount()).toBe(0);
  });

  it('stores the current position at the chosen end only', async () => {
    const services = await openNewTrip();
    await pressButton('Use current position for the end');
    await pressButton('Save');

    expect(listStoredRecords(services, 'trip')).toMatchObject([
      {startLat: null, startLng: null, endLat: 50.7545, endLng: -1.5301},
    ]);
  });

  it.each([
    ['disabled', /^Location is turned off/],
    ['timeout', /^Finding your position took too long/],
    ['unavailable', /^This phone can’t find its position/],
  ] as const)('explains the location failure %s', async (status, message) => {
    const services = await openNewTrip();
    services.location.setResult({status});
    await pressButton('Use current position for the start');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('keeps typed fuel when the unit changes', async () => {
    await openNewTrip();
    await fillTextField('Fuel used', '10');
    await chooseOption('gal');

    expect(screen.getByLabelText('Fuel used')).toHaveDisplayValue('10');
  });

  it('adds a fuel cost as a fuel expense', async () => {
    const services = await openNewTrip();
    await fillTextField('Fuel cost', '16,20');
    await pressButton('Save');

    expect(listStoredRecords(services, 'expense')).toMatchObject([
      {
        amountCents: 1620,
        category: 'fuel',
        date: '2027-06-14',
        sourceType: 'trip',
      },
    ]);
  });

  it('adds one expense when a failed save is repeated', async () => {
    const services = await openNewTrip();
    await fillTextField('Fuel cost', '16.20');
    services.storage.setWriteFailure(true);
    await pressButton('Save');
    services.storage.setWriteFailure(false);
    await pressButton('Save');

    expect(listStoredRecords(services, 'expense')).toHaveLength(1);
  });

  describe('in a fleet', () => {
    const FLEET = {
      boat: [buildBoat({homePort: 'Kiel'}), KITTIWAKE],
      engine: [buildEngine(), PORT_ENGINE, STARBOARD_ENGINE],
    };

    async function chooseBoat(name: string) {
      await openPickerField('Boat');
      await chooseOption(name);
    }

    it('takes the departure from the chosen boat', async () => {
      await openNewTrip(FLEET);
      await chooseBoat('Sea Lark');
      await chooseBoat('Kittiwake');

      expect(screen.getByLabelText('From')).toHaveDisplayValue('Laboe');
    });

    it('keeps a typed departure when the boat changes', async () => {
      await openNewTrip(FLEET);
      await fillTextField('From', 'Strande');
      await chooseBoat('Kittiwake');

      expect(screen.getByLabelText('From')).toHaveDisplayValue('Strande');
    });

    it('stores a reading for each of twin engines', async () => {
      const services = await openNewTrip(FLEET);
      await chooseBoat('Kittiwake');
      await fillTextField('Engine hours · Port', '510.2');
      await fillTextField('Engine hours · Starboard', '498.7');
      await pressButton('Save');

      expect(listStoredRecords(services, 'trip')[0]?.engineHours).toEqual([
        {engineId: PORT_ENGINE.id, hours: 510.2},
        {engineId: STARBOARD_ENGINE.id, hours: 498.7},
      ]);
    });

    it('discards invalid hours that were typed for the previous boat', async () => {
      const services = await openNewTrip(FLEET);
      await chooseBoat('Sea Lark');
      await fillTextField(/^Engine hours/, '1,2,3');
      await chooseBoat('Kittiwake');
      await pressButton('Save');

      expect(listStoredRecords(services, 'trip')).toMatchObject([
        {boatId: KITTIWAKE.id, engineHours: []},
      ]);
    });
  });
});

describe('a stored trip', () => {
  const EXPENSE = buildExpense({
    date: '2027-06-11',
    amountCents: 1620,
    sourceType: 'trip',
    sourceId: JUNE_TRIP.id,
  });
  const LINKED_RECORDS = {
    trip: [{...JUNE_TRIP, fuelCostCents: 1620, expenseId: EXPENSE.id}],
    expense: [EXPENSE],
  };

  async function openTrip(records: TestAccountOptions['records']) {
    const services = await openTrips(records);
    await pressButton(/^Kiel to Marstal/);
    return services;
  }

  it('converts its fuel when the unit changes', async () => {
    await openTrip({trip: [JUNE_TRIP]});
    await chooseOption('gal');

    expect(screen.getByLabelText('Fuel used')).toHaveDisplayValue('2.11');
  });

  it('is unchanged by a save in another unit', async () => {
    const services = await openTrip({trip: [JUNE_TRIP]});
    await chooseOption('gal');
    await pressButton('Save');

    expect(listStoredRecords(services, 'trip')).toEqual([JUNE_TRIP]);
  });

  it('updates its engine time after a corrected reading', async () => {
    await openTrip({trip: [JUNE_TRIP]});
    await fillTextField(/^Engine hours/, '101.5');
    await pressButton('Save');

    expect(screen.getByText('7 h 10 min · engine 1.5 h')).toBeVisible();
  });

  it('loses a position that is cleared', async () => {
    const services = await openTrip({
      trip: [{...JUNE_TRIP, startLat: 54.3, startLng: 10.1}],
    });
    await pressButton('Clear the start position');
    await pressButton('Save');

    expect(listStoredRecords(services, 'trip')).toMatchObject([
      {startLat: null, startLng: null},
    ]);
  });

  it('moves to another boat with its expense', async () => {
    const services = await openTrip({
      ...LINKED_RECORDS,
      boat: [buildBoat(), KITTIWAKE],
    });
    await openPickerField('Boat');
    await chooseOption('Kittiwake');
    await pressButton('Save');

    expect(listStoredRecords(services, 'expense')).toEqual([
      {...EXPENSE, boatId: KITTIWAKE.id},
    ]);
  });

  it('warns that clearing the cost deletes the expense', async () => {
    await openTrip(LINKED_RECORDS);
    await fillTextField('Fuel cost', '');

    expect(
      screen.getByText(/^Saving will delete the linked expense/),
    ).toBeVisible();
  });

  it('does not recreate a deleted expense', async () => {
    const services = await openTrip({
      trip: [{...JUNE_TRIP, fuelCostCents: 1620}],
    });
    await fillTextField('Notes', 'SW 4');
    await pressButton('Save');

    expect(listStoredRecords(services, 'expense')).toEqual([]);
  });

  it('is deleted after a confirmation', async () => {
    const services = await openTrip({trip: [JUNE_TRIP]});
    await pressButton('Delete trip');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'trip')).toEqual([]);
  });

  it('can be deleted with its expense', async () => {
    const services = await openTrip(LINKED_RECORDS);
    await pressButton('Delete trip');
    await chooseDialogAction(services, 'Delete both');

    expect(listStoredRecords(services, 'expense')).toEqual([]);
  });

  it('can be deleted without its expense', async () => {
    const services = await openTrip(LINKED_RECORDS);
    await pressButton('Delete trip');
    await chooseDialogAction(services, 'Keep the expense');

    expect(listStoredRecords(services, 'expense')).toMatchObject([
      {sourceType: 'manual', notes: 'Kiel → Marstal'},
    ]);
  });
});

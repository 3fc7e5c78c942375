import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildExpense,
} from '../../__tests__/support/record-builders';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {
  KITTIWAKE,
  PORT_ENGINE,
  STARBOARD_ENGINE,
  JUNE_TRIP,
  MAY_TRIP,
  openTrips,
} from '../../__tests__/support/trip-fixtures';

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

    it('requires a boat', async () => {
      await openNewTrip(FLEET);
      await pressButton('Save');

      expect(screen.getByText('Choose a boat.')).toBeVisible();
    });

    it('takes the departure from the chosen boat', async () => {
      await openNewTrip(FLEET);
      await chooseOption('Sea Lark');
      await chooseOption('Kittiwake');

      expect(screen.getByLabelText('From')).toHaveDisplayValue('Laboe');
    });

    it('keeps a typed departure when the boat changes', async () => {
      await openNewTrip(FLEET);
      await fillTextField('From', 'Strande');
      await chooseOption('Kittiwake');

      expect(screen.getByLabelText('From')).toHaveDisplayValue('Strande');
    });

    it('stores a reading for each of twin engines', async () => {
      const services = await openNewTrip(FLEET);
      await chooseOption('Kittiwake');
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
      await chooseOption('Sea Lark');
      await fillTextField(/^Engine hours/, '1,2,3');
      await chooseOption('Kittiwake');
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

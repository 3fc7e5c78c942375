import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {
  chooseDialogAction,
  chooseOption,
  fillDateField,
  fillTextField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildReading,
  buildReminder,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {generateId} from '../../dev/fakes/generate-id';

type Records = TestAccountOptions['records'];

const HOURS_FIELD = 'Engine hours · Yanmar 3YM30';
const NEW_METER_ENGINE = buildEngine({
  hours: 900,
  meterReplacements: [{date: '2027-06-05', offsetHours: 900}],
});

function renderHome(records: Records) {
  return renderApp({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine({hours: 100})],
      ...records,
    },
  });
}

async function renderNewEngine(records?: Records) {
  const services = await renderHome(records);
  await openBoatDetail();
  await pressButton('Add engine');
  return services;
}

async function renderEngineEdit(records?: Records) {
  const services = await renderHome(records);
  await openBoatDetail();
  await pressButton(/^Yanmar 3YM30/);
  return services;
}

async function renderUpdateHours(records?: Records) {
  const services = await renderHome(records);
  await pressButton('Update hours');
  return services;
}

describe('Engine edit', () => {
  it('adds an engine', async () => {
    await renderNewEngine({engine: []});

    await fillTextField('Make', 'Yamaha');
    await fillTextField('Power (hp)', '9,9');
    await chooseOption('Petrol');
    await fillTextField('Engine hours', '1,262.4');
    await pressButton('Save');

    expect(screen.getByRole('button', {name: /^Yamaha/})).toHaveTextContent(
      /Petrol · 9.9 hp.*1,262.4 h/,
    );
  });

  it('asks for a position when a twin would have the same name', async () => {
    await renderNewEngine();

    await pressButton('Save');

    expect(
      screen.getByText(/^Give each engine its own position/),
    ).toBeVisible();
  });

  it('changes only the edited field', async () => {
    const engine = buildEngine({hours: 1262.4, horsepower: 1200});
    const services = await renderEngineEdit({engine: [engine]});

    await fillTextField('Serial number', 'E12345');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {...engine, serialNo: 'E12345'},
    ]);
  });

  it('names the hours-only reminders before a deletion', async () => {
    const services = await renderEngineEdit({
      reminder: [
        buildReminder({
          title: 'Valve clearance',
          engineId: ENGINE_ID,
          dueDate: null,
          dueHours: 500,
        }),
        buildReminder({
          title: 'Oil change',
          engineId: ENGINE_ID,
          dueHours: 250,
        }),
      ],
    });

    await pressButton('Delete engine');

    expect(services.dialogs.getOpenDialog()?.message).toMatch(
      /is deleted too:\nValve clearance$/,
    );
  });

  it('deletes the engine without its services', async () => {
    const services = await renderEngineEdit({
      service: [buildService({engineId: ENGINE_ID, engineHours: 120})],
    });

    await pressButton('Delete engine');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'engine')).toEqual([]);
    expect(listStoredRecords(services, 'service')).toMatchObject([
      {engineHours: 120},
    ]);
  });
});

describe('readings', () => {
  const typo = buildReading({hours: 1250});

  it("corrects the engine's hours with a reading", async () => {
    await renderEngineEdit({engineHoursReading: [typo]});

    await pressButton(/^14 Jun 2027/);
    await fillTextField(HOURS_FIELD, '125');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(screen.getByText('125.0 h')).toBeVisible();
  });

  it('keeps a corrected first reading when Engine edit is saved afterwards', async () => {
    const services = await renderEngineEdit();

    await pressButton(/^1 Jun 2027/);
    await fillTextField(HOURS_FIELD, '10');
    await pressButton('Save');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([{hours: 10}]);
  });

  it('deletes a reading', async () => {
    const services = await renderEngineEdit({engineHoursReading: [typo]});

    await pressButton(/^14 Jun 2027/);
    await pressButton('Delete reading');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'engineHoursReading')).toEqual([]);
  });

  it('opens the trip that holds a reading', async () => {
    await renderEngineEdit({
      trip: [
        buildTrip({
          toName: 'Marstal',
          engineHours: [{engineId: ENGINE_ID, hours: 104}],
        }),
      ],
    });

    await pressButton(/^11 Jun 2027/);

    expect(screen.getByDisplayValue('Marstal')).toBeVisible();
  });

  it('points out a highest reading that is not the latest', async () => {
    await renderEngineEdit({
      engineHoursReading: [buildReading({date: '2027-03-01', hours: 950})],
    });

    expect(screen.getByText(/but a later one is lower/)).toBeVisible();
  });

  it('renders only the visible part of 2,000 readings', async () => {
    await renderEngineEdit({
      engineHoursReading: Array.from({length: 1999}, (_, index) =>
        buildReading({hours: 101 + index}),
      ),
    });

    await pressButton('Show all 2,000 readings');

    expect(screen.getAllByText('Meter reading').length).toBeLessThan(100);
  });
});

describe('Update hours', () => {
  it('saves from Home in two taps', async () => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD, '112.5');
    await pressButton('Save');

    expect(screen.getByText('112.5 h')).toBeVisible();
  });

  it('focuses the field', async () => {
    await renderUpdateHours();

    expect(screen.getByLabelText(HOURS_FIELD)).toHaveProp('autoFocus', true);
  });

  it('shows the previous reading', async () => {
    await renderUpdateHours();

    expect(
      screen.getByText('Previous reading: 100.0 h on 1 Jun'),
    ).toBeVisible();
  });

  it('warns about lower hours', async () => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD, '99.9');

    expect(
      screen.getByText('Hours lower than recorded (100.0 h)'),
    ).toBeVisible();
  });

  it('saves lower hours', async () => {
    const services = await renderUpdateHours();

    await fillTextField(HOURS_FIELD, '99.9');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toMatchObject([
      {hours: 99.9},
    ]);
  });

  it.each([
    ['', 'Enter the hours on the meter.'],
    ['120.25', 'Use at most 1 decimal place.'],
    ['12o', 'Enter a number.'],
  ])('refuses "%s"', async (text, expectedError) => {
    await renderUpdateHours();

    await fillTextField(HOURS_FIELD, text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeVisible();
  });

  it('refuses a future date', async () => {
    await renderUpdateHours();

    await fillDateField('Date', '2027-06-15');
    await pressButton('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeVisible();
  });

  it('saves no reading for an engine that is left blank', async () => {
    const starboardEngine = buildEngine({
      id: generateId(),
      position: 'Starboard',
    });
    const services = await renderUpdateHours({
      engine: [buildEngine({position: 'Port'}), starboardEngine],
    });

    await fillTextField('Engine hours · Starboard', '498.7');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toMatchObject([
      {engineId: starboardEngine.id, hours: 498.7},
    ]);
  });

  it('saves one reading when a failed write is retried', async () => {
    const services = await renderUpdateHours();
    await fillTextField(HOURS_FIELD, '120');
    services.storage.setWriteFailure(true);
    await pressButton('Save');

    services.storage.setWriteFailure(false);
    await pressButton('Save');

    expect(listStoredRecords(services, 'engineHoursReading')).toHaveLength(1);
  });
});

describe('Meter replaced', () => {
  it("stores the old meter's hours as the offset", async () => {
    const services = await renderEngineEdit();

    await pressButton(/^Meter replaced/);
    await fillTextField('Old meter’s last reading', '900');
    await pressButton('Save');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {meterReplacements: [{date: '2027-06-14', offsetHours: 900}]},
    ]);
  });

  it('adds the offset to a later reading', async () => {
    await renderUpdateHours({engine: [NEW_METER_ENGINE]});

    await fillTextField(HOURS_FIELD, '30');
    await pressButton('Save');

    expect(screen.getByText('930.0 h')).toBeVisible();
  });

  it('counts a reminder down from lifetime hours', async () => {
    await renderUpdateHours({
      engine: [NEW_METER_ENGINE],
      reminder: [
        buildReminder({engineId: ENGINE_ID, dueDate: null, dueHours: 950}),
      ],
    });

    await fillTextField(HOURS_FIELD, '30');
    await pressButton('Save');

    expect(screen.getByText(/in 20 h/)).toBeVisible();
  });

  it('can be undone', async () => {
    const services = await renderEngineEdit({engine: [NEW_METER_ENGINE]});

    await pressButton('Undo');
    await chooseDialogAction(services, 'Undo');

    expect(listStoredRecords(services, 'engine')).toMatchObject([
      {meterReplacements: []},
    ]);
  });
});

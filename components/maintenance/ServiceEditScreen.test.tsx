import {screen} from '@testing-library/react-native';
import {SERVICE_RECORDS} from '../../__tests__/support/expense-fixtures';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {openService} from '../../__tests__/support/maintenance-interactions';
import {
  buildBoat,
  buildEngine,
  buildOtherBoat,
  buildReminder,
  buildService,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {
  TEST_EMAIL,
  type TestAccountOptions,
} from '../../__tests__/support/test-account';
import {buildFileBytes, type FakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';
import {isReminderOpen} from '../../models/maintenance/reminder-state';
import {SYNC_DELAY_MS} from '../../store/sync/sync-task';

const oilChange = buildReminder({
  engineId: ENGINE_ID,
  dueDate: '2027-10-15',
  dueHours: 95,
  repeatMonths: 12,
  repeatHours: 150,
});
let services: FakeServices;

async function renderBoat(records: TestAccountOptions['records'] = {}) {
  services = await renderApp({
    records: {
      boat: [buildBoat()],
      engine: [buildEngine()],
      reminder: [oilChange],
      ...records,
    },
  });
}

function listOpenReminders() {
  return listStoredRecords(services, 'reminder').filter(isReminderOpen);
}

describe('Done on Home', () => {
  beforeEach(async () => {
    await renderBoat();
    await pressButton(/^Done: Oil change/);
  });

  it('logs a routine service at the current hours with one more tap', async () => {
    await pressButton('Save');

    expect(listStoredRecords(services, 'service')).toMatchObject([
      {
        title: 'Oil change',
        kind: 'routine',
        date: '2027-06-14',
        engineHours: 100,
        reminderId: oilChange.id,
      },
    ]);
  });

  it('previews the successor from the typed hours', async () => {
    await fillTextField(/^Engine hours/, '110.5');

    expect(
      screen.getByText('Next due 15 Oct 2028 or at 260.5 h'),
    ).toBeVisible();
  });

  it('counts the successor from the service date on request', async () => {
    await pressButton('Count from service date');
    await pressButton('Save');

    expect(listOpenReminders()).toMatchObject([
      {dueDate: '2028-06-14', dueHours: 250},
    ]);
  });

  it('requires the hours of a reminder that repeats by hours', async () => {
    await fillTextField(/^Engine hours/, '');
    await pressButton('Save');

    expect(
      screen.getByText(
        'Enter the hours, so that the next reminder can be set.',
      ),
    ).toBeVisible();
  });

  it('saves hours that are lower than recorded', async () => {
    await fillTextField(/^Engine hours/, '98');
    await pressButton('Save');

    expect(listStoredRecords(services, 'service')).toMatchObject([
      {engineHours: 98},
    ]);
  });
});

it('previews the successor as a replaced meter will show it', async () => {
  const meterReplacements = [{date: '2027-01-01', offsetHours: 900}];
  await renderBoat({engine: [buildEngine({hours: 930, meterReplacements})]});

  await pressButton(/^Done: Oil change/);

  expect(screen.getByText('Next due 15 Oct 2028 or at 180 h')).toBeVisible();
});

describe('Also done', () => {
  beforeEach(async () => {
    const otherBoat = buildOtherBoat();
    const otherEngine = buildEngine({id: generateId(), position: 'Starboard'});
    await renderBoat({
      boat: [buildBoat(), otherBoat],
      engine: [buildEngine(), otherEngine],
      reminder: [
        oilChange,
        buildReminder({title: 'Antifouling'}),
        buildReminder({title: 'Impeller', engineId: ENGINE_ID}),
        buildReminder({title: 'Other engine', engineId: otherEngine.id}),
        buildReminder({title: 'Other boat', boatId: otherBoat.id}),
      ],
    });
  });

  function listCompletedTitles() {
    return listStoredRecords(services, 'reminder')
      .filter(reminder => !isReminderOpen(reminder))
      .map(({title}) => title)
      .sort();
  }

  it('offers the reminders of the same engine, then those of the whole boat', async () => {
    await pressButton(/^Done: Oil change/);

    expect(
      screen
        .getAllByRole('checkbox')
        .map(({props}) => props.accessibilityLabel),
    ).toEqual(['Impeller', 'Antifouling']);
  });

  it('completes the ticked reminders', async () => {
    await pressButton(/^Done: Oil change/);
    await pressControl('checkbox', 'Impeller');

    await pressButton('Save');

    expect(listCompletedTitles()).toEqual(['Impeller', 'Oil change']);
  });

  it('adds one expense for several reminders', async () => {
    await pressButton(/^Done: Oil change/);
    await pressControl('checkbox', 'Impeller');
    await fillTextField('Cost', '300');

    await pressButton('Save');

    expect(listStoredRecords(services, 'expense')).toMatchObject([
      {amountCents: 30000, category: 'maintenance'},
    ]);
  });

  it('still completes the main reminder after an engine is chosen', async () => {
    await pressButton(/^Done: Antifouling/);
    await openPickerField('Engine');
    await chooseOption('Starboard');

    await pressButton('Save');

    expect(listCompletedTitles()).toEqual(['Antifouling']);
  });

  it('unticks its reminders when the boat changes', async () => {
    await pressButton('Log service');
    await fillTextField('Title', 'Yard visit');
    await chooseOption('Sea Lark');
    await pressControl('checkbox', 'Antifouling');

    await chooseOption('Kittiwake');
    await pressButton('Save');

    expect(listCompletedTitles()).toEqual([]);
  });
});

describe('Log service', () => {
  beforeEach(async () => {
    await renderBoat();
    await pressButton('Log service');
    await fillTextField('Title', 'Water pump');
  });

  it('shows no expense toggle for a cost of 0', async () => {
    await fillTextField('Cost', '0');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('saves a cost of 0 without an expense', async () => {
    await fillTextField('Cost', '0');
    await pressButton('Save');

    expect(listStoredRecords(services, 'service')).toMatchObject([
      {costCents: 0, expenseId: null},
    ]);
  });

  it('adds no expense when the toggle is turned off', async () => {
    await fillTextField('Cost', '240');
    await pressControl('switch', 'Also add as expense');
    await pressButton('Save');

    expect(listStoredRecords(services, 'service')).toMatchObject([
      {costCents: 24000, expenseId: null},
    ]);
  });

  it('previews the successor of a ticked reminder from the service date on request', async () => {
    await pressControl('checkbox', 'Oil change');

    await pressButton('Count from service date');

    expect(screen.getByText('Next due 14 Jun 2028 or at 250 h')).toBeVisible();
  });

  describe('with a receipt', () => {
    beforeEach(async () => {
      services.pickers.queueFiles([
        {fileName: 'Invoice.pdf', bytes: buildFileBytes('application/pdf')},
      ]);
      await pressButton('Add receipt');
      await chooseDialogAction(services, 'Choose a file');
      await pressButton('Save');
      await performAction(() => services.clock.advanceBy(SYNC_DELAY_MS));
    });

    it('uploads the file', () => {
      expect(services.server.listFiles(TEST_EMAIL)).toHaveLength(1);
    });

    it('removes the file from the phone and the server with the service', async () => {
      await openService('Water pump');
      await pressButton('Delete service');
      await chooseDialogAction(services, 'Delete');
      await performAction(() => services.clock.advanceBy(SYNC_DELAY_MS));

      expect(services.fileStorage.listStoredFiles()).toEqual([]);
      expect(services.server.listFiles(TEST_EMAIL)).toEqual([]);
    });
  });
});

it('keeps the hours of a service whose engine was deleted', async () => {
  await renderBoat({
    engine: [],
    service: [buildService({engineId: ENGINE_ID, engineHours: 412})],
  });
  await openService('Water pump');

  await fillTextField('Notes', 'New seal');
  await pressButton('Save');

  expect(listStoredRecords(services, 'service')).toMatchObject([
    {notes: 'New seal', engineHours: 412},
  ]);
});

it('warns that clearing the cost deletes the expense', async () => {
  await renderBoat(SERVICE_RECORDS);
  await openService('Water pump');

  await fillTextField('Cost', '');

  expect(
    screen.getByText(/^Saving will delete the linked expense/),
  ).toBeVisible();
});

it('requires no hours for a service that has moved off the engine of its reminder', async () => {
  const otherEngine = buildEngine({id: generateId(), position: 'Starboard'});
  await renderBoat({
    engine: [buildEngine(), otherEngine],
    service: [
      buildService({reminderId: oilChange.id, engineId: otherEngine.id}),
    ],
  });
  await openService('Water pump');

  await fillTextField('Notes', 'New seal');
  await pressButton('Save');

  expect(listStoredRecords(services, 'service')).toMatchObject([
    {notes: 'New seal', engineHours: null},
  ]);
});

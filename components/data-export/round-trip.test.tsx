import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {unzipSharedFile} from '../../__tests__/support/export-account';
import {
  chooseDialogAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildExpense,
  buildOtherBoat,
  buildReminder,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp, terminateApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';

const OTHER_BOAT = buildOtherBoat();
const STARBOARD_ENGINE_ID = generateId();
const FLEET = {
  boat: [buildBoat(), OTHER_BOAT],
  engine: [
    buildEngine({
      position: 'Port',
      meterReplacements: [{date: '2026-01-01', offsetHours: 400}],
    }),
    buildEngine({id: STARBOARD_ENGINE_ID, position: 'Starboard'}),
  ],
};

/** Exports on a German phone, whose delimiter and decimal mark differ from the importing phone's. */
async function exportAccount(records: TestAccountOptions['records']) {
  const services = createFakeServices({locale: {formatTag: 'de-DE'}});
  await renderApp({services, records: {...FLEET, ...records}});
  await pressButton('Settings');
  await pressButton(/^Export everything/);
  await pressButton('Create ZIP file');
  await pressButton('Share ZIP file');
  await terminateApp();
  return unzipSharedFile(services);
}

async function previewImport(services: FakeServices, bytes: Uint8Array) {
  services.pickers.queueFiles([{fileName: 'Export.csv', bytes}]);
  await openBoatDetail();
  await pressButton(/^Import a spreadsheet/);
  await pressButton('Choose a file');
  await pressButton('Continue');
  await pressButton('Continue');
}

it.each([
  {
    type: 'service',
    path: 'Services.csv',
    record: buildService({
      title: '=Pump; "raw water"',
      kind: 'inspection',
      engineId: ENGINE_ID,
      engineHours: 1262.4,
      costCents: 123_450,
      currency: 'DKK',
      notes: 'Impeller, seal\nÆrøskøbing yard',
    }),
  },
  {
    type: 'expense',
    path: 'Expenses.csv',
    record: buildExpense({
      boatId: OTHER_BOAT.id,
      category: 'mooring',
      amountCents: 125_000,
      notes: '+ electricity',
    }),
  },
  {
    type: 'trip',
    path: 'Trips.csv',
    record: buildTrip({
      endAt: '2027-06-11T16:10:00+02:00',
      startLat: 54.323,
      startLng: -10.1394,
      fuelUsed: 37.8541,
      engineHours: [
        {engineId: ENGINE_ID, hours: 510.2},
        {engineId: STARBOARD_ENGINE_ID, hours: 498.7},
      ],
    }),
  },
  {
    type: 'reminder',
    path: 'Reminders.csv',
    record: buildReminder({
      engineId: STARBOARD_ENGINE_ID,
      dueHours: 650,
      repeatMonths: 12,
      repeatHours: 150,
      leadDays: 14,
    }),
  },
] as const)(
  'imports $path on another phone as an equal record',
  async ({type, path, record}) => {
    const files = await exportAccount({[type]: [record]});
    const services = await renderApp({records: FLEET});

    await previewImport(services, files[path]);
    await pressButton('Import 1 row');
    if (type === 'service') {
      await chooseDialogAction(services, 'Don’t add');
    }

    expect(listStoredRecords(services, type)).toEqual([
      {
        ...record,
        id: expect.any(String),
        ...('createdAt' in record && {createdAt: expect.any(String)}),
      },
    ]);
  },
);

it('recognises an exported linked expense in the account that it came from', async () => {
  const service = buildService({costCents: 5000, expenseId: generateId()});
  const expense = buildExpense({
    id: service.expenseId!,
    category: 'repair',
    sourceType: 'service',
    sourceId: service.id,
  });
  const records = {...FLEET, service: [service], expense: [expense]};
  const files = await exportAccount(records);

  await previewImport(await renderApp({records}), files['Expenses.csv']);

  expect(screen.getByText(/1 already in Hullkeep/)).toBeOnTheScreen();
});

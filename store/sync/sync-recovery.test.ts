import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildService,
} from '../../__tests__/support/record-builders';
import {
  launchDevicePair,
  syncInOrder,
} from '../../__tests__/support/sync-device';
import {attachReceipt} from '../../__tests__/support/sync-files';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {upsertRecord} from '../../models/record-changes';
import {selectHasUnsyncedData} from './sync-selectors';

const service = buildService();
const expense = buildExpense();

async function launchDevices() {
  const devices = await launchDevicePair({
    boat: [buildBoat()],
    service: [service],
  });
  return {...devices, backup: devices.server.createBackup(TEST_EMAIL)};
}

describe('after the server is restored from a backup', () => {
  it('gets back a record that was created since', async () => {
    const {phone, tablet, server, backup} = await launchDevices();
    await phone.saveChanges(upsertRecord('expense', expense));
    await phone.runSync();

    server.restoreBackup(backup);
    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('expense')).toEqual([expense]);
  });

  it('gets back a file that was uploaded since', async () => {
    const {phone, server, backup} = await launchDevices();
    const receipt = await attachReceipt(phone, service);
    await syncInOrder(phone, phone);

    server.restoreBackup(backup);
    await phone.runSync();

    expect(server.listFiles(TEST_EMAIL)).toMatchObject([{id: receipt.id}]);
  });

  it('does not write the records that the backup has', async () => {
    const {phone, server, backup} = await launchDevices();

    server.restoreBackup(backup);
    await phone.runSync();

    expect(server.listRecords(TEST_EMAIL)).toMatchObject([
      {revision: 1},
      {revision: 2},
    ]);
    expect(selectHasUnsyncedData(phone.store.getState())).toBe(false);
  });

  it('keeps the latest edit when a device with an earlier one syncs last', async () => {
    const {phone, tablet, server, backup} = await launchDevices();
    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await syncInOrder(phone, tablet);
    await phone.editRecord('boat', BOAT_ID, {name: 'Petrel'});
    await phone.runSync();

    server.restoreBackup(backup);
    await syncInOrder(phone, tablet, phone);

    expect(phone.getRecord('boat', BOAT_ID)?.name).toBe('Petrel');
  });

  it('gets back the records of a device that missed two restores', async () => {
    const {phone, tablet, server, backup} = await launchDevices();
    await phone.saveChanges(upsertRecord('expense', expense));
    await phone.runSync();
    server.restoreBackup(backup);
    await tablet.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await tablet.runSync();

    server.restoreBackup(server.createBackup(TEST_EMAIL));
    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('expense')).toEqual([expense]);
  });

  it('completes a push that the restore interrupted', async () => {
    const {phone, tablet, server, backup} = await launchDevices();
    await phone.saveChanges(upsertRecord('expense', expense));

    await phone.runSync({beforeRequest: () => server.restoreBackup(backup)});
    await tablet.runSync();

    expect(tablet.listRecords('expense')).toEqual([expense]);
  });
});

it('uploads the kept records when the address signs in with a new user ID', async () => {
  const {phone, tablet, server} = await launchDevices();
  tablet.services.connectivity.setOnline(true);
  await tablet.sessionManager.deleteAccount();

  await phone.sessionManager.signIn(server.createSession(TEST_EMAIL), 'keep');
  await phone.runSync();

  expect(server.listRecords(TEST_EMAIL)).toMatchObject([
    {data: buildBoat()},
    {data: service},
  ]);
});

describe('while storage refuses writes', () => {
  it('pushes nothing that a restart would undo', async () => {
    const {phone, tablet} = await launchDevices();
    phone.services.storage.setWriteFailure(true);
    await expect(
      phone.saveChanges(upsertRecord('expense', expense)),
    ).rejects.toThrow();

    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('expense')).toEqual([]);
  });

  it('pulls the unstored page again after a restart', async () => {
    const {phone, tablet} = await launchDevices();
    await tablet.saveChanges(upsertRecord('expense', expense));
    phone.services.storage.setWriteFailure(true);
    await syncInOrder(tablet, phone);

    await phone.restartApp();
    phone.services.storage.setWriteFailure(false);
    await phone.runSync();

    expect(phone.listRecords('expense')).toEqual([expense]);
  });
});

describe('a second account that signs in during a sync', () => {
  const OTHER_EMAIL = 'mate@example.com';

  it('gets none of the records that are still to be pushed', async () => {
    const {phone, server} = await launchDevices();
    const expenses = Array.from({length: 200}, () => buildExpense());
    await phone.saveChanges(
      ...expenses.map(record => upsertRecord('expense', record)),
    );

    await phone.runSync({
      afterResponse: () =>
        phone.sessionManager.signIn(server.createSession(OTHER_EMAIL)),
    });

    expect(server.listRecords(TEST_EMAIL).length).toBeLessThan(200);
    expect(server.listRecords(OTHER_EMAIL)).toEqual([]);
  });

  it('gets none of the records of a late page', async () => {
    const {phone, tablet, server} = await launchDevices();
    await tablet.saveChanges(upsertRecord('expense', expense));
    await tablet.runSync();
    server.setResponseDelay(1000);
    phone.services.connectivity.setOnline(true);
    await flushPromises();
    server.setResponseDelay(0);

    await phone.sessionManager.signIn(server.createSession(OTHER_EMAIL));
    phone.services.clock.advanceBy(1000);
    await phone.runSync();

    expect(phone.listRecords('expense')).toEqual([]);
  });
});

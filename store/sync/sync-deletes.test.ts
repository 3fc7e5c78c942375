import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildService,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {
  dropConnection,
  launchDevicePair,
  syncInOrder,
  type SyncDevice,
} from '../../__tests__/support/sync-device';
import {attachReceipt, moveService} from '../../__tests__/support/sync-files';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {removeRecord, upsertRecord} from '../../models/record-changes';

const otherBoat = buildOtherBoat();
const expense = buildExpense();
const service = buildService({expenseId: expense.id});

function launchDevices() {
  return launchDevicePair({
    boat: [buildBoat(), otherBoat],
    service: [service],
    expense: [expense],
  });
}

async function launchDevicesWithReceipt() {
  const devices = await launchDevices();
  const receipt = await attachReceipt(devices.phone, service);
  // The second sync pushes the key that the upload returned.
  await syncInOrder(devices.phone, devices.phone, devices.tablet);
  return {...devices, receipt};
}

describe('a boat deleted while another device adds to it', () => {
  it.each(['before', 'after'])(
    'takes a record that syncs %s the delete with it',
    async order => {
      const {phone, tablet} = await launchDevices();
      const [first, second] =
        order === 'before' ? [tablet, phone] : [phone, tablet];

      await phone.deleteBoat(BOAT_ID);
      await tablet.saveChanges(upsertRecord('trip', buildTrip()));
      await syncInOrder(first, second, first);

      expect(phone.listRecords('trip')).toEqual([]);
      expect(tablet.listRecords('trip')).toEqual([]);
      expect(tablet.listRecords('boat')).toEqual([otherBoat]);
    },
  );

  it('does not fail the sync when the added records fill many pushes', async () => {
    const {phone, tablet} = await launchDevices();
    const trips = Array.from({length: 400}, () => buildTrip());

    await phone.deleteBoat(BOAT_ID);
    await tablet.saveChanges(...trips.map(trip => upsertRecord('trip', trip)));
    await syncInOrder(phone, tablet);

    expect(tablet.services.crashReports.listReports()).toEqual([]);
  });
});

describe('a service and its receipt moved off a boat', () => {
  function expectMovedService(device: SyncDevice) {
    const moved = [{boatId: otherBoat.id}];
    expect(device.listRecords('service')).toMatchObject(moved);
    expect(device.listRecords('attachment')).toMatchObject(moved);
    expect(device.services.server.listFiles(TEST_EMAIL)).toHaveLength(1);
  }

  it('survive when the same device then deletes the boat', async () => {
    const {phone, tablet} = await launchDevicesWithReceipt();

    await moveService(tablet, service, otherBoat.id);
    await tablet.deleteBoat(BOAT_ID);
    await syncInOrder(tablet, phone);

    expectMovedService(phone);
  });

  it('survive when another device deletes the boat without knowing of the move', async () => {
    const {phone, tablet} = await launchDevicesWithReceipt();

    await moveService(phone, service, otherBoat.id);
    await tablet.deleteBoat(BOAT_ID);
    await syncInOrder(phone, tablet);

    expectMovedService(tablet);
  });

  it('survive when the delete reaches the server before the move', async () => {
    const {phone, tablet} = await launchDevicesWithReceipt();

    await moveService(phone, service, otherBoat.id);
    await tablet.deleteBoat(BOAT_ID);
    await syncInOrder(tablet, phone, tablet);

    expectMovedService(tablet);
  });

  it('survive when the response to that late move is lost', async () => {
    const {phone, tablet} = await launchDevicesWithReceipt();
    await moveService(phone, service, otherBoat.id);
    await tablet.deleteBoat(BOAT_ID);
    await tablet.runSync();

    await phone.runSync({afterResponse: dropConnection});
    await syncInOrder(phone, tablet);

    expectMovedService(tablet);
  });

  it('are deleted with their new boat before the move has synced', async () => {
    const {phone, tablet} = await launchDevicesWithReceipt();

    await moveService(phone, service, otherBoat.id);
    await phone.deleteBoat(otherBoat.id);
    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('service')).toEqual([]);
  });
});

describe('a file deleted offline', () => {
  it('is removed from the server at the next sync', async () => {
    const {tablet, server, receipt} = await launchDevicesWithReceipt();
    await tablet.saveChanges(removeRecord('attachment', receipt.id));
    await tablet.restartApp();
    expect(server.listFiles(TEST_EMAIL)).toHaveLength(1);

    await tablet.runSync();

    expect(server.listFiles(TEST_EMAIL)).toEqual([]);
  });

  it('is removed from the other device', async () => {
    const {phone, tablet, receipt} = await launchDevicesWithReceipt();

    await tablet.saveChanges(removeRecord('attachment', receipt.id));
    await syncInOrder(tablet, phone);

    expect(phone.services.fileStorage.listStoredFiles()).toEqual([]);
  });
});

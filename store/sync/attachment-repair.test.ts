import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildService,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {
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

/** Syncs, and goes offline after a page that is not the last. */
async function pullFirstPage(device: SyncDevice) {
  const {connectivity, httpClient} = device.services;
  const interceptorId = httpClient.interceptors.response.use(response => {
    if (response.data?.hasMore) {
      connectivity.setOnline(false);
    }
    return response;
  });
  await device.runSync();
  httpClient.interceptors.response.eject(interceptorId);
}

describe('a receipt added to a service on one device', () => {
  it('is deleted when another device has deleted the service and its expense', async () => {
    const {phone, tablet, server} = await launchDevices();

    await attachReceipt(phone, service);
    await tablet.saveChanges(
      removeRecord('service', service.id),
      removeRecord('expense', expense.id),
    );
    await syncInOrder(phone, tablet, phone, tablet);

    expect(tablet.listRecords('attachment')).toEqual([]);
    expect(server.listFiles(TEST_EMAIL)).toEqual([]);
  });

  it('passes to the expense that another device has kept', async () => {
    const {phone, tablet} = await launchDevices();

    await attachReceipt(phone, service);
    await tablet.saveChanges(removeRecord('service', service.id));
    await syncInOrder(tablet, phone, tablet);

    expect(tablet.listRecords('attachment')).toMatchObject([
      {ownerType: 'expense', ownerId: expense.id},
    ]);
  });

  it('passes to the kept expense without a further sync of its device', async () => {
    const {phone, tablet} = await launchDevices();

    await attachReceipt(phone, service);
    await tablet.saveChanges(removeRecord('service', service.id));
    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('attachment')).toMatchObject([
      {ownerType: 'expense', ownerId: expense.id},
    ]);
  });

  it('passes to the kept expense when the pull is interrupted after the delete', async () => {
    const {phone, tablet} = await launchDevices();
    const trips = Array.from({length: 130}, () => buildTrip());
    await attachReceipt(phone, service);
    await tablet.saveChanges(removeRecord('service', service.id));
    await tablet.runSync();
    await tablet.saveChanges(...trips.map(trip => upsertRecord('trip', trip)));
    await tablet.runSync();

    await pullFirstPage(phone);
    await phone.restartApp();
    await phone.runSync();

    expect(phone.listRecords('attachment')).toMatchObject([
      {ownerType: 'expense', ownerId: expense.id},
    ]);
  });

  it.each(['before', 'after'])(
    'follows a move on another device that syncs %s it',
    async order => {
      const {phone, tablet} = await launchDevices();
      const [first, second] =
        order === 'before' ? [tablet, phone] : [phone, tablet];

      await attachReceipt(phone, service);
      await moveService(tablet, service, otherBoat.id);
      await syncInOrder(first, second, first);

      expect(first.listRecords('attachment')).toMatchObject([
        {boatId: otherBoat.id},
      ]);
    },
  );

  it.each(['before', 'after'])(
    'follows a move off a boat whose delete syncs %s it',
    async order => {
      const {phone, tablet} = await launchDevices();
      const [first, second] =
        order === 'before' ? [tablet, phone] : [phone, tablet];

      await attachReceipt(phone, service);
      await moveService(tablet, service, otherBoat.id);
      await tablet.deleteBoat(BOAT_ID);
      await syncInOrder(first, second, first);

      expect(first.listRecords('attachment')).toMatchObject([
        {boatId: otherBoat.id},
      ]);
    },
  );

  it('follows a move that is pulled while storage refuses writes', async () => {
    const {phone, tablet} = await launchDevices();
    await attachReceipt(phone, service);
    await moveService(tablet, service, otherBoat.id);

    phone.services.storage.setWriteFailure(true);
    await syncInOrder(tablet, phone);
    phone.services.storage.setWriteFailure(false);
    await phone.runSync();

    expect(phone.listRecords('attachment')).toMatchObject([
      {boatId: otherBoat.id},
    ]);
  });

  it('is removed from another device that has deleted the boat', async () => {
    const {phone, tablet} = await launchDevices();

    await attachReceipt(phone, service);
    await tablet.deleteBoat(BOAT_ID);
    await syncInOrder(phone, tablet, tablet);

    expect(tablet.listRecords('attachment')).toEqual([]);
  });

  it('is kept by a device that does not have the service', async () => {
    const {phone, tablet, server} = await launchDevices();
    const rejectedService = buildService();
    server.setRejection(rejectedService.id, 'invalid_record');

    await phone.saveChanges(upsertRecord('service', rejectedService));
    await attachReceipt(phone, rejectedService);
    await syncInOrder(phone, tablet);

    expect(tablet.listRecords('attachment')).toHaveLength(1);
  });
});

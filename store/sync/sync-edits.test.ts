import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildReminder,
  buildService,
} from '../../__tests__/support/record-builders';
import {
  dropConnection,
  launchDevicePair,
  syncInOrder,
  type SyncDevice,
} from '../../__tests__/support/sync-device';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {
  buildCompletionChanges,
  buildReopenChanges,
  getSuccessorId,
} from '../../models/maintenance/reminder-completion';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import type {ServiceRecord} from '../../models/records';
import {selectRefusedItems, selectWaitingChangeCount} from './sync-selectors';

const boat = buildBoat();

describe('edits on two devices', () => {
  it('keeps both when they are to different fields', async () => {
    const {phone, tablet} = await launchDevicePair({boat: [boat]});

    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await tablet.editRecord('boat', BOAT_ID, {homePort: 'Kiel'});
    await syncInOrder(phone, tablet, phone);

    const expected = [buildBoat({name: 'Tern', homePort: 'Kiel'})];
    expect(phone.listRecords('boat')).toEqual(expected);
    expect(tablet.listRecords('boat')).toEqual(expected);
  });

  it('keeps the one that syncs last when they are to the same field', async () => {
    const {phone, tablet} = await launchDevicePair({boat: [boat]});

    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await tablet.editRecord('boat', BOAT_ID, {name: 'Petrel'});
    await syncInOrder(phone, tablet, phone);

    expect(phone.getRecord('boat', BOAT_ID)?.name).toBe('Petrel');
  });

  it.each(['before', 'after'])(
    'drops an edit that syncs %s a delete',
    async order => {
      const expense = buildExpense();
      const {phone, tablet} = await launchDevicePair({
        boat: [boat],
        expense: [expense],
      });
      const [first, second] =
        order === 'before' ? [phone, tablet] : [tablet, phone];

      await phone.editRecord('expense', expense.id, {notes: 'Diesel'});
      await tablet.saveChanges(removeRecord('expense', expense.id));
      await syncInOrder(first, second, first);

      expect(phone.listRecords('expense')).toEqual([]);
      expect(tablet.listRecords('expense')).toEqual([]);
    },
  );

  it('keeps a field that only a newer app version knows', async () => {
    const newerBoat = {...boat, callSign: 'DK2291'};
    const {phone, tablet} = await launchDevicePair({boat: [newerBoat]});

    await tablet.saveChanges(upsertRecord('boat', buildBoat({name: 'Tern'})));
    await syncInOrder(tablet, phone);

    expect(phone.listRecords('boat')).toEqual([{...newerBoat, name: 'Tern'}]);
  });
});

describe('a change during a push', () => {
  it('is pushed next when it is an edit', async () => {
    const {phone, tablet} = await launchDevicePair({boat: [boat]});
    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});

    await phone.runSync({
      afterResponse: () => phone.editRecord('boat', BOAT_ID, {name: 'Petrel'}),
    });
    await tablet.runSync();

    expect(tablet.getRecord('boat', BOAT_ID)?.name).toBe('Petrel');
  });

  it('is pushed next when it deletes the new record', async () => {
    const {phone, tablet} = await launchDevicePair({boat: [boat]});
    const expense = buildExpense();
    await phone.saveChanges(upsertRecord('expense', expense));

    await phone.runSync({
      afterResponse: () =>
        phone.saveChanges(removeRecord('expense', expense.id)),
    });
    await tablet.runSync();

    expect(tablet.listRecords('expense')).toEqual([]);
  });

  it('is merged in the same sync when it comes from another device', async () => {
    const {phone, tablet, server} = await launchDevicePair({boat: [boat]});
    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await tablet.editRecord('boat', BOAT_ID, {homePort: 'Kiel'});

    await phone.runSync({beforeRequest: () => tablet.runSync()});

    expect(server.listRecords(TEST_EMAIL)).toMatchObject([
      {data: {name: 'Tern', homePort: 'Kiel'}},
    ]);
  });
});

describe('after a lost response', () => {
  async function renameWithLostResponse() {
    const devices = await launchDevicePair({boat: [boat]});
    await devices.phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await devices.phone.runSync({afterResponse: dropConnection});
    return devices;
  }

  it('does not write the edit again', async () => {
    const {phone, server} = await renameWithLostResponse();

    await phone.runSync();

    expect(server.listRecords(TEST_EMAIL)).toMatchObject([{revision: 2}]);
    expect(selectWaitingChangeCount(phone.store.getState())).toBe(0);
  });

  it('keeps a further edit on the same device', async () => {
    const {phone, tablet} = await renameWithLostResponse();

    await phone.editRecord('boat', BOAT_ID, {name: 'Petrel'});
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord('boat', BOAT_ID)?.name).toBe('Petrel');
  });

  it.each([
    ['a new value', 'Petrel'],
    ['the original value', 'Sea Lark'],
  ])('keeps a later edit to %s on another device', async (_, name) => {
    const {phone, tablet} = await renameWithLostResponse();
    await tablet.runSync();

    await tablet.editRecord('boat', BOAT_ID, {name});
    await syncInOrder(tablet, phone);

    expect(phone.getRecord('boat', BOAT_ID)?.name).toBe(name);
  });
});

describe('one reminder completed on two devices', () => {
  const reminder = buildReminder({repeatMonths: 12});
  const successorId = getSuccessorId(reminder);

  async function completeReminder(device: SyncDevice) {
    const service = buildService({reminderId: reminder.id});
    await device.saveChanges(
      upsertRecord('service', service),
      ...buildCompletionChanges(reminder, service, {
        repeatOrigin: 'dueDate',
        createdAt: reminder.createdAt,
      }),
    );
    return service;
  }

  function reopenReminder(device: SyncDevice, service: ServiceRecord) {
    const successor = device.getRecord('reminder', successorId);
    return device.saveChanges(
      ...buildReopenChanges({reminder, successor}, service),
    );
  }

  async function completeOnBothDevices() {
    const {phone, tablet} = await launchDevicePair({
      boat: [boat],
      reminder: [reminder],
    });
    await completeReminder(tablet);
    return {phone, tablet, phoneService: await completeReminder(phone)};
  }

  function listOpenDueDates(device: SyncDevice) {
    return device
      .listRecords('reminder')
      .filter(({completedDate}) => completedDate === null)
      .map(({dueDate}) => dueDate);
  }

  it('gives one successor and both services', async () => {
    const {phone, tablet} = await completeOnBothDevices();

    await syncInOrder(phone, tablet, phone);

    expect(listOpenDueDates(phone)).toEqual(['2028-09-01']);
    expect(phone.listRecords('service')).toHaveLength(2);
  });

  it('keeps an edit to the successor that was created first', async () => {
    const {phone, tablet} = await completeOnBothDevices();

    await phone.editRecord('reminder', successorId, {dueDate: '2028-05-01'});
    await syncInOrder(phone, tablet);

    expect(listOpenDueDates(tablet)).toEqual(['2028-05-01']);
  });

  it('does not bring back a successor that was deleted', async () => {
    const {phone, tablet} = await completeOnBothDevices();

    await phone.saveChanges(removeRecord('reminder', successorId));
    await syncInOrder(phone, tablet);

    expect(listOpenDueDates(tablet)).toEqual([]);
  });

  it('leaves one open reminder when one completion is undone', async () => {
    const {phone, tablet, phoneService} = await completeOnBothDevices();

    await reopenReminder(phone, phoneService);
    await syncInOrder(phone, tablet);

    expect(listOpenDueDates(tablet)).toEqual(['2027-09-01']);
  });

  it.each(['before', 'after'])(
    'leaves it open when an undo syncs %s corrections of the other completion',
    async order => {
      const {phone, tablet, phoneService} = await completeOnBothDevices();
      const [first, second] =
        order === 'before' ? [phone, tablet] : [tablet, phone];

      await reopenReminder(phone, phoneService);
      for (const completedDate of ['2027-05-01', '2027-05-02']) {
        await tablet.editRecord('reminder', reminder.id, {completedDate});
      }
      await syncInOrder(first, second, first);

      expect(listOpenDueDates(phone)).toEqual(['2027-09-01']);
      expect(listOpenDueDates(tablet)).toEqual(['2027-09-01']);
    },
  );
});

describe('a rejected record', () => {
  const expense = buildExpense();

  async function syncRejectedExpense() {
    const devices = await launchDevicePair({boat: [boat]});
    devices.server.setRejection(expense.id, 'record_too_large');
    await devices.phone.saveChanges(upsertRecord('expense', expense));
    await devices.phone.runSync();
    return devices;
  }

  it('stays on the device with its reason', async () => {
    const {phone} = await syncRejectedExpense();

    await phone.restartApp();

    expect(selectRefusedItems(phone.store.getState())).toEqual([
      {type: 'expense', record: expense, reason: 'record_too_large'},
    ]);
  });

  it('does not hold back other changes', async () => {
    const {phone, tablet} = await syncRejectedExpense();

    await phone.editRecord('boat', BOAT_ID, {name: 'Tern'});
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord('boat', BOAT_ID)?.name).toBe('Tern');
  });

  it('is pushed again after an edit', async () => {
    const {phone, tablet, server} = await syncRejectedExpense();
    server.setRejection(expense.id, null);

    await phone.editRecord('expense', expense.id, {notes: 'Shorter'});
    await syncInOrder(phone, tablet);

    expect(tablet.getRecord('expense', expense.id)?.notes).toBe('Shorter');
  });
});

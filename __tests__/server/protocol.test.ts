import {removeRecord, upsertRecord} from '../../models/record-changes';
import {
  BOAT_ID,
  buildBoat,
  buildExpense,
  buildOtherBoat,
} from '../support/record-builders';
import {syncInOrder} from '../support/sync-device';
import {startTestServer, type TestServer} from './test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopProcess());

async function createAccountWithBoat() {
  const session = await server.createSession();
  const phone = await server.launchDevice(session);
  await phone.saveChanges(upsertRecord('boat', buildBoat()));
  await phone.runSync();
  return {session, phone};
}

describe('another user', () => {
  it('reads none of the records', async () => {
    await createAccountWithBoat();
    const otherPhone = await server.launchDevice(await server.createSession());

    await otherPhone.runSync();

    expect(otherPhone.store.getState().sync.restoreState).toBe('finished');
    expect(otherPhone.listRecords('boat')).toEqual([]);
  });

  it('changes nothing by writing the same ID', async () => {
    const {session} = await createAccountWithBoat();
    const {phone: otherPhone} = await createAccountWithBoat();
    const tablet = await server.launchDevice(session);

    await otherPhone.editRecord('boat', BOAT_ID, {name: 'Other'});
    await syncInOrder(otherPhone, tablet);

    expect(tablet.listRecords('boat')).toEqual([buildBoat()]);
  });

  it('deletes nothing by deleting the same ID', async () => {
    const {session} = await createAccountWithBoat();
    const {phone: otherPhone} = await createAccountWithBoat();
    const tablet = await server.launchDevice(session);

    await otherPhone.saveChanges(removeRecord('boat', BOAT_ID));
    await syncInOrder(otherPhone, tablet);

    expect(tablet.listRecords('boat')).toEqual([buildBoat()]);
  });
});

it('keeps a moved record whose old boat is deleted between the pull and the push', async () => {
  const {session, phone} = await createAccountWithBoat();
  const tablet = await server.launchDevice(session);
  const otherBoat = buildOtherBoat();
  const expense = buildExpense();
  await phone.saveChanges(
    upsertRecord('boat', otherBoat),
    upsertRecord('expense', expense),
  );
  await syncInOrder(phone, tablet);

  await phone.editRecord('expense', expense.id, {boatId: otherBoat.id});
  await tablet.deleteBoat(BOAT_ID);
  await phone.runSync({beforeRequest: () => tablet.runSync()});
  await tablet.runSync();

  expect(tablet.listRecords('expense')).toEqual([
    {...expense, boatId: otherBoat.id},
  ]);
});

it('refills a restored database with what was saved after its backup', async () => {
  const {session, phone} = await createAccountWithBoat();
  const dump = await server.dumpDatabase();
  const expense = buildExpense();
  await phone.editRecord('boat', BOAT_ID, {homePort: 'Kiel'});
  await phone.saveChanges(upsertRecord('expense', expense));
  await phone.runSync();

  await server.restoreDatabase(dump);
  const newPhone = await server.launchDevice(session);
  await newPhone.runSync();
  expect(newPhone.listRecords('expense')).toEqual([]);
  await syncInOrder(phone, newPhone);

  expect(newPhone.listRecords('boat')).toEqual([buildBoat({homePort: 'Kiel'})]);
  expect(newPhone.listRecords('expense')).toEqual([expense]);
});

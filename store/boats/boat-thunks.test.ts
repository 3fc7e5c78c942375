import {
  BOAT_ID,
  buildAttachment,
  buildBoat,
  buildDocument,
  buildEngine,
  buildExpense,
  buildOtherBoat,
  buildPhoto,
  buildReading,
  buildReminder,
  buildService,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  listStoredRecords,
  TEST_NAMESPACE,
} from '../../__tests__/support/stored-records';
import {openTestAccount} from '../../__tests__/support/test-account';
import {buildFileBytes} from '../../dev/fakes';
import {countLinkedRecords} from '../../models/boats/boat-deletion';
import {getLocalFilePath} from '../../models/local-file';
import {addLocalFile} from '../../models/record-changes';
import {RECORD_TYPES} from '../../models/records';
import {commitChanges} from '../records/commit-changes';
import {createBoatRecordQuery, deleteBoat} from './boat-thunks';

const photo = buildPhoto();
const service = buildService();
const document = buildDocument();
const records = {
  boat: [buildBoat()],
  engine: [buildEngine()],
  engineHoursReading: [buildReading()],
  reminder: [buildReminder(), buildReminder({completedDate: '2027-05-01'})],
  service: [service],
  trip: [buildTrip()],
  expense: [buildExpense()],
  document: [document],
  photo: [photo],
  attachment: [
    buildAttachment({ownerType: 'service', ownerId: service.id}),
    buildAttachment({ownerType: 'document', ownerId: document.id}),
  ],
};

describe('deleteBoat', () => {
  it('removes records of every type', async () => {
    const {store, services} = await openTestAccount({records});

    await store.dispatch(deleteBoat(BOAT_ID));

    expect(
      RECORD_TYPES.flatMap(type => listStoredRecords(services, type)),
    ).toEqual([]);
  });

  it("removes the boat's files", async () => {
    const {store, services} = await openTestAccount({
      records: {boat: [buildBoat()], photo: [photo]},
    });
    const {fileStorage} = services;
    const relativePath = getLocalFilePath(TEST_NAMESPACE, photo);
    await fileStorage.writeBytes(
      fileStorage.resolveUri(relativePath),
      buildFileBytes('image/jpeg'),
    );
    await store.dispatch(
      commitChanges([
        addLocalFile({id: photo.id, relativePath, uploadState: 'done'}),
      ]),
    );

    await store.dispatch(deleteBoat(BOAT_ID));
    await flushPromises();

    expect(fileStorage.listStoredFiles()).toEqual([]);
  });

  it("keeps another boat's records", async () => {
    const otherBoat = buildOtherBoat();
    const otherTrip = buildTrip({boatId: otherBoat.id});
    const {store, services} = await openTestAccount({
      records: {boat: [buildBoat(), otherBoat], trip: [buildTrip(), otherTrip]},
    });

    await store.dispatch(deleteBoat(BOAT_ID));

    expect(listStoredRecords(services, 'trip')).toEqual([otherTrip]);
  });
});

describe('countLinkedRecords', () => {
  async function getCounts() {
    const {store} = await openTestAccount({records});
    return countLinkedRecords(createBoatRecordQuery(store.getState(), BOAT_ID));
  }

  it('does not count completed reminders', async () => {
    expect(await getCounts()).toContainEqual({type: 'reminder', count: 1});
  });

  it('does not count document pages as receipts', async () => {
    expect(await getCounts()).toContainEqual({type: 'receipt', count: 1});
  });
});

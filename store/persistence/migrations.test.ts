import {flushPromises} from '../../__tests__/support/flush-promises';
import {
  getOpenSession,
  launchSession,
} from '../../__tests__/support/test-account';
import {buildFileBytes, createFakeServices} from '../../dev/fakes';
import {RECORD_TYPES, type RecordType} from '../../models/records';
import {getValue} from '../bucket-table';
import {selectRecords} from '../records/record-selectors';
import {PERSISTED_KEYS, rootReducer} from '../root-reducer';
import type {OpenSession} from '../session/session-manager';
import type {RootState} from '../store-types';
import version1Databases from './fixtures/version-1.json';

// A fixture holds raw values by database name and key. Never edit a released one.
describe('storage of version 1', () => {
  const BOAT_ID = 'b0a70000-0000-4000-8000-000000000001';
  const DELETED_EXPENSE_ID = '16000000-0000-4000-8000-000000000001';
  const PAGE_ID = '18000000-0000-4000-8000-000000000001';
  const PAGE_PATH = `files/2ea4bb15-1126-5ffb-a7da-5c4a1ef07c13-0/${PAGE_ID}.pdf`;
  const EXPECTED_FIELDS: Record<RecordType, object> = {
    boat: {name: 'Sea Lark', year: 2009, lengthM: 10.32},
    engine: {
      hours: 900,
      meterReplacements: [{date: '2027-04-01', offsetHours: 900}],
    },
    engineHoursReading: {date: '2027-06-12', hours: 930.5},
    reminder: {title: 'Oil change', dueDate: '2027-09-01', dueHours: 1050},
    service: {title: 'Water pump', costCents: 24_000, engineHours: 920},
    trip: {
      startAt: '2027-06-11T09:00:00+02:00',
      fuelUsed: 12.5,
      engineHours: [{hours: 926}],
    },
    expense: {amountCents: 24_000, currency: 'EUR', sourceType: 'service'},
    document: {expiryDate: '2028-03-31', attachmentId: PAGE_ID},
    photo: {storageKey: '19000000-0000-4000-8000-000000000001'},
    attachment: {fileName: 'Försäkring.pdf', storageKey: null},
  };

  let session: OpenSession;
  let state: RootState;

  beforeEach(async () => {
    const services = createFakeServices();
    const {connectivity, fileStorage, openStorage, tokenStorage} = services;
    for (const [databaseName, values] of Object.entries(version1Databases)) {
      await openStorage(databaseName).setMany(values);
    }
    await tokenStorage.writeToken('stored-token');
    fileStorage.writeBytes(
      fileStorage.resolveUri(PAGE_PATH),
      buildFileBytes('application/pdf'),
    );
    connectivity.setOnline(false);

    session = getOpenSession(await launchSession(services));
    await flushPromises();
    state = session.accountStore.store.getState();
  });

  it('opens signed in', () => {
    expect(session).toMatchObject({
      account: {email: 'skipper@example.com'},
      isSignInRequired: false,
    });
  });

  it.each(RECORD_TYPES)('keeps the %s record', type => {
    expect(selectRecords(state, type)).toMatchObject([EXPECTED_FIELDS[type]]);
  });

  it('keeps an edit pending', () => {
    expect(getValue(state.records.boat, BOAT_ID)).toMatchObject({
      data: {homePort: 'Sønderborg'},
      revision: 1,
      changedFields: ['homePort'],
    });
  });

  it('keeps a delete pending', () => {
    expect(getValue(state.records.expense, DELETED_EXPENSE_ID)).toMatchObject({
      revision: 8,
      isDeleted: true,
    });
  });

  it('keeps a local file queued for upload', () => {
    expect(getValue(state.localFiles, PAGE_ID)).toMatchObject({
      relativePath: PAGE_PATH,
      uploadState: 'queued',
    });
  });

  it('keeps the settings', () => {
    expect(state.settings).toMatchObject({
      account: {fuelUnit: 'L', lengthUnit: 'm', currency: 'DKK'},
      pendingFields: ['currency'],
      alerts: {maintenance: true, documents: false},
      selectedBoatId: BOAT_ID,
    });
  });

  it('keeps the sync cursor', () => {
    expect(state.sync).toMatchObject({
      syncEpoch: 'a16c6960-2680-48d5-9376-f500b6fa32a5',
      cursorRevision: 9,
    });
  });

  it.each(PERSISTED_KEYS)(
    'has every current field of the %s slice',
    sliceName => {
      const initialState = rootReducer(undefined, {type: 'initialize'});

      expect(Object.keys(state[sliceName]).sort()).toEqual(
        Object.keys(initialState[sliceName]).sort(),
      );
    },
  );
});

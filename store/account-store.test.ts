import {flushPromises} from '../__tests__/support/flush-promises';
import {
  BOAT_ID,
  buildBoat,
  buildExpense,
} from '../__tests__/support/record-builders';
import {
  listStoredRecords,
  TEST_NAMESPACE,
} from '../__tests__/support/stored-records';
import {
  createSignedInServices,
  TEST_EMAIL,
} from '../__tests__/support/test-account';
import type {FakeServices} from '../dev/fakes';
import {createAccount} from '../models/account';
import {upsertRecord} from '../models/record-changes';
import {createApiClient} from '../services/api-client';
import {openAccountStore} from './account-store';
import {createAppEnvironment} from './app-environment';
import {selectHasUnstoredChanges} from './device/device-slice';
import type {StorageSchema} from './persistence/migrations';
import {commitChanges} from './records/commit-changes';
import {selectRecord} from './records/record-selectors';

const BOAT_BUCKET_KEY = 'boat/48';
const EXPENSE = buildExpense({id: '01000000-0000-4000-8000-000000000000'});

let services: FakeServices;

beforeEach(async () => {
  // redux-persist writes from a timer, which the tests run to its end.
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  services = await createSignedInServices({records: {boat: [buildBoat()]}});
});

afterEach(() => jest.useRealTimers());

function openStore(schema?: StorageSchema) {
  const {token, user} = services.server.createSession(TEST_EMAIL);
  return openAccountStore({
    environment: createAppEnvironment(services),
    account: createAccount(user, 0),
    api: createApiClient(services, {
      getToken: async () => token,
      onUnauthorized: jest.fn(),
    }),
    isAuthorized: true,
    backgroundTasks: [],
    schema,
  });
}

async function finishPendingWrites() {
  await jest.advanceTimersByTimeAsync(10_000);
  await flushPromises();
}

function spyOnWrites() {
  const storage = services.openStorage(TEST_NAMESPACE);
  const setMany = jest.fn(storage.setMany);
  services.openStorage = () => ({...storage, setMany});
  return setMany;
}

describe('opening', () => {
  it('reads the stored records', async () => {
    const {store} = await openStore();

    expect(selectRecord(store.getState(), 'boat', BOAT_ID)?.name).toBe(
      'Sea Lark',
    );
  });

  it('writes nothing', async () => {
    const setMany = spyOnWrites();

    await openStore();
    await finishPendingWrites();

    expect(setMany).not.toHaveBeenCalled();
  });

  it('waits for a read that takes 6 s, and changes no stored byte', async () => {
    const expectedSnapshot = services.storage.getSnapshot();
    services.storage.setReadDelay(6000);

    const opening = openStore();
    await finishPendingWrites();
    services.clock.advanceBy(6000);
    await opening;
    await finishPendingWrites();

    expect(services.storage.getSnapshot()).toEqual(expectedSnapshot);
  });

  it('stores a migrated state under the new version', async () => {
    const migrations = {
      2: state => ({
        ...state,
        settings: {...state.settings, selectedBoatId: BOAT_ID},
      }),
    };

    await openStore({version: 2, migrations});
    await finishPendingWrites();

    expect(
      JSON.parse(services.storage.getSnapshot()[TEST_NAMESPACE].root),
    ).toMatchObject({
      _persist: {version: 2},
      settings: {selectedBoatId: BOAT_ID},
    });
  });
});

describe.each([
  {
    failure: 'a rejected read',
    arrange: async () => services.storage.setReadFailure(true),
  },
  {
    failure: 'a truncated bucket',
    arrange: () =>
      services
        .openStorage(TEST_NAMESPACE)
        .setMany({[BOAT_BUCKET_KEY]: '{"b0a7'}),
  },
  {
    failure: 'a bucket that is not an object',
    arrange: () =>
      services.openStorage(TEST_NAMESPACE).setMany({[BOAT_BUCKET_KEY]: 'null'}),
  },
  {
    failure: 'a corrupt root value',
    arrange: () => services.openStorage(TEST_NAMESPACE).setMany({root: '{}'}),
  },
  {
    failure: 'a failed migration',
    schema: {version: 2, migrations: {2: () => JSON.parse('')}},
  },
  {
    failure: 'data of a newer app version',
    schema: {version: 0, migrations: {}},
  },
])('opening with $failure', ({arrange, schema}) => {
  beforeEach(async () => {
    // redux-persist logs these failures in development.
    jest.spyOn(console, 'error').mockImplementation();
    await arrange?.();
  });

  afterEach(() => jest.restoreAllMocks());

  it('rejects', async () => {
    await expect(openStore(schema)).rejects.toThrow();
  });

  it('changes no stored byte', async () => {
    const expectedSnapshot = services.storage.getSnapshot();

    await openStore(schema).catch(() => undefined);
    await finishPendingWrites();

    expect(services.storage.getSnapshot()).toEqual(expectedSnapshot);
  });
});

describe('saving', () => {
  it('writes only the changed buckets, in one transaction', async () => {
    const setMany = spyOnWrites();
    const {store} = await openStore();

    await store.dispatch(
      commitChanges([
        upsertRecord('boat', buildBoat({name: 'Tern'})),
        upsertRecord('expense', EXPENSE),
      ]),
    );

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [[BOAT_BUCKET_KEY, 'expense/1']],
    );
  });

  it('writes nothing after the store is closed', async () => {
    const {store, close} = await openStore();
    await close();

    await store
      .dispatch(commitChanges([upsertRecord('expense', EXPENSE)]))
      .catch(() => undefined);

    expect(listStoredRecords(services, 'expense')).toEqual([]);
  });
});

describe('a failed write', () => {
  async function openWithFailedWrite() {
    const accountStore = await openStore();
    services.storage.setWriteFailure(true);
    const [outcome] = await Promise.allSettled([
      accountStore.store.dispatch(
        commitChanges([upsertRecord('expense', EXPENSE)]),
      ),
    ]);
    services.storage.setWriteFailure(false);
    return {...accountStore, outcome};
  }

  it('rejects the save', async () => {
    const {outcome} = await openWithFailedWrite();

    expect(outcome.status).toBe('rejected');
  });

  it('marks the state as not stored', async () => {
    const {store} = await openWithFailedWrite();

    expect(selectHasUnstoredChanges(store.getState())).toBe(true);
  });

  it('is stored with the next save of another record', async () => {
    const {store} = await openWithFailedWrite();

    await store.dispatch(
      commitChanges([upsertRecord('boat', buildBoat({name: 'Tern'}))]),
    );

    expect(listStoredRecords(services, 'expense')).toEqual([EXPENSE]);
  });

  it('is no longer marked after a successful retry', async () => {
    const {store, flushStorage} = await openWithFailedWrite();

    await flushStorage();

    expect(selectHasUnstoredChanges(store.getState())).toBe(false);
  });
});

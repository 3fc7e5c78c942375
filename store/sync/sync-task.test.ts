import {flushPromises} from '../../__tests__/support/flush-promises';
import {buildBoat, buildExpense} from '../../__tests__/support/record-builders';
import {
  launchSession,
  openTestAccount,
  TEST_EMAIL,
  type TestAccountOptions,
} from '../../__tests__/support/test-account';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';
import {upsertRecord} from '../../models/record-changes';
import {ApiError} from '../../services/api-errors';
import {commitChanges} from '../records/commit-changes';
import {selectRecords} from '../records/record-selectors';
import {
  accountSettingsEdited,
  selectAccountSettings,
} from '../settings/settings-slice';
import {selectBackupState} from './sync-selectors';
import {SYNC_DELAY_MS} from './sync-task';

const boat = buildBoat();
const saveBoat = commitChanges([upsertRecord('boat', boat)]);

async function openSyncedAccount(options?: TestAccountOptions) {
  const account = await openTestAccount(options);
  await flushPromises();
  return {...account, server: account.services.server};
}

async function openTwoDevices() {
  const phone = await openSyncedAccount();
  const tablet = await openSyncedAccount({
    services: createFakeServices({server: phone.server}),
  });
  return {phone, tablet};
}

async function advanceClock({clock}: FakeServices, durationMs: number) {
  clock.advanceBy(durationMs);
  await flushPromises();
}

function listRequests({server}: FakeServices, route: string) {
  return server.listRequests().filter(request => request.route === route);
}

describe('a saved change', () => {
  it('reaches another device without any action there', async () => {
    const {phone, tablet} = await openTwoDevices();

    await phone.store.dispatch(saveBoat);
    await advanceClock(phone.services, SYNC_DELAY_MS);

    expect(selectRecords(tablet.store.getState(), 'boat')).toEqual([boat]);
  });

  it('shares a request with the change that follows it', async () => {
    const {services, store} = await openSyncedAccount();

    await store.dispatch(saveBoat);
    await store.dispatch(
      commitChanges([upsertRecord('expense', buildExpense())]),
    );
    await advanceClock(services, SYNC_DELAY_MS);

    expect(listRequests(services, 'POST /records')).toHaveLength(1);
  });

  it('is pushed at once when the app enters the background', async () => {
    const {services, server, store} = await openSyncedAccount();
    await store.dispatch(saveBoat);

    services.lifecycle.setForeground(false);
    await flushPromises();

    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
  });

  it('is pushed at the sign-in that follows a 401', async () => {
    const {services, server, sessionManager, store} = await openSyncedAccount();
    server.revokeTokens(TEST_EMAIL);
    await store.dispatch(saveBoat);
    await advanceClock(services, SYNC_DELAY_MS);

    await sessionManager.signIn(server.createSession(TEST_EMAIL));
    await flushPromises();

    expect(server.listRecords(TEST_EMAIL)).toHaveLength(1);
  });
});

describe('the sync task', () => {
  it('runs one sync at a time', async () => {
    const {services, server, store} = await openSyncedAccount();
    const initialCount = server.listRequests().length;
    server.setResponseDelay(5000);

    await store.dispatch(saveBoat);
    await advanceClock(services, SYNC_DELAY_MS);
    await store.dispatch(
      commitChanges([upsertRecord('expense', buildExpense())]),
    );
    await advanceClock(services, SYNC_DELAY_MS);

    expect(server.listRequests()).toHaveLength(initialCount + 1);
  });

  it('retries a failed sync by itself', async () => {
    const {services, server, store} = await openSyncedAccount();
    server.setFailure(new ApiError(503, 'unavailable'));
    await store.dispatch(saveBoat);
    await advanceClock(services, SYNC_DELAY_MS);
    expect(selectBackupState(store.getState())).toBe('unreachable');

    server.setFailure(null);
    await advanceClock(services, 2000);

    expect(selectBackupState(store.getState())).toBe('backedUp');
  });

  it('starts a long push with a small request and doubles it', async () => {
    const expense = Array.from({length: 30}, () =>
      buildExpense({notes: 'x'.repeat(3700)}),
    );

    const {services} = await openSyncedAccount({records: {expense}});

    const changeCounts = listRequests(services, 'POST /records').map(
      ({bodyJson}) => JSON.parse(bodyJson).changes.length,
    );
    expect(changeCounts).toEqual([4, 8, 16, 2]);
  });

  it('does not pull its own push', async () => {
    const {services} = await openSyncedAccount({records: {boat: [boat]}});

    expect(listRequests(services, 'GET /records')[1]).toMatchObject({
      parameters: {sinceRevision: 1},
    });
  });

  it('skips a record of a type that it does not know', async () => {
    const {phone, tablet} = await openTwoDevices();
    tablet.services.httpClient.interceptors.response.use(response => {
      const id = generateId();
      response.data.records?.push({
        type: 'sail',
        id,
        boatId: boat.id,
        revision: 1,
        data: {id},
      });
      return response;
    });

    await phone.store.dispatch(saveBoat);
    await advanceClock(phone.services, SYNC_DELAY_MS);

    expect(selectRecords(tablet.store.getState(), 'boat')).toEqual([boat]);
  });

  it('writes nothing at a launch without changes', async () => {
    const {services, sessionManager} = await openSyncedAccount({
      records: {boat: [boat]},
    });
    await sessionManager.closeSession();
    const snapshot = services.storage.getSnapshot();

    await advanceClock(services, 60_000);
    await launchSession(services);
    await flushPromises();

    expect(services.storage.getSnapshot()).toEqual(snapshot);
  });

  it('neither dispatches nor sends once it is stopped', async () => {
    const {services, server, sessionManager, store} = await openSyncedAccount();
    server.setResponseDelay(5000);
    await store.dispatch(saveBoat);
    await advanceClock(services, SYNC_DELAY_MS);

    await sessionManager.closeSession();
    const requestCount = server.listRequests().length;
    const onDispatch = jest.fn();
    store.subscribe(onDispatch);
    await advanceClock(services, 5000);
    await advanceClock(services, 600_000);

    expect(onDispatch).not.toHaveBeenCalled();
    expect(server.listRequests()).toHaveLength(requestCount);
  });
});

describe('the event socket', () => {
  async function saveBoatWithTabletInBackground() {
    const {phone, tablet} = await openTwoDevices();
    tablet.services.lifecycle.setForeground(false);
    await phone.store.dispatch(saveBoat);
    await advanceClock(phone.services, SYNC_DELAY_MS);
    return tablet;
  }

  it('is closed in the background', async () => {
    const tablet = await saveBoatWithTabletInBackground();

    expect(selectRecords(tablet.store.getState(), 'boat')).toEqual([]);
  });

  it('misses nothing once the app returns to the foreground', async () => {
    const tablet = await saveBoatWithTabletInBackground();

    tablet.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(selectRecords(tablet.store.getState(), 'boat')).toEqual([boat]);
  });

  it('reconnects after 2, 4 and 8 seconds', async () => {
    const jitter = jest.spyOn(Math, 'random').mockReturnValue(0);
    const services = createFakeServices();
    const attemptSeconds: number[] = [];
    services.eventSocket.openSocket = (_token, {onClose}) => {
      attemptSeconds.push(services.clock.getNow().getSeconds());
      queueMicrotask(onClose);
      return () => undefined;
    };

    await openSyncedAccount({services});
    for (let second = 1; second <= 20; second += 1) {
      await advanceClock(services, 1000);
    }
    jitter.mockRestore();

    expect(attemptSeconds).toEqual([0, 2, 6, 14]);
  });
});

describe('the account', () => {
  it('merges settings that two devices edited', async () => {
    const {phone, tablet} = await openTwoDevices();

    phone.store.dispatch(accountSettingsEdited({currency: 'DKK'}));
    tablet.store.dispatch(accountSettingsEdited({lengthUnit: 'ft'}));
    await advanceClock(phone.services, SYNC_DELAY_MS);

    const expected = {fuelUnit: 'L', lengthUnit: 'ft', currency: 'DKK'};
    expect(selectAccountSettings(phone.store.getState())).toEqual(expected);
    expect(selectAccountSettings(tablet.store.getState())).toEqual(expected);
  });

  it('is erased on the other device when it is deleted', async () => {
    const {phone, tablet} = await openTwoDevices();

    await phone.sessionManager.deleteAccount();
    await flushPromises();

    expect(tablet.sessionManager.getState()).toEqual({
      status: 'signedOut',
      wasAccountDeleted: true,
    });
  });
});

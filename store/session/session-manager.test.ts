import {flushPromises} from '../../__tests__/support/flush-promises';
import {buildBoat} from '../../__tests__/support/record-builders';
import {
  listStoredRecords,
  TEST_NAMESPACE,
} from '../../__tests__/support/stored-records';
import {
  createSignedInServices,
  getOpenSession,
  launchSession,
  openTestAccount,
  TEST_EMAIL,
} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';
import {upsertRecord} from '../../models/record-changes';
import {ConnectionError} from '../../services/api-errors';
import {selectBoats} from '../records/boat-selection';
import {changesCommitted} from '../records/commit-changes';
import type {SessionManager} from './session-manager';

const OTHER_EMAIL = 'mate@example.com';

async function openAccountWithBoat() {
  const testAccount = await openTestAccount({records: {boat: [buildBoat()]}});
  await flushPromises();
  return testAccount;
}

function listBoatNames(sessionManager: SessionManager) {
  return selectBoats(
    getOpenSession(sessionManager).accountStore.store.getState(),
  ).map(boat => boat.name);
}

async function sendRequest(sessionManager: SessionManager) {
  await getOpenSession(sessionManager)
    .api.getAccount()
    .catch(() => undefined);
  await flushPromises();
}

describe('launch', () => {
  it('removes a token that an earlier installation left', async () => {
    const services = createFakeServices();
    await services.tokenStorage.writeToken('stale');

    await launchSession(services);

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('keeps the token when storage is unreadable', async () => {
    const services = await createSignedInServices();
    services.storage.setReadFailure(true);

    await launchSession(services);

    expect(await services.tokenStorage.readToken()).not.toBeNull();
  });

  it('stays signed in while the keychain is unavailable', async () => {
    const services = await createSignedInServices();
    services.tokenStorage.setUnavailable(true);
    const sessionManager = await launchSession(services);

    await sendRequest(sessionManager);

    expect(getOpenSession(sessionManager).isSignInRequired).toBe(false);
  });

  it('requires sign-in when the keychain has lost the token', async () => {
    const services = await createSignedInServices();
    await services.tokenStorage.removeToken();
    const sessionManager = await launchSession(services);

    await sendRequest(sessionManager);

    expect(getOpenSession(sessionManager).isSignInRequired).toBe(true);
  });
});

describe.each(['{"accounts":[{"em', 'null'])(
  'the damaged session value %s',
  damagedValue => {
    async function launchWithDamagedSession() {
      const services = await createSignedInServices({
        records: {boat: [buildBoat()]},
      });
      services.connectivity.setOnline(false);
      await services
        .openStorage('device')
        .setMany({'session/v1': damagedValue});
      return {services, sessionManager: await launchSession(services)};
    }

    it('leads to Sign-in', async () => {
      const {sessionManager} = await launchWithDamagedSession();

      expect(sessionManager.getState().status).toBe('signedOut');
    });

    it('leaves the records for the next sign-in', async () => {
      const {services, sessionManager} = await launchWithDamagedSession();

      await sessionManager.signIn(services.server.createSession(TEST_EMAIL));

      expect(listBoatNames(sessionManager)).toEqual(['Sea Lark']);
    });
  },
);

it('opens the stored records instead of the backup once they are readable again', async () => {
  const services = await createSignedInServices({
    records: {boat: [buildBoat()]},
  });
  const storage = services.openStorage(TEST_NAMESPACE);
  const {root} = await storage.getMany(['root']);
  await storage.setMany({root: ''});
  const sessionManager = await launchSession(services);
  await storage.setMany({root});

  await sessionManager.restoreFromBackup();

  expect(listBoatNames(sessionManager)).toEqual(['Sea Lark']);
});

describe('a 401', () => {
  async function openAccountAfter401() {
    const testAccount = await openAccountWithBoat();
    testAccount.services.server.revokeTokens(TEST_EMAIL);
    await sendRequest(testAccount.sessionManager);
    return testAccount;
  }

  it('removes the token', async () => {
    const {services} = await openAccountAfter401();

    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('keeps the records open', async () => {
    const {sessionManager} = await openAccountAfter401();

    expect(listBoatNames(sessionManager)).toEqual(['Sea Lark']);
  });

  it('still requires sign-in after a relaunch', async () => {
    const {services, sessionManager} = await openAccountAfter401();
    await sessionManager.closeSession();

    expect(getOpenSession(await launchSession(services)).isSignInRequired).toBe(
      true,
    );
  });
});

describe('token renewal', () => {
  async function countRenewalsOn(date: string) {
    const {services, sessionManager} = await openAccountWithBoat();
    services.clock.advanceTo(new Date(`${date}T10:00`));
    for (let foregroundCount = 0; foregroundCount < 2; foregroundCount += 1) {
      sessionManager.renewTokenIfDue();
      await flushPromises();
    }
    return services.server
      .listRequests()
      .filter(({route}) => route === 'POST /auth/refresh').length;
  }

  it('waits until the token is a month old', async () => {
    expect(await countRenewalsOn('2027-07-13')).toBe(0);
  });

  it('renews a month-old token once', async () => {
    expect(await countRenewalsOn('2027-07-14')).toBe(1);
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const {services, sessionManager} = await openAccountWithBoat();

    await sessionManager.signOut();
    await flushPromises();

    expect(services.server.listRequests().at(-1)?.route).toBe(
      'POST /auth/logout',
    );
  });

  it('works offline', async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    services.connectivity.setOnline(false);

    await sessionManager.signOut();

    expect(sessionManager.getState().status).toBe('signedOut');
  });

  it('is refused while a change cannot be stored', async () => {
    const {services, sessionManager, store} = await openAccountWithBoat();
    services.storage.setWriteFailure(true);
    store.dispatch(
      changesCommitted([upsertRecord('boat', buildBoat({name: 'Tern'}))]),
    );

    await sessionManager.signOut().catch(() => undefined);

    expect(listBoatNames(sessionManager)).toEqual(['Tern']);
  });

  it('keeps the records for the next sign-in', async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    await sessionManager.signOut();
    services.connectivity.setOnline(false);

    await sessionManager.signIn(services.server.createSession(TEST_EMAIL));

    expect(listBoatNames(sessionManager)).toEqual(['Sea Lark']);
  });
});

describe('a second account', () => {
  it("does not see the first account's records", async () => {
    const {services, sessionManager} = await openAccountWithBoat();

    await sessionManager.signIn(services.server.createSession(OTHER_EMAIL));

    expect(listBoatNames(sessionManager)).toEqual([]);
  });

  it("does not lend its token to the first account's requests", async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    const firstApi = getOpenSession(sessionManager).api;

    await sessionManager.signIn(services.server.createSession(OTHER_EMAIL));

    await expect(firstApi.getAccount()).rejects.toThrow(ConnectionError);
  });

  it("does not receive the first account's records while storage is full", async () => {
    const services = await createSignedInServices({
      records: {boat: [buildBoat()]},
    });
    services.server.revokeTokens(TEST_EMAIL);
    services.storage.setWriteFailure(true);
    const sessionManager = await launchSession(services);
    await sendRequest(sessionManager);

    await sessionManager
      .signIn(services.server.createSession(OTHER_EMAIL))
      .catch(() => undefined);
    services.storage.setWriteFailure(false);
    await sessionManager.openSession();
    await flushPromises();

    expect(services.server.listRecords(OTHER_EMAIL)).toEqual([]);
  });
});

describe('the same address with a new user ID', () => {
  it.each([
    ['keep', ['Sea Lark']],
    ['erase', []],
  ] as const)(
    'can %s the earlier records',
    async (earlierRecords, expectedNames) => {
      const {services, sessionManager} = await openAccountWithBoat();
      const {token, user} = services.server.createSession(TEST_EMAIL);
      services.connectivity.setOnline(false);

      await sessionManager.signIn(
        {token, user: {...user, id: generateId()}},
        earlierRecords,
      );

      expect(listBoatNames(sessionManager)).toEqual(expectedNames);
    },
  );
});

describe('deleting the account', () => {
  it('erases the records and the token', async () => {
    const {services, sessionManager} = await openAccountWithBoat();

    await sessionManager.deleteAccount();

    expect(JSON.stringify(services.storage.getSnapshot())).not.toMatch(
      /Sea Lark|skipper/,
    );
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('erases the files and the image caches', async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    const {fileStorage, images} = services;
    await fileStorage.writeBytes(
      fileStorage.resolveUri(`files/${TEST_NAMESPACE}/scan.pdf`),
      Uint8Array.of(1),
    );

    await sessionManager.deleteAccount();

    expect(fileStorage.listStoredFiles()).toEqual([]);
    expect(images.getCacheClearCount()).toBe(1);
  });

  it('erases nothing while the server is unreachable', async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    services.connectivity.setOnline(false);

    await expect(sessionManager.deleteAccount()).rejects.toThrow(
      ConnectionError,
    );

    expect(listStoredRecords(services, 'boat')).toHaveLength(1);
  });

  it("erases another phone's copy at its next request", async () => {
    const {services, sessionManager} = await openAccountWithBoat();
    await sessionManager.closeSession();
    const otherPhone = await openTestAccount({
      services: createFakeServices({server: services.server}),
    });
    await otherPhone.sessionManager.deleteAccount();

    await sendRequest(await launchSession(services));

    expect(listStoredRecords(services, 'boat')).toEqual([]);
  });
});

import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {seedAccount} from '../../dev/seed-account';
import type {AccountSettings} from '../../models/locale';
import {upsertRecord} from '../../models/record-changes';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '../../models/records';
import {createAppEnvironment} from '../../store/app-environment';
import {
  SessionManager,
  type OpenSession,
} from '../../store/session/session-manager';

export const TEST_EMAIL = 'skipper@example.com';

export interface TestAccountOptions {
  /** The phone to sign in on. */
  services?: FakeServices;
  records?: {[Type in RecordType]?: RecordByType[Type][]};
  settings?: Partial<AccountSettings>;
}

/** Returns a phone on which `TEST_EMAIL` is signed in and has saved `records`. */
export async function createSignedInServices({
  services = createFakeServices(),
  records = {},
  settings,
}: TestAccountOptions = {}) {
  const session = services.server.createSession(TEST_EMAIL, {
    fuelUnit: 'L',
    lengthUnit: 'm',
    currency: 'EUR',
    ...settings,
  });
  const changes = RECORD_TYPES.flatMap(type =>
    (records[type] ?? []).map(record => upsertRecord(type, record)),
  );
  await seedAccount(services, {session, changes});
  return services;
}

const openSessionManagers: SessionManager[] = [];

afterEach(() =>
  Promise.all(
    openSessionManagers
      .splice(0)
      .map(sessionManager => sessionManager.closeSession()),
  ),
);

/** Launches the app without its screens. */
export async function launchSession(services: FakeServices) {
  const sessionManager = new SessionManager(createAppEnvironment(services));
  openSessionManagers.push(sessionManager);
  await sessionManager.openSession();
  return sessionManager;
}

export function getOpenSession(sessionManager: SessionManager): OpenSession {
  const session = sessionManager.getState();
  if (session.status !== 'open') {
    throw new Error(
      `Expected an open session, but its status is ${session.status}`,
    );
  }
  return session;
}

/** Opens a signed-in account's store with its background tasks, for tests without screens. */
export async function openTestAccount(options?: TestAccountOptions) {
  const services = await createSignedInServices(options);
  const sessionManager = await launchSession(services);
  return {
    services,
    sessionManager,
    store: getOpenSession(sessionManager).accountStore.store,
  };
}

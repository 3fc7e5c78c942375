import {createAccount} from '../models/account';
import type {Change} from '../models/record-changes';
import type {ApiSchemas} from '../models/records';
import {createApiClient} from '../services/api-client';
import type {AppServices} from '../services/app-services';
import {openAccountStore} from '../store/account-store';
import {createAppEnvironment} from '../store/app-environment';
import {commitChanges} from '../store/records/commit-changes';
import {SessionStorage} from '../store/session/session-storage';
import {restoreFinished} from '../store/sync/sync-slice';

interface AccountSeed {
  session: ApiSchemas['Session'];
  changes: readonly Change[];
}

/** Leaves the device as if the user had signed in and saved `changes` offline. */
export async function seedAccount(
  services: AppServices,
  {session, changes}: AccountSeed,
): Promise<void> {
  const account = createAccount(session.user, 0);
  const sessionStorage = new SessionStorage(services);
  await sessionStorage.loadSession();
  await sessionStorage.activateAccount(account, session.token);

  const accountStore = await openAccountStore({
    environment: createAppEnvironment(services),
    account,
    api: createApiClient(services, {
      getToken: async () => session.token,
      onUnauthorized: () => undefined,
    }),
    isAuthorized: false,
    backgroundTasks: [],
  });
  accountStore.store.dispatch(restoreFinished());
  await accountStore.store.dispatch(commitChanges(changes));
  await accountStore.close();
}

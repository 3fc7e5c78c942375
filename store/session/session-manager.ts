import {createAccount, type Account} from '../../models/account';
import type {ApiSchemas} from '../../models/records';
import {createApiClient, type ApiClient} from '../../services/api-client';
import {ApiError, isRequestError} from '../../services/api-errors';
import {revokeToken} from '../../services/auth-api';
import type {Unsubscribe} from '../../services/subscription';
import {openAccountStore, type AccountStore} from '../account-store';
import type {AppEnvironment} from '../app-environment';
import {BACKGROUND_TASKS} from '../background-tasks';
import {authorizationChanged} from '../device/device-slice';
import {createCredentials} from './credentials';
import {eraseAccountData} from './erase-account-data';
import {SessionStorage} from './session-storage';

export interface OpenSession {
  status: 'open';
  account: Account;
  accountStore: AccountStore;
  api: ApiClient;
  /** True after a 401, until the user signs in or continues offline. */
  isSignInRequired: boolean;
}

export type SessionState =
  | {status: 'loading'}
  | {status: 'signedOut'; wasAccountDeleted: boolean}
  | {status: 'unreadable'; canRestore: boolean}
  | OpenSession;

/** Decides whose records are open. Each account has its own Redux store and its own storage. */
export class SessionManager {
  private readonly environment: AppEnvironment;
  private readonly storage: SessionStorage;
  private readonly listeners = new Set<() => void>();
  private state: SessionState = {status: 'loading'};
  private lastTransition: Promise<void> = Promise.resolve();

  constructor(environment: AppEnvironment) {
    this.environment = environment;
    this.storage = new SessionStorage(environment.services);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session. Call it again to retry from `unreadable`. */
  openSession(): Promise<void> {
    return this.runTransition(() => this.openActiveAccount());
  }

  closeSession(): Promise<void> {
    return this.runTransition(() => this.closeAccountStore());
  }

  /** True when this address has records here from a user ID that the server no longer has. */
  hasRecordsOfEarlierUser(user: ApiSchemas['User']): boolean {
    const account = this.storage.findAccount(user.email);
    return account !== undefined && account.userId !== user.id;
  }

  signIn(
    {token, user}: ApiSchemas['Session'],
    earlierRecords: 'keep' | 'erase' = 'keep',
  ): Promise<void> {
    return this.runTransition(async () => {
      const {state} = this;
      const account = createAccount(
        user,
        this.storage.findAccount(user.email)?.storageGeneration ?? 0,
      );
      if (state.status === 'open' && state.account.userId === user.id) {
        await this.storage.activateAccount(account, token);
        state.accountStore.store.dispatch(authorizationChanged(true));
        this.setSignInRequired(false);
        return;
      }

      await this.flushAccountStore();
      await this.switchAccount(async () => {
        if (earlierRecords === 'erase') {
          await eraseAccountData(this.environment.services, account);
        }
        await this.storage.activateAccount(account, token);
      });
    });
  }

  /** Switches between Sign-in and working offline while the account has no token. */
  setSignInRequired(isSignInRequired: boolean): void {
    if (this.state.status === 'open') {
      this.setState({...this.state, isSignInRequired});
    }
  }

  /** Hides the account's records and erases nothing. Rejects while changes cannot be stored. */
  signOut(): Promise<void> {
    return this.runTransition(async () => {
      await this.flushAccountStore();
      const token = await this.storage.readToken().catch(() => null);
      await this.switchAccount(() => this.storage.deactivateAccount());
      if (token) {
        this.runInBackground(
          revokeToken(this.environment.services.httpClient, token),
        );
      }
    });
  }

  /** Deletes the account on the server, then on this device. */
  async deleteAccount(): Promise<void> {
    const {state} = this;
    if (state.status !== 'open') {
      return;
    }
    try {
      await state.api.deleteAccount();
    } catch (error) {
      if (!(
        error instanceof ApiError && error.errorCode === 'account_deleted'
      )) {
        throw error;
      }
    }
    await this.eraseAccount(state.account);
  }

  /** Opens empty storage for the backup to fill, and leaves the unreadable storage as it is. */
  restoreFromBackup(): Promise<void> {
    return this.runTransition(async () => {
      // A failure that has passed must not cost the changes that were never backed up.
      await this.openActiveAccount();
      const account = this.storage.getActiveAccount();
      if (account && this.state.status === 'unreadable') {
        await this.switchAccount(() =>
          this.storage.updateAccount({
            ...account,
            storageGeneration: account.storageGeneration + 1,
          }),
        );
      }
    });
  }

  renewTokenIfDue(): void {
    const {state} = this;
    if (state.status !== 'open' || !this.storage.isTokenDueForRenewal()) {
      return;
    }
    const renewal = state.api.refreshToken().then(({token}) =>
      this.runTransition(async () => {
        if (this.storage.hasToken(state.account)) {
          await this.storage.activateAccount(state.account, token);
        }
      }),
    );
    this.runInBackground(renewal);
  }

  private eraseAccount(account: Account): Promise<void> {
    return this.runTransition(async () => {
      if (this.storage.getActiveAccount()?.userId !== account.userId) {
        return;
      }
      // The token goes last: after an interruption it gets `account_deleted` again.
      await this.switchAccount(async () => {
        await eraseAccountData(this.environment.services, account);
        await this.storage.removeAccount(account);
      });
      this.setState({status: 'signedOut', wasAccountDeleted: true});
    });
  }

  private expireToken(): Promise<void> {
    return this.runTransition(async () => {
      if (
        this.state.status === 'open' &&
        this.storage.hasToken(this.state.account)
      ) {
        this.state.accountStore.store.dispatch(authorizationChanged(false));
        this.setSignInRequired(true);
        await this.storage.removeToken();
      }
    });
  }

  /** Runs `updateStorage` with no store open, then opens whichever account is active, also after a failure. */
  private async switchAccount(
    updateStorage: () => Promise<void>,
  ): Promise<void> {
    await this.closeAccountStore();
    try {
      await this.environment.services.notifications.cancelAll();
      await updateStorage();
    } finally {
      await this.openActiveAccount();
    }
  }

  private async openActiveAccount(): Promise<void> {
    await this.closeAccountStore();
    let account: Account | undefined;
    try {
      await this.storage.loadSession();
      account = this.storage.getActiveAccount();
      this.setState(
        account
          ? await this.openAccount(account)
          : {status: 'signedOut', wasAccountDeleted: false},
      );
      this.renewTokenIfDue();
    } catch (error) {
      this.environment.services.crashReports.recordError(error, 'storage.read');
      this.setState({status: 'unreadable', canRestore: account !== undefined});
    }
  }

  private async openAccount(account: Account): Promise<OpenSession> {
    const {environment, storage} = this;
    const credentials = createCredentials(storage, account, {
      onTokenLost: () => this.runInBackground(this.expireToken()),
      onAccountDeleted: () => this.runInBackground(this.eraseAccount(account)),
    });
    const api = createApiClient(environment.services, credentials);
    const accountStore = await openAccountStore({
      environment,
      account,
      api,
      isAuthorized: storage.hasToken(account),
      backgroundTasks: BACKGROUND_TASKS,
    });
    return {
      status: 'open',
      account,
      accountStore,
      api,
      isSignInRequired: !storage.hasToken(account),
    };
  }

  private async flushAccountStore(): Promise<void> {
    if (this.state.status === 'open') {
      await this.state.accountStore.flushStorage();
    }
  }

  private async closeAccountStore(): Promise<void> {
    const {state} = this;
    // Sign-in stays mounted, so that it can report a failure and retry with its used code.
    if (state.status !== 'signedOut') {
      this.setState({status: 'loading'});
    }
    if (state.status === 'open') {
      await state.accountStore.close();
    }
  }

  /** Transitions run one at a time, so a late 401 cannot interleave with a sign-in. */
  private runTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.lastTransition.then(transition);
    this.lastTransition = result.catch(() => undefined);
    return result;
  }

  private runInBackground(operation: Promise<void>): void {
    operation.catch(error => {
      if (!isRequestError(error)) {
        this.environment.services.crashReports.recordError(error, 'session');
      }
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}

import * as z from 'zod';
import type {Account} from '../../models/account';
import {addMonths, toIsoDate, type IsoDate} from '../../models/dates';
import type {AppServices} from '../../services/app-services';

interface StoredSession {
  /** Every account with records on this device, signed in or not. */
  accounts: Account[];
  activeEmail: string | null;
  /** Null while the active account has no token. */
  tokenIssueDate: IsoDate | null;
}

const DATABASE_NAME = 'device';
const SESSION_KEY = 'session/v1';
const EMPTY_SESSION: StoredSession = {
  accounts: [],
  activeEmail: null,
  tokenIssueDate: null,
};
const SESSION_SCHEMA: z.ZodType<StoredSession> = z.object({
  accounts: z.array(z.custom<Account>()),
  activeEmail: z.string().nullable(),
  tokenIssueDate: z.string().nullable(),
});

/**
 * The device's accounts and the active account's token. The keychain's token is
 * used only while `tokenIssueDate` is set. Each method orders its writes so that
 * a failure or an interruption never leaves one account with another's token.
 */
export class SessionStorage {
  private readonly services: AppServices;
  private session = EMPTY_SESSION;
  private cachedToken: string | null = null;

  constructor(services: AppServices) {
    this.services = services;
  }

  async loadSession(): Promise<void> {
    const values = await this.services
      .openStorage(DATABASE_NAME)
      .getMany([SESSION_KEY]);
    const encodedSession = values[SESSION_KEY];
    this.session = encodedSession
      ? this.decodeSession(encodedSession)
      : EMPTY_SESSION;
    if (this.session === EMPTY_SESSION) {
      // The iOS keychain outlives an uninstall.
      await this.discardToken();
    }
  }

  findAccount(email: string | null): Account | undefined {
    return this.session.accounts.find(account => account.email === email);
  }

  getActiveAccount(): Account | undefined {
    return this.findAccount(this.session.activeEmail);
  }

  hasToken({userId}: Account): boolean {
    return (
      this.session.tokenIssueDate !== null &&
      this.getActiveAccount()?.userId === userId
    );
  }

  isCurrentToken(token: string): boolean {
    return token === this.cachedToken;
  }

  isTokenDueForRenewal(): boolean {
    const {tokenIssueDate} = this.session;
    return (
      tokenIssueDate !== null && addMonths(tokenIssueDate, 1) <= this.getToday()
    );
  }

  /** Resolves with null when the keychain has lost the token. Rejects while it is unavailable. */
  async readToken(): Promise<string | null> {
    if (this.cachedToken === null) {
      const storedToken = await this.services.tokenStorage.readToken();
      this.cachedToken ??= storedToken;
    }
    return this.cachedToken;
  }

  async activateAccount(account: Account, token: string): Promise<void> {
    if (this.getActiveAccount()?.userId !== account.userId) {
      // After a failed `removeToken`, storage still binds the keychain to the previous account.
      await this.writeSession({tokenIssueDate: null});
    }
    await this.services.tokenStorage.writeToken(token);
    this.cachedToken = token;
    await this.writeSession({
      accounts: [...this.listOtherAccounts(account), account],
      activeEmail: account.email,
      tokenIssueDate: this.getToday(),
    });
  }

  updateAccount(account: Account): Promise<void> {
    return this.writeSession({
      accounts: [...this.listOtherAccounts(account), account],
    });
  }

  /** Removes the token and keeps the account active, for use offline. */
  async removeToken(): Promise<void> {
    // Set before the write, so that no request repeats a refused token meanwhile.
    this.session = {...this.session, tokenIssueDate: null};
    await this.discardToken();
    await this.writeSession({});
  }

  async deactivateAccount(): Promise<void> {
    await this.writeSession({activeEmail: null, tokenIssueDate: null});
    await this.discardToken();
  }

  async removeAccount(account: Account): Promise<void> {
    await this.writeSession({
      accounts: this.listOtherAccounts(account),
      activeEmail: null,
      tokenIssueDate: null,
    });
    await this.discardToken();
  }

  /** A damaged value counts as signed out. It holds no records, and signing in finds them by address. */
  private decodeSession(encodedSession: string): StoredSession {
    try {
      return SESSION_SCHEMA.parse(JSON.parse(encodedSession));
    } catch (error) {
      this.services.crashReports.recordError(error, 'session.decode');
      return EMPTY_SESSION;
    }
  }

  private listOtherAccounts({email}: Account): Account[] {
    return this.session.accounts.filter(account => account.email !== email);
  }

  private getToday(): IsoDate {
    return toIsoDate(this.services.clock.getNow());
  }

  private async writeSession(update: Partial<StoredSession>): Promise<void> {
    const session = {...this.session, ...update};
    await this.services
      .openStorage(DATABASE_NAME)
      .setMany({[SESSION_KEY]: JSON.stringify(session)});
    this.session = session;
  }

  /** A token left in a locked keychain is never read again, so a failure is only reported. */
  private async discardToken(): Promise<void> {
    this.cachedToken = null;
    try {
      await this.services.tokenStorage.removeToken();
    } catch (error) {
      this.services.crashReports.recordError(error, 'session.discardToken');
    }
  }
}

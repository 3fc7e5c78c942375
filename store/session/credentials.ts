import type {Account} from '../../models/account';
import type {Credentials} from '../../services/api-client';
import {ConnectionError} from '../../services/api-errors';
import type {SessionStorage} from './session-storage';

interface CredentialHandlers {
  onTokenLost(): void;
  onAccountDeleted(): void;
}

/** Binds requests to one account, so that none of them is sent with another account's token. */
export function createCredentials(
  sessionStorage: SessionStorage,
  account: Account,
  handlers: CredentialHandlers,
): Credentials {
  function assertHasToken(): void {
    if (!sessionStorage.hasToken(account)) {
      throw new ConnectionError('The account is not signed in');
    }
  }

  return {
    async getToken() {
      assertHasToken();
      const token = await sessionStorage.readToken().catch(() => {
        throw new ConnectionError('The keychain is unavailable');
      });
      // The active account can change during the read.
      assertHasToken();
      if (token === null) {
        handlers.onTokenLost();
        throw new ConnectionError('The keychain holds no token');
      }
      return token;
    },

    onUnauthorized(refusedToken, error) {
      if (!sessionStorage.isCurrentToken(refusedToken)) {
        return;
      }
      if (error.errorCode === 'account_deleted') {
        handlers.onAccountDeleted();
      } else {
        handlers.onTokenLost();
      }
    },
  };
}

import type {TokenStorage} from '../../services/token-storage';
import type {OpenTable} from './table';

const TOKEN_KEY = 'token';

export interface FakeTokenStorage extends TokenStorage {
  setUnavailable(isUnavailable: boolean): void;
}

export function createFakeTokenStorage(openTable: OpenTable): FakeTokenStorage {
  const keychain = openTable<string>('keychain');
  let isUnavailable = false;

  function getKeychain(): Map<string, string> {
    if (isUnavailable) {
      throw new Error('The keychain is unavailable');
    }
    return keychain;
  }

  return {
    readToken: async () => getKeychain().get(TOKEN_KEY) ?? null,
    async writeToken(token) {
      getKeychain().set(TOKEN_KEY, token);
    },
    async removeToken() {
      getKeychain().delete(TOKEN_KEY);
    },
    setUnavailable(value) {
      isUnavailable = value;
    },
  };
}

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStorage} from '../token-storage';

const KEYCHAIN_SERVICE = 'app.hullkeep.session';
const KEYCHAIN_USERNAME = 'token';

export function createTokenStorage(): TokenStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // iOS replaces an item by deleting and adding it, so calls must not overlap.
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    readToken: () => enqueueOperation(readToken),
    writeToken: token => enqueueOperation(() => writeToken(token)),
    removeToken: () => enqueueOperation(removeToken),
  };
}

async function readToken(): Promise<string | null> {
  const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
  return credentials ? credentials.password : null;
}

async function writeToken(token: string): Promise<void> {
  const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service ${KEYCHAIN_SERVICE}`);
  }
}

async function removeToken(): Promise<void> {
  await resetGenericPassword({service: KEYCHAIN_SERVICE});
}

import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createTokenStorage} from './token-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns null when no token is stored', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await createTokenStorage().readToken()).toBeNull();
});

it('reads again after the keychain was unavailable', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue({password: 'token-1'});
  const tokenStorage = createTokenStorage();

  await expect(tokenStorage.readToken()).rejects.toThrow('locked');
  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('rejects a write that the keychain refuses', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(createTokenStorage().writeToken('token-1')).rejects.toThrow(
    'Keychain write failed',
  );
});

it('delays a read until a running write has ended', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  jest
    .mocked(setGenericPassword)
    .mockImplementation(async (_username, password) => {
      await new Promise(setImmediate);
      jest.mocked(getGenericPassword).mockResolvedValue({password});
      return {};
    });
  const tokenStorage = createTokenStorage();

  tokenStorage.writeToken('token-2');

  expect(await tokenStorage.readToken()).toBe('token-2');
});

import '../../__tests__/native/test-files';
import {FileError} from '../file-error';
import {runFileOperation} from './file-system';

it.each([
  [
    'a full disk on Android',
    {code: 'RNFS', message: 'write failed: ENOSPC'},
    'diskFull',
  ],
  [
    'a full disk on iOS',
    {code: 'NSCocoaErrorDomain:640', message: 'Kein Platz'},
    'diskFull',
  ],
  ['a missing file', {code: 'ENOENT', message: 'no such file'}, 'unreadable'],
  ['a FileError', new FileError('cameraDenied'), 'cameraDenied'],
])('maps %s to its FileError code', async (_name, error, expectedCode) => {
  await expect(
    runFileOperation(() => Promise.reject(error)),
  ).rejects.toMatchObject({name: 'FileError', code: expectedCode});
});

// Import this before an adapter that uses services/native/file-system.ts.
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {CachesDirectoryPath} from './mock-react-native-fs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./mock-react-native-fs'),
);
jest.mock('expo-crypto', () => require('node:crypto'));

/** Writes a file as a picker would, and returns its URI. */
export function writeCacheFile(
  relativePath: string,
  content: string | Uint8Array,
) {
  const path = `${CachesDirectoryPath}/${relativePath}`;
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

export function readFileText(uri: string) {
  return readFileSync(fileURLToPath(uri), 'utf8');
}

export function listCacheFileNames() {
  return readdirSync(CachesDirectoryPath, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

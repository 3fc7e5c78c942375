import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {FileError} from '../file-error';
import type {FileStorageService} from '../file-storage-service';
import {
  convertPathToUri,
  convertUriToPath,
  getFileSizeBytes,
  getParentDirectory,
  removePath,
  runFileOperation,
  TEMPORARY_DIRECTORY,
} from './file-system';

export const fileStorageService: FileStorageService = {
  resolveUri: relativePath => convertPathToUri(resolvePath(relativePath)),
  getSizeBytes: uri =>
    runFileOperation(() => getFileSizeBytes(convertUriToPath(uri))),
  readLeadingBytes: (uri, byteCount) =>
    runFileOperation(() => readLeadingBytes(convertUriToPath(uri), byteCount)),
  readText: uri =>
    runFileOperation(() => readFile(convertUriToPath(uri), 'utf8')),
  storeFile: (temporaryUri, relativePath) =>
    runFileOperation(() =>
      replaceFile(convertUriToPath(temporaryUri), resolvePath(relativePath)),
    ),
  listFiles: relativePath => runFileOperation(() => listFiles(relativePath)),
  removeFile: uri => runFileOperation(() => removePath(convertUriToPath(uri))),
  clearTemporaryFiles: () =>
    runFileOperation(() => removePath(TEMPORARY_DIRECTORY)),
};

function resolvePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function readLeadingBytes(
  path: string,
  byteCount: number,
): Promise<Uint8Array> {
  // On Android, read() rejects for an empty file.
  if ((await stat(path)).size === 0) {
    return new Uint8Array();
  }
  // The library's `ascii` encoding is Latin-1: one character for each byte.
  const characters = await read(path, byteCount, 0, 'ascii');
  return Uint8Array.from(characters, character => character.charCodeAt(0));
}

async function replaceFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  // A repeated call has no source, and must not remove the stored file.
  if (!(await exists(sourcePath))) {
    throw new FileError('unreadable');
  }
  await mkdir(getParentDirectory(destinationPath));
  // On iOS, moveFile() rejects when the destination exists.
  await removePath(destinationPath);
  await moveFile(sourcePath, destinationPath);
}

async function listFiles(relativePath: string): Promise<string[]> {
  const directory = resolvePath(relativePath);
  if (!(await exists(directory))) {
    return [];
  }
  const entries = await readDir(directory);
  return entries
    .filter(entry => entry.isFile())
    .map(entry => `${relativePath}/${entry.name}`);
}

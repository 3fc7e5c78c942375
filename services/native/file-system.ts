import {
  CachesDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';
import {FileError} from '../file-error';

// On Android, react-native-share can share only files in the cache directory.
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

// Android reports ENOSPC. iOS reports NSFileWriteOutOfSpaceError or errno 28.
const DISK_FULL_PATTERN =
  /ENOSPC|No space left|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28/;

/** react-native-fs takes paths and does not percent-decode a URI. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Resolves with null when no file exists at `path`. */
export async function getFileSizeBytes(path: string): Promise<number | null> {
  return (await exists(path)) ? (await stat(path)).size : null;
}

export async function requireFreeSpace(sizeBytes: number): Promise<void> {
  if ((await getFSInfo()).freeSpace < sizeBytes) {
    throw new FileError('diskFull');
  }
}

/** Removes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns an unused path in `TEMPORARY_DIRECTORY`. `extension` includes its dot. */
export async function allocateTemporaryPath(extension = ''): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${randomUUID()}${extension}`;
}

/** Moves a library's output into `TEMPORARY_DIRECTORY` and resolves with its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const temporaryPath = await allocateTemporaryPath(/\.\w+$/.exec(uri)?.[0]);
  await moveFile(convertUriToPath(uri), temporaryPath);
  return convertPathToUri(temporaryPath);
}

/** Runs `operation` and converts its failure to a `FileError`. */
export async function runFileOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof FileError) {
      throw error;
    }
    const {code, message} = error as {code?: string; message?: string};
    const isDiskFull = DISK_FULL_PATTERN.test(`${code} ${message}`);
    throw new FileError(isDiskFull ? 'diskFull' : 'unreadable');
  }
}

import {FileError} from '../../services/file-error';
import type {FileStorageService} from '../../services/file-storage-service';
import {generateId} from './generate-id';
import type {OpenTable} from './table';

const TEMPORARY_URI_PREFIX = 'file:///temporary/';

export interface FakeFileStorage extends FileStorageService {
  setDiskFull(isDiskFull: boolean): void;
  /** Moves the document directory with its files, as an iOS app update does. */
  setDocumentDirectory(absolutePath: string): void;
  /** Throws `FileError` when no file exists at `uri`. */
  readBytes(uri: string): Uint8Array;
  writeBytes(uri: string, bytes: Uint8Array): void;
  /** Returns the new file's URI. */
  writeTemporaryFile(bytes: Uint8Array): string;
  /** Lists URIs. */
  listTemporaryFiles(): string[];
  /** Lists the relative paths of all files below the document directory. */
  listStoredFiles(): string[];
}

export function createFakeFileStorage(openTable: OpenTable): FakeFileStorage {
  const files = openTable<Uint8Array>('files');
  let documentUriPrefix = 'file:///documents/';
  let isDiskFull = false;

  function listUris(prefix: string): string[] {
    return [...files.keys()].filter(uri => uri.startsWith(prefix));
  }

  function listStoredFiles(): string[] {
    return listUris(documentUriPrefix).map(uri =>
      uri.slice(documentUriPrefix.length),
    );
  }

  function readBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) {
      throw new FileError('unreadable');
    }
    return bytes;
  }

  function writeBytes(uri: string, bytes: Uint8Array): void {
    if (isDiskFull) {
      throw new FileError('diskFull');
    }
    files.set(uri, bytes);
  }

  function moveFile(sourceUri: string, destinationUri: string): void {
    if (sourceUri !== destinationUri) {
      writeBytes(destinationUri, readBytes(sourceUri));
      files.delete(sourceUri);
    }
  }

  return {
    resolveUri: relativePath => documentUriPrefix + relativePath,
    getSizeBytes: async uri => files.get(uri)?.length ?? null,
    readLeadingBytes: async (uri, byteCount) =>
      readBytes(uri).slice(0, byteCount),
    // `ignoreBOM` leaves a byte order mark in the text, for the caller to handle.
    readText: async uri =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(readBytes(uri)),
    storeFile: async (temporaryUri, relativePath) =>
      moveFile(temporaryUri, documentUriPrefix + relativePath),
    listFiles: async relativePath =>
      listStoredFiles().filter(path => getParentPath(path) === relativePath),
    async removeFile(uri) {
      [uri, ...listUris(`${uri}/`)].forEach(fileUri => files.delete(fileUri));
    },
    async clearTemporaryFiles() {
      listUris(TEMPORARY_URI_PREFIX).forEach(uri => files.delete(uri));
    },

    setDiskFull(value) {
      isDiskFull = value;
    },
    setDocumentDirectory(absolutePath) {
      const newPrefix = `file://${absolutePath}/`;
      listStoredFiles().forEach(path =>
        moveFile(documentUriPrefix + path, newPrefix + path),
      );
      documentUriPrefix = newPrefix;
    },
    readBytes,
    writeBytes,
    writeTemporaryFile(bytes) {
      const uri = TEMPORARY_URI_PREFIX + generateId();
      writeBytes(uri, bytes);
      return uri;
    },
    listTemporaryFiles: () => listUris(TEMPORARY_URI_PREFIX),
    listStoredFiles,
  };
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

import {
  buildFileBytes,
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes';
import {getFileOwner, type FileRecord} from '../../models/files/file-record';
import type {MimeType} from '../../models/records';
import {TEST_EMAIL} from './test-account';

export const MEGABYTE = 1024 * 1024;

export function buildSelectedFile(
  mime: MimeType,
  {fileName = 'Invoice.pdf', sizeBytes = 1024} = {},
) {
  return {fileName, bytes: buildFileBytes(mime, sizeBytes)};
}

export function createOfflineServices() {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  return services;
}

/** Stores the content of `file` on the server, as another phone would, and returns it with its key. */
export async function uploadFromOtherPhone<File extends FileRecord>(
  {server}: FakeServices,
  file: File,
): Promise<File> {
  const {id, mime, sizeBytes} = file;
  const storageKey = await server.uploadFile(
    server.createSession(TEST_EMAIL).token,
    {...getFileOwner(file), id, mime, bytes: buildFileBytes(mime, sizeBytes)},
  );
  return {...file, storageKey};
}

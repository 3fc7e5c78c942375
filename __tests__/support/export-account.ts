import {strFromU8, unzipSync} from 'fflate';
import {
  buildFileBytes,
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes';
import {getFileOwner, type FileRecord} from '../../models/files/file-record';
import {
  createSignedInServices,
  TEST_EMAIL,
  type TestAccountOptions,
} from './test-account';

/** Returns a signed-in phone that has `records`, while their files are only on the server. */
export async function createRestoredServices({
  services = createFakeServices(),
  records = {},
}: Omit<TestAccountOptions, 'settings'>) {
  const photo = await Promise.all(
    (records.photo ?? []).map(file => uploadFile(services, file)),
  );
  const attachment = await Promise.all(
    (records.attachment ?? []).map(file => uploadFile(services, file)),
  );
  return createSignedInServices({
    services,
    records: {...records, photo, attachment},
  });
}

async function uploadFile<File extends FileRecord>(
  {server}: FakeServices,
  file: File,
) {
  const {id, mime, sizeBytes} = file;
  const storageKey = await server.uploadFile(
    server.createSession(TEST_EMAIL).token,
    {
      ...getFileOwner(file),
      id,
      mime,
      bytes: buildFileBytes(mime, sizeBytes),
    },
  );
  return {...file, storageKey};
}

/** Returns the entries of the last shared ZIP file by path. */
export function unzipSharedFile({sharing}: FakeServices) {
  return unzipSync(sharing.listSharedFiles().at(-1)!.bytes);
}

export function readSharedText(services: FakeServices, path: string) {
  return strFromU8(unzipSharedFile(services)[path]!);
}

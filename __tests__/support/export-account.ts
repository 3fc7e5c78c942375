import {strFromU8, unzipSync} from 'fflate';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {createSignedInServices, type TestAccountOptions} from './test-account';
import {uploadFromOtherPhone} from './test-files';

/** Returns a signed-in phone that has `records`, while their files are only on the server. */
export async function createRestoredServices({
  services = createFakeServices(),
  records = {},
}: Omit<TestAccountOptions, 'settings'>) {
  const photo = await Promise.all(
    (records.photo ?? []).map(file => uploadFromOtherPhone(services, file)),
  );
  const attachment = await Promise.all(
    (records.attachment ?? []).map(file =>
      uploadFromOtherPhone(services, file),
    ),
  );
  return createSignedInServices({
    services,
    records: {...records, photo, attachment},
  });
}

/** Returns the entries of the last shared ZIP file by path. */
export function unzipSharedFile({sharing}: FakeServices) {
  return unzipSync(sharing.listSharedFiles().at(-1)!.bytes);
}

export function readSharedText(services: FakeServices, path: string) {
  return strFromU8(unzipSharedFile(services)[path]!);
}

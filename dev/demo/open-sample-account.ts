import {createAccount, getStorageNamespace} from '../../models/account';
import {toIsoDate} from '../../models/dates';
import {getLocalFilePath} from '../../models/local-file';
import {addLocalFile, type Change} from '../../models/record-changes';
import type {ApiSchemas, Attachment, Photo} from '../../models/records';
import type {FakeServices} from '../fakes';
import type {OpenTable} from '../fakes/table';
import {seedAccount} from '../seed-account';
import {buildUpsertChanges} from './account-builder';
import {renderContent} from './files/render-content';
import type {SampleContent} from './files/sample-content';
import {
  buildSampleAccount,
  getSampleEmail,
  type SampleAccountName,
} from './sample-accounts';

/** Signs in to an account on the fake server, and seeds it the first time. */
export async function openSampleAccount(
  services: FakeServices,
  openTable: OpenTable,
  accountName: SampleAccountName,
): Promise<void> {
  const seededUserIds = openTable<true>('seeded-users');
  const session = services.server.createSession(getSampleEmail(accountName));
  const changes = seededUserIds.has(session.user.id)
    ? []
    : await prepareChanges(services, session, accountName);
  await seedAccount(services, {session, changes});
  seededUserIds.set(session.user.id, true);
}

async function prepareChanges(
  services: FakeServices,
  session: ApiSchemas['Session'],
  accountName: SampleAccountName,
): Promise<Change[]> {
  const today = toIsoDate(services.clock.getNow());
  const {records, contentByFileId} = buildSampleAccount(accountName, today);
  const bytesByContent = new Map<SampleContent, Uint8Array>();
  const fileChanges: Change[] = [];
  for (const file of [...records.photo, ...records.attachment]) {
    const content = contentByFileId.get(file.id);
    if (content) {
      const bytes =
        bytesByContent.get(content) ?? (await renderContent(content));
      bytesByContent.set(content, bytes);
      fileChanges.push(await storeSampleFile(services, session, file, bytes));
    }
  }
  return [...buildUpsertChanges(records), ...fileChanges];
}

/** Stores `bytes` on the device and the server, and sets the size and key of `file`. */
async function storeSampleFile(
  {fileStorage, server}: FakeServices,
  {token, user}: ApiSchemas['Session'],
  file: Photo | Attachment,
  bytes: Uint8Array,
): Promise<Change> {
  const {id, mime} = file;
  const {ownerType, ownerId} =
    'ownerId' in file
      ? file
      : {ownerType: 'boat' as const, ownerId: file.boatId};
  file.sizeBytes = bytes.length;
  file.storageKey = await server.uploadFile(token, {
    id,
    ownerType,
    ownerId,
    mime,
    bytes,
  });

  const storageNamespace = getStorageNamespace(createAccount(user, 0));
  const relativePath = getLocalFilePath(storageNamespace, file);
  fileStorage.writeBytes(fileStorage.resolveUri(relativePath), bytes);
  return addLocalFile({id, relativePath, uploadState: 'done'});
}

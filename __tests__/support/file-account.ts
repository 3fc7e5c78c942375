import {createFakeServices, type FakeServices} from '../../dev/fakes';
import type {SelectedFile} from '../../dev/fakes/pickers';
import {
  buildAttachmentChanges,
  createAttachmentsValue,
  MAX_ATTACHMENT_EDGE_PX,
} from '../../models/files/attachments';
import {importFile} from '../../store/files/import-file';
import {releaseDraftFile} from '../../store/files/file-cleanup';
import {commitChanges} from '../../store/records/commit-changes';
import {flushPromises} from './flush-promises';
import {BOAT_ID, buildBoat, buildService} from './record-builders';
import {getOpenSession, launchSession, openTestAccount} from './test-account';
import {buildSelectedFile} from './test-files';

export type FileAccount = Awaited<ReturnType<typeof openTestAccount>>;

export const SERVICE = buildService();

/** Opens, without screens, an account whose `SERVICE` can take receipts. */
export async function openFileAccount(
  services: FakeServices = createFakeServices(),
) {
  const records = {boat: [buildBoat()], service: [SERVICE]};
  const account = await openTestAccount({services, records});
  await flushPromises();
  return account;
}

export async function relaunchAccount({
  services,
  sessionManager: previousManager,
}: FileAccount): Promise<FileAccount> {
  await previousManager.closeSession();
  const sessionManager = await launchSession(services);
  await flushPromises();
  const {store} = getOpenSession(sessionManager).accountStore;
  return {services, sessionManager, store};
}

export function importDraft(
  {services, store}: FileAccount,
  {bytes, fileName}: SelectedFile = buildSelectedFile('application/pdf'),
) {
  const uri = services.fileStorage.writeTemporaryFile(bytes);
  return store.dispatch(
    importFile(
      {uri, fileName},
      {maxEdgePx: MAX_ATTACHMENT_EDGE_PX, acceptsPdf: true},
    ),
  );
}

/** Saves a receipt of `SERVICE` as its form would, and returns the file's ID. */
export async function attachReceipt(account: FileAccount, file?: SelectedFile) {
  const draft = await importDraft(account, file);
  const changes = buildAttachmentChanges(
    {ownerType: 'service', ownerId: SERVICE.id, boatId: BOAT_ID},
    [],
    {...createAttachmentsValue([]), files: [draft]},
  );
  await account.store.dispatch(commitChanges(changes));
  await account.store.dispatch(releaseDraftFile(draft.id));
  await flushPromises();
  return draft.id;
}

export function advanceClock({services}: FileAccount, durationMs: number) {
  services.clock.advanceBy(durationMs);
  return flushPromises();
}

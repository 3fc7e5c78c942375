import {createFakeServices, type FakeServices} from '../../dev/fakes';
import type {SelectedFile} from '../../dev/fakes/pickers';
import type {Document, MimeType} from '../../models/records';
import {chooseDialogAction, openTab, pressButton} from './interactions';
import {buildAttachment, buildBoat, buildDocument} from './record-builders';
import {renderApp} from './render-app';
import {uploadFromOtherPhone} from './test-files';

interface DocumentOptions {
  services?: FakeServices;
  fields?: Partial<Document>;
  pageTypes?: MimeType[];
}

/** Opens the Documents tab with "Hull and liability", whose pages are on the server. */
export async function renderDocument({
  services = createFakeServices(),
  fields,
  pageTypes = ['application/pdf'],
}: DocumentOptions = {}) {
  const document = buildDocument(fields);
  const owner = {ownerType: 'document', ownerId: document.id} as const;
  const pages = await Promise.all(
    pageTypes.map((mime, sortIndex) =>
      uploadFromOtherPhone(
        services,
        buildAttachment({...owner, mime, sortIndex}),
      ),
    ),
  );
  await renderApp({
    services,
    records: {boat: [buildBoat()], document: [document], attachment: pages},
  });
  await openTab('Documents');
  return {services, document, pages};
}

export function openDocument() {
  return pressButton(/^Hull and liability/);
}

export async function addPhotos(services: FakeServices, files: SelectedFile[]) {
  services.pickers.queueFiles(files);
  await pressButton(/^Add photo/);
  await chooseDialogAction(services, 'Choose from library');
}

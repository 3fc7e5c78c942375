import {
  buildAttachment,
  buildDocument,
} from '../../__tests__/support/record-builders';
import {createAttachmentsValue, removeFile} from '../files/attachments';
import {buildDocumentChanges, buildDocumentDeletion} from './document-changes';

it('points attachmentId at the next page when the first is removed', () => {
  const document = buildDocument({attachmentId: 'front'});
  const pages = ['front', 'back'].map(id =>
    buildAttachment({id, ownerType: 'document', ownerId: document.id}),
  );
  const value = removeFile(createAttachmentsValue(pages), 'front');

  const [documentChange] = buildDocumentChanges(document, pages, value);

  expect(documentChange).toMatchObject({record: {attachmentId: 'back'}});
});

it('links the renewal of a deleted document to its predecessor', () => {
  const deleted = buildDocument({id: '2026', previousDocumentId: '2025'});
  const renewal = buildDocument({id: '2027', previousDocumentId: '2026'});

  expect(buildDocumentDeletion(deleted, [], renewal)).toMatchObject([
    {operation: 'remove', id: '2026'},
    {operation: 'upsert', id: '2027', record: {previousDocumentId: '2025'}},
  ]);
});

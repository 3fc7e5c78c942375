import {
  buildAttachmentChanges,
  mergeAttachments,
  removeAttachments,
  type AttachmentOwner,
  type AttachmentsValue,
} from '../files/attachments';
import {removeRecord, upsertRecord, type Change} from '../record-changes';
import type {Attachment, Document} from '../records';

export function buildDocumentChanges(
  document: Document,
  storedPages: readonly Attachment[],
  pages: AttachmentsValue,
): Change[] {
  const owner: AttachmentOwner = {
    ownerType: 'document',
    ownerId: document.id,
    boatId: document.boatId,
  };
  const [firstPage] = mergeAttachments(owner, storedPages, pages);
  return [
    upsertRecord('document', {
      ...document,
      attachmentId: firstPage?.id ?? document.attachmentId,
    }),
    ...buildAttachmentChanges(owner, storedPages, pages),
  ];
}

/** `renewal` takes over the document's predecessor, which would otherwise alert again. */
export function buildDocumentDeletion(
  {id, previousDocumentId}: Document,
  pages: readonly Attachment[],
  renewal: Document | undefined,
): Change[] {
  const removals = [removeRecord('document', id), ...removeAttachments(pages)];
  return renewal
    ? [...removals, upsertRecord('document', {...renewal, previousDocumentId})]
    : removals;
}

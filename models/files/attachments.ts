import * as z from 'zod';
import {compareStrings} from '../collections';
import type {SchemaContext} from '../field-schemas';
import {removeRecord, upsertRecord, type Change} from '../record-changes';
import type {Attachment} from '../records';
import {enqueueUpload, type DraftFile} from './file-record';

/** The long edge of a receipt or a document page. */
export const MAX_ATTACHMENT_EDGE_PX = 3000;

export type AttachmentOwner = Pick<
  Attachment,
  'ownerType' | 'ownerId' | 'boatId'
>;

export type AttachmentFile = Attachment | DraftFile;

/** The form value of an owner's receipts or pages. */
export interface AttachmentsValue {
  files: readonly AttachmentFile[];
  /** Removal is explicit, so an attachment that syncs in while the form is open survives the save. */
  removedIds: readonly string[];
  isImporting: boolean;
}

export function createAttachmentsValue(
  attachments: readonly Attachment[],
): AttachmentsValue {
  return {files: attachments, removedIds: [], isImporting: false};
}

/** Refuses to save while a picked file is still being imported, which would drop that file. */
export function createAttachmentsSchema({
  t,
}: SchemaContext): z.ZodType<AttachmentsValue, AttachmentsValue> {
  return z
    .custom<AttachmentsValue>()
    .refine(value => !value.isImporting, t('files.stillImporting'));
}

export function removeFile(
  value: AttachmentsValue,
  fileId: string,
): AttachmentsValue {
  return {
    ...value,
    files: value.files.filter(file => file.id !== fileId),
    removedIds: [...value.removedIds, fileId],
  };
}

export function reorderFile(
  value: AttachmentsValue,
  sourceIndex: number,
  targetIndex: number,
): AttachmentsValue {
  const files = [...value.files];
  const movedFiles = files.splice(sourceIndex, 1);
  files.splice(targetIndex, 0, ...movedFiles);
  return {...value, files};
}

export function sortAttachments(
  attachments: readonly Attachment[],
): Attachment[] {
  return [...attachments].sort(
    (first, second) =>
      first.sortIndex - second.sortIndex || compareStrings(first.id, second.id),
  );
}

function isDraftFile(file: AttachmentFile): file is DraftFile {
  return 'relativePath' in file;
}

/** Lists the attachments that the owner has once `value` is saved, in order. */
export function mergeAttachments(
  {ownerType, ownerId, boatId}: AttachmentOwner,
  storedAttachments: readonly Attachment[],
  {files, removedIds}: AttachmentsValue,
): Attachment[] {
  const newAttachments = files
    .filter(isDraftFile)
    .map(({id, mime, sizeBytes, fileName}) => ({
      id,
      mime,
      sizeBytes,
      fileName,
      storageKey: null,
    }));
  // A stored version comes first: its upload may have ended since the form opened.
  const candidates = [...storedAttachments, ...newAttachments];
  const orderedIds = new Set(
    [...files, ...storedAttachments].map(file => file.id),
  );
  return [...orderedIds]
    .filter(id => !removedIds.includes(id))
    .flatMap(id => candidates.find(candidate => candidate.id === id) ?? [])
    .map((file, sortIndex) => ({
      ...file,
      ownerType,
      ownerId,
      boatId,
      sortIndex,
    }));
}

export function buildAttachmentChanges(
  owner: AttachmentOwner,
  storedAttachments: readonly Attachment[],
  value: AttachmentsValue,
): Change[] {
  return [
    ...mergeAttachments(owner, storedAttachments, value).map(attachment =>
      upsertRecord('attachment', attachment),
    ),
    ...value.files.filter(isDraftFile).map(enqueueUpload),
    ...value.removedIds.map(id => removeRecord('attachment', id)),
  ];
}

export function removeAttachments(
  attachments: readonly Attachment[],
): Change[] {
  return attachments.map(({id}) => removeRecord('attachment', id));
}

import {buildAttachment} from '../../__tests__/support/record-builders';
import {
  buildAttachmentChanges,
  createAttachmentsValue,
  mergeAttachments,
  removeFile,
  reorderFile,
} from './attachments';
import type {DraftFile} from './file-record';

const OWNER = {
  ownerType: 'service',
  ownerId: 'service',
  boatId: 'boat',
} as const;
const FIRST = buildAttachment({...OWNER, id: 'first', sortIndex: 0});
const SECOND = buildAttachment({...OWNER, id: 'second', sortIndex: 1});
const DRAFT: DraftFile = {
  id: 'draft',
  relativePath: 'files/draft.pdf',
  mime: 'application/pdf',
  sizeBytes: 512,
  fileName: 'Invoice.pdf',
};
const DRAFT_VALUE = {...createAttachmentsValue([]), files: [DRAFT]};

function listIds(files: {id: string}[]) {
  return files.map(file => file.id);
}

describe('mergeAttachments', () => {
  it('creates an attachment without the local path from a draft', () => {
    expect(mergeAttachments(OWNER, [], DRAFT_VALUE)).toEqual([
      {
        ...OWNER,
        id: 'draft',
        mime: 'application/pdf',
        sizeBytes: 512,
        fileName: 'Invoice.pdf',
        storageKey: null,
        sortIndex: 0,
      },
    ]);
  });

  it('keeps a storage key that was set while the form was open', () => {
    const stored = [{...FIRST, storageKey: 'key'}];

    expect(
      mergeAttachments(OWNER, stored, createAttachmentsValue([FIRST])),
    ).toMatchObject([{storageKey: 'key'}]);
  });

  it('keeps the storage key of a draft that is saved a second time', () => {
    const stored = [{...FIRST, id: 'draft', storageKey: 'key'}];

    expect(mergeAttachments(OWNER, stored, DRAFT_VALUE)).toMatchObject([
      {storageKey: 'key'},
    ]);
  });

  it('keeps an attachment that synced in while the form was open', () => {
    const value = createAttachmentsValue([FIRST]);

    expect(listIds(mergeAttachments(OWNER, [FIRST, SECOND], value))).toEqual([
      'first',
      'second',
    ]);
  });

  it('does not recreate an attachment that another device deleted', () => {
    const value = createAttachmentsValue([FIRST, SECOND]);

    expect(listIds(mergeAttachments(OWNER, [SECOND], value))).toEqual([
      'second',
    ]);
  });

  it('numbers attachments in the order of the form', () => {
    const value = reorderFile(createAttachmentsValue([FIRST, SECOND]), 1, 0);

    expect(mergeAttachments(OWNER, [FIRST, SECOND], value)).toMatchObject([
      {id: 'second', sortIndex: 0},
      {id: 'first', sortIndex: 1},
    ]);
  });

  it('moves attachments to the boat of their owner', () => {
    const owner = {...OWNER, boatId: 'other-boat'};

    expect(
      mergeAttachments(owner, [FIRST], createAttachmentsValue([FIRST])),
    ).toMatchObject([{boatId: 'other-boat'}]);
  });
});

describe('buildAttachmentChanges', () => {
  it('queues the upload of a draft', () => {
    expect(buildAttachmentChanges(OWNER, [], DRAFT_VALUE)).toContainEqual({
      operation: 'addLocalFile',
      id: 'draft',
      localFile: {
        id: 'draft',
        relativePath: 'files/draft.pdf',
        uploadState: 'queued',
      },
    });
  });

  it('removes an attachment that the form removed', () => {
    const value = removeFile(createAttachmentsValue([FIRST]), 'first');

    expect(buildAttachmentChanges(OWNER, [FIRST], value)).toEqual([
      {operation: 'remove', type: 'attachment', id: 'first'},
    ]);
  });
});

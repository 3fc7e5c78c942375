import {
  addLocalFile,
  upsertRecord,
  type LocalFileChange,
  type RecordChange,
} from '../record-changes';
import type {ApiSchemas, Attachment, MimeType, Photo} from '../records';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** A record that has a file. The file has the record's ID. */
export type FileRecord = Photo | Attachment;

/** A picked file that is in the document directory and has no record yet. */
export interface DraftFile {
  id: string;
  relativePath: string;
  mime: MimeType;
  sizeBytes: number;
  /** Null for a camera or library image. */
  fileName: string | null;
}

/** A record or a draft. */
export type ViewableFile = Pick<FileRecord, 'id' | 'mime'>;

interface FileOwner {
  ownerType: ApiSchemas['FileOwnerType'];
  ownerId: string;
}

export function getFileOwner(file: FileRecord): FileOwner {
  return 'ownerId' in file
    ? {ownerType: file.ownerType, ownerId: file.ownerId}
    : {ownerType: 'boat', ownerId: file.boatId};
}

export function isPdf(file: ViewableFile): boolean {
  return file.mime === 'application/pdf';
}

export function enqueueUpload({id, relativePath}: DraftFile): LocalFileChange {
  return addLocalFile({id, relativePath, uploadState: 'queued'});
}

export function setStorageKey(
  file: FileRecord,
  storageKey: string,
): RecordChange {
  return 'ownerId' in file
    ? upsertRecord('attachment', {...file, storageKey})
    : upsertRecord('photo', {...file, storageKey});
}

import type {MimeType} from './records';

export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

/** The device's copy of a photo or attachment. It is never synced. */
export interface LocalFile {
  /** The ID of the photo or attachment. */
  id: string;
  /** Relative to the document directory, whose absolute path changes between launches. */
  relativePath: string;
  uploadState: UploadState;
}

export const EXTENSION_BY_MIME_TYPE: Record<MimeType, string> = {
  'application/pdf': 'pdf',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function getFileDirectory(storageNamespace: string): string {
  return `files/${storageNamespace}`;
}

export function getLocalFilePath(
  storageNamespace: string,
  file: {id: string; mime: MimeType},
): string {
  return `${getFileDirectory(storageNamespace)}/${file.id}.${EXTENSION_BY_MIME_TYPE[file.mime]}`;
}

import type {MimeType} from './records';

export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

/** Why an upload failed in a way that repeating it does not change. */
export type UploadRefusal =
  'quotaExceeded' | 'tooLarge' | 'unreadable' | 'unsupportedType';

/** The device's copy of a photo or attachment. It is never synced. */
export interface LocalFile {
  /** The ID of the photo or attachment. */
  id: string;
  /** Relative to the document directory, whose absolute path changes between launches. */
  relativePath: string;
  /** A running or interrupted upload is stored as `queued`, so the next launch repeats it. */
  uploadState: Exclude<UploadState, 'uploading'>;
  /** Set while `uploadState` is `failed`. */
  refusal?: UploadRefusal;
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

export function getFileIdFromPath(relativePath: string): string {
  return relativePath.replace(/^.*\//, '').replace(/\..*$/, '');
}

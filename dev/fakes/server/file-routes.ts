import {ApiError} from '../../../services/api-errors';
import {sniffMimeType} from '../file-content';
import type {FileRow, UserContext} from './database';

const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

export type FileUpload = Omit<FileRow, 'storageKey'>;

/** Returns the storage key. */
export function storeFile(
  {records, files}: UserContext,
  upload: FileUpload,
): string {
  const {id, ownerId, bytes} = upload;
  if (records.get(id)?.data === null || records.get(ownerId)?.data === null) {
    throw new ApiError(410, 'record_deleted');
  }
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(413, 'file_too_large');
  }
  const mime = sniffMimeType(bytes);
  if (!mime) {
    throw new ApiError(415, 'unsupported_media_type');
  }
  const file = files.get(id) ?? {...upload, mime, storageKey: `key-${id}`};
  files.set(id, file);
  return file.storageKey;
}

export function getFile({files}: UserContext, storageKey: string): FileRow {
  const file = [...files.values()].find(row => row.storageKey === storageKey);
  if (!file) {
    throw new ApiError(404, 'not_found');
  }
  return file;
}

export function deleteFile(context: UserContext, storageKey: string): void {
  context.files.delete(getFile(context, storageKey).id);
}

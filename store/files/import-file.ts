import {truncateText} from '../../models/files/file-name';
import {
  MAX_FILE_SIZE_BYTES,
  type DraftFile,
} from '../../models/files/file-record';
import {
  detectMimeType,
  SIGNATURE_BYTE_COUNT,
} from '../../models/files/mime-type';
import {getLocalFilePath} from '../../models/local-file';
import type {MimeType} from '../../models/records';
import {FileError} from '../../services/file-error';
import type {FileStorageService} from '../../services/file-storage-service';
import type {PickedFile} from '../../services/picker-service';
import type {AppThunk} from '../store-types';
import {releaseDraftFile} from './file-cleanup';
import {draftAdded} from './transfers-slice';

const MAX_FILE_NAME_LENGTH = 255;

export interface ImportOptions {
  maxEdgePx: number;
  acceptsPdf: boolean;
}

/**
 * Checks a picked file and moves it to the document directory, an image as a
 * JPEG of at most `maxEdgePx`. Rejects with `FileError`. The caller passes the
 * draft to `releaseDraftFile` once it is saved or abandoned.
 */
export function importFile(
  {uri, fileName}: PickedFile,
  {maxEdgePx, acceptsPdf}: ImportOptions,
): AppThunk<Promise<DraftFile>> {
  return async (dispatch, _getState, {services: {fileStorage, images}}) => {
    const temporaryUris = [uri];
    try {
      await readValidSize(fileStorage, uri);
      const mime = await readValidMimeType(fileStorage, uri, acceptsPdf);
      if (mime === 'application/pdf') {
        return await dispatch(storeDraft({uri, fileName}, mime));
      }
      const jpegUri = await images.convertToJpeg(uri, maxEdgePx);
      temporaryUris.push(jpegUri);
      return await dispatch(storeDraft({uri: jpegUri, fileName}, 'image/jpeg'));
    } finally {
      await Promise.allSettled(
        temporaryUris.map(temporaryUri => fileStorage.removeFile(temporaryUri)),
      );
    }
  };
}

function storeDraft(
  {uri, fileName}: PickedFile,
  mime: MimeType,
): AppThunk<Promise<DraftFile>> {
  return async (dispatch, _getState, {services, storageNamespace}) => {
    const id = services.generateId();
    const draft: DraftFile = {
      id,
      mime,
      relativePath: getLocalFilePath(storageNamespace, {id, mime}),
      sizeBytes: await readValidSize(services.fileStorage, uri),
      fileName: fileName && truncateText(fileName, MAX_FILE_NAME_LENGTH),
    };
    // Registered before the file exists, so that cleanup never finds it unclaimed.
    dispatch(draftAdded(draft));
    try {
      await services.fileStorage.storeFile(uri, draft.relativePath);
    } catch (error) {
      await dispatch(releaseDraftFile(id));
      throw error;
    }
    return draft;
  };
}

async function readValidSize(
  fileStorage: FileStorageService,
  uri: string,
): Promise<number> {
  const sizeBytes = await fileStorage.getSizeBytes(uri);
  if (sizeBytes === null) {
    throw new FileError('unreadable');
  }
  if (sizeBytes === 0) {
    throw new FileError('empty');
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new FileError('tooLarge');
  }
  return sizeBytes;
}

async function readValidMimeType(
  fileStorage: FileStorageService,
  uri: string,
  acceptsPdf: boolean,
): Promise<MimeType> {
  const mime = detectMimeType(
    await fileStorage.readLeadingBytes(uri, SIGNATURE_BYTE_COUNT),
  );
  if (mime === null || (mime === 'application/pdf' && !acceptsPdf)) {
    throw new FileError(
      acceptsPdf ? 'unsupportedType' : 'unsupportedImageType',
    );
  }
  return mime;
}

import type {FileLocation} from '../../models/data-export/export-job';
import {
  listEmbeddableFiles,
  MAX_RECEIPT_IMAGES_SIZE_MB,
  RECEIPT_EDGE_PX,
  type ReceiptAppendix,
  type ServiceReceipt,
} from '../../models/data-export/service-history/report';
import {isPdf} from '../../models/files/file-record';
import {FileError} from '../../services/file-error';
import type {AppThunk} from '../store-types';
import {locateFile} from './export-files';
import {throwIfAborted, type JobControls} from './job-controls';

// Base64 takes four characters for three bytes.
const MAX_ENCODED_LENGTH = (MAX_RECEIPT_IMAGES_SIZE_MB * 1024 * 1024 * 4) / 3;

/** Resolves with the data URI of a scaled copy, or the reason that there is none. */
export function encodeImage(
  fileId: string,
  maxEdgePx: number,
): AppThunk<Promise<FileLocation>> {
  return async (dispatch, _getState, {services}) => {
    const location = await dispatch(locateFile(fileId));
    if ('reason' in location) {
      return location;
    }
    try {
      const jpegUri = await services.images.convertToJpeg(
        location.uri,
        maxEdgePx,
      );
      const uri = await services.printing.encodeImage(jpegUri);
      await services.fileStorage.removeFile(jpegUri);
      return {uri};
    } catch (error) {
      if (error instanceof FileError && error.code !== 'diskFull') {
        return {reason: 'unreadable'};
      }
      throw error;
    }
  };
}

/** Encodes one image at a time. Every receipt ends up in exactly one of the two lists. */
export function buildReceiptAppendix(
  receipts: readonly ServiceReceipt[],
  {signal, reportProgress}: JobControls,
): AppThunk<Promise<ReceiptAppendix>> {
  return async dispatch => {
    const files = listEmbeddableFiles(receipts);
    const imageByFileId = new Map<string, FileLocation>();
    let encodedLength = 0;
    for (const [index, file] of files.entries()) {
      throwIfAborted(signal);
      reportProgress('resizing', index / files.length);
      const image = await dispatch(encodeImage(file.id, RECEIPT_EDGE_PX));
      encodedLength += 'uri' in image ? image.uri.length : 0;
      if (encodedLength > MAX_ENCODED_LENGTH) {
        break;
      }
      imageByFileId.set(file.id, image);
    }
    return partitionReceipts(receipts, imageByFileId);
  };
}

function partitionReceipts(
  receipts: readonly ServiceReceipt[],
  imageByFileId: ReadonlyMap<string, FileLocation>,
): ReceiptAppendix {
  const appendix: ReceiptAppendix = {receiptImages: [], omittedReceipts: []};
  for (const {service, file} of receipts) {
    const image = imageByFileId.get(file.id) ?? {
      reason: isPdf(file) ? 'pdf' : 'overLimit',
    };
    if ('uri' in image) {
      const number = appendix.receiptImages.length + 1;
      appendix.receiptImages.push({service, number, dataUri: image.uri});
    } else {
      appendix.omittedReceipts.push({service, reason: image.reason});
    }
  }
  return appendix;
}

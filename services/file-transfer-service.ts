import type {ApiSchemas, MimeType} from '../models/records';

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadRequest extends TransferOptions {
  /** The ID of the photo or attachment. */
  id: string;
  ownerType: ApiSchemas['FileOwnerType'];
  ownerId: string;
  mime: MimeType;
  uri: string;
}

export interface DownloadRequest extends TransferOptions {
  storageKey: string;
  expectedSizeBytes: number;
}

/**
 * Transfers end after a period without progress, not after the request timeout.
 * They reject with `ApiError` for a refusal, `FileError` for a device failure,
 * and `ConnectionError` for an interrupted, incomplete or aborted transfer.
 */
export interface FileTransferService {
  /** Resolves with the storage key. */
  uploadFile(token: string, request: UploadRequest): Promise<string>;
  /** Resolves with the URI of a complete temporary file. A failure leaves no file. */
  downloadFile(token: string, request: DownloadRequest): Promise<string>;
}

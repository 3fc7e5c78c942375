import type {UploadRefusal} from '../local-file';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

/** Why a transfer failed in a way that a later attempt can overcome. */
export type TransferFailure = 'connection' | 'diskFull' | 'notFound';

export type UploadFailure = UploadRefusal | 'connection';

export type UploadStatus =
  | {state: 'queued'}
  | {state: 'uploading'; fraction: number}
  | {state: 'done'}
  | {state: 'failed'; failure: UploadFailure};

/** Why a file is not on the device yet. */
export type DownloadStatus =
  | {state: 'downloading'; fraction: number}
  | {state: 'failed'; failure: TransferFailure}
  | {state: 'notUploaded' | 'offline' | 'signedOut'};

/** Returns null when no timed retry is left after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number | null {
  return RETRY_DELAYS_MS[failureCount - 1] ?? null;
}

/** The user can free quota by deleting other files. The remaining refusals concern the file itself. */
export function canRetryUpload(status: UploadStatus): boolean {
  return (
    status.state === 'failed' &&
    (status.failure === 'connection' || status.failure === 'quotaExceeded')
  );
}

/** Returns the status that represents several files, such as the pages of a document. */
export function combineUploadStatuses(
  statuses: readonly UploadStatus[],
): UploadStatus {
  return (
    statuses.find(status => status.state === 'uploading') ??
    statuses.find(canRetryUpload) ??
    statuses.find(status => status.state === 'failed') ??
    statuses.find(status => status.state === 'queued') ?? {state: 'done'}
  );
}

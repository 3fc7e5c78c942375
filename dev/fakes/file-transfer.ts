import {ConnectionError} from '../../services/api-errors';
import type {
  DownloadRequest,
  FileTransferService,
  UploadRequest,
} from '../../services/file-transfer-service';
import type {FakeFileStorage} from './file-storage';
import {checkOnline, type FakeNetwork} from './network';
import type {FakeServer} from './server';

const PROGRESS_FRACTIONS = [0.25, 0.5, 0.75];

export type FileServer = Pick<FakeServer, 'uploadFile' | 'downloadFile'>;

type TransferRequest = UploadRequest | DownloadRequest;

export interface FakeFileTransfer extends FileTransferService {
  /** Makes each transfer reject with `error`, after its delay. */
  setFailure(error: Error | null): void;
  /** Makes each transfer last `delayMs`, with progress after each quarter. */
  setDelay(delayMs: number): void;
  /** Counts attempts, including failed ones. */
  getUploadCount(): number;
  getDownloadCount(): number;
}

export function createFakeFileTransfer(
  {server, clock, connectivity}: FakeNetwork<FileServer>,
  fileStorage: FakeFileStorage,
): FakeFileTransfer {
  let failure: Error | null = null;
  let delayMs = 0;
  let uploadCount = 0;
  let downloadCount = 0;

  function reportProgress({
    signal,
    onProgress,
  }: TransferRequest): Promise<void> {
    return new Promise(resolve => {
      const timerCancellations = [
        ...PROGRESS_FRACTIONS.map(fraction =>
          clock.startTimer(() => onProgress(fraction), delayMs * fraction),
        ),
        clock.startTimer(resolve, delayMs),
      ];
      signal.addEventListener('abort', () => {
        timerCancellations.forEach(cancelTimer => cancelTimer());
        resolve();
      });
    });
  }

  async function simulateTransfer(request: TransferRequest): Promise<void> {
    checkOnline(connectivity);
    if (delayMs > 0 && !request.signal.aborted) {
      await reportProgress(request);
    }
    if (request.signal.aborted) {
      throw new ConnectionError('The transfer was aborted');
    }
    checkOnline(connectivity);
    if (failure) {
      throw failure;
    }
    request.onProgress(1);
  }

  return {
    async uploadFile(token, request) {
      uploadCount += 1;
      const {id, ownerType, ownerId, mime, uri} = request;
      const bytes = fileStorage.readBytes(uri);
      await simulateTransfer(request);
      return server.uploadFile(token, {id, ownerType, ownerId, mime, bytes});
    },
    async downloadFile(token, request) {
      downloadCount += 1;
      await simulateTransfer(request);
      const bytes = await server.downloadFile(token, request.storageKey);
      if (bytes.length !== request.expectedSizeBytes) {
        throw new ConnectionError(
          `Received ${bytes.length} bytes, but expectedSizeBytes is ${request.expectedSizeBytes}`,
        );
      }
      return fileStorage.writeTemporaryFile(bytes);
    },
    setFailure(error) {
      failure = error;
    },
    setDelay(value) {
      delayMs = value;
    },
    getUploadCount: () => uploadCount,
    getDownloadCount: () => downloadCount,
  };
}

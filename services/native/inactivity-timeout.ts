import {ConnectionError} from '../api-errors';
import type {TransferOptions} from '../file-transfer-service';

const INACTIVITY_TIMEOUT_MS = 60_000;

/**
 * Runs `transfer` with a copy of `request` whose signal also aborts after
 * `INACTIVITY_TIMEOUT_MS` without a call to `onProgress`.
 */
export async function runWithInactivityTimeout<
  Request extends TransferOptions,
  Result,
>(
  request: Request,
  transfer: (request: Request) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timerId = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);

  function onProgress(fraction: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(abortTransfer, INACTIVITY_TIMEOUT_MS);
    request.onProgress(fraction);
  }

  request.signal.addEventListener('abort', abortTransfer);
  try {
    assertNotAborted(request.signal);
    return await transfer({...request, signal: controller.signal, onProgress});
  } finally {
    clearTimeout(timerId);
    request.signal.removeEventListener('abort', abortTransfer);
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ConnectionError('Transfer was aborted before it started');
  }
}

import {
  getRetryDelayMs,
  type TransferFailure,
} from '../../models/files/transfer-status';
import {ApiError, isRequestError} from '../../services/api-errors';
import {FileError} from '../../services/file-error';
import type {TransferOptions} from '../../services/file-transfer-service';
import type {Unsubscribe} from '../../services/subscription';
import {selectCanReachServer} from '../device/device-slice';
import type {AppThunk, RootState, TaskContext} from '../store-types';
import {selectFileRecord} from './file-selectors';
import {
  backoffElapsed,
  selectBackoff,
  selectTransferProgress,
  transferEnded,
  transferFailed,
  transferProgressed,
  transferStarted,
} from './transfers-slice';

interface QueueDefinition {
  /** Selects the files that still need the transfer, in order. */
  selectFileIds: (state: RootState) => readonly string[];
  /** Must either reject or take the file out of `selectFileIds`. */
  transferFile: (
    fileId: string,
    options: TransferOptions,
  ) => AppThunk<Promise<void>>;
}

/** Transfers one file at a time while the server is reachable, and retries failures with backoff. */
export function startTransferQueue(
  {dispatch, getState, services, startListening}: TaskContext,
  {selectFileIds, transferFile}: QueueDefinition,
): Unsubscribe {
  const cancelTimerByFileId = new Map<string, Unsubscribe>();
  let activeTransfer: {fileId: string; controller: AbortController} | undefined;

  function advanceQueue(): void {
    const state = getState();
    if (!selectCanReachServer(state)) {
      activeTransfer?.controller.abort();
    } else if (!activeTransfer) {
      const fileId = selectFileIds(state).find(id => selectIsReady(state, id));
      if (fileId) {
        runTransfer(fileId);
      }
    } else if (!selectFileRecord(state, activeTransfer.fileId)) {
      activeTransfer.controller.abort();
    }
  }

  async function runTransfer(fileId: string): Promise<void> {
    const controller = new AbortController();
    activeTransfer = {fileId, controller};
    cancelTimerByFileId.get(fileId)?.();
    dispatch(transferStarted(fileId));
    const failure = await attemptTransfer(fileId, controller.signal);
    activeTransfer = undefined;
    if (failure) {
      dispatch(transferFailed({fileId, failure}));
      scheduleRetry(fileId);
    } else {
      dispatch(transferEnded(fileId));
    }
  }

  /** Resolves with null after a completed or aborted transfer. */
  async function attemptTransfer(
    fileId: string,
    signal: AbortSignal,
  ): Promise<TransferFailure | null> {
    try {
      await dispatch(
        transferFile(fileId, {
          signal,
          onProgress: fraction =>
            dispatch(transferProgressed({fileId, fraction})),
        }),
      );
      return null;
    } catch (error) {
      if (!isRequestError(error) && !(error instanceof FileError)) {
        services.crashReports.recordError(error, 'files.transfer');
      }
      return signal.aborted ? null : getTransferFailure(error);
    }
  }

  function scheduleRetry(fileId: string): void {
    const backoff = selectBackoff(getState(), fileId);
    const delayMs = backoff && getRetryDelayMs(backoff.failureCount);
    if (delayMs) {
      const cancelTimer = services.clock.startTimer(
        () => dispatch(backoffElapsed(fileId)),
        delayMs,
      );
      cancelTimerByFileId.set(fileId, cancelTimer);
    }
  }

  const stopListening = startListening({
    predicate: (_action, state, previousState) => state !== previousState,
    effect: advanceQueue,
  });
  advanceQueue();

  return () => {
    stopListening();
    activeTransfer?.controller.abort();
    cancelTimerByFileId.forEach(cancelTimer => cancelTimer());
  };
}

/** False during a backoff, and while another queue transfers the file. */
function selectIsReady(state: RootState, fileId: string): boolean {
  const isRunning = selectTransferProgress(state, fileId) !== undefined;
  const backoff = selectBackoff(state, fileId);
  return !isRunning && (!backoff || backoff.isElapsed);
}

function getTransferFailure(error: unknown): TransferFailure {
  if (error instanceof FileError && error.code === 'diskFull') {
    return 'diskFull';
  }
  if (error instanceof ApiError && error.errorCode === 'not_found') {
    return 'notFound';
  }
  return 'connection';
}

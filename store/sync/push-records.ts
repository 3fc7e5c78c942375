import {
  buildPushBatch,
  buildPushedChange,
  listRevivedIds,
  type PendingRecord,
  type PushOutcome,
} from '../../models/sync/push-batch';
import {ApiError} from '../../services/api-errors';
import {uploadsRequeued} from '../files/local-files-reducer';
import {listPendingRecords} from './pending-records';
import type {SyncContext} from './sync-context';
import {recordsPushed} from './sync-slice';

// Requests start small and double, so that each attempt on a weak connection makes progress.
const FIRST_BATCH_LENGTH = 16_000;
const MAX_BATCH_LENGTH = 256_000;

/** Pushes pending records until none is left, or the server has a change that must be pulled first. */
export async function pushRecords(
  context: SyncContext,
): Promise<'finished' | 'conflict'> {
  let targetLength = FIRST_BATCH_LENGTH;
  for (;;) {
    const {records, sync} = context.getState();
    const batch = buildPushBatch(listPendingRecords(records), targetLength);
    if (batch.length === 0) {
      return 'finished';
    }
    const outcomes =
      sync.syncEpoch && (await sendBatch(context, sync.syncEpoch, batch));
    if (!outcomes) {
      return 'conflict';
    }
    // The server deleted the file of a revived record, and accepts it again from now on.
    context.dispatch(uploadsRequeued(listRevivedIds(outcomes)));
    context.dispatch(recordsPushed(outcomes));
    if (outcomes.some(({result}) => result.status === 'conflict')) {
      return 'conflict';
    }
    targetLength = Math.min(targetLength * 2, MAX_BATCH_LENGTH);
  }
}

/** Resolves with null when `syncEpoch` is stale. */
async function sendBatch(
  {api, awaitWhileRunning, flushStorage}: SyncContext,
  syncEpoch: string,
  batch: readonly PendingRecord[],
): Promise<PushOutcome[] | null> {
  // The server must not get a change that this device would forget at a restart.
  await awaitWhileRunning(flushStorage());
  try {
    const {results} = await awaitWhileRunning(
      api.pushRecords({syncEpoch, changes: batch.map(buildPushedChange)}),
    );
    return batch.map((record, index) => {
      const result = results[index];
      if (!result) {
        throw new Error(`The push response has no result at index ${index}`);
      }
      return {...record, result};
    });
  } catch (error) {
    if (error instanceof ApiError && error.errorCode === 'stale_sync_epoch') {
      return null;
    }
    throw error;
  }
}

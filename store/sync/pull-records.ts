import {RECORD_TYPES} from '../../models/records';
import type {PulledRecord} from '../../models/sync/merge-record';
import {selectLocalFiles} from '../files/file-selectors';
import {uploadsRequeued} from '../files/local-files-reducer';
import {
  listDeletedRecords,
  repairAttachments,
  storeDeletedOwners,
} from './attachment-repair';
import {pullProgressed} from './sync-activity-slice';
import type {SyncContext} from './sync-context';
import {recordsPulled, restoreFinished, syncEpochChanged} from './sync-slice';

// Pages start small and double, so that each attempt on a weak connection makes progress.
const FIRST_PAGE_SIZE = 125;
const MAX_PAGE_SIZE = 1000;
// A merge rewrites most buckets, so merging every page of a long pull takes
// quadratic time. Pages wait until they add this share to those already merged.
const MIN_MERGE_GROWTH = 0.25;

/** Merges every change above the cursor. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const {api, awaitWhileRunning, dispatch, flushStorage, getState} = context;
  const unmergedRecords: PulledRecord[] = [];
  let mergedCount = 0;
  let pageSize = FIRST_PAGE_SIZE;
  let {cursorRevision} = getState().sync;
  let hasMore = true;

  while (hasMore) {
    const page = await awaitWhileRunning(
      api.pullRecords(cursorRevision, pageSize),
    );
    const {syncEpoch, latestRevision} = page;
    const knownEpoch = getState().sync.syncEpoch ?? syncEpoch;
    // Revisions go backwards when a database is restored without a new epoch.
    if (syncEpoch !== knownEpoch || latestRevision < cursorRevision) {
      // No revision tells which files a restored server still has.
      dispatch(uploadsRequeued(selectLocalFiles(getState()).map(({id}) => id)));
      dispatch(syncEpochChanged(syncEpoch));
      return pullRecords(context);
    }

    ({cursorRevision, hasMore} = page);
    pageSize = Math.min(pageSize * 2, MAX_PAGE_SIZE);
    unmergedRecords.push(
      ...page.records.filter(record => RECORD_TYPES.includes(record.type)),
    );
    if (hasMore) {
      dispatch(pullProgressed(cursorRevision / latestRevision));
    }
    if (!hasMore || unmergedRecords.length >= mergedCount * MIN_MERGE_GROWTH) {
      const records = unmergedRecords.splice(0);
      mergedCount += records.length;
      const deletedRecords = listDeletedRecords(getState(), records);
      dispatch(recordsPulled({records, syncEpoch, cursorRevision}));
      dispatch(storeDeletedOwners(deletedRecords));
      if (!hasMore && mergedCount > 0) {
        dispatch(repairAttachments());
      }
      await awaitWhileRunning(flushStorage());
    }
  }

  dispatch(restoreFinished());
}

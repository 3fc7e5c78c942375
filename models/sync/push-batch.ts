import {getEditCount, type RecordEntry} from '../record-entry';
import {getBoatId, type ApiSchemas, type RecordType} from '../records';

const MAX_CHANGE_COUNT = 500;

export interface PendingRecord {
  type: RecordType;
  id: string;
  entry: RecordEntry;
}

/** The server's answer for `entry`, which is the record as it was sent. */
export interface PushOutcome extends PendingRecord {
  result: ApiSchemas['PushResult'];
}

export function buildPushedChange({
  type,
  id,
  entry,
}: PendingRecord): ApiSchemas['PushedChange'] {
  return {
    type,
    id,
    boatId: getBoatId(entry.data),
    baseRevision: entry.revision,
    data: entry.isDeleted
      ? null
      : {...entry.data, editCounts: entry.editCounts},
  };
}

/**
 * Chooses the records of the next request, which ends once its JSON reaches
 * `targetLength` characters. Deletes wait until every write is acknowledged,
 * so that a record has left its boat or owner before that is deleted.
 */
export function buildPushBatch(
  pendingRecords: readonly PendingRecord[],
  targetLength: number,
): PendingRecord[] {
  const records = pendingRecords.filter(({entry}) => !entry.rejectionReason);
  const writes = records.filter(({entry}) => !entry.isDeleted);

  const batch: PendingRecord[] = [];
  let batchLength = 0;
  for (const record of writes.length > 0 ? writes : records) {
    batch.push(record);
    batchLength += JSON.stringify(buildPushedChange(record)).length;
    if (batchLength >= targetLength || batch.length === MAX_CHANGE_COUNT) {
      break;
    }
  }
  return batch;
}

/** Applies the server's answer to `entry`, which may have been edited during the request. */
export function applyPushOutcome(
  entry: RecordEntry | undefined,
  {entry: sentEntry, result}: PushOutcome,
): RecordEntry | undefined {
  if (!entry || result.status === 'conflict') {
    return entry;
  }
  // The server rejects a delete only for an ID that it does not have.
  if (sentEntry.isDeleted) {
    return undefined;
  }
  if (result.status === 'rejected') {
    return entry === sentEntry
      ? {...entry, rejectionReason: result.reason ?? 'invalid_record'}
      : entry;
  }

  const changedFields = entry.changedFields?.filter(
    fieldName =>
      getEditCount(entry, fieldName) > getEditCount(sentEntry, fieldName),
  );
  return {
    ...entry,
    revision: result.revision,
    changedFields: changedFields?.length ? changedFields : undefined,
    isRevived: undefined,
  };
}

export function listRevivedIds(outcomes: readonly PushOutcome[]): string[] {
  return outcomes
    .filter(({entry, result}) => entry.isRevived && result.status === 'applied')
    .map(({id}) => id);
}

/** Moves the cursor past the device's own writes while no other write lies between, to save pulling them. */
export function advanceCursor(
  cursorRevision: number,
  outcomes: readonly PushOutcome[],
): number {
  return outcomes.reduce(
    (revision, {result}) =>
      result.status === 'applied' && result.revision === revision + 1
        ? result.revision
        : revision,
    cursorRevision,
  );
}

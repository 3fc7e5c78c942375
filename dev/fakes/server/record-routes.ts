import type {ApiSchemas} from '../../../models/records';
import {ApiError} from '../../../services/api-errors';
import type {UserContext} from './database';

const MAX_PAGE_SIZE = 1000;
const MAX_CHANGE_COUNT = 500;

type PushedChange = ApiSchemas['PushedChange'];
type RecordWrite = Omit<PushedChange, 'baseRevision'>;

export interface PullParameters {
  sinceRevision?: number;
  limit?: number;
}

export function pullRecords(
  {account, records}: UserContext,
  {sinceRevision = 0, limit = MAX_PAGE_SIZE}: PullParameters,
): ApiSchemas['RecordPage'] {
  const newerRecords = [...records.values()]
    .filter(record => record.revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const page = newerRecords.slice(0, limit);
  return {
    records: page,
    cursorRevision: page.at(-1)?.revision ?? sinceRevision,
    hasMore: newerRecords.length > limit,
    syncEpoch: account.syncEpoch,
    latestRevision: account.revision,
  };
}

export function pushRecords(
  {database, account, userId, records, files}: UserContext,
  {syncEpoch, changes}: ApiSchemas['PushRequest'],
): ApiSchemas['PushResponse'] {
  if (changes.length > MAX_CHANGE_COUNT) {
    throw new ApiError(400, 'too_many_changes');
  }
  if (syncEpoch !== account.syncEpoch) {
    throw new ApiError(409, 'stale_sync_epoch');
  }
  let {revision} = account;

  function writeRecord({type, id, boatId, data}: RecordWrite): number {
    revision += 1;
    records.set(id, {type, id, boatId, revision, data});
    return revision;
  }

  function deleteRecord(record: RecordWrite): number {
    const tombstoneRevision = writeRecord({...record, data: null});
    files.delete(record.id);
    if (record.type === 'boat') {
      [...records.values()]
        .filter(({boatId, data}) => boatId === record.id && data !== null)
        .forEach(deleteRecord);
    }
    return tombstoneRevision;
  }

  function applyChange(change: PushedChange): ApiSchemas['PushResult'] {
    const {id, boatId, baseRevision, data} = change;
    const stored = records.get(id);
    const isRepeatedId = changes.find(other => other.id === id) !== change;
    if (isRepeatedId) {
      return {
        id,
        status: 'rejected',
        reason: 'invalid_record',
        revision: stored?.revision ?? 0,
      };
    }
    if (data === null && stored?.data === null) {
      return {id, status: 'applied', revision: stored.revision};
    }
    // A tombstone keeps the stored boat.
    const tombstone = stored ?? change;
    if (data === null) {
      return {id, status: 'applied', revision: deleteRecord(tombstone)};
    }
    const reason = hasMatchingIds(change)
      ? database.rejectionsByRecordId.get(id)
      : 'invalid_record';
    if (reason) {
      return {id, status: 'rejected', reason, revision: stored?.revision ?? 0};
    }
    const isCurrent = stored?.revision === baseRevision;
    if (stored?.data && !isCurrent) {
      return {id, status: 'conflict', revision: stored.revision};
    }
    if (stored?.data === null && stored.type === 'boat' && baseRevision > 0) {
      return {id, status: 'conflict', revision: stored.revision};
    }
    const isRevival = isCurrent && stored.boatId !== boatId;
    if (
      (stored?.data === null && !isRevival) ||
      records.get(boatId)?.data === null
    ) {
      return {id, status: 'conflict', revision: deleteRecord(tombstone)};
    }
    return {id, status: 'applied', revision: writeRecord(change)};
  }

  const results = changes.map(applyChange);
  if (revision > account.revision) {
    database.accountsByUserId.set(userId, {...account, revision});
    database.events.emit({userId, event: {type: 'records.changed', revision}});
  }
  return {results};
}

// The real server also validates `data` against the schema of its type.
function hasMatchingIds({type, id, boatId, data}: PushedChange): boolean {
  const expectedBoatId = type === 'boat' ? id : data?.boatId;
  return data?.id === id && boatId === expectedBoatId;
}

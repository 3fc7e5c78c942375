import type {UnknownAction} from '@reduxjs/toolkit';
import type {RecordChange} from '../../models/record-changes';
import {
  applyLocalChange,
  hasPendingMove,
  type RecordEntry,
} from '../../models/record-entry';
import {getBoatId, RECORD_TYPES} from '../../models/records';
import {
  mergePulledRecord,
  type PulledRecord,
} from '../../models/sync/merge-record';
import {applyPushOutcome} from '../../models/sync/push-batch';
import {getValue} from '../bucket-table';
import {listRejectedRecords} from '../sync/pending-records';
import {syncRequested} from '../sync/sync-activity-slice';
import {
  recordsPulled,
  recordsPushed,
  syncEpochChanged,
} from '../sync/sync-slice';
import {changesCommitted} from './commit-changes';
import {
  EMPTY_RECORD_TABLES,
  updateEntries,
  type RecordTables,
} from './record-tables';

// Not a slice: Immer would freeze every stored record on the first change.
export function recordsReducer(
  tables: RecordTables = EMPTY_RECORD_TABLES,
  action: UnknownAction,
): RecordTables {
  if (changesCommitted.match(action)) {
    return applyLocalChanges(
      tables,
      action.payload.filter(change => change.operation !== 'addLocalFile'),
    );
  }
  if (recordsPulled.match(action)) {
    const {records} = action.payload;
    // Boats go first, because the outcome for other records depends on their boat.
    const boats = records.filter(record => record.type === 'boat');
    const others = records.filter(record => record.type !== 'boat');
    return mergePulledRecords(mergePulledRecords(tables, boats), others);
  }
  if (recordsPushed.match(action)) {
    return updateEntries(tables, action.payload, applyPushOutcome);
  }
  if (syncEpochChanged.match(action)) {
    return resetRevisions(tables);
  }
  if (syncRequested.match(action)) {
    return updateEntries(
      tables,
      listRejectedRecords(tables),
      entry => entry && {...entry, rejectionReason: undefined},
    );
  }
  return tables;
}

function applyLocalChanges(
  tables: RecordTables,
  changes: readonly RecordChange[],
): RecordTables {
  const removedBoatIds = changes
    .filter(change => change.operation === 'remove' && change.type === 'boat')
    .map(change => change.id);

  // The server deletes a boat's records itself. A tombstone for each of them
  // would also delete one that another device has moved to another boat.
  function isDeletedByServer(entry: RecordEntry): boolean {
    return (
      entry.revision > 0 &&
      !hasPendingMove(entry) &&
      removedBoatIds.includes(getBoatId(entry.data))
    );
  }

  return updateEntries(tables, changes, (entry, change) =>
    change.operation === 'remove' &&
    change.type !== 'boat' &&
    entry &&
    !entry.isDeleted &&
    isDeletedByServer(entry)
      ? undefined
      : applyLocalChange(entry, change),
  );
}

function mergePulledRecords(
  tables: RecordTables,
  records: readonly PulledRecord[],
): RecordTables {
  const getBoatEntry = (boatId: string): RecordEntry | undefined =>
    getValue(tables.boat, boatId);
  return updateEntries(tables, records, (entry, pulled) =>
    mergePulledRecord(entry, pulled, getBoatEntry),
  );
}

/** The pull that follows gives a revision to each record that the server has. The rest are pushed. */
function resetRevisions(tables: RecordTables): RecordTables {
  const records = RECORD_TYPES.flatMap(type =>
    tables[type].flatMap(Object.keys).map(id => ({type, id})),
  );
  return updateEntries(
    tables,
    records,
    entry => entry && {...entry, revision: 0},
  );
}

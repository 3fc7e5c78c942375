import {listChangedFields, type RecordChange} from './record-changes';
import type {AnyRecord, ApiSchemas} from './records';

/** A stored record with its sync state. Optional fields are omitted to keep storage small. */
export interface RecordEntry<Data = AnyRecord> {
  data: Data;
  /** The server revision on which `data` is based, or 0 before the server has acknowledged it. */
  revision: number;
  /** Fields edited on this device since `revision`, or since creation. */
  changedFields?: string[];
  /** The record is deleted on this device. The entry stays until the server acknowledges that. */
  isDeleted?: true;
  /** Why the server refused the last push. The next edit clears it. */
  rejectionReason?: ApiSchemas['RejectionReason'];
}

export function isEntryPending(entry: RecordEntry): boolean {
  return (
    entry.revision === 0 ||
    entry.changedFields !== undefined ||
    entry.isDeleted === true
  );
}

/** Applies a local change and marks it pending. Returns `entry` itself when nothing changes. */
export function applyLocalChange(
  entry: RecordEntry | undefined,
  change: RecordChange,
): RecordEntry | undefined {
  if (change.operation === 'remove') {
    return (
      entry && {data: entry.data, revision: entry.revision, isDeleted: true}
    );
  }
  if (!entry) {
    return {data: change.record, revision: 0};
  }

  const editedFields = listChangedFields(entry.data, change.record);
  if (entry.isDeleted || editedFields.length === 0) {
    return entry;
  }
  return {
    // The spread keeps fields that a newer app version added.
    data: {...entry.data, ...change.record},
    revision: entry.revision,
    changedFields: [
      ...new Set([...(entry.changedFields ?? []), ...editedFields]),
    ],
  };
}

import {listChangedFields, type RecordChange} from './record-changes';
import type {AnyRecord, ApiSchemas} from './records';

/** How often each field was edited, on any device. A field that was never edited is absent. */
export type EditCounts = Readonly<Record<string, number>>;

/** A stored record with its sync state. Optional fields are omitted to keep storage small. */
export interface RecordEntry<Data = AnyRecord> {
  data: Data;
  /** The server revision on which `data` is based, or 0 before the server has acknowledged it. */
  revision: number;
  editCounts?: EditCounts;
  /** Fields whose edits the server does not have yet. */
  changedFields?: string[];
  /** The record is deleted on this device. The entry stays until the server acknowledges that. */
  isDeleted?: true;
  /** The server deleted the record with a boat that it had left. The next push restores it. */
  isRevived?: true;
  /** Why the server refused the last push. The next edit clears it. */
  rejectionReason?: ApiSchemas['RejectionReason'];
}

export function isEntryPending(entry: RecordEntry): boolean {
  return (
    entry.revision === 0 ||
    entry.changedFields !== undefined ||
    entry.isDeleted === true ||
    entry.isRevived === true
  );
}

export function getEditCount(
  {editCounts}: Pick<RecordEntry, 'editCounts'>,
  fieldName: string,
): number {
  return editCounts?.[fieldName] ?? 0;
}

/** True when the server may still have the record on another boat. */
export function hasPendingMove(entry: RecordEntry): boolean {
  return entry.revision === 0
    ? getEditCount(entry, 'boatId') > 0
    : entry.changedFields?.includes('boatId') === true;
}

/** Applies a local change and marks it pending. Returns `entry` itself when nothing changes. */
export function applyLocalChange(
  entry: RecordEntry | undefined,
  change: RecordChange,
): RecordEntry | undefined {
  if (entry?.isDeleted) {
    return entry;
  }
  if (change.operation === 'remove') {
    return (
      entry && {data: entry.data, revision: entry.revision, isDeleted: true}
    );
  }
  if (!entry) {
    return {data: change.record, revision: 0};
  }

  const editedFields = listChangedFields(entry.data, change.record);
  if (editedFields.length === 0) {
    return entry;
  }
  const editCounts = {...entry.editCounts};
  for (const fieldName of editedFields) {
    editCounts[fieldName] = getEditCount(entry, fieldName) + 1;
  }
  return {
    // The spread keeps fields that a newer app version added.
    data: {...entry.data, ...change.record},
    revision: entry.revision,
    editCounts,
    changedFields: [
      ...new Set([...(entry.changedFields ?? []), ...editedFields]),
    ],
    isRevived: entry.isRevived,
  };
}

import {listChangedFields, overlayFields} from '../record-changes';
import {
  getEditCount,
  hasPendingMove,
  type EditCounts,
  type RecordEntry,
} from '../record-entry';
import {getBoatId, type AnyRecord, type ApiSchemas} from '../records';

export type PulledRecord = ApiSchemas['PulledRecord'];

/** The `data` of a record on the server. */
type ServerData = AnyRecord & {editCounts?: EditCounts};

const COMPLETION_FIELDS = ['completedDate', 'completedByServiceId'];

/** Merges the server's version of a record into the device's. Returns undefined to remove the record. */
export function mergePulledRecord(
  entry: RecordEntry | undefined,
  pulled: PulledRecord,
  getBoatEntry: (boatId: string) => RecordEntry | undefined,
): RecordEntry | undefined {
  if (pulled.data === null) {
    const hasLeftDeletedBoat =
      entry !== undefined &&
      hasPendingMove(entry) &&
      getBoatEntry(pulled.boatId) === undefined &&
      getBoatEntry(getBoatId(entry.data)) !== undefined;
    return hasLeftDeletedBoat
      ? {...entry, revision: pulled.revision, isRevived: true}
      : undefined;
  }
  if (entry?.isDeleted || entry?.revision === pulled.revision) {
    return entry;
  }

  const serverEntry = parseServerData(
    pulled.data as ServerData,
    pulled.revision,
  );
  const merged = entry ? mergeFields(entry, serverEntry) : serverEntry;
  // The server deletes the record when it receives the boat's tombstone. An
  // attachment stays until then, because it follows an owner that has moved.
  const isBoatDeleted = getBoatEntry(getBoatId(merged.data))?.isDeleted;
  return isBoatDeleted && pulled.type !== 'attachment' ? undefined : merged;
}

function parseServerData(
  serverData: ServerData,
  revision: number,
): RecordEntry {
  if (serverData.editCounts === undefined) {
    return {data: serverData, revision};
  }
  const {editCounts, ...data} = serverData;
  return {data, revision, editCounts};
}

/**
 * Positive when the local value of `fieldName` wins, and negative when the
 * server's does. An edit has a higher count than every edit that its device had
 * seen, so it never loses to one of those.
 */
function compareEdits(
  local: RecordEntry,
  server: RecordEntry,
  fieldName: string,
): number {
  // Reopening a reminder deletes its successor, so a completion that had not
  // seen the reopening would leave no open reminder.
  if (COMPLETION_FIELDS.includes(fieldName)) {
    const reopenOrder = compareEdits(local, server, 'reopenCount');
    if (reopenOrder !== 0) {
      return reopenOrder;
    }
  }
  return getEditCount(local, fieldName) - getEditCount(server, fieldName);
}

/** Equal counts with different values are concurrent edits, of which the one that syncs last wins. */
function mergeFields(local: RecordEntry, server: RecordEntry): RecordEntry {
  const differingFields = listChangedFields(server.data, local.data);
  const changedFields = Object.keys(local.editCounts ?? {}).filter(
    fieldName => {
      const order = compareEdits(local, server, fieldName);
      return order === 0
        ? local.changedFields?.includes(fieldName) &&
            differingFields.includes(fieldName)
        : order > 0;
    },
  );
  if (changedFields.length === 0) {
    return {...server, isRevived: local.isRevived};
  }
  return {
    data: overlayFields(server.data, local.data, changedFields),
    revision: server.revision,
    editCounts: overlayFields(
      server.editCounts ?? {},
      local.editCounts ?? {},
      changedFields,
    ),
    changedFields,
    isRevived: local.isRevived,
  };
}

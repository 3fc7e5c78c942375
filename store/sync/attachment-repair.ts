import {
  removeRecord,
  upsertRecord,
  type RecordChange,
} from '../../models/record-changes';
import type {AnyRecord, Attachment} from '../../models/records';
import type {PulledRecord} from '../../models/sync/merge-record';
import {changesCommitted} from '../records/commit-changes';
import {selectRecord, selectRecords} from '../records/record-selectors';
import type {AppThunk, RootState} from '../store-types';
import {listPendingRecords} from './pending-records';
import {
  attachmentsRepaired,
  ownersDeleted,
  type DeletedOwner,
} from './sync-slice';

function buildDeletedOwner(record: AnyRecord): DeletedOwner {
  return {
    id: record.id,
    expenseId: 'expenseId' in record ? record.expenseId : null,
  };
}

/** Lists the records on this device that `pulledRecords` delete. */
export function listDeletedRecords(
  state: RootState,
  pulledRecords: readonly PulledRecord[],
): AnyRecord[] {
  return pulledRecords
    .filter(pulled => pulled.data === null)
    .flatMap(({type, id}) => selectRecord(state, type, id) ?? []);
}

/**
 * Stores those of `deletedRecords` that still have attachments, so that the
 * repair survives an interrupted pull.
 */
export function storeDeletedOwners(
  deletedRecords: readonly AnyRecord[],
): AppThunk {
  return (dispatch, getState) => {
    if (deletedRecords.length === 0) {
      return;
    }
    const state = getState();
    // The server deletes the attachments of a deleted boat.
    const ownerIds = new Set(
      selectRecords(state, 'attachment')
        .filter(({boatId}) => selectRecord(state, 'boat', boatId))
        .map(({ownerId}) => ownerId),
    );
    const owners = deletedRecords.filter(({id}) => ownerIds.has(id));
    dispatch(ownersDeleted(owners.map(buildDeletedOwner)));
  };
}

/**
 * Makes an attachment that one device added follow the owner that another moved
 * or deleted. Call it only with the last page of a pull.
 */
export function repairAttachments(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const pendingRecords = listPendingRecords(state.records);
    const pendingIds = new Set(pendingRecords.map(record => record.id));
    const locallyDeletedOwners = pendingRecords
      .filter(({entry}) => entry.isDeleted)
      .map(({entry}) => buildDeletedOwner(entry.data));
    const deletedOwnerById = new Map(
      [...state.sync.deletedOwners, ...locallyDeletedOwners].map(owner => [
        owner.id,
        owner,
      ]),
    );

    function listRepairs(attachment: Attachment): RecordChange[] {
      const owner = selectRecord(
        state,
        attachment.ownerType,
        attachment.ownerId,
      );
      if (!owner) {
        const deletedOwner = deletedOwnerById.get(attachment.ownerId);
        return deletedOwner
          ? [releaseAttachment(state, attachment, deletedOwner)]
          : [];
      }
      // Without a pending change, the rest of another device's move is still to come.
      const hasMissedMove =
        owner.boatId !== attachment.boatId &&
        (pendingIds.has(owner.id) || pendingIds.has(attachment.id));
      return hasMissedMove
        ? [upsertRecord('attachment', {...attachment, boatId: owner.boatId})]
        : [];
    }

    const changes = selectRecords(state, 'attachment').flatMap(listRepairs);
    if (changes.length > 0) {
      dispatch(changesCommitted(changes));
    }
    dispatch(attachmentsRepaired());
  };
}

function releaseAttachment(
  state: RootState,
  attachment: Attachment,
  {expenseId}: DeletedOwner,
): RecordChange {
  const expense = selectRecord(state, 'expense', expenseId);
  return expense
    ? upsertRecord('attachment', {
        ...attachment,
        boatId: expense.boatId,
        ownerType: 'expense',
        ownerId: expense.id,
      })
    : removeRecord('attachment', attachment.id);
}

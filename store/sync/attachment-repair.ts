import {
  removeRecord,
  upsertRecord,
  type RecordChange,
} from '../../models/record-changes';
import type {Attachment} from '../../models/records';
import type {PulledRecord} from '../../models/sync/merge-record';
import {changesCommitted} from '../records/commit-changes';
import {selectRecord, selectRecords} from '../records/record-selectors';
import type {AppThunk, RootState} from '../store-types';
import {listPendingRecords} from './pending-records';

export interface DeletedOwner {
  id: string;
  /** The linked expense, which takes over the receipts if it was kept. */
  expenseId: string | null;
}

/** Lists the records on this device that `pulledRecords` delete. */
export function listDeletedOwners(
  state: RootState,
  pulledRecords: readonly PulledRecord[],
): DeletedOwner[] {
  return pulledRecords
    .filter(pulled => pulled.data === null)
    .flatMap(({type, id}) => selectRecord(state, type, id) ?? [])
    .map(record => ({
      id: record.id,
      expenseId: 'expenseId' in record ? record.expenseId : null,
    }));
}

/**
 * Makes an attachment that one device added follow the owner that another moved
 * or deleted. Call it only after the last page of a pull.
 */
export function repairAttachments(
  deletedOwners: readonly DeletedOwner[],
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const deletedOwnerById = new Map(
      deletedOwners.map(owner => [owner.id, owner]),
    );
    const pendingIds = new Set(
      listPendingRecords(state.records).map(record => record.id),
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

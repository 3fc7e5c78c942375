import type {ExpenseSource} from '../../models/expenses/expense-source';
import type {ExpenseLink} from '../../models/expenses/linked-expense';
import type {AttachmentOwner} from '../../models/files/attachments';
import type {Expense} from '../../models/records';
import {selectOwnerAttachments} from '../files/file-selectors';
import {selectRecord} from '../records/record-selectors';
import {getRecord, type RecordTables} from '../records/record-tables';
import type {RootState} from '../store-types';

export type SourceTables = Pick<RecordTables, 'service' | 'trip'>;

/** Returns null for a manual expense, and when the source is missing or does not link back. */
export function findExpenseSource(
  tables: SourceTables,
  {id, sourceId}: Expense,
): ExpenseSource | null {
  if (sourceId === null) {
    return null;
  }
  const service = getRecord(tables.service, sourceId);
  if (service?.expenseId === id) {
    return {type: 'service', record: service};
  }
  const trip = getRecord(tables.trip, sourceId);
  return trip?.expenseId === id ? {type: 'trip', record: trip} : null;
}

/** Returns a new object on each call, so subscribe to it with `shallowEqual`. */
export function selectExpenseSource(
  state: RootState,
  expense: Expense,
): ExpenseSource | null {
  return findExpenseSource(state.records, expense);
}

/** A service and its expense share the service's receipts, unless the expense already has its own. */
export function selectReceiptOwner(
  state: RootState,
  expense: Expense,
): AttachmentOwner {
  const {id, boatId} = expense;
  const source = selectExpenseSource(state, expense);
  return source?.type === 'service' &&
    selectOwnerAttachments(state, id).length === 0
    ? {ownerType: 'service', ownerId: source.record.id, boatId}
    : {ownerType: 'expense', ownerId: id, boatId};
}

export function selectHasReceipt(state: RootState, expense: Expense): boolean {
  const {ownerId} = selectReceiptOwner(state, expense);
  return selectOwnerAttachments(state, ownerId).length > 0;
}

/** Reads the stored link of a service's or trip's `expenseId`. Not memoized: call it when saving. */
export function selectExpenseLink(
  state: RootState,
  expenseId: string | null,
): ExpenseLink | null {
  const expense = selectRecord(state, 'expense', expenseId);
  const source = expense && selectExpenseSource(state, expense);
  return source
    ? {source, expense, receipts: selectOwnerAttachments(state, expense.id)}
    : null;
}

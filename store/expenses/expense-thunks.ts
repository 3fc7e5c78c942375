import {applySharedFieldsToService} from '../../models/expenses/expense-source';
import {
  buildExpenseDeleteChanges,
  buildExpenseSaveChanges,
} from '../../models/expenses/linked-expense';
import {
  buildAttachmentChanges,
  type AttachmentsValue,
} from '../../models/files/attachments';
import type {Expense} from '../../models/records';
import {selectOwnerAttachments} from '../files/file-selectors';
import {selectCorrectionChanges} from '../maintenance/service-selectors';
import {commitChanges} from '../records/commit-changes';
import type {AppThunk} from '../store-types';
import {selectExpenseSource, selectReceiptOwner} from './link-selectors';

export function saveExpense(
  expense: Expense,
  receipts: AttachmentsValue,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const source = selectExpenseSource(state, expense);
    const sourceReceipts = source
      ? selectOwnerAttachments(state, source.record.id)
      : [];
    const owner = selectReceiptOwner(state, expense);
    const storedReceipts = selectOwnerAttachments(state, owner.ownerId);
    const reminderChanges =
      source?.type === 'service'
        ? selectCorrectionChanges(
            state,
            applySharedFieldsToService(source.record, expense),
          )
        : [];
    return dispatch(
      commitChanges([
        ...buildExpenseSaveChanges(expense, source, sourceReceipts),
        ...buildAttachmentChanges(owner, storedReceipts, receipts),
        ...reminderChanges,
      ]),
    );
  };
}

export function deleteExpense(expense: Expense): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const changes = buildExpenseDeleteChanges(
      expense,
      selectOwnerAttachments(state, expense.id),
      selectExpenseSource(state, expense),
    );
    return dispatch(commitChanges(changes));
  };
}

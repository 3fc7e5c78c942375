import {v5 as createUuidV5} from 'uuid';
import type {ExpenseSource} from '../../models/expenses/expense-source';
import {buildSourceSaveChanges} from '../../models/expenses/linked-expense';
import type {RecordChange} from '../../models/record-changes';
import {getEditCount, type RecordEntry} from '../../models/record-entry';
import {getValue} from '../bucket-table';
import type {RootState} from '../store-types';
import {selectExpenseLink} from './link-selectors';

/** The changes that save a service or trip with its linked expense. Not memoized: call it when saving. */
export function selectSourceSaveChanges(
  state: RootState,
  source: ExpenseSource,
  addsExpense: boolean,
): RecordChange[] {
  return buildSourceSaveChanges(source, {
    link: selectExpenseLink(state, source.record.expenseId),
    addsExpense,
    generateId: () => selectNextExpenseId(state, source),
  });
}

/**
 * Two devices that each add the cost derive the same ID, so it is counted once.
 * Each earlier link changes the ID, because a deleted record's ID cannot return.
 */
function selectNextExpenseId(
  state: RootState,
  {type, record}: ExpenseSource,
): string {
  const entry = getValue<RecordEntry>(state.records[type], record.id);
  const linkEditCount = entry ? getEditCount(entry, 'expenseId') : 0;
  return createUuidV5(
    `expense:${record.id}/${record.expenseId}/${linkEditCount}`,
    createUuidV5.URL,
  );
}

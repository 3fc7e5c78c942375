import {
  getSharedFields,
  type ExpenseSource,
} from '../../expenses/expense-source';
import {buildSourceSaveChanges} from '../../expenses/linked-expense';
import type {Money} from '../../money';
import {upsertRecord, type RecordChange} from '../../record-changes';
import type {Expense} from '../../records';
import {createKeyMatcher, getPaymentKey} from './duplicates';
import type {ImportPlan, PlannedRow} from './import-plan';

function getExpenseSource({record}: PlannedRow): ExpenseSource | null {
  if ('costCents' in record) {
    return {type: 'service', record};
  }
  return 'fuelCostCents' in record ? {type: 'trip', record} : null;
}

/** Lists the amounts or costs of `rows` that are above 0. */
export function listRowAmounts(rows: readonly PlannedRow[]): Money[] {
  return rows.flatMap(row => {
    const source = getExpenseSource(row);
    const fields = source ? getSharedFields(source) : row.record;
    return 'amountCents' in fields && fields.amountCents > 0 ? [fields] : [];
  });
}

/** Lists the new services or trips whose cost the user has not already entered or imported as an expense. */
export function listUnrecordedCosts(
  {newRows}: ImportPlan,
  storedExpenses: readonly Expense[],
): ExpenseSource[] {
  const isRecorded = createKeyMatcher(
    storedExpenses
      .filter(expense => expense.sourceType === 'manual')
      .map(getPaymentKey),
  );
  return newRows
    .map(getExpenseSource)
    .filter(source => source !== null)
    .filter(source => {
      const fields = getSharedFields(source);
      return fields.amountCents > 0 && !isRecorded(getPaymentKey(fields));
    });
}

/** Adds the plan's engines and records, and a linked expense for each of `expenseSources`. */
export function buildImportChanges(
  {recordType, newEngines, newRows}: ImportPlan,
  expenseSources: readonly ExpenseSource[],
  generateId: () => string,
): RecordChange[] {
  const sourceById = new Map(
    expenseSources.map(source => [source.record.id, source]),
  );
  const recordChanges = newRows.flatMap(({record}) => {
    const source = sourceById.get(record.id);
    return source
      ? buildSourceSaveChanges(source, {
          link: null,
          addsExpense: true,
          generateId,
        })
      : [upsertRecord(recordType, record)];
  });
  return newEngines
    .map(engine => upsertRecord('engine', engine))
    .concat(recordChanges);
}

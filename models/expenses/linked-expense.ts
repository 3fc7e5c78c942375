import {removeRecord, upsertRecord, type RecordChange} from '../record-changes';
import type {Attachment, Expense} from '../records';
import {
  applySharedFields,
  getSharedFields,
  getSourceCategory,
  getSourceTitle,
  type ExpenseSource,
} from './expense-source';

/** A source's link to its expense, as stored before the change. */
export interface ExpenseLink {
  source: ExpenseSource;
  expense: Expense;
  /** The attachments that the expense owns. */
  receipts: readonly Attachment[];
}

/** The initial value of "Also add as expense": off only for a cost that was saved without an expense. */
export function getInitialAddsExpense(
  source: ExpenseSource,
  link: ExpenseLink | null,
): boolean {
  return link !== null || getSharedFields(source).amountCents === 0;
}

interface SourceSaveOptions {
  link: ExpenseLink | null;
  addsExpense: boolean;
  generateId: () => string;
}

/** Saves a service or trip, and creates, updates or removes its expense. */
export function buildSourceSaveChanges(
  source: ExpenseSource,
  {link, addsExpense, generateId}: SourceSaveOptions,
): RecordChange[] {
  if (!addsExpense || getSharedFields(source).amountCents === 0) {
    return link
      ? buildExpenseDeleteChanges(link.expense, link.receipts, source)
      : [upsertRecord(source.type, source.record)];
  }

  const expense = link
    ? updateLinkedExpense(link, source)
    : createLinkedExpense(generateId(), source);
  return [
    upsertRecord(source.type, {...source.record, expenseId: expense.id}),
    upsertRecord('expense', expense),
    ...moveReceipts(link?.receipts ?? [], expense.boatId),
  ];
}

function moveReceipts(
  receipts: readonly Attachment[],
  boatId: string,
): RecordChange[] {
  return receipts.map(receipt =>
    upsertRecord('attachment', {...receipt, boatId}),
  );
}

function createLinkedExpense(id: string, source: ExpenseSource): Expense {
  return {
    id,
    ...getSharedFields(source),
    category: getSourceCategory(source),
    notes: null,
    sourceType: source.type,
    sourceId: source.record.id,
  };
}

/** A category chosen on the expense stays until the service's kind changes. */
function updateLinkedExpense(
  link: ExpenseLink,
  source: ExpenseSource,
): Expense {
  const category = getSourceCategory(source);
  const isCategoryChanged = category !== getSourceCategory(link.source);
  return {
    ...link.expense,
    ...getSharedFields(source),
    category: isCategoryChanged ? category : link.expense.category,
  };
}

interface SourceDeleteOptions {
  link: ExpenseLink | null;
  keepsExpense: boolean;
  /** The attachments that the source owns. */
  sourceReceipts: readonly Attachment[];
}

/** Deletes a service or trip. A kept expense becomes manual and takes over its receipts. */
export function buildSourceDeleteChanges(
  source: ExpenseSource,
  {link, keepsExpense, sourceReceipts}: SourceDeleteOptions,
): RecordChange[] {
  const sourceRemoval = removeRecord(source.type, source.record.id);
  if (link && keepsExpense) {
    return [...buildUnlinkChanges(link, sourceReceipts), sourceRemoval];
  }
  return [
    ...(link
      ? buildExpenseDeleteChanges(link.expense, link.receipts, null)
      : []),
    ...sourceReceipts.map(receipt => removeRecord('attachment', receipt.id)),
    sourceRemoval,
  ];
}

function buildUnlinkChanges(
  {source, expense, receipts}: ExpenseLink,
  sourceReceipts: readonly Attachment[],
): RecordChange[] {
  return [
    upsertRecord('expense', {
      ...expense,
      // A linked expense is listed under its source's title, and a manual one under its notes.
      notes: expense.notes ?? getSourceTitle(source),
      sourceType: 'manual',
      sourceId: null,
    }),
    ...sourceReceipts.map(receipt =>
      upsertRecord('attachment', {
        ...receipt,
        ownerType: 'expense',
        ownerId: expense.id,
        sortIndex: receipts.length + receipt.sortIndex,
      }),
    ),
  ];
}

/** Saves an expense, and carries its amount, currency, date and boat to its source. */
export function buildExpenseSaveChanges(
  expense: Expense,
  source: ExpenseSource | null,
  sourceReceipts: readonly Attachment[] = [],
): RecordChange[] {
  const changes = [upsertRecord('expense', expense)];
  if (source) {
    changes.push(
      upsertRecord(source.type, applySharedFields(source, expense)),
      ...moveReceipts(sourceReceipts, expense.boatId),
    );
  }
  return changes;
}

/** Deletes an expense with its receipts. Its source keeps the cost and loses the link. */
export function buildExpenseDeleteChanges(
  expense: Expense,
  receipts: readonly Attachment[],
  source: ExpenseSource | null,
): RecordChange[] {
  const changes = [
    ...receipts.map(receipt => removeRecord('attachment', receipt.id)),
    removeRecord('expense', expense.id),
  ];
  if (source) {
    changes.push(
      upsertRecord(source.type, {...source.record, expenseId: null}),
    );
  }
  return changes;
}

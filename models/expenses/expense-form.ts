import * as z from 'zod';
import {
  createAmountSchema,
  createBoatIdSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import {
  createAttachmentsSchema,
  type AttachmentsValue,
} from '../files/attachments';
import type {Formatters} from '../formatters';
import {MAX_NOTES_LENGTH, type Expense} from '../records';
import {EXPENSE_CATEGORIES} from './categories';

export interface ExpenseFormOutput extends Omit<
  Expense,
  'id' | 'sourceType' | 'sourceId'
> {
  receipts: AttachmentsValue;
}

export interface ExpenseFormValues extends Omit<
  ExpenseFormOutput,
  'amountCents' | 'notes'
> {
  amountCents: string;
  notes: string;
}

const MIN_AMOUNT = 0.01;

/** The amount is 0 until the form supplies it. */
export function createExpense(
  fields: Pick<Expense, 'id' | 'boatId' | 'date' | 'currency'>,
): Expense {
  return {
    ...fields,
    amountCents: 0,
    category: 'fuel',
    notes: null,
    sourceType: 'manual',
    sourceId: null,
  };
}

export function getExpenseFormValues(
  {boatId, date, amountCents, currency, category, notes}: Expense,
  receipts: AttachmentsValue,
  {formatAmount}: Formatters,
): ExpenseFormValues {
  return {
    amountCents: amountCents === 0 ? '' : formatAmount(amountCents, currency),
    currency,
    category,
    boatId,
    date,
    notes: notes ?? '',
    receipts,
  };
}

export function createExpenseFormSchema(
  context: SchemaContext,
): z.ZodType<ExpenseFormOutput, ExpenseFormValues> {
  return z.object({
    amountCents: requireValue(
      createAmountSchema(context, MIN_AMOUNT),
      context.t('expenses.form.amountRequired'),
    ),
    currency: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    boatId: createBoatIdSchema(context),
    date: z.string(),
    notes: createTextSchema(context, MAX_NOTES_LENGTH),
    receipts: createAttachmentsSchema(context),
  });
}

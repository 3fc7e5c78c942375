import type {Expense} from '../records';

export type ExpenseCategory = Expense['category'];

export const EXPENSE_CATEGORIES: readonly ExpenseCategory[] = [
  'fuel',
  'mooring',
  'maintenance',
  'repair',
  'equipment',
  'insurance',
  'other',
];

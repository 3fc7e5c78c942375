import type {Expense} from '../records';
import type {ExpenseCategory} from './categories';
import type {Period} from './periods';

/** An absent field matches every expense. */
export interface ExpenseFilter {
  boatId?: string;
  category?: ExpenseCategory;
  period?: Period;
  currency?: string;
}

export function filterExpenses(
  expenses: readonly Expense[],
  {boatId, category, period, currency}: ExpenseFilter,
): Expense[] {
  return expenses.filter(
    expense =>
      (!boatId || expense.boatId === boatId) &&
      (!category || expense.category === category) &&
      (!period || expense.date.startsWith(period)) &&
      (!currency || expense.currency === currency),
  );
}

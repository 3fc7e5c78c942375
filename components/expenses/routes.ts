import type {ExpenseFilter} from '../../models/expenses/expense-filter';
import type {Period} from '../../models/expenses/periods';

export type ExpensesStackRoutes = {
  Expenses: undefined;
  /** `period` defaults to this month. */
  Summaries: {period?: Period} | undefined;
  FilteredExpenses: ExpenseFilter;
};

export type ExpenseModalRoutes = {
  ExpenseEdit: {expenseId?: string};
};

import type {Period} from '../../models/expenses/periods';

export type ExpensesStackRoutes = {
  Expenses: undefined;
  /** `period` defaults to this month. */
  Summaries: {period?: Period} | undefined;
};

export type ExpenseModalRoutes = {
  ExpenseEdit: {expenseId?: string};
};

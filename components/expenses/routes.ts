export type ExpensesStackRoutes = {
  Expenses: undefined;
  Summaries: undefined;
};

export type ExpenseModalRoutes = {
  ExpenseEdit: {expenseId?: string};
};

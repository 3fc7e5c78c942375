export const expenses = {
  add: 'Add expense',
  addFirst: 'Add your first expense',
  search: 'Search expenses',
  emptyTitle: 'No expenses yet',
  emptyMessage:
    'Note fuel, mooring and repairs to see what your boat costs each month and year.',
  noBoatMessage: 'Add a boat to keep track of what it costs.',
  hasReceipt: 'with receipt',
  total_one: 'expense',
  total_other: 'expenses',
  categories: {
    fuel: 'Fuel',
    mooring: 'Mooring',
    maintenance: 'Maintenance',
    repair: 'Repair',
    equipment: 'Equipment',
    insurance: 'Insurance',
    other: 'Other',
  },
  filter: {
    allCategories: 'All categories',
    allDates: 'All dates',
    wholeYear: 'All of {{year}}',
    emptyTitle: 'No matching expenses',
    emptyMessage: 'Try another category or month.',
    clear: 'Clear filters',
  },
  fields: {
    amount: 'Amount',
    category: 'Category',
  },
  form: {
    newTitle: 'New expense',
    editTitle: 'Edit expense',
    notesPlaceholder: 'What was it for?',
    amountRequired: 'Enter the amount.',
    saved: 'Expense saved',
    delete: 'Delete expense',
    deleteTitle: 'Delete this expense?',
    deleteMessage: 'The expense and any receipts will be removed.',
  },
  link: {
    addsExpense: 'Also add as expense',
    deleteQuestion: 'Delete its expense of {{amount}} as well?',
    keepExpense: 'Keep the expense',
    deleteBoth: 'Delete both',
    service: {
      removalWarning:
        'Saving will delete the linked expense and its notes. The service keeps its receipts.',
      description:
        'From this service. Cost, date, boat and receipts change in both.',
      moveWarning:
        'The service moves to this boat too, and loses its engine hours.',
      deleteMessage:
        'The service and its receipts stay, but its cost no longer counts in your totals.',
    },
    trip: {
      removalWarning:
        'Saving will delete the linked expense, with its notes and receipts.',
      description: 'From this trip. Cost, date and boat change in both.',
      moveWarning:
        'The trip moves to this boat too, and loses its engine hours.',
      deleteMessage:
        'The expense and any receipts will be removed. The trip stays in your log.',
    },
  },
};

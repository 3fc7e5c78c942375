export const expenses = {
  categories: {
    fuel: 'Fuel',
    mooring: 'Mooring',
    maintenance: 'Maintenance',
    repair: 'Repair',
    equipment: 'Equipment',
    insurance: 'Insurance',
    other: 'Other',
  },
  link: {
    addsExpense: 'Also add as expense',
    deleteQuestion: 'Delete its expense of {{amount}} as well?',
    keepExpense: 'Keep the expense',
    deleteBoth: 'Delete both',
  },
};

export const home = {
  welcome: {
    title: 'Welcome aboard',
    message:
      'Keep your boat’s services, papers, trips and costs in one place. Works offline.',
  },
  allArchived: {
    title: 'No boat in use',
    message_one:
      'Your boat is archived, and its records are safe. Restore it when it is back in the water.',
    message_other:
      'Your boats are archived, and their records are safe. Restore one when it is back in the water.',
    action: 'Show archived boats',
  },
  hours: {
    noEngine: 'No engine yet',
    noEngineHint: 'Add one to track hours',
    engineCount_one: '{{count, number}} engine',
    engineCount_other: '{{count, number}} engines',
    boatCount_one: 'On {{count, number}} boat',
    boatCount_other: 'On {{count, number}} boats',
  },
  staleHours: {
    oneBoat_one:
      'The hours on {{boat}} were last read {{count, number}} day ago. A service may be due.',
    oneBoat_other:
      'The hours on {{boat}} were last read {{count, number}} days ago. A service may be due.',
    severalBoats_one:
      '{{count, number}} engine was last read over {{days, number}} days ago. A service may be due.',
    severalBoats_other:
      '{{count, number}} engines were last read over {{days, number}} days ago. A service may be due.',
    action: 'Update',
  },
  quickActions: {
    service: 'Service',
    serviceLabel: 'Log service',
    trip: 'Trip',
    tripLabel: 'Log trip',
    expense: 'Expense',
    expenseLabel: 'Add expense',
  },
};

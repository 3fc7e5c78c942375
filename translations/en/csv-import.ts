export const csvImport = {
  title: 'Import a spreadsheet',
  noBoat: 'Add a boat first, then bring in its history from a spreadsheet.',
  steps: {source: 'File', mapping: 'Columns', preview: 'Preview'},
  stepProgress: 'Step {{step, number}} of {{total, number}}: {{name}}',
  continue: 'Continue',
  recordTypes: {
    service: 'Services',
    expense: 'Expenses',
    trip: 'Trips',
    reminder: 'Reminders',
  },
  unnamedColumn: 'Column {{number, number}}',
  unknownDeparture: 'Not recorded',
  source: {
    introTitle: 'Bring your history aboard',
    introMessage:
      'Save a sheet of services, expenses, trips or reminders as “CSV UTF-8”. You see every row before anything is saved.',
    chooseFile: 'Choose a file',
    changeFile: 'Choose another file',
    unnamedFile: 'Spreadsheet',
    rowCount_one: '{{count, number}} row',
    rowCount_other: '{{count, number}} rows',
    recordType: 'What is in this file?',
    compatibility:
      'Works with Excel, Numbers, Google Sheets, and exports from LubeLogger and Hullkeep.',
    columnHints: {
      service:
        'Each row needs a date and a title. Cost, engine hours, kind and notes are optional.',
      expense:
        'Each row needs a date and an amount. Category, currency and notes are optional.',
      trip: 'Each row needs a date. Places, times, fuel, engine hours and notes can come with it.',
      reminder:
        'Each row needs a title, and a due date or due engine hours. Intervals are optional.',
    },
  },
  fileErrors: {
    emptyFile: 'This file has no rows to import.',
    fileTooLarge:
      'This file is larger than the {{maxSizeMb, number}} MB limit. Split it into smaller files.',
    tooManyRows:
      'This file has more than the limit of {{maxRowCount, number}} rows. Split it into smaller files.',
    tooManyColumns:
      'This file has more than the limit of {{maxColumnCount, number}} columns. Remove the ones you don’t need.',
    tooManyQuoteErrors:
      'Many lines of this file have unmatched quotation marks. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    notUtf8:
      'This file isn’t UTF-8 text. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    workbook:
      'This file is a workbook. Open it in your spreadsheet app and save the sheet as “CSV UTF-8”.',
    unreadable:
      'Couldn’t read this file. Check that it is on this phone and saved as “CSV UTF-8”.',
    diskFull: 'This phone’s storage is full. Free some space and try again.',
  },
  mapping: {
    intro: 'Check what each column of your file becomes. Tap one to change it.',
    notImported: 'Not imported',
    missingColumn: 'Choose the column that holds “{{field}}”.',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} new service',
      service_other: '{{count, number}} new services',
      expense_one: '{{count, number}} new expense',
      expense_other: '{{count, number}} new expenses',
      trip_one: '{{count, number}} new trip',
      trip_other: '{{count, number}} new trips',
      reminder_one: '{{count, number}} new reminder',
      reminder_other: '{{count, number}} new reminders',
    },
    nothingNew: 'Nothing new to import',
    whichEngine: 'Which engine is meant?',
    total: 'Total {{amounts}}',
    newEngineCount_one: '{{count, number}} new engine',
    newEngineCount_other: '{{count, number}} new engines',
    skippedCount_one: '{{count, number}} line skipped',
    skippedCount_other: '{{count, number}} lines skipped',
    adjustedCount_one: '{{count, number}} row adjusted',
    adjustedCount_other: '{{count, number}} rows adjusted',
    duplicateCount_one: '{{count, number}} already in Hullkeep',
    duplicateCount_other: '{{count, number}} already in Hullkeep',
    ignoredColumns_one: 'Column not imported: {{columns}}',
    ignoredColumns_other: 'Columns not imported: {{columns}}',
    lists: {
      label: 'Rows to show',
      new: 'New ({{total, number}})',
      adjusted: 'Adjusted ({{total, number}})',
      skipped: 'Skipped ({{total, number}})',
      duplicate: 'Already there ({{total, number}})',
    },
    line: 'Line {{lineNumber}}',
    dueOn: 'Due {{date}}',
    dueAt: 'Due at {{hours}}',
    doneOn: 'Done {{date}}',
    import_one: 'Import {{count, number}} row',
    import_other: 'Import {{count, number}} rows',
    engineRequired: 'Choose the engines marked above.',
    saveFailed:
      'Couldn’t save to this phone, so nothing was imported. Free some space and try again.',
  },
  choices: {
    meaningOf: '“{{text}}” means',
    fuelUnit: 'Fuel is in',
    fuelUnits: {L: 'Litres', gal: 'US gallons'},
    negatesAmounts: 'Costs are negative numbers',
    negatesAmountsHint:
      'As on a bank statement. Positive amounts are then skipped.',
    boat: 'Rows for “{{name}}” go to',
    skipRows: 'Don’t import them',
    engine: 'Engine “{{name}}” of {{boat}} is',
    unnamedEngine: 'Engine hours of {{boat}} belong to',
    newEngine: 'A new engine',
    tooManyNames:
      'This file names too many boats or engines to list. Go back and check its columns.',
    engineRequired: 'Choose an engine.',
    usesMeterHours: 'Hours are from the new meter',
    usesMeterHoursHint:
      'The old meter’s hours are added to rows after its replacement.',
  },
  rowErrors: {
    aboveHeader: 'This line is above the column headings.',
    repeatedHeader: 'This line repeats the column headings.',
    totalRow: 'This line is a total.',
    unclosedQuote: 'A quotation mark on this line is unmatched.',
    extraCells:
      'This line has more cells than there are columns. A number or text may have been split in two.',
    missingValue: '“{{column}}” is empty.',
    missingDue: 'A reminder needs a due date or due hours.',
    repeatWithoutDue:
      'An interval in months needs a due date, and one in hours needs due hours.',
    textTooLong:
      'The text is too long. A title holds {{maxTitleLength, number}} characters and notes hold {{maxNotesLength, number}}.',
    invalidDate: '“{{value}}” in “{{column}}” isn’t a valid date.',
    invalidTime: '“{{value}}” in “{{column}}” isn’t a valid time.',
    endBeforeStart: 'The trip ends before it starts.',
    invalidNumber: '“{{value}}” in “{{column}}” isn’t a number.',
    negativeNumber: '“{{value}}” in “{{column}}” is below zero.',
    negativeAmount: '“{{value}}” is a refund or income, not a cost.',
    zeroAmount: 'An expense needs an amount above zero.',
    outOfRange: '“{{value}}” in “{{column}}” is too large.',
    tooManyDecimals: '“{{value}}” in “{{column}}” has too many decimal places.',
    unknownUnit: '“{{value}}” has a unit that doesn’t fit “{{column}}”.',
    unknownCurrency: 'The currency of “{{value}}” in “{{column}}” isn’t known.',
    ambiguousCurrency:
      '“{{value}}” could be in several currencies. Choose one above.',
    conflictingCurrency:
      'This line gives two different currencies for “{{value}}”.',
    invalidCoordinate: '“{{value}}” in “{{column}}” isn’t a valid coordinate.',
    incompletePosition: 'A position needs both a latitude and a longitude.',
    unassignedBoat:
      'This line names another boat. Choose one above to import it.',
    unassignedEngine: 'Choose this line’s engine above.',
  },
  adjustments: {
    titleShortened: 'Shortened, full text in notes',
    unknownCategory: 'Unknown category, kept in notes',
    unknownKind: 'Unknown kind, kept in notes',
    amountRounded: 'Amount rounded',
    hoursRounded: 'Hours rounded',
    hoursInNotes: 'Other engine’s hours kept in notes',
    endsNextDay: 'Ends the next day',
  },
  costQuestion: {
    title: 'Add the costs as expenses too?',
    message_one:
      '{{count, number}} row has a cost. As an expense it also counts in your summaries.',
    message_other:
      '{{count, number}} rows have a cost. As expenses they also count in your summaries.',
    add: 'Add expenses',
    skip: 'Don’t add',
  },
  result: {
    title: {
      service_one: '{{count, number}} service imported',
      service_other: '{{count, number}} services imported',
      expense_one: '{{count, number}} expense imported',
      expense_other: '{{count, number}} expenses imported',
      trip_one: '{{count, number}} trip imported',
      trip_other: '{{count, number}} trips imported',
      reminder_one: '{{count, number}} reminder imported',
      reminder_other: '{{count, number}} reminders imported',
    },
    message:
      'Saved on this phone. You can undo the import until you leave this screen.',
    expenseCount: 'Expenses added',
    engineCount: 'Engines added',
    duplicateCount: 'Already in Hullkeep',
    skippedCount: 'Lines skipped',
    undo: 'Undo import',
    undoFailed:
      'Couldn’t save to this phone, so the import isn’t undone yet. Free some space and try again.',
    undoneTitle: 'Import undone',
    undoneMessage: 'Everything that it added has been removed.',
    backToPreview: 'Back to the preview',
    importAnother: 'Import another file',
  },
};

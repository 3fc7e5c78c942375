export const CSV_RECORD_TYPES = [
  'service',
  'expense',
  'trip',
  'reminder',
] as const;
export type CsvRecordType = (typeof CSV_RECORD_TYPES)[number];

/** The fields that a column can hold, in the order of an exported file. */
export const CSV_FIELDS = {
  service: [
    'boat',
    'date',
    'title',
    'kind',
    'engine',
    'engineHours',
    'cost',
    'currency',
    'notes',
  ],
  expense: ['boat', 'date', 'category', 'amount', 'currency', 'notes'],
  trip: [
    'boat',
    'startDate',
    'startTime',
    'endDate',
    'endTime',
    'fromName',
    'toName',
    'fuelUsed',
    'fuelUnit',
    'fuelCost',
    'currency',
    'engine',
    'engineHours',
    'startLat',
    'startLng',
    'endLat',
    'endLng',
    'notes',
  ],
  reminder: [
    'boat',
    'title',
    'engine',
    'dueDate',
    'dueHours',
    'repeatMonths',
    'repeatHours',
    'leadDays',
    'completedDate',
  ],
} as const;

export type CsvField = (typeof CSV_FIELDS)[CsvRecordType][number];

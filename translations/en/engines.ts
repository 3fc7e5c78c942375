export const engines = {
  title: 'Engines',
  add: 'Add engine',
  addHint: 'Track its hours and service it on time.',
  unnamed: 'Engine',
  horsepower: '{{horsepower, number}} hp',
  fields: {
    position: 'Position',
    make: 'Make',
    model: 'Model',
    serialNo: 'Serial number',
    horsepower: 'Power (hp)',
    fuelType: 'Fuel',
  },
  fuelTypes: {
    diesel: 'Diesel',
    petrol: 'Petrol',
    electric: 'Electric',
    other: 'Other',
  },
  form: {
    newTitle: 'New engine',
    editTitle: 'Edit engine',
    makeExample: 'e.g. Yanmar',
    modelExample: 'e.g. 3YM30',
    positionExample: 'e.g. Starboard',
    hoursHint: 'What the hour meter shows today.',
    duplicateName:
      'Give each engine its own position, such as Port or Starboard.',
  },
  hoursField: {
    label: 'Engine hours',
    previousReading: 'Previous reading: {{hours}} on {{date}}',
    lowerThanRecorded: 'Hours lower than recorded ({{hours}})',
    useNewMeter: 'Enter what the new meter shows.',
    lifetimeTotal: '{{hours}} in total, with the old meter’s hours',
  },
  validation: {
    hoursRequired: 'Enter the hours on the meter.',
    futureDate: 'Choose today or an earlier date.',
    beforePreviousMeter: 'Choose a date after the previous meter was fitted.',
  },
  update: {
    title: 'Update hours',
    shortAction: 'Update',
    placeholder: 'Hours on the meter',
    blankHint: 'Skip any engine you didn’t read.',
    saved_one: '{{count, number}} reading saved',
    saved_other: '{{count, number}} readings saved',
  },
  readingAge: {
    today: 'Read today',
    yesterday: 'Read yesterday',
    daysAgo_one: 'Read {{count, number}} day ago',
    daysAgo_other: 'Read {{count, number}} days ago',
  },
  readings: {
    title: 'Readings',
    latest: 'Latest readings',
    showAll_one: 'Show {{count, number}} reading',
    showAll_other: 'Show all {{count, number}} readings',
    total_one: 'reading',
    total_other: 'readings',
    hint: 'The highest reading sets the engine’s hours. Tap a reading to correct it.',
    highestIsNotLatest:
      'This reading sets the hours, but a later one is lower. Tap the wrong one to correct it.',
    meterValue: '{{hours}} on the new meter',
    sources: {
      engine: 'First reading',
      engineHoursReading: 'Meter reading',
      service: 'Service',
      trip: 'Trip',
    },
    editTitle: 'Correct reading',
    delete: 'Delete reading',
    deleteTitle: 'Delete this reading?',
    deleteMessage: 'The highest remaining reading will set the engine’s hours.',
  },
  meter: {
    title: 'Meter replaced',
    description: 'Carry the hours over to a new meter.',
    date: 'Replaced on',
    oldMeterHours: 'Old meter’s last reading',
    oldMeterHint: 'If it had stopped, add the hours it missed.',
    newMeterHours: 'New meter’s first reading',
    explanation:
      'From this date on, enter hours as the new meter shows them. Hullkeep adds the old meter’s hours, so your reminders stay right.',
    hoursAdded: 'New meter: {{hours}} are added',
    hoursSubtracted: 'New meter: {{hours}} are taken off',
    undo: 'Undo',
    undoTitle: 'Undo this meter replacement?',
    undoMessage:
      'Readings after {{date}} go back to what the meter showed. Readings of that day stay as they are, so check them afterwards.',
  },
  deletion: {
    action: 'Delete engine',
    title: 'Delete “{{name}}”?',
    message:
      'Its meter readings are deleted. Its services, trips and reminders with a due date are kept.',
    reminders_one:
      'This reminder is due by hours only and is deleted too:\n{{titles}}',
    reminders_other:
      'These reminders are due by hours only and are deleted too:\n{{titles}}',
  },
  missing: {
    title: 'Engine deleted',
    message: 'This engine is no longer in your records.',
  },
};

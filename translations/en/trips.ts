export const trips = {
  add: 'Log trip',
  addFirst: 'Log your first trip',
  search: 'Search trips',
  autoLogging: 'Auto GPS logging — coming soon',
  emptyTitle: 'No trips yet',
  emptyMessage: 'Log where you went, the fuel you used and your engine hours.',
  noBoatMessage: 'Add a boat to start its trip log.',
  spokenRoute: '{{fromName}} to {{toName}}',
  runHours: 'engine {{hours}}',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    daysAndHours: '{{days}} d {{hours}} h',
  },
  totals: {
    trips_one: 'trip',
    trips_other: 'trips',
    fuel: 'fuel',
    perEngineHour: 'per engine hour',
  },
  fields: {
    fromName: 'From',
    startAt: 'Start',
    toName: 'To',
    endAt: 'End',
    fuelUsed: 'Fuel used',
    fuelUnit: 'Fuel unit',
    fuelCost: 'Fuel cost',
  },
  form: {
    newTitle: 'Log trip',
    editTitle: 'Edit trip',
    fromPlaceholder: 'Harbour or anchorage',
    hoursPlaceholder: 'Meter reading on arrival',
    fromRequired: 'Enter where the trip started.',
    endBeforeStart: 'The end can’t be before the start.',
    saved: 'Trip saved',
    delete: 'Delete trip',
    deleteTitle: 'Delete this trip?',
    deleteMessage:
      'The trip and any engine hours logged with it will be removed.',
  },
  position: {
    use: 'Use current position',
    locating: 'Finding your position…',
    openSettings: 'Open Settings',
    startPosition: {
      use: 'Use current position for the start',
      clear: 'Clear the start position',
    },
    endPosition: {
      use: 'Use current position for the end',
      clear: 'Clear the end position',
    },
    north: '{{angle}} N',
    south: '{{angle}} S',
    east: '{{angle}} E',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep isn’t allowed to use your location. Allow it in Settings, or save the trip without a position.',
      disabled:
        'Location is turned off on this phone. Turn it on and try again, or save the trip without a position.',
      timeout:
        'Finding your position took too long. Try again on deck, with a clear view of the sky.',
      unavailable:
        'This phone can’t find its position right now. Try again, or save the trip without a position.',
    },
  },
};

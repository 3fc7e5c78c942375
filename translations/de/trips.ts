import type {Translation} from '..';

export const trips: Translation['trips'] = {
  add: 'Törn eintragen',
  addFirst: 'Ersten Törn eintragen',
  search: 'Törns suchen',
  autoLogging: 'GPS-Aufzeichnung – demnächst',
  emptyTitle: 'Noch keine Törns',
  emptyMessage:
    'Halte deine Ziele, den Verbrauch und die Betriebsstunden fest.',
  noBoatMessage: 'Füge ein Boot hinzu, um sein Logbuch zu beginnen.',
  spokenRoute: '{{fromName}} nach {{toName}}',
  runHours: 'Motor {{hours}}',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    daysAndHours: '{{days}} T. {{hours}}\u00a0h',
  },
  totals: {
    trips_one: 'Törn',
    trips_other: 'Törns',
    fuel: 'Kraftstoff',
    perEngineHour: 'je Betriebsstunde',
  },
  fields: {
    fromName: 'Von',
    startAt: 'Abfahrt',
    toName: 'Nach',
    endAt: 'Ankunft',
    fuelUsed: 'Verbrauch',
    fuelUnit: 'Kraftstoffeinheit',
    fuelCost: 'Kraftstoffkosten',
  },
  form: {
    newTitle: 'Törn eintragen',
    editTitle: 'Törn ändern',
    fromPlaceholder: 'Hafen oder Ankerplatz',
    hoursPlaceholder: 'Zählerstand bei Ankunft',
    fromRequired: 'Gib ein, wo der Törn begonnen hat.',
    endBeforeStart: 'Die Ankunft kann nicht vor der Abfahrt liegen.',
    saved: 'Törn gespeichert',
    delete: 'Törn löschen',
    deleteTitle: 'Diesen Törn löschen?',
    deleteMessage:
      'Der Törn und die dazu eingetragenen Betriebsstunden werden gelöscht.',
  },
  position: {
    use: 'Aktuelle Position',
    locating: 'Position wird bestimmt …',
    openSettings: 'Einstellungen',
    startPosition: {
      use: 'Aktuelle Position als Start verwenden',
      clear: 'Startposition entfernen',
    },
    endPosition: {
      use: 'Aktuelle Position als Ziel verwenden',
      clear: 'Zielposition entfernen',
    },
    north: '{{angle}} N',
    south: '{{angle}} S',
    east: '{{angle}} E',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep darf deinen Standort nicht nutzen. Erlaube es in den Einstellungen oder speichere den Törn ohne Position.',
      disabled:
        'Die Ortung ist auf diesem Gerät ausgeschaltet. Schalte sie ein und versuche es erneut, oder speichere den Törn ohne Position.',
      timeout:
        'Die Ortung hat zu lange gedauert. Versuche es an Deck mit freier Sicht zum Himmel erneut.',
      unavailable:
        'Dieses Gerät findet seine Position gerade nicht. Versuche es erneut oder speichere den Törn ohne Position.',
    },
  },
};

import type {Translation} from '..';

export const trips: Translation['trips'] = {
  add: 'Tocht vastleggen',
  addFirst: 'Leg je eerste tocht vast',
  search: 'Tochten zoeken',
  autoLogging: 'Automatisch gps-log – binnenkort',
  emptyTitle: 'Nog geen tochten',
  emptyMessage: 'Leg je bestemmingen, brandstofverbruik en draaiuren vast.',
  noBoatMessage: 'Voeg een boot toe om het logboek te beginnen.',
  spokenRoute: '{{fromName}} naar {{toName}}',
  runHours: 'motor {{hours}}',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}}\u00a0u {{minutes}} min',
    daysAndHours: '{{days}} d {{hours}}\u00a0u',
  },
  totals: {
    trips_one: 'tocht',
    trips_other: 'tochten',
    fuel: 'brandstof',
    perEngineHour: 'per draaiuur',
  },
  fields: {
    fromName: 'Van',
    startAt: 'Vertrek',
    toName: 'Naar',
    endAt: 'Aankomst',
    fuelUsed: 'Verbruik',
    fuelUnit: 'Brandstofeenheid',
    fuelCost: 'Brandstofkosten',
  },
  form: {
    newTitle: 'Tocht vastleggen',
    editTitle: 'Bewerk tocht',
    fromPlaceholder: 'Haven of ankerplaats',
    hoursPlaceholder: 'Urenstand bij aankomst',
    fromRequired: 'Voer in waar de tocht begon.',
    endBeforeStart: 'De aankomst kan niet voor het vertrek liggen.',
    saved: 'Tocht opgeslagen',
    delete: 'Tocht verwijderen',
    deleteTitle: 'Deze tocht verwijderen?',
    deleteMessage:
      'De tocht en de daarbij vastgelegde draaiuren worden verwijderd.',
  },
  position: {
    use: 'Huidige positie',
    locating: 'Positie bepalen…',
    openSettings: 'Instellingen',
    startPosition: {
      use: 'Huidige positie gebruiken voor het vertrek',
      clear: 'Vertrekpositie wissen',
    },
    endPosition: {
      use: 'Huidige positie gebruiken voor de aankomst',
      clear: 'Aankomstpositie wissen',
    },
    north: '{{angle}} N',
    south: '{{angle}} Z',
    east: '{{angle}} O',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep mag je locatie niet gebruiken. Sta het toe in Instellingen, of sla de tocht op zonder positie.',
      disabled:
        'Locatie staat uit op deze telefoon. Zet die aan en probeer het opnieuw, of sla de tocht op zonder positie.',
      timeout:
        'Het bepalen van je positie duurde te lang. Probeer het opnieuw aan dek, met vrij zicht op de lucht.',
      unavailable:
        'Deze telefoon kan nu geen positie bepalen. Probeer het opnieuw, of sla de tocht op zonder positie.',
    },
  },
};

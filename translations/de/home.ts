import type {Translation} from '..';

export const home: Translation['home'] = {
  welcome: {
    title: 'Willkommen an Bord',
    message:
      'Wartung, Papiere, Törns und Kosten deines Boots an einem Ort. Auch offline.',
  },
  allArchived: {
    title: 'Kein Boot in Betrieb',
    message_one:
      'Dein Boot ist archiviert, seine Einträge bleiben erhalten. Reaktiviere es, sobald es wieder im Wasser ist.',
    message_other:
      'Deine Boote sind archiviert, ihre Einträge bleiben erhalten. Reaktiviere eines, sobald es wieder im Wasser ist.',
    action: 'Archivierte Boote anzeigen',
  },
  hours: {
    noEngine: 'Noch kein Motor',
    noEngineHint: 'Hinzufügen und Stunden erfassen',
    engineCount_one: '{{count, number}} Motor',
    engineCount_other: '{{count, number}} Motoren',
    boatCount_one: 'Auf {{count, number}} Boot',
    boatCount_other: 'Auf {{count, number}} Booten',
  },
  staleHours: {
    oneBoat_one:
      'Die Betriebsstunden von {{boat}} wurden zuletzt vor {{count, number}} Tag abgelesen. Vielleicht ist ein Service fällig.',
    oneBoat_other:
      'Die Betriebsstunden von {{boat}} wurden zuletzt vor {{count, number}} Tagen abgelesen. Vielleicht ist ein Service fällig.',
    severalBoats_one:
      '{{count, number}} Motor wurde seit über {{days, number}} Tagen nicht abgelesen. Vielleicht ist ein Service fällig.',
    severalBoats_other:
      '{{count, number}} Motoren wurden seit über {{days, number}} Tagen nicht abgelesen. Vielleicht ist ein Service fällig.',
    action: 'Eintragen',
  },
  quickActions: {
    service: 'Service',
    serviceLabel: 'Service eintragen',
    trip: 'Törn',
    tripLabel: 'Törn eintragen',
    expense: 'Ausgabe',
    expenseLabel: 'Ausgabe erfassen',
  },
};

import type {Translation} from '..';

export const home: Translation['home'] = {
  welcome: {
    title: 'Welkom aan boord',
    message:
      'Onderhoud, papieren, tochten en kosten van je boot op één plek. Werkt ook offline.',
  },
  allArchived: {
    title: 'Geen boot in de vaart',
    message_one:
      'Je boot is gearchiveerd en de gegevens blijven bewaard. Zet de boot terug zodra die weer in het water ligt.',
    message_other:
      'Je boten zijn gearchiveerd en de gegevens blijven bewaard. Zet een boot terug zodra die weer in het water ligt.',
    action: 'Gearchiveerde boten tonen',
  },
  hours: {
    noEngine: 'Nog geen motor',
    noEngineHint: 'Voeg er een toe voor draaiuren',
    engineCount_one: '{{count, number}} motor',
    engineCount_other: '{{count, number}} motoren',
    boatCount_one: 'Op {{count, number}} boot',
    boatCount_other: 'Op {{count, number}} boten',
  },
  staleHours: {
    oneBoat_one:
      'De draaiuren van {{boat}} zijn {{count, number}} dag geleden voor het laatst afgelezen. Misschien is het tijd voor een beurt.',
    oneBoat_other:
      'De draaiuren van {{boat}} zijn {{count, number}} dagen geleden voor het laatst afgelezen. Misschien is het tijd voor een beurt.',
    severalBoats_one:
      '{{count, number}} motor is al meer dan {{days, number}} dagen niet afgelezen. Misschien is het tijd voor een beurt.',
    severalBoats_other:
      '{{count, number}} motoren zijn al meer dan {{days, number}} dagen niet afgelezen. Misschien is het tijd voor een beurt.',
    action: 'Bijwerken',
  },
  quickActions: {
    service: 'Beurt',
    serviceLabel: 'Beurt vastleggen',
    trip: 'Tocht',
    tripLabel: 'Tocht vastleggen',
    expense: 'Uitgave',
    expenseLabel: 'Uitgave toevoegen',
  },
};

import type {Translation} from '..';

export const home: Translation['home'] = {
  welcome: {
    title: 'Ti diamo il benvenuto a bordo',
    message:
      'Manutenzione, documenti, uscite e spese della tua barca in un unico posto. Funziona anche offline.',
  },
  allArchived: {
    title: 'Nessuna barca in uso',
    message_one:
      'La tua barca è archiviata e i suoi dati sono al sicuro. Riattivala quando torna in acqua.',
    message_other:
      'Le tue barche sono archiviate e i loro dati sono al sicuro. Riattivane una quando torna in acqua.',
    action: 'Vedi barche archiviate',
  },
  hours: {
    noEngine: 'Nessun motore',
    noEngineHint: 'Aggiungilo e segui le ore',
    engineCount_one: '{{count, number}} motore',
    engineCount_other: '{{count, number}} motori',
    boatCount_one: 'Su {{count, number}} barca',
    boatCount_other: 'Su {{count, number}} barche',
  },
  staleHours: {
    oneBoat_one:
      'L’ultima lettura delle ore di {{boat}} è di {{count, number}} giorno fa. Forse è ora del tagliando.',
    oneBoat_other:
      'L’ultima lettura delle ore di {{boat}} è di {{count, number}} giorni fa. Forse è ora del tagliando.',
    severalBoats_one:
      '{{count, number}} motore è senza letture da oltre {{days, number}} giorni. Forse è ora del tagliando.',
    severalBoats_other:
      '{{count, number}} motori sono senza letture da oltre {{days, number}} giorni. Forse è ora del tagliando.',
    action: 'Aggiorna',
  },
  quickActions: {
    service: 'Intervento',
    serviceLabel: 'Registra intervento',
    trip: 'Uscita',
    tripLabel: 'Registra uscita',
    expense: 'Spesa',
    expenseLabel: 'Aggiungi spesa',
  },
};

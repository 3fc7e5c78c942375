import type {Translation} from '..';

export const sync: Translation['sync'] = {
  title: 'Backup',
  statusLabel: 'Stato del backup: {{status}}',
  states: {
    backedUp: {
      title: 'Backup aggiornato',
      message:
        'Tutti i tuoi dati sono al sicuro, anche se il telefono finisce in mare.',
    },
    waiting: {
      title: 'Backup in corso',
      message:
        'Le ultime modifiche sono in viaggio. Continua pure come sempre.',
    },
    restoring: {
      title: 'Ripristino in corso',
      message: 'I tuoi dati stanno ancora arrivando dal backup.',
    },
    offline: {
      title: 'Offline',
      message:
        'Le modifiche sono salvate su questo telefono e andranno nel backup appena torni online.',
    },
    signedOut: {
      title: 'Accesso richiesto',
      message:
        'Le modifiche sono salvate su questo telefono. Accedi per farne il backup.',
    },
    unreachable: {
      title: 'Backup non raggiungibile',
      message:
        'Le modifiche sono salvate su questo telefono e Hullkeep continua a riprovare.',
    },
    storageFailed: {
      title: 'Backup in pausa',
      message: 'Libera spazio su questo telefono, poi ripeti il backup.',
    },
    refused: {
      title: 'Backup incompleto',
      message:
        'Il backup degli elementi qui sotto non è riuscito. Sono ancora su questo telefono.',
    },
  },
  blocked: {
    offline: 'Sei offline. Riprova quando hai una connessione.',
    signedOut: 'Accedi per fare il backup e ricevere le modifiche.',
    unreachable: 'Il server non risponde. Riprova più tardi.',
    storageFailed: 'Libera spazio su questo telefono e riprova.',
  },
  summary: {
    changes_one: '{{count, number}} modifica in attesa',
    changes_other: '{{count, number}} modifiche in attesa',
    files_one: '{{count, number}} file in attesa',
    files_other: '{{count, number}} file in attesa',
    refused_one: '{{count, number}} rifiutato',
    refused_other: '{{count, number}} rifiutati',
  },
  lastBackup: 'Ultimo backup',
  noBackupYet: 'Ancora nessuno',
  records: 'Dati',
  files: 'File e foto',
  nothingWaiting: 'Niente in attesa',
  backUpNow: 'Esegui backup ora',
  signIn: 'Accedi',
  otherDevices:
    'Accedi con lo stesso indirizzo e-mail su un altro telefono o tablet per avere i tuoi dati anche lì.',
  refused: {
    heading: 'Senza backup',
    types: {
      boat: 'Barca',
      engine: 'Motore',
      engineHoursReading: 'Ore motore',
      reminder: 'Promemoria',
      service: 'Intervento',
      trip: 'Uscita',
      expense: 'Spesa',
      document: 'Documento',
      photo: 'Foto',
      attachment: 'File',
    },
    reasons: {
      quotaExceeded:
        'Nel backup non c’è spazio per altri file. Elimina quelli che non servono più.',
      tooLarge: 'Il file è troppo grande per il server.',
      unreadable:
        'Il file non è più su questo telefono. Rimuovilo e aggiungilo di nuovo.',
      unsupportedType: 'Il server non accetta questo tipo di file.',
      invalid_record:
        'Uno dei suoi dati non è stato accettato. Controllalo e salva di nuovo.',
      record_too_large: 'Il contenuto è troppo lungo. Accorcia le note.',
      record_limit_reached:
        'Il backup è pieno. Elimina i dati che non servono più.',
    },
  },
  restore: {
    title: 'Ripristino dei tuoi dati',
    message: 'Le tue barche e i documenti sono in arrivo.',
    progressLabel: 'Avanzamento del ripristino',
    percentage: '{{percentage, number}}%',
    continueInBackground: 'Continua in background',
    failedTitle: 'Impossibile recuperare i tuoi dati',
    failures: {
      offline: 'Sei offline. Hullkeep riprenderà da qui appena torni online.',
      unreachable:
        'Il server non risponde. Non hai perso nulla e Hullkeep continua a riprovare.',
      signedOut:
        'La sessione è scaduta. Accedi di nuovo per riprendere da qui.',
      storageFailed:
        'La memoria di questo telefono potrebbe essere piena. Libera spazio e riprova.',
    },
    continueWithLocalData: 'Usa i dati del telefono',
    noBoatTitle: 'I tuoi dati non sono ancora qui',
    noBoatMessage:
      'Se nel backup ci sono barche, compariranno al termine del ripristino.',
    noBoatAction: 'Vedi stato del backup',
  },
};

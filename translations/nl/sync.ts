import type {Translation} from '..';

export const sync: Translation['sync'] = {
  title: 'Back-up',
  statusLabel: 'Back-upstatus: {{status}}',
  states: {
    backedUp: {
      title: 'Back-up actueel',
      message:
        'Al je gegevens zijn veilig, zelfs als deze telefoon overboord gaat.',
    },
    waiting: {
      title: 'Back-up loopt',
      message: 'Je laatste wijzigingen zijn onderweg. Ga gerust verder.',
    },
    restoring: {
      title: 'Herstel loopt',
      message: 'Je gegevens komen nog binnen uit je back-up.',
    },
    offline: {
      title: 'Offline',
      message:
        'Wijzigingen worden op deze telefoon opgeslagen en gaan naar je back-up zodra je verbinding hebt.',
    },
    signedOut: {
      title: 'Uitgelogd',
      message:
        'Wijzigingen worden op deze telefoon opgeslagen. Log in om er een back-up van te maken.',
    },
    unreachable: {
      title: 'Back-up niet bereikbaar',
      message:
        'Wijzigingen worden op deze telefoon opgeslagen en Hullkeep blijft het proberen.',
    },
    storageFailed: {
      title: 'Back-up gepauzeerd',
      message: 'Maak ruimte vrij op deze telefoon en start de back-up opnieuw.',
    },
    refused: {
      title: 'Back-up onvolledig',
      message:
        'Van de onderdelen hieronder kon geen back-up worden gemaakt. Ze staan nog op deze telefoon.',
    },
  },
  blocked: {
    offline: 'Je bent offline. Probeer het opnieuw als je verbinding hebt.',
    signedOut: 'Log in om een back-up te maken en wijzigingen op te halen.',
    unreachable: 'De server reageert niet. Probeer het later opnieuw.',
    storageFailed: 'Maak ruimte vrij op deze telefoon en probeer het opnieuw.',
  },
  summary: {
    changes_one: '{{count, number}} wijziging wacht',
    changes_other: '{{count, number}} wijzigingen wachten',
    files_one: '{{count, number}} bestand wacht',
    files_other: '{{count, number}} bestanden wachten',
    refused_one: '{{count, number}} geweigerd',
    refused_other: '{{count, number}} geweigerd',
  },
  lastBackup: 'Laatste back-up',
  noBackupYet: 'Nog geen',
  records: 'Gegevens',
  files: 'Bestanden en foto’s',
  nothingWaiting: 'Niets in de wacht',
  backUpNow: 'Nu back-up maken',
  signIn: 'Inloggen',
  otherDevices:
    'Log op een andere telefoon of tablet in met hetzelfde e-mailadres, dan heb je je gegevens ook daar.',
  refused: {
    heading: 'Niet in de back-up',
    types: {
      boat: 'Boot',
      engine: 'Motor',
      engineHoursReading: 'Draaiuren',
      reminder: 'Herinnering',
      service: 'Beurt',
      trip: 'Tocht',
      expense: 'Uitgave',
      document: 'Document',
      photo: 'Foto',
      attachment: 'Bestand',
    },
    reasons: {
      quotaExceeded:
        'Er passen geen bestanden meer in je back-up. Verwijder wat je niet meer nodig hebt.',
      tooLarge: 'Het bestand is te groot voor de server.',
      unreadable:
        'Het bestand staat niet meer op deze telefoon. Verwijder het en voeg het opnieuw toe.',
      unsupportedType: 'De server accepteert dit bestandstype niet.',
      invalid_record:
        'Een van de velden is niet geaccepteerd. Controleer ze en sla opnieuw op.',
      record_too_large: 'Dit is te lang. Kort de notities in.',
      record_limit_reached:
        'Je back-up is vol. Verwijder gegevens die je niet meer nodig hebt.',
    },
  },
  restore: {
    title: 'Je gegevens worden hersteld',
    message: 'Je boten en papieren zijn onderweg.',
    progressLabel: 'Voortgang van het herstel',
    percentage: '{{percentage, number}}%',
    continueInBackground: 'Doorgaan op de achtergrond',
    failedTitle: 'Gegevens ophalen is mislukt',
    failures: {
      offline:
        'Je bent offline. Hullkeep gaat hier verder zodra je verbinding hebt.',
      unreachable:
        'De server reageert niet. Er gaat niets verloren en Hullkeep blijft het proberen.',
      signedOut: 'Je bent uitgelogd. Log opnieuw in om hier verder te gaan.',
      storageFailed:
        'Misschien is de opslag van deze telefoon vol. Maak ruimte vrij en probeer het opnieuw.',
    },
    continueWithLocalData: 'Verder met wat er al is',
    noBoatTitle: 'Je gegevens zijn er nog niet',
    noBoatMessage:
      'De boten uit je back-up verschijnen zodra het herstel klaar is.',
    noBoatAction: 'Back-upstatus bekijken',
  },
};

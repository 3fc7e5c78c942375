import type {Translation} from '..';

export const sync: Translation['sync'] = {
  title: 'Backup',
  statusLabel: 'Backup-Status: {{status}}',
  states: {
    backedUp: {
      title: 'Gesichert',
      message:
        'Alle deine Einträge sind sicher, selbst wenn dieses Gerät über Bord geht.',
    },
    waiting: {
      title: 'Backup läuft',
      message: 'Deine letzten Änderungen sind unterwegs. Mach einfach weiter.',
    },
    restoring: {
      title: 'Wiederherstellung',
      message: 'Deine Einträge werden noch aus deinem Backup geladen.',
    },
    offline: {
      title: 'Offline',
      message:
        'Änderungen werden auf diesem Gerät gespeichert und gesichert, sobald du eine Verbindung hast.',
    },
    signedOut: {
      title: 'Abgemeldet',
      message:
        'Änderungen werden auf diesem Gerät gespeichert. Melde dich an, um sie zu sichern.',
    },
    unreachable: {
      title: 'Backup nicht erreichbar',
      message:
        'Änderungen werden auf diesem Gerät gespeichert, und Hullkeep versucht es weiter.',
    },
    storageFailed: {
      title: 'Backup pausiert',
      message: 'Gib auf diesem Gerät Speicher frei und sichere dann erneut.',
    },
    refused: {
      title: 'Backup unvollständig',
      message:
        'Die folgenden Einträge ließen sich nicht sichern. Sie sind noch auf diesem Gerät.',
    },
  },
  blocked: {
    offline:
      'Du bist offline. Versuche es erneut, sobald du eine Verbindung hast.',
    signedOut: 'Melde dich an, um Änderungen zu sichern und abzurufen.',
    unreachable: 'Der Server antwortet nicht. Versuche es später erneut.',
    storageFailed: 'Gib auf diesem Gerät Speicher frei und versuche es erneut.',
  },
  summary: {
    changes_one: '{{count, number}} Änderung wartet',
    changes_other: '{{count, number}} Änderungen warten',
    files_one: '{{count, number}} Datei wartet',
    files_other: '{{count, number}} Dateien warten',
    refused_one: '{{count, number}} abgelehnt',
    refused_other: '{{count, number}} abgelehnt',
  },
  lastBackup: 'Letztes Backup',
  noBackupYet: 'Noch keines',
  records: 'Einträge',
  files: 'Dateien und Fotos',
  nothingWaiting: 'Nichts offen',
  backUpNow: 'Jetzt sichern',
  signIn: 'Anmelden',
  otherDevices:
    'Melde dich auf einem anderen Handy oder Tablet mit derselben E-Mail-Adresse an, dann hast du deine Einträge auch dort.',
  refused: {
    heading: 'Nicht gesichert',
    types: {
      boat: 'Boot',
      engine: 'Motor',
      engineHoursReading: 'Betriebsstunden',
      reminder: 'Erinnerung',
      service: 'Service',
      trip: 'Törn',
      expense: 'Ausgabe',
      document: 'Dokument',
      photo: 'Foto',
      attachment: 'Datei',
    },
    reasons: {
      quotaExceeded:
        'In deinem Backup ist kein Platz für weitere Dateien. Lösche welche, die du nicht mehr brauchst.',
      tooLarge: 'Die Datei ist zu groß für den Server.',
      unreadable:
        'Die Datei ist nicht mehr auf diesem Gerät. Entferne sie und füge sie erneut hinzu.',
      unsupportedType: 'Der Server nimmt diesen Dateityp nicht an.',
      invalid_record:
        'Eine Angabe wurde nicht angenommen. Prüfe den Eintrag und speichere ihn erneut.',
      record_too_large: 'Der Eintrag ist zu lang. Kürze seine Notizen.',
      record_limit_reached:
        'Dein Backup ist voll. Lösche Einträge, die du nicht mehr brauchst.',
    },
  },
  restore: {
    title: 'Deine Einträge werden geladen',
    message: 'Deine Boote und Papiere sind unterwegs.',
    progressLabel: 'Fortschritt der Wiederherstellung',
    percentage: '{{percentage, number}}\u00a0%',
    continueInBackground: 'Im Hintergrund fortsetzen',
    failedTitle: 'Deine Einträge ließen sich nicht laden',
    failures: {
      offline:
        'Du bist offline. Hullkeep macht an dieser Stelle weiter, sobald du eine Verbindung hast.',
      unreachable:
        'Der Server antwortet nicht. Nichts geht verloren, und Hullkeep versucht es weiter.',
      signedOut:
        'Du wurdest abgemeldet. Melde dich erneut an, um an dieser Stelle weiterzumachen.',
      storageFailed:
        'Vielleicht ist auf diesem Gerät kein Platz mehr. Gib Speicher frei und versuche es erneut.',
    },
    continueWithLocalData: 'Daten auf diesem Gerät nutzen',
    noBoatTitle: 'Deine Einträge sind noch nicht da',
    noBoatMessage:
      'Die Boote aus deinem Backup erscheinen, sobald die Wiederherstellung fertig ist.',
    noBoatAction: 'Backup-Status ansehen',
  },
};

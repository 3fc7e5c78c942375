import type {Translation} from '..';

export const settings: Translation['settings'] = {
  title: 'Einstellungen',
  version: 'Hullkeep {{version}}',
  account: {title: 'Konto', signedIn: 'Angemeldet', signedOut: 'Abgemeldet'},
  notifications: {
    title: 'Benachrichtigungen',
    maintenance: 'Fällige Wartung',
    maintenanceDescription: 'Vor der Fälligkeit und am Tag selbst',
    documents: 'Ablaufende Dokumente',
    documentsDescription: '30 Tage vorher und am Tag selbst',
  },
  units: {
    title: 'Einheiten und Währung',
    fuel: 'Kraftstoff',
    length: 'Länge',
    L: 'Liter',
    gal: 'US-Gallonen',
    m: 'Meter',
    ft: 'Fuß',
    currency: 'Standardwährung',
    currencyHint:
      'Gilt für neue Einträge und die Auswertung. Bestehende Einträge behalten ihre Währung.',
  },
  data: {
    title: 'Deine Daten',
    import: 'Tabelle importieren',
    importDescription: 'Services, Ausgaben, Törns oder Erinnerungen',
    export: 'Alles exportieren',
    exportDescription: 'Tabellen, Fotos und Dokumente',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Einträge bleiben auf diesem Gerät und sind bis zur nächsten Anmeldung ausgeblendet. So lange gibt es keine Benachrichtigungen.',
    pendingMessage:
      'Einige Änderungen sind noch nicht gesichert. Sie bleiben nur auf diesem Gerät und sind bis zur nächsten Anmeldung ausgeblendet. So lange gibt es keine Benachrichtigungen.',
    failed:
      'Die Abmeldung ist fehlgeschlagen. Vielleicht ist auf diesem Gerät kein Platz mehr.',
  },
  deleteAccount: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Alle Boote, Einträge, Fotos und Dokumente von {{email}} werden von diesem Gerät, deinen anderen Geräten und aus dem Backup gelöscht. Das lässt sich nicht rückgängig machen.',
    unreachable:
      'Zum Löschen deines Kontos brauchst du eine Verbindung. Prüfe sie und versuche es erneut.',
    signInFirst: 'Melde dich erneut an, bevor du dein Konto löschst.',
    failed:
      'Dein Konto ließ sich nicht vollständig löschen. Versuche es erneut.',
  },
};

import type {Translation} from '..';

export const documents: Translation['documents'] = {
  add: 'Dokument hinzufügen',
  search: 'Dokumente suchen',
  types: {
    insurance: 'Versicherung',
    registration: 'Zulassung',
    warranty: 'Garantie',
    survey: 'Gutachten',
    other: 'Sonstiges',
  },
  status: {expiresSoon: 'Läuft bald ab', expired: 'Abgelaufen'},
  validity: {
    noExpiry: 'unbefristet',
    until: 'bis {{date}}',
    renewed: 'erneuert',
  },
  totals: {
    documents_one: 'Dokument',
    documents_other: 'Dokumente',
    expired_one: 'abgelaufen',
    expired_other: 'abgelaufen',
    expiresSoon_one: 'läuft bald ab',
    expiresSoon_other: 'laufen bald ab',
  },
  noBoat: 'Füge ein Boot hinzu und bewahre hier Police und Bootspapiere auf.',
  empty: {
    title: 'Noch keine Dokumente',
    message:
      'Bewahre hier Police, Zulassung und Garantien auf. Sie lassen sich auch ohne Empfang öffnen.',
    action: 'Erstes Dokument hinzufügen',
  },
  availability: {
    offlineComplete_one: 'Du bist offline. Dein Dokument ist auf diesem Gerät.',
    offlineComplete_other:
      'Du bist offline. Alle {{count, number}} Dokumente sind auf diesem Gerät.',
    offlineIncomplete_one:
      'Du bist offline. {{count, number}} Dokument ist noch nicht auf diesem Gerät.',
    offlineIncomplete_other:
      'Du bist offline. {{count, number}} Dokumente sind noch nicht auf diesem Gerät.',
    incomplete_one:
      '{{count, number}} Dokument ist noch nicht auf diesem Gerät.',
    incomplete_other:
      '{{count, number}} Dokumente sind noch nicht auf diesem Gerät.',
    missing: 'Noch nicht auf diesem Gerät',
  },
  expiring: {
    title: 'Zu erneuern',
    showAll: 'Alle {{total, number}} anzeigen',
  },
  renew: 'Erneuern',
  renewNamed: '{{title}} erneuern',
  viewer: {
    expiredAgo_one: 'Seit {{count, number}} Tag abgelaufen.',
    expiredAgo_other: 'Seit {{count, number}} Tagen abgelaufen.',
    expiresToday: 'Läuft heute ab.',
    expiresIn_one: 'Läuft in {{count, number}} Tag ab.',
    expiresIn_other: 'Läuft in {{count, number}} Tagen ab.',
    renewed: 'Dieses Dokument wurde erneuert.',
    openRenewal: 'Neues öffnen',
  },
  form: {
    newTitle: 'Neues Dokument',
    editTitle: 'Dokument ändern',
    renewTitle: 'Dokument erneuern',
    renewHint:
      'Füge das neue Dokument hinzu und prüfe seine Laufzeit. Das alte bleibt lesbar, ohne Benachrichtigungen.',
    type: 'Art',
    issueDate: 'Ausgestellt',
    expiryDate: 'Gültig bis',
    expiryBeforeIssue: 'Wähle das Ausstellungsdatum oder ein späteres.',
    pagesRequired: 'Füge ein PDF, ein Foto oder einen Scan hinzu.',
  },
  pages: {
    hint: 'PDF, JPEG, PNG oder HEIC, je bis zu {{limit, number}} MB.',
    scan: 'Scan',
    library: 'Foto',
    files: 'PDF/Datei',
    numbered: 'Seite {{number, number}}',
    remove: 'Seite {{number, number}} entfernen',
    moveEarlier: 'Seite {{number, number}} nach vorn verschieben',
    moveLater: 'Seite {{number, number}} nach hinten verschieben',
    scanNextTitle: 'Seite hinzugefügt',
    scanNextMessage: 'Hat das Dokument noch eine Seite?',
    scanNext: 'Nächste Seite scannen',
  },
  deleteTitle: '„{{title}}“ löschen?',
  deleteMessage:
    'Das Dokument und seine Seiten werden von all deinen Geräten und aus deinem Backup gelöscht.',
};

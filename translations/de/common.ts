import type {Translation} from '..';

export const common: Translation['common'] = {
  appName: 'Hullkeep',
  add: 'Hinzufügen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  next: 'Weiter',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  loading: 'Wird geladen',
  boat: 'Boot',
  date: 'Datum',
  title: 'Titel',
  notes: 'Notizen',
  optional: 'Optional',
  choose: 'Auswählen',
  notSet: 'Keine Angabe',
  fieldValue: '{{label}}: {{value}}',
  clearField: '{{label}} leeren',
  tabs: {
    home: 'Start',
    maintenance: 'Wartung',
    documents: 'Dokumente',
    trips: 'Törns',
    expenses: 'Ausgaben',
    withCount_one: '{{label}}, {{count, number}} zu erledigen',
    withCount_other: '{{label}}, {{count, number}} zu erledigen',
  },
  units: {L: 'L', gal: 'gal', m: 'm', ft: 'ft'},
  quantity: '{{value}}\u00a0{{unit}}',
  hours: '{{value}}\u00a0h',
  currency: {label: 'Währung', search: 'Währung suchen'},
  boatSwitcher: {
    allBoats: 'Alle Boote',
    title: 'Boot auswählen',
    search: 'Boote suchen',
  },
  noBoat: {
    title: 'Noch kein Boot',
    action: 'Erstes Boot hinzufügen',
  },
  search: {
    clear: 'Suche leeren',
    noResultsTitle: 'Nichts gefunden',
    noResultsMessage:
      'Keine Treffer für „{{query}}“. Versuche es mit weniger oder anderen Wörtern.',
  },
  form: {
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Deine Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
    hasErrors: 'Prüfe die oben markierten Felder.',
    saveFailed:
      'Das Speichern auf diesem Gerät ist fehlgeschlagen. Deine Eingaben sind noch da. Gib Speicher frei und versuche es erneut.',
    recordDeleted:
      'Dieser Eintrag wurde auf einem anderen Gerät gelöscht und lässt sich nicht mehr speichern.',
  },
  storage: {
    unstoredChanges:
      'Deine letzten Änderungen sind noch nicht auf diesem Gerät gespeichert. Vielleicht ist der Speicher voll.',
  },
};

import type {Translation} from '..';

export const expenses: Translation['expenses'] = {
  add: 'Ausgabe erfassen',
  addFirst: 'Erste Ausgabe erfassen',
  search: 'Ausgaben suchen',
  emptyTitle: 'Noch keine Ausgaben',
  emptyMessage:
    'Erfasse Kraftstoff, Liegeplatz und Reparaturen und sieh, was dein Boot pro Monat und Jahr kostet.',
  noBoatMessage: 'Füge ein Boot hinzu, um seine Kosten im Blick zu behalten.',
  hasReceipt: 'mit Beleg',
  total_one: 'Ausgabe',
  total_other: 'Ausgaben',
  categories: {
    fuel: 'Kraftstoff',
    mooring: 'Liegeplatz',
    maintenance: 'Wartung',
    repair: 'Reparatur',
    equipment: 'Ausrüstung',
    insurance: 'Versicherung',
    other: 'Sonstiges',
  },
  filter: {
    allCategories: 'Alle Kategorien',
    allDates: 'Alle Monate',
    wholeYear: 'Ganzes Jahr {{year}}',
    emptyTitle: 'Keine passenden Ausgaben',
    emptyMessage: 'Wähle eine andere Kategorie oder einen anderen Monat.',
    clear: 'Filter zurücksetzen',
  },
  fields: {
    amount: 'Betrag',
    category: 'Kategorie',
  },
  form: {
    newTitle: 'Neue Ausgabe',
    editTitle: 'Ausgabe ändern',
    notesPlaceholder: 'Wofür war die Ausgabe?',
    amountRequired: 'Gib den Betrag ein.',
    saved: 'Ausgabe gespeichert',
    delete: 'Ausgabe löschen',
    deleteTitle: 'Diese Ausgabe löschen?',
    deleteMessage: 'Die Ausgabe wird samt Belegen gelöscht.',
  },
  link: {
    addsExpense: 'Auch als Ausgabe erfassen',
    deleteQuestion: 'Auch die zugehörige Ausgabe über {{amount}} löschen?',
    keepExpense: 'Ausgabe behalten',
    deleteBoth: 'Beides löschen',
    service: {
      removalWarning:
        'Beim Speichern wird die zugehörige Ausgabe samt Notizen gelöscht. Der Service behält seine Belege.',
      description:
        'Aus diesem Service. Kosten, Datum, Boot und Belege ändern sich in beiden Einträgen.',
      moveWarning:
        'Auch der Service wechselt zu diesem Boot und verliert seine Betriebsstunden.',
      deleteMessage:
        'Der Service und seine Belege bleiben, aber seine Kosten zählen nicht mehr zu deinen Summen.',
    },
    trip: {
      removalWarning:
        'Beim Speichern wird die zugehörige Ausgabe samt Notizen und Belegen gelöscht.',
      description:
        'Aus diesem Törn. Kosten, Datum und Boot ändern sich in beiden Einträgen.',
      moveWarning:
        'Auch der Törn wechselt zu diesem Boot und verliert seine Betriebsstunden.',
      deleteMessage:
        'Die Ausgabe wird samt Belegen gelöscht. Der Törn bleibt in deinem Logbuch.',
    },
  },
};

import type {Translation} from '..';

export const common: Translation['common'] = {
  appName: 'Hullkeep',
  add: 'Aggiungi',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fine',
  edit: 'Modifica',
  next: 'Avanti',
  save: 'Salva',
  tryAgain: 'Riprova',
  loading: 'Caricamento',
  boat: 'Barca',
  date: 'Data',
  title: 'Titolo',
  notes: 'Note',
  optional: 'Facoltativo',
  choose: 'Scegli',
  notSet: 'Non indicato',
  fieldValue: '{{label}}: {{value}}',
  clearField: 'Cancella «{{label}}»',
  tabs: {
    home: 'Home',
    maintenance: 'Manutenzione',
    documents: 'Documenti',
    trips: 'Uscite',
    expenses: 'Spese',
    withCount_one: '{{label}}, {{count, number}} richiede attenzione',
    withCount_other: '{{label}}, {{count, number}} richiedono attenzione',
  },
  units: {L: 'L', gal: 'gal', m: 'm', ft: 'ft'},
  quantity: '{{value}}\u00a0{{unit}}',
  hours: '{{value}}\u00a0h',
  currency: {label: 'Valuta', search: 'Cerca valute'},
  boatSwitcher: {
    allBoats: 'Tutta la flotta',
    title: 'Scegli una barca',
    search: 'Cerca barche',
  },
  noBoat: {
    title: 'Ancora nessuna barca',
    action: 'Aggiungi la tua prima barca',
  },
  search: {
    clear: 'Cancella ricerca',
    noResultsTitle: 'Nessun risultato',
    noResultsMessage:
      'Nulla corrisponde a «{{query}}». Prova con meno parole o con parole diverse.',
  },
  form: {
    discardTitle: 'Scartare le modifiche?',
    discardMessage: 'Quello che hai inserito non è stato salvato.',
    discard: 'Scarta',
    keepEditing: 'Continua a modificare',
    hasErrors: 'Controlla i campi segnalati sopra.',
    saveFailed:
      'Impossibile salvare su questo telefono. Quello che hai inserito è ancora qui. Libera spazio e riprova.',
    recordDeleted:
      'Questo elemento è stato eliminato su un altro dispositivo e non può essere salvato.',
  },
  storage: {
    unstoredChanges:
      'Le ultime modifiche non sono ancora salvate su questo telefono. La memoria potrebbe essere piena.',
  },
};

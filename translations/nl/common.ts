import type {Translation} from '..';

export const common: Translation['common'] = {
  appName: 'Hullkeep',
  add: 'Toevoegen',
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  delete: 'Verwijderen',
  done: 'Klaar',
  edit: 'Bewerken',
  next: 'Volgende',
  save: 'Opslaan',
  tryAgain: 'Opnieuw proberen',
  loading: 'Laden',
  boat: 'Boot',
  date: 'Datum',
  title: 'Titel',
  notes: 'Notities',
  optional: 'Optioneel',
  choose: 'Kiezen',
  notSet: 'Niet ingevuld',
  fieldValue: '{{label}}: {{value}}',
  clearField: '{{label}} wissen',
  tabs: {
    home: 'Start',
    maintenance: 'Onderhoud',
    documents: 'Documenten',
    trips: 'Tochten',
    expenses: 'Uitgaven',
    withCount_one: '{{label}}, {{count, number}} vraagt aandacht',
    withCount_other: '{{label}}, {{count, number}} vragen aandacht',
  },
  units: {L: 'L', gal: 'gal', m: 'm', ft: 'ft'},
  quantity: '{{value}}\u00a0{{unit}}',
  hours: '{{value}}\u00a0u',
  currency: {label: 'Valuta', search: 'Valuta zoeken'},
  boatSwitcher: {
    allBoats: 'Alle boten',
    title: 'Kies een boot',
    search: 'Boten zoeken',
  },
  noBoat: {
    title: 'Nog geen boot',
    action: 'Voeg je eerste boot toe',
  },
  search: {
    clear: 'Zoekopdracht wissen',
    noResultsTitle: 'Niets gevonden',
    noResultsMessage:
      'Geen resultaten voor ‘{{query}}’. Probeer minder of andere woorden.',
  },
  form: {
    discardTitle: 'Wijzigingen weggooien?',
    discardMessage: 'Wat je hier hebt ingevuld, is niet opgeslagen.',
    discard: 'Weggooien',
    keepEditing: 'Verder bewerken',
    hasErrors: 'Controleer de gemarkeerde velden hierboven.',
    saveFailed:
      'Opslaan op deze telefoon is niet gelukt. Je invoer staat er nog. Maak ruimte vrij en probeer het opnieuw.',
    recordDeleted:
      'Dit is op een ander apparaat verwijderd en kan niet meer worden opgeslagen.',
  },
  storage: {
    unstoredChanges:
      'Je laatste wijzigingen zijn nog niet op deze telefoon opgeslagen. Misschien is de opslag vol.',
  },
};

import type {Translation} from '..';

export const expenses: Translation['expenses'] = {
  add: 'Uitgave toevoegen',
  addFirst: 'Voeg je eerste uitgave toe',
  search: 'Uitgaven zoeken',
  emptyTitle: 'Nog geen uitgaven',
  emptyMessage:
    'Noteer brandstof, liggeld en reparaties en zie wat je boot per maand en per jaar kost.',
  noBoatMessage: 'Voeg een boot toe om de kosten bij te houden.',
  hasReceipt: 'met bon',
  total_one: 'uitgave',
  total_other: 'uitgaven',
  categories: {
    fuel: 'Brandstof',
    mooring: 'Ligplaats',
    maintenance: 'Onderhoud',
    repair: 'Reparatie',
    equipment: 'Uitrusting',
    insurance: 'Verzekering',
    other: 'Overig',
  },
  filter: {
    allCategories: 'Alle categorieën',
    allDates: 'Alle maanden',
    wholeYear: 'Heel {{year}}',
    emptyTitle: 'Geen uitgaven gevonden',
    emptyMessage: 'Probeer een andere categorie of maand.',
    clear: 'Filters wissen',
  },
  fields: {
    amount: 'Bedrag',
    category: 'Categorie',
  },
  form: {
    newTitle: 'Nieuwe uitgave',
    editTitle: 'Bewerk uitgave',
    notesPlaceholder: 'Waar was het voor?',
    amountRequired: 'Voer het bedrag in.',
    saved: 'Uitgave opgeslagen',
    delete: 'Uitgave verwijderen',
    deleteTitle: 'Deze uitgave verwijderen?',
    deleteMessage: 'De uitgave en eventuele bonnen worden verwijderd.',
  },
  link: {
    addsExpense: 'Ook als uitgave toevoegen',
    deleteQuestion: 'Ook de bijbehorende uitgave van {{amount}} verwijderen?',
    keepExpense: 'Uitgave bewaren',
    deleteBoth: 'Beide verwijderen',
    service: {
      removalWarning:
        'Als je opslaat, wordt de bijbehorende uitgave verwijderd, met notities. De bonnen blijven bij de beurt.',
      description:
        'Van deze beurt. Kosten, datum, boot en bonnen veranderen in beide.',
      moveWarning: 'De beurt gaat ook naar deze boot, zonder de draaiuren.',
      deleteMessage:
        'De beurt en de bonnen blijven, maar de kosten tellen niet meer mee in je totalen.',
    },
    trip: {
      removalWarning:
        'Als je opslaat, wordt de bijbehorende uitgave verwijderd, met notities en bonnen.',
      description: 'Van deze tocht. Kosten, datum en boot veranderen in beide.',
      moveWarning: 'De tocht gaat ook naar deze boot, zonder de draaiuren.',
      deleteMessage:
        'De uitgave en eventuele bonnen worden verwijderd. De tocht blijft in je logboek.',
    },
  },
};

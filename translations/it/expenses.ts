import type {Translation} from '..';

export const expenses: Translation['expenses'] = {
  add: 'Aggiungi spesa',
  addFirst: 'Aggiungi la prima spesa',
  search: 'Cerca spese',
  emptyTitle: 'Ancora nessuna spesa',
  emptyMessage:
    'Registra carburante, ormeggio e riparazioni per sapere quanto ti costa la barca al mese e all’anno.',
  noBoatMessage: 'Aggiungi una barca per sapere quanto ti costa.',
  hasReceipt: 'con ricevuta',
  total_one: 'spesa',
  total_other: 'spese',
  categories: {
    fuel: 'Carburante',
    mooring: 'Ormeggio',
    maintenance: 'Manutenzione',
    repair: 'Riparazione',
    equipment: 'Attrezzatura',
    insurance: 'Assicurazione',
    other: 'Altro',
  },
  filter: {
    allCategories: 'Tutte le categorie',
    allDates: 'Tutte le date',
    wholeYear: 'Tutto il {{year}}',
    emptyTitle: 'Nessuna spesa trovata',
    emptyMessage: 'Prova un’altra categoria o un altro mese.',
    clear: 'Azzera filtri',
  },
  fields: {
    amount: 'Importo',
    category: 'Categoria',
  },
  form: {
    newTitle: 'Nuova spesa',
    editTitle: 'Modifica spesa',
    notesPlaceholder: 'Motivo della spesa',
    amountRequired: 'Inserisci l’importo.',
    saved: 'Spesa salvata',
    delete: 'Elimina spesa',
    deleteTitle: 'Eliminare questa spesa?',
    deleteMessage: 'La spesa e le eventuali ricevute saranno eliminate.',
  },
  link: {
    addsExpense: 'Aggiungi anche alle spese',
    deleteQuestion: 'Eliminare anche la spesa collegata di {{amount}}?',
    keepExpense: 'Conserva la spesa',
    deleteBoth: 'Elimina anche la spesa',
    service: {
      removalWarning:
        'Salvando eliminerai la spesa collegata, con le sue note. L’intervento conserva le sue ricevute.',
      description:
        'Collegata a questo intervento. Costo, data, barca e ricevute cambiano in entrambi.',
      moveWarning:
        'Anche l’intervento passa a questa barca e perde le ore motore.',
      deleteMessage:
        'L’intervento e le sue ricevute restano, ma il costo non rientra più nei totali.',
    },
    trip: {
      removalWarning:
        'Salvando eliminerai la spesa collegata, con note e ricevute.',
      description:
        'Collegata a questa uscita. Costo, data e barca cambiano in entrambe.',
      moveWarning: 'Anche l’uscita passa a questa barca e perde le ore motore.',
      deleteMessage:
        'La spesa e le eventuali ricevute saranno eliminate. L’uscita resta nel diario di bordo.',
    },
  },
};

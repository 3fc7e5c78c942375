import type {Translation} from '..';

export const expenses: Translation['expenses'] = {
  add: 'Ajouter une dépense',
  addFirst: 'Ajouter une première dépense',
  search: 'Rechercher une dépense',
  emptyTitle: 'Pas encore de dépense',
  emptyMessage:
    'Notez carburant, place de port et réparations pour savoir ce que coûte votre bateau par mois et par an.',
  noBoatMessage: 'Ajoutez un bateau pour suivre ce qu’il vous coûte.',
  hasReceipt: 'avec reçu',
  total_one: 'dépense',
  total_other: 'dépenses',
  categories: {
    fuel: 'Carburant',
    mooring: 'Place de port',
    maintenance: 'Entretien',
    repair: 'Réparation',
    equipment: 'Équipement',
    insurance: 'Assurance',
    other: 'Autre',
  },
  filter: {
    allCategories: 'Toutes catégories',
    allDates: 'Toutes dates',
    wholeYear: 'Année {{year}}',
    emptyTitle: 'Aucune dépense ne correspond',
    emptyMessage: 'Essayez une autre catégorie ou un autre mois.',
    clear: 'Effacer les filtres',
  },
  fields: {
    amount: 'Montant',
    category: 'Catégorie',
  },
  form: {
    newTitle: 'Nouvelle dépense',
    editTitle: 'Modifier la dépense',
    notesPlaceholder: 'Objet de la dépense',
    amountRequired: 'Saisissez le montant.',
    saved: 'Dépense enregistrée',
    delete: 'Supprimer la dépense',
    deleteTitle: 'Supprimer cette dépense\u00a0?',
    deleteMessage: 'La dépense et ses éventuels reçus seront supprimés.',
  },
  link: {
    addsExpense: 'Ajouter aussi aux dépenses',
    deleteQuestion: 'Supprimer aussi la dépense liée de {{amount}}\u00a0?',
    keepExpense: 'Conserver la dépense',
    deleteBoth: 'Supprimer les deux',
    service: {
      removalWarning:
        'En validant, vous supprimerez la dépense liée, avec ses notes. L’intervention conserve ses reçus.',
      description:
        'Liée à cette intervention. Coût, date, bateau et reçus changent des deux côtés.',
      moveWarning:
        'L’intervention passe aussi sur ce bateau et perd ses heures moteur.',
      deleteMessage:
        'L’intervention et ses reçus sont conservés, mais son coût ne compte plus dans vos totaux.',
    },
    trip: {
      removalWarning:
        'En validant, vous supprimerez la dépense liée, avec ses notes et ses reçus.',
      description:
        'Liée à cette sortie. Coût, date et bateau changent des deux côtés.',
      moveWarning:
        'La sortie passe aussi sur ce bateau et perd ses heures moteur.',
      deleteMessage:
        'La dépense et ses éventuels reçus seront supprimés. La sortie reste dans votre journal de bord.',
    },
  },
};

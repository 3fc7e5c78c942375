import type {Translation} from '..';

export const summaries: Translation['summaries'] = {
  title: 'Bilans',
  openHint: 'Ouvre les bilans',
  spentIn: 'Dépenses en {{month}}',
  plusAmounts: 'plus {{amounts}}',
  period: 'Période',
  units: {month: 'Mois', year: 'Année'},
  previous: {month: 'Mois précédent', year: 'Année précédente'},
  next: {month: 'Mois suivant', year: 'Année suivante'},
  percentage: '{{value}}\u00a0%',
  change: '{{difference}} ({{percentage}}) par rapport à {{priorPeriod}}',
  difference: '{{difference}} vs {{priorPeriod}}',
  noDifference: 'Comme en {{priorPeriod}}',
  categoryChart:
    'Graphique à barres des dépenses par catégorie\u00a0: {{values}}',
  monthChart: 'Graphique à barres des dépenses par mois\u00a0: {{values}}',
  otherCurrencies: 'Autres devises',
  expenseCount_one: '{{count, number}} dépense',
  expenseCount_other: '{{count, number}} dépenses',
  byMonth: 'Dépenses par mois',
  byBoat: 'Dépenses par bateau',
  archivedBoat: '{{name}} (archivé)',
  emptyTitle: 'Aucune dépense',
  emptyMessage: {
    month: 'Rien n’a été dépensé au cours de ce mois.',
    year: 'Rien n’a été dépensé au cours de cette année.',
  },
};

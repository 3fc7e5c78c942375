import type {Translation} from '..';

export const summaries: Translation['summaries'] = {
  title: 'Overzichten',
  openHint: 'Opent Overzichten',
  spentIn: 'Uitgegeven in {{month}}',
  plusAmounts: 'plus {{amounts}}',
  period: 'Periode',
  units: {month: 'Maand', year: 'Jaar'},
  previous: {month: 'Vorige maand', year: 'Vorig jaar'},
  next: {month: 'Volgende maand', year: 'Volgend jaar'},
  percentage: '{{value}}%',
  change: '{{difference}} ({{percentage}}) t.o.v. {{priorPeriod}}',
  difference: '{{difference}} t.o.v. {{priorPeriod}}',
  noDifference: 'Gelijk aan {{priorPeriod}}',
  categoryChart: 'Staafdiagram van uitgaven per categorie: {{values}}',
  monthChart: 'Staafdiagram van uitgaven per maand: {{values}}',
  otherCurrencies: 'Andere valuta’s',
  expenseCount_one: '{{count, number}} uitgave',
  expenseCount_other: '{{count, number}} uitgaven',
  byMonth: 'Uitgaven per maand',
  byBoat: 'Kosten per boot',
  archivedBoat: '{{name}} (gearchiveerd)',
  emptyTitle: 'Niets uitgegeven',
  emptyMessage: {
    month: 'Er zijn geen uitgaven in deze maand.',
    year: 'Er zijn geen uitgaven in dit jaar.',
  },
};

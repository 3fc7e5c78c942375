import type {Translation} from '..';

export const summaries: Translation['summaries'] = {
  title: 'Riepiloghi',
  openHint: 'Apre i riepiloghi',
  spentIn: 'Spese di {{month}}',
  plusAmounts: 'più {{amounts}}',
  period: 'Periodo',
  units: {month: 'Mese', year: 'Anno'},
  previous: {month: 'Mese precedente', year: 'Anno precedente'},
  next: {month: 'Mese successivo', year: 'Anno successivo'},
  percentage: '{{value}}%',
  change: '{{difference}} ({{percentage}}) vs {{priorPeriod}}',
  difference: '{{difference}} vs {{priorPeriod}}',
  noDifference: 'Invariato vs {{priorPeriod}}',
  categoryChart: 'Grafico a barre delle spese per categoria: {{values}}',
  monthChart: 'Grafico a barre delle spese per mese: {{values}}',
  otherCurrencies: 'Altre valute',
  expenseCount_one: '{{count, number}} spesa',
  expenseCount_other: '{{count, number}} spese',
  byMonth: 'Spese per mese',
  byBoat: 'Spese per barca',
  archivedBoat: '{{name}} (archiviata)',
  emptyTitle: 'Nessuna spesa',
  emptyMessage: {
    month: 'Non ci sono spese in questo mese.',
    year: 'Non ci sono spese in questo anno.',
  },
};

import type {Translation} from '..';

export const summaries: Translation['summaries'] = {
  title: 'Auswertung',
  openHint: 'Öffnet die Auswertung',
  spentIn: 'Ausgaben im {{month}}',
  plusAmounts: 'plus {{amounts}}',
  period: 'Zeitraum',
  units: {month: 'Monat', year: 'Jahr'},
  previous: {month: 'Vorheriger Monat', year: 'Vorheriges Jahr'},
  next: {month: 'Nächster Monat', year: 'Nächstes Jahr'},
  percentage: '{{value}}\u00a0%',
  change: '{{difference}} ({{percentage}}) ggü. {{priorPeriod}}',
  difference: '{{difference}} ggü. {{priorPeriod}}',
  noDifference: 'Unverändert ggü. {{priorPeriod}}',
  categoryChart: 'Balkendiagramm der Ausgaben nach Kategorie: {{values}}',
  monthChart: 'Balkendiagramm der Ausgaben nach Monat: {{values}}',
  otherCurrencies: 'Andere Währungen',
  expenseCount_one: '{{count, number}} Ausgabe',
  expenseCount_other: '{{count, number}} Ausgaben',
  byMonth: 'Ausgaben nach Monat',
  byBoat: 'Kosten nach Boot',
  archivedBoat: '{{name}} (archiviert)',
  emptyTitle: 'Nichts ausgegeben',
  emptyMessage: {
    month: 'In diesem Monat gibt es keine Ausgaben.',
    year: 'In diesem Jahr gibt es keine Ausgaben.',
  },
};

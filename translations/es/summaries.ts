import type {Translation} from '..';

export const summaries: Translation['summaries'] = {
  title: 'Resúmenes',
  openHint: 'Abre los resúmenes',
  spentIn: 'Gastos de {{month}}',
  plusAmounts: 'más {{amounts}}',
  period: 'Periodo',
  units: {month: 'Mes', year: 'Año'},
  previous: {month: 'Mes anterior', year: 'Año anterior'},
  next: {month: 'Mes siguiente', year: 'Año siguiente'},
  percentage: '{{value}}\u00a0%',
  change: '{{difference}} ({{percentage}}) frente a {{priorPeriod}}',
  difference: '{{difference}} frente a {{priorPeriod}}',
  noDifference: 'Igual que en {{priorPeriod}}',
  categoryChart: 'Gráfico de barras de gastos por categoría: {{values}}',
  monthChart: 'Gráfico de barras de gastos por mes: {{values}}',
  otherCurrencies: 'Otras monedas',
  expenseCount_one: '{{count, number}} gasto',
  expenseCount_other: '{{count, number}} gastos',
  byMonth: 'Gastos por mes',
  byBoat: 'Gastos por barco',
  archivedBoat: '{{name}} (archivado)',
  emptyTitle: 'Sin gastos',
  emptyMessage: {
    month: 'No hay gastos en este mes.',
    year: 'No hay gastos en este año.',
  },
};

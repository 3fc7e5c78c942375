import type {Translation} from '..';

export const expenses: Translation['expenses'] = {
  add: 'Añadir gasto',
  addFirst: 'Añade tu primer gasto',
  search: 'Buscar gastos',
  emptyTitle: 'Aún no hay gastos',
  emptyMessage:
    'Anota combustible, amarre y reparaciones para saber cuánto te cuesta el barco al mes y al año.',
  noBoatMessage: 'Añade un barco para llevar la cuenta de sus gastos.',
  hasReceipt: 'con recibo',
  total_one: 'gasto',
  total_other: 'gastos',
  categories: {
    fuel: 'Combustible',
    mooring: 'Amarre',
    maintenance: 'Mantenimiento',
    repair: 'Reparación',
    equipment: 'Equipamiento',
    insurance: 'Seguro',
    other: 'Otros',
  },
  filter: {
    allCategories: 'Todas las categorías',
    allDates: 'Cualquier fecha',
    wholeYear: 'Todo {{year}}',
    emptyTitle: 'Ningún gasto coincide',
    emptyMessage: 'Prueba con otra categoría u otro mes.',
    clear: 'Quitar filtros',
  },
  fields: {
    amount: 'Importe',
    category: 'Categoría',
  },
  form: {
    newTitle: 'Nuevo gasto',
    editTitle: 'Editar gasto',
    notesPlaceholder: '¿Para qué fue?',
    amountRequired: 'Introduce el importe.',
    saved: 'Gasto guardado',
    delete: 'Eliminar gasto',
    deleteTitle: '¿Eliminar este gasto?',
    deleteMessage: 'Se eliminarán el gasto y sus recibos, si los tiene.',
  },
  link: {
    addsExpense: 'Añadir también como gasto',
    deleteQuestion: '¿Eliminar también su gasto de {{amount}}?',
    keepExpense: 'Conservar el gasto',
    deleteBoth: 'Eliminar ambos',
    service: {
      removalWarning:
        'Al guardar se eliminará el gasto vinculado, con sus notas. El trabajo conserva sus recibos.',
      description:
        'Viene de este trabajo. El coste, la fecha, el barco y los recibos cambian en ambos.',
      moveWarning:
        'El trabajo también pasa a este barco y pierde sus horas de motor.',
      deleteMessage:
        'El trabajo y sus recibos se conservan, pero su coste deja de contar en tus totales.',
    },
    trip: {
      removalWarning:
        'Al guardar se eliminará el gasto vinculado, con sus notas y recibos.',
      description:
        'Viene de esta travesía. El coste, la fecha y el barco cambian en ambos.',
      moveWarning:
        'La travesía también pasa a este barco y pierde sus horas de motor.',
      deleteMessage:
        'Se eliminarán el gasto y sus recibos, si los tiene. La travesía seguirá en tu diario de a bordo.',
    },
  },
};

import type {Translation} from '..';

export const common: Translation['common'] = {
  appName: 'Hullkeep',
  add: 'Añadir',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  next: 'Siguiente',
  save: 'Guardar',
  tryAgain: 'Reintentar',
  loading: 'Cargando',
  boat: 'Barco',
  date: 'Fecha',
  title: 'Título',
  notes: 'Notas',
  optional: 'Opcional',
  choose: 'Elegir',
  notSet: 'Sin indicar',
  fieldValue: '{{label}}: {{value}}',
  clearField: 'Borrar «{{label}}»',
  tabs: {
    home: 'Inicio',
    maintenance: 'Mantenimiento',
    documents: 'Papeles',
    trips: 'Travesías',
    expenses: 'Gastos',
    withCount_one: '{{label}}, {{count, number}} requiere atención',
    withCount_other: '{{label}}, {{count, number}} requieren atención',
  },
  units: {L: 'L', gal: 'gal', m: 'm', ft: 'pies'},
  quantity: '{{value}}\u00a0{{unit}}',
  hours: '{{value}}\u00a0h',
  currency: {label: 'Moneda', search: 'Buscar monedas'},
  boatSwitcher: {
    allBoats: 'Toda la flota',
    title: 'Elige un barco',
    search: 'Buscar barcos',
  },
  noBoat: {
    title: 'Aún no hay ningún barco',
    action: 'Añade tu primer barco',
  },
  search: {
    clear: 'Borrar búsqueda',
    noResultsTitle: 'Sin resultados',
    noResultsMessage:
      'Nada coincide con «{{query}}». Prueba con menos palabras o con otras.',
  },
  form: {
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'Lo que has introducido no se ha guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
    hasErrors: 'Revisa los campos marcados arriba.',
    saveFailed:
      'No se ha podido guardar en este teléfono. Lo que has introducido sigue aquí. Libera espacio e inténtalo de nuevo.',
    recordDeleted:
      'Este elemento se eliminó en otro dispositivo y ya no se puede guardar.',
  },
  storage: {
    unstoredChanges:
      'Tus últimos cambios aún no se han guardado en este teléfono. Puede que no le quede espacio.',
  },
};

import type {Translation} from '..';

export const trips: Translation['trips'] = {
  add: 'Anotar travesía',
  addFirst: 'Anota tu primera travesía',
  search: 'Buscar travesías',
  autoLogging: 'Registro GPS automático: próximamente',
  emptyTitle: 'Aún no hay travesías',
  emptyMessage:
    'Anota adónde fuiste, el combustible que gastaste y las horas de motor.',
  noBoatMessage: 'Añade un barco para empezar su diario de a bordo.',
  spokenRoute: 'De {{fromName}} a {{toName}}',
  runHours: '{{hours}} a motor',
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    daysAndHours: '{{days}} d {{hours}} h',
  },
  totals: {
    trips_one: 'travesía',
    trips_other: 'travesías',
    fuel: 'de combustible',
    perEngineHour: 'por hora de motor',
  },
  fields: {
    fromName: 'Origen',
    startAt: 'Salida',
    toName: 'Destino',
    endAt: 'Llegada',
    fuelUsed: 'Consumo',
    fuelUnit: 'Unidad de combustible',
    fuelCost: 'Coste combustible',
  },
  form: {
    newTitle: 'Anotar travesía',
    editTitle: 'Editar travesía',
    fromPlaceholder: 'Puerto o fondeadero',
    hoursPlaceholder: 'Horómetro a la llegada',
    fromRequired: 'Indica dónde empezó la travesía.',
    endBeforeStart: 'La llegada no puede ser anterior a la salida.',
    saved: 'Travesía guardada',
    delete: 'Eliminar travesía',
    deleteTitle: '¿Eliminar esta travesía?',
    deleteMessage:
      'Se eliminarán la travesía y las horas de motor anotadas en ella.',
  },
  position: {
    use: 'Usar posición actual',
    locating: 'Buscando tu posición…',
    openSettings: 'Abrir Ajustes',
    startPosition: {
      use: 'Usar posición actual para la salida',
      clear: 'Borrar la posición de salida',
    },
    endPosition: {
      use: 'Usar posición actual para la llegada',
      clear: 'Borrar la posición de llegada',
    },
    north: '{{angle}} N',
    south: '{{angle}} S',
    east: '{{angle}} E',
    west: '{{angle}} W',
    failures: {
      denied:
        'Hullkeep no tiene permiso para usar tu posición. Dáselo en Ajustes o guarda la travesía sin posición.',
      disabled:
        'La ubicación está desactivada en este teléfono. Actívala e inténtalo de nuevo, o guarda la travesía sin posición.',
      timeout:
        'Se ha tardado demasiado en obtener tu posición. Inténtalo de nuevo en cubierta, a cielo abierto.',
      unavailable:
        'Este teléfono no puede obtener su posición ahora. Inténtalo de nuevo o guarda la travesía sin posición.',
    },
  },
};

import type {Translation} from '..';

export const engines: Translation['engines'] = {
  title: 'Motores',
  add: 'Añadir motor',
  addHint: 'Controla sus horas y revísalo a tiempo.',
  unnamed: 'Motor',
  horsepower: '{{horsepower, number}} CV',
  fields: {
    position: 'Posición',
    make: 'Marca',
    model: 'Modelo',
    serialNo: 'N.º de serie',
    horsepower: 'Potencia (CV)',
    fuelType: 'Combustible',
  },
  fuelTypes: {
    diesel: 'Diésel',
    petrol: 'Gasolina',
    electric: 'Eléctrico',
    other: 'Otro',
  },
  form: {
    newTitle: 'Nuevo motor',
    editTitle: 'Editar motor',
    makeExample: 'p. ej., Yanmar',
    modelExample: 'p. ej., 3YM30',
    positionExample: 'p. ej., Estribor',
    hoursHint: 'Lo que marca hoy el horómetro.',
    duplicateName:
      'Da a cada motor una posición distinta, como Babor o Estribor.',
  },
  hoursField: {
    label: 'Horas de motor',
    previousReading: 'Lectura anterior: {{hours}} el {{date}}',
    lowerThanRecorded: 'Menos horas que las anotadas ({{hours}})',
    useNewMeter: 'Introduce lo que marca el horómetro nuevo.',
    lifetimeTotal: '{{hours}} en total, con las del horómetro anterior',
  },
  validation: {
    hoursRequired: 'Introduce las horas que marca el horómetro.',
    futureDate: 'Elige hoy o una fecha anterior.',
    beforePreviousMeter:
      'Elige una fecha posterior a la instalación del horómetro anterior.',
  },
  update: {
    title: 'Actualizar horas',
    shortAction: 'Actualizar',
    placeholder: 'Horas del horómetro',
    blankHint: 'Deja en blanco los motores sin lectura.',
    saved_one: '{{count, number}} lectura guardada',
    saved_other: '{{count, number}} lecturas guardadas',
  },
  readingAge: {
    today: 'Leído hoy',
    yesterday: 'Leído ayer',
    daysAgo_one: 'Leído hace {{count, number}} día',
    daysAgo_other: 'Leído hace {{count, number}} días',
  },
  readings: {
    title: 'Lecturas',
    latest: 'Últimas lecturas',
    showAll_one: 'Ver {{count, number}} lectura',
    showAll_other: 'Ver las {{count, number}} lecturas',
    total_one: 'lectura',
    total_other: 'lecturas',
    hint: 'La lectura más alta fija las horas del motor. Toca una para corregirla.',
    highestIsNotLatest:
      'Esta lectura fija las horas, pero hay otra posterior más baja. Toca la errónea para corregirla.',
    meterValue: '{{hours}} en el horómetro nuevo',
    sources: {
      engine: 'Primera lectura',
      engineHoursReading: 'Lectura',
      service: 'Trabajo',
      trip: 'Travesía',
    },
    editTitle: 'Corregir lectura',
    delete: 'Eliminar lectura',
    deleteTitle: '¿Eliminar esta lectura?',
    deleteMessage:
      'La lectura más alta de las restantes fijará las horas del motor.',
  },
  meter: {
    title: 'Nuevo horómetro',
    description: 'Conserva las horas al cambiar de horómetro.',
    date: 'Fecha del cambio',
    oldMeterHours: 'Última lectura del horómetro anterior',
    oldMeterHint: 'Si estaba parado, suma las horas que no contó.',
    newMeterHours: 'Primera lectura del horómetro nuevo',
    explanation:
      'A partir de esta fecha, introduce las horas que marque el horómetro nuevo. Hullkeep suma las del anterior para que tus recordatorios sigan cuadrando.',
    hoursAdded: 'Horómetro nuevo: se suman {{hours}}',
    hoursSubtracted: 'Horómetro nuevo: se restan {{hours}}',
    undo: 'Deshacer',
    undoTitle: '¿Deshacer este cambio de horómetro?',
    undoMessage:
      'Las lecturas posteriores al {{date}} vuelven a lo que marcaba el horómetro. Las de ese día no cambian, así que revísalas después.',
  },
  deletion: {
    action: 'Eliminar motor',
    title: '¿Eliminar «{{name}}»?',
    message:
      'Se eliminarán sus lecturas. Se conservarán sus trabajos, sus travesías y los recordatorios con fecha de vencimiento.',
    reminders_one:
      'Este recordatorio solo vence por horas y también se eliminará:\n{{titles}}',
    reminders_other:
      'Estos recordatorios solo vencen por horas y también se eliminarán:\n{{titles}}',
  },
  missing: {
    title: 'Motor eliminado',
    message: 'Este motor ya no figura en tus datos.',
  },
};

import type {Translation} from '..';

export const csvImport: Translation['csvImport'] = {
  title: 'Importar hoja de cálculo',
  noBoat:
    'Añade primero un barco y luego trae su historial desde una hoja de cálculo.',
  steps: {source: 'Archivo', mapping: 'Columnas', preview: 'Vista previa'},
  stepProgress: 'Paso {{step, number}} de {{total, number}}: {{name}}',
  continue: 'Continuar',
  recordTypes: {
    service: 'Trabajos',
    expense: 'Gastos',
    trip: 'Travesías',
    reminder: 'Recordatorios',
  },
  unnamedColumn: 'Columna {{number, number}}',
  unknownDeparture: 'Sin indicar',
  source: {
    introTitle: 'Sube tu historial a bordo',
    introMessage:
      'Guarda una hoja de trabajos, gastos, travesías o recordatorios como «CSV UTF-8». Verás todas las filas antes de importar nada.',
    chooseFile: 'Elegir un archivo',
    changeFile: 'Elegir otro archivo',
    unnamedFile: 'Hoja de cálculo',
    rowCount_one: '{{count, number}} fila',
    rowCount_other: '{{count, number}} filas',
    recordType: '¿Qué contiene este archivo?',
    compatibility:
      'Compatible con Excel, Numbers, Hojas de cálculo de Google y las exportaciones de LubeLogger y Hullkeep.',
    columnHints: {
      service:
        'Cada fila necesita fecha y título. El coste, las horas de motor, el tipo y las notas son opcionales.',
      expense:
        'Cada fila necesita fecha e importe. La categoría, la moneda y las notas son opcionales.',
      trip: 'Cada fila necesita una fecha. Puede incluir lugares, horarios, combustible, horas de motor y notas.',
      reminder:
        'Cada fila necesita un título y un vencimiento, por fecha o por horas de motor. Los intervalos son opcionales.',
    },
  },
  fileErrors: {
    emptyFile: 'Este archivo no tiene filas que importar.',
    fileTooLarge:
      'Este archivo supera el límite de {{maxSizeMb, number}} MB. Divídelo en archivos más pequeños.',
    tooManyRows:
      'Este archivo supera el límite de {{maxRowCount, number}} filas. Divídelo en archivos más pequeños.',
    tooManyColumns:
      'Este archivo supera el límite de {{maxColumnCount, number}} columnas. Quita las que no necesites.',
    tooManyQuoteErrors:
      'Muchas líneas de este archivo tienen comillas sin cerrar. Ábrelo en tu app de hojas de cálculo y guárdalo como «CSV UTF-8».',
    notUtf8:
      'Este archivo no es texto UTF-8. Ábrelo en tu app de hojas de cálculo y guárdalo como «CSV UTF-8».',
    workbook:
      'Este archivo es un libro, no un CSV. Ábrelo en tu app de hojas de cálculo y guarda la hoja como «CSV UTF-8».',
    unreadable:
      'No se ha podido leer este archivo. Comprueba que está en este teléfono y guardado como «CSV UTF-8».',
    diskFull:
      'El almacenamiento de este teléfono está lleno. Libera espacio e inténtalo de nuevo.',
  },
  mapping: {
    intro:
      'Comprueba a qué corresponde cada columna del archivo. Toca una para cambiarla.',
    notImported: 'No se importa',
    missingColumn: 'Elige la columna que contiene «{{field}}».',
  },
  preview: {
    heading: {
      service_one: '{{count, number}} trabajo nuevo',
      service_other: '{{count, number}} trabajos nuevos',
      expense_one: '{{count, number}} gasto nuevo',
      expense_other: '{{count, number}} gastos nuevos',
      trip_one: '{{count, number}} travesía nueva',
      trip_other: '{{count, number}} travesías nuevas',
      reminder_one: '{{count, number}} recordatorio nuevo',
      reminder_other: '{{count, number}} recordatorios nuevos',
    },
    nothingNew: 'Nada nuevo que importar',
    whichEngine: '¿De qué motor se trata?',
    total: 'Total: {{amounts}}',
    newEngineCount_one: '{{count, number}} motor nuevo',
    newEngineCount_other: '{{count, number}} motores nuevos',
    skippedCount_one: '{{count, number}} línea omitida',
    skippedCount_other: '{{count, number}} líneas omitidas',
    adjustedCount_one: '{{count, number}} fila ajustada',
    adjustedCount_other: '{{count, number}} filas ajustadas',
    duplicateCount_one: '{{count, number}} ya está en Hullkeep',
    duplicateCount_other: '{{count, number}} ya están en Hullkeep',
    ignoredColumns_one: 'Columna sin importar: {{columns}}',
    ignoredColumns_other: 'Columnas sin importar: {{columns}}',
    lists: {
      label: 'Filas que se muestran',
      new: 'Nuevas ({{total, number}})',
      adjusted: 'Ajustadas ({{total, number}})',
      skipped: 'Omitidas ({{total, number}})',
      duplicate: 'Ya existentes ({{total, number}})',
    },
    line: 'Línea {{lineNumber}}',
    dueOn: 'Vence el {{date}}',
    dueAt: 'Vence a las {{hours}}',
    doneOn: 'Hecho el {{date}}',
    import_one: 'Importar {{count, number}} fila',
    import_other: 'Importar {{count, number}} filas',
    engineRequired: 'Elige los motores marcados arriba.',
    saveFailed:
      'No se ha podido guardar en este teléfono, así que no se ha importado nada. Libera espacio e inténtalo de nuevo.',
  },
  choices: {
    meaningOf: '«{{text}}» significa',
    fuelUnit: 'El combustible está en',
    fuelUnits: {L: 'Litros', gal: 'Galones US'},
    negatesAmounts: 'Los gastos van en negativo',
    negatesAmountsHint:
      'Como en un extracto bancario. Los importes positivos se omiten.',
    boat: 'Asignar las filas de «{{name}}» a',
    skipRows: 'No importarlas',
    engine: 'El motor «{{name}}» de {{boat}} es',
    unnamedEngine: 'Asignar las horas de motor de {{boat}} a',
    newEngine: 'Un motor nuevo',
    tooManyNames:
      'Este archivo menciona demasiados barcos o motores para mostrarlos. Vuelve atrás y revisa las columnas.',
    engineRequired: 'Elige un motor.',
    usesMeterHours: 'Las horas son del horómetro nuevo',
    usesMeterHoursHint:
      'Las horas del horómetro anterior se suman a las filas posteriores al cambio.',
  },
  rowErrors: {
    aboveHeader: 'Esta línea está antes de los encabezados.',
    repeatedHeader: 'Esta línea repite los encabezados.',
    totalRow: 'Esta línea es un total.',
    unclosedQuote: 'Esta línea tiene unas comillas sin cerrar.',
    extraCells:
      'Esta línea tiene más celdas que columnas. Puede que un número o un texto se haya partido en dos.',
    missingValue: 'La columna «{{column}}» está vacía.',
    missingDue:
      'Un recordatorio necesita un vencimiento, por fecha o por horas.',
    repeatWithoutDue:
      'Un intervalo en meses necesita un vencimiento por fecha, y uno en horas, un vencimiento por horas.',
    textTooLong:
      'El texto es demasiado largo. El título admite {{maxTitleLength, number}} caracteres, y las notas, {{maxNotesLength, number}}.',
    invalidDate: '«{{value}}» en «{{column}}» no es una fecha válida.',
    invalidTime: '«{{value}}» en «{{column}}» no es una hora válida.',
    endBeforeStart: 'La llegada es anterior a la salida.',
    invalidNumber: '«{{value}}» en «{{column}}» no es un número.',
    negativeNumber: '«{{value}}» en «{{column}}» es menor que cero.',
    negativeAmount: '«{{value}}» es un reembolso o un ingreso, no un gasto.',
    zeroAmount: 'Un gasto necesita un importe mayor que cero.',
    outOfRange: '«{{value}}» en «{{column}}» es demasiado grande.',
    tooManyDecimals: '«{{value}}» en «{{column}}» tiene demasiados decimales.',
    unknownUnit: 'La unidad de «{{value}}» no corresponde a «{{column}}».',
    unknownCurrency: 'No se reconoce la moneda de «{{value}}» en «{{column}}».',
    ambiguousCurrency:
      '«{{value}}» puede corresponder a varias monedas. Elige una arriba.',
    conflictingCurrency:
      'Esta línea indica dos monedas distintas para «{{value}}».',
    invalidCoordinate:
      '«{{value}}» en «{{column}}» no es una coordenada válida.',
    incompletePosition: 'Una posición necesita latitud y longitud.',
    unassignedBoat:
      'Esta línea es de otro barco. Elige uno arriba para importarla.',
    unassignedEngine: 'Elige arriba el motor de esta línea.',
  },
  adjustments: {
    titleShortened: 'Título acortado, completo en las notas',
    unknownCategory: 'Categoría desconocida, pasa a las notas',
    unknownKind: 'Tipo desconocido, pasa a las notas',
    amountRounded: 'Importe redondeado',
    hoursRounded: 'Horas redondeadas',
    hoursInNotes: 'Horas de otro motor, en las notas',
    endsNextDay: 'Llegada al día siguiente',
  },
  costQuestion: {
    title: '¿Añadir los costes también como gastos?',
    message_one:
      '{{count, number}} fila tiene coste. Como gasto, también contará en tus resúmenes.',
    message_other:
      '{{count, number}} filas tienen coste. Como gastos, también contarán en tus resúmenes.',
    add: 'Añadir gastos',
    skip: 'No añadir',
  },
  result: {
    title: {
      service_one: '{{count, number}} trabajo importado',
      service_other: '{{count, number}} trabajos importados',
      expense_one: '{{count, number}} gasto importado',
      expense_other: '{{count, number}} gastos importados',
      trip_one: '{{count, number}} travesía importada',
      trip_other: '{{count, number}} travesías importadas',
      reminder_one: '{{count, number}} recordatorio importado',
      reminder_other: '{{count, number}} recordatorios importados',
    },
    message:
      'Todo está guardado en este teléfono. Puedes deshacer la importación mientras no salgas de esta pantalla.',
    expenseCount: 'Gastos añadidos',
    engineCount: 'Motores añadidos',
    duplicateCount: 'Ya estaban en Hullkeep',
    skippedCount: 'Líneas omitidas',
    undo: 'Deshacer importación',
    undoFailed:
      'No se ha podido guardar en este teléfono, así que la importación aún no se ha deshecho. Libera espacio e inténtalo de nuevo.',
    undoneTitle: 'Importación deshecha',
    undoneMessage: 'Se ha eliminado todo lo que se había añadido.',
    backToPreview: 'Volver a la vista previa',
    importAnother: 'Importar otro archivo',
  },
};

import type {Translation} from '..';

export const dataExport: Translation['dataExport'] = {
  archive: {
    title: 'Exportar',
    accountTitle: 'Toda tu cuenta',
    description:
      'Un ZIP con tus datos en hojas de cálculo y todos tus archivos.',
    noBoat: 'Cuando añadas un barco, podrás exportar aquí todos sus datos.',
    spreadsheets: 'Hojas de cálculo (CSV)',
    files: 'Archivos ({{size}})',
    fileGroups: {
      photo: 'Fotos',
      receipt: 'Recibos',
      document: 'Documentos escaneados y PDF',
    },
    hint: 'Los trabajos, las travesías, los gastos y los recordatorios se pueden volver a importar en Hullkeep.',
    create: 'Crear ZIP',
    share: 'Compartir ZIP',
    readyTitle: 'Tu exportación está lista',
    readyMessage: 'Guárdala en un lugar seguro o envíasela a alguien.',
    incompleteTitle_one: 'Lista, pero falta {{count, number}} archivo',
    incompleteTitle_other: 'Lista, pero faltan {{count, number}} archivos',
    incompleteMessage: 'Incluye todos tus datos y una lista de lo que falta.',
    willDownload_one:
      '{{count, number}} archivo ({{size}}) aún no está en este teléfono y se descargará primero.',
    willDownload_other:
      '{{count, number}} archivos ({{size}}) aún no están en este teléfono y se descargarán primero.',
    willOmit_one:
      '{{count, number}} archivo no está en este teléfono y no se puede descargar ahora. La exportación indicará que falta.',
    willOmit_other:
      '{{count, number}} archivos no están en este teléfono y no se pueden descargar ahora. La exportación indicará que faltan.',
  },
  serviceHistory: {
    title: 'Historial de mantenimiento',
    description:
      'Un PDF para un comprador, un perito o el seguro: el barco, sus motores, los trabajos hechos y las próximas tareas.',
    options: 'Incluir también',
    notes: 'Notas',
    notesHint: 'Lo que anotaste sobre cada trabajo.',
    costs: 'Costes',
    costsHint: 'De cada trabajo, con totales anuales.',
    receipts: 'Imágenes de recibos',
    receiptsHint_one: '{{count, number}} imagen, que puede mostrar precios.',
    receiptsHint_other:
      '{{count, number}} imágenes, que pueden mostrar precios.',
    noReceiptsHint: 'Ningún trabajo tiene aún foto del recibo.',
    receiptLimit:
      'El PDF incluye como máximo las {{limit, number}} imágenes de recibos más recientes e indica cuántas más hay. Exporta los datos para tenerlas todas.',
    noServices:
      'Aún no hay trabajos anotados, así que el PDF solo muestra el barco y las próximas tareas.',
    hint: 'Puedes leer el PDF antes de compartirlo.',
    create: 'Crear PDF',
    share: 'Compartir PDF',
    change: 'Cambiar',
    coverPhoto: 'Foto de portada',
    receiptName: 'Recibo de «{{title}}»',
    omitted_one: '{{count, number}} archivo no aparece en el PDF.',
    omitted_other: '{{count, number}} archivos no aparecen en el PDF.',
    showOmitted: 'Detalles',
    omittedTitle: 'No incluidos en el PDF',
    readyTitle: 'Tu PDF está listo',
    noPreview: 'No se puede mostrar aquí. Compártelo para abrirlo en otra app.',
  },
  restoring:
    'Tus datos aún se están restaurando en este teléfono, así que podrían faltar algunos.',
  progress: {
    stages: {
      preparing: 'Reuniendo tus datos',
      downloading: 'Descargando archivos',
      compressing: 'Creando el ZIP',
      resizing: 'Añadiendo recibos',
      printing: 'Maquetando las páginas',
    },
    hint: 'Mientras tanto, puedes cerrar esta pantalla y seguir usando Hullkeep.',
    cancel: 'Cancelar exportación',
  },
  readyHint:
    'Para compartir el archivo, vuelve a la pantalla donde lo creaste.',
  failures: {
    diskFull:
      'La exportación no cabe en este teléfono. Libera espacio e inténtalo de nuevo.',
    unexpected:
      'La exportación no se ha completado. Tus datos están a salvo. Inténtalo de nuevo.',
  },
  omissionReasons: {
    notUploaded: 'Sigue en el dispositivo donde se añadió',
    offline: 'Sin descargar: no tenías conexión',
    signedOut: 'Sin descargar: la sesión estaba cerrada',
    downloadFailed: 'La descarga ha fallado',
    unreadable: 'No se ha podido leer el archivo',
    pdf: 'No se puede insertar un PDF en este PDF',
    overLimit: 'Supera el límite de imágenes por PDF',
  },
  names: {
    boat: 'Barcos',
    engine: 'Motores',
    engineHoursReading: 'Lecturas del horómetro',
    reminder: 'Recordatorios',
    service: 'Trabajos',
    trip: 'Travesías',
    expense: 'Gastos',
    document: 'Documentos',
    photo: 'Fotos',
    attachment: 'Adjuntos',
    receipt: 'Recibos',
  },
  fileNames: {
    archive: 'Exportación {{name}} {{date}}',
    serviceHistory: 'Historial de mantenimiento {{name}} {{date}}',
    missingFiles: 'Archivos que faltan',
    unknownBoat: 'Otro barco',
    photo: '{{date}} Foto',
    page: '{{title}} - página {{number}}',
  },
  missingFilesIntroduction:
    'Estos archivos no estaban en el teléfono cuando se hizo la exportación, por lo que no se incluyen.',
  columns: {
    archivedAt: 'Archivado el',
    engine: 'Motor',
    firstReadingDate: 'Fecha de la primera lectura',
    currentHours: 'Horas actuales',
    meterReplacements: 'Cambios de horómetro',
    meterReplacement: '{{date}}: diferencia de {{hours, number}} h',
    previousDocument: 'Renovación de',
    file: 'Archivo',
    owner: 'Pertenece a',
    originalName: 'Nombre original',
  },
  owners: {service: 'Trabajo', expense: 'Gasto', document: 'Documento'},
  report: {
    date: 'A fecha de {{date}}',
    footer: '{{name}} · Historial de mantenimiento · {{date}}',
    serviceCount: 'Trabajos anotados',
    firstService: 'Primer trabajo',
    lastService: 'Último trabajo',
    totalCost: 'Coste total',
    power: 'Potencia',
    readOn: 'lectura del {{date}}',
    meterReplaced: 'Horómetro cambiado el {{date}}.',
    presentMeter:
      'Las horas de este documento son las totales del motor. El horómetro actual marca {{hours}}.',
    work: 'Trabajo realizado',
    kind: 'Tipo',
    yearTotal: 'Total de {{year}}',
    noServices: 'No hay trabajos anotados para este barco.',
    dueNext: 'Próximas tareas',
    job: 'Tarea',
    dueHours: 'Horas de motor',
    status: 'Estado',
    nothingDue: 'No hay tareas previstas.',
    receiptsOnFile_one: '{{count, number}} recibo guardado',
    receiptsOnFile_other: '{{count, number}} recibos guardados',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} recibo está en PDF y no se puede mostrar en este documento.',
      pdf_other:
        '{{count, number}} recibos están en PDF y no se pueden mostrar en este documento.',
      overLimit_one:
        'No se muestra {{count, number}} recibo más antiguo, porque este documento admite como máximo {{imageLimit, number}} imágenes o {{sizeLimit, number}} MB en imágenes.',
      overLimit_other:
        'No se muestran {{count, number}} recibos más antiguos, porque este documento admite como máximo {{imageLimit, number}} imágenes o {{sizeLimit, number}} MB en imágenes.',
      unavailable_one:
        '{{count, number}} recibo no estaba disponible al crear este documento.',
      unavailable_other:
        '{{count, number}} recibos no estaban disponibles al crear este documento.',
    },
    askOwner:
      'Los recibos que figuran como «guardados» se pueden pedir al propietario.',
    source: 'Creado con Hullkeep a partir de los datos del propietario.',
  },
};

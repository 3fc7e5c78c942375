import type {Translation} from '..';

export const documents: Translation['documents'] = {
  add: 'Añadir documento',
  search: 'Buscar documentos',
  types: {
    insurance: 'Seguro',
    registration: 'Matrícula',
    warranty: 'Garantía',
    survey: 'Peritaje',
    other: 'Otros',
  },
  status: {expiresSoon: 'Por caducar', expired: 'Caducado'},
  validity: {
    noExpiry: 'no caduca',
    until: 'hasta el {{date}}',
    renewed: 'renovado',
  },
  totals: {
    documents_one: 'documento',
    documents_other: 'documentos',
    expired_one: 'caducado',
    expired_other: 'caducados',
    expiresSoon_one: 'por caducar',
    expiresSoon_other: 'por caducar',
  },
  noBoat: 'Añade un barco y guarda aquí su seguro y demás papeles.',
  empty: {
    title: 'Aún no hay documentos',
    message:
      'Guarda aquí el seguro, la matrícula y las garantías. Se abren sin cobertura.',
    action: 'Añade tu primer documento',
  },
  availability: {
    offlineComplete_one: 'Sin conexión. Tu documento está en este teléfono.',
    offlineComplete_other:
      'Sin conexión. Tus {{count, number}} documentos están en este teléfono.',
    offlineIncomplete_one:
      'Sin conexión. {{count, number}} documento aún no está en este teléfono.',
    offlineIncomplete_other:
      'Sin conexión. {{count, number}} documentos aún no están en este teléfono.',
    incomplete_one: '{{count, number}} documento aún no está en este teléfono.',
    incomplete_other:
      '{{count, number}} documentos aún no están en este teléfono.',
    missing: 'Aún no está en el teléfono',
  },
  expiring: {
    title: 'Papeles por renovar',
    showAll: 'Ver los {{total, number}}',
  },
  renew: 'Renovar',
  renewNamed: 'Renovar {{title}}',
  viewer: {
    expiredAgo_one: 'Caducó hace {{count, number}} día.',
    expiredAgo_other: 'Caducó hace {{count, number}} días.',
    expiresToday: 'Caduca hoy.',
    expiresIn_one: 'Caduca en {{count, number}} día.',
    expiresIn_other: 'Caduca en {{count, number}} días.',
    renewed: 'Este documento se ha renovado.',
    openRenewal: 'Abrir el nuevo',
  },
  form: {
    newTitle: 'Nuevo documento',
    editTitle: 'Editar documento',
    renewTitle: 'Renovar documento',
    renewHint:
      'Añade el documento nuevo y revisa sus fechas. El anterior se podrá seguir consultando, sin avisos.',
    type: 'Tipo',
    issueDate: 'Emisión',
    expiryDate: 'Caducidad',
    expiryBeforeIssue: 'Elige la fecha de emisión o una posterior.',
    pagesRequired: 'Añade un PDF, una foto o un escaneo.',
  },
  pages: {
    hint: 'PDF, JPEG, PNG o HEIC, de hasta {{limit, number}} MB cada uno.',
    scan: 'Escanear',
    library: 'Foto',
    files: 'PDF o archivo',
    numbered: 'Página {{number, number}}',
    remove: 'Quitar la página {{number, number}}',
    moveEarlier: 'Mover la página {{number, number}} hacia el principio',
    moveLater: 'Mover la página {{number, number}} hacia el final',
    scanNextTitle: 'Página añadida',
    scanNextMessage: '¿El documento tiene otra página?',
    scanNext: 'Escanear la siguiente',
  },
  deleteTitle: '¿Eliminar «{{title}}»?',
  deleteMessage:
    'El documento y sus páginas se eliminarán de todos tus dispositivos y de la copia de seguridad.',
};

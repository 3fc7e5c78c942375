import type {Translation} from '..';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  version: 'Hullkeep {{version}}',
  account: {
    title: 'Cuenta',
    signedIn: 'Sesión iniciada',
    signedOut: 'Sesión cerrada',
  },
  notifications: {
    title: 'Notificaciones',
    maintenance: 'Recordatorios de mantenimiento',
    maintenanceDescription: 'Antes del vencimiento y el mismo día',
    documents: 'Caducidad de documentos',
    documentsDescription: '30 días antes y el mismo día',
  },
  units: {
    title: 'Unidades y moneda',
    fuel: 'Combustible',
    length: 'Eslora',
    L: 'Litros',
    gal: 'Galones US',
    m: 'Metros',
    ft: 'Pies',
    currency: 'Moneda principal',
    currencyHint:
      'Se usa en los resúmenes y en lo que anotes a partir de ahora. Lo ya anotado conserva su moneda.',
  },
  data: {
    title: 'Tus datos',
    import: 'Importar hoja de cálculo',
    importDescription: 'Trabajos, gastos, travesías o recordatorios',
    export: 'Exportar todo',
    exportDescription: 'Hojas de cálculo, fotos y documentos',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus datos se quedan en este teléfono, ocultos hasta que vuelvas a iniciar sesión. Mientras tanto no recibirás avisos.',
    pendingMessage:
      'Algunos cambios aún no tienen copia de seguridad. Se quedan solo en este teléfono, ocultos hasta que vuelvas a iniciar sesión. Mientras tanto no recibirás avisos.',
    failed:
      'No se ha podido cerrar la sesión. Puede que no quede espacio en este teléfono.',
  },
  deleteAccount: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Todos los barcos, datos, fotos y documentos de {{email}} se eliminarán de este teléfono, de tus otros dispositivos y de la copia de seguridad. No se puede deshacer.',
    unreachable:
      'Para eliminar tu cuenta necesitas conexión. Compruébala e inténtalo de nuevo.',
    signInFirst: 'Vuelve a iniciar sesión antes de eliminar tu cuenta.',
    failed:
      'No se ha podido terminar de eliminar tu cuenta. Inténtalo de nuevo.',
  },
};

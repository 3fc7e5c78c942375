import type {Translation} from '..';

export const sync: Translation['sync'] = {
  title: 'Copia de seguridad',
  statusLabel: 'Estado de la copia de seguridad: {{status}}',
  states: {
    backedUp: {
      title: 'Copia al día',
      message:
        'Todos tus datos están a salvo, aunque este teléfono se caiga por la borda.',
    },
    waiting: {
      title: 'Copia en curso',
      message: 'Tus últimos cambios van de camino. Puedes seguir como siempre.',
    },
    restoring: {
      title: 'Restaurando',
      message: 'Tus datos siguen llegando desde la copia de seguridad.',
    },
    offline: {
      title: 'Sin conexión',
      message:
        'Los cambios se guardan en este teléfono y se copiarán cuando tengas conexión.',
    },
    signedOut: {
      title: 'Sesión cerrada',
      message:
        'Los cambios se guardan en este teléfono. Inicia sesión para hacer la copia de seguridad.',
    },
    unreachable: {
      title: 'Sin acceso a la copia',
      message:
        'Los cambios se guardan en este teléfono y Hullkeep lo sigue intentando.',
    },
    storageFailed: {
      title: 'Copia en pausa',
      message: 'Libera espacio en este teléfono y vuelve a hacer la copia.',
    },
    refused: {
      title: 'Copia incompleta',
      message:
        'No se han podido copiar los elementos de abajo. Siguen en este teléfono.',
    },
  },
  blocked: {
    offline: 'No tienes conexión. Inténtalo de nuevo cuando la recuperes.',
    signedOut: 'Inicia sesión para enviar y recibir cambios.',
    unreachable: 'El servidor no responde. Inténtalo más tarde.',
    storageFailed: 'Libera espacio en este teléfono e inténtalo de nuevo.',
  },
  summary: {
    changes_one: '{{count, number}} cambio en espera',
    changes_other: '{{count, number}} cambios en espera',
    files_one: '{{count, number}} archivo en espera',
    files_other: '{{count, number}} archivos en espera',
    refused_one: '{{count, number}} rechazado',
    refused_other: '{{count, number}} rechazados',
  },
  lastBackup: 'Última copia',
  noBackupYet: 'Aún ninguna',
  records: 'Datos',
  files: 'Archivos y fotos',
  nothingWaiting: 'Nada en espera',
  backUpNow: 'Hacer copia ahora',
  signIn: 'Iniciar sesión',
  otherDevices:
    'Inicia sesión con el mismo correo en otro teléfono o tableta para tener allí también tus datos.',
  refused: {
    heading: 'Sin copia de seguridad',
    types: {
      boat: 'Barco',
      engine: 'Motor',
      engineHoursReading: 'Horas de motor',
      reminder: 'Recordatorio',
      service: 'Trabajo',
      trip: 'Travesía',
      expense: 'Gasto',
      document: 'Documento',
      photo: 'Foto',
      attachment: 'Archivo',
    },
    reasons: {
      quotaExceeded:
        'En tu copia de seguridad no caben más archivos. Elimina los que ya no necesites.',
      tooLarge: 'El archivo es demasiado grande para el servidor.',
      unreadable:
        'El archivo ya no está en este teléfono. Quítalo y vuelve a añadirlo.',
      unsupportedType: 'El servidor no acepta este tipo de archivo.',
      invalid_record:
        'No se ha aceptado uno de sus datos. Revísalo y vuelve a guardar.',
      record_too_large: 'Tiene demasiado texto. Acorta sus notas.',
      record_limit_reached:
        'Tu copia de seguridad está llena. Elimina los datos que ya no necesites.',
    },
  },
  restore: {
    title: 'Restaurando tus datos',
    message: 'Tus barcos y sus papeles están en camino.',
    progressLabel: 'Progreso de la restauración',
    percentage: '{{percentage, number}}\u00a0%',
    continueInBackground: 'Continuar en segundo plano',
    failedTitle: 'No se han podido recuperar tus datos',
    failures: {
      offline:
        'No tienes conexión. Hullkeep seguirá desde aquí cuando la recuperes.',
      unreachable:
        'El servidor no responde. No se ha perdido nada y Hullkeep lo sigue intentando.',
      signedOut:
        'Tu sesión se ha cerrado. Vuelve a iniciarla para seguir desde aquí.',
      storageFailed:
        'Puede que este teléfono esté lleno. Libera espacio e inténtalo de nuevo.',
    },
    continueWithLocalData: 'Usar los datos del teléfono',
    noBoatTitle: 'Tus datos aún no han llegado',
    noBoatMessage:
      'Si hay barcos en tu copia de seguridad, aparecerán al terminar la restauración.',
    noBoatAction: 'Ver estado de la copia',
  },
};

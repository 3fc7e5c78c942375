import type {Translation} from '..';

export const files: Translation['files'] = {
  share: 'Compartir',
  shareFailed:
    'No se ha podido compartir el archivo. Puede que no quede espacio en este teléfono.',
  percentage: '{{value, number}}\u00a0%',
  importing: 'Añadiendo…',
  stillImporting:
    'Aún se está añadiendo un archivo. Vuelve a guardar en un momento.',
  openSettings: 'Abrir Ajustes',
  sizeKb: '{{value, number}} KB',
  sizeMb: '{{value, number}} MB',
  pdf: 'PDF',
  sources: {
    camera: 'Hacer una foto',
    library: 'Elegir de la galería',
    files: 'Elegir un archivo',
  },
  importErrors: {
    partial_one: 'No se ha añadido {{count, number}} archivo.',
    partial_other: 'No se han añadido {{count, number}} archivos.',
    cameraDenied:
      'Hullkeep no tiene permiso para usar la cámara. Puedes dárselo en Ajustes.',
    cameraUnavailable: 'La cámara no está disponible en este dispositivo.',
    diskFull:
      'El almacenamiento de este teléfono está lleno. Libera espacio e inténtalo de nuevo.',
    empty: 'Este archivo está vacío.',
    tooLarge: 'Este archivo supera el límite de {{limit, number}} MB.',
    undecodable:
      'La imagen está dañada o este teléfono no puede leer su formato.',
    unreadable:
      'No se ha podido leer este archivo. Si está en la nube, descárgalo primero.',
    unsupportedImageType:
      'Solo se pueden añadir como fotos imágenes JPEG, PNG y HEIC.',
    unsupportedType: 'Solo se pueden añadir archivos PDF, JPEG, PNG y HEIC.',
  },
  upload: {
    queued: 'Pendiente de subir',
    uploading: 'Subiendo',
    failed: 'Error al subir',
    retry: 'Volver a subir {{name}}',
  },
  uploadFailures: {
    connection: 'Error al subir. Sigue en este teléfono.',
    quotaExceeded: 'Sin copia: no queda espacio en tu cuenta.',
    tooLarge: 'Sin copia: el archivo es demasiado grande para el servidor.',
    unreadable: 'Sin copia: el archivo ya no está en este teléfono.',
    unsupportedType: 'Sin copia: el servidor no acepta este tipo de archivo.',
  },
  receipts: {
    add: 'Añadir recibo',
    title: 'Recibo',
    numbered: 'Recibo {{number, number}}',
    remove: 'Quitar {{name}}',
  },
  viewer: {
    pageOf: 'Página {{number, number}} de {{total, number}}',
    fileOf: 'Archivo {{number, number}} de {{total, number}}',
    previous: 'Anterior',
    next: 'Siguiente',
    downloadAgain: 'Volver a descargar',
  },
  unavailable: {
    downloading: {
      title: 'Descargando',
      message: 'Después se abrirá sin conexión.',
    },
    offline: {
      title: 'Aún no está en el teléfono',
      message: 'Se descargará en cuanto vuelvas a tener conexión.',
    },
    signedOut: {
      title: 'Aún no está en el teléfono',
      message: 'Vuelve a iniciar sesión para descargar el archivo.',
    },
    notUploaded: {
      title: 'Sigue en tu otro dispositivo',
      message:
        'Abre Hullkeep con conexión en el dispositivo donde añadiste este archivo y aparecerá aquí.',
    },
    connection: {
      title: 'No se ha podido descargar el archivo',
      message: 'El servidor no ha respondido o se ha perdido la conexión.',
    },
    diskFull: {
      title: 'No se ha podido descargar el archivo',
      message:
        'El almacenamiento de este teléfono está lleno. Libera espacio e inténtalo de nuevo.',
    },
    notFound: {
      title: 'No se ha podido descargar el archivo',
      message:
        'No está en tu copia de seguridad. Abre Hullkeep con conexión en el dispositivo donde lo añadiste.',
    },
    unreadable: {
      title: 'No se puede mostrar el archivo',
      message:
        'Puede que esté dañado o protegido con contraseña. Compártelo para probar con otra app.',
    },
    deleted: {
      title: 'Ya no está aquí',
      message: 'Se ha eliminado, quizá en otro dispositivo.',
    },
  },
};

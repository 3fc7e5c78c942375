import type {Translation} from '..';

export const auth: Translation['auth'] = {
  tagline:
    'Mantenimiento, papeles, travesías y gastos de tu barco, con o sin cobertura.',
  email: {
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    submit: 'Enviar código',
    explanation:
      'Sin contraseña. Te enviaremos un código de seis cifras y, si aún no tienes cuenta, la crearemos.',
  },
  code: {
    prompt: 'Introduce el código que hemos enviado a',
    label: 'Código de acceso',
    resendCountdown: 'Enviar otro código en {{time}}',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código.',
    changeEmail: 'Usar otro correo',
  },
  errors: {
    invalidEmail: 'Introduce un correo como nombre@example.com.',
    invalidCode: 'El código es incorrecto o ha caducado. Revísalo o pide otro.',
    rateLimited: 'Demasiados intentos con este correo. Inténtalo más tarde.',
    unreachable:
      'No se puede conectar con Hullkeep. Comprueba tu conexión e inténtalo de nuevo.',
    storage:
      'No se ha podido guardar la sesión en este teléfono. Libera espacio e inténtalo de nuevo.',
  },
  expired: {
    title: 'Vuelve a iniciar sesión',
    message:
      'Tus datos siguen en este teléfono. La copia de seguridad queda en pausa hasta que inicies sesión.',
    continueOffline: 'Continuar sin conexión',
    banner: 'Con la sesión cerrada, no se hace copia de los cambios.',
    signIn: 'Iniciar sesión',
  },
  deleted: {
    title: 'Cuenta eliminada',
    message:
      'Tus datos y archivos se han eliminado de este teléfono y de la copia de seguridad.',
  },
  earlierRecords: {
    title: '¿Conservar los datos de este teléfono?',
    message:
      'Este teléfono tiene datos de una cuenta anterior con el mismo correo. Consérvalos para añadirlos a esta cuenta o bórralos para siempre.',
    keep: 'Conservar',
    erase: 'Borrar',
  },
};

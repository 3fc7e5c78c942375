import type {Translation} from '..';

export const recovery: Translation['recovery'] = {
  unreadable: {
    title: 'No se han podido abrir tus datos',
    message:
      'No se ha cambiado ni eliminado nada. Inténtalo de nuevo o, si sigue ocurriendo, reinicia el teléfono.',
  },
  restore: {
    action: 'Restaurar copia de seguridad',
    title: '¿Restaurar la copia de seguridad?',
    message:
      'Necesitas conexión. Faltarán los cambios que no llegaron a la copia de seguridad, pero los datos ilegibles seguirán en este teléfono.',
    confirm: 'Restaurar',
    failed:
      'No se ha podido iniciar la restauración. Puede que no quede espacio en este teléfono.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'Los datos que guardaste siguen a salvo en este teléfono.',
    action: 'Volver a Inicio',
  },
};

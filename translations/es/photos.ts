import type {Translation} from '..';

export const photos: Translation['photos'] = {
  title: 'Fotos',
  add: 'Añadir foto',
  firstIsCover: 'La primera será la portada.',
  countOf: '{{number, number}} de {{total, number}}',
  numbered: 'Foto {{number, number}}',
  photoOf: 'Foto {{number, number}} de {{total, number}}',
  addedOn: 'Añadida el {{date}}',
  limitReached:
    'Un barco puede tener hasta {{limit, number}} fotos. Elimina una para añadir otra.',
  cover: 'Portada',
  makeCover: 'Usar de portada',
  deleteTitle: '¿Eliminar esta foto?',
  deleteMessage:
    'Se eliminará de todos tus dispositivos y de la copia de seguridad.',
};

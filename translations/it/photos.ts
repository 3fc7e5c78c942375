import type {Translation} from '..';

export const photos: Translation['photos'] = {
  title: 'Foto',
  add: 'Aggiungi foto',
  firstIsCover: 'La prima diventa la copertina.',
  countOf: '{{number, number}} di {{total, number}}',
  numbered: 'Foto {{number, number}}',
  photoOf: 'Foto {{number, number}} di {{total, number}}',
  addedOn: 'Aggiunta in data {{date}}',
  limitReached:
    'Una barca può avere fino a {{limit, number}} foto. Eliminane una per aggiungerne un’altra.',
  cover: 'Copertina',
  makeCover: 'In copertina',
  deleteTitle: 'Eliminare questa foto?',
  deleteMessage: 'Sarà eliminata da tutti i tuoi dispositivi e dal backup.',
};

import type {Translation} from '..';

export const photos: Translation['photos'] = {
  title: 'Foto’s',
  add: 'Foto toevoegen',
  firstIsCover: 'De eerste wordt de omslagfoto.',
  countOf: '{{number, number}} van {{total, number}}',
  numbered: 'Foto {{number, number}}',
  photoOf: 'Foto {{number, number}} van {{total, number}}',
  addedOn: 'Toegevoegd op {{date}}',
  limitReached:
    'Een boot kan {{limit, number}} foto’s hebben. Verwijder er een om een nieuwe toe te voegen.',
  cover: 'Omslag',
  makeCover: 'Als omslag',
  deleteTitle: 'Deze foto verwijderen?',
  deleteMessage:
    'De foto wordt van al je apparaten en uit je back-up verwijderd.',
};

import type {Translation} from '..';

export const photos: Translation['photos'] = {
  title: 'Photos',
  add: 'Ajouter une photo',
  firstIsCover: 'La première sert de couverture.',
  countOf: '{{number, number}} sur {{total, number}}',
  numbered: 'Photo {{number, number}}',
  photoOf: 'Photo {{number, number}} sur {{total, number}}',
  addedOn: 'Ajoutée le {{date}}',
  limitReached:
    'Un bateau peut avoir jusqu’à {{limit, number}} photos. Supprimez-en une pour en ajouter une autre.',
  cover: 'Couverture',
  makeCover: 'En couverture',
  deleteTitle: 'Supprimer cette photo\u00a0?',
  deleteMessage:
    'Elle sera supprimée de tous vos appareils et de votre sauvegarde.',
};

import type {Translation} from '..';

export const photos: Translation['photos'] = {
  title: 'Fotos',
  add: 'Foto hinzufügen',
  firstIsCover: 'Das erste wird zum Titelbild.',
  countOf: '{{number, number}} von {{total, number}}',
  numbered: 'Foto {{number, number}}',
  photoOf: 'Foto {{number, number}} von {{total, number}}',
  addedOn: 'Hinzugefügt am {{date}}',
  limitReached:
    'Pro Boot sind {{limit, number}} Fotos möglich. Lösche eines, um ein neues hinzuzufügen.',
  cover: 'Titelbild',
  makeCover: 'Als Titelbild',
  deleteTitle: 'Dieses Foto löschen?',
  deleteMessage:
    'Es wird von all deinen Geräten und aus deinem Backup gelöscht.',
};

export const photos = {
  title: 'Photos',
  add: 'Add photo',
  firstIsCover: 'The first one becomes the cover.',
  countOf: '{{number, number}} of {{total, number}}',
  numbered: 'Photo {{number, number}}',
  photoOf: 'Photo {{number, number}} of {{total, number}}',
  addedOn: 'Added {{date}}',
  limitReached:
    'A boat can have {{limit, number}} photos. Delete one to add another.',
  cover: 'Cover',
  makeCover: 'Make cover',
  deleteTitle: 'Delete this photo?',
  deleteMessage: 'It will be removed from all your devices and your backup.',
};

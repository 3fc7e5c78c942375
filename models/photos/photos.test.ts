import {buildBoat, buildPhoto} from '../../__tests__/support/record-builders';
import {getCoverPhoto, sortPhotos} from './photos';

const PHOTOS = [buildPhoto({id: 'first'}), buildPhoto({id: 'second'})];

it.each([
  ['no cover is chosen', null, 'first'],
  ['a cover is chosen', 'second', 'second'],
  ['the chosen cover is deleted', 'deleted', 'first'],
])('finds the cover when %s', (_name, coverPhotoId, expected) => {
  expect(getCoverPhoto(buildBoat({coverPhotoId}), PHOTOS)?.id).toBe(expected);
});

it('sorts photos from different time zones by instant', () => {
  const photos = [
    buildPhoto({id: 'later', takenAt: '2027-06-14T08:00:00-04:00'}),
    buildPhoto({id: 'earlier', takenAt: '2027-06-14T10:00:00+02:00'}),
  ];

  expect(sortPhotos(photos).map(({id}) => id)).toEqual(['earlier', 'later']);
});

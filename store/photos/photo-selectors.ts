import {weakMapMemoize} from '@reduxjs/toolkit';
import {getCoverPhoto, sortPhotos} from '../../models/photos/photos';
import type {Photo} from '../../models/records';
import {
  createGroupedRecordsSelector,
  selectRecord,
} from '../records/record-selectors';
import type {RootState} from '../store-types';

const NO_PHOTOS: readonly Photo[] = [];

const getSortedPhotos = weakMapMemoize(sortPhotos);
const selectPhotosByBoatId = createGroupedRecordsSelector(
  'photo',
  photo => photo.boatId,
);

/** Oldest first. */
export function selectBoatPhotos(
  state: RootState,
  boatId: string,
): readonly Photo[] {
  return getSortedPhotos(selectPhotosByBoatId(state).get(boatId) ?? NO_PHOTOS);
}

export function selectCoverPhoto(
  state: RootState,
  boatId: string,
): Photo | undefined {
  const boat = selectRecord(state, 'boat', boatId);
  return boat && getCoverPhoto(boat, selectBoatPhotos(state, boatId));
}

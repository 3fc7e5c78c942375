import type {DraftFile} from '../../models/files/file-record';
import {buildPhotoChanges, MAX_PHOTO_COUNT} from '../../models/photos/photos';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import type {Photo} from '../../models/records';
import {releaseDraftFile} from '../files/file-cleanup';
import {selectRecord} from '../records/record-selectors';
import {tryCommitChanges} from '../records/try-commit-changes';
import type {AppThunk} from '../store-types';
import {selectBoatPhotos} from './photo-selectors';

/** Resolves with false, and removes the file, when the boat has reached its photo limit or is deleted. */
export function addPhoto(
  boatId: string,
  file: DraftFile,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {services}) => {
    const boat = selectRecord(getState(), 'boat', boatId);
    const photos = selectBoatPhotos(getState(), boatId);
    try {
      if (!boat || photos.length >= MAX_PHOTO_COUNT) {
        return false;
      }
      const now = services.clock.getNow();
      await dispatch(
        tryCommitChanges(buildPhotoChanges(boatId, file, photos, now)),
      );
      return true;
    } finally {
      await dispatch(releaseDraftFile(file.id));
    }
  };
}

export function setCoverPhoto(photo: Photo): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const boat = selectRecord(getState(), 'boat', photo.boatId);
    if (boat) {
      await dispatch(
        tryCommitChanges([
          upsertRecord('boat', {...boat, coverPhotoId: photo.id}),
        ]),
      );
    }
  };
}

export function deletePhoto(photo: Photo): AppThunk<Promise<void>> {
  return tryCommitChanges([removeRecord('photo', photo.id)]);
}

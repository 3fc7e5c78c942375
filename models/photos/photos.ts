import {compareStrings} from '../collections';
import {toIsoDateTime} from '../dates';
import {enqueueUpload, type DraftFile} from '../files/file-record';
import {upsertRecord, type Change} from '../record-changes';
import type {Boat, Photo} from '../records';

export const MAX_PHOTO_COUNT = 30;
export const MAX_PHOTO_EDGE_PX = 2048;

/** Oldest first. Times are parsed because their UTC offsets can differ. */
export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return [...photos].sort(
    (first, second) =>
      Date.parse(first.takenAt) - Date.parse(second.takenAt) ||
      compareStrings(first.id, second.id),
  );
}

/** The chosen cover, or the first photo when none is chosen or the chosen one is deleted. */
export function getCoverPhoto(
  boat: Boat,
  sortedPhotos: readonly Photo[],
): Photo | undefined {
  return (
    sortedPhotos.find(photo => photo.id === boat.coverPhotoId) ??
    sortedPhotos[0]
  );
}

/** Adds a photo after `sortedPhotos`, also when several arrive within one second. */
export function buildPhotoChanges(
  boatId: string,
  file: DraftFile,
  sortedPhotos: readonly Photo[],
  now: Date,
): Change[] {
  const lastPhoto = sortedPhotos.at(-1);
  const earliestTimeMs = lastPhoto ? Date.parse(lastPhoto.takenAt) + 1000 : 0;
  const photo: Photo = {
    id: file.id,
    boatId,
    storageKey: null,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    takenAt: toIsoDateTime(new Date(Math.max(now.getTime(), earliestTimeMs))),
  };
  return [upsertRecord('photo', photo), enqueueUpload(file)];
}

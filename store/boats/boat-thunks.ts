import {
  buildBoatDeletionChanges,
  type BoatRecordQuery,
} from '../../models/boats/boat-deletion';
import {toIsoDateTime} from '../../models/dates';
import {upsertRecord} from '../../models/record-changes';
import {getBoatId} from '../../models/records';
import {commitChanges} from '../records/commit-changes';
import {selectRecord, selectRecords} from '../records/record-selectors';
import type {AppThunk, RootState} from '../store-types';

export function createBoatRecordQuery(
  state: RootState,
  boatId: string,
): BoatRecordQuery {
  return type =>
    selectRecords(state, type).filter(record => getBoatId(record) === boatId);
}

export function deleteBoat(boatId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const listRecords = createBoatRecordQuery(getState(), boatId);
    return dispatch(commitChanges(buildBoatDeletionChanges(listRecords)));
  };
}

export function setBoatArchived(
  boatId: string,
  isArchived: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const boat = selectRecord(getState(), 'boat', boatId);
    if (!boat) {
      return;
    }
    const now = toIsoDateTime(services.clock.getNow());
    const editedBoat = {
      ...boat,
      archivedAt: isArchived ? now : null,
      updatedAt: now,
    };
    await dispatch(commitChanges([upsertRecord('boat', editedBoat)]));
  };
}

import {createSelector} from '@reduxjs/toolkit';
import type {Trip} from '../../models/records';
import {createSearchFilter} from '../../models/search';
import {getBoatPlaces} from '../../models/trips/places';
import {getRunHoursByTripId} from '../../models/trips/run-hours';
import {getTripTotals} from '../../models/trips/trip-totals';
import {selectReadingsByEngineId} from '../engines/engine-selectors';
import {selectBoatSearchTexts} from '../records/boat-search';
import {filterByBoat, selectSelectedBoatId} from '../records/boat-selection';
import {
  createNewestFirstSelector,
  selectRecord,
} from '../records/record-selectors';
import type {RootState} from '../store-types';

const selectNewestFirstTrips = createNewestFirstSelector(
  'trip',
  trip => trip.startAt,
);

const searchTrips = createSearchFilter((trip: Trip) => [
  trip.fromName,
  trip.toName,
  trip.notes,
]);

/** The trips of the selected boats, newest first. */
export const selectTrips = createSelector(
  [selectNewestFirstTrips, selectSelectedBoatId],
  (trips, boatId) => filterByBoat(trips, boatId),
);

export const selectMatchingTrips = createSelector(
  [
    selectTrips,
    selectBoatSearchTexts,
    (_state: RootState, query: string) => query,
  ],
  (trips, boatTexts, query) =>
    searchTrips(trips, query, trip => boatTexts.get(trip.boatId) ?? ''),
);

export const selectRunHoursByTripId = createSelector(
  [selectTrips, selectReadingsByEngineId],
  getRunHoursByTripId,
);

/** The totals of the trips that match a query. */
export const selectTripTotals = createSelector(
  [selectMatchingTrips, (state: RootState) => selectRunHoursByTripId(state)],
  getTripTotals,
);

export const selectBoatPlaces = createSelector(
  [
    selectNewestFirstTrips,
    (state: RootState, boatId: string) => selectRecord(state, 'boat', boatId),
  ],
  (trips, boat) =>
    getBoatPlaces(
      boat ? filterByBoat(trips, boat.id) : [],
      boat?.homePort ?? null,
    ),
);

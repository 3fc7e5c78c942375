import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {DatedReading} from '../../models/engines/engine-hours';
import type {Trip} from '../../models/records';
import {createSearchFilter} from '../../models/search';
import {getBoatPlaces} from '../../models/trips/places';
import {getRunHoursByTripId} from '../../models/trips/run-hours';
import {getTripTotals} from '../../models/trips/trip-totals';
import {
  selectEnginesByBoatId,
  selectReadingsByEngineId,
  selectTripsByBoatId,
} from '../engines/engine-selectors';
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
    searchTrips(trips, query, [
      {getKey: trip => trip.boatId, textByKey: boatTexts},
    ]),
);

const getBoatRunHours = weakMapMemoize(
  (trips: readonly Trip[], ...readingsOfEngines: (readonly DatedReading[])[]) =>
    getRunHoursByTripId(
      trips,
      readingsOfEngines.flat().filter(reading => reading.sourceType !== 'trip'),
    ),
);

/** Selects the function that returns how long the engines ran on a trip. */
export const selectRunHoursLookup = createSelector(
  [selectTripsByBoatId, selectEnginesByBoatId, selectReadingsByEngineId],
  (tripsByBoatId, enginesByBoatId, readingsByEngineId) => {
    const runHoursByBoatId = new Map<string, ReadonlyMap<string, number>>();
    for (const [boatId, trips] of tripsByBoatId) {
      const engines = enginesByBoatId.get(boatId) ?? [];
      const readingsOfEngines = engines.map(
        engine => readingsByEngineId.get(engine.id) ?? [],
      );
      runHoursByBoatId.set(
        boatId,
        getBoatRunHours(trips, ...readingsOfEngines),
      );
    }
    return (trip: Trip) => runHoursByBoatId.get(trip.boatId)?.get(trip.id);
  },
);

/** The totals of the trips that match a query. */
export const selectTripTotals = createSelector(
  [selectMatchingTrips, (state: RootState) => selectRunHoursLookup(state)],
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

import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  compareNames,
  compareStrings,
  groupByKey,
} from '../../models/collections';
import {
  getCurrentHours,
  getInitialReading,
  getManualReading,
  listServiceReadings,
  listTripReadings,
  sortReadingsNewestFirst,
  type CurrentHours,
  type DatedReading,
} from '../../models/engines/engine-hours';
import type {
  Engine,
  EngineHoursReading,
  ServiceRecord,
  Trip,
} from '../../models/records';
import {
  createGroupedRecordsSelector,
  selectRecords,
} from '../records/record-selectors';
import type {RootState} from '../store-types';

const NO_ITEMS: readonly never[] = [];

function compareEngines(first: Engine, second: Engine): number {
  return (
    compareStrings(first.createdAt, second.createdAt) ||
    compareNames(first.position ?? '', second.position ?? '')
  );
}

/** Each boat's engines, in the order in which they were added. */
export const selectEnginesByBoatId = createSelector(
  [(state: RootState) => selectRecords(state, 'engine')],
  (engines): ReadonlyMap<string, readonly Engine[]> =>
    groupByKey([...engines].sort(compareEngines), engine => engine.boatId),
);

export function selectBoatEngines(
  state: RootState,
  boatId: string,
): readonly Engine[] {
  return selectEnginesByBoatId(state).get(boatId) ?? NO_ITEMS;
}

export const selectTripsByBoatId = createGroupedRecordsSelector(
  'trip',
  trip => trip.boatId,
);

// Memoized for each boat, so that a new reading leaves the other boats' arrays as they are.
const groupBoatReadings = weakMapMemoize(
  (
    engines: readonly Engine[],
    manualReadings: readonly EngineHoursReading[] = [],
    services: readonly ServiceRecord[] = [],
    trips: readonly Trip[] = [],
  ) =>
    groupByKey(
      engines
        .map(getInitialReading)
        .concat(
          manualReadings.map(getManualReading),
          services.flatMap(listServiceReadings),
          trips.flatMap(listTripReadings),
        ),
      reading => reading.engineId,
    ),
);

/** Each engine's readings from every source, in no particular order. */
export const selectReadingsByEngineId = createSelector(
  [
    createGroupedRecordsSelector('engine', engine => engine.boatId),
    createGroupedRecordsSelector(
      'engineHoursReading',
      reading => reading.boatId,
    ),
    createGroupedRecordsSelector('service', service => service.boatId),
    selectTripsByBoatId,
  ],
  (
    engineGroups,
    readingGroups,
    serviceGroups,
    tripGroups,
  ): ReadonlyMap<string, readonly DatedReading[]> =>
    new Map(
      [...engineGroups].flatMap(([boatId, engines]) => [
        ...groupBoatReadings(
          engines,
          readingGroups.get(boatId),
          serviceGroups.get(boatId),
          tripGroups.get(boatId),
        ),
      ]),
    ),
);

export function selectEngineReadings(
  state: RootState,
  engineId: string,
): readonly DatedReading[] {
  return selectReadingsByEngineId(state).get(engineId) ?? NO_ITEMS;
}

export const selectReadingsNewestFirst = createSelector(
  [selectEngineReadings],
  sortReadingsNewestFirst,
);

const getMemoizedHours = weakMapMemoize(getCurrentHours);

/** Has an entry for every engine that exists. */
export const selectCurrentHoursByEngineId = createSelector(
  [
    (state: RootState) => selectRecords(state, 'engine'),
    selectReadingsByEngineId,
  ],
  (engines, readingsByEngineId): ReadonlyMap<string, CurrentHours> =>
    new Map(
      engines.map(engine => [
        engine.id,
        getMemoizedHours(engine, readingsByEngineId.get(engine.id) ?? NO_ITEMS),
      ]),
    ),
);

export function selectCurrentHours(
  state: RootState,
  engineId: string | null,
): CurrentHours | undefined {
  return engineId === null
    ? undefined
    : selectCurrentHoursByEngineId(state).get(engineId);
}

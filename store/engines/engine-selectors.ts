import {createSelector} from '@reduxjs/toolkit';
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
import type {RecordEntry} from '../../models/record-entry';
import type {Engine, RecordByType} from '../../models/records';
import {createTableQuery} from '../bucket-table';
import {selectRecords} from '../records/record-selectors';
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

function createReadingsSelector<Type extends DatedReading['sourceType']>(
  type: Type,
  getReadings: (record: RecordByType[Type]) => DatedReading | DatedReading[],
): (state: RootState) => readonly DatedReading[] {
  const queryReadings = createTableQuery(
    (entries: RecordEntry<RecordByType[Type]>[]) =>
      entries.flatMap(entry =>
        entry.isDeleted ? [] : getReadings(entry.data),
      ),
  );
  return state => queryReadings(state.records[type]);
}

/** Each engine's readings from every source, in no particular order. */
export const selectReadingsByEngineId = createSelector(
  [
    createReadingsSelector('engine', getInitialReading),
    createReadingsSelector('engineHoursReading', getManualReading),
    createReadingsSelector('service', listServiceReadings),
    createReadingsSelector('trip', listTripReadings),
  ],
  (
    initialReadings,
    ...laterReadings
  ): ReadonlyMap<string, readonly DatedReading[]> =>
    groupByKey(
      initialReadings.concat(...laterReadings),
      reading => reading.engineId,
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
        getCurrentHours(engine, readingsByEngineId.get(engine.id) ?? NO_ITEMS),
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

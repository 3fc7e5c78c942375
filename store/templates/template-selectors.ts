import {createSelector} from '@reduxjs/toolkit';
import type {BoatWithEngines} from '../../models/templates/reminder-drafts';
import {
  selectCurrentHoursByEngineId,
  selectEnginesByBoatId,
  selectReadingsByEngineId,
} from '../engines/engine-selectors';

/** Selects a function that looks up a boat's engines with their hours. */
export const selectBoatLookup = createSelector(
  [
    selectEnginesByBoatId,
    selectCurrentHoursByEngineId,
    selectReadingsByEngineId,
  ],
  (enginesByBoatId, hoursByEngineId, readingsByEngineId) =>
    (boatId: string): BoatWithEngines => ({
      boatId,
      engines: (enginesByBoatId.get(boatId) ?? []).map(engine => ({
        engine,
        currentHours: hoursByEngineId.get(engine.id)?.hours ?? engine.hours,
        readings: readingsByEngineId.get(engine.id) ?? [],
      })),
    }),
);

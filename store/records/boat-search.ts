import {createSelector} from '@reduxjs/toolkit';
import {normalizeSearchText} from '../../models/search';
import {selectBoats} from './boat-selection';

/** Each boat's name by ID, normalized for a search filter's `getLabelText`. */
export const selectBoatSearchTexts = createSelector(
  [selectBoats],
  (boats): ReadonlyMap<string, string> =>
    new Map(boats.map(boat => [boat.id, normalizeSearchText(boat.name)])),
);

import {createSelector} from '@reduxjs/toolkit';
import {compareNames} from '../../models/collections';
import type {Boat} from '../../models/records';
import type {RootState} from '../store-types';
import {selectRecord, selectRecords} from './record-selectors';

/** Every boat by name, archived ones included. */
export const selectBoats = createSelector(
  [(state: RootState) => selectRecords(state, 'boat')],
  (boats): Boat[] =>
    [...boats].sort((first, second) => compareNames(first.name, second.name)),
);

export const selectActiveBoats = createSelector(
  [selectBoats],
  (boats): Boat[] => boats.filter(boat => boat.archivedAt === null),
);

/** The boat chosen in the switcher, or null for all boats and when that boat is archived or deleted. */
export function selectSelectedBoatId(state: RootState): string | null {
  const boat = selectRecord(state, 'boat', state.settings.selectedBoatId);
  return boat?.archivedAt === null ? boat.id : null;
}

/** The selected or only active boat, which a new record defaults to. */
export function selectDefaultBoatId(state: RootState): string | null {
  const [firstBoat, secondBoat] = selectActiveBoats(state);
  return (
    selectSelectedBoatId(state) ??
    (firstBoat && !secondBoat ? firstBoat.id : null)
  );
}

/** The name that a list row shows for its boat, or null when the list holds one boat. */
export function selectRowBoatName(
  state: RootState,
  boatId: string,
): string | null {
  const showsSeveralBoats =
    selectSelectedBoatId(state) === null && selectBoats(state).length > 1;
  return showsSeveralBoats
    ? (selectRecord(state, 'boat', boatId)?.name ?? null)
    : null;
}

export function filterByBoat<Item extends {boatId: string}>(
  items: readonly Item[],
  boatId: string | null,
): readonly Item[] {
  return boatId === null ? items : items.filter(item => item.boatId === boatId);
}

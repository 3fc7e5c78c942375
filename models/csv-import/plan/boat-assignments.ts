import type {Boat} from '../../records';
import {getMatchKey} from '../tokens';

/**
 * Returns the boat's ID for each name in a file's Boat column, or null to skip its
 * rows. An unknown name goes to `defaultBoatId` only if it is the file's only name.
 */
export function assignBoats(
  boatNames: readonly (string | null)[],
  boats: readonly Boat[],
  defaultBoatId: string,
  chosenBoatIdByName: ReadonlyMap<string, string | null> = new Map(),
): Map<string, string | null> {
  const names = [...new Set(boatNames)].filter(name => name !== null);

  function assignBoat(name: string): string | null {
    if (chosenBoatIdByName.has(name)) {
      return (
        boats.find(boat => boat.id === chosenBoatIdByName.get(name))?.id ?? null
      );
    }
    const key = getMatchKey(name);
    const matchingBoats = boats.filter(boat => getMatchKey(boat.name) === key);
    const matchingBoat =
      matchingBoats.find(boat => boat.id === defaultBoatId) ?? matchingBoats[0];
    return matchingBoat?.id ?? (names.length === 1 ? defaultBoatId : null);
  }

  return new Map(names.map(name => [name, assignBoat(name)]));
}

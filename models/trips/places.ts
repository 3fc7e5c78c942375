import type {Trip} from '../records';
import {normalizeSearchText} from '../search';

const RECENT_TRIP_COUNT = 200;
const MAX_SUGGESTION_COUNT = 6;

export interface BoatPlaces {
  /** Where a new trip starts, or '' when that is unknown. */
  departure: string;
  /** Distinct names, the most recent first. */
  recentPlaces: string[];
}

export function getBoatPlaces(
  newestFirstTrips: readonly Trip[],
  homePort: string | null,
): BoatPlaces {
  const [lastTrip] = newestFirstTrips;
  const names = newestFirstTrips
    .slice(0, RECENT_TRIP_COUNT)
    .flatMap(trip => [trip.fromName, trip.toName])
    .concat(homePort)
    .filter(name => name !== null);
  return {
    departure: lastTrip?.toName ?? homePort ?? lastTrip?.fromName ?? '',
    recentPlaces: [...new Set(names)],
  };
}

/** Returns the places that contain `typedText`, and none once it names one of them. */
export function suggestPlaces(
  places: readonly string[],
  typedText: string,
): string[] {
  const text = typedText.trim();
  if (places.includes(text)) {
    return [];
  }
  const query = normalizeSearchText(text);
  return places
    .filter(name => normalizeSearchText(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

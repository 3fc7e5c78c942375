import type {Trip} from '../records';

export interface TripTotals {
  tripCount: number;
  /** Null when no trip records fuel. */
  fuelLitres: number | null;
  /** From the trips whose fuel and engine hours are both known, or null. */
  litresPerEngineHour: number | null;
}

export function getTripTotals(
  trips: readonly Trip[],
  getRunHours: (trip: Trip) => number | undefined,
): TripTotals {
  let fuelLitres: number | null = null;
  let meteredLitres = 0;
  let meteredHours = 0;
  for (const trip of trips) {
    const {fuelUsed} = trip;
    if (fuelUsed === null) {
      continue;
    }
    fuelLitres = (fuelLitres ?? 0) + fuelUsed;
    const runHours = getRunHours(trip);
    if (runHours) {
      meteredLitres += fuelUsed;
      meteredHours += runHours;
    }
  }
  return {
    tripCount: trips.length,
    fuelLitres,
    litresPerEngineHour: meteredHours > 0 ? meteredLitres / meteredHours : null,
  };
}

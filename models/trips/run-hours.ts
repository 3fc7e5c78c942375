import {compareStrings} from '../collections';
import {getIsoDate} from '../dates';
import {
  getTripReadingDate,
  roundHours,
  type DatedReading,
} from '../engines/engine-hours';
import type {Trip} from '../records';
import {getDurationMinutes} from './trip-times';

// Allows for warming up, and for start and end times entered from memory.
const DURATION_TOLERANCE_HOURS = 1;
const MAX_RUN_HOURS_WITHOUT_END = 24;

/**
 * Returns how long the engines ran on each trip of one boat, by trip ID.
 * `otherReadings` are the boat's readings from sources other than trips. Twin
 * engines run at the same time, so the longer run counts. A trip is absent
 * when the readings do not determine its hours.
 */
export function getRunHoursByTripId(
  boatTrips: readonly Trip[],
  otherReadings: readonly DatedReading[],
): ReadonlyMap<string, number> {
  const trips = [...boatTrips].sort(compareTrips);
  const engineIds = new Set(
    trips.flatMap(trip => trip.engineHours).map(entry => entry.engineId),
  );
  const runHoursByTripId = new Map<string, number>();
  for (const engineId of engineIds) {
    const readings = otherReadings
      .filter(reading => reading.engineId === engineId)
      .sort(compareReadings);
    for (const {tripId, hours} of listEngineRuns(engineId, trips, readings)) {
      const otherEngineHours = runHoursByTripId.get(tripId) ?? 0;
      runHoursByTripId.set(tripId, Math.max(hours, otherEngineHours));
    }
  }
  return runHoursByTripId;
}

function compareTrips(first: Trip, second: Trip): number {
  return (
    compareStrings(first.startAt, second.startAt) ||
    compareStrings(second.id, first.id)
  );
}

function compareReadings(first: DatedReading, second: DatedReading): number {
  return compareStrings(first.date, second.date) || first.hours - second.hours;
}

interface EngineRun {
  tripId: string;
  hours: number;
}

/** Subtracts from each trip's reading the last reading before its start. `trips` and `readings` are oldest first. */
function listEngineRuns(
  engineId: string,
  trips: readonly Trip[],
  readings: readonly DatedReading[],
): EngineRun[] {
  const runs: EngineRun[] = [];
  let readingIndex = 0;
  let previousTripDate = '';
  // Unknown after a trip without a reading, whose hours must not count toward the next trip.
  let startHours: number | undefined;

  for (const trip of trips) {
    const endHours = trip.engineHours.find(
      entry => entry.engineId === engineId,
    )?.hours;
    let reading = readings[readingIndex];
    while (reading && isReadBeforeTrip(reading, trip, endHours)) {
      const isAfterPreviousTrip =
        reading.date > previousTripDate ||
        (startHours !== undefined && reading.hours > startHours);
      if (isAfterPreviousTrip) {
        startHours = reading.hours;
      }
      readingIndex += 1;
      reading = readings[readingIndex];
    }

    if (startHours !== undefined && endHours !== undefined) {
      const hours = roundHours(endHours - startHours);
      if (hours >= 0 && hours <= getMaxRunHours(trip)) {
        runs.push({tripId: trip.id, hours});
      }
    }
    startHours = endHours;
    previousTripDate = getTripReadingDate(trip);
  }
  return runs;
}

/** A reading has no time of day, so on the start date its hours decide. */
function isReadBeforeTrip(
  reading: DatedReading,
  trip: Trip,
  endHours: number = Infinity,
): boolean {
  const startDate = getIsoDate(trip.startAt);
  return (
    reading.date < startDate ||
    (reading.date === startDate && reading.hours < endHours)
  );
}

/** A larger difference between two readings includes running that was not logged. */
function getMaxRunHours(trip: Trip): number {
  const durationMinutes = getDurationMinutes(trip);
  return durationMinutes === null
    ? MAX_RUN_HOURS_WITHOUT_END
    : durationMinutes / 60 + DURATION_TOLERANCE_HOURS;
}

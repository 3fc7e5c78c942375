import {compareStrings} from '../collections';
import {getIsoDate, type IsoDate} from '../dates';
import {roundToDigits} from '../numbers';
import type {Engine, EngineHoursReading, ServiceRecord, Trip} from '../records';

export const HOURS_FRACTION_DIGITS = 1;
/** Home flags an older reading when a reminder depends on it. */
export const MAX_READING_AGE_DAYS = 30;

/** An engine's lifetime hours on a date, with the record that holds them. */
export interface DatedReading {
  engineId: string;
  date: IsoDate;
  hours: number;
  sourceType: 'engine' | 'engineHoursReading' | 'service' | 'trip';
  sourceId: string;
}

export interface CurrentHours {
  /** The highest reading, in lifetime hours. */
  hours: number;
  lastReadingDate: IsoDate;
}

/** Apply it to every sum or difference of hours, so that they compare in tenths. */
export function roundHours(hours: number): number {
  return roundToDigits(hours, HOURS_FRACTION_DIGITS);
}

export function getInitialReading({
  id,
  hours,
  hoursDate,
}: Engine): DatedReading {
  return {
    engineId: id,
    date: hoursDate,
    hours,
    sourceType: 'engine',
    sourceId: id,
  };
}

export function getManualReading({
  id,
  engineId,
  date,
  hours,
}: EngineHoursReading): DatedReading {
  return {
    engineId,
    date,
    hours,
    sourceType: 'engineHoursReading',
    sourceId: id,
  };
}

export function listServiceReadings({
  id,
  engineId,
  date,
  engineHours: hours,
}: ServiceRecord): DatedReading[] {
  if (engineId === null || hours === null) {
    return [];
  }
  return [{engineId, date, hours, sourceType: 'service', sourceId: id}];
}

/** The meter is read at the end of a trip. */
export function getTripReadingDate({
  startAt,
  endAt,
}: Pick<Trip, 'startAt' | 'endAt'>): IsoDate {
  return getIsoDate(endAt ?? startAt);
}

export function listTripReadings(trip: Trip): DatedReading[] {
  return trip.engineHours.map(({engineId, hours}) => ({
    engineId,
    date: getTripReadingDate(trip),
    hours,
    sourceType: 'trip',
    sourceId: trip.id,
  }));
}

export function getCurrentHours(
  engine: Engine,
  readings: readonly DatedReading[],
): CurrentHours {
  let {hours, hoursDate: lastReadingDate} = engine;
  for (const reading of readings) {
    if (reading.hours > hours) {
      hours = reading.hours;
    }
    if (reading.date > lastReadingDate) {
      lastReadingDate = reading.date;
    }
  }
  return {hours, lastReadingDate};
}

/** Among equal readings, returns the latest. */
export function findHighestReading(
  readings: readonly DatedReading[],
): DatedReading | undefined {
  let highest: DatedReading | undefined;
  for (const reading of readings) {
    if (
      !highest ||
      reading.hours > highest.hours ||
      (reading.hours === highest.hours && reading.date > highest.date)
    ) {
      highest = reading;
    }
  }
  return highest;
}

/** Returns the highest reading up to `date`. On that date, readings above `ownHours` came later. */
export function findPreviousReading(
  readings: readonly DatedReading[],
  date: IsoDate,
  ownHours: number = Infinity,
): DatedReading | undefined {
  return findHighestReading(
    readings.filter(
      reading =>
        reading.date < date ||
        (reading.date === date && reading.hours <= ownHours),
    ),
  );
}

export function sortReadingsNewestFirst(
  readings: readonly DatedReading[],
): DatedReading[] {
  return [...readings].sort(
    (first, second) =>
      compareStrings(second.date, first.date) || second.hours - first.hours,
  );
}

import {
  buildReading,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {getManualReading} from '../engines/engine-hours';
import type {EngineHoursReading, Trip} from '../records';
import {getRunHoursByTripId} from './run-hours';

const STARBOARD_ID = 'e0610000-0000-4000-8000-000000000002';
const FIRST_READING = buildReading({date: '2027-06-01', hours: 100});

/** An eight-hour trip. */
function buildDayTrip(
  date: string,
  hours: number | null,
  overrides: Partial<Trip> = {},
) {
  return buildTrip({
    startAt: `${date}T09:00:00+02:00`,
    endAt: `${date}T17:00:00+02:00`,
    engineHours: hours === null ? [] : [{engineId: ENGINE_ID, hours}],
    ...overrides,
  });
}

function listRunHours(
  oldestFirstTrips: Trip[],
  laterReadings: EngineHoursReading[] = [],
) {
  const runHoursByTripId = getRunHoursByTripId(
    [...oldestFirstTrips].reverse(),
    [...laterReadings, FIRST_READING].map(getManualReading),
  );
  return oldestFirstTrips.map(trip => runHoursByTripId.get(trip.id));
}

describe('getRunHoursByTripId', () => {
  it('subtracts the previous reading, in tenths', () => {
    const trips = [
      buildDayTrip('2027-06-05', 101.1),
      buildDayTrip('2027-06-07', 104.3),
    ];

    expect(listRunHours(trips)).toEqual([1.1, 3.2]);
  });

  it('returns 0 for a trip under sail alone', () => {
    expect(listRunHours([buildDayTrip('2027-06-05', 100)])).toEqual([0]);
  });

  it('counts from a reading between two trips', () => {
    const trips = [
      buildDayTrip('2027-06-05', 102),
      buildDayTrip('2027-06-09', 107),
    ];

    expect(
      listRunHours(trips, [buildReading({date: '2027-06-07', hours: 106})]),
    ).toEqual([2, 1]);
  });

  it('counts from a lower reading on the day of departure', () => {
    const reading = buildReading({date: '2027-06-05', hours: 102});

    expect(listRunHours([buildDayTrip('2027-06-05', 103)], [reading])).toEqual([
      1,
    ]);
  });

  it('ignores a same-day reading that repeats the reading of the trip', () => {
    const reading = buildReading({date: '2027-06-05', hours: 103});

    expect(listRunHours([buildDayTrip('2027-06-05', 103)], [reading])).toEqual([
      3,
    ]);
  });

  it('ignores a reading taken during a passage', () => {
    const passage = buildDayTrip('2027-06-05', 130, {
      endAt: '2027-06-08T12:00:00+02:00',
    });

    expect(
      listRunHours([passage], [buildReading({date: '2027-06-06', hours: 110})]),
    ).toEqual([30]);
  });

  it('does not give the hours of a trip without a reading to the next trip', () => {
    const trips = [
      buildDayTrip('2027-06-05', null),
      buildDayTrip('2027-06-06', 105),
      buildDayTrip('2027-06-07', 107),
    ];

    expect(listRunHours(trips)).toEqual([undefined, undefined, 2]);
  });

  it('counts from a reading that follows a trip without one', () => {
    const trips = [
      buildDayTrip('2027-06-05', null),
      buildDayTrip('2027-06-07', 105),
    ];

    expect(
      listRunHours(trips, [buildReading({date: '2027-06-06', hours: 103})]),
    ).toEqual([undefined, 2]);
  });

  it('omits a difference that is far longer than the trip', () => {
    expect(listRunHours([buildDayTrip('2027-06-05', 140)])).toEqual([
      undefined,
    ]);
  });

  it('omits more than a day of hours for a trip without an end', () => {
    expect(
      listRunHours([buildDayTrip('2027-06-05', 1250, {endAt: null})]),
    ).toEqual([undefined]);
  });

  it('omits a reading that is lower than the previous one', () => {
    expect(listRunHours([buildDayTrip('2027-06-05', 99)])).toEqual([undefined]);
  });

  it('omits a trip that precedes every reading', () => {
    expect(listRunHours([buildDayTrip('2027-05-05', 3)])).toEqual([undefined]);
  });

  it('takes the longer run of twin engines', () => {
    const trip = buildDayTrip('2027-06-05', null, {
      engineHours: [
        {engineId: ENGINE_ID, hours: 102},
        {engineId: STARBOARD_ID, hours: 92.5},
      ],
    });
    const starboardReading = buildReading({
      engineId: STARBOARD_ID,
      date: '2027-06-01',
      hours: 90,
    });

    expect(listRunHours([trip], [starboardReading])).toEqual([2.5]);
  });
});

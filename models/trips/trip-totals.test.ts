import {buildTrip} from '../../__tests__/support/record-builders';
import type {Trip} from '../records';
import {getTripTotals} from './trip-totals';

const METERED_TRIP = buildTrip({fuelUsed: 6});
const FUEL_ONLY_TRIP = buildTrip({fuelUsed: 20});
const HOURS_ONLY_TRIP = buildTrip({fuelUsed: null});
const RUN_HOURS = new Map([
  [METERED_TRIP.id, 2],
  [HOURS_ONLY_TRIP.id, 10],
]);

function getRunHours(trip: Trip) {
  return RUN_HOURS.get(trip.id);
}

describe('getTripTotals', () => {
  it('adds the fuel of every trip', () => {
    expect(
      getTripTotals([METERED_TRIP, FUEL_ONLY_TRIP], getRunHours).fuelLitres,
    ).toBe(26);
  });

  it('leaves fuel without engine hours out of the rate', () => {
    expect(
      getTripTotals([METERED_TRIP, FUEL_ONLY_TRIP], getRunHours)
        .litresPerEngineHour,
    ).toBe(3);
  });

  it('leaves engine hours without fuel out of the rate', () => {
    expect(
      getTripTotals([METERED_TRIP, HOURS_ONLY_TRIP], getRunHours)
        .litresPerEngineHour,
    ).toBe(3);
  });

  it('has no fuel figures when no trip records fuel', () => {
    expect(getTripTotals([HOURS_ONLY_TRIP], getRunHours)).toEqual({
      tripCount: 1,
      fuelLitres: null,
      litresPerEngineHour: null,
    });
  });
});

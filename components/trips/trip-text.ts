import type {TFunction} from 'i18next';
import type {Formatters} from '../../models/formatters';
import type {TripTotals} from '../../models/trips/trip-totals';
import {convertFromMetric, type FuelUnit} from '../../models/units';
import type {Coordinates} from '../../services/location-service';
import type {Total} from '../common/list/ListTotals';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
// A position is shown to a thousandth of a minute of arc, as on a chartplotter.
const STEPS_PER_ARC_MINUTE = 1000;
const STEPS_PER_DEGREE = 60 * STEPS_PER_ARC_MINUTE;

/** 10.0 gal */
export function formatFuel(
  litres: number,
  unit: FuelUnit,
  t: TFunction,
  {formatFixed}: Formatters,
): string {
  return t('common.quantity', {
    value: formatFixed(convertFromMetric(litres, unit), 1),
    unit: t(`common.units.${unit}`),
  });
}

/** "45 min", "6 h 05 min" or "2 d 3 h" */
export function formatDuration(durationMinutes: number, t: TFunction): string {
  const totalMinutes = Math.round(durationMinutes);
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  if (totalHours === 0) {
    return t('trips.duration.minutes', {minutes: totalMinutes});
  }
  if (totalHours < HOURS_PER_DAY) {
    return t('trips.duration.hoursAndMinutes', {
      hours: totalHours,
      minutes: String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0'),
    });
  }
  return t('trips.duration.daysAndHours', {
    days: Math.floor(totalHours / HOURS_PER_DAY),
    hours: totalHours % HOURS_PER_DAY,
  });
}

/** 50°45.270′ N, 1°31.806′ W */
export function formatCoordinates(
  {latitude, longitude}: Coordinates,
  t: TFunction,
  formatters: Formatters,
): string {
  return [
    t(latitude < 0 ? 'trips.position.south' : 'trips.position.north', {
      angle: formatAngle(latitude, formatters),
    }),
    t(longitude < 0 ? 'trips.position.west' : 'trips.position.east', {
      angle: formatAngle(longitude, formatters),
    }),
  ].join(', ');
}

function formatAngle(angle: number, {formatFixed}: Formatters): string {
  const stepCount = Math.round(Math.abs(angle) * STEPS_PER_DEGREE);
  const degrees = Math.floor(stepCount / STEPS_PER_DEGREE);
  const minutes = (stepCount % STEPS_PER_DEGREE) / STEPS_PER_ARC_MINUTE;
  return `${degrees}°${formatFixed(minutes, 3).padStart(6, '0')}′`;
}

export function formatTripTotals(
  {tripCount, fuelLitres, litresPerEngineHour}: TripTotals,
  unit: FuelUnit,
  t: TFunction,
  formatters: Formatters,
): Total[] {
  const totals: Total[] = [
    {
      figure: formatters.formatNumber(tripCount),
      label: t('trips.totals.trips', {count: tripCount}),
    },
  ];
  if (fuelLitres !== null) {
    totals.push({
      figure: formatFuel(fuelLitres, unit, t, formatters),
      label: t('trips.totals.fuel'),
    });
  }
  if (litresPerEngineHour !== null) {
    totals.push({
      figure: formatFuel(litresPerEngineHour, unit, t, formatters),
      label: t('trips.totals.perEngineHour'),
    });
  }
  return totals;
}

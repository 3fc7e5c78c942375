import {roundToDigits} from './numbers';
import type {ApiSchemas} from './records';

export type FuelUnit = ApiSchemas['FuelUnit'];
export type LengthUnit = ApiSchemas['LengthUnit'];
export type Unit = FuelUnit | LengthUnit;

/** Litres for a fuel unit, metres for a length unit. */
const METRIC_VALUE_BY_UNIT: Record<Unit, number> = {
  L: 1,
  gal: 3.78541,
  m: 1,
  ft: 0.3048,
};

export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_VALUE_BY_UNIT[unit];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_VALUE_BY_UNIT[unit];
}

/** The decimals with which a form shows and accepts a converted value. */
export const UNIT_FRACTION_DIGITS = 2;

/** Returns `storedMetricValue` while the field still shows it, so that saving never rounds an unedited value. */
export function convertFieldToMetric(
  value: number | null,
  unit: Unit,
  storedMetricValue: number | null,
): number | null {
  if (value === null) {
    return null;
  }
  const isUnedited =
    storedMetricValue !== null &&
    getFieldValue(storedMetricValue, unit) === value;
  return isUnedited ? storedMetricValue : convertToMetric(value, unit);
}

/** Returns a stored value as a form shows it in `unit`. */
export function getFieldValue(metricValue: number, unit: Unit): number {
  return roundToDigits(
    convertFromMetric(metricValue, unit),
    UNIT_FRACTION_DIGITS,
  );
}

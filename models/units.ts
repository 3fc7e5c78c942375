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

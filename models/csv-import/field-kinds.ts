import type {CsvField} from '../csv/columns';
import {
  DAY_UNITS,
  FUEL_UNITS,
  HOUR_UNITS,
  MONTH_UNITS,
  type UnitFactors,
} from './cells/unit-tokens';

export const DATE_FIELDS: readonly CsvField[] = [
  'date',
  'startDate',
  'endDate',
  'dueDate',
  'completedDate',
];

export const AMOUNT_FIELDS: readonly CsvField[] = [
  'amount',
  'cost',
  'fuelCost',
];

/** The fields that hold a quantity, and the units that each accepts. */
export const UNITS_BY_FIELD: Partial<Record<CsvField, UnitFactors>> = {
  fuelUsed: FUEL_UNITS,
  engineHours: HOUR_UNITS,
  dueHours: HOUR_UNITS,
  repeatHours: HOUR_UNITS,
  repeatMonths: MONTH_UNITS,
  leadDays: DAY_UNITS,
};

export function isNumberField(field: CsvField): boolean {
  return AMOUNT_FIELDS.includes(field) || field in UNITS_BY_FIELD;
}

/** `unit` is spelled as joined tokens. */
export function isFieldUnit(field: CsvField, unit: string): boolean {
  return UNITS_BY_FIELD[field]?.has(unit) ?? false;
}

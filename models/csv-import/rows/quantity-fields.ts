import type {CsvField} from '../../csv/columns';
import {roundHours} from '../../engines/engine-hours';
import {HOURS_LIMITS} from '../../engines/hour-meter';
import {convertToMetric} from '../../units';
import {
  parseCoordinateCell,
  type CoordinateAxis,
} from '../cells/coordinate-cell';
import {resolveNumber, splitNumberCell} from '../cells/number-cell';
import {FUEL_UNITS, getUnitKey, type UnitFactors} from '../cells/unit-tokens';
import {UNITS_BY_FIELD} from '../field-kinds';
import {CsvRowError} from '../import-errors';
import {
  addAdjustment,
  findColumn,
  getValueText,
  type RowContext,
} from './row-context';
import type {Column} from './table-context';

const MAX_FUEL_LITRES = 999_999;

export interface CellNumber {
  value: number;
  digits: string;
  affixText: string;
  column: Column;
}

export function readNumber(
  row: RowContext,
  column: Column | undefined,
): CellNumber | null {
  const text = getValueText(row, column);
  if (!column || text === '') {
    return null;
  }
  const cell = splitNumberCell(text);
  const value = cell && resolveNumber(cell, column.decimalMark);
  if (cell === null || value === null) {
    throw new CsvRowError('invalidNumber', column);
  }
  return value === 0 && row.table.isZeroBlank
    ? null
    : {value, digits: cell.digits, affixText: cell.affixText, column};
}

export function checkRange(
  value: number,
  maximum: number,
  column: Column,
): void {
  if (value < 0) {
    throw new CsvRowError('negativeNumber', column);
  }
  if (value > maximum) {
    throw new CsvRowError('outOfRange', column);
  }
}

/** Returns undefined when `unitText` is blank. */
function readUnitFactor(
  unitText: string,
  units: UnitFactors | undefined,
  column: Column | undefined,
): number | undefined {
  const unit = getUnitKey(unitText);
  const factor = units?.get(unit);
  if (unit !== '' && factor === undefined) {
    throw new CsvRowError('unknownUnit', column);
  }
  return factor;
}

/** Converts from the unit that the cell or else its header names. */
function convertQuantity({value, affixText, column}: CellNumber): number {
  return (
    value *
    (readUnitFactor(affixText, UNITS_BY_FIELD[column.field], column) ??
      column.unitFactor ??
      1)
  );
}

export function readHours(
  row: RowContext,
  column: Column | undefined,
): number | null {
  const number = readNumber(row, column);
  if (number === null) {
    return null;
  }
  const exactHours = convertQuantity(number);
  checkRange(exactHours, HOURS_LIMITS.maximum, number.column);
  const hours = roundHours(exactHours);
  if (hours !== exactHours) {
    addAdjustment(row, 'hoursRounded');
  }
  return hours;
}

/** Reads a whole number from 0 to `maximum`. */
export function readCount(
  row: RowContext,
  field: CsvField,
  maximum: number,
): number | null {
  const number = readNumber(row, findColumn(row, field));
  if (number === null) {
    return null;
  }
  const count = convertQuantity(number);
  checkRange(count, maximum, number.column);
  if (!Number.isInteger(count)) {
    throw new CsvRowError('tooManyDecimals', number.column);
  }
  return count;
}

export function readFuelLitres(row: RowContext): number | null {
  const number = readNumber(row, findColumn(row, 'fuelUsed'));
  if (number === null) {
    return null;
  }
  const {value, affixText, column} = number;
  const unitColumn = findColumn(row, 'fuelUnit');
  const factor =
    readUnitFactor(affixText, FUEL_UNITS, column) ??
    readUnitFactor(getValueText(row, unitColumn), FUEL_UNITS, unitColumn) ??
    column.unitFactor;
  if (factor === undefined) {
    row.table.ambiguities.hasUnitlessFuel = true;
  }
  const litres =
    value * (factor ?? convertToMetric(1, row.table.options.fuelUnit));
  checkRange(litres, MAX_FUEL_LITRES, column);
  return litres;
}

function readCoordinate(
  row: RowContext,
  field: CsvField,
  axis: CoordinateAxis,
): number | null {
  const column = findColumn(row, field);
  const text = getValueText(row, column);
  if (text === '') {
    return null;
  }
  const degrees = parseCoordinateCell(text, axis);
  if (degrees === null) {
    throw new CsvRowError('invalidCoordinate', column);
  }
  return degrees;
}

/** A position needs both coordinates or neither. */
export function readPosition(
  row: RowContext,
  latitudeField: CsvField,
  longitudeField: CsvField,
): {latitude: number; longitude: number} | null {
  const latitude = readCoordinate(row, latitudeField, 'latitude');
  const longitude = readCoordinate(row, longitudeField, 'longitude');
  if (latitude === null && longitude === null) {
    return null;
  }
  if (latitude === null || longitude === null) {
    throw new CsvRowError('incompletePosition');
  }
  return {latitude, longitude};
}

import type * as z from 'zod';
import type {IsoDate} from '../dates';
import {createNumberSchema, type SchemaContext} from '../field-schemas';
import type {Formatters} from '../formatters';
import type {Engine} from '../records';
import {HOURS_FRACTION_DIGITS, roundHours} from './engine-hours';

export const HOURS_LIMITS = {
  minimum: 0,
  maximum: 999_999,
  maxFractionDigits: HOURS_FRACTION_DIGITS,
};

/** Returns lifetime hours minus what the meter shows on `date`. `meterReplacements` is in date order. */
export function getMeterOffset(
  engine: Engine | undefined,
  date: IsoDate,
): number {
  const pastReplacements = engine?.meterReplacements.filter(
    replacement => replacement.date <= date,
  );
  return pastReplacements?.at(-1)?.offsetHours ?? 0;
}

/** Hours below the offset were read from the old meter on the day of its replacement, and are returned unchanged. */
export function convertToMeterHours(
  lifetimeHours: number,
  engine: Engine | undefined,
  date: IsoDate,
): number {
  const meterHours = roundHours(lifetimeHours - getMeterOffset(engine, date));
  return meterHours < 0 ? lifetimeHours : meterHours;
}

export function convertToLifetimeHours(
  meterHours: number,
  engine: Engine | undefined,
  date: IsoDate,
): number {
  // A second-hand meter can show more than the engine has run, which makes the offset negative.
  return Math.max(0, roundHours(meterHours + getMeterOffset(engine, date)));
}

/** Parses typed hours, and blank text as null. */
export function createHoursSchema(
  context: SchemaContext,
): z.ZodType<number | null, string> {
  return createNumberSchema(context, HOURS_LIMITS);
}

/** Returns stored hours as the text of an hours field. */
export function formatHoursField(
  lifetimeHours: number | null,
  engine: Engine | undefined,
  date: IsoDate,
  {formatFixed}: Formatters,
): string {
  if (lifetimeHours === null) {
    return '';
  }
  return formatFixed(
    convertToMeterHours(lifetimeHours, engine, date),
    HOURS_FRACTION_DIGITS,
  );
}

/** Returns `stored.hours` while the field still shows them, so that saving never rewrites an unedited value. */
export function convertFieldToLifetimeHours(
  meterHours: number,
  engine: Engine | undefined,
  date: IsoDate,
  stored?: {date: IsoDate; hours: number | null},
): number {
  if (
    stored &&
    stored.hours !== null &&
    convertToMeterHours(stored.hours, engine, stored.date) === meterHours
  ) {
    return stored.hours;
  }
  return convertToLifetimeHours(meterHours, engine, date);
}

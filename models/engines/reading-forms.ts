import * as z from 'zod';
import type {IsoDate} from '../dates';
import {requireValue, type SchemaContext} from '../field-schemas';
import type {Engine, EngineHoursReading} from '../records';
import {convertToLifetimeHours, createHoursSchema} from './hour-meter';

export interface ReadingFields {
  date: IsoDate;
  meterHours: number;
}

export interface HoursUpdateFields {
  date: IsoDate;
  /** One value for each engine; null for an engine that was not read. */
  meterHours: (number | null)[];
}
type HoursUpdateValues = {date: IsoDate; meterHours: string[]};

export interface MeterReplacementFields {
  date: IsoDate;
  /** The last value of the old meter. */
  oldMeterHours: number;
  /** The value of the new meter when it was fitted. */
  newMeterHours: number;
}

export function createReading(
  id: string,
  engine: Engine,
  {date, meterHours}: ReadingFields,
): EngineHoursReading {
  return {
    id,
    boatId: engine.boatId,
    engineId: engine.id,
    date,
    hours: convertToLifetimeHours(meterHours, engine, date),
  };
}

function createPastDateSchema(
  {t}: SchemaContext,
  today: IsoDate,
): z.ZodType<IsoDate, IsoDate> {
  return z
    .string()
    .refine(date => date <= today, t('engines.validation.futureDate'));
}

function createRequiredHoursSchema(
  context: SchemaContext,
): z.ZodType<number, string> {
  return requireValue(
    createHoursSchema(context),
    context.t('engines.validation.hoursRequired'),
  );
}

export function createReadingSchema(
  context: SchemaContext,
  today: IsoDate,
): z.ZodType<ReadingFields, Record<keyof ReadingFields, string>> {
  return z.object({
    date: createPastDateSchema(context, today),
    meterHours: createRequiredHoursSchema(context),
  });
}

export function createHoursUpdateSchema(
  context: SchemaContext,
  today: IsoDate,
): z.ZodType<HoursUpdateFields, HoursUpdateValues> {
  return z.object({
    date: createPastDateSchema(context, today),
    meterHours: z
      .array(createHoursSchema(context))
      .refine(values => values.some(value => value !== null), {
        path: [0],
        message: context.t('engines.validation.hoursRequired'),
      }),
  });
}

/** `previousDate` is the date of the engine's latest replacement. */
export function createMeterReplacementSchema(
  context: SchemaContext,
  today: IsoDate,
  previousDate: IsoDate | undefined,
): z.ZodType<
  MeterReplacementFields,
  Record<keyof MeterReplacementFields, string>
> {
  return z.object({
    date: createPastDateSchema(context, today).refine(
      date => previousDate === undefined || date >= previousDate,
      context.t('engines.validation.beforePreviousMeter'),
    ),
    oldMeterHours: createRequiredHoursSchema(context),
    newMeterHours: createRequiredHoursSchema(context),
  });
}

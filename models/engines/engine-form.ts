import * as z from 'zod';
import {getIsoDate, type IsoDateTime} from '../dates';
import {
  createNumberSchema,
  createTextSchema,
  type SchemaContext,
} from '../field-schemas';
import type {Formatters} from '../formatters';
import type {Engine} from '../records';
import {HOURS_FRACTION_DIGITS} from './engine-hours';
import {getEngineName} from './engine-text';
import {createHoursSchema} from './hour-meter';

export const FUEL_TYPES = ['diesel', 'petrol', 'electric', 'other'] as const;

type TypedField =
  'make' | 'model' | 'position' | 'horsepower' | 'serialNo' | 'hours';
export type EngineFields = Pick<Engine, TypedField | 'fuelType'>;
type EngineFormValues = Record<TypedField, string> & Pick<Engine, 'fuelType'>;

const HORSEPOWER_LIMITS = {minimum: 0, maximum: 99_999, maxFractionDigits: 1};

/** Twin engines are usually identical, so a new one starts as a copy of `sibling`. */
export function createEngine(
  id: string,
  boatId: string,
  now: IsoDateTime,
  sibling?: Engine,
): Engine {
  return {
    id,
    boatId,
    position: null,
    make: sibling?.make ?? null,
    model: sibling?.model ?? null,
    serialNo: null,
    horsepower: sibling?.horsepower ?? null,
    fuelType: sibling?.fuelType ?? 'diesel',
    hours: 0,
    hoursDate: getIsoDate(now),
    meterReplacements: [],
    createdAt: now,
  };
}

export function getEngineFormValues(
  engine: Engine,
  {formatNumber}: Formatters,
): EngineFormValues {
  return {
    make: engine.make ?? '',
    model: engine.model ?? '',
    position: engine.position ?? '',
    horsepower:
      engine.horsepower === null
        ? ''
        : formatNumber(engine.horsepower, HORSEPOWER_LIMITS.maxFractionDigits),
    serialNo: engine.serialNo ?? '',
    fuelType: engine.fuelType,
    hours:
      engine.hours === 0
        ? ''
        : formatNumber(engine.hours, HOURS_FRACTION_DIGITS),
  };
}

/** `siblings` are the boat's other engines, from which this one's name must differ. */
export function createEngineFormSchema(
  context: SchemaContext,
  siblings: readonly Engine[],
): z.ZodType<EngineFields, EngineFormValues> {
  const {t} = context;
  const siblingNames = siblings.map(sibling => getEngineName(sibling, t));
  return z
    .object({
      make: createTextSchema(context),
      model: createTextSchema(context),
      position: createTextSchema(context),
      horsepower: createNumberSchema(context, HORSEPOWER_LIMITS),
      serialNo: createTextSchema(context),
      fuelType: z.enum(FUEL_TYPES),
      hours: createHoursSchema(context).transform(hours => hours ?? 0),
    })
    .refine(fields => !siblingNames.includes(getEngineName(fields, t)), {
      path: ['position'],
      message: t('engines.form.duplicateName'),
    });
}

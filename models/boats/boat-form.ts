import * as z from 'zod';
import type {IsoDateTime} from '../dates';
import {
  createNumberSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import type {Formatters} from '../formatters';
import {MAX_BOAT_NAME_LENGTH, type Boat} from '../records';
import {
  convertFieldToMetric,
  getFieldValue,
  UNIT_FRACTION_DIGITS,
  type LengthUnit,
} from '../units';

export type BoatFields = Pick<
  Boat,
  | 'name'
  | 'make'
  | 'model'
  | 'year'
  | 'lengthM'
  | 'registrationNo'
  | 'hullId'
  | 'homePort'
>;
type BoatFormValues = Record<keyof BoatFields, string>;

const LENGTH_LIMITS = {
  minimum: 0,
  maximum: 9999,
  maxFractionDigits: UNIT_FRACTION_DIGITS,
};

export function createBoat(id: string, now: IsoDateTime): Boat {
  return {
    id,
    name: '',
    make: null,
    model: null,
    year: null,
    hullId: null,
    registrationNo: null,
    lengthM: null,
    homePort: null,
    coverPhotoId: null,
    archivedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function getBoatFormValues(
  boat: Boat,
  lengthUnit: LengthUnit,
  {formatNumber}: Formatters,
): BoatFormValues {
  return {
    name: boat.name,
    make: boat.make ?? '',
    model: boat.model ?? '',
    year: boat.year?.toString() ?? '',
    lengthM:
      boat.lengthM === null
        ? ''
        : formatNumber(
            getFieldValue(boat.lengthM, lengthUnit),
            UNIT_FRACTION_DIGITS,
          ),
    registrationNo: boat.registrationNo ?? '',
    hullId: boat.hullId ?? '',
    homePort: boat.homePort ?? '',
  };
}

export function createBoatFormSchema(
  context: SchemaContext,
  boat: Boat,
  lengthUnit: LengthUnit,
): z.ZodType<BoatFields, BoatFormValues> {
  const {t} = context;
  return z.object({
    name: requireValue(
      createTextSchema(context, MAX_BOAT_NAME_LENGTH),
      t('boats.form.nameRequired'),
    ),
    make: createTextSchema(context),
    model: createTextSchema(context),
    year: z
      .string()
      .trim()
      .regex(/^([12]\d{3})?$/, t('boats.form.invalidYear'))
      .transform(text => (text === '' ? null : Number(text))),
    lengthM: createNumberSchema(context, LENGTH_LIMITS).transform(length =>
      convertFieldToMetric(length, lengthUnit, boat.lengthM),
    ),
    registrationNo: createTextSchema(context),
    hullId: createTextSchema(context),
    homePort: createTextSchema(context),
  });
}

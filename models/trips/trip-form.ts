import * as z from 'zod';
import type {Coordinates} from '../../services/location-service';
import type {IsoDateTime} from '../dates';
import {getTripReadingDate} from '../engines/engine-hours';
import {
  convertFieldToLifetimeHours,
  createHoursSchema,
  formatHoursField,
} from '../engines/hour-meter';
import {
  createAmountSchema,
  createBoatIdSchema,
  createNumberSchema,
  createTextSchema,
  requireValue,
  type SchemaContext,
} from '../field-schemas';
import type {Formatters} from '../formatters';
import {MAX_NOTES_LENGTH, type Engine, type Trip} from '../records';
import {
  convertFieldToMetric,
  getFieldValue,
  UNIT_FRACTION_DIGITS,
  type FuelUnit,
} from '../units';
import {
  getDurationMinutes,
  keepRecordedOffset,
  type TripTimes,
} from './trip-times';

export interface TripFormValues {
  boatId: string;
  fromName: string;
  startAt: IsoDateTime;
  startPosition: Coordinates | null;
  toName: string;
  endAt: IsoDateTime | null;
  endPosition: Coordinates | null;
  fuelUsed: string;
  fuelUnit: FuelUnit;
  /** By engine ID. */
  meterHours: Record<string, string>;
  fuelCostCents: string;
  currency: string;
  addsExpense: boolean;
  notes: string;
}

interface ParsedFields extends Pick<
  Trip,
  'toName' | 'fuelCostCents' | 'notes'
> {
  /** In `fuelUnit`. */
  fuelUsed: number | null;
  meterHours: Record<string, number | null>;
}

export type TripFormOutput = Omit<TripFormValues, keyof ParsedFields> &
  ParsedFields;

const FUEL_LIMITS = {
  minimum: 0,
  maximum: 999_999,
  maxFractionDigits: UNIT_FRACTION_DIGITS,
};

export function createTrip(
  fields: Pick<Trip, 'id' | 'boatId' | 'startAt' | 'fromName' | 'currency'>,
): Trip {
  return {
    ...fields,
    endAt: null,
    toName: null,
    startLat: null,
    startLng: null,
    endLat: null,
    endLng: null,
    fuelUsed: null,
    fuelCostCents: null,
    engineHours: [],
    notes: null,
    expenseId: null,
  };
}

interface TripFormOptions {
  engines: readonly Engine[];
  fuelUnit: FuelUnit;
  addsExpense: boolean;
}

export function getTripFormValues(
  trip: Trip,
  {engines, fuelUnit, addsExpense}: TripFormOptions,
  formatters: Formatters,
): TripFormValues {
  return {
    boatId: trip.boatId,
    fromName: trip.fromName,
    startAt: trip.startAt,
    startPosition: toCoordinates(trip.startLat, trip.startLng),
    toName: trip.toName ?? '',
    endAt: trip.endAt,
    endPosition: toCoordinates(trip.endLat, trip.endLng),
    fuelUsed: formatFuelField(trip.fuelUsed, fuelUnit, formatters),
    fuelUnit,
    meterHours: getMeterHoursValues(trip, engines, formatters),
    fuelCostCents:
      trip.fuelCostCents === null
        ? ''
        : formatters.formatAmount(trip.fuelCostCents, trip.currency),
    currency: trip.currency,
    addsExpense,
    notes: trip.notes ?? '',
  };
}

export function formatFuelField(
  litres: number | null,
  unit: FuelUnit,
  {formatNumber}: Formatters,
): string {
  return litres === null
    ? ''
    : formatNumber(getFieldValue(litres, unit), UNIT_FRACTION_DIGITS);
}

export function getMeterHoursValues(
  trip: Trip,
  engines: readonly Engine[],
  formatters: Formatters,
): TripFormValues['meterHours'] {
  const date = getTripReadingDate(trip);
  return Object.fromEntries(
    engines.map(engine => [
      engine.id,
      formatHoursField(findHours(trip, engine), engine, date, formatters),
    ]),
  );
}

export function createTripFormSchema(
  context: SchemaContext,
  trip: Trip,
): z.ZodType<TripFormOutput, TripFormValues> {
  const {t} = context;
  const positionSchema = z
    .object({latitude: z.number(), longitude: z.number()})
    .nullable();
  return z
    .object({
      boatId: createBoatIdSchema(context),
      fromName: requireValue(
        createTextSchema(context),
        t('trips.form.fromRequired'),
      ),
      startAt: z.string(),
      startPosition: positionSchema,
      toName: createTextSchema(context),
      endAt: z.string().nullable(),
      endPosition: positionSchema,
      fuelUsed: createNumberSchema(context, FUEL_LIMITS),
      fuelUnit: z.enum(['L', 'gal']),
      meterHours: z.record(z.string(), createHoursSchema(context)),
      fuelCostCents: createAmountSchema(context),
      currency: z.string(),
      addsExpense: z.boolean(),
      notes: createTextSchema(context, MAX_NOTES_LENGTH),
    })
    .refine(
      times => (getDurationMinutes(getEditedTimes(times, trip)) ?? 0) >= 0,
      {
        path: ['endAt'],
        message: t('trips.form.endBeforeStart'),
        // Also while another field is invalid, so that every error shows at once.
        when: () => true,
      },
    );
}

/** Converts the form's output to stored units. `engines` are those of the chosen boat. */
export function getTripFields(
  output: TripFormOutput,
  trip: Trip,
  engines: readonly Engine[],
): Omit<Trip, 'id' | 'expenseId'> {
  return {
    boatId: output.boatId,
    ...getEditedTimes(output, trip),
    fromName: output.fromName,
    toName: output.toName,
    startLat: output.startPosition?.latitude ?? null,
    startLng: output.startPosition?.longitude ?? null,
    endLat: output.endPosition?.latitude ?? null,
    endLng: output.endPosition?.longitude ?? null,
    fuelUsed: convertFieldToMetric(
      output.fuelUsed,
      output.fuelUnit,
      trip.fuelUsed,
    ),
    fuelCostCents: output.fuelCostCents,
    currency: output.currency,
    engineHours: getEditedEngineHours(output, trip, engines),
    notes: output.notes,
  };
}

function getEditedTimes({startAt, endAt}: TripTimes, trip: Trip): TripTimes {
  return {
    startAt: keepRecordedOffset(startAt, trip.startAt),
    endAt: endAt && keepRecordedOffset(endAt, trip.endAt ?? trip.startAt),
  };
}

function getEditedEngineHours(
  output: TripFormOutput,
  trip: Trip,
  engines: readonly Engine[],
): Trip['engineHours'] {
  // A reading of a deleted or not yet synced engine has no field, and is kept.
  const keptReadings = output.boatId === trip.boatId ? trip.engineHours : [];
  const hoursByEngineId = new Map(
    keptReadings.map(({engineId, hours}) => [engineId, hours]),
  );
  for (const engine of engines) {
    const meterHours = output.meterHours[engine.id];
    if (meterHours === null) {
      hoursByEngineId.delete(engine.id);
    } else if (meterHours !== undefined) {
      hoursByEngineId.set(
        engine.id,
        convertFieldToLifetimeHours(
          meterHours,
          engine,
          getTripReadingDate(output),
          {
            date: getTripReadingDate(trip),
            hours: findHours(trip, engine),
          },
        ),
      );
    }
  }
  return Array.from(hoursByEngineId, ([engineId, hours]) => ({
    engineId,
    hours,
  }));
}

function findHours(trip: Trip, engine: Engine): number | null {
  return (
    trip.engineHours.find(({engineId}) => engineId === engine.id)?.hours ?? null
  );
}

function toCoordinates(
  latitude: number | null,
  longitude: number | null,
): Coordinates | null {
  return latitude === null || longitude === null ? null : {latitude, longitude};
}

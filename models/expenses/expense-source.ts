import {
  addDays,
  countDaysBetween,
  getIsoDate,
  type IsoDateTime,
} from '../dates';
import type {Expense, ServiceRecord, Trip} from '../records';
import {formatRoute} from '../trips/trip-route';
import type {ExpenseCategory} from './categories';

/** A record whose cost can also be an expense. */
export type ExpenseSource =
  {type: 'service'; record: ServiceRecord} | {type: 'trip'; record: Trip};

/** The values that a source and its linked expense keep equal. */
export type SharedFields = Pick<
  Expense,
  'boatId' | 'date' | 'amountCents' | 'currency'
>;

/** `amountCents` is 0 for a source without a cost. */
export function getSharedFields({type, record}: ExpenseSource): SharedFields {
  return {
    boatId: record.boatId,
    currency: record.currency,
    date: type === 'service' ? record.date : getIsoDate(record.startAt),
    amountCents:
      (type === 'service' ? record.costCents : record.fuelCostCents) ?? 0,
  };
}

export function getSourceCategory({
  type,
  record,
}: ExpenseSource): ExpenseCategory {
  if (type === 'trip') {
    return 'fuel';
  }
  return record.kind === 'repair' ? 'repair' : 'maintenance';
}

export function getSourceTitle({type, record}: ExpenseSource): string {
  return type === 'service' ? record.title : formatRoute(record);
}

export function hasEngineHours({type, record}: ExpenseSource): boolean {
  return type === 'service'
    ? record.engineHours !== null
    : record.engineHours.length > 0;
}

/** Returns the source's record with `fields`. On another boat it loses its engine and readings. */
export function applySharedFields(
  {type, record}: ExpenseSource,
  fields: SharedFields,
): ServiceRecord | Trip {
  return type === 'service'
    ? applySharedFieldsToService(record, fields)
    : applySharedFieldsToTrip(record, fields);
}

export function applySharedFieldsToService(
  service: ServiceRecord,
  {boatId, date, amountCents, currency}: SharedFields,
): ServiceRecord {
  return {
    ...service,
    ...(boatId !== service.boatId && {engineId: null, engineHours: null}),
    boatId,
    date,
    costCents: amountCents,
    currency,
  };
}

function applySharedFieldsToTrip(
  trip: Trip,
  {boatId, date, amountCents, currency}: SharedFields,
): Trip {
  const dayCount = countDaysBetween(getIsoDate(trip.startAt), date);
  return {
    ...trip,
    ...(boatId !== trip.boatId && {engineHours: []}),
    boatId,
    startAt: shiftDateTime(trip.startAt, dayCount),
    endAt: trip.endAt && shiftDateTime(trip.endAt, dayCount),
    fuelCostCents: amountCents,
    currency,
  };
}

/** Keeps the wall-clock time and the UTC offset. */
function shiftDateTime(dateTime: IsoDateTime, dayCount: number): IsoDateTime {
  const date = getIsoDate(dateTime);
  return dateTime.replace(date, addDays(date, dayCount));
}

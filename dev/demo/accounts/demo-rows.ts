import {addMonths, getIsoMonth} from '../../../models/dates';
import type {
  Engine,
  Expense,
  ServiceRecord,
  Trip,
} from '../../../models/records';
import type {AccountBuilder} from '../account-builder';
import type {SamplePage} from '../files/sample-content';

const HISTORY_MONTH_COUNT = 18;

export type ServiceRow = [
  dayOffset: number,
  kind: ServiceRecord['kind'],
  title: string,
  costCents: number | null,
];

export type TripRow = [
  dayOffset: number,
  startTime: string,
  endTime: string,
  fromName: string,
  toName: string,
  fuelUsed: number,
  hoursByEngineIndex: number[],
  otherFields?: Partial<Trip>,
];

export type ExpenseRow = [
  dayOffset: number,
  category: Expense['category'],
  notes: string,
  amountCents: number,
  currency?: string,
];

export function addServiceRows(
  builder: AccountBuilder,
  boatId: string,
  rows: ServiceRow[],
): void {
  for (const [dayOffset, kind, title, costCents] of rows) {
    const date = builder.getDate(dayOffset);
    builder.addService({boatId, date, kind, title, costCents});
  }
}

export function addTripRows(
  builder: AccountBuilder,
  boatId: string,
  engines: Engine[],
  rows: TripRow[],
): void {
  for (const row of rows) {
    const [dayOffset, startTime, endTime, ...otherValues] = row;
    const [fromName, toName, fuelUsed, hours, otherFields] = otherValues;
    builder.addTrip({
      boatId,
      startAt: builder.getDateTime(dayOffset, startTime),
      endAt: builder.getDateTime(dayOffset, endTime),
      fromName,
      toName,
      fuelUsed,
      engineHours: engines.map((engine, index) => ({
        engineId: engine.id,
        hours: hours[index] ?? engine.hours,
      })),
      ...otherFields,
    });
  }
}

export function addExpenseRows(
  builder: AccountBuilder,
  boatId: string,
  rows: ExpenseRow[],
): void {
  for (const row of rows) {
    const [dayOffset, category, notes, amountCents, currency = 'EUR'] = row;
    const date = builder.getDate(dayOffset);
    builder.addExpense({boatId, date, category, notes, amountCents, currency});
  }
}

export function addMonthlyMooring(
  builder: AccountBuilder,
  fields: Pick<Expense, 'boatId' | 'amountCents' | 'notes'>,
): void {
  const monthStart = `${getIsoMonth(builder.today)}-01`;
  for (let index = 0; index < HISTORY_MONTH_COUNT; index += 1) {
    const date = addMonths(monthStart, -index);
    builder.addExpense({...fields, date, category: 'mooring'});
  }
}

export function buildPage(
  issuer: string,
  title: string,
  valuesByLabel: Record<string, string>,
): SamplePage {
  return {issuer, title, rows: Object.entries(valuesByLabel)};
}

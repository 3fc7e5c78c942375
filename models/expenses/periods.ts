import {
  addMonths,
  getIsoMonth,
  getIsoYear,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import type {Expense} from '../records';

/** A calendar year (`YYYY`) or month (`YYYY-MM`): a prefix of every date in it. */
export type Period = string;
export type PeriodUnit = 'month' | 'year';

export function getPeriodUnit(period: Period): PeriodUnit {
  return period.includes('-') ? 'month' : 'year';
}

/** Moves a month by `periodCount` months, and a year by as many years. */
export function shiftPeriod(period: Period, periodCount: number): Period {
  return getPeriodUnit(period) === 'month'
    ? getIsoMonth(addMonths(`${period}-01`, periodCount))
    : String(Number(period) + periodCount);
}

/** A month becomes its year. A year becomes this month, or its December when it is another year. */
export function convertPeriod(
  period: Period,
  unit: PeriodUnit,
  today: IsoDate,
): Period {
  if (unit === getPeriodUnit(period)) {
    return period;
  }
  if (unit === 'year') {
    return getIsoYear(period);
  }
  return period === getIsoYear(today) ? getIsoMonth(today) : `${period}-12`;
}

/** Lists `monthCount` consecutive months, oldest first. */
export function listMonthsUntil(
  lastMonth: IsoMonth,
  monthCount: number,
): IsoMonth[] {
  return Array.from({length: monthCount}, (_, index) =>
    shiftPeriod(lastMonth, index + 1 - monthCount),
  );
}

export function listMonthsOfYear(year: string): IsoMonth[] {
  return listMonthsUntil(`${year}-12`, 12);
}

export function filterByPeriod(
  expenses: readonly Expense[],
  period: Period,
): Expense[] {
  return expenses.filter(expense => expense.date.startsWith(period));
}

import {compareStrings, groupByKey} from '../collections';
import {getIsoMonth, type IsoMonth} from '../dates';
import type {Money} from '../money';
import type {Expense} from '../records';
import type {ExpenseCategory} from './categories';
import {
  filterByPeriod,
  getPeriodUnit,
  listMonthsOfYear,
  listMonthsUntil,
  shiftPeriod,
  type Period,
} from './periods';

const RECENT_MONTH_COUNT = 6;

/** A period's total beside that of the period before it. */
export interface Comparison {
  totalCents: number;
  priorTotalCents: number;
}

export interface SummaryRow<Key extends string> extends Comparison {
  key: Key;
}

export interface MonthTotal {
  month: IsoMonth;
  totalCents: number;
}

export interface CurrencyTotal extends Money {
  expenseCount: number;
}

/** Every total is in `currency`. Other currencies are listed, never converted. */
export interface Summary extends Comparison {
  period: Period;
  currency: string;
  /** Largest first, including categories that fell to zero. */
  categories: SummaryRow<ExpenseCategory>[];
  /** By boat ID, largest first. */
  boats: SummaryRow<string>[];
  /** The twelve months of a year. Empty for a month. */
  months: MonthTotal[];
  otherCurrencies: CurrencyTotal[];
}

export interface MonthSpend extends MonthTotal {
  currency: string;
  /** Oldest first, ending with `month`. */
  recentMonths: MonthTotal[];
  otherCurrencies: CurrencyTotal[];
}

export function buildSummary(
  expenses: readonly Expense[],
  period: Period,
  currency: string,
): Summary {
  const periodExpenses = filterByPeriod(expenses, period);
  const currentExpenses = filterByCurrency(periodExpenses, currency);
  const priorExpenses = filterByCurrency(
    filterByPeriod(expenses, shiftPeriod(period, -1)),
    currency,
  );
  const months =
    getPeriodUnit(period) === 'year' ? listMonthsOfYear(period) : [];
  return {
    period,
    currency,
    totalCents: sumCents(currentExpenses),
    priorTotalCents: sumCents(priorExpenses),
    categories: buildRows(
      currentExpenses,
      priorExpenses,
      expense => expense.category,
    ),
    boats: buildRows(currentExpenses, priorExpenses, expense => expense.boatId),
    months: sumByMonth(currentExpenses, months),
    otherCurrencies: sumOtherCurrencies(periodExpenses, currency),
  };
}

export function buildMonthSpend(
  expenses: readonly Expense[],
  month: IsoMonth,
  currency: string,
): MonthSpend {
  const firstMonth = shiftPeriod(month, 1 - RECENT_MONTH_COUNT);
  const recentExpenses = expenses.filter(expense => expense.date >= firstMonth);
  const monthExpenses = filterByPeriod(recentExpenses, month);
  return {
    month,
    currency,
    totalCents: sumCents(filterByCurrency(monthExpenses, currency)),
    recentMonths: sumByMonth(
      filterByCurrency(recentExpenses, currency),
      listMonthsUntil(month, RECENT_MONTH_COUNT),
    ),
    otherCurrencies: sumOtherCurrencies(monthExpenses, currency),
  };
}

/** Returns null when the prior total is 0. */
export function getChangePercentage({
  totalCents,
  priorTotalCents,
}: Comparison): number | null {
  return priorTotalCents === 0
    ? null
    : ((totalCents - priorTotalCents) * 100) / priorTotalCents;
}

function filterByCurrency(
  expenses: readonly Expense[],
  currency: string,
): Expense[] {
  return expenses.filter(expense => expense.currency === currency);
}

function sumCents(expenses: readonly Expense[] = []): number {
  return expenses.reduce((total, expense) => total + expense.amountCents, 0);
}

function buildRows<Key extends string>(
  currentExpenses: readonly Expense[],
  priorExpenses: readonly Expense[],
  getKey: (expense: Expense) => Key,
): SummaryRow<Key>[] {
  const currentGroups = groupByKey(currentExpenses, getKey);
  const priorGroups = groupByKey(priorExpenses, getKey);
  const keys = new Set([...currentGroups.keys(), ...priorGroups.keys()]);
  return Array.from(keys, key => ({
    key,
    totalCents: sumCents(currentGroups.get(key)),
    priorTotalCents: sumCents(priorGroups.get(key)),
  })).sort(
    (first, second) =>
      second.totalCents - first.totalCents ||
      second.priorTotalCents - first.priorTotalCents ||
      compareStrings(first.key, second.key),
  );
}

function sumByMonth(
  expenses: readonly Expense[],
  months: readonly IsoMonth[],
): MonthTotal[] {
  const groups = groupByKey(expenses, expense => getIsoMonth(expense.date));
  return months.map(month => ({
    month,
    totalCents: sumCents(groups.get(month)),
  }));
}

function sumOtherCurrencies(
  expenses: readonly Expense[],
  defaultCurrency: string,
): CurrencyTotal[] {
  const groups = groupByKey(
    expenses.filter(expense => expense.currency !== defaultCurrency),
    expense => expense.currency,
  );
  return Array.from(groups, ([currency, group]) => ({
    currency,
    amountCents: sumCents(group),
    expenseCount: group.length,
  })).sort((first, second) => compareStrings(first.currency, second.currency));
}

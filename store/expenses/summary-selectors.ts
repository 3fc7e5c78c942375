import {createSelector} from '@reduxjs/toolkit';
import {groupByKey} from '../../models/collections';
import {getIsoMonth, getIsoYear} from '../../models/dates';
import {filterByPeriod, type Period} from '../../models/expenses/periods';
import {buildMonthSpend, buildSummary} from '../../models/expenses/summary';
import {sumByCurrency, type Money} from '../../models/money';
import type {Expense} from '../../models/records';
import {selectToday} from '../device/device-slice';
import {filterByBoat, selectSelectedBoatId} from '../records/boat-selection';
import {selectRecords} from '../records/record-selectors';
import {selectDefaultCurrency} from '../settings/settings-slice';
import type {RootState} from '../store-types';

function selectAllExpenses(state: RootState): readonly Expense[] {
  return selectRecords(state, 'expense');
}

const selectUnsortedExpenses = createSelector(
  [selectAllExpenses, selectSelectedBoatId],
  (expenses, boatId) => filterByBoat(expenses, boatId),
);

/** The summary of `period` for the selected boats. */
export const selectSummary = createSelector(
  [
    selectUnsortedExpenses,
    (_state: RootState, period: Period) => period,
    selectDefaultCurrency,
  ],
  buildSummary,
);

/** This month's spend for the selected boats. */
export const selectMonthSpend = createSelector(
  [
    selectUnsortedExpenses,
    (state: RootState) => getIsoMonth(selectToday(state)),
    selectDefaultCurrency,
  ],
  buildMonthSpend,
);

/** This year's totals by boat ID, the default currency first. A boat without expenses is absent. */
export const selectYearSpendByBoat = createSelector(
  [
    selectAllExpenses,
    (state: RootState) => getIsoYear(selectToday(state)),
    selectDefaultCurrency,
  ],
  (expenses, year, currency): ReadonlyMap<string, readonly Money[]> => {
    const groups = groupByKey(
      filterByPeriod(expenses, year),
      expense => expense.boatId,
    );
    return new Map(
      Array.from(groups, ([boatId, group]) => [
        boatId,
        sumByCurrency(group, currency),
      ]),
    );
  },
);

/** This year and each year in which a selected boat has an expense, newest first. */
export const selectExpenseYears = createSelector(
  [selectUnsortedExpenses, selectToday],
  (expenses, today): string[] => {
    const years = new Set(expenses.map(expense => getIsoYear(expense.date)));
    return [...years.add(getIsoYear(today))].sort().reverse();
  },
);

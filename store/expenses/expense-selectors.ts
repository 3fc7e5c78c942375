import {createSelector} from '@reduxjs/toolkit';
import type {ExpenseCategory} from '../../models/expenses/categories';
import {
  filterExpenses,
  type ExpenseFilter,
} from '../../models/expenses/expense-filter';
import {
  getSourceTitle,
  type ExpenseSource,
} from '../../models/expenses/expense-source';
import type {Expense} from '../../models/records';
import {createSearchFilter, normalizeSearchText} from '../../models/search';
import {selectBoatSearchTexts} from '../records/boat-search';
import {createNewestFirstSelector} from '../records/record-selectors';
import type {RootState} from '../store-types';
import {findExpenseSource} from './link-selectors';

export interface ExpenseSearch {
  filter: ExpenseFilter;
  query: string;
  /** The translated name of each category, normalized with `normalizeSearchText`. */
  categoryTexts: ReadonlyMap<ExpenseCategory, string>;
}

const selectNewestFirstExpenses = createNewestFirstSelector(
  'expense',
  expense => expense.date,
);

const searchExpenses = createSearchFilter((expense: Expense) => {
  const amount = (expense.amountCents / 100).toFixed(2);
  return [expense.notes, expense.currency, amount, amount.replace('.', ',')];
});

const searchTextBySourceRecord = new WeakMap<object, string>();

function getSourceSearchText(source: ExpenseSource): string {
  let text = searchTextBySourceRecord.get(source.record);
  if (text === undefined) {
    text = normalizeSearchText(getSourceTitle(source));
    searchTextBySourceRecord.set(source.record, text);
  }
  return text;
}

const selectFilteredExpenses = createSelector(
  [
    selectNewestFirstExpenses,
    (_state: RootState, search: ExpenseSearch) => search.filter,
  ],
  filterExpenses,
);

/** The expenses that match a search, newest first. Keep the reference of `search` stable. */
export const selectMatchingExpenses = createSelector(
  [
    selectFilteredExpenses,
    (_state: RootState, search: ExpenseSearch) => search,
    selectBoatSearchTexts,
    (state: RootState) => state.records.service,
    (state: RootState) => state.records.trip,
  ],
  (expenses, {query, categoryTexts}, boatTexts, service, trip) => {
    const sourceTables = {service, trip};
    return searchExpenses(expenses, query, expense => {
      const source = findExpenseSource(sourceTables, expense);
      return [
        categoryTexts.get(expense.category),
        boatTexts.get(expense.boatId),
        source && getSourceSearchText(source),
      ].join('\n');
    });
  },
);

/** An absent `boatId` stands for all boats. */
export function selectHasExpenses(
  state: RootState,
  boatId: string | undefined,
): boolean {
  return selectNewestFirstExpenses(state).some(
    expense => !boatId || expense.boatId === boatId,
  );
}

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
import type {RecordEntry} from '../../models/record-entry';
import type {Expense, ServiceRecord, Trip} from '../../models/records';
import {createSearchFilter, normalizeSearchText} from '../../models/search';
import {createTableQuery} from '../bucket-table';
import {selectBoatSearchTexts} from '../records/boat-search';
import {createNewestFirstSelector} from '../records/record-selectors';
import type {RootState} from '../store-types';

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

type SourceText = [expenseId: string, text: string];

function listSourceTexts(source: ExpenseSource): SourceText[] {
  const {expenseId} = source.record;
  return expenseId === null
    ? []
    : [[expenseId, normalizeSearchText(getSourceTitle(source))]];
}

const queryServiceTexts = createTableQuery(
  (entries: RecordEntry<ServiceRecord>[]) =>
    entries.flatMap(({data}) =>
      listSourceTexts({type: 'service', record: data}),
    ),
);
const queryTripTexts = createTableQuery((entries: RecordEntry<Trip>[]) =>
  entries.flatMap(({data}) => listSourceTexts({type: 'trip', record: data})),
);

/** The normalized title of each linked expense's service or trip, by expense ID. */
const selectSourceTexts = createSelector(
  [
    (state: RootState) => queryServiceTexts(state.records.service),
    (state: RootState) => queryTripTexts(state.records.trip),
  ],
  (serviceTexts, tripTexts) => new Map(serviceTexts.concat(tripTexts)),
);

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
    selectSourceTexts,
  ],
  (expenses, {query, categoryTexts}, boatTexts, sourceTexts) =>
    searchExpenses(expenses, query, [
      {getKey: expense => expense.category, textByKey: categoryTexts},
      {getKey: expense => expense.boatId, textByKey: boatTexts},
      {getKey: expense => expense.id, textByKey: sourceTexts},
    ]),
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

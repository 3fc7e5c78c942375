import * as fc from 'fast-check';
import {buildExpense} from '../../__tests__/support/record-builders';
import {groupByKey} from '../../models/collections';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import {rootReducer} from '../root-reducer';
import type {RootState} from '../store-types';
import {changesCommitted} from './commit-changes';
import {
  createGroupedRecordsSelector,
  createNewestFirstSelector,
  selectRecords,
} from './record-selectors';

const id = fc
  .tuple(fc.constantFrom('00', '01', '40', 'ff'), fc.nat(9))
  .map(
    ([prefix, digit]) => `${prefix}000000-0000-4000-8000-00000000000${digit}`,
  );
const date = fc.integer({min: 10, max: 15}).map(day => `2027-06-${day}`);
const change = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .record({id, date})
      .map(fields => upsertRecord('expense', buildExpense(fields))),
  },
  {weight: 1, arbitrary: id.map(recordId => removeRecord('expense', recordId))},
);

function assertAfterRandomChanges(assertState: (state: RootState) => void) {
  fc.assert(
    fc.property(fc.array(fc.array(change)), batches => {
      let state = rootReducer(undefined, {type: 'initialize'});
      for (const changes of batches) {
        state = rootReducer(state, changesCommitted(changes));
        assertState(state);
      }
    }),
    {seed: 20270614},
  );
}

function ignoreItemOrder(groups: ReadonlyMap<string, readonly unknown[]>) {
  return new Map(
    Array.from(groups, ([key, group]) => [
      key,
      {items: new Set(group), length: group.length},
    ]),
  );
}

it('keeps an incrementally sorted list equal to a full sort', () => {
  const selectNewestFirst = createNewestFirstSelector(
    'expense',
    expense => expense.date,
  );

  assertAfterRandomChanges(state => {
    const expected = [...selectRecords(state, 'expense')].sort(
      (first, second) =>
        second.date.localeCompare(first.date) ||
        first.id.localeCompare(second.id),
    );
    expect(selectNewestFirst(state)).toEqual(expected);
  });
});

it('keeps incremental groups equal to a full grouping', () => {
  const selectByDate = createGroupedRecordsSelector(
    'expense',
    expense => expense.date,
  );

  assertAfterRandomChanges(state => {
    const expected = groupByKey(
      selectRecords(state, 'expense'),
      expense => expense.date,
    );
    expect(ignoreItemOrder(selectByDate(state))).toEqual(
      ignoreItemOrder(expected),
    );
  });
});

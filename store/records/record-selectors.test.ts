import * as fc from 'fast-check';
import {buildExpense} from '../../__tests__/support/record-builders';
import {removeRecord, upsertRecord} from '../../models/record-changes';
import {rootReducer} from '../root-reducer';
import {changesCommitted} from './commit-changes';
import {createNewestFirstSelector, selectRecords} from './record-selectors';

it('keeps an incrementally sorted list equal to a full sort', () => {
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
    {
      weight: 1,
      arbitrary: id.map(recordId => removeRecord('expense', recordId)),
    },
  );
  const selectNewestFirst = createNewestFirstSelector(
    'expense',
    expense => expense.date,
  );

  fc.assert(
    fc.property(fc.array(fc.array(change)), batches => {
      let state = rootReducer(undefined, {type: 'initialize'});
      for (const changes of batches) {
        state = rootReducer(state, changesCommitted(changes));
        const expected = [...selectRecords(state, 'expense')].sort(
          (first, second) =>
            second.date.localeCompare(first.date) ||
            first.id.localeCompare(second.id),
        );
        expect(selectNewestFirst(state)).toEqual(expected);
      }
    }),
    {seed: 20270614},
  );
});

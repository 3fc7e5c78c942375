import {
  createTableQuery,
  EMPTY_TABLE,
  getValue,
  updateValues,
} from './bucket-table';

const FIRST_ID = '00000000-0000-4000-8000-000000000000';
const SECOND_ID = '01000000-0000-4000-8000-000000000000';

function setValue(table, id: string, value: string | undefined) {
  return updateValues<string, {id: string}>(table, [{id}], () => value);
}

it('leaves the previous table unchanged', () => {
  const table = setValue(EMPTY_TABLE, FIRST_ID, 'old');

  setValue(table, FIRST_ID, 'new');

  expect(getValue(table, FIRST_ID)).toBe('old');
});

it('removes a value that becomes undefined', () => {
  const table = setValue(
    setValue(EMPTY_TABLE, FIRST_ID, 'old'),
    FIRST_ID,
    undefined,
  );

  expect(table).toStrictEqual(EMPTY_TABLE);
});

it('returns the same table when nothing changes', () => {
  const table = setValue(EMPTY_TABLE, FIRST_ID, 'same');

  expect(setValue(table, FIRST_ID, 'same')).toBe(table);
});

it('applies updates of one ID in order', () => {
  const table = updateValues<number, {id: string}>(
    EMPTY_TABLE,
    [{id: FIRST_ID}, {id: FIRST_ID}],
    (count = 0) => count + 1,
  );

  expect(getValue(table, FIRST_ID)).toBe(2);
});

it('queries only the changed bucket again', () => {
  const queryBucket = jest.fn(values => values);
  const queryTable = createTableQuery(queryBucket);
  const table = setValue(EMPTY_TABLE, FIRST_ID, 'first');
  queryTable(table);
  queryBucket.mockClear();

  queryTable(setValue(table, SECOND_ID, 'second'));

  expect(queryBucket.mock.calls).toEqual([[['second']]]);
});

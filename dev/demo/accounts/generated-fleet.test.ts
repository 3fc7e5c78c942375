import {generateAccountRecords} from './generated-fleet';

const TODAY = '2027-06-14';

it.each([800, 801, 2_000])(
  'returns %d records with distinct IDs',
  recordCount => {
    const records = Object.values(generateAccountRecords(recordCount, TODAY));

    expect(new Set(records.flat().map(({id}) => id)).size).toBe(recordCount);
  },
);

it('returns the same records for the same arguments', () => {
  expect(generateAccountRecords(900, TODAY)).toEqual(
    generateAccountRecords(900, TODAY),
  );
});

it('returns 25 boats and 500 reminders', () => {
  const {boat, reminder} = generateAccountRecords(2_000, TODAY);

  expect([boat.length, reminder.length]).toEqual([25, 500]);
});

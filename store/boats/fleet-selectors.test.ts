import {
  BOAT_ID,
  buildBoat,
  buildDocument,
  buildExpense,
  buildOtherBoat,
  buildReminder,
} from '../../__tests__/support/record-builders';
import {
  openTestAccount,
  type TestAccountOptions,
} from '../../__tests__/support/test-account';
import {selectBoatSummaries} from './fleet-selectors';

const PAST_DATE = '2027-06-01';
const NEAR_DATE = '2027-06-18';

async function getSummaries(records: TestAccountOptions['records']) {
  const {store} = await openTestAccount({
    records: {boat: [buildBoat()], ...records},
  });
  return selectBoatSummaries(store.getState());
}

async function getBoatNames(records: TestAccountOptions['records']) {
  return (await getSummaries(records)).map(({boat}) => boat.name);
}

describe('selectBoatSummaries', () => {
  it('counts reminders and documents by state', async () => {
    const [summary] = await getSummaries({
      reminder: [PAST_DATE, NEAR_DATE, NEAR_DATE, '2028-01-01'].map(dueDate =>
        buildReminder({dueDate}),
      ),
      document: [PAST_DATE, PAST_DATE, NEAR_DATE, null].map(expiryDate =>
        buildDocument({expiryDate}),
      ),
    });

    expect(summary?.counts).toEqual({
      overdue: 1,
      due: 2,
      expired: 2,
      expiring: 1,
    });
  });

  it("totals this year's expenses for each currency", async () => {
    const [summary] = await getSummaries({
      expense: [
        buildExpense({date: '2026-12-31', amountCents: 100}),
        buildExpense({date: '2027-01-01', amountCents: 200}),
        buildExpense({amountCents: 400, currency: 'DKK'}),
      ],
    });

    expect(summary?.yearSpend).toMatchObject([
      {amountCents: 200, currency: 'EUR'},
      {amountCents: 400, currency: 'DKK'},
    ]);
  });

  it('orders one overdue reminder before several due ones', async () => {
    const otherBoat = buildOtherBoat();

    const names = await getBoatNames({
      boat: [otherBoat, buildBoat()],
      reminder: [
        buildReminder({boatId: BOAT_ID, dueDate: PAST_DATE}),
        buildReminder({boatId: otherBoat.id, dueDate: NEAR_DATE}),
        buildReminder({boatId: otherBoat.id, dueDate: NEAR_DATE}),
      ],
    });

    expect(names).toEqual(['Sea Lark', 'Kittiwake']);
  });

  it('orders equally urgent boats by name', async () => {
    expect(await getBoatNames({boat: [buildBoat(), buildOtherBoat()]})).toEqual(
      ['Kittiwake', 'Sea Lark'],
    );
  });

  it('orders archived boats last', async () => {
    const archivedBoat = buildOtherBoat({
      archivedAt: '2027-06-01T12:00:00+00:00',
    });

    expect(await getBoatNames({boat: [archivedBoat, buildBoat()]})).toEqual([
      'Sea Lark',
      'Kittiwake',
    ]);
  });
});

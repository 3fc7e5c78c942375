import {
  buildAttachment,
  buildExpense,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import type {RecordChange} from '../record-changes';
import type {RecordType, ServiceRecord} from '../records';
import type {ExpenseSource} from './expense-source';
import {
  buildExpenseDeleteChanges,
  buildExpenseSaveChanges,
  buildSourceDeleteChanges,
  buildSourceSaveChanges,
  getInitialAddsExpense,
} from './linked-expense';

const SERVICE = buildService({
  id: 'service',
  costCents: 24_000,
  expenseId: 'expense',
  engineId: ENGINE_ID,
  engineHours: 120,
});
const SOURCE: ExpenseSource = {type: 'service', record: SERVICE};
const EXPENSE = buildExpense({
  id: 'expense',
  amountCents: 24_000,
  category: 'equipment',
  sourceType: 'service',
  sourceId: 'service',
});
const EXPENSE_RECEIPT = buildAttachment({
  id: 'expense-receipt',
  ownerType: 'expense',
  ownerId: 'expense',
});
const SERVICE_RECEIPT = buildAttachment({
  id: 'service-receipt',
  ownerType: 'service',
  ownerId: 'service',
});
const LINK = {source: SOURCE, expense: EXPENSE, receipts: [EXPENSE_RECEIPT]};

function findSavedRecord(changes: RecordChange[], type: RecordType) {
  return changes
    .filter(change => change.operation === 'upsert')
    .find(change => change.type === type)?.record;
}

function listRemovedIds(changes: RecordChange[]) {
  return changes
    .filter(change => change.operation === 'remove')
    .map(change => change.id);
}

describe('saving a source without an expense', () => {
  function saveSource(source: ExpenseSource, addsExpense = true) {
    return buildSourceSaveChanges(source, {
      link: null,
      addsExpense,
      generateId: () => 'new',
    });
  }

  it.each([
    ['repair', 'repair'],
    ['routine', 'maintenance'],
    ['inspection', 'maintenance'],
  ] as const)('maps the kind %s to the category %s', (kind, category) => {
    const changes = saveSource({
      type: 'service',
      record: buildService({kind, costCents: 100}),
    });

    expect(findSavedRecord(changes, 'expense')).toMatchObject({category});
  });

  it('dates the expense of a trip on its local start date', () => {
    const trip = buildTrip({
      startAt: '2027-06-01T00:30:00+12:00',
      fuelCostCents: 100,
    });

    expect(
      findSavedRecord(saveSource({type: 'trip', record: trip}), 'expense'),
    ).toMatchObject({date: '2027-06-01'});
  });

  it('links the source to the new expense', () => {
    const changes = saveSource({
      type: 'service',
      record: buildService({costCents: 100}),
    });

    expect(findSavedRecord(changes, 'service')).toMatchObject({
      expenseId: 'new',
    });
  });

  it('creates no expense for a cost of 0', () => {
    const changes = saveSource({
      type: 'service',
      record: buildService({costCents: 0}),
    });

    expect(changes.map(change => change.type)).toEqual(['service']);
  });

  it('creates no expense when addsExpense is false', () => {
    const changes = saveSource(
      {type: 'service', record: buildService({costCents: 100})},
      false,
    );

    expect(changes.map(change => change.type)).toEqual(['service']);
  });
});

describe('saving a linked source', () => {
  function saveService(edits: Partial<ServiceRecord>) {
    return buildSourceSaveChanges(
      {type: 'service', record: {...SERVICE, ...edits}},
      {link: LINK, addsExpense: true, generateId: () => 'new'},
    );
  }

  it('carries cost, currency, date and boat to the expense', () => {
    const changes = saveService({
      costCents: 100,
      currency: 'DKK',
      date: '2027-05-01',
      boatId: 'other',
    });

    expect(findSavedRecord(changes, 'expense')).toEqual({
      ...EXPENSE,
      amountCents: 100,
      currency: 'DKK',
      date: '2027-05-01',
      boatId: 'other',
    });
  });

  it('changes the category when the kind changes', () => {
    expect(
      findSavedRecord(saveService({kind: 'routine'}), 'expense'),
    ).toMatchObject({category: 'maintenance'});
  });

  it('moves the receipts of the expense to the new boat', () => {
    expect(
      findSavedRecord(saveService({boatId: 'other'}), 'attachment'),
    ).toMatchObject({boatId: 'other'});
  });

  it('removes the expense when the cost is cleared', () => {
    expect(listRemovedIds(saveService({costCents: null}))).toEqual([
      'expense-receipt',
      'expense',
    ]);
  });
});

describe('deleting a linked source', () => {
  function deleteService(keepsExpense: boolean) {
    return buildSourceDeleteChanges(SOURCE, {
      link: LINK,
      keepsExpense,
      sourceReceipts: [SERVICE_RECEIPT],
    });
  }

  it('removes the expense and every receipt', () => {
    expect(listRemovedIds(deleteService(false))).toEqual([
      'expense-receipt',
      'expense',
      'service-receipt',
      'service',
    ]);
  });

  it('makes a kept expense manual, under the title of the service', () => {
    expect(findSavedRecord(deleteService(true), 'expense')).toMatchObject({
      sourceType: 'manual',
      sourceId: null,
      notes: 'Water pump',
    });
  });

  it('gives the receipts to a kept expense', () => {
    expect(findSavedRecord(deleteService(true), 'attachment')).toMatchObject({
      id: 'service-receipt',
      ownerType: 'expense',
      ownerId: 'expense',
    });
  });
});

describe('saving a linked expense', () => {
  it('carries amount, currency and date to the service', () => {
    const changes = buildExpenseSaveChanges(
      {...EXPENSE, amountCents: 100, currency: 'DKK', date: '2027-05-01'},
      SOURCE,
    );

    expect(findSavedRecord(changes, 'service')).toEqual({
      ...SERVICE,
      costCents: 100,
      currency: 'DKK',
      date: '2027-05-01',
    });
  });

  it('moves the service to another boat without its engine', () => {
    const changes = buildExpenseSaveChanges(
      {...EXPENSE, boatId: 'other'},
      SOURCE,
    );

    expect(findSavedRecord(changes, 'service')).toMatchObject({
      boatId: 'other',
      engineId: null,
      engineHours: null,
    });
  });

  it('moves both ends of a trip by the same number of days', () => {
    const trip = buildTrip({
      startAt: '2027-06-11T22:00:00+02:00',
      endAt: '2027-06-12T06:00:00+01:00',
    });

    const changes = buildExpenseSaveChanges(
      buildExpense({date: '2027-06-30'}),
      {type: 'trip', record: trip},
    );

    expect(findSavedRecord(changes, 'trip')).toMatchObject({
      startAt: '2027-06-30T22:00:00+02:00',
      endAt: '2027-07-01T06:00:00+01:00',
    });
  });
});

describe('deleting a linked expense', () => {
  it('clears the link and keeps the cost', () => {
    const changes = buildExpenseDeleteChanges(EXPENSE, [], SOURCE);

    expect(findSavedRecord(changes, 'service')).toEqual({
      ...SERVICE,
      expenseId: null,
    });
  });
});

describe('getInitialAddsExpense', () => {
  it('is on before a cost is entered', () => {
    expect(
      getInitialAddsExpense({type: 'service', record: buildService()}, null),
    ).toBe(true);
  });

  it('is off for a cost that has no expense', () => {
    expect(getInitialAddsExpense(SOURCE, null)).toBe(false);
  });
});

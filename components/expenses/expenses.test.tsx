import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  openTab,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildAttachment,
  buildBoat,
  buildExpense,
  buildOtherBoat,
  buildService,
  buildTrip,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import type {TestAccountOptions} from '../../__tests__/support/test-account';
import {buildFileBytes, type FakeServices} from '../../dev/fakes';
import {generateId} from '../../dev/fakes/generate-id';

const KITTIWAKE = buildOtherBoat();
const DIESEL = buildExpense({
  notes: 'Diesel',
  date: '2027-06-01',
  amountCents: 18_200,
});
const BERTH = buildExpense({
  notes: 'Guest berth',
  boatId: KITTIWAKE.id,
  category: 'mooring',
  date: '2027-05-20',
  amountCents: 34_000,
  currency: 'DKK',
});
const SERVICE = buildService({
  costCents: 24_000,
  expenseId: generateId(),
  engineId: ENGINE_ID,
  engineHours: 120,
});
const SERVICE_RECORDS = {
  boat: [buildBoat(), KITTIWAKE],
  service: [SERVICE],
  expense: [
    buildExpense({
      id: SERVICE.expenseId!,
      amountCents: 24_000,
      category: 'repair',
      sourceType: 'service',
      sourceId: SERVICE.id,
    }),
  ],
  attachment: [buildAttachment({ownerType: 'service', ownerId: SERVICE.id})],
};

async function openExpenses(records: TestAccountOptions['records'] = {}) {
  const services = await renderApp({
    records: {boat: [buildBoat()], ...records},
  });
  await openTab('Expenses');
  return services;
}

async function addReceipt(services: FakeServices) {
  services.pickers.queueFiles([
    {fileName: 'Receipt.pdf', bytes: buildFileBytes('application/pdf')},
  ]);
  await pressButton('Add receipt');
  await chooseDialogAction(services, 'Choose a file');
}

describe('the Expenses list', () => {
  function openFleetExpenses() {
    return openExpenses({
      ...SERVICE_RECORDS,
      expense: [DIESEL, BERTH, ...SERVICE_RECORDS.expense],
    });
  }

  function listTitles() {
    return screen
      .queryAllByText(/^(Diesel|Guest berth|Water pump)$/)
      .map(title => title.props.children);
  }

  it('asks for a boat first', async () => {
    await openExpenses({boat: []});

    expect(
      screen.getByText('Add a boat to keep track of what it costs.'),
    ).toBeVisible();
  });

  it('lists expenses newest first', async () => {
    await openFleetExpenses();

    expect(listTitles()).toEqual(['Water pump', 'Diesel', 'Guest berth']);
  });

  it('shows the stored date, the category and the boat', async () => {
    await openFleetExpenses();

    expect(screen.getByText('1 Jun · Fuel · Sea Lark')).toBeVisible();
  });

  it('shows a total for each currency', async () => {
    await openFleetExpenses();

    expect(screen.getByText('3 expenses · €422.00 · DKK 340.00')).toBeVisible();
  });

  it('totals 0.10 and 0.20 as 0.30', async () => {
    await openExpenses({
      expense: [
        buildExpense({amountCents: 10}),
        buildExpense({amountCents: 20}),
      ],
    });

    expect(screen.getByText('2 expenses · €0.30')).toBeVisible();
  });

  it('filters by boat', async () => {
    await openFleetExpenses();
    await chooseOption('Kittiwake');

    expect(listTitles()).toEqual(['Guest berth']);
  });

  it('filters by category', async () => {
    await openFleetExpenses();
    await openPickerField('Category');
    await chooseOption('Fuel');

    expect(listTitles()).toEqual(['Diesel']);
  });

  it('filters by month', async () => {
    await openFleetExpenses();
    await openPickerField('Period');
    await chooseOption('June 2027');

    expect(listTitles()).toEqual(['Water pump', 'Diesel']);
  });

  it('offers to clear filters that match nothing', async () => {
    await openFleetExpenses();
    await openPickerField('Category');
    await chooseOption('Insurance');
    await pressButton('Clear filters');

    expect(listTitles()).toHaveLength(3);
  });

  it.each([
    ['notes', 'berth', 'Guest berth'],
    ['category', 'mooring', 'Guest berth'],
    ['boat', 'kittiwake', 'Guest berth'],
    ['amount', '182', 'Diesel'],
    ['service title', 'pump', 'Water pump'],
  ])('searches by %s', async (_fieldName, query, expectedTitle) => {
    await openFleetExpenses();
    await fillTextField('Search expenses', query);

    expect(listTitles()).toEqual([expectedTitle]);
  });

  it('titles an expense by its category while its service is missing', async () => {
    await openExpenses({expense: SERVICE_RECORDS.expense});

    expect(
      screen.getByRole('button', {name: 'Repair · €240.00 · 14 Jun'}),
    ).toBeVisible();
  });
});

describe('a new expense', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await openExpenses();
    await pressButton('Add your first expense');
  });

  it.each([
    ['', 'Enter the amount.'],
    ['0', 'Enter 0.01 or more.'],
    ['0.125', 'Use at most 2 decimal places.'],
  ])('refuses the amount "%s"', async (amount, message) => {
    await fillTextField('Amount', amount);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('is listed in the chosen currency', async () => {
    await fillTextField('Amount', '12,50');
    await openPickerField('Currency');
    await fillTextField('Search currencies', 'danish');
    await chooseOption(/^Danish krone/);
    await pressButton('Save');

    expect(screen.getByText('1 expense · DKK 12.50')).toBeVisible();
  });

  it('owns its receipt', async () => {
    await fillTextField('Amount', '50');
    await addReceipt(services);
    await pressButton('Save');

    expect(listStoredRecords(services, 'attachment')).toMatchObject([
      {
        ownerType: 'expense',
        ownerId: listStoredRecords(services, 'expense')[0]?.id,
      },
    ]);
  });
});

describe('a stored expense', () => {
  const YEN_EXPENSE = buildExpense({amountCents: 150_000, currency: 'JPY'});

  it('shows yen without decimals in the list', async () => {
    await openExpenses({expense: [YEN_EXPENSE]});

    expect(
      screen.getByRole('button', {name: 'Fuel · JP¥1,500 · 14 Jun'}),
    ).toBeVisible();
  });

  it('shows yen without decimals in the form', async () => {
    await openExpenses({expense: [YEN_EXPENSE]});
    await pressButton(/^Fuel/);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,500');
  });

  it('is deleted with its receipt', async () => {
    const services = await openExpenses({
      expense: [DIESEL],
      attachment: [buildAttachment({ownerType: 'expense', ownerId: DIESEL.id})],
    });
    await pressButton(/^Diesel/);
    await pressButton('Delete expense');
    await chooseDialogAction(services, 'Delete');

    expect([
      ...listStoredRecords(services, 'expense'),
      ...listStoredRecords(services, 'attachment'),
    ]).toEqual([]);
  });

  it('opens the trip that created it', async () => {
    const trip = buildTrip({fuelCostCents: 18_200, expenseId: DIESEL.id});
    await openExpenses({
      trip: [trip],
      expense: [{...DIESEL, sourceType: 'trip', sourceId: trip.id}],
    });
    await pressButton(/^Kiel → Marstal/);
    await pressButton(/From this trip/);

    expect(screen.getByRole('heading', {name: 'Edit trip'})).toBeVisible();
  });
});

describe('the expense of a service', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await openExpenses(SERVICE_RECORDS);
    await pressButton(/^Water pump/);
  });

  it('opens the service', async () => {
    await pressButton(/From this service/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water pump');
  });

  it('shows the receipts of the service', () => {
    expect(screen.getByText('Invoice.pdf')).toBeVisible();
  });

  it('adds a receipt to the service', async () => {
    await addReceipt(services);
    await pressButton('Save');

    expect(listStoredRecords(services, 'attachment')).toMatchObject([
      {ownerId: SERVICE.id},
      {ownerId: SERVICE.id},
    ]);
  });

  it('carries an edited amount to the service', async () => {
    await fillTextField('Amount', '260');
    await pressButton('Save');

    expect(listStoredRecords(services, 'service')).toEqual([
      {...SERVICE, costCents: 26_000},
    ]);
  });

  it('warns that another boat removes the engine hours of the service', async () => {
    await openPickerField('Boat');
    await chooseOption('Kittiwake');

    expect(
      screen.getByText(/^The service moves to this boat too/),
    ).toBeVisible();
  });

  it('moves the receipts of the service to another boat', async () => {
    await openPickerField('Boat');
    await chooseOption('Kittiwake');
    await pressButton('Save');

    expect(listStoredRecords(services, 'attachment')).toMatchObject([
      {boatId: KITTIWAKE.id},
    ]);
  });

  it('leaves the receipts with the service when it is deleted', async () => {
    await pressButton('Delete expense');
    await chooseDialogAction(services, 'Delete');

    expect(listStoredRecords(services, 'attachment')).toEqual(
      SERVICE_RECORDS.attachment,
    );
  });
});

import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  chooseOption,
  fillTextField,
  openPickerField,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildAttachment,
  buildExpense,
  buildTrip,
} from '../../__tests__/support/record-builders';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {buildFileBytes, type FakeServices} from '../../dev/fakes';
import {
  KITTIWAKE,
  DIESEL,
  SERVICE,
  SERVICE_RECORDS,
  openExpenses,
} from '../../__tests__/support/expense-fixtures';

async function addReceipt(services: FakeServices) {
  services.pickers.queueFiles([
    {fileName: 'Receipt.pdf', bytes: buildFileBytes('application/pdf')},
  ]);
  await pressButton('Add receipt');
  await chooseDialogAction(services, 'Choose a file');
}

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

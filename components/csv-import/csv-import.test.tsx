import {fireEvent, screen} from '@testing-library/react-native';
import {
  FORMULA_EXPENSES_CSV,
  GALLON_TRIPS_CSV,
  GERMAN_EXPENSES_CSV,
} from '../../__tests__/support/csv-files';
import {
  chooseDialogAction,
  chooseOption,
  flushPendingWork,
  openPickerField,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  buildBoat,
  buildEngine,
  buildExpense,
  buildOtherBoat,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {generateId} from '../../dev/fakes/generate-id';

const SERVICES_CSV =
  'Date,Job,Cost,Engine hours\n2026-06-01,Oil change,89.90,412';

async function openImport(records = {}) {
  const services = await renderApp({
    records: {boat: [buildBoat()], ...records},
  });
  await pressButton('Settings');
  await pressButton(/^Import a spreadsheet/);
  return services;
}

async function pickFile(services, content) {
  services.pickers.queueFiles([
    {fileName: 'History.csv', bytes: Buffer.from(content)},
  ]);
  await pressButton('Choose a file');
}

async function previewFile(services, content) {
  await pickFile(services, content);
  await pressButton('Continue');
  await pressButton('Continue');
}

async function openPreview(content, records) {
  const services = await openImport(records);
  await previewFile(services, content);
  return services;
}

describe('picking a file', () => {
  it.each([
    ['a workbook', Buffer.from('504b0304', 'hex'), /workbook.*“CSV UTF-8”/],
    ['Latin-1 text', Buffer.from('für', 'latin1'), /isn’t UTF-8.*“CSV UTF-8”/],
    ['more than 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1), /10 MB limit/],
    [
      '20,001 rows',
      'Date,Amount' + '\n1,1'.repeat(20_001),
      /limit of 20,000 rows/,
    ],
  ])('refuses %s with the reason', async (_name, content, expected) => {
    await pickFile(await openImport(), content);

    expect(screen.getByRole('alert', {name: expected})).toBeVisible();
  });

  it('removes the temporary copy', async () => {
    const services = await openImport();
    await pickFile(services, SERVICES_CSV);

    expect(services.fileStorage.listTemporaryFiles()).toEqual([]);
  });

  it('requires a boat when there are several', async () => {
    await pickFile(
      await openImport({boat: [buildBoat(), buildOtherBoat()]}),
      SERVICES_CSV,
    );
    await pressButton('Continue');

    expect(screen.getByText('Choose a boat.')).toBeVisible();
  });

  it('lets the user change the suggested record type', async () => {
    await pickFile(await openImport(), SERVICES_CSV);
    await chooseOption('Expenses');
    await pressButton('Continue');
    await pressButton('Continue');

    expect(screen.getByRole('heading', {name: '1 new expense'})).toBeVisible();
  });
});

describe('a column with an unknown header', () => {
  beforeEach(async () => {
    await pickFile(await openImport(), 'Date,Fixed\n2026-06-01,Bilge pump');
    await pressButton('Continue');
  });

  it('names the field that is missing', async () => {
    await pressButton('Continue');

    expect(
      screen.getByText('Choose the column that holds “Title”.'),
    ).toBeVisible();
  });

  it('can be mapped by hand', async () => {
    await pressButton('Fixed: Not imported');
    await chooseOption('Title');
    await pressButton('Continue');

    expect(screen.getByRole('heading', {name: '1 new service'})).toBeVisible();
  });
});

describe('the preview', () => {
  it('saves nothing', async () => {
    const services = await openPreview(GERMAN_EXPENSES_CSV);

    expect(screen.getByText('Sea Lark · Total €1,262.50')).toBeVisible();
    expect(listStoredRecords(services, 'expense')).toEqual([]);
  });

  it('shows a skipped line with its number and reason', async () => {
    await openPreview(GALLON_TRIPS_CSV);
    await chooseOption('Skipped (1)');

    expect(screen.getByText('Line 3')).toBeVisible();
    expect(
      screen.getByText('“2026-02-30” in “DATE” isn’t a valid date.'),
    ).toBeVisible();
  });

  it('switches the date order', async () => {
    await openPreview(FORMULA_EXPENSES_CSV);
    await chooseOption('3 Apr 2026');

    expect(screen.getByText(/^3 Apr 2026\s=SUM/)).toBeVisible();
  });

  it('switches the decimal mark', async () => {
    await openPreview('Date,Amount\n2026-06-01,1.250');
    await chooseOption('1,250.00');

    expect(screen.getByText('Sea Lark · Total €1,250.00')).toBeVisible();
  });

  it('settles a shared currency symbol', async () => {
    await openPreview('Date,Amount\n2026-06-01,240 kr');
    await openPickerField('“kr” means');
    await chooseOption(/Danish/);

    expect(screen.getByText('Sea Lark · Total DKK 240.00')).toBeVisible();
  });

  it('reads negative amounts as costs on request', async () => {
    await openPreview('Date,Amount\n2026-06-01,-12.50');
    await pressControl('switch', 'Costs are negative numbers');

    expect(screen.getByText('Sea Lark · Total €12.50')).toBeVisible();
  });

  it('says that a boat without an engine gets one', async () => {
    await openPreview(SERVICES_CSV);

    expect(screen.getByText('1 new engine')).toBeVisible();
  });

  it('asks which of two engines the hours belong to', async () => {
    const starboard = buildEngine({id: generateId(), position: 'Starboard'});
    const services = await openPreview('Task,Due hours\nImpeller,600', {
      engine: [buildEngine({position: 'Port'}), starboard],
    });
    await openPickerField('Engine hours of Sea Lark belong to');
    await chooseOption('Starboard');
    await pressButton('Import 1 row');

    expect(listStoredRecords(services, 'reminder')).toMatchObject([
      {engineId: starboard.id, dueHours: 600},
    ]);
  });

  it('goes back to the columns', async () => {
    await openPreview(GERMAN_EXPENSES_CSV);
    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Betrag: Amount'})).toBeVisible();
  });
});

describe('service costs', () => {
  it.each([
    ['Add expenses', [{amountCents: 8990, sourceType: 'service'}]],
    ['Don’t add', []],
  ])('follow the answer "%s"', async (answer, expectedExpenses) => {
    const services = await openPreview(SERVICES_CSV);
    await pressButton('Import 1 row');
    await chooseDialogAction(services, answer);

    expect(
      screen.getByRole('heading', {name: '1 service imported'}),
    ).toBeVisible();
    expect(listStoredRecords(services, 'expense')).toMatchObject(
      expectedExpenses,
    );
  });

  it('import nothing when the question is cancelled', async () => {
    const services = await openPreview(SERVICES_CSV);
    await pressButton('Import 1 row');
    await performAction(() => services.dialogs.cancelDialog());

    expect(listStoredRecords(services, 'service')).toEqual([]);
  });
});

describe('importing', () => {
  it('saves once on a double tap', async () => {
    const services = await openPreview(GERMAN_EXPENSES_CSV);
    const button = screen.getByRole('button', {name: 'Import 2 rows'});
    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(
      screen.getByRole('heading', {name: '2 expenses imported'}),
    ).toBeVisible();
    expect(listStoredRecords(services, 'expense')).toHaveLength(2);
  });

  it('finds nothing new in the same file', async () => {
    const services = await openPreview(GERMAN_EXPENSES_CSV);
    await pressButton('Import 2 rows');
    await pressButton('Import another file');
    await previewFile(services, GERMAN_EXPENSES_CSV);

    expect(
      screen.getByRole('heading', {name: 'Nothing new to import'}),
    ).toBeVisible();
  });

  it('closes from a preview with nothing new', async () => {
    await openPreview('Date,Category,Amount\n2027-06-14,Fuel,50', {
      expense: [buildExpense()],
    });
    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeVisible();
  });

  it('is undone with its expenses and engine, and nothing else', async () => {
    const expense = buildExpense();
    const services = await openPreview(SERVICES_CSV, {expense: [expense]});
    await pressButton('Import 1 row');
    await chooseDialogAction(services, 'Add expenses');
    await pressButton('Undo import');

    expect(
      ['service', 'expense', 'engine'].flatMap(type =>
        listStoredRecords(services, type),
      ),
    ).toEqual([expense]);
  });
});

describe('a failed write', () => {
  let services;

  beforeEach(async () => {
    services = await openPreview(GERMAN_EXPENSES_CSV);
    services.storage.setWriteFailure(true);
    await pressButton('Import 2 rows');
    services.storage.setWriteFailure(false);
  });

  it('says that nothing was imported', () => {
    expect(screen.getByText(/so nothing was imported/)).toBeVisible();
  });

  it('leaves no record for the next write', async () => {
    await pressButton('Try again');

    expect(listStoredRecords(services, 'expense')).toEqual([]);
  });

  it('can be retried', async () => {
    await pressButton('Import 2 rows');

    expect(listStoredRecords(services, 'expense')).toHaveLength(2);
  });
});

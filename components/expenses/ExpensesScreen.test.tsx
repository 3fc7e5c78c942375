import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  fillTextField,
  openPickerField,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildExpense} from '../../__tests__/support/record-builders';
import {
  DIESEL,
  BERTH,
  SERVICE_RECORDS,
  openExpenses,
} from '../../__tests__/support/expense-fixtures';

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

import {screen, within} from '@testing-library/react-native';
import {
  chooseOption,
  openPickerField,
  openTab,
  pressButton,
} from '../support/interactions';
import {buildBoat, buildExpense} from '../support/record-builders';
import {renderApp} from '../support/render-app';

function getFuelRow() {
  return within(screen.getByRole('button', {name: /^Fuel/}));
}

describe('the Year view for 2024, after fuel of 100 in 2023 and 150 in 2024', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        boat: [buildBoat()],
        expense: [
          buildExpense({
            category: 'fuel',
            date: '2023-07-01',
            amountCents: 10_000,
          }),
          buildExpense({
            category: 'fuel',
            date: '2024-07-01',
            amountCents: 15_000,
          }),
        ],
      },
    });
    await openTab('Expenses');
    await pressButton('Summaries');
    await chooseOption('Year');
    await openPickerField('Period');
    await chooseOption('2024');
  });

  it('shows a fuel total of 150', () => {
    expect(getFuelRow().getByText('€150.00')).toBeVisible();
  });

  it('shows a change of +50%', () => {
    expect(getFuelRow().getByText('+50%')).toBeVisible();
  });
});

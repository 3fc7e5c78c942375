import {buildExpense} from '../../__tests__/support/record-builders';
import {getExpenseTitle} from './expense-text';

describe('getExpenseTitle', () => {
  it('takes the first line of the notes', () => {
    expect(
      getExpenseTitle(buildExpense({notes: 'Berth C14\nPaid by card'}), null),
    ).toBe('Berth C14');
  });

  it('shortens a line of more than 48 characters', () => {
    expect(getExpenseTitle(buildExpense({notes: 'a'.repeat(49)}), null)).toBe(
      `${'a'.repeat(48)}…`,
    );
  });
});

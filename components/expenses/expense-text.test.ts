import {buildExpense} from '../../__tests__/support/record-builders';
import {createFormatters} from '../../models/formatters';
import {createI18n} from '../../translations';
import {formatChange, getExpenseTitle} from './expense-text';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

describe('formatChange', () => {
  it.each([
    [104_320, 80_500, '+€238.20 (+30%) on May'],
    [9_750, 10_000, '−€2.50 (−2.5%) on May'],
    [0, 10_000, '−€100.00 (−100%) on May'],
    [10_000, 10_000, '€0.00 (0%) on May'],
    [18_500, 0, '+€185.00 (—) on May'],
  ])(
    'formats %d cents after %d as "%s"',
    (totalCents, priorTotalCents, expected) => {
      expect(
        formatChange(
          {totalCents, priorTotalCents},
          {period: '2027-06', currency: 'EUR'},
          t,
          formatters,
        ),
      ).toBe(expected);
    },
  );
});

describe('getExpenseTitle', () => {
  it('takes the first line of the notes', () => {
    expect(
      getExpenseTitle(buildExpense({notes: 'Berth C14\nPaid by card'}), null),
    ).toBe('Berth C14');
  });

  it('shortens a line of more than 80 characters', () => {
    expect(getExpenseTitle(buildExpense({notes: 'a'.repeat(81)}), null)).toBe(
      `${'a'.repeat(80)}…`,
    );
  });
});

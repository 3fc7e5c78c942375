import {createFormatters} from '../../models/formatters';
import {createI18n} from '../../translations';
import {formatComparison} from './comparison-text';

const formatters = createFormatters({
  formatTag: 'en-GB',
  uses24HourClock: true,
});
const {t} = createI18n('en', formatters);

function formatJuneTotals(totalCents: number, priorTotalCents: number) {
  return formatComparison(
    {totalCents, priorTotalCents},
    {period: '2027-06', currency: 'EUR'},
    t,
    formatters,
  );
}

describe('formatComparison', () => {
  it.each([
    [104_320, 80_500, '+€238.20 (+30%) on May'],
    [9_750, 10_000, '−€2.50 (−2.5%) on May'],
    [40, 10_000, '−€99.60 (−99.6%) on May'],
    [0, 10_000, '−€100.00 (−100%) on May'],
    [10_000, 10_000, '€0.00 (0%) on May'],
    [18_500, 0, '+€185.00 (—) on May'],
  ])(
    'formats %d cents after %d as "%s"',
    (totalCents, priorTotalCents, expected) => {
      expect(formatJuneTotals(totalCents, priorTotalCents).change).toBe(
        expected,
      );
    },
  );

  it('words a difference of 0', () => {
    expect(formatJuneTotals(10_000, 10_000).difference).toBe('Same as May');
  });
});

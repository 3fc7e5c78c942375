import type {TFunction} from 'i18next';
import {
  getPeriodUnit,
  shiftPeriod,
  type Period,
} from '../../models/expenses/periods';
import {
  getChangePercentage,
  type Comparison,
  type Summary,
} from '../../models/expenses/summary';
import type {Formatters} from '../../models/formatters';

const NO_PERCENTAGE = '—';

interface ComparisonText {
  /** €1,043.20 */
  total: string;
  /** "+€238.20 on May" or "Same as May" */
  difference: string;
  /** "+30%", "−2.5%", or "—" when the prior total is 0. */
  percentage: string;
  /** +€238.20 (+30%) on May */
  change: string;
}

export function formatComparison(
  comparison: Comparison,
  {period, currency}: Pick<Summary, 'period' | 'currency'>,
  t: TFunction,
  formatters: Formatters,
): ComparisonText {
  const {formatMoney} = formatters;
  const differenceCents = comparison.totalCents - comparison.priorTotalCents;
  const difference =
    formatSign(differenceCents) +
    formatMoney(Math.abs(differenceCents), currency);
  const percentage = formatPercentage(
    getChangePercentage(comparison),
    t,
    formatters,
  );
  const priorPeriod = formatPriorPeriod(period, formatters);
  return {
    total: formatMoney(comparison.totalCents, currency),
    difference:
      differenceCents === 0
        ? t('summaries.noDifference', {priorPeriod})
        : t('summaries.difference', {difference, priorPeriod}),
    percentage,
    change: t('summaries.change', {difference, percentage, priorPeriod}),
  };
}

function formatPercentage(
  percentage: number | null,
  t: TFunction,
  {formatNumber}: Formatters,
): string {
  if (percentage === null) {
    return NO_PERCENTAGE;
  }
  const magnitude = Math.abs(percentage);
  // A fall that rounds to 100% would read as no spend at all.
  const fractionDigits =
    magnitude < 10 || Math.round(magnitude) === 100 ? 1 : 0;
  return t('summaries.percentage', {
    value: formatSign(percentage) + formatNumber(magnitude, fractionDigits),
  });
}

function formatPriorPeriod(
  period: Period,
  {formatMonthName}: Formatters,
): string {
  const priorPeriod = shiftPeriod(period, -1);
  return getPeriodUnit(period) === 'month'
    ? formatMonthName(priorPeriod)
    : priorPeriod;
}

function formatSign(value: number): string {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}

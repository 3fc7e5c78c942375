import type {TFunction} from 'i18next';
import {
  getSourceTitle,
  type ExpenseSource,
} from '../../models/expenses/expense-source';
import {
  getPeriodUnit,
  shiftPeriod,
  type Period,
} from '../../models/expenses/periods';
import {
  getChangePercentage,
  type Comparison,
} from '../../models/expenses/summary';
import {capitalizeText, type Formatters} from '../../models/formatters';
import {MAX_TITLE_LENGTH, type Expense} from '../../models/records';

const NO_PERCENTAGE = '—';

/** The source's title, else the first line of the notes, else null. */
export function getExpenseTitle(
  {notes}: Expense,
  source: ExpenseSource | null,
): string | null {
  if (source) {
    return getSourceTitle(source);
  }
  const firstLine = notes?.trim().split('\n')[0];
  if (!firstLine) {
    return null;
  }
  const characters = Array.from(firstLine);
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH).join('')}…`
    : firstLine;
}

/** "June 2027" or "2027" */
export function formatPeriod(
  period: Period,
  {formatMonth}: Formatters,
): string {
  return getPeriodUnit(period) === 'month'
    ? capitalizeText(formatMonth(period))
    : period;
}

/** "+€238.20", "−€12.00" or "€0.00" */
export function formatDifference(
  {totalCents, priorTotalCents}: Comparison,
  currency: string,
  {formatMoney}: Formatters,
): string {
  const differenceCents = totalCents - priorTotalCents;
  return (
    formatSign(differenceCents) +
    formatMoney(Math.abs(differenceCents), currency)
  );
}

/** "+30%", "−2.5%", or "—" when the prior total is 0. */
export function formatChangePercentage(
  comparison: Comparison,
  t: TFunction,
  {formatNumber}: Formatters,
): string {
  const percentage = getChangePercentage(comparison);
  if (percentage === null) {
    return NO_PERCENTAGE;
  }
  const magnitude = Math.abs(percentage);
  return t('summaries.percentage', {
    value:
      formatSign(percentage) + formatNumber(magnitude, magnitude < 10 ? 1 : 0),
  });
}

/** "+€238.20 (+30%) on May" */
export function formatChange(
  comparison: Comparison,
  {period, currency}: {period: Period; currency: string},
  t: TFunction,
  formatters: Formatters,
): string {
  return t('summaries.change', {
    difference: formatDifference(comparison, currency, formatters),
    percentage: formatChangePercentage(comparison, t, formatters),
    priorPeriod: formatPriorPeriod(period, formatters),
  });
}

/** "May" for June 2027, and "2026" for 2027. */
export function formatPriorPeriod(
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

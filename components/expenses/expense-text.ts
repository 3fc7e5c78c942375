import {
  getSourceTitle,
  type ExpenseSource,
} from '../../models/expenses/expense-source';
import {getPeriodUnit, type Period} from '../../models/expenses/periods';
import {capitalizeText, type Formatters} from '../../models/formatters';
import type {Expense} from '../../models/records';

const MAX_EXCERPT_LENGTH = 48;
const MAX_TRAILING_AMOUNT_LENGTH = 12;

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
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : firstLine;
}

/** True for an amount that would crowd out the title of its row. */
export function isLongAmount(amountText: string): boolean {
  return amountText.length > MAX_TRAILING_AMOUNT_LENGTH;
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

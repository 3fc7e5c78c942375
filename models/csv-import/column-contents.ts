import type {CsvField} from '../csv/columns';
import {convertToCents} from '../money';
import {isCurrencyToken, listTokenCurrencies} from './cells/currency-tokens';
import {isDateText} from './cells/date-cell';
import {findKind} from './cells/enum-cell';
import {parseIntervalWord} from './cells/interval-cell';
import {resolveNumber, splitNumberCell} from './cells/number-cell';
import {parseTimeCell} from './cells/time-cell';
import {getUnitKey} from './cells/unit-tokens';
import {isFieldUnit} from './field-kinds';
import {getMatchKey, hasCurrencySymbol, splitTokens} from './tokens';

const BERTH_NUMBER = /^\d{1,3}[a-z]?$/i;
// Below 25, with at most two decimals, so that 1.012 is not one.
const DURATION_DIGITS = /^(1?\d|2[0-4])([.,]\d\d?)?$/;

function holdsMostly<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): boolean {
  return items.filter(isMatch).length > items.length / 2;
}

export function holdsDates(cells: readonly string[]): boolean {
  return holdsMostly(cells, isDateText);
}

export function holdsTimes(cells: readonly string[]): boolean {
  return holdsMostly(
    cells,
    cell => !BERTH_NUMBER.test(cell) && parseTimeCell(cell) !== null,
  );
}

export function holdsKinds(cells: readonly string[]): boolean {
  return holdsMostly(cells, cell => findKind(cell) !== undefined);
}

/** Codes must be upper-case here, because "Bob" and "Ron" are more likely crew. */
export function holdsCurrencies(cells: readonly string[]): boolean {
  return holdsMostly(
    cells,
    cell =>
      (/^[A-Z]{3}$/.test(cell) || hasCurrencySymbol(cell)) &&
      listTokenCurrencies(getMatchKey(cell)).length > 0,
  );
}

/** Returns null unless `text` is one number, with at most a currency beside it. */
function parseAmountText(text: string): number | null {
  const cell = splitNumberCell(text);
  if (cell === null || !splitTokens(cell.affixText).every(isCurrencyToken)) {
    return null;
  }
  // An amount has no third decimal, so the separator of 1.250 groups thousands.
  return resolveNumber(cell, cell.digits.includes('.') ? ',' : '.');
}

export function isAmountText(text: string): boolean {
  return parseAmountText(text) !== null;
}

export function holdsAmounts(cells: readonly string[]): boolean {
  return holdsMostly(cells, isAmountText);
}

/** Whether each row's amount adds to its neighbour's total. The newest row can be first or last. */
export function holdsRunningTotals(
  totalCells: readonly string[],
  amountCells: readonly string[],
): boolean {
  const getCents = (cell: string = ''): number =>
    convertToCents(parseAmountText(cell) ?? 0);
  return holdsMostly([...totalCells.keys()].slice(1), index => {
    const difference =
      getCents(totalCells[index]) - getCents(totalCells[index - 1]);
    return (
      difference === getCents(amountCells[index]) ||
      -difference === getCents(amountCells[index - 1])
    );
  });
}

/** Hours that stay within a day, and both rise and fall, are not read from a meter. */
export function holdsDurations(cells: readonly string[]): boolean {
  const digitTexts = cells.flatMap(cell => splitNumberCell(cell)?.digits ?? []);
  const hours = digitTexts.map(digits => Number(digits.replace(',', '.')));
  const differences = hours.map(
    (value, index) => value - (hours[index - 1] ?? value),
  );
  return (
    holdsMostly(digitTexts, digits => DURATION_DIGITS.test(digits)) &&
    differences.some(difference => difference > 0) &&
    differences.some(difference => difference < 0)
  );
}

/** Whether the cells name a unit of `field`, as "2 years" and "Annually" do for `repeatMonths`. */
export function holdsIntervals(
  cells: readonly string[],
  field: CsvField,
): boolean {
  return holdsMostly(
    cells,
    cell =>
      isFieldUnit(field, getUnitKey(splitNumberCell(cell)?.affixText ?? '')) ||
      (field === 'repeatMonths' && parseIntervalWord(cell) !== null),
  );
}

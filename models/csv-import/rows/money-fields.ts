import type {CsvField} from '../../csv/columns';
import {isAmbiguousNumber} from '../../csv/decimal-mark';
import {convertToCents, MAX_AMOUNT} from '../../money';
import {listTokenCurrencies} from '../cells/currency-tokens';
import {CsvRowError} from '../import-errors';
import {splitTokens} from '../tokens';
import {checkRange, readNumber, type CellNumber} from './quantity-fields';
import {
  addAdjustment,
  findColumn,
  getValueText,
  type RowContext,
} from './row-context';
import type {Column} from './table-context';

export function readMoney(
  row: RowContext,
  field: CsvField,
): {cents: number | null; currency: string} {
  const column = findColumn(row, field);
  const amount = readNumber(row, column);
  const currency = readCurrency(row, column, amount?.affixText ?? '');
  if (amount === null) {
    return {
      cents: null,
      currency: currency ?? row.table.options.defaultCurrency,
    };
  }
  if (currency === null) {
    throw new CsvRowError('ambiguousCurrency', column);
  }
  return {cents: readCents(row, amount), currency};
}

function readCents(
  row: RowContext,
  {value, digits, column}: CellNumber,
): number {
  if (value < 0) {
    row.table.ambiguities.hasNegativeAmounts = true;
  }
  const amount = row.table.options.negatesAmounts ? 0 - value : value;
  if (amount < 0) {
    throw new CsvRowError('negativeAmount', column);
  }
  checkRange(amount, MAX_AMOUNT, column);
  const cents = convertToCents(amount);
  if (cents / 100 !== amount) {
    // Rounding 1.234 would hide that its mark may group thousands.
    if (isAmbiguousNumber(digits)) {
      throw new CsvRowError('tooManyDecimals', column);
    }
    addAdjustment(row, 'amountRounded');
  }
  return cents;
}

/**
 * Reads the currency that the amount's cell, or else its header, and the currency
 * column agree on. Returns null for a shared symbol that the user has to settle.
 */
function readCurrency(
  row: RowContext,
  amountColumn: Column | undefined,
  affixText: string,
): string | null {
  const {options, ambiguities} = row.table;
  const currencyColumn = findColumn(row, 'currency');
  const cellTokens = splitTokens(affixText);
  const amountTokens =
    cellTokens.length > 0 ? cellTokens : (amountColumn?.currencyTokens ?? []);
  const columnTokens = splitTokens(getValueText(row, currencyColumn));
  const symbol = amountTokens[0] ?? columnTokens[0];
  if (symbol === undefined) {
    return options.defaultCurrency;
  }

  const candidates = [
    ...amountTokens.map(token => requireCurrencies(token, amountColumn)),
    ...columnTokens.map(token => requireCurrencies(token, currencyColumn)),
  ].reduce((sharedCodes, codes) =>
    sharedCodes.filter(code => codes.includes(code)),
  );
  const [firstCandidate] = candidates;
  if (firstCandidate === undefined) {
    throw new CsvRowError('conflictingCurrency', amountColumn);
  }
  if (candidates.length === 1) {
    return firstCandidate;
  }

  const preferredCurrency =
    options.currencyBySymbol?.get(symbol) ?? options.defaultCurrency;
  const currency = candidates.includes(preferredCurrency)
    ? preferredCurrency
    : null;
  ambiguities.currencyBySymbol.set(symbol, {candidates, currency});
  return currency;
}

function requireCurrencies(
  token: string,
  column: Column | undefined,
): readonly string[] {
  const codes = listTokenCurrencies(token);
  if (codes.length === 0) {
    throw new CsvRowError('unknownCurrency', column);
  }
  return codes;
}

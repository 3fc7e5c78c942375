import {isCurrencyToken, listTokenCurrencies} from './cells/currency-tokens';
import {UNITS_BY_FIELD} from './field-kinds';
import type {CsvRow} from './split-rows';
import {getMatchKey, splitTokens} from './tokens';

const TITLE_CURRENCY = /(?:\b[ie]n |\()([A-Z]{3}\b|[A-Z]{0,2}[$€£¥])/;

function isUnitText(text: string): boolean {
  const key = getMatchKey(text);
  return (
    listTokenCurrencies(key).length > 0 ||
    Object.values(UNITS_BY_FIELD).some(units => units.has(key))
  );
}

/** Whether a row below the header gives the columns' units, as in `,,gal,USD`. */
export function isUnitsRow({cells}: CsvRow): boolean {
  return (
    cells.some(isUnitText) &&
    cells.every(cell => /^(-?|[([].*[)\]])$/.test(cell) || isUnitText(cell))
  );
}

export function appendUnits(
  headers: readonly string[],
  unitsRow: CsvRow,
): string[] {
  return headers.map((header, index) => {
    const unitText = unitsRow.cells[index] ?? '';
    const isNewUnit =
      isUnitText(unitText) &&
      !splitTokens(header).includes(getMatchKey(unitText));
    return isNewUnit ? `${header} ${unitText}` : header;
  });
}

/** Returns the currency token of a title such as "Costs in USD" or "Costs (€)". */
export function listTitleCurrencyTokens(
  titleRows: readonly CsvRow[],
): string[] {
  const title = titleRows.flatMap(row => row.cells).join(' ');
  return [getMatchKey(TITLE_CURRENCY.exec(title)?.[1] ?? '')].filter(
    isCurrencyToken,
  );
}

import {listAliases, type Aliases} from '../csv/aliases';
import {normalizeSearchText} from '../search';

const CURRENCY_SYMBOLS = '$¢-¥฿\u20a0-\u20bf';
const CURRENCY_SYMBOL = new RegExp(`[${CURRENCY_SYMBOLS}]`);
const TOKEN = new RegExp(
  [
    '\\b[a-z]{1,3}\\$',
    CURRENCY_SYMBOL.source,
    '\\d+',
    `[^\\s\\d${CURRENCY_SYMBOLS}()（）[\\]_.,:;'"*#/-]+`,
  ].join('|'),
  'g',
);

/** Splits text into words, numbers and currency symbols, without case, accents or punctuation. */
export function splitTokens(text: string): string[] {
  return text === '' ? [] : (normalizeSearchText(text).match(TOKEN) ?? []);
}

export function hasCurrencySymbol(text: string): boolean {
  return CURRENCY_SYMBOL.test(text);
}

/** Returns one key for "Fuel consumed", "FuelConsumed" and "FUEL_CONSUMED". */
export function getMatchKey(text: string): string {
  return splitTokens(text).join('');
}

/** Creates a function that returns the value of which a text is an alias. */
export function createAliasLookup<Value extends string>(
  aliasesByValue: Record<Value, Aliases>,
): (text: string) => Value | undefined {
  const values = Object.keys(aliasesByValue) as Value[];
  let valueByKey: Map<string, Value> | undefined;
  return text => {
    // Built on first use, because this module loads at launch.
    valueByKey ??= new Map(
      values.flatMap(value =>
        listAliases(aliasesByValue[value]).map(alias => [
          getMatchKey(alias),
          value,
        ]),
      ),
    );
    return valueByKey.get(getMatchKey(text));
  };
}

/** Creates a set from tokens separated by white space. */
export function createTokenSet(tokens: string): ReadonlySet<string> {
  return new Set(tokens.trim().split(/\s+/));
}

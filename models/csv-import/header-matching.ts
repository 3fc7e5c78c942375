import {groupByKey} from '../collections';
import {listAliases} from '../csv/aliases';
import type {CsvField} from '../csv/columns';
import {HEADER_ALIASES, type HeaderName} from '../csv/header-aliases';
import {isCurrencyToken} from './cells/currency-tokens';
import {findEngineSide} from './engine-names';
import {AMOUNT_FIELDS, DATE_FIELDS, UNITS_BY_FIELD} from './field-kinds';
import {createTokenSet, getMatchKey, splitTokens} from './tokens';

interface AliasEntry {
  key: string;
  headerName: HeaderName;
  /** Lower for a better match. */
  rank: number;
}

export interface HeaderMatch extends AliasEntry {
  /** The header's tokens beside the alias: `gal` in "Fuel (gal)". */
  qualifier: string[];
}

const MAX_HEADER_LENGTH = 80;
const PREPOSITIONS = createTokenSet('in en');
const TAX_INCLUDED_WORDS = createTokenSet(
  'incl inc inkl con gross brutto vat tax mwst iva ttc btw',
);
// A trip stores the reading at its end, so "Engine hours start" is not matched.
const READING_QUALIFIERS = createTokenSet('1 2 3 4 end ende fin fine eind');
const DATE_PATTERN_TOKEN = /^([dtjg]{1,2}|m{1,3}|[yja]{2,4})$/;

let entriesByKey: ReadonlyMap<string, AliasEntry[]> | undefined;

function listAliasEntries(tokens: readonly string[]): AliasEntry[] {
  // Built on first use, because this module loads at launch.
  entriesByKey ??= groupByKey(
    (Object.keys(HEADER_ALIASES) as HeaderName[]).flatMap(headerName =>
      listAliases(HEADER_ALIASES[headerName]).map((alias, rank) => ({
        key: getMatchKey(alias),
        headerName,
        rank,
      })),
    ),
    entry => entry.key,
  );
  return entriesByKey.get(tokens.join('')) ?? [];
}

/** Lists the aliases with which `header` starts or ends. */
export function listHeaderMatches(header: string): HeaderMatch[] {
  const tokens = header.length > MAX_HEADER_LENGTH ? [] : splitTokens(header);
  return tokens.flatMap((_, index) => {
    const head = tokens.slice(0, index + 1);
    const tail = tokens.slice(index + 1);
    return [
      ...listAliasEntries(head).map(entry => ({...entry, qualifier: tail})),
      ...listAliasEntries(tail).map(entry => ({...entry, qualifier: head})),
    ];
  });
}

/** Whether `text` is an alias, apart from a currency or anything in brackets. */
export function isKnownHeader(text: string): boolean {
  const [name = ''] = text.slice(0, MAX_HEADER_LENGTH).split(/[([]/);
  const tokens = splitTokens(name).filter(token => !isCurrencyToken(token));
  return listAliasEntries(tokens).length > 0;
}

/** Whether a qualifier keeps a header's meaning: "Fuel (gal)" does, and "Fuel (L/h)" does not. */
export function acceptsQualifier(
  field: CsvField,
  qualifier: readonly string[],
): boolean {
  if (qualifier.length === 0) {
    return true;
  }
  const tokens = qualifier.filter(token => !PREPOSITIONS.has(token));
  const units = UNITS_BY_FIELD[field];
  if (tokens.length === 0) {
    return false;
  }
  if (AMOUNT_FIELDS.includes(field)) {
    return tokens.every(
      token => isCurrencyToken(token) || TAX_INCLUDED_WORDS.has(token),
    );
  }
  if (DATE_FIELDS.includes(field)) {
    return tokens.every(
      token => DATE_PATTERN_TOKEN.test(token) || token === 'time',
    );
  }
  if (field === 'engine' || field === 'engineHours') {
    return tokens.every(
      token =>
        READING_QUALIFIERS.has(token) ||
        units?.has(token) ||
        (units && findEngineSide(token)),
    );
  }
  return units?.has(tokens.join('')) ?? false;
}

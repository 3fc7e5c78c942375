import {groupByKey} from '../collections';
import {listAliases} from '../csv/aliases';
import type {CsvField} from '../csv/columns';
import {HEADER_ALIASES, type HeaderName} from '../csv/header-aliases';
import {isCurrencyToken} from './cells/currency-tokens';
import {acceptsQualifier} from './header-qualifiers';
import {createTokenSet, splitTokens} from './tokens';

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
const CONNECTIVES = createTokenSet('of the de del la d des du di della van');

let entriesByKey: ReadonlyMap<string, AliasEntry[]> | undefined;

/** Returns the same tokens for "Puerto de salida" and "Puerto salida". */
function splitHeader(header: string): string[] {
  return splitTokens(header.replace(/[¿?]/g, '')).filter(
    (token, index, tokens) =>
      index === 0 || index === tokens.length - 1 || !CONNECTIVES.has(token),
  );
}

function listAliasEntries(tokens: readonly string[]): AliasEntry[] {
  // Built on first use, because this module loads at launch.
  entriesByKey ??= groupByKey(
    (Object.keys(HEADER_ALIASES) as HeaderName[]).flatMap(headerName =>
      listAliases(HEADER_ALIASES[headerName]).map((alias, rank) => ({
        key: splitHeader(alias).join(''),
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
  const tokens = header.length > MAX_HEADER_LENGTH ? [] : splitHeader(header);
  return tokens.flatMap((_, index) => {
    const head = tokens.slice(0, index + 1);
    const tail = tokens.slice(index + 1);
    return [...listAliasMatches(head, tail), ...listAliasMatches(tail, head)];
  });
}

/** A synonym, as in "Notes / comments", is no qualifier. */
function listAliasMatches(
  aliasTokens: readonly string[],
  otherTokens: string[],
): HeaderMatch[] {
  const otherNames = listAliasEntries(otherTokens).map(
    entry => entry.headerName,
  );
  return listAliasEntries(aliasTokens).map(entry => ({
    ...entry,
    qualifier: otherNames.includes(entry.headerName) ? [] : otherTokens,
  }));
}

/** Lists the indexes of the aliases of `headerName`, with at most a qualifier that `field` accepts. */
export function listMatchingColumns(
  headers: readonly string[],
  headerName: HeaderName,
  field: CsvField,
): number[] {
  const isMatch = (match: HeaderMatch): boolean =>
    match.headerName === headerName && acceptsQualifier(field, match.qualifier);
  return headers.flatMap((header, index) =>
    listHeaderMatches(header).some(isMatch) ? [index] : [],
  );
}

/** Whether `text` is an alias, apart from a currency, a word such as "service", or anything in brackets. */
export function isKnownHeader(text: string): boolean {
  const [name = ''] = text.split(/[([]/, 1);
  return listHeaderMatches(name).some(
    ({key, qualifier}) =>
      !isCurrencyToken(key) &&
      (acceptsQualifier('amount', qualifier) ||
        acceptsQualifier('title', qualifier)),
  );
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Unicode normalization does not decompose these letters.
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  '’': "'",
};

/** Removes case and accents, so that "sonderborg" matches "Sønderborg". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[æøœßł’]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** A longer word usually leaves fewer items for the next to scan. */
function listWordsLongestFirst(query: string): string[] {
  const words: string[] = normalizeSearchText(query).match(/\S+/g) ?? [];
  return words.sort((first, second) => second.length - first.length);
}

/** Text that an item only refers to, such as its boat's name or its translated category. */
export interface SearchLabel<Item> {
  getKey: (item: Item) => string | null;
  /** Texts normalized with `normalizeSearchText`. */
  textByKey: ReadonlyMap<string, string>;
}

export type SearchFilter<Item> = (
  items: readonly Item[],
  query: string,
  labels?: readonly SearchLabel<Item>[],
) => readonly Item[];

type Matcher<Item> = (item: Item) => boolean;

/** Extends `isMatch` to the items whose label contains `word`. */
function addLabelMatches<Item>(
  isMatch: Matcher<Item>,
  {getKey, textByKey}: SearchLabel<Item>,
  word: string,
): Matcher<Item> {
  const matchingKeys = new Set<string | null>();
  textByKey.forEach((text, key) => {
    if (text.includes(word)) {
      matchingKeys.add(key);
    }
  });
  return matchingKeys.size === 0
    ? isMatch
    : item => matchingKeys.has(getKey(item)) || isMatch(item);
}

/**
 * Creates a filter that keeps the items containing every word of a query.
 * Each item's text is cached by reference, so create the filter at module level.
 */
export function createSearchFilter<Item extends object>(
  getTexts: (item: Item) => (string | null | undefined)[],
): SearchFilter<Item> {
  const textByItem = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let text = textByItem.get(item);
    if (text === undefined) {
      text = normalizeSearchText(getTexts(item).join('\n'));
      textByItem.set(item, text);
    }
    return text;
  }

  return (items, query, labels = []) => {
    let matches = items;
    for (const word of listWordsLongestFirst(query)) {
      let isMatch: Matcher<Item> = item => getSearchText(item).includes(word);
      for (const label of labels) {
        isMatch = addLabelMatches(isMatch, label, word);
      }
      matches = matches.filter(isMatch);
    }
    return matches;
  };
}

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
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[æøœßł’]/g, letter => BASE_LETTERS[letter] ?? letter);
}

export type SearchFilter<Item> = (
  items: readonly Item[],
  query: string,
  /** Returns normalized text that is not part of the item, such as its translated category. */
  getLabelText?: (item: Item) => string,
) => readonly Item[];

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

  return (items, query, getLabelText) => {
    let matches = items;
    for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
      matches = matches.filter(
        item =>
          getSearchText(item).includes(word) ||
          getLabelText?.(item).includes(word),
      );
    }
    return matches;
  };
}

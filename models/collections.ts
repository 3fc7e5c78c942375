/** Groups keep the order of `items`, and keys the order of their first item. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

// Above this count, one sort is faster than shifting the array for each item.
const MAX_SPLICE_COUNT = 500;

/** Returns `sortedItems` with `newItems` added in order. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
  compare: (first: Item, second: Item) => number,
): Item[] {
  if (newItems.length > MAX_SPLICE_COUNT) {
    return sortedItems.concat(newItems).sort(compare);
  }
  const items = sortedItems.slice();
  for (const newItem of newItems) {
    items.splice(findInsertionIndex(items, newItem, compare), 0, newItem);
  }
  return items;
}

function findInsertionIndex<Item>(
  sortedItems: readonly Item[],
  item: Item,
  compare: (first: Item, second: Item) => number,
): number {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compare(sortedItems[middleIndex] as Item, item) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Orders by code unit, which sorts ISO dates and IDs. Use a collator for names. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

const nameCollator = new Intl.Collator(undefined, {numeric: true});

/** Orders as people do: ignoring case, and "Boat 2" before "Boat 10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Removes `item` when it is present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(candidate => candidate !== item)
    : [...items, item];
}

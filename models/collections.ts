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

/** Merges `newItems` into `items`. Both are sorted by `compare`, which is called about log2(items.length) times for each new item. */
export function mergeSorted<Item>(
  items: readonly Item[],
  newItems: readonly Item[],
  compare: (first: Item, second: Item) => number,
): Item[] {
  const parts: Item[][] = [];
  let startIndex = 0;
  for (const newItem of newItems) {
    const endIndex = findInsertionIndex(items, newItem, compare);
    parts.push(items.slice(startIndex, endIndex), [newItem]);
    startIndex = endIndex;
  }
  return parts.flat().concat(items.slice(startIndex));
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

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

/** Merges two arrays that are each sorted by `compare`. */
export function mergeSorted<Item extends object>(
  firstItems: readonly Item[],
  secondItems: readonly Item[],
  compare: (first: Item, second: Item) => number,
): Item[] {
  const mergedItems: Item[] = [];
  let secondIndex = 0;
  for (const firstItem of firstItems) {
    let secondItem = secondItems[secondIndex];
    while (secondItem && compare(secondItem, firstItem) < 0) {
      mergedItems.push(secondItem);
      secondIndex += 1;
      secondItem = secondItems[secondIndex];
    }
    mergedItems.push(firstItem);
  }
  return mergedItems.concat(secondItems.slice(secondIndex));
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

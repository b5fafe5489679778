/** Groups `items` by key, preserving order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a stably sorted copy, ascending by code unit or by number. Hermes has no `toSorted`. */
export function sortBy<Item>(items: Iterable<Item>, getKey: (item: Item) => string | number) {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key < right.key ? -1 : left.key > right.key ? 1 : 0))
    .map(({ item }) => item);
}

export const splitIntoChunks = <Item>(items: readonly Item[], chunkSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Returns a copy of `items` without `item` if it is present, and with it appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

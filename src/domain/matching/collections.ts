export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** Every item that shares the lowest measure. */
export function lowestBy<Item>(items: readonly Item[], measure: (item: Item) => number): Item[] {
  if (items.length < 2) return [...items];
  const measures = items.map(measure);
  const lowest = measures.reduce((a, b) => Math.min(a, b));
  return items.filter((_, index) => measures[index] === lowest);
}

/** By code unit, which is 가나다 order. `localeCompare` can stall on Hermes. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

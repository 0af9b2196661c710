/** Stands in for `Map.groupBy`, which Hermes lacks. Groups keep the order of their first items. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const mapValues = <Key extends string, From, To>(
  record: Record<Key, From>,
  convert: (value: From) => To,
) =>
  Object.fromEntries(Object.entries<From>(record).map(([key, value]) => [key, convert(value)])) as Record<
    Key,
    To
  >;

/** From one to `last`. */
export const countUpTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

export const unique = <Item>(items: Iterable<Item>): Item[] => [...new Set(items)];

/** The first item of each key. */
export const uniqueBy = <Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown): Item[] =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

/** The first item with the lowest score. */
export function minBy<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined {
  let best: Item | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score < lowest) {
      best = item;
      lowest = score;
    }
  }
  return best;
}

/** A sorted copy, lowest first. Each key is worked out once, and equal keys keep their order. */
export const sortBy = <Item>(items: readonly Item[], keyOf: (item: Item) => number | string): Item[] =>
  items
    .map((item, index) => ({ item, index, key: keyOf(item) }))
    .sort((a, b) => (a.key === b.key ? a.index - b.index : a.key < b.key ? -1 : 1))
    .map(({ item }) => item);

interface Identified {
  readonly id: string;
}

export const idsOf = (records: readonly Identified[]): Set<string> => new Set(records.map(({ id }) => id));

export const byId = <Item extends Identified>(records: readonly Item[]): Map<string, Item> =>
  new Map(records.map((record) => [record.id, record]));

/** Replaces the records that are there, in place, and appends the rest. */
export const upsert = <Item extends Identified>(
  records: readonly Item[],
  changed: readonly Item[],
): readonly Item[] => (changed.length ? [...byId([...records, ...changed]).values()] : records);

/** Returns the very same list when nothing matches, so that an untouched collection is not written again. */
export const without = <Item>(items: readonly Item[], matches: (item: Item) => boolean): readonly Item[] =>
  items.some(matches) ? items.filter((item) => !matches(item)) : items;

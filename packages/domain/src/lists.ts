/** Like `Map.groupBy`, which Node 20 lacks. Groups keep the order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The whole numbers from 1 to `last`. */
export function countTo(last: number): number[] {
  const numbers = [];
  for (let number = 1; number <= last; number += 1) numbers.push(number);
  return numbers;
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return countTo(Math.ceil(items.length / size)).map(number =>
    items.slice((number - 1) * size, number * size),
  );
}

/** The first of the items that measure most. */
export function maxBy<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  for (const item of items) {
    if (best === undefined || measure(item) > measure(best)) best = item;
  }
  return best;
}

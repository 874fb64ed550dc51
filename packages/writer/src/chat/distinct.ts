/** Without the items that equal an earlier one. */
export function distinct<Item>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}

import { getOrCreateValue } from './memoize';

/** Maps each key to the items for which `getKeys` returns it, in the order of `items`. */
export function groupByKeys<Item>(
  items: Item[],
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(getKeys(item))) {
      getOrCreateValue(itemsByKey, key, () => []).push(item);
    }
  }
  return itemsByKey;
}

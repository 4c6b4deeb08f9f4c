/** Stands in for `Map.groupBy`, which Hermes lacks. */
export function groupByKey(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}

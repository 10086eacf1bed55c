/** Groups items in their original order. Hermes has no Map.groupBy. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns whether changes would alter original. Values must be JSON-serializable. */
export function hasEffectiveChanges<Values extends object>(
  original: Values,
  changes: Partial<Values>,
): boolean {
  return JSON.stringify({ ...original, ...changes }) !== JSON.stringify(original);
}

/** Returns a function that calls createValue once for each key. */
export function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? createValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

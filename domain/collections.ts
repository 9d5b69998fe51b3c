/** Equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupByKey<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

export function removeDuplicates<Value>(values: Iterable<Value>): Value[] {
  return [...new Set(values)];
}

export function findByKey<Item extends { key: string }>(
  items: readonly Item[] | undefined,
  key: string | null | undefined
): Item | undefined {
  return items?.find((item) => item.key === key);
}

/** Replaces the element that has the key of `newItem`, or appends `newItem`. */
export function upsertByKey<Item extends { key: string }>(
  items: readonly Item[],
  newItem: Item
): Item[] {
  return findByKey(items, newItem.key)
    ? items.map((item) => (item.key === newItem.key ? newItem : item))
    : [...items, newItem];
}

export function removeByKey<Item extends { key: string }>(
  items: readonly Item[],
  key: string
): Item[] {
  return items.filter((item) => item.key !== key);
}

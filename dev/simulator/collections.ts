/** Returns `items[index]`, or throws if there is no item at `index`. */
export function getItem<Item>(items: ArrayLike<Item | undefined>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

export function getLastItem<Item>(items: Item[]): Item {
  return getItem(items, items.length - 1);
}

/** Returns the value for `key`, inserting the result of `createValue` if there is none. */
export function getOrInsert<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}

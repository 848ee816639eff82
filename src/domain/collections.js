/** Returns the value of `key`, which `createValue` supplies on first use. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

export function listUnique(values) {
  return [...new Set(values)];
}

/** Orders by code unit, so that the result is the same on every engine and in every locale. */
export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

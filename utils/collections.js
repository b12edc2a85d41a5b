/** Returns a Map from `getKey(element)` to the elements with that key, in their original order. */
export function groupBy(elements, getKey) {
  const groups = new Map();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

/** Returns a Map from `id` to the last of `records` with that id. */
export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Compares by code unit, so that the order is the same in every locale. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Caches `compute(...keyParts)` for the `maxEntryCount` most recently added argument lists. */
export function memoizeRecent(maxEntryCount, compute) {
  const results = new Map();
  return (...keyParts) => {
    const key = JSON.stringify(keyParts);
    if (!results.has(key)) {
      if (results.size >= maxEntryCount) results.delete(results.keys().next().value);
      results.set(key, compute(...keyParts));
    }
    return results.get(key);
  };
}

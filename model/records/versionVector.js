// A version vector maps a device's counter key to the number of edits it made to one record.

/** Returns whether `vector` has seen every edit that `other` has. */
export function coversVector(vector, other) {
  return Object.keys(other).every((key) => (vector[key] ?? 0) >= other[key]);
}

/** Returns whether `vector` has seen every edit that `other` has, and at least one more. */
export function dominatesVector(vector, other) {
  return coversVector(vector, other) && !coversVector(other, vector);
}

export function joinVectors(vectors) {
  const joined = {};
  for (const [key, count] of vectors.flatMap((vector) => Object.entries(vector))) {
    joined[key] = Math.max(joined[key] ?? 0, count);
  }
  return joined;
}

/** Returns a canonical string for `vector`, equal on every device. */
export function formatVector(vector) {
  return Object.keys(vector)
    .sort()
    .map((key) => `${key}:${vector[key]}`)
    .join(',');
}

/** Splits `entries` wherever a gap runs across all of them. `start` and `length` name the axis. */
function splitAtGaps(entries, start, length) {
  const groups = [];
  let end = -Infinity;
  for (const entry of [...entries].sort((first, second) => first.bounds[start] - second.bounds[start])) {
    if (entry.bounds[start] >= end) groups.push([]);
    groups.at(-1).push(entry);
    end = Math.max(end, entry.bounds[start] + entry.bounds[length]);
  }
  return groups;
}

/** Sorts `entries` by their `bounds` with a recursive XY cut: rows from the top, then columns from the left. */
export function sortByReadingOrder(entries) {
  const rows = splitAtGaps(entries, 'y', 'h');
  return rows.flatMap((row) => {
    const columns = splitAtGaps(row, 'x', 'w');
    return columns.length > 1 ? columns.flatMap(sortByReadingOrder) : row;
  });
}

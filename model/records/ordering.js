import { compareStrings } from '../../utils/collections';

/** Compares by `order`, then by `id`, so that every device shows the same sequence. */
export function compareByOrder(first, second) {
  return (first.order ?? 0) - (second.order ?? 0) || compareStrings(first.id, second.id);
}

/** Returns an `order` that follows every one of `records`. */
export function getNextOrder(records) {
  return records.reduce((nextOrder, record) => Math.max(nextOrder, record.order + 1), 0);
}

import { compareStrings } from '../../utils/collections';

/** Compares by `order`, then by `id`, so that every device shows the same sequence. */
export function compareByOrder(first, second) {
  return (first.order ?? 0) - (second.order ?? 0) || compareStrings(first.id, second.id);
}

/** Returns an `order` that follows every one of `records`. */
export function getNextOrder(records) {
  return records.reduce((nextOrder, record) => Math.max(nextOrder, record.order + 1), 0);
}

/**
 * Returns the change that moves `records[fromIndex]` to `toIndex`; `records` must be sorted by order.
 * Only the moved record changes, unless no number lies between its new neighbors.
 */
export function createReorderChange(records, fromIndex, toIndex) {
  if (fromIndex === toIndex) return { upserts: [] };
  const movedRecord = records[fromIndex];
  const otherRecords = records.filter((record) => record !== movedRecord);
  const lowerOrder = otherRecords[toIndex - 1]?.order ?? otherRecords[0].order - 2;
  const upperOrder = otherRecords[toIndex]?.order ?? lowerOrder + 2;
  const order = (lowerOrder + upperOrder) / 2;
  if (lowerOrder < order && order < upperOrder) return { upserts: [{ ...movedRecord, order }] };

  const sequence = [...otherRecords.slice(0, toIndex), movedRecord, ...otherRecords.slice(toIndex)];
  return { upserts: sequence.map((record, index) => ({ ...record, order: index })) };
}

/** Returns the change that adds the new `record` at `index` of `records`, which must be sorted by order. */
export function createInsertChange(records, record, index) {
  if (index === records.length) return { upserts: [{ ...record, order: getNextOrder(records) }] };
  return createReorderChange([...records, record], records.length, index);
}

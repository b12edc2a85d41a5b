import { createId } from '../../utils/createId';
import { getContent } from '../records/revisions';

/** Returns the JSON `value` with every string and object key that is a key of `copyIds` replaced. */
export function remapIds(value, copyIds) {
  if (Array.isArray(value)) return value.map((element) => remapIds(element, copyIds));
  if (value === null || typeof value !== 'object') return copyIds.get(value) ?? value;
  return Object.fromEntries(remapIds(Object.entries(value), copyIds));
}

/**
 * Returns copies of `records` under new ids. An id of one of `records` follows its copy wherever it occurs,
 * so no record type needs code here. Media files are immutable, and the copies share them.
 */
export function copyRecords(records, createCopyId = () => createId()) {
  const copyIds = new Map(records.map((record) => [record.id, createCopyId(record.id)]));
  return records.map((record) => remapIds(getContent(record), copyIds));
}

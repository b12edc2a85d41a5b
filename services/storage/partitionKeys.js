// A partition is a group of records that loads independently. Its key is its directory.

export const LIBRARY_KEY = 'library';

export function getItemsKey(notebookId) {
  return `notebooks/${notebookId}/items`;
}

export function getInkDirectory(notebookId) {
  return `notebooks/${notebookId}/ink`;
}

export function getInkKey(notebookId, surfaceId) {
  return `${getInkDirectory(notebookId)}/${surfaceId}`;
}

export function getPartitionKey(record) {
  if (record.type === 'stroke') return getInkKey(record.notebookId, record.parentId);
  return record.notebookId ? getItemsKey(record.notebookId) : LIBRARY_KEY;
}

/** Orders partition keys from containers to contents: library, items, ink. */
export function compareKeyDepth(firstKey, secondKey) {
  return firstKey.split('/').length - secondKey.split('/').length;
}

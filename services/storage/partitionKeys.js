// A partition is a group of records that loads independently. Its key is its directory.

export const LIBRARY_KEY = 'library';
export const NOTEBOOKS_DIRECTORY = 'notebooks';

export function getItemsKey(notebookId) {
  return `${NOTEBOOKS_DIRECTORY}/${notebookId}/items`;
}

export function getInkDirectory(notebookId) {
  return `${NOTEBOOKS_DIRECTORY}/${notebookId}/ink`;
}

export function getInkKey(notebookId, surfaceId) {
  return `${getInkDirectory(notebookId)}/${surfaceId}`;
}

export function getPartitionKey(record) {
  if (record.type === 'stroke') return getInkKey(record.notebookId, record.parentId);
  return record.notebookId ? getItemsKey(record.notebookId) : LIBRARY_KEY;
}

/** Returns the id of the notebook that the partition `key` belongs to, or undefined for the library. */
export function getNotebookId(key) {
  return key.split('/')[1];
}

/** Orders partition keys from containers to contents: library, items, ink. */
export function compareKeyDepth(firstKey, secondKey) {
  return firstKey.split('/').length - secondKey.split('/').length;
}

/** Returns whether a notebook is permanently deleted, as opposed to live, trashed, recovered or unreadable. */
export function isNotebookPurged({ libraryPartition }, notebookId) {
  return libraryPartition.deletedContainers.has(notebookId) && !libraryPartition.records.has(notebookId);
}

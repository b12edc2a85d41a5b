/** Calls `callback(partitions)` while the items and all the ink of a notebook are loaded. */
export async function withNotebookPartitions(store, notebookId, callback) {
  return store.withPartitions(await store.listPartitionKeys(notebookId), callback);
}

/** Calls `callback(records)` with every live record inside the notebook, while its partitions are loaded. */
export async function withNotebookContents(store, notebookId, callback) {
  return store.withPartitions(await store.listPartitionKeys(notebookId), (partitions) =>
    callback(partitions.flatMap((partition) => [...partition.records.values()])),
  );
}

import { createRecordTable } from './createRecordTable';
import { openPartitionFiles } from './openPartitionFiles';

/** Loads the partition `key` into a record table. */
export async function openPartition(fileStore, key, recoveredIds) {
  const table = createRecordTable(recoveredIds);
  const files = await openPartitionFiles(fileStore, key, (revisions) =>
    revisions.forEach(table.mergeRevision),
  );
  table.updateCopyOffsets().forEach(table.resolveRecord);

  return {
    ...table,
    key,
    files,
    /** If true, records may be missing, so nothing may be removed on the ground that it is unreferenced. */
    isDamaged: files.damagedPaths.length > 0,
  };
}

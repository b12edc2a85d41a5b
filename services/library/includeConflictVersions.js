/** Returns `records` with their losing versions in `partition`, which would outlive a deletion of the winner. */
export function includeConflictVersions(partition, records) {
  return records.flatMap((record) => partition.conflicts.get(record.id)?.records ?? record);
}

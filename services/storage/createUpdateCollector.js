/** Collects how the shown records change while partitions are modified, for one `StoreEvent`. */
export function createUpdateCollector() {
  const updatesById = new Map();
  let affectsConflicts = false;

  return {
    /** Calls `modify()`, which changes the record `id` of `partition`, and returns its result. */
    trackRecord(partition, id, modify) {
      affectsConflicts ||= partition.conflicts.has(id);
      for (const record of partition.listShownRecords(id)) {
        const { previous } = updatesById.get(record.id) ?? { previous: record };
        updatesById.set(record.id, { previous, current: undefined });
      }
      const result = modify();
      affectsConflicts ||= partition.conflicts.has(id);
      for (const current of partition.listShownRecords(id)) {
        updatesById.set(current.id, { previous: updatesById.get(current.id)?.previous, current });
      }
      return result;
    },

    getResult: () => ({
      updates: [...updatesById.values()].filter(({ previous, current }) => previous !== current),
      affectsConflicts,
    }),
  };
}

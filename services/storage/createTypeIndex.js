import { compareByOrder } from '../../model/records/ordering';

/**
 * Lists the records of `partition` by type, in `order`, leaving out those that `isVisible` rejects.
 * A list keeps its identity until `invalidate` is called, as `useSyncExternalStore` requires.
 */
export function createTypeIndex(partition, isVisible = () => true) {
  const recordsByType = new Map();
  return {
    getRecords(type) {
      if (!recordsByType.has(type)) {
        const records = [...partition.records.values()].filter(
          (record) => record.type === type && isVisible(record),
        );
        recordsByType.set(type, records.sort(compareByOrder));
      }
      return recordsByType.get(type);
    },
    invalidate: () => recordsByType.clear(),
  };
}

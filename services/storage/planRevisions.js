import { parseRecord } from '../../model/records/recordTypes';
import { getSourceId } from '../../model/records/resolveSiblings';
import { createChangeRevisions } from '../../model/records/revisions';
import { groupBy } from '../../utils/collections';

function hasVersion({ partition, sourceId, record }) {
  const versions = partition.conflicts.get(sourceId)?.records;
  return versions ? versions.some(({ id }) => id === record.id) : partition.records.has(record.id);
}

/** Each tombstone of a purge gets the vector of the notebook's, which shows what edits of it the purge had seen. */
function markAsPurged(tombstones) {
  const purgeVector = tombstones.find(({ type }) => type === 'notebook').versionVector;
  return tombstones.map((tombstone) => ({ ...tombstone, purgeVector }));
}

/** Validates `change` and returns its revisions. The last operation on an id counts, and deletions come last. */
export function planRevisions(
  { upserts = [], deletions = [], baseVector, isPurge },
  getPartitionOf,
  getAuthor,
) {
  function createOperation(record, isDeletion) {
    const content = isDeletion ? record : parseRecord(record);
    const partition = getPartitionOf(content);
    const sourceId = getSourceId(partition.records.get(record.id) ?? record);
    return { record: content, isDeletion, partition, sourceId };
  }

  const operations = [
    ...upserts.map((record) => createOperation(record, false)),
    ...deletions.map((record) => createOperation(record, true)).filter(hasVersion),
  ];
  const lastOperations = new Map(operations.map((operation) => [operation.record.id, operation])).values();

  const revisions = [...groupBy(lastOperations, ({ sourceId }) => sourceId)].flatMap(([sourceId, group]) => {
    const recordChange = {
      upserts: group.filter(({ isDeletion }) => !isDeletion).map(({ record }) => record),
      deletions: group.filter(({ isDeletion }) => isDeletion).map(({ record }) => record),
      baseVector,
    };
    const [{ partition }] = group;
    return createChangeRevisions(recordChange, partition.getBaseRevisions(sourceId), getAuthor(partition));
  });
  return isPurge ? markAsPurged(revisions) : revisions;
}

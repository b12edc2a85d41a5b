import { mergeSibling } from '../../../model/records/siblings';
import { areConcurrentVectors } from '../../../model/records/versionVector';
import { groupBy } from '../../../utils/collections';
import { withNotebookPartitions } from '../../library/withNotebookPartitions';
import { getPartitionKey } from '../../storage/partitionKeys';

/** A revision that has seen the purge, such as one from a backup, does not overrule it. */
function overrulesPurge(notebookRevision, { purgeVector }) {
  const { isTombstone, deletedAt, versionVector } = notebookRevision;
  return !isTombstone && deletedAt === null && areConcurrentVectors(versionVector, purgeVector);
}

function isNewRevision(store, revision) {
  const siblings = store.findLoadedPartition(getPartitionKey(revision))?.getSiblings(revision.id) ?? [];
  return mergeSibling(siblings, revision) !== siblings;
}

/**
 * Call before merging `revisions`. If they purge a notebook that was restored without the purging device
 * knowing, its contents are saved again, as edits that the purge has not seen and so cannot delete.
 */
export async function keepRestoredContents(store, revisions) {
  const tombstones = revisions.filter(({ purgeVector }) => purgeVector);
  for (const [notebookId, group] of groupBy(
    tombstones,
    (tombstone) => tombstone.notebookId ?? tombstone.id,
  )) {
    const notebookSiblings = store.libraryPartition.getSiblings(notebookId);
    const overruledTombstones = group.filter((tombstone) =>
      notebookSiblings.some((sibling) => overrulesPurge(sibling, tombstone)),
    );
    if (overruledTombstones.length === 0) continue;
    await withNotebookPartitions(store, notebookId, (partitions) => {
      if (overruledTombstones.some((tombstone) => isNewRevision(store, tombstone)))
        partitions.forEach(store.repeatRecords);
    });
  }
}

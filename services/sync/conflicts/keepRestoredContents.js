// A notebook survives a purge through any edit that the purge had not seen, such as a restore from the Trash.
// That edit leaves the contents' version vectors alone, so the device that still has them saves them again.
import { coversVector } from '../../../model/records/versionVector';
import { getPartitionKey } from '../../storage/partitionKeys';

function listLiveSiblings(partition, id) {
  return partition.getSiblings(id).filter((sibling) => !sibling.isTombstone);
}

/** Resolves to the `tombstones` whose record has a live sibling that passes `predicate(sibling, tombstone)`. */
function filterByLiveSibling(store, tombstones, predicate = () => true) {
  return store.withPartitions(tombstones.map(getPartitionKey), () =>
    tombstones.filter((tombstone) => {
      const partition = store.findLoadedPartition(getPartitionKey(tombstone));
      return listLiveSiblings(partition, tombstone.id).some((sibling) => predicate(sibling, tombstone));
    }),
  );
}

/** Resolves to those of the incoming `revisions` that purge the live contents of a notebook that survives. */
export async function findOverruledTombstones(store, notebookId, revisions) {
  const tombstones = revisions.filter(({ purgeVector }) => purgeVector);
  const survivesPurges = listLiveSiblings(store.libraryPartition, notebookId).some(({ versionVector }) =>
    tombstones.every(({ purgeVector }) => !coversVector(purgeVector, versionVector)),
  );
  const contentTombstones = tombstones.filter(({ id }) => id !== notebookId);
  return survivesPurges ? filterByLiveSibling(store, contentTombstones) : [];
}

/** Saves again each record of which `tombstones` would delete a version. Call before merging them. */
export async function keepRestoredContents(store, tombstones) {
  const deletesSibling = (sibling, tombstone) => coversVector(tombstone.versionVector, sibling.versionVector);
  await store.repeatRecords(await filterByLiveSibling(store, tombstones, deletesSibling));
}

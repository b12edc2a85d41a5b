import { openPartitionFiles } from './openPartitionFiles';
import { findWinner, mergeSibling } from '../../model/records/siblings';

const NO_SIBLINGS = [];

/** Loads the partition `key` into memory: every record's siblings, and the live record they resolve to. */
export async function openPartition(fileStore, key) {
  const siblingsById = new Map();
  const records = new Map();

  /** Returns whether `revision` was new to the partition. */
  function mergeRevision(revision) {
    const previousSiblings = siblingsById.get(revision.id);
    const siblings = previousSiblings ? mergeSibling(previousSiblings, revision) : [revision];
    if (siblings === previousSiblings) return false;
    siblingsById.set(revision.id, siblings);
    const winner = findWinner(siblings);
    if (winner) records.set(revision.id, winner);
    else records.delete(revision.id);
    return true;
  }

  const files = await openPartitionFiles(fileStore, key, (revisions) => revisions.forEach(mergeRevision));

  return {
    key,
    files,
    /** Live records by id. Read-only for callers. */
    records,
    /** If true, records may be missing, so nothing may be removed on the ground that it is unreferenced. */
    isDamaged: files.damagedPaths.length > 0,
    mergeRevision,
    getSiblings: (id) => siblingsById.get(id) ?? NO_SIBLINGS,
    /** Returns every sibling of every record, tombstones included. */
    listRevisions: () => [...siblingsById.values()].flat(),
  };
}

// Derives the records that the app shows from one record's siblings. Nothing here is ever stored.
import { appendConflictLabel } from './conflictLabel';
import { getRecordType } from './recordTypes';
import { listVersions } from './versions';
import { moveBesideOriginal } from '../items/moveBesideOriginal';

/**
 * @typedef {object} Resolution
 * @property {object[]} records One per version, winner first. A "(conflict)" record has
 *   `conflict: {id, sourceId}`: its own id, and the id under which its revision is stored.
 * @property {object[]} revisions The live revision behind each of `records`.
 * @property {boolean} isRecovered The winner is shown although it was deleted on some device.
 */

function markAsConflict(revision, id) {
  return { ...appendConflictLabel(revision), id, conflict: { id, sourceId: revision.id } };
}

function createCopy({ id, revision }, copyIndex, copyOffsets) {
  const copy = markAsConflict(revision, id);
  // An edited copy was saved at the position where it was shown.
  const needsOffset = getRecordType(copy.type).parentField && revision.copyId !== id;
  return needsOffset ? moveBesideOriginal(copy, copyIndex, copyOffsets?.get(id)) : copy;
}

function recoverContainer({ isTombstone, purgeVector, ...revision }) {
  // A notebook is deleted from the Trash, where it would expire again at once.
  return revision.type === 'notebook' ? { ...revision, deletedAt: null } : revision;
}

/** Restoring a backup is meant to undo the purge of a notebook, even one that this device had not yet seen. */
function isConflictingDeletion(sibling, winner) {
  const isUndonePurge = sibling.purgeVector && winner.isRestored;
  return sibling.isTombstone && sibling.updatedAt >= winner.updatedAt && !isUndonePurge;
}

/**
 * Returns the `Resolution` of `siblings`, or null for a deleted record. With `hasLiveContents`, a deleted
 * container is recovered from its tombstone. `copyOffsets` comes from `planCopyOffsets`.
 */
export function resolveSiblings(siblings, hasLiveContents, copyOffsets) {
  const [winningVersion, ...losingVersions] = listVersions(siblings);
  if (!winningVersion && !hasLiveContents) return null;

  const winner = winningVersion?.revision ?? recoverContainer(siblings[0]);
  const isRecovered =
    winner.isRecovered === true || siblings.some((sibling) => isConflictingDeletion(sibling, winner));
  const copies = losingVersions.map((version, index) => createCopy(version, index, copyOffsets));
  return {
    isRecovered,
    records: [isRecovered ? markAsConflict(winner, winner.id) : winner, ...copies],
    revisions: [
      isRecovered ? { ...winner, isRecovered } : winner,
      ...losingVersions.map((version) => version.revision),
    ],
  };
}

/** Returns the id under which the revisions of `record` are stored. A pasted copy has its own. */
export function getSourceId({ id, conflict }) {
  return conflict?.id === id ? conflict.sourceId : id;
}

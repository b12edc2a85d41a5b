import isEqual from 'fast-deep-equal';

import { getRecordType } from './recordTypes';
import { coversVector, dominatesVector, formatVector } from './versionVector';
import { computeTextChecksum } from '../../utils/checksum';

/**
 * One of the differing states of a record that the user can see.
 *
 * @typedef {object} Version
 * @property {string} id The record's id for the winner, and a derived id for a conflict copy.
 * @property {object} revision The sibling that represents it.
 * @property {object[]} siblings That sibling, equivalent ones, and the restored ones that they hide.
 */

/** Returns the version vector of the edit that produced the content of `revision`. */
export function getOriginVector(revision) {
  return revision.restoredFrom ?? revision.versionVector;
}

/** Returns a record id that every device derives equally from `id` and `seed`. */
export function deriveId(id, seed) {
  const prefix = computeTextChecksum(`${id} ${seed}`);
  return prefix + id.slice(prefix.length);
}

/** A revision with `restoredFrom` repeats old content, so it gives way to that content's original and descendants. */
function hidesRevision(revision, { restoredFrom }) {
  if (!restoredFrom) return false;
  return revision.restoredFrom
    ? dominatesVector(revision.restoredFrom, restoredFrom)
    : coversVector(revision.versionVector, restoredFrom);
}

/** Returns whether two revisions differ only in fields that make no conflict copy. */
export function isEquivalent(first, second) {
  const { fields, nonConflictingFields } = getRecordType(first.type);
  return Object.keys(fields).every(
    (field) =>
      field === 'order' || nonConflictingFields.includes(field) || isEqual(first[field], second[field]),
  );
}

function getVersionId(revision, precedingVersions) {
  if (precedingVersions.length === 0) return revision.id;
  const candidateIds = [
    revision.copyId,
    deriveId(revision.id, formatVector(getOriginVector(revision))),
    deriveId(revision.id, precedingVersions.length),
  ];
  return candidateIds.find((id) => id && precedingVersions.every((version) => version.id !== id));
}

/**
 * Returns the versions among `siblings`, winner first, or none if the record is deleted. An edit of a
 * conflict copy carries `copyId`, which keeps its id and keeps it from overtaking the winner.
 *
 * @returns {Version[]}
 */
export function listVersions(siblings) {
  const liveSiblings = siblings.filter((sibling) => !sibling.isTombstone);
  const visibleSiblings = liveSiblings.filter(
    (sibling) => !liveSiblings.some((other) => hidesRevision(other, sibling)),
  );
  const rankedSiblings = [
    ...visibleSiblings.filter((sibling) => !sibling.copyId),
    ...visibleSiblings.filter((sibling) => sibling.copyId),
  ];

  const versions = [];
  for (const revision of rankedSiblings) {
    const coveredSiblings = [revision, ...liveSiblings.filter((other) => hidesRevision(revision, other))];
    const equivalentVersion = versions.find((version) => isEquivalent(version.revision, revision));
    if (equivalentVersion) equivalentVersion.siblings.push(...coveredSiblings);
    else versions.push({ id: getVersionId(revision, versions), revision, siblings: coveredSiblings });
  }
  return versions;
}

// Each record is a multi-value register. Its siblings are the revisions that no other revision
// dominates, kept in precedence order: latest `updatedAt` first, then by version vector.
import { dominatesVector, formatVector } from './versionVector';
import { compareStrings } from '../../utils/collections';

function comparePrecedence(first, second) {
  return (
    second.updatedAt - first.updatedAt ||
    compareStrings(formatVector(second.versionVector), formatVector(first.versionVector))
  );
}

function dominatesRevision(revision, other) {
  return dominatesVector(revision.versionVector, other.versionVector);
}

/** Returns `siblings` with `revision` merged in, or the same array if `revision` adds nothing. */
export function mergeSibling(siblings, revision) {
  const isKnown = siblings.some(
    (sibling) => dominatesRevision(sibling, revision) || comparePrecedence(sibling, revision) === 0,
  );
  if (isKnown) return siblings;
  return [revision, ...siblings.filter((sibling) => !dominatesRevision(revision, sibling))].sort(
    comparePrecedence,
  );
}

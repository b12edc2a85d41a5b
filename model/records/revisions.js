import isEqual from 'fast-deep-equal';

import { getRecordType } from './recordTypes';
import { findWinner } from './siblings';
import { joinVectors } from './versionVector';

/** Returns the fields of `record` without its revision metadata. */
export function getContent({ updatedAt, versionVector, restoredFrom, ...content }) {
  return content;
}

/** Returns the content of the tombstone for `record`. Only a container's tombstone keeps all its fields. */
export function createTombstone(record) {
  const { isContainer, parentField, mediaFields } = getRecordType(record.type);
  const keptFields = ['id', 'type', 'notebookId', parentField, ...mediaFields];
  const entries = Object.entries(getContent(record)).filter(
    ([field]) => isContainer || keptFields.includes(field),
  );
  return { ...Object.fromEntries(entries), isTombstone: true };
}

/**
 * Returns the revision that stores `record` as an edit of the winner among `siblings`. It supersedes
 * the winner, siblings identical to it and tombstones, and stays concurrent with every other sibling.
 */
export function createRevision(record, siblings, { deviceId, now }) {
  const winner = findWinner(siblings);
  const superseded = siblings.filter(
    (sibling) =>
      sibling === winner || sibling.isTombstone || isEqual(getContent(sibling), getContent(winner)),
  );
  const versionVector = joinVectors(superseded.map((sibling) => sibling.versionVector));

  // Incrementing a key on which a remaining sibling is ahead would reuse that sibling's counter.
  let counterKey = deviceId;
  while (siblings.some((sibling) => sibling.versionVector[counterKey] > (versionVector[counterKey] ?? 0))) {
    counterKey += '+';
  }
  versionVector[counterKey] = (versionVector[counterKey] ?? 0) + 1;

  // Another device's clock may be ahead; a later edit must still take precedence.
  const updatedAt = Math.max(now, ...siblings.map((sibling) => sibling.updatedAt + 1));
  return { ...getContent(record), updatedAt, versionVector };
}

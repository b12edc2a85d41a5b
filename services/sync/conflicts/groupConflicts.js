import { compareStrings, groupBy } from '../../../utils/collections';

/**
 * One decision for the user. All conflicting strokes of a surface are one decision.
 *
 * @typedef {object} Conflict
 * @property {string} id
 * @property {object} record The winner of the first of `resolutions`.
 * @property {object[]} resolutions
 * @property {object[][]} versions The records of each version, winner first. Only one if deleted elsewhere.
 */

function getGroupId({ records }) {
  const [{ type, id, parentId }] = records;
  return type === 'stroke' ? `${parentId} ${records.length}` : id;
}

/** @returns {Conflict[]} Latest first. */
export function groupConflicts(allResolutions) {
  return [...groupBy(allResolutions, getGroupId)]
    .map(([id, resolutions]) => ({
      id,
      record: resolutions[0].records[0],
      resolutions,
      versions: resolutions[0].records.map((_, index) => resolutions.map(({ records }) => records[index])),
    }))
    .sort(
      (first, second) =>
        second.record.updatedAt - first.record.updatedAt || compareStrings(first.id, second.id),
    );
}

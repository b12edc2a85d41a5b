import isEqual from 'fast-deep-equal';

import { planCopyOffsets } from '../../model/items/planCopyOffsets';
import { getRecordType } from '../../model/records/recordTypes';
import { getSourceId, resolveSiblings } from '../../model/records/resolveSiblings';
import { mergeSibling } from '../../model/records/siblings';

const NO_SIBLINGS = [];
/** Makes an edit of a placeholder concurrent with the real record. */
const PLACEHOLDER_VECTOR = { placeholder: 1 };

/**
 * Holds one partition in memory: every record's siblings, and the records they resolve to. `recoveredIds`
 * is the Set of deleted containers that have live contents. The Maps are read-only for callers.
 */
export function createRecordTable(recoveredIds) {
  const siblingsById = new Map();
  const records = new Map();
  const conflicts = new Map();
  const deletedContainers = new Map();
  const placeholders = new Map();
  let copyOffsets = new Map();

  /** Returns the entries of `records` that come from the siblings of `id`. */
  function listShownRecords(id) {
    const ids = conflicts.get(id)?.records.map((record) => record.id) ?? [id];
    return ids.map((shownId) => records.get(shownId)).filter(Boolean);
  }

  function resolveRecord(id) {
    const siblings = siblingsById.get(id);
    const { isContainer, parentField } = getRecordType(siblings[0].type);
    const previousRecords = listShownRecords(id);
    const resolution = resolveSiblings(siblings, recoveredIds.has(id), copyOffsets);
    const versions = resolution?.records ?? [];

    if (isContainer && siblings.every((sibling) => sibling.isTombstone))
      deletedContainers.set(id, siblings[0]);
    else deletedContainers.delete(id);
    if (versions.some((record) => record.conflict)) conflicts.set(id, resolution);
    else conflicts.delete(id);

    // Only an item's losing versions are shown beside it. Those of other records are in `conflicts` alone.
    const shownRecords = parentField ? versions : versions.slice(0, 1);
    for (const previous of previousRecords) {
      if (shownRecords.every((record) => record.id !== previous.id)) records.delete(previous.id);
    }
    for (const record of shownRecords) {
      if (!isEqual(records.get(record.id), record)) records.set(record.id, record);
    }
  }

  /** Returns whether `revision` was new to the table. */
  function mergeRevision(revision) {
    const previousSiblings = siblingsById.get(revision.id);
    const siblings = previousSiblings ? mergeSibling(previousSiblings, revision) : [revision];
    if (siblings === previousSiblings) return false;
    siblingsById.set(revision.id, siblings);
    placeholders.delete(revision.id);

    // Opening a partition merges thousands of records that have one revision and need no resolution.
    const isDeletedContainer = revision.isTombstone && getRecordType(revision.type).isContainer;
    if (previousSiblings || isDeletedContainer || revision.isRecovered) resolveRecord(revision.id);
    else if (!revision.isTombstone) records.set(revision.id, revision);
    return true;
  }

  /** Plans where conflict copies are shown, and returns the ids that need `resolveRecord` for that to apply. */
  function updateCopyOffsets() {
    const previousOffsets = copyOffsets;
    copyOffsets = planCopyOffsets({ records, conflicts });
    return [...copyOffsets]
      .filter(([copyId, offset]) => !isEqual(offset, previousOffsets.get(copyId)))
      .map(([copyId]) => getSourceId(records.get(copyId)));
  }

  return {
    /** Live records by id, conflict copies of items included. */
    records,
    /** The `Resolution` of each record that has a conflict, by id. */
    conflicts,
    /** The tombstone of each deleted container, recovered or not, by id. */
    deletedContainers,
    mergeRevision,
    resolveRecord,
    updateCopyOffsets,
    listShownRecords,
    getSiblings: (id) => siblingsById.get(id) ?? NO_SIBLINGS,
    /** Returns what an edit of the record `id` builds on: its siblings, or else its placeholder. */
    getBaseRevisions: (id) =>
      siblingsById.get(id) ?? (placeholders.has(id) ? [placeholders.get(id)] : NO_SIBLINGS),
    /** Shows `record`, without saving or syncing it, until a revision with its id is merged. */
    addPlaceholder(record) {
      placeholders.set(record.id, { ...record, versionVector: PLACEHOLDER_VECTOR });
      records.set(record.id, placeholders.get(record.id));
    },
    /** Returns every sibling of every record, tombstones included. */
    listRevisions: () => [...siblingsById.values()].flat(),
    /** Returns what a backup holds for `restoreRecords`: one revision per version, and no tombstone. */
    listLiveRevisions: () =>
      [...siblingsById.keys(), ...placeholders.keys()].flatMap(
        (id) => conflicts.get(id)?.revisions ?? records.get(id) ?? [],
      ),
  };
}

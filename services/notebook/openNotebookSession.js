import { createUndoHistory } from './createUndoHistory';
import { createDraftChange } from '../../model/records/createDraftChange';
import { getRecordType, getReferenceIds, getSurfaceId } from '../../model/records/recordTypes';
import { createEmitter } from '../../utils/createEmitter';
import { createTypeIndex } from '../storage/createTypeIndex';
import { getInkKey, getItemsKey } from '../storage/partitionKeys';

/**
 * Opens the contents of one notebook for reading and undoable editing. Ink loads per surface, on
 * request, and stays loaded until `close` so that undo can reach it.
 */
export async function openNotebookSession(store, notebookId) {
  const itemsPartition = await store.acquirePartition(getItemsKey(notebookId));
  const inkPartitions = new Map();
  const typeIndex = createTypeIndex(itemsPartition, isVisible);
  const history = createUndoHistory({ applyChange, getRecord });
  const emitter = createEmitter();
  let isClosed = false;

  const unsubscribe = store.subscribe((event) => {
    const updates = event.updates.filter(
      ({ previous, current }) => (current ?? previous).notebookId === notebookId,
    );
    if (updates.length === 0) return;
    if (updates.some(({ previous, current }) => (current ?? previous).type !== 'stroke'))
      typeIndex.invalidate();
    emitter.emit(updates);
  });

  function getRecord(id) {
    if (itemsPartition.records.has(id)) return itemsPartition.records.get(id);
    return [...inkPartitions.values()].find((partition) => partition.records.has(id))?.records.get(id);
  }

  function getDependencyIds(record) {
    return [getSurfaceId(record), ...getReferenceIds(record)].filter(Boolean);
  }

  /** A record whose surface or referenced record is missing stays stored but is hidden. */
  function isVisible(record) {
    return getDependencyIds(record).every(getRecord);
  }

  function getStrokes(surfaceId) {
    return [...(inkPartitions.get(surfaceId)?.records.values() ?? [])];
  }

  function getNonInkItems(surfaceId) {
    return [...itemsPartition.records.values()].filter(
      (record) => getSurfaceId(record) === surfaceId && isVisible(record),
    );
  }

  function getItems(surfaceId) {
    return getStrokes(surfaceId).concat(getNonInkItems(surfaceId));
  }

  async function loadInk(surfaceId) {
    if (inkPartitions.has(surfaceId)) return;
    const partition = await store.acquirePartition(getInkKey(notebookId, surfaceId));
    if (isClosed || inkPartitions.has(surfaceId)) store.releasePartition(partition);
    inkPartitions.set(surfaceId, partition);
  }

  /** Returns `records` followed by everything that lives on them or refers to them, transitively. */
  function includeDependents(records, knownIds = new Set()) {
    if (records.length === 0) return [];
    const deletions = [...records, ...records.flatMap((record) => getStrokes(record.id))];
    deletions.forEach((record) => knownIds.add(record.id));
    const dependents = [...itemsPartition.records.values()].filter(
      (record) => !knownIds.has(record.id) && getDependencyIds(record).some((id) => knownIds.has(id)),
    );
    return [...deletions, ...includeDependents(dependents, knownIds)];
  }

  /** Undoing the addition of a surface must not hide what sync, a job or a later step has put on it. */
  function applyChange(change) {
    const deletedIds = new Set(change.deletions.map(({ id }) => id));
    const hasRemainingItems = ({ id, type }) =>
      getRecordType(type).isContainer && getItems(id).some((item) => !deletedIds.has(item.id));
    return store.applyChange({
      ...change,
      deletions: change.deletions.filter((record) => !hasRemainingItems(record)),
    });
  }

  function commitChange({ deletions = [], mergeKey, ...change }) {
    return history.commitChange({ ...change, deletions: includeDependents(deletions) }, mergeKey);
  }

  return {
    notebookId,
    /** Zustand store of `{canUndo, canRedo}`. */
    historyState: history.state,
    /** Like `redo`, returns the `{previous, current}` of each record that it changed. */
    undo: history.undo,
    redo: history.redo,
    listHistoryRecords: history.listRecords,
    /** Calls the listener with the `updates` of each store event that concerns this notebook. */
    subscribe: emitter.subscribe,
    /**
     * Applies a change as one undo step, and returns a function that reverts it. Deleting a record also
     * deletes the records that depend on it. Consecutive changes with the same `mergeKey` form one step.
     */
    commitChange,
    /** Finds a non-ink record, or a stroke of a loaded surface. */
    getRecord,
    /** Returns the visible non-ink records of one type, in `order`. */
    getRecords: typeIndex.getRecords,
    isVisible,
    loadInk,
    /** Returns whether a surface whose ink is loaded has any stroke. */
    hasInk: (surfaceId) => inkPartitions.get(surfaceId)?.records.size > 0,
    getNonInkItems,
    /** Returns the visible items of a surface whose ink is loaded, unsorted. */
    getItems,

    async loadItems(surfaceId) {
      await loadInk(surfaceId);
      return getItems(surfaceId);
    },

    async deleteSurface(surface) {
      await loadInk(surface.id);
      return commitChange({ deletions: [surface] });
    },

    /** Sets `fields` on the present revision of the record `id`, if that still exists, as one undo step. */
    updateRecord(id, fields) {
      const record = getRecord(id);
      if (record) commitChange({ upserts: [{ ...record, ...fields }] });
    },

    /** Saves the `fields` of a form that was filled from `baseRecord`. See `createDraftChange`. */
    saveDraft(baseRecord, fields, { applyFields, mergeKey } = {}) {
      const presentRecord = getRecord(baseRecord.id);
      commitChange({ ...createDraftChange({ baseRecord, presentRecord, fields, applyFields }), mergeKey });
    },

    close() {
      isClosed = true;
      unsubscribe();
      [itemsPartition, ...inkPartitions.values()].forEach(store.releasePartition);
    },
  };
}

/** Opens a private session for the duration of `callback(session)`, for work outside the editor. */
export async function withNotebookSession(store, notebookId, callback) {
  const session = await openNotebookSession(store, notebookId);
  try {
    return await callback(session);
  } finally {
    session.close();
  }
}

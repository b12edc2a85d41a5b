import { createFolderOperations } from './createFolderOperations';
import { createNotebookOperations } from './createNotebookOperations';
import { createTagOperations } from './createTagOperations';
import { createLibraryView } from '../../model/library/createLibraryView';
import { createDraftChange } from '../../model/records/createDraftChange';
import { createEmitter } from '../../utils/createEmitter';
import { createTypeIndex } from '../storage/createTypeIndex';

const THROTTLE_INTERVAL_MS = 2000;

/** Reads and edits the library partition: notebooks, folders and tags. It is always in memory. */
export function createLibrary({ store, clock }) {
  const { records } = store.libraryPartition;
  const typeIndex = createTypeIndex(store.libraryPartition);
  const emitter = createEmitter();
  let view = null;
  let throttlingTaskCount = 0;

  store.subscribe(({ updates }) => {
    if (updates.every(({ previous, current }) => (current ?? previous).notebookId)) return;
    typeIndex.invalidate();
    view = null;
    if (throttlingTaskCount === 0) emitter.emit();
  });

  function getRecord(id) {
    return records.get(id);
  }

  function getView() {
    view ??= createLibraryView({
      notebookRecords: typeIndex.getRecords('notebook'),
      folderRecords: typeIndex.getRecords('folder'),
      tagRecords: typeIndex.getRecords('tag'),
    });
    return view;
  }

  /** Sets `fields` on the present revision of each record of `ids` that still exists, as one change. */
  function updateRecords(ids, fields) {
    const presentRecords = ids.map(getRecord).filter(Boolean);
    store.applyChange({ upserts: presentRecords.map((record) => ({ ...record, ...fields })) });
  }

  /** Runs an async `task` that changes notebooks one by one. Each notification costs a pass over the whole library. */
  async function throttleNotifications(task) {
    const timer = setInterval(() => emitter.emit(), THROTTLE_INTERVAL_MS);
    throttlingTaskCount += 1;
    try {
      return await task();
    } finally {
      throttlingTaskCount -= 1;
      clearInterval(timer);
      emitter.emit();
    }
  }

  const context = { store, clock, getRecord, getView, updateRecords };
  return {
    subscribe: emitter.subscribe,
    throttleNotifications,
    /** Returns the records of one type as stored, trashed notebooks and dangling ids included. */
    getRecords: typeIndex.getRecords,
    getRecord,
    /** Returns the result of `createLibraryView`, which keeps its identity until the library changes. */
    getView,
    updateRecord: (id, fields) => updateRecords([id], fields),

    /** Saves the `fields` of a form that was filled from `baseRecord`, if that still exists. */
    saveDraft(baseRecord, fields) {
      const presentRecord = getRecord(baseRecord.id);
      if (presentRecord) store.applyChange(createDraftChange({ baseRecord, presentRecord, fields }));
    },

    ...createNotebookOperations(context),
    ...createFolderOperations(context),
    ...createTagOperations(context),
  };
}

import { createFrame } from '../../model/prototype/frames';
import { createPage } from '../../model/records/surfaceTypes';
import { createEmitter } from '../../utils/createEmitter';
import { createId } from '../../utils/createId';
import { createTypeIndex } from '../storage/createTypeIndex';

const DEFAULT_TITLES = { design: 'Untitled design', study: 'Untitled study', canvas: 'Untitled canvas' };

function createFirstSurface({ id: notebookId, kind }) {
  if (kind === 'design') return createFrame({ notebookId });
  return kind === 'study'
    ? createPage({ notebookId })
    : createPage({ notebookId, paper: 'dotted', isUnbounded: true });
}

/** Reads and edits the library partition: notebooks, folders and tags. It is always in memory. */
export function createLibrary({ store, clock }) {
  const { records } = store.libraryPartition;
  const typeIndex = createTypeIndex(store.libraryPartition);
  const emitter = createEmitter();

  store.subscribe(({ revisions }) => {
    if (revisions.every((revision) => revision.notebookId)) return;
    typeIndex.invalidate();
    emitter.emit();
  });

  /** Sets `fields` on the present revision of the record `id`, if that still exists. */
  function updateRecord(id, fields) {
    if (records.has(id)) store.applyChange({ upserts: [{ ...records.get(id), ...fields }] });
  }

  return {
    subscribe: emitter.subscribe,
    getRecords: typeIndex.getRecords,
    getRecord: (id) => records.get(id),
    updateRecord,
    moveToTrash: (notebookId) => updateRecord(notebookId, { deletedAt: clock.now() }),
    restoreFromTrash: (notebookId) => updateRecord(notebookId, { deletedAt: null }),

    /** Creates a notebook with its first frame or page, and returns the notebook record. */
    async createNotebook({ kind, title = DEFAULT_TITLES[kind], folderId = null, tagIds = [] }) {
      const id = createId();
      const notebook = {
        id,
        type: 'notebook',
        kind,
        title,
        folderId,
        tagIds,
        createdAt: clock.now(),
        indexed: true,
        deletedAt: null,
      };
      await store.loadAndApplyChange({ upserts: [notebook, createFirstSurface(notebook)] });
      return records.get(id);
    },
  };
}

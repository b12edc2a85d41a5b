import { withNotebookPartitions } from './withNotebookPartitions';
import { copyRecords } from '../../model/library/copyRecords';
import { createCopyTitle } from '../../model/library/createCopyTitle';
import { createFrame } from '../../model/prototype/frames';
import { MAX_TITLE_LENGTH } from '../../model/records/libraryTypes';
import { createPage } from '../../model/records/surfaceTypes';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';

const DEFAULT_TITLES = { design: 'Untitled design', study: 'Untitled study', canvas: 'Untitled canvas' };

function createFirstSurface({ id: notebookId, kind }) {
  if (kind === 'design') return createFrame({ notebookId });
  return kind === 'study'
    ? createPage({ notebookId })
    : createPage({ notebookId, paper: 'dotted', isUnbounded: true });
}

export function createNotebookOperations({ store, clock, getRecord, getView, updateRecords }) {
  return {
    /** Creates a notebook with its first frame or page, and returns the notebook record. */
    async createNotebook({ kind, title = DEFAULT_TITLES[kind], folderId = null, tagIds = [] }) {
      const notebook = {
        id: createId(),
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
      return getRecord(notebook.id);
    },

    /** Names a notebook that still has its default title. A `suggestion` over the length limit is cut. */
    replaceDefaultTitle(notebookId, suggestion) {
      const notebook = getRecord(notebookId);
      const title = suggestion.slice(0, MAX_TITLE_LENGTH).trim();
      if (title && notebook && notebook.title === DEFAULT_TITLES[notebook.kind])
        updateRecords([notebookId], { title });
    },

    /** Copies a notebook and all its records as one change, and returns the new notebook record. */
    async duplicateNotebook(notebookId) {
      const source = getRecord(notebookId);
      if (!source) throw new AppError('notebook-missing', `notebookId ${notebookId} does not exist`);
      const [copy, ...contents] = await withNotebookPartitions(store, notebookId, (partitions) =>
        copyRecords([source, ...partitions.flatMap(({ records }) => [...records.values()])]),
      );
      const existingTitles = getView().notebooks.map((notebook) => notebook.title);
      const title = createCopyTitle(source.title, existingTitles);
      await store.loadAndApplyChange({ upserts: [{ ...copy, title, createdAt: clock.now() }, ...contents] });
      return getRecord(copy.id);
    },

    moveNotebooks: (notebookIds, folderId) => updateRecords(notebookIds, { folderId }),
    moveToTrash: (...notebookIds) => updateRecords(notebookIds, { deletedAt: clock.now() }),

    /** A notebook leaves a folder that was deleted, or sync would recover that folder as a conflict. */
    restoreFromTrash(...notebookIds) {
      const orphanIds = notebookIds.filter((id) => !getRecord(getRecord(id)?.folderId));
      const otherIds = notebookIds.filter((id) => !orphanIds.includes(id));
      updateRecords(orphanIds, { deletedAt: null, folderId: null });
      updateRecords(otherIds, { deletedAt: null });
    },
  };
}

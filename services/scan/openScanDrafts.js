import { createId } from '../../utils/createId';
import { openPersistentState } from '../storage/openPersistentState';

const DRAFTS_DIRECTORY = 'scans';

/** Keeps each notebook's scanned pages on the device until they are saved or discarded. */
export async function openScanDrafts({ store, fileStore, keyValueStore }) {
  const state = await openPersistentState(keyValueStore, 'scanDrafts');
  const getDraft = (notebookId) => state.getState()[notebookId] ?? { pages: [] };

  /** A URI is valid for one launch: iOS changes the absolute path on update. */
  async function resolveImage({ path, size }) {
    return { path, size, uri: await fileStore.getUri(path) };
  }

  async function resolvePage(page) {
    return { ...page, photo: await resolveImage(page.photo), output: await resolveImage(page.output) };
  }

  async function removeDraft(notebookId) {
    state.setState({ [notebookId]: undefined });
    await fileStore.remove(`${DRAFTS_DIRECTORY}/${notebookId}`);
  }

  for (const notebookId of await fileStore.list(DRAFTS_DIRECTORY)) {
    const { records, deletedContainers } = store.libraryPartition;
    const isPurged = deletedContainers.has(notebookId) && !records.has(notebookId);
    if (isPurged || getDraft(notebookId).pages.length === 0) await removeDraft(notebookId);
  }

  return {
    /** Zustand store of `{surfaceId, pages}` by notebook id. `pages` are the accepted `ScanPage`s. */
    state,
    removeDraft,
    saveDraft: (notebookId, draft) => state.setState({ [notebookId]: draft }),

    async loadDraft(notebookId) {
      const { surfaceId, pages } = getDraft(notebookId);
      return { surfaceId, pages: await Promise.all(pages.map(resolvePage)) };
    },

    /** Writes an image of the draft and returns its `DraftImage`. */
    async saveImage(notebookId, { bytes, extension, size }) {
      const path = `${DRAFTS_DIRECTORY}/${notebookId}/${createId()}.${extension}`;
      await fileStore.write(path, bytes);
      return resolveImage({ path, size });
    },
  };
}

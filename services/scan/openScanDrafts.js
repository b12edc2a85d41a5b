import { createId } from '../../utils/createId';
import { isNotebookPurged } from '../library/isNotebookPurged';
import { openPersistentState } from '../storage/openPersistentState';

const DRAFTS_DIRECTORY = 'scans';

/** Returns the number of unsaved pages. A retaken or recropped page counts once. */
export function countDraftPages({ pages = [], pendingPage } = {}) {
  const isPendingPageNew = Boolean(pendingPage) && pages.every(({ id }) => id !== pendingPage.id);
  return pages.length + (isPendingPageNew ? 1 : 0);
}

/** Keeps each notebook's scanned pages on the device until they are saved or discarded. */
export async function openScanDrafts({ store, fileStore, keyValueStore }) {
  const state = await openPersistentState(keyValueStore, 'scanDrafts');
  const getDraft = (notebookId) => state.getState()[notebookId] ?? { pages: [] };

  /** A URI is valid for one launch: iOS changes the absolute path on update. */
  async function resolveImage({ path, size }) {
    return { path, size, uri: await fileStore.getUri(path) };
  }

  async function resolvePage(page) {
    return {
      ...page,
      photo: await resolveImage(page.photo),
      output: page.output && (await resolveImage(page.output)),
    };
  }

  async function removeDraft(notebookId) {
    state.setState({ [notebookId]: undefined });
    await fileStore.remove(`${DRAFTS_DIRECTORY}/${notebookId}`);
  }

  for (const notebookId of await fileStore.list(DRAFTS_DIRECTORY)) {
    if (isNotebookPurged(store, notebookId) || countDraftPages(getDraft(notebookId)) === 0)
      await removeDraft(notebookId);
  }

  return {
    /**
     * Zustand store of `{surfaceId, pages, pendingPage}` by notebook id. `pages` are the accepted `ScanPage`s,
     * and `pendingPage` is the one being cropped, if any.
     */
    state,
    removeDraft,
    saveDraft: (notebookId, fields) =>
      state.setState({ [notebookId]: { ...getDraft(notebookId), ...fields } }),

    async loadDraft(notebookId) {
      const { surfaceId, pages, pendingPage } = getDraft(notebookId);
      return {
        surfaceId,
        pages: await Promise.all(pages.map(resolvePage)),
        pendingPage: pendingPage && (await resolvePage(pendingPage)),
      };
    },

    /** Writes an image of the draft and returns its `DraftImage`. */
    async saveImage(notebookId, { bytes, extension, size }) {
      const path = `${DRAFTS_DIRECTORY}/${notebookId}/${createId()}.${extension}`;
      await fileStore.write(path, bytes);
      return resolveImage({ path, size });
    },
  };
}

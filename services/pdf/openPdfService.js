import { createStore } from 'zustand/vanilla';

import { createPasswordStore } from './createPasswordStore';
import { createRecognitionCache } from './createRecognitionCache';
import { createViewerConnection } from './createViewerConnection';
import { AppError } from '../../utils/AppError';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { openPersistentState } from '../storage/openPersistentState';

const SAVE_DELAY_MS = 300;

/** Removes the passwords and recognized text of the PDFs that are no longer on this device. */
async function removeOrphanedData({ fileStore, passwords, recognitions }) {
  const isMissing = async (fileName) => (await fileStore.getSize(fileName)) === null;
  for (const fileName of await recognitions.listFileNames()) {
    if (await isMissing(fileName)) await recognitions.removeRecognitions(fileName);
  }
  for (const fileName of await passwords.listFileNames()) {
    if (await isMissing(fileName)) await passwords.removePassword(fileName);
  }
}

/** Opens what the study screen, import, search and export share to read PDFs. */
export async function openPdfService({ fileStore, cacheStore, keyValueStore, secureStore, textRecognizer }) {
  const passwords = createPasswordStore(secureStore);
  const recognitions = createRecognitionCache({ cacheStore, textRecognizer });
  const backgroundViewers = createStore(() => ({ connections: [] }));
  const [positions, studyViews] = await Promise.all(
    ['pdfPositions', 'studyViews'].map((key) =>
      openPersistentState(keyValueStore, key, { saveDelayMs: SAVE_DELAY_MS }),
    ),
  );

  removeOrphanedData({ fileStore, passwords, recognitions }).catch((error) =>
    console.warn('removeOrphanedData failed', error),
  );

  function connectViewer(options) {
    return createViewerConnection({ fileStore, recognitions, ...options });
  }

  /** Runs `callback(connection)` with a hidden viewer of `fileName`, and returns its result. */
  async function withBackgroundViewer(fileName, callback) {
    const connection = connectViewer({ fileName });
    backgroundViewers.setState(({ connections }) => ({ connections: [...connections, connection] }));
    try {
      return await callback(connection);
    } finally {
      connection.close();
      backgroundViewers.setState(({ connections }) => ({
        connections: connections.filter((other) => other !== connection),
      }));
    }
  }

  return {
    passwords,
    recognitions,
    /** Zustand store of the `PdfPosition` by PDF id. */
    positions,
    /** Zustand store of `{pdfId, pageId, splitRatio}` by notebook id: what its screen last showed. */
    studyViews,
    /** Zustand store of the `connections` that `BackgroundPdfViewers` renders. */
    backgroundViewers,
    connectViewer,
    withBackgroundViewer,

    updateStudyView(notebookId, fields) {
      studyViews.setState((views) => ({ [notebookId]: { ...views[notebookId], ...fields } }));
    },

    /**
     * Resolves to `[{pdfPage, pageLabel, text}]` for a range of physical pages, by default all. It needs
     * no open screen. A scanned page has text once it has been viewed. Rejects with `pdf-not-downloaded`,
     * `pdf-password-required`, or `cancelled` once `signal` is aborted.
     */
    async readPageTexts({ fileUri, pageCount }, { firstPage = 1, lastPage = pageCount, signal } = {}) {
      if ((await fileStore.getSize(fileUri)) === null) {
        throw new AppError('pdf-not-downloaded', `${fileUri} is not on this device`);
      }
      return withBackgroundViewer(fileUri, async (connection) => {
        const { pageLabels } = await connection.openDocument(await passwords.getPassword(fileUri));
        const pages = [];
        for (let pdfPage = firstPage; pdfPage <= lastPage; pdfPage += 1) {
          assertNotAborted(signal);
          const text = await connection.call('readPageText', pdfPage);
          pages.push({ pdfPage, pageLabel: pageLabels[pdfPage - 1], text });
        }
        return pages;
      });
    },
  };
}

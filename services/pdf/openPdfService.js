import { createStore } from 'zustand/vanilla';

import { createPasswordStore } from './createPasswordStore';
import { createRecognitionCache } from './createRecognitionCache';
import { createViewerConnection } from './createViewerConnection';
import { AppError } from '../../utils/AppError';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { openPersistentState } from '../storage/openPersistentState';

const SAVE_DELAY_MS = 300;
const CALL_TIMEOUT = {
  timeoutMs: 120_000,
  code: 'pdf-timeout',
  description: 'a call to a hidden PDF viewer',
};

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

  /** Runs `callback({callViewer, pageLabels})` once a hidden viewer has opened `fileName`. */
  async function withOpenDocument(fileName, signal, callback) {
    if ((await fileStore.getSize(fileName)) === null) {
      throw new AppError('pdf-not-downloaded', `${fileName} is not on this device`);
    }
    return withBackgroundViewer(fileName, async (connection) => {
      function callViewer(method, params) {
        assertNotAborted(signal);
        return runWithTimeout(connection.call(method, params), CALL_TIMEOUT);
      }
      const password = await passwords.getPassword(fileName);
      const { pageLabels } = await runWithTimeout(connection.openDocument(password), CALL_TIMEOUT);
      return callback({ callViewer, pageLabels });
    });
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
     * Resolves to `[{pdfPage, pageLabel, text, needsRecognition}]` for a range of physical pages, by default
     * all. It needs no open screen. Rejects with `pdf-not-downloaded`, `pdf-password-required`, `pdf-timeout`,
     * or `cancelled` once `signal` is aborted.
     */
    readPageTexts({ fileUri, pageCount }, { firstPage = 1, lastPage = pageCount, signal } = {}) {
      return withOpenDocument(fileUri, signal, async ({ callViewer, pageLabels }) => {
        const pages = [];
        for (let pdfPage = firstPage; pdfPage <= lastPage; pdfPage += 1) {
          const text = await callViewer('readPageText', pdfPage);
          pages.push({ pdfPage, pageLabel: pageLabels[pdfPage - 1], text });
        }
        const unrecognizedPages = await callViewer('listUnrecognizedPages');
        return pages.map((page) => ({ ...page, needsRecognition: unrecognizedPages.includes(page.pdfPage) }));
      });
    },

    /** Resolves to `pages`, which are from `readPageTexts`, each with its recognized `text`. */
    recognizePages({ fileUri }, pages, signal) {
      return withOpenDocument(fileUri, signal, async ({ callViewer }) => {
        const recognizedPages = [];
        for (const page of pages)
          recognizedPages.push({ ...page, text: await callViewer('recognizePage', page.pdfPage) });
        return recognizedPages;
      });
    },
  };
}

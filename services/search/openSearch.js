import { createStore } from 'zustand/vanilla';

import { createHandwritingSource } from './createHandwritingSource';
import { createJobQueue } from './createJobQueue';
import { createPdfSource } from './createPdfSource';
import { createSourceIndexer } from './createSourceIndexer';
import { itemSource } from './itemSource';
import { removeOrphanedRecognitions } from './removeOrphanedRecognitions';
import { createSearchIndex } from '../../model/search/createSearchIndex';
import { RECOGNITION_DIRECTORY } from '../scan/recognizeImage';

const CLEANUP_DELAY_MS = 500;
const RECONCILE_DELAY_MS = 5000;
/** Each status update repeats the query on screen, so updates are throttled while indexing is under way. */
const STATUS_INTERVAL_MS = 250;

/** Opens the search of notebook contents. Indexing runs only while no notebook is open. */
export async function openSearch(adapters, { store, library, sessions, renderer, pdf }) {
  const { cacheStore } = adapters;
  const index = createSearchIndex();
  const status = createStore(() => ({ isLoaded: false, pendingIds: new Set(), failures: [] }));
  const handwritingSource = createHandwritingSource(adapters, { store, renderer });
  const sources = [itemSource, handwritingSource, createPdfSource(pdf)];
  const indexers = sources.map((source) =>
    createSourceIndexer({ source, index, store, library, cacheStore, onChange: scheduleStatusUpdate }),
  );
  const cleanupQueue = createJobQueue({
    runJob: (_, signal) => removeOrphanedRecognitions({ store, library, pdf }, signal),
    delayMs: CLEANUP_DELAY_MS,
  });
  let isPaused = false;
  let statusTimer = null;

  function updateStatus() {
    clearTimeout(statusTimer);
    statusTimer = null;
    status.setState({
      isLoaded: true,
      pendingIds: new Set(indexers.flatMap(({ pendingIds }) => [...pendingIds])),
      failures: indexers.flatMap((indexer) => indexer.listFailures()),
    });
  }

  function scheduleStatusUpdate() {
    if (isPaused || !status.getState().isLoaded) return;
    if (indexers.every(({ pendingIds }) => pendingIds.size === 0)) updateStatus();
    else statusTimer ??= setTimeout(updateStatus, STATUS_INTERVAL_MS);
  }

  function invalidateNotebook(notebookId) {
    // Sync may deliver contents before their notebook, whose own arrival then invalidates it.
    if (library.getRecord(notebookId)) indexers.forEach((indexer) => indexer.invalidateNotebook(notebookId));
  }

  function removeNotebook(notebookId) {
    index.removeNotebook(notebookId);
    indexers.forEach((indexer) => indexer.removeNotebook(notebookId));
    cleanupQueue.addJobs(['recognitions']);
  }

  function handleStoreEvent({ updates }) {
    const changedIds = new Set();
    for (const { previous, current } of updates) {
      const record = current ?? previous;
      if (record.notebookId) changedIds.add(record.notebookId);
      else if (record.type === 'notebook' && !previous) changedIds.add(record.id);
      else if (record.type === 'notebook' && !current) removeNotebook(record.id);
    }
    changedIds.forEach(invalidateNotebook);
  }

  store.subscribeBeforeWrite(handleStoreEvent);
  // Recovering a deleted container shows or hides its contents without any write.
  store.subscribe((event) => event.origin === 'remote' && handleStoreEvent(event));
  sessions.subscribe((openIds) => {
    isPaused = openIds.length > 0;
    indexers.forEach((indexer) => indexer.setIsPaused(isPaused));
    cleanupQueue.setIsPaused(isPaused);
    // Reading alone can add text: it unlocks a protected PDF, and has scanned pages recognized.
    openIds.forEach(invalidateNotebook);
    scheduleStatusUpdate();
  });
  setTimeout(() => indexers.forEach((indexer) => indexer.reconcileFiles()), RECONCILE_DELAY_MS);
  await cacheStore.remove(RECOGNITION_DIRECTORY);

  return {
    /**
     * Zustand store that changes whenever results may have. The Set `pendingIds` and `failures`
     * (`[{notebookId, sourceName}]`) name what is not yet searchable. Both are empty until `isLoaded`.
     */
    status,
    findMatches: index.findMatches,
    readHandwriting: handwritingSource.readCachedRegions,

    /** Call it when a search begins. It starts loading the index, and any indexing that is due or failed. */
    async loadIndex() {
      await Promise.all(indexers.map((indexer) => indexer.loadShards()));
      updateStatus();
    },
  };
}

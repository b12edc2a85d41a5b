import { createIndexFiles } from './createIndexFiles';
import { createIndexJob } from './createIndexJob';
import { createJobQueue } from './createJobQueue';
import { buildShard } from '../../model/search/shards';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { withNotebookSession } from '../notebook/openNotebookSession';

/**
 * One kind of searchable content. Each of its parts becomes a shard, which is rebuilt from
 * `loadDocuments()` only when the part's `fingerprint` has changed.
 *
 * @typedef {object} SearchSource
 * @property {string} name
 * @property {number} rank Of two equally good hits, that of the lower rank is listed first.
 * @property {number} delayMs How long indexing waits after a change.
 * @property {(session: object, job: object) => Promise<SourcePart[]>} listParts `job` is from `createIndexJob`.
 *
 * @typedef {{name: string, fingerprint: string, loadDocuments: () => Promise<SearchDocument[]>}} SourcePart
 */

/** Keeps the shards of one `source` up to date on disk and, after `loadShards`, in `index`. */
export function createSourceIndexer({ source, index, store, library, cacheStore, onChange }) {
  const files = createIndexFiles(cacheStore, source.name);
  const queue = createJobQueue({ runJob, delayMs: source.delayMs, onChange });
  const yieldIfDue = createTimeSlicer();
  const shardKeyPrefix = `${source.rank}/`;
  /** The notebooks that have changed since they were last indexed. */
  const staleIds = new Set();
  /** The notebooks that are known to have no manifest, so that further edits touch no file. */
  const idsWithoutManifest = new Set();
  let isInMemory = false;

  function publishShard(job, name, shard) {
    assertNotAborted(job.signal);
    if (!isInMemory) return;
    index.setShard(job.notebookId, shardKeyPrefix + name, shard);
    onChange();
  }

  /** Resolves to false if the manifest or one of its shards is missing or unreadable. */
  async function loadSavedShards(job) {
    const names = await files.readManifest(job.notebookId);
    if (!names) return false;
    for (const name of names) {
      const entry = await files.readEntry(job.notebookId, name);
      if (!entry) return false;
      publishShard(job, name, entry.value);
      await job.yieldIfDue();
    }
    return true;
  }

  async function indexPart(job, { name, fingerprint, loadDocuments }) {
    const shard = await job.loadCachedValue(name, fingerprint, async () => {
      const documents = (await loadDocuments()).filter(({ text }) => text);
      return buildShard(documents, job.yieldIfDue);
    });
    publishShard(job, name, shard);
  }

  /** A part that fails does not keep the others out of the index. */
  async function indexNotebook(job) {
    const { notebookId } = job;
    const parts = await withNotebookSession(store, notebookId, (session) => source.listParts(session, job));
    const names = parts.map(({ name }) => name);
    const shardKeys = names.map((name) => shardKeyPrefix + name);
    index.removeShards(notebookId, (key) => key.startsWith(shardKeyPrefix) && !shardKeys.includes(key));

    for (const part of parts) {
      await job.yieldIfDue();
      await indexPart(job, part).catch(job.deferError);
    }
    idsWithoutManifest.delete(notebookId);
    await job.commitEntries(names);
    assertNotAborted(job.signal);
    staleIds.delete(notebookId);
  }

  async function runJob(notebookId, signal) {
    const job = createIndexJob({ files, notebookId, signal, yieldIfDue });
    await job.yieldIfDue();
    if (staleIds.has(notebookId) || !(await loadSavedShards(job))) await indexNotebook(job);
  }

  function reportFileError(error) {
    console.warn(`cannot access the ${source.name} index files`, error);
  }

  /** Resolves to the ids of all notebooks, as `{indexedIds, missingIds}`. */
  async function listNotebookIds() {
    const manifestIds = new Set(await files.listIndexedIds().catch(reportFileError));
    const ids = library.getRecords('notebook').map(({ id }) => id);
    return {
      indexedIds: ids.filter((id) => manifestIds.has(id)),
      missingIds: ids.filter((id) => !manifestIds.has(id)),
    };
  }

  return {
    pendingIds: queue.pendingIds,
    listFailures: () => [...queue.failedIds].map((notebookId) => ({ notebookId, sourceName: source.name })),
    setIsPaused: queue.setIsPaused,

    invalidateNotebook(notebookId) {
      if (!idsWithoutManifest.has(notebookId)) {
        idsWithoutManifest.add(notebookId);
        // The store's queue removes it before the edit is saved, so a kill cannot leave a stale manifest.
        store.enqueueWrite(() => files.removeManifest(notebookId).catch(reportFileError));
      }
      staleIds.add(notebookId);
      queue.addJobs([notebookId]);
    },

    removeNotebook(notebookId) {
      queue.removeJob(notebookId);
      files.removeNotebook(notebookId).catch(reportFileError);
    },

    /** Finishes what an earlier launch left undone, without reading any shard that is up to date. */
    async reconcileFiles() {
      await files.retainNotebooks(library.getRecord).catch(reportFileError);
      const { missingIds } = await listNotebookIds();
      queue.addJobs(missingIds.filter((id) => !queue.pendingIds.has(id) && !queue.failedIds.has(id)));
    },

    /** Starts loading every shard into `index`, and retries the failed notebooks. */
    async loadShards() {
      if (!isInMemory) {
        isInMemory = true;
        const { indexedIds, missingIds } = await listNotebookIds();
        // The last added runs first: saved shards, then recent edits, then the backlog.
        queue.addJobs([...missingIds, ...queue.pendingIds, ...indexedIds]);
      }
      queue.addJobs([...queue.failedIds]);
      queue.runJobs();
    },
  };
}

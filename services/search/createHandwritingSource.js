import { createDocumentsPart } from './createDocumentsPart';
import { createIndexFiles } from './createIndexFiles';
import { recognizeInkRegion } from './recognizeInkRegion';
import { uniteBounds } from '../../model/geometry/bounds';
import { createHandwritingDocument, listLabeledSurfaces } from '../../model/search/documents';
import { splitInkRegions } from '../../model/search/splitInkRegions';
import { computeTextChecksum } from '../../utils/checksum';
import { getInkKey } from '../storage/partitionKeys';

const SOURCE_NAME = 'handwriting';

const getSurfaceEntryName = (surfaceId) => `surface-${surfaceId}`;

function computeRegionChecksum({ strokes }) {
  const keys = strokes.map(({ id, updatedAt, bounds }) => [id, updatedAt, ...Object.values(bounds)].join());
  return computeTextChecksum(keys.sort().join());
}

/**
 * Returns the `SearchSource` of handwriting. Results are cached per surface, so that unchanged ink is not
 * loaded, and per region, so that an edit of a large canvas has only its own region recognized again.
 */
export function createHandwritingSource({ fileStore, cacheStore, textRecognizer }, { store, renderer }) {
  const files = createIndexFiles(cacheStore, SOURCE_NAME);

  /** Partition files only grow or are replaced by ones with new names, so every edit changes this. */
  async function readPartitionFingerprint(key) {
    return [...(await fileStore.list(key)).sort(), await fileStore.getSize(key)].join();
  }

  /** Resolves to `[{entryName, words}]`, one per region of the ink partition `key`. */
  async function recognizeRegions(key, session, job) {
    const strokes = await store.withPartitions([key], ([partition]) => [...partition.records.values()]);
    const results = [];
    for (const region of await splitInkRegions(strokes, job.yieldIfDue)) {
      await job.yieldIfDue();
      const checksum = computeRegionChecksum(region);
      const entryName = `region-${checksum}`;
      const words = await job.loadCachedValue(entryName, checksum, () =>
        recognizeInkRegion(region, { cacheStore, textRecognizer, renderer, session, job }),
      );
      results.push({ entryName, words });
    }
    return results;
  }

  async function loadSurfaceDocuments(labeledSurface, session, job) {
    const { id, notebookId } = labeledSurface.surface;
    const key = getInkKey(notebookId, id);
    if ((await fileStore.getSize(key)) === null) return [];
    const regions = await job.loadCachedValue(
      getSurfaceEntryName(id),
      await readPartitionFingerprint(key),
      () => recognizeRegions(key, session, job),
    );
    regions.forEach(({ entryName }) => job.retainEntry(entryName));
    return regions.map(({ words }) => createHandwritingDocument(labeledSurface, words));
  }

  return {
    name: SOURCE_NAME,
    rank: 1,
    delayMs: 3000,
    async listParts(session, job) {
      await store.flush();
      const documents = [];
      for (const labeledSurface of listLabeledSurfaces(session)) {
        await job.yieldIfDue();
        try {
          documents.push(...(await loadSurfaceDocuments(labeledSurface, session, job)));
        } catch (error) {
          job.deferError(error);
        }
      }
      return [createDocumentsPart(documents)];
    },

    /** Resolves to the cached `[{text, bounds}]` of a surface's regions, or to none if its ink has changed since. */
    async readCachedRegions({ notebookId, surfaceId }) {
      const entry = await files.readEntry(notebookId, getSurfaceEntryName(surfaceId));
      if (!entry) return [];
      await store.flush();
      if (entry.fingerprint !== (await readPartitionFingerprint(getInkKey(notebookId, surfaceId)))) return [];
      return entry.value
        .filter(({ words }) => words.length > 0)
        .map(({ words }) => ({
          text: words.map(({ text }) => text).join(' '),
          bounds: uniteBounds(words.map(({ bounds }) => bounds)),
        }));
    },
  };
}

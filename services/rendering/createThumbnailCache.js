import { renderSurfacePng } from './drawSurface';
import { renderCoverPng } from './renderCoverPng';
import { getSurfaceId } from '../../model/records/recordTypes';
import { COLORS_BY_SCHEME } from '../../theme/colors';
import { createEmitter } from '../../utils/createEmitter';
import { createId } from '../../utils/createId';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { withNotebookSession } from '../notebook/openNotebookSession';

const THUMBNAIL_MAX_SIDE = 640;

/** Returns the cache directory of a surface's thumbnails or, without `surfaceId`, of the notebook's covers. */
export function getThumbnailKey({ notebookId, surfaceId }) {
  return `thumbnails/${notebookId}/${surfaceId ?? 'cover'}`;
}

function listAffectedKeys(record) {
  const { notebookId } = record;
  if (!notebookId) return [];
  const surfaceId = record.type === 'page' ? record.id : getSurfaceId(record);
  return [getThumbnailKey({ notebookId }), getThumbnailKey({ notebookId, surfaceId })];
}

function reportFailure(error) {
  console.warn('thumbnail task failed', error);
  return null;
}

function isActiveSignal(signal) {
  return !signal?.aborted;
}

/** Renders covers and surface thumbnails on demand, one at a time, and keeps them as files until an edit. */
export function createThumbnailCache({ store, cacheStore, renderer, library }) {
  const emitter = createEmitter();
  /** By key, the request `{uri, signals}` for each scheme. An empty entry means that the key's files are removed. */
  const requestsByKey = new Map();
  const enqueueTask = createSerialQueue();

  function renderThumbnail({ notebookId, surfaceId }, colors) {
    return withNotebookSession(store, notebookId, async (session) => {
      const subject = surfaceId ? session.getRecord(surfaceId) : library.getRecord(notebookId);
      if (!subject) return null;
      if (!surfaceId) return renderCoverPng({ renderer, session, kind: subject.kind, colors });
      return (
        await renderSurfacePng({ renderer, session, surface: subject, colors, maxSide: THUMBNAIL_MAX_SIDE })
      ).bytes;
    });
  }

  async function findOrRenderThumbnail(target, scheme) {
    const key = getThumbnailKey(target);
    const cachedName = (await cacheStore.list(key)).find((name) => name.startsWith(scheme));
    if (cachedName) return cacheStore.getUri(`${key}/${cachedName}`);

    const bytes = await renderThumbnail(target, COLORS_BY_SCHEME[scheme]);
    if (!bytes) return null;
    // Image views cache by URI, so each rendering gets a new file name.
    const path = `${key}/${scheme}-${createId()}.png`;
    await cacheStore.write(`${key}/incomplete`, bytes);
    await cacheStore.rename(`${key}/incomplete`, path);
    return cacheStore.getUri(path);
  }

  /** Discards the thumbnails that show any of `records`. */
  function invalidateRecords(records) {
    for (const key of new Set(records.flatMap(listAffectedKeys))) {
      const mayHaveFiles = requestsByKey.get(key)?.size !== 0;
      if (mayHaveFiles) enqueueTask(() => cacheStore.remove(key)).catch(reportFailure);
      requestsByKey.set(key, new Map());
      emitter.emit(key);
    }
  }

  store.subscribe(({ revisions }) => invalidateRecords(revisions));

  return {
    /** Calls the listener with the key of each thumbnail that becomes stale. */
    subscribe: emitter.subscribe,
    invalidateRecords,

    /**
     * Resolves to an image URI for `target` (`{notebookId, surfaceId?}`), or null if none can be made. A
     * thumbnail is skipped if every caller has aborted its `signal`, so those in view do not wait for it.
     */
    getUri(target, scheme, signal) {
      const key = getThumbnailKey(target);
      if (!requestsByKey.has(key)) requestsByKey.set(key, new Map());
      const requests = requestsByKey.get(key);
      const request = requests.get(scheme) ?? { uri: null, signals: [] };
      requests.set(scheme, request);
      request.signals = [...request.signals.filter(isActiveSignal), signal];
      request.uri ??= enqueueTask(() => {
        if (request.signals.some(isActiveSignal)) return findOrRenderThumbnail(target, scheme);
        request.uri = null;
        return null;
      }).catch(reportFailure);
      return request.uri;
    },
  };
}

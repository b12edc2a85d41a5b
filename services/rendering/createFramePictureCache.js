import { drawSurface } from './drawSurface';
import { schedulePictureDisposal } from './schedulePictureDisposal';
import { beginPicture } from './skiaCanvas';
import { getSurfaceId } from '../../model/records/recordTypes';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { createEmitter } from '../../utils/createEmitter';
import { withNotebookSession } from '../notebook/openNotebookSession';

export const MAX_PICTURE_COUNT = 32;
/** Small enough that the frame on screen, the one leaving it and the prefetches of both fit in the cache. */
const MAX_PREFETCH_COUNT = MAX_PICTURE_COUNT / 2 - 1;

/** Holds a Skia picture of each recently used frame, so that Play shows a prefetched frame at once. */
export function createFramePictureCache({ store, renderer, colors }) {
  /** By frame id, least recently used first: `{picture, loading}`. `loading` is null once an edit outdates it. */
  const entries = new Map();
  const emitter = createEmitter();
  let prefetchQueue = [];

  /** A private session releases the frame's ink as soon as it is recorded. */
  function recordFrame(frame) {
    return withNotebookSession(store, frame.notebookId, async (session) => {
      await session.loadInk(frame.id);
      const recording = beginPicture();
      await drawSurface(recording.canvas, {
        renderer,
        session,
        surface: frame,
        bounds: getSurfaceBounds(frame),
        colors,
      });
      return recording.finish();
    });
  }

  function startLoading(frame, entry) {
    const loading = recordFrame(frame).then((picture) => {
      if (entries.get(frame.id)?.loading !== loading) {
        picture.dispose();
        return;
      }
      schedulePictureDisposal(entry.picture);
      entry.picture = picture;
      emitter.emit();
    });
    return loading;
  }

  function evictEntries(retainedCount) {
    for (const [frameId, entry] of entries) {
      if (entries.size <= retainedCount) return;
      entries.delete(frameId);
      schedulePictureDisposal(entry.picture);
    }
  }

  function loadPicture(frame) {
    const entry = entries.get(frame.id) ?? { picture: null, loading: null };
    entries.delete(frame.id);
    entries.set(frame.id, entry);
    evictEntries(MAX_PICTURE_COUNT);
    entry.loading ??= startLoading(frame, entry);
    return entry.loading;
  }

  return {
    /** Calls the listener whenever a picture has been recorded. */
    subscribe: emitter.subscribe,
    getPicture: (frameId) => entries.get(frameId)?.picture ?? null,
    loadPicture,

    /** Loads `frames` one at a time, in place of those that an earlier call has not reached. */
    async prefetchPictures(frames) {
      const queue = [...new Set(frames)].slice(0, MAX_PREFETCH_COUNT);
      prefetchQueue = queue;
      while (prefetchQueue === queue && queue.length > 0) await loadPicture(queue.shift());
    },

    /** Marks the pictures that show any of `records` for recording again. They stay drawable until then. */
    invalidateRecords(records) {
      for (const record of records) {
        const entry = entries.get(getSurfaceId(record));
        if (entry) entry.loading = null;
      }
    },

    clear() {
      prefetchQueue = [];
      evictEntries(0);
    },
  };
}

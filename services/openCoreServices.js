import { createStore } from 'zustand/vanilla';

import { createLibrary } from './library/createLibrary';
import { createTrash } from './library/createTrash';
import { createSessionPool } from './notebook/createSessionPool';
import { openSettings } from './openSettings';
import { createImageCache } from './rendering/createImageCache';
import { createSkiaRenderer } from './rendering/createSkiaRenderer';
import { createThumbnailCache } from './rendering/createThumbnailCache';
import { loadSkiaFonts } from './rendering/loadSkiaFonts';
import { loadDeviceId } from './storage/loadDeviceId';
import { openMediaFiles } from './storage/openMediaFiles';
import { openRecordStore } from './storage/openRecordStore';

/** Opens the storage, library and rendering that every feature builds on. It edits no record. */
export async function openCoreServices({ fileStore, cacheStore, keyValueStore, clock, assets }) {
  const deviceId = await loadDeviceId({ fileStore, cacheStore });
  const [store, settings, media, fontProvider] = await Promise.all([
    openRecordStore({ fileStore, deviceId, clock }),
    openSettings(keyValueStore),
    openMediaFiles(fileStore),
    loadSkiaFonts(assets),
  ]);
  const library = createLibrary({ store, clock });
  const renderer = createSkiaRenderer({ fontProvider, imageCache: createImageCache({ fileStore, media }) });
  const sessions = createSessionPool(store);
  const itemClipboard = createStore(() => ({ items: [], bounds: null, anchorBounds: null }));
  const trash = createTrash({ store, library, media, sessions, itemClipboard, settings, clock });
  const thumbnails = createThumbnailCache({ store, cacheStore, renderer, library });
  return { store, settings, media, library, renderer, sessions, itemClipboard, trash, thumbnails };
}

import { createStore } from 'zustand/vanilla';

import { openBackups } from './backup/openBackups';
import { createCloud } from './cloud/createCloud';
import { openAccount } from './cloud/openAccount';
import { openExporter } from './export/openExporter';
import { createLibrary } from './library/createLibrary';
import { createTrash } from './library/createTrash';
import { openEditTimes } from './library/openEditTimes';
import { startTrashExpiry } from './library/startTrashExpiry';
import { createSessionPool } from './notebook/createSessionPool';
import { openSettings } from './openSettings';
import { openPdfService } from './pdf/openPdfService';
import { openRecordingServices } from './recording/openRecordingServices';
import { createImageCache } from './rendering/createImageCache';
import { createSkiaRenderer } from './rendering/createSkiaRenderer';
import { createThumbnailCache } from './rendering/createThumbnailCache';
import { loadSkiaFonts } from './rendering/loadSkiaFonts';
import { openRecognitionQueue } from './scan/openRecognitionQueue';
import { openScanDrafts } from './scan/openScanDrafts';
import { openSearch } from './search/openSearch';
import { startSystemSearch } from './search/startSystemSearch';
import { loadDeviceId } from './storage/loadDeviceId';
import { openMediaFiles } from './storage/openMediaFiles';
import { openPersistentState } from './storage/openPersistentState';
import { openRecordStore } from './storage/openRecordStore';
import { startMediaCleanup } from './storage/startMediaCleanup';
import { openSync } from './sync/openSync';

/** Builds the app's long-lived services on top of `adapters`. Screens reach them with `useServices`. */
export async function openServices(adapters) {
  const { fileStore, cacheStore, keyValueStore, clock, assets } = adapters;
  const deviceId = await loadDeviceId({ fileStore, cacheStore });
  const [store, settings, media, fontProvider] = await Promise.all([
    openRecordStore({ fileStore, deviceId, clock }),
    openSettings(keyValueStore),
    openMediaFiles(fileStore),
    loadSkiaFonts(assets),
  ]);
  const library = createLibrary({ store, clock });
  const renderer = createSkiaRenderer({ fontProvider, imageCache: createImageCache({ fileStore, media }) });
  const account = await openAccount(adapters);
  const sessions = createSessionPool(store);
  const itemClipboard = createStore(() => ({ items: [], bounds: null }));
  const trash = createTrash({ store, library, media, sessions, itemClipboard, settings, clock });
  const thumbnails = createThumbnailCache({ store, cacheStore, renderer, library });
  const pdf = await openPdfService(adapters);
  const search = await openSearch(adapters, { store, library, sessions, renderer, pdf });
  const editTimes = await openEditTimes({ store, keyValueStore });
  // Sync opens before anything that can edit a record, so that it sees every edit.
  const sync = await openSync(adapters, {
    store,
    settings,
    media,
    library,
    sessions,
    itemClipboard,
    trash,
    thumbnails,
  });
  // An interrupted restore is finished before a purge could take its media for unreferenced.
  const backups = await openBackups(adapters, { store, library, media, settings });
  startTrashExpiry({ trash, settings });
  await startMediaCleanup(keyValueStore, { store, media, sessions, itemClipboard, settings, clock });
  const cloud = createCloud({ account, firebase: adapters.firebase });

  return {
    account,
    backups,
    cloud,
    store,
    settings,
    media,
    library,
    renderer,
    sessions,
    sync,
    trash,
    exporter: await openExporter(adapters, { store, library, renderer }),
    editTimes,
    canvasViewports: await openPersistentState(keyValueStore, 'canvasViewports'),
    scanDrafts: await openScanDrafts({ store, fileStore, keyValueStore }),
    recognitionQueue: await openRecognitionQueue({ store, adapters }),
    itemClipboard,
    thumbnails,
    pdf,
    search,
    systemSearchStatus: startSystemSearch(adapters, { library, settings, sessions, editTimes }),
    ...(await openRecordingServices(adapters, { store, library, media, account, cloud })),
  };
}

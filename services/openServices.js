import { openBackups } from './backup/openBackups';
import { createCloud } from './cloud/createCloud';
import { openAccount } from './cloud/openAccount';
import { openExporter } from './export/openExporter';
import { openEditTimes } from './library/openEditTimes';
import { startTrashExpiry } from './library/startTrashExpiry';
import { openCoreServices } from './openCoreServices';
import { openTextDrafts } from './openTextDrafts';
import { openPdfService } from './pdf/openPdfService';
import { openRecordingServices } from './recording/openRecordingServices';
import { openRecognitionQueue } from './scan/openRecognitionQueue';
import { openScanDrafts } from './scan/openScanDrafts';
import { openSearch } from './search/openSearch';
import { startSystemSearch } from './search/startSystemSearch';
import { openPersistentState } from './storage/openPersistentState';
import { startMediaCleanup } from './storage/startMediaCleanup';
import { openSync } from './sync/openSync';

/** Builds the app's long-lived services on top of `adapters`. Screens reach them with `useServices`. */
export async function openServices(adapters) {
  const { fileStore, keyValueStore, clock, firebase, network } = adapters;
  const core = await openCoreServices(adapters);
  const { store } = core;
  const account = await openAccount(adapters);
  const cloud = createCloud({ account, firebase, network });
  const pdf = await openPdfService(adapters);
  const search = await openSearch(adapters, { ...core, pdf });
  const editTimes = await openEditTimes({ store, keyValueStore });
  // Sync opens before anything that can edit a record, so that it sees every edit.
  const sync = await openSync(adapters, core);
  // An interrupted restore is finished before a purge could take its media for unreferenced.
  const backups = await openBackups(adapters, core);
  startTrashExpiry(core);
  await startMediaCleanup(keyValueStore, { ...core, clock });

  return {
    ...core,
    account,
    cloud,
    pdf,
    search,
    editTimes,
    sync,
    backups,
    exporter: await openExporter(adapters, core),
    canvasViewports: await openPersistentState(keyValueStore, 'canvasViewports'),
    openFrameIds: await openPersistentState(keyValueStore, 'openFrameIds'),
    scanDrafts: await openScanDrafts({ store, fileStore, keyValueStore }),
    textDrafts: await openTextDrafts({ store, keyValueStore }),
    recognitionQueue: await openRecognitionQueue({ store, adapters }),
    systemSearchStatus: startSystemSearch(adapters, { ...core, editTimes }),
    ...(await openRecordingServices(adapters, { ...core, account, cloud })),
  };
}

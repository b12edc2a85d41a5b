import { openConflictMonitor } from './conflicts/openConflictMonitor';
import { openTrashGuard } from './conflicts/openTrashGuard';
import { createDriveClient } from './createDriveClient';
import { findReferringRecords } from './mediaReferences';
import { openLedger } from './openLedger';
import { openMarkerSet } from './openMarkerSet';
import { openOutbox } from './openOutbox';
import { planMediaTransfers } from './planMediaTransfers';
import { pullBatches } from './pullBatches';
import { listUnsentScopes, pushBatches } from './pushBatches';
import { downloadMedia, removeDeletedMedia, uploadMedia } from './transferMedia';

/**
 * @typedef {object} SyncResult
 * @property {number} incompleteBatchCount Listed batches that have not arrived whole.
 * @property {boolean} hasNewerFormat The drive holds data that only a newer version of the app reads.
 * @property {boolean} hasExpiredFiles A local media file has outlived its retention period.
 */

async function exchangeMedia(run) {
  const { incompleteBatchCount, hasNewerFormat } = run.result;
  const plan = await planMediaTransfers(run);
  run.result.hasExpiredFiles = plan.hasExpiredFiles;
  Object.assign(run.mediaBacklog, {
    missingFileCount: plan.missingFiles.length,
    unsentFileCount: plan.uploads.length,
  });
  // A batch that was not merged may refer to a file that looks deleted.
  if (incompleteBatchCount === 0 && !hasNewerFormat) await removeDeletedMedia(run, plan);
  await downloadMedia(run, plan);
  await uploadMedia(run, plan);
  await run.ledger.saveState();
}

async function exchangeChanges(run) {
  await pullBatches(run);
  run.result.hasNewerFormat = run.listing.hasNewerFormat || run.invalidBatchNames.size > 0;
  try {
    await pushBatches(run);
  } catch (error) {
    // A full drive can still deliver files, and removing deleted ones makes room.
    if (error.code === 'drive-full') await exchangeMedia(run);
    throw error;
  }
  await exchangeMedia(run);
  return run.result;
}

/** Opens the protocol's state on this device. `compaction` overrides the limits in `pushBatches.js`. */
export async function openSyncEngine({ store, fileStore, media, clock, compaction }) {
  const ledger = await openLedger({ store, fileStore });
  const storage = { store, fileStore, ledger };
  const outbox = await openOutbox(storage);
  const context = {
    ...storage,
    media,
    clock,
    compaction,
    outbox,
    conflictMonitor: await openConflictMonitor(storage),
    trashGuard: await openTrashGuard({ ...storage, outbox, clock }),
    uploadMarkers: await openMarkerSet(storage, 'sync/uploads'),
    invalidBatchNames: new Set(),
    mediaBacklog: { missingFileCount: 0, unsentFileCount: 0 },
  };

  return {
    conflictMonitor: context.conflictMonitor,
    canExpire: context.trashGuard.canExpire,
    /** Returns the scopes still to send, and how many media files the last run left to transfer. */
    getBacklog: () => ({ ...context.mediaBacklog, unsentScopes: listUnsentScopes(context) }),
    findReferringRecords: (fileName) => findReferringRecords(context, fileName),

    /**
     * Runs one sync and resolves to its `SyncResult`. Runs must not overlap. `onProgress` receives
     * `{phase, completedCount, totalCount}` for the phases 'pull', 'push', 'download' and 'upload'.
     */
    async runSync(mediaStore, onProgress = () => {}) {
      if (!ledger.isInitialized()) await ledger.initialize();
      await context.conflictMonitor.refreshConflicts();
      const driveClient = createDriveClient({ ...context, mediaStore });
      const listing = await driveClient.listFiles();
      return exchangeChanges({
        ...context,
        driveClient,
        listing,
        onProgress,
        result: { incompleteBatchCount: 0 },
      });
    },
  };
}

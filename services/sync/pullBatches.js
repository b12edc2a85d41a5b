import { decodeBatch } from './batchCodec';
import { findOverruledTombstones, keepRestoredContents } from './conflicts/keepRestoredContents';
import { parseBatchName } from './driveNames';
import { updateMediaReferences } from './mediaReferences';
import { getScope, sortScopes } from './scopes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { planWrites } from '../storage/planWrites';

/** The ledger is saved after this many scopes, which bounds the work that an interrupted run repeats. */
export const CHECKPOINT_SCOPE_COUNT = 20;
const MERGE_SLICE_LENGTH = 200;

async function mergeInSlices({ store, trashGuard }, revisions) {
  if (revisions.length === 0) return;
  const yieldIfDue = createTimeSlicer();
  for (const [key, group] of planWrites(revisions)) {
    await store.withPartitions([key], async () => {
      for (let index = 0; index < group.length; index += MERGE_SLICE_LENGTH) {
        const event = await store.mergeRevisions(group.slice(index, index + MERGE_SLICE_LENGTH));
        trashGuard.handleMerge(event);
        await yieldIfDue();
      }
    });
  }
}

/** Overruled tombstones come last, so that the contents that are saved again include every other edit. */
async function mergeRevisions(run, scope, revisions) {
  const overruledTombstones = await findOverruledTombstones(run.store, scope, revisions);
  const deferredRevisions = new Set(overruledTombstones);
  const otherRevisions = revisions.filter((revision) => !deferredRevisions.has(revision));
  await mergeInSlices(run, otherRevisions);
  await keepRestoredContents(run.store, overruledTombstones);
  await mergeInSlices(run, overruledTombstones);
}

/** Resolves to the revisions of `batch`, or to null if it cannot be merged yet. */
async function readBatch({ driveClient, invalidBatchNames, result }, batch) {
  const bytes = await driveClient.downloadFile(batch);
  if (!bytes) {
    result.incompleteBatchCount += 1;
    return null;
  }
  try {
    return await decodeBatch(bytes);
  } catch (error) {
    // The checksum matched, so a newer version of the app wrote it. An update will merge it.
    console.warn(`cannot merge ${batch.name}`, error);
    invalidBatchNames.add(batch.name);
    return null;
  }
}

async function mergeBatches(run, scope, batches) {
  const revisionsByName = new Map();
  for (const batch of batches) {
    const revisions = await readBatch(run, batch);
    if (revisions) revisionsByName.set(batch.name, revisions);
  }
  const revisions = [...revisionsByName.values()].flat();
  if (revisions.length > 0) {
    await mergeRevisions(run, scope, revisions);
    await run.conflictMonitor.refreshConflicts();
    await updateMediaReferences(run, scope);
    await run.store.flush();
  }
  run.ledger.getEntry(scope).batchNames.push(...revisionsByName.keys());
}

/** A batch may leave the drive only after a later full batch of its author. Any other loss is refilled. */
function forgetMissingBatches(entry, listedBatches) {
  const listedNames = new Set(listedBatches.map((batch) => batch.name));
  entry.batchNames = entry.batchNames.filter((name) => {
    if (listedNames.has(name)) return true;
    const { deviceId, sequence } = parseBatchName(name);
    const successors = listedBatches.filter(
      (batch) => batch.isFull && batch.deviceId === deviceId && batch.sequence > sequence,
    );
    entry.needsFullBatch ||= successors.length === 0;
    return successors.length > 0 && successors.every((batch) => !entry.batchNames.includes(batch.name));
  });
}

/** Makes the run merge again every batch of a scope that has a newly found damaged file. */
function requestRepairs({ store, ledger }) {
  for (const path of store.status.getState().damagedPaths) {
    if (ledger.getRepairedPaths().includes(path)) continue;
    Object.assign(ledger.getEntry(getScope(path)), { batchNames: [], needsFullBatch: true });
    ledger.getRepairedPaths().push(path);
  }
}

/** Merges every listed batch that this device has not merged. */
export async function pullBatches(run) {
  const { ledger, listing, invalidBatchNames, onProgress } = run;
  const listBatches = (scope) => listing.batchesByScope.get(scope) ?? [];

  function listNewBatches(scope) {
    const knownNames = new Set(ledger.getEntry(scope).batchNames);
    return listBatches(scope).filter(({ name }) => !knownNames.has(name) && !invalidBatchNames.has(name));
  }

  requestRepairs(run);
  const scopes = sortScopes([...listing.batchesByScope.keys()]).filter(
    (scope) => listNewBatches(scope).length > 0,
  );
  for (const [index, scope] of scopes.entries()) {
    onProgress({ phase: 'pull', completedCount: index, totalCount: scopes.length });
    await mergeBatches(run, scope, listNewBatches(scope));
    if ((index + 1) % CHECKPOINT_SCOPE_COUNT === 0) await ledger.saveState();
  }
  run.trashGuard.restoreEditedNotebooks();
  ledger.listScopes().forEach((scope) => forgetMissingBatches(ledger.getEntry(scope), listBatches(scope)));
  await ledger.saveState();
}

import { encodeBatch } from './batchCodec';
import { formatBatchName, parseBatchName } from './driveNames';
import { updateMediaReferences } from './mediaReferences';
import { CHECKPOINT_SCOPE_COUNT } from './pullBatches';
import { getScope, LIBRARY_SCOPE, sortScopes } from './scopes';
import { computeChecksum } from '../../utils/checksum';
import { clampNumber } from '../../utils/clampNumber';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { isNotebookPurged } from '../library/isNotebookPurged';
import { LIBRARY_KEY } from '../storage/partitionKeys';

/** A large notebook is compacted less often, so that its full batches add about `bytesPerBatch` to each delta. */
const COMPACTION = { minBatchCount: 16, maxBatchCount: 256, bytesPerBatch: 16 * 1024 };

function listOwnBatches(store, { batchNames }) {
  return batchNames.map(parseBatchName).filter(({ deviceId }) => deviceId === store.deviceId);
}

/** Returns whether the notebook `scope` is purged, while this device's batches may still hold its contents. */
function needsErasure({ store, ledger }, scope) {
  const entry = ledger.getEntry(scope);
  return isNotebookPurged(store, scope) && !entry.isErased && listOwnBatches(store, entry).length > 0;
}

export function listUnsentScopes({ store, ledger, outbox }) {
  const incompleteScopes = ledger
    .listScopes()
    .filter((scope) => ledger.getEntry(scope).needsFullBatch || needsErasure({ store, ledger }, scope));
  return sortScopes([...outbox.listScopes(), ...incompleteScopes]);
}

async function readRevisions(store, keys, includesRevision = () => true) {
  const yieldIfDue = createTimeSlicer();
  const groups = [];
  for (const key of keys) {
    const revisions = await store.withPartitions([key], ([partition]) => partition.listRevisions());
    groups.push(revisions.filter((revision) => includesRevision(key, revision)));
    await yieldIfDue();
  }
  return groups.flat();
}

async function readAllRevisions(store, scope) {
  return readRevisions(store, scope === LIBRARY_SCOPE ? [LIBRARY_KEY] : await store.listPartitionKeys(scope));
}

/** The library's batch may arrive later. Until then, the Trash would offer to restore an emptied notebook. */
function includePurgedNotebook(store, scope, revisions) {
  const hasPurgedContents = revisions.some(({ notebookId, purgeVector }) => notebookId && purgeVector);
  return hasPurgedContents ? [...store.libraryPartition.getSiblings(scope), ...revisions] : revisions;
}

function needsRepair({ store, ledger }, scope) {
  const { damagedPaths } = store.status.getState();
  return damagedPaths.some((path) => getScope(path) === scope && !ledger.getRepairedPaths().includes(path));
}

async function uploadBatch({ store, ledger, driveClient }, { scope, revisions, isFull, ownBatches }) {
  const entry = ledger.getEntry(scope);
  const bytes = await encodeBatch(includePurgedNotebook(store, scope, revisions));
  const sequence = await ledger.allocateSequence(Math.max(0, ...ownBatches.map((batch) => batch.sequence)));
  const checksum = await computeChecksum(bytes);
  const name = formatBatchName({ scope, deviceId: store.deviceId, sequence, isFull, checksum });
  entry.isErased = false;
  await driveClient.uploadFile(name, bytes);
  entry.batchNames.push(name);
  if (isFull) entry.fullByteCount = bytes.length;
}

async function pushScope(run, scope, edits) {
  const { store, ledger, driveClient } = run;
  const entry = ledger.getEntry(scope);
  const ownBatches = listOwnBatches(store, entry);
  const { minBatchCount, maxBatchCount, bytesPerBatch } = { ...COMPACTION, ...run.compaction };
  const isErasing = needsErasure(run, scope);
  const needsCompaction =
    isErasing ||
    ownBatches.length >= clampNumber(entry.fullByteCount / bytesPerBatch, minBatchCount, maxBatchCount);
  const sendsEverything = entry.needsFullBatch || needsCompaction;

  const revisions = sendsEverything
    ? await readAllRevisions(store, scope)
    : await readRevisions(store, edits.keys, edits.includes);
  // A damaged partition may lack revisions that only this device's earlier batches still hold.
  const isFull = sendsEverything && revisions.length > 0 && !needsRepair(run, scope);
  if (revisions.length > 0) await uploadBatch(run, { scope, revisions, isFull, ownBatches });
  await updateMediaReferences(run, scope);
  entry.needsFullBatch = false;

  if (!needsCompaction || !isFull) return;
  for (const { name } of ownBatches) await driveClient.removeFile(name);
  entry.isErased = isErasing;
}

/** Uploads one batch for each scope that has something the drive lacks. */
export async function pushBatches(run) {
  const { ledger, outbox, onProgress } = run;
  const scopes = listUnsentScopes(run);
  const sentEdits = [];

  async function saveCheckpoint() {
    await ledger.saveState();
    sentEdits.splice(0).forEach((edits) => edits.acknowledge());
  }

  try {
    for (const [index, scope] of scopes.entries()) {
      onProgress({ phase: 'push', completedCount: index, totalCount: scopes.length });
      const edits = outbox.takeEdits(scope);
      await pushScope(run, scope, edits);
      sentEdits.push(edits);
      if (sentEdits.length === CHECKPOINT_SCOPE_COUNT) await saveCheckpoint();
    }
  } finally {
    await saveCheckpoint();
  }
}

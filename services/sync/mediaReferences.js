// The ledger caches each notebook's media references, so that a run without changes loads no partition.
import { LIBRARY_SCOPE } from './scopes';
import { getMediaFileNames } from '../../model/records/recordTypes';
import { getItemsKey } from '../storage/partitionKeys';

/** Combines `[fileName, deletedAt]` pairs. A file is live (null) if any reference to it is. */
function combineReferences(references) {
  const combined = {};
  for (const [fileName, deletedAt] of references) {
    const isLive = deletedAt === null || combined[fileName] === null;
    combined[fileName] = isLive ? null : Math.max(deletedAt, combined[fileName] ?? 0);
  }
  return combined;
}

function listReferences(revision) {
  const deletedAt = revision.isTombstone ? revision.updatedAt : null;
  return getMediaFileNames(revision).map((fileName) => [fileName, deletedAt]);
}

export async function updateMediaReferences({ store, ledger }, scope) {
  if (scope === LIBRARY_SCOPE) return;
  ledger.getEntry(scope).media = await store.withPartitions([getItemsKey(scope)], ([partition]) =>
    // A recovered PDF is among the records, although its only revision is a tombstone.
    combineReferences([...partition.listRevisions(), ...partition.records.values()].flatMap(listReferences)),
  );
}

/** Returns `[{fileName, deletedAt}]` for every media file that a record or tombstone refers to. */
export function listMediaReferences(ledger) {
  const references = ledger.listScopes().flatMap((scope) => Object.entries(ledger.getEntry(scope).media));
  return Object.entries(combineReferences(references)).map(([fileName, deletedAt]) => ({
    fileName,
    deletedAt,
  }));
}

/** Resolves to the live records that refer to `fileName`. */
export function findReferringRecords({ store, ledger }, fileName) {
  const scopes = ledger.listScopes().filter((scope) => ledger.getEntry(scope).media[fileName] === null);
  return store.withPartitions(scopes.map(getItemsKey), (partitions) =>
    partitions
      .flatMap((partition) => [...partition.records.values()])
      .filter((record) => getMediaFileNames(record).includes(fileName)),
  );
}

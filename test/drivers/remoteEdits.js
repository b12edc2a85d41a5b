import { createChangeRevisions } from '../../model/records/revisions';

function mergeRemoteChange(store, record, change) {
  const author = { deviceId: 'remote', now: record.updatedAt + 1 };
  return store.mergeRevisions(createChangeRevisions(change, [record], author));
}

/** Merges the revision of another device that has set `fields` on `record`. */
export function mergeRemoteEdit(store, record, fields) {
  return mergeRemoteChange(store, record, { upserts: [{ ...record, ...fields }], deletions: [] });
}

/** Merges the tombstone of another device that has deleted `record`. */
export function mergeRemoteDeletion(store, record) {
  return mergeRemoteChange(store, record, { upserts: [], deletions: [record] });
}

import { openMarkerSet } from './openMarkerSet';
import { getScope } from './scopes';
import { groupBy } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { getPartitionKey } from '../storage/partitionKeys';

function parseMarker(marker) {
  const [key, startTime, deviceId] = marker.split('.');
  return { marker, key, scope: getScope(key), startTime: Number(startTime), deviceId };
}

function includesRevision({ startTime, deviceId }, { updatedAt, versionVector }) {
  return updatedAt >= startTime && Object.keys(versionVector).some((key) => key.startsWith(deviceId));
}

/**
 * Tracks the local edits that are not on the drive. An entry stands for this device's revisions of one
 * partition from `startTime` on. It is saved before the first of them, and later ones cost no write.
 */
export async function openOutbox({ store, fileStore, ledger }) {
  const markers = await openMarkerSet({ store, fileStore }, 'sync/outbox');
  const listEntries = () => markers.list().map(parseMarker);
  /** By partition key, the `startTime` of an entry that no upload has taken. */
  const openStartTimes = new Map(
    listEntries()
      .filter(({ deviceId }) => deviceId === store.deviceId)
      .map(({ key, startTime }) => [key, startTime]),
  );

  store.subscribeBeforeWrite(({ origin, revisions }) => {
    if (origin !== 'local' || !ledger.isInitialized()) return;
    for (const [key, group] of groupBy(revisions, getPartitionKey)) {
      const startTime = Math.floor(
        group.reduce((time, { updatedAt }) => Math.min(time, updatedAt), Infinity),
      );
      if (startTime >= (openStartTimes.get(key) ?? Infinity)) continue;
      openStartTimes.set(key, startTime);
      markers.add([key, startTime, store.deviceId, createId()].join('.'));
    }
  });

  return {
    listScopes: () => [...new Set(markers.list().map(getScope))],

    /** Takes the present edits of `scope` for an upload. They stay in the outbox until `acknowledge`. */
    takeEdits(scope) {
      const entries = markers
        .list()
        .filter((marker) => getScope(marker) === scope)
        .map(parseMarker);
      const entriesByKey = groupBy(entries, ({ key }) => key);
      entries.forEach(({ key }) => openStartTimes.delete(key));
      return {
        keys: [...entriesByKey.keys()],
        includes: (key, revision) => entriesByKey.get(key).some((entry) => includesRevision(entry, revision)),
        acknowledge: () => entries.forEach(({ marker }) => markers.delete(marker)),
      };
    },
  };
}

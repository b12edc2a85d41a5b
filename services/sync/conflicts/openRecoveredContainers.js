import { findRecoveredContentIds, findRecoveredFolderIds } from './findRecoveredIds';
import { getReferenceIds, getSurfaceId } from '../../../model/records/recordTypes';
import { getInkKey, getItemsKey, LIBRARY_KEY } from '../../storage/partitionKeys';
import { openMarkerSet } from '../openMarkerSet';
import { LIBRARY_SCOPE } from '../scopes';

/**
 * Tells the store which deleted containers have live contents. That depends on other partitions, so the
 * answer is cached on the device, as `SCOPE/ID` markers, and the Library opens without loading them.
 */
export async function openRecoveredContainers({ store, fileStore }) {
  const markers = await openMarkerSet({ store, fileStore }, 'sync/recovered');
  const { libraryPartition } = store;

  function setIsRecovered(marker, isRecovered) {
    const [scope, id] = marker.split('/');
    markers.setIsPresent(marker, isRecovered);
    store.setIsRecovered(
      [LIBRARY_SCOPE, id].includes(scope) ? LIBRARY_KEY : getItemsKey(scope),
      id,
      isRecovered,
    );
  }

  function listMarkers(scope) {
    return markers.list().filter((marker) => marker.startsWith(scope));
  }

  function replaceRecoveredIds(scope, ids) {
    const newMarkers = [...ids].map((id) => `${scope}/${id}`);
    for (const marker of new Set([...listMarkers(scope), ...newMarkers])) {
      setIsRecovered(marker, newMarkers.includes(marker));
    }
  }

  markers.list().forEach((marker) => setIsRecovered(marker, true));

  return {
    hasRecoveredIds: (scope) => listMarkers(scope).length > 0,
    refreshFolders: () => replaceRecoveredIds(LIBRARY_SCOPE, findRecoveredFolderIds(libraryPartition)),

    /** Returns whether `record`, which is inside a notebook, depends on a container that is not shown. */
    isInDeletedContainer(record) {
      const partitions = [libraryPartition, store.findLoadedPartition(getItemsKey(record.notebookId))];
      return [record.notebookId, getSurfaceId(record), ...getReferenceIds(record)].some((id) =>
        partitions.some((partition) => partition?.deletedContainers.has(id) && !partition.records.has(id)),
      );
    },

    async refreshNotebook(notebookId, itemsPartition) {
      const { records, deletedContainers } = itemsPartition;
      const inkKeys = [...deletedContainers.keys()].map((id) => getInkKey(notebookId, id));
      await store.withPartitions(inkKeys, () => {
        const hasInk = (id) => store.findLoadedPartition(getInkKey(notebookId, id))?.records.size > 0;
        const ids = findRecoveredContentIds(itemsPartition, hasInk);
        const hasContents = ids.size > 0 || [...records.keys()].some((id) => !deletedContainers.has(id));
        if (hasContents && libraryPartition.deletedContainers.has(notebookId)) ids.add(notebookId);
        replaceRecoveredIds(notebookId, ids);
      });
    },
  };
}

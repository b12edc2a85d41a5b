import { getMediaFileNames } from '../../model/records/recordTypes';
import { withNotebookPartitions } from '../library/withNotebookPartitions';

export function listMediaFileNames(revisions) {
  return [...new Set(revisions.flatMap(getMediaFileNames))];
}

/** Resolves to the live `revisions` inside a notebook, and whether one of its partitions `isDamaged`. */
export function readNotebookRevisions(store, notebookId) {
  return withNotebookPartitions(store, notebookId, (partitions) => ({
    revisions: partitions.flatMap((partition) => partition.listLiveRevisions()),
    isDamaged: partitions.some((partition) => partition.isDamaged),
  }));
}

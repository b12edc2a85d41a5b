import { openPersistentState } from './openPersistentState';
import { removeUnreferencedMedia } from './removeUnreferencedMedia';
import { getMediaFileNames } from '../../model/records/recordTypes';

/** The cleanup reads every notebook, so it stays out of the launch. */
const CLEANUP_DELAY_MS = 20_000;

/**
 * Frees the space of deleted PDFs, images and recordings after the next launch, when no undo can bring them
 * back. `services` is what `removeUnreferencedMedia` takes.
 */
export async function startMediaCleanup(keyValueStore, services) {
  const state = await openPersistentState(keyValueStore, 'mediaCleanup', { defaults: { deletionCount: 0 } });
  const earlierDeletionCount = state.getState().deletionCount;
  const addDeletions = (count) =>
    state.setState(({ deletionCount }) => ({ deletionCount: deletionCount + count }));

  function removeMedia() {
    removeUnreferencedMedia(services).then(
      () => addDeletions(-earlierDeletionCount),
      (error) => console.warn('media removal failed', error),
    );
  }

  services.store.subscribe(({ revisions }) => {
    if (revisions.some((revision) => revision.isTombstone && getMediaFileNames(revision).length > 0))
      addDeletions(1);
  });
  if (earlierDeletionCount > 0) setTimeout(removeMedia, CLEANUP_DELAY_MS);
}

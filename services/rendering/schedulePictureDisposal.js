/** The UI thread may still be drawing a replaced picture, so it is disposed no sooner than this. */
export const DISPOSAL_DELAY_MS = 1000;

/**
 * Disposes `picture`, if any. The delay starts after the present task, however long that takes, because
 * the UI thread receives the replacement only then.
 */
export function schedulePictureDisposal(picture) {
  if (picture) setTimeout(() => setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS), 0);
}

/** The UI thread may still be drawing a replaced picture, so it is disposed no sooner than this. */
export const DISPOSAL_DELAY_MS = 1000;

/** Disposes `picture`, if any, after `DISPOSAL_DELAY_MS`. */
export function schedulePictureDisposal(picture) {
  if (picture) setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS);
}

export const DISPOSAL_DELAY_MS = 1000;

/** Disposes `picture`, if any, after a delay, because the UI thread may still be drawing it. */
export function schedulePictureDisposal(picture) {
  if (picture) setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS);
}

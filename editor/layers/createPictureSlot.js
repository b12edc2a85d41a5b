import { makeMutable } from 'react-native-reanimated';

import { recordPicture } from '../../services/rendering/skiaCanvas';

/** The UI thread may still be drawing a replaced picture, so it is disposed no sooner than this. */
const RETENTION_MS = 1000;

/** A shared value that holds a Skia picture, and disposes the pictures that it no longer shows. */
export function createPictureSlot() {
  const emptyPicture = recordPicture(() => {});
  const sharedPicture = makeMutable(emptyPicture);
  const replacedPictures = [];
  let currentPicture = emptyPicture;

  function setPicture(picture) {
    const now = performance.now();
    while (replacedPictures[0]?.replacedAt < now - RETENTION_MS) replacedPictures.shift().picture.dispose();
    if (currentPicture !== emptyPicture) replacedPictures.push({ picture: currentPicture, replacedAt: now });
    currentPicture = picture;
    sharedPicture.set(picture);
  }

  return { sharedPicture, setPicture, clearPicture: () => setPicture(emptyPicture) };
}

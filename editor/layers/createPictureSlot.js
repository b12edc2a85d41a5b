import { makeMutable } from 'react-native-reanimated';

import { DISPOSAL_DELAY_MS } from '../../services/rendering/schedulePictureDisposal';
import { recordPicture } from '../../services/rendering/skiaCanvas';

/** A shared value that holds a Skia picture, and disposes the pictures that it no longer shows. */
export function createPictureSlot() {
  const emptyPicture = recordPicture(() => {});
  const sharedPicture = makeMutable(emptyPicture);
  const replacedPictures = [];
  let currentPicture = emptyPicture;

  function setPicture(picture) {
    const now = performance.now();
    while (replacedPictures[0]?.replacedAt < now - DISPOSAL_DELAY_MS)
      replacedPictures.shift().picture.dispose();
    if (currentPicture !== emptyPicture) replacedPictures.push({ picture: currentPicture, replacedAt: now });
    currentPicture = picture;
    sharedPicture.set(picture);
  }

  return { sharedPicture, setPicture, clearPicture: () => setPicture(emptyPicture) };
}

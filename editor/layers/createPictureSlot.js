import { makeMutable } from 'react-native-reanimated';

import { schedulePictureDisposal } from '../../services/rendering/schedulePictureDisposal';
import { recordPicture } from '../../services/rendering/skiaCanvas';

/** A shared value that holds a Skia picture, and disposes the pictures that it no longer shows. */
export function createPictureSlot() {
  const emptyPicture = recordPicture(() => {});
  const sharedPicture = makeMutable(emptyPicture);
  let currentPicture = emptyPicture;

  function setPicture(picture) {
    if (currentPicture !== emptyPicture) schedulePictureDisposal(currentPicture);
    currentPicture = picture;
    sharedPicture.set(picture);
  }

  return { sharedPicture, setPicture, clearPicture: () => setPicture(emptyPicture) };
}

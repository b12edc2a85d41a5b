import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { createFramePictureCache } from '../../../services/rendering/createFramePictureCache';

/**
 * Returns `{picture, outgoingPicture, error}` for the present frame of `playback` and the one that it
 * replaces. A picture is null while it loads. The frames that the hotspots lead to are prefetched.
 */
export function useFramePictures(session, { frame, hotspots, lastMove }) {
  const { store, renderer, media } = useServices();
  const { colors } = useTheme();
  const [failure, setFailure] = useState(null);
  const cache = useMemo(
    () => createFramePictureCache({ store, renderer, colors }),
    [store, renderer, colors],
  );
  const picture = useSyncExternalStore(cache.subscribe, () => cache.getPicture(frame.id));
  const outgoingPicture = useSyncExternalStore(cache.subscribe, () =>
    cache.getPicture(lastMove?.fromFrameId),
  );

  useEffect(() => cache.clear, [cache]);

  useEffect(() => {
    function loadPicture() {
      cache.loadPicture(frame).catch((error) => setFailure({ frameId: frame.id, error }));
    }
    function refreshPictures(changedRecords) {
      cache.invalidateRecords(changedRecords);
      loadPicture();
    }
    loadPicture();
    const unsubscribeFromEdits = session.subscribe((updates) =>
      refreshPictures(updates.map(({ previous, current }) => current ?? previous)),
    );
    const unsubscribeFromMedia = media.subscribe((fileName) =>
      refreshPictures(session.getRecords('imageItem').filter(({ imageUri }) => imageUri === fileName)),
    );
    return () => {
      unsubscribeFromEdits();
      unsubscribeFromMedia();
    };
  }, [cache, session, media, frame]);

  useEffect(() => {
    if (!picture) return;
    const targetFrames = hotspots.map((hotspot) => session.getRecord(hotspot.targetFrameId)).filter(Boolean);
    cache.prefetchPictures(targetFrames).catch((error) => console.warn('frame prefetch failed', error));
  }, [cache, session, hotspots, picture]);

  return {
    picture,
    outgoingPicture,
    error: failure?.frameId === frame.id && !picture ? failure.error : null,
  };
}

import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { createFramePictureCache } from '../../../services/rendering/createFramePictureCache';

/** Returns the picture of `frame`, and records ahead the frames that its `hotspots` lead to. */
export function useFramePicture({ session, frame, hotspots }) {
  const { renderer } = useServices();
  const { colors } = useTheme();
  const cache = useMemo(
    () => createFramePictureCache({ renderer, session, colors }),
    [renderer, session, colors],
  );
  const [lastLoadedPicture, setLastLoadedPicture] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    async function loadPictures() {
      await cache.loadPicture(frame);
      if (isCurrent) setLastLoadedPicture(cache.getPicture(frame));
      for (const { targetFrameId } of hotspots) {
        const targetFrame = session.getRecord(targetFrameId);
        if (isCurrent && targetFrame) await cache.loadPicture(targetFrame);
      }
    }
    loadPictures();
    return () => {
      isCurrent = false;
    };
  }, [cache, session, frame, hotspots]);

  return cache.getPicture(frame) ?? lastLoadedPicture;
}

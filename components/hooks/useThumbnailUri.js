import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getThumbnailKey } from '../../services/rendering/createThumbnailCache';

const REFRESH_DELAY_MS = 600;

/**
 * Returns the image URI of a frame or page or, without `surfaceId`, of the notebook's cover. It is
 * refreshed when editing pauses. While it `isOffscreen` or its screen is covered, the last URI stays and nothing
 * is rendered.
 */
export function useThumbnailUri({ notebookId, surfaceId, isOffscreen = false }) {
  const { thumbnails } = useServices();
  const { scheme } = useTheme();
  const isVisible = useIsFocused() && !isOffscreen;
  const [thumbnail, setThumbnail] = useState(null);
  const key = getThumbnailKey({ notebookId, surfaceId });

  useEffect(() => {
    if (!isVisible) return undefined;
    const controller = new AbortController();
    let refreshTimer;

    async function refreshUri() {
      const uri = await thumbnails.getUri({ notebookId, surfaceId }, scheme, controller.signal);
      if (!controller.signal.aborted) setThumbnail({ key, uri });
    }

    refreshUri();
    const unsubscribe = thumbnails.subscribe((staleKey) => {
      if (staleKey !== key) return;
      clearTimeout(refreshTimer);
      refreshTimer = setTimeout(refreshUri, REFRESH_DELAY_MS);
    });
    return () => {
      controller.abort();
      clearTimeout(refreshTimer);
      unsubscribe();
    };
  }, [thumbnails, key, notebookId, surfaceId, scheme, isVisible]);

  // A recycled list cell must not show the picture of its previous record.
  return thumbnail?.key === key ? thumbnail.uri : null;
}

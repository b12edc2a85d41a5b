import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { createStylesHook, useTheme } from '../../../context/ThemeContext';
import { expandBounds } from '../../../model/geometry/bounds';
import { getItemsBounds } from '../../../model/items/items';
import { getSurfaceId } from '../../../model/records/recordTypes';
import { getContent } from '../../../model/records/revisions';
import { withNotebookSession } from '../../../services/notebook/openNotebookSession';
import { drawItems } from '../../../services/rendering/drawSurface';
import { renderPng } from '../../../services/rendering/skiaCanvas';
import { SPACING } from '../../../theme/metrics';

const MAX_PIXEL_SIDE = 560;
const MARGIN = 20;

/** Resolves to a data URI of a picture of `items` alone, or to null if none of them can be drawn. */
async function renderItems({ renderer, session, items, colors }) {
  await session.loadInk(getSurfaceId(items[0]));
  const visibleItems = items.filter(session.isVisible).map(getContent);
  if (visibleItems.length === 0) return null;
  const bounds = expandBounds(getItemsBounds(visibleItems, session.getRecord), MARGIN);
  const bytes = await renderPng(bounds, MAX_PIXEL_SIDE / Math.max(bounds.w, bounds.h), (canvas) =>
    drawItems(canvas, { renderer, session, items: visibleItems, colors }),
  );
  return `data:image/png;base64,${fromByteArray(bytes)}`;
}

export function ItemsPreview({ items }) {
  const { store, renderer } = useServices();
  const { colors } = useTheme();
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    withNotebookSession(store, items[0].notebookId, (session) =>
      renderItems({ renderer, session, items, colors }),
    ).then(
      (uri) => isCurrent && setPreview({ item: items[0], uri }),
      (error) => console.warn(`cannot draw a preview of ${items[0].id}`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [store, renderer, items, colors]);

  // A recycled list cell must not show the picture of its previous conflict.
  const uri = preview?.item.id === items[0].id ? preview.uri : null;
  return <Image source={uri} alt="" contentFit="contain" cachePolicy="none" style={useStyles().preview} />;
}

const useStyles = createStylesHook((colors) => ({
  preview: { height: 124, borderRadius: SPACING.sm, backgroundColor: colors.pageBackground },
}));

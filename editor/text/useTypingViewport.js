import { useEffect, useState } from 'react';
import { withTiming } from 'react-native-reanimated';

import { constrainViewport } from '../../model/geometry/viewport';
import { getTypingViewport } from '../../model/text/getTypingViewport';
import { DURATIONS_MS } from '../../theme/metrics';

const TIMING = { duration: DURATIONS_MS.medium };

/**
 * Keeps `text` (`{bounds, fontSize}`) legible inside `area`, and returns the zoom that this takes. A frame or
 * page may have to move past its usual limits, so it returns to where it was afterwards.
 */
export function useTypingViewport(editor, text, area) {
  const { viewport, limits, getViewport } = editor.view;
  const [initialViewport] = useState(getViewport);
  const { x, y, scale } = getTypingViewport(initialViewport, text, area);

  // Deferred by a frame, because a resize first makes the editor jump to a viewport of its own.
  useEffect(() => {
    const frameRequest = requestAnimationFrame(() => viewport.set(withTiming({ x, y, scale }, TIMING)));
    return () => cancelAnimationFrame(frameRequest);
  }, [viewport, x, y, scale, area.w, area.h]);

  useEffect(() => {
    const scene = editor.getScene();
    return () => {
      if (editor.getScene() === scene && !editor.getSurface().isUnbounded)
        viewport.set(withTiming(constrainViewport(initialViewport, limits.get()), TIMING));
    };
  }, [editor, viewport, limits, initialViewport]);

  return scale;
}

import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { expandBounds } from '../../../model/geometry/bounds';
import {
  fitViewport,
  getFlingTarget,
  moveViewport,
  toSurfaceBounds,
  toSurfacePoint,
} from '../../../model/geometry/viewport';
import { DURATIONS_MS } from '../../../theme/metrics';

/** A map that would fit only below this scale opens at this scale, on its start frame. */
const MIN_INITIAL_SCALE = 0.55;
const MAX_FITTED_SCALE = 1.15;
/** In map units. The rendered area is updated whenever an edge of the view crosses a multiple of this. */
const CULLING_STEP = 200;
const TIMING = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };
const ORIGIN = { x: 0, y: 0 };

function getCullingKey(viewport, area) {
  'worklet';
  const topLeft = toSurfacePoint(viewport, area);
  const bottomRight = toSurfacePoint(viewport, { x: area.w, y: area.h });
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y]
    .map((edge) => Math.floor(edge / CULLING_STEP))
    .join();
}

/**
 * Pans and zooms a map with `mapBounds` inside `area`, on the UI thread. `renderedBounds` is the part
 * of the map that is in view or near it.
 */
export function useMapViewport(mapBounds, area) {
  const fittedViewport = fitViewport(mapBounds, area, MAX_FITTED_SCALE);
  const initialViewport =
    fittedViewport.scale >= MIN_INITIAL_SCALE
      ? fittedViewport
      : { x: (area.w - mapBounds.w * MIN_INITIAL_SCALE) / 2, y: 0, scale: MIN_INITIAL_SCALE };
  const limits = { area, surfaceSize: mapBounds, minScale: fittedViewport.scale };
  const viewport = useSharedValue(initialViewport);
  const hasTouchMoved = useSharedValue(false);
  const [cullingViewport, setCullingViewport] = useState(initialViewport);

  useAnimatedReaction(
    () => getCullingKey(viewport.get(), area),
    (key, previousKey) => {
      if (key !== previousKey) scheduleOnRN(setCullingViewport, { ...viewport.get() });
    },
  );

  function getPannedViewport(x, y) {
    'worklet';
    return moveViewport(viewport.get(), { from: ORIGIN, to: { x, y }, scaleFactor: 1 }, limits);
  }

  const pan = Gesture.Pan()
    .withTestId('flow-map-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(viewport);
      hasTouchMoved.set(false);
    })
    .onStart(() => hasTouchMoved.set(true))
    .onChange(({ changeX, changeY }) => viewport.set(getPannedViewport(changeX, changeY)))
    .onEnd((event) => viewport.set(withTiming(getFlingTarget(viewport.get(), event, limits), TIMING)));
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const focus = { x: focalX, y: focalY };
    viewport.set(moveViewport(viewport.get(), { from: focus, to: focus, scaleFactor: scaleChange }, limits));
  });

  return {
    viewport,
    gesture: Gesture.Simultaneous(pan, pinch),
    renderedBounds: expandBounds(toSurfaceBounds(cullingViewport, area), CULLING_STEP),
    /** Whether the latest touch panned the map. A node moves with such a touch, so it ends as a press. */
    wasPanned: useCallback(() => hasTouchMoved.get(), [hasTouchMoved]),
    fitToScreen: () => viewport.set(withTiming(fittedViewport, TIMING)),
  };
}

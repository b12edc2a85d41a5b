import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { panWindow, zoomWindow } from '../../model/math/graph/graphWindow';
import { isNearCurve, tracePlot } from '../../model/math/graph/plots';
import { clampNumber } from '../../utils/clampNumber';

/** A drag that starts on the curve traces it, and any other pans. A tap traces one point, and a pinch zooms. */
function createNavigation(plot, size, setState) {
  const updateState = (getFields) => setState((state) => ({ ...state, ...getFields(state) }));
  const traceAt = ({ window }, viewX) => ({
    tracedPoint: tracePlot(plot, window, size, clampNumber(viewX, 0, size.w)),
  });
  const zoomGraph = (scale, focus) =>
    updateState(({ window }) => ({ window: zoomWindow(window, size, scale, focus) }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(4)
    .onBegin(({ x, y }) =>
      updateState(({ window }) => ({ isTracing: isNearCurve(plot, window, size, { x, y }) })),
    )
    .onChange(({ x, changeX, changeY, numberOfPointers }) =>
      updateState((state) =>
        state.isTracing && numberOfPointers === 1
          ? traceAt(state, x)
          : { isTracing: false, window: panWindow(state.window, size, { x: changeX, y: changeY }) },
      ),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomGraph(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => updateState((state) => traceAt(state, x)));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    zoomGraph,
    resetGraph: () => updateState(() => ({ window: plot.window, tracedPoint: null })),
  };
}

/** Returns the `window` and `tracedPoint` of a graph, with the `gesture` and functions that change them. */
export function useGraphNavigation(plot, size) {
  const [{ window, tracedPoint }, setState] = useState({
    window: plot.window,
    tracedPoint: null,
    isTracing: false,
  });
  const navigation = useMemo(() => createNavigation(plot, size, setState), [plot, size]);
  return { window, tracedPoint, ...navigation };
}

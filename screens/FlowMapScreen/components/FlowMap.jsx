import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ArrowCanvas } from './ArrowCanvas';
import { FlowNode } from './FlowNode';
import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { intersectsBounds } from '../../../model/geometry/bounds';
import { toViewTransform } from '../../../model/geometry/viewport';
import { getFlowCommands } from '../../../model/prototype/flowArrows';
import { layOutFlow } from '../../../model/prototype/flowLayout';
import { findStartFrame } from '../../../model/prototype/frames';
import { SPACING } from '../../../theme/metrics';
import { useMapViewport } from '../hooks/useMapViewport';

function MapContent({ flow, layout, area, onOpenFrame, onShowFrameMenu }) {
  const { colors } = useTheme();
  const { viewport, gesture, renderedBounds, wasPanned, fitToScreen } = useMapViewport(layout.bounds, area);
  const commands = useMemo(
    () => getFlowCommands(layout.nodes, flow.hotspots, colors),
    [layout, flow, colors],
  );
  const transformStyle = useAnimatedStyle(() => ({ transform: toViewTransform(viewport.get()) }));
  const startFrame = findStartFrame(flow.frames);
  const problemFrameIds = new Set(flow.problems.map((problem) => problem.frameId));
  const renderedNodes = layout.nodes.filter(({ bounds }) => intersectsBounds(bounds, renderedBounds));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.container}>
          <ArrowCanvas commands={commands.underlay} viewport={viewport} />
          <Animated.View style={[getBoundsStyle(layout.bounds), styles.nodes, transformStyle]}>
            {renderedNodes.map(({ frame, bounds }) => (
              <FlowNode
                key={frame.id}
                frame={frame}
                bounds={bounds}
                isStart={frame === startFrame}
                hasProblem={problemFrameIds.has(frame.id)}
                wasPanned={wasPanned}
                onOpen={onOpenFrame}
                onShowMenu={onShowFrameMenu}
              />
            ))}
          </Animated.View>
          <ArrowCanvas commands={commands.overlay} viewport={viewport} />
        </View>
      </GestureDetector>
      <IconButton
        icon="fit-to-screen-outline"
        label="Fit to screen"
        isFloating
        onPress={fitToScreen}
        style={styles.fitButton}
      />
    </>
  );
}

/** The frames and links of `flow` (see `useFlow`) on a map that pans and zooms. It fills its parent. */
export function FlowMap({ flow, ...handlers }) {
  const [area, setArea] = useState(null);
  const layout = useMemo(() => layOutFlow(flow), [flow]);

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    if (width > 0) setArea({ x: 0, y: 0, w: width, h: height });
  }

  // The view starts afresh when the window or the map changes size, so the map is never out of sight.
  const viewKey = [area?.w, layout.bounds.w, layout.bounds.h].join();
  return (
    <View testID="flow-map" onLayout={handleLayout} style={styles.container}>
      {area && <MapContent key={viewKey} flow={flow} layout={layout} area={area} {...handlers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  nodes: { transformOrigin: 'top left' },
  fitButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});

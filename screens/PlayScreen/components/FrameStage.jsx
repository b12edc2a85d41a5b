import { Canvas, Group, Paint, Picture, Rect } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { expandBounds, uniteBounds } from '../../../model/geometry/bounds';
import { fitViewport, toViewBounds, toViewTransform } from '../../../model/geometry/viewport';
import { getTransitionLayers } from '../../../model/prototype/transitions';
import { getSurfaceBounds } from '../../../model/records/surfaceTypes';
import { toSkiaRect } from '../../../services/rendering/skiaCanvas';
import { DURATIONS_MS } from '../../../theme/metrics';

const TIMING = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };
/** The backdrop of a moving frame extends this far beyond it, which marks its edge. */
const EDGE_WIDTH = 2;

function FittedPicture({ frame, picture, area }) {
  const viewport = fitViewport(getSurfaceBounds(frame), area);
  return (
    <Group transform={toViewTransform(viewport)}>
      <Picture picture={picture} />
    </Group>
  );
}

function getFittedBounds(frame, area) {
  const frameBounds = getSurfaceBounds(frame);
  return toViewBounds(fitViewport(frameBounds, area), frameBounds);
}

function TransitionLayer({ layers, name, isFading, children }) {
  const transform = useDerivedValue(() => [
    { translateX: layers.get()[name].x },
    { translateY: layers.get()[name].y },
  ]);
  const opacity = useDerivedValue(() => layers.get()[name].opacity);
  return (
    // A picture ignores the opacity of its group, so a fade needs a layer.
    <Group transform={transform} layer={isFading ? <Paint opacity={opacity} /> : undefined}>
      {children}
    </Group>
  );
}

/** Animates once, when mounted, from `outgoing` to `incoming`. */
function Transition({ incoming, outgoing, move: { transition, isReverse }, area, backdropColor }) {
  const [lower, upper] = isReverse ? [incoming, outgoing] : [outgoing, incoming];
  const stage = uniteBounds([lower, upper].map(({ frame }) => getFittedBounds(frame, area)));
  const progress = useSharedValue(isReverse ? 1 : 0);
  const { w, h } = expandBounds(stage, EDGE_WIDTH);
  const layers = useDerivedValue(() => getTransitionLayers(transition, progress.get(), { w, h }));
  useEffect(() => progress.set(withTiming(isReverse ? 0 : 1, TIMING)), [progress, isReverse]);

  return (
    <Group clip={toSkiaRect(stage)}>
      <TransitionLayer layers={layers} name="lower">
        <FittedPicture {...lower} area={area} />
      </TransitionLayer>
      <TransitionLayer layers={layers} name="upper" isFading={transition === 'fade'}>
        <Rect rect={toSkiaRect(expandBounds(stage, EDGE_WIDTH))} color={backdropColor} />
        <FittedPicture {...upper} area={area} />
      </TransitionLayer>
    </Group>
  );
}

/**
 * Draws `incoming` fitted to `area`, arriving over `outgoing` as `move` describes. Both are
 * `{frame, picture}`. `outgoing` stays on screen until `incoming` has its picture.
 */
export function FrameStage({ incoming, outgoing, move, moveCount, area }) {
  const { colors } = useTheme();
  const drawables = [incoming, outgoing].filter(({ frame, picture }) => frame && picture);
  const isAnimated = drawables.length === 2 && move.transition !== 'instant';
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      {isAnimated && (
        <Transition
          key={moveCount}
          incoming={incoming}
          outgoing={outgoing}
          move={move}
          area={area}
          backdropColor={colors.editorBackground}
        />
      )}
      {!isAnimated && drawables.length > 0 && <FittedPicture {...drawables[0]} area={area} />}
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });

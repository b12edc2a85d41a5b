import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissFlash } from './MissFlash';
import { useHardwareBack } from '../../../components/hooks/useHardwareBack';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { getBoundsStyle } from '../../../editor/components/SurfaceLayer';
import { getCenter } from '../../../model/geometry/bounds';
import { fitViewport, toSurfacePoint, toViewBounds } from '../../../model/geometry/viewport';
import { getSurfaceBounds } from '../../../model/records/surfaceTypes';
import { SPACING } from '../../../theme/metrics';
import { useFramePicture } from '../hooks/useFramePicture';

const SWIPE_SLOP = 16;
const MIN_BACK_SWIPE_DISTANCE = 56;

/** Shows the present frame of `playback` full screen, and turns taps and swipes into its actions. */
export function Player({ session, playback, onClose }) {
  const { frame, hotspots, missPoint, tapPoint, goBack } = playback;
  const { colors } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const picture = useFramePicture({ session, frame, hotspots });
  const viewport = fitViewport(getSurfaceBounds(frame), { x: 0, y: 0, w: width, h: height });
  useHardwareBack(goBack);

  const tap = Gesture.Tap()
    .withTestId('play-tap')
    .runOnJS(true)
    .maxDistance(SWIPE_SLOP)
    .onStart((event) => tapPoint(toSurfacePoint(viewport, event)));
  const backSwipe = Gesture.Pan()
    .withTestId('play-back-swipe')
    .runOnJS(true)
    .activeOffsetX(SWIPE_SLOP)
    .onEnd(({ translationX }) => translationX > MIN_BACK_SWIPE_DISTANCE && goBack());

  return (
    <View style={[styles.fill, { backgroundColor: colors.editorBackground }]}>
      <StatusBar hidden />
      <GestureDetector gesture={Gesture.Race(backSwipe, tap)}>
        <View collapsable={false} style={styles.fill}>
          <View accessible role="img" aria-label={`Playing ${frame.name}`} style={styles.fill}>
            <Canvas colorSpace="srgb" style={styles.fill}>
              <Group
                transform={[
                  { translateX: viewport.x },
                  { translateY: viewport.y },
                  { scale: viewport.scale },
                ]}
              >
                {picture && <Picture picture={picture} />}
              </Group>
            </Canvas>
          </View>
          {hotspots.map(({ id, bounds, targetFrameId }) => (
            <View
              key={id}
              accessible
              role="link"
              aria-label={`Go to ${session.getRecord(targetFrameId).name}`}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => tapPoint(getCenter(bounds))}
              style={[styles.inert, getBoundsStyle(toViewBounds(viewport, bounds))]}
            />
          ))}
          {missPoint && <MissFlash missPoint={missPoint} hotspots={hotspots} viewport={viewport} />}
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        label="Close prototype"
        color="capsuleText"
        background="capsule"
        onPress={onClose}
        style={[styles.close, { top: insets.top + SPACING.md, right: insets.right + SPACING.lg }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  close: { position: 'absolute', opacity: 0.85 },
});

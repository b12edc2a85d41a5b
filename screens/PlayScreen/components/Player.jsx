import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FrameAccessibilityLayer } from './FrameAccessibilityLayer';
import { FrameStage } from './FrameStage';
import { MissFlash } from './MissFlash';
import { PlayControls } from './PlayControls';
import { useHardwareBack } from '../../../components/hooks/useHardwareBack';
import { useLayout } from '../../../components/hooks/useLayout';
import { OpenErrorState } from '../../../components/OpenErrorState';
import { useTheme } from '../../../context/ThemeContext';
import { fitViewport, toSurfacePoint, toViewBounds } from '../../../model/geometry/viewport';
import { getSurfaceBounds } from '../../../model/records/surfaceTypes';
import { useFramePictures } from '../hooks/useFramePictures';

const SWIPE_SLOP = 16;
const MIN_BACK_SWIPE_DISTANCE = 56;
const MAX_TAP_DURATION_MS = 2000;

/**
 * Shows the present frame of `playback` full screen, under `controls` (see `PlayControls`). `onTap` gets
 * a point in frame coordinates; `onBack` follows a back gesture. `missPoint` reveals the hotspots.
 */
export function Player({ session, playback, controls, missPoint, onTap, onBack }) {
  const { frame, hotspots, lastMove, moveCount, canGoBack } = playback;
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState(useLayout());
  const { picture, outgoingPicture, error } = useFramePictures(session, playback);
  const area = { x: 0, y: 0, w: width, h: height };
  const viewport = fitViewport(getSurfaceBounds(frame), area);
  const hotspotBounds = hotspots.map(({ bounds }) => toViewBounds(viewport, bounds));
  useHardwareBack(onBack);

  const tap = Gesture.Tap()
    .withTestId('play-tap')
    .runOnJS(true)
    .maxDistance(SWIPE_SLOP)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((event) => onTap(toSurfacePoint(viewport, event)));
  const backSwipe = Gesture.Pan()
    .withTestId('play-back-swipe')
    .runOnJS(true)
    .activeOffsetX(SWIPE_SLOP)
    .onEnd(({ translationX }) => translationX > MIN_BACK_SWIPE_DISTANCE && onBack());

  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.fill, { backgroundColor: colors.editorBackground }]}
    >
      <StatusBar hidden />
      <GestureDetector gesture={Gesture.Race(backSwipe, tap)}>
        <View collapsable={false} style={styles.fill}>
          {error ? (
            <OpenErrorState error={error} subject="this frame" />
          ) : (
            <View accessible role="img" aria-label={`Playing ${frame.name}`} style={styles.fill}>
              <FrameStage
                incoming={{ frame, picture }}
                outgoing={{ frame: session.getRecord(lastMove?.fromFrameId), picture: outgoingPicture }}
                move={lastMove}
                moveCount={moveCount}
                area={area}
              />
            </View>
          )}
          <FrameAccessibilityLayer
            session={session}
            frame={frame}
            hotspots={hotspots}
            viewport={viewport}
            onTap={onTap}
          />
          {missPoint && (
            <MissFlash missPoint={missPoint} hotspots={hotspots} viewport={viewport} canGoBack={canGoBack} />
          )}
        </View>
      </GestureDetector>
      <PlayControls controls={controls} area={area} hotspotBounds={hotspotBounds} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

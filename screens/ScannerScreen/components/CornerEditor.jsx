import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CornerHandle } from './CornerHandle';
import { Loupe } from './Loupe';
import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { useTheme } from '../../../context/ThemeContext';
import { expandBounds } from '../../../model/geometry/bounds';
import { buildRectanglePath } from '../../../model/geometry/pathData';
import { getContainedBounds } from '../../../model/geometry/sizes';
import { toViewPoint } from '../../../model/geometry/viewport';
import { SPACING } from '../../../theme/metrics';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CORNER_LABELS = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];

/** Outlines `corners` and dims the rest of the photo. */
function QuadOutline({ corners, viewport, photoBounds }) {
  const { colors } = useTheme();
  const photoPath = buildRectanglePath(photoBounds);
  const quadPath = useDerivedValue(() => {
    const points = corners.get().map((corner) => toViewPoint(viewport, corner));
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  });
  const maskProps = useAnimatedProps(() => ({ d: photoPath + quadPath.get() }));
  const outlineProps = useAnimatedProps(() => ({ d: quadPath.get() }));
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <AnimatedPath animatedProps={maskProps} fill={colors.shadow} fillOpacity={0.5} fillRule="evenodd" />
      <AnimatedPath animatedProps={outlineProps} fill="none" stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
}

function PhotoWithCorners({ photo, corners, photoBounds }) {
  const activeIndex = useSharedValue(null);
  const viewport = { x: photoBounds.x, y: photoBounds.y, scale: photoBounds.w / photo.size.w };
  const sharedProps = { photo, corners, activeIndex, viewport };
  return (
    <>
      <Image
        source={{ uri: photo.uri }}
        contentFit="fill"
        cachePolicy="memory"
        style={getBoundsStyle(photoBounds)}
      />
      <QuadOutline corners={corners} viewport={viewport} photoBounds={photoBounds} />
      {CORNER_LABELS.map((label, index) => (
        <CornerHandle key={label} label={label} index={index} {...sharedProps} />
      ))}
      <Loupe {...sharedProps} />
    </>
  );
}

/** Shows `photo` with four handles that edit `corners`, a shared value in photo pixels, on the UI thread. */
export function CornerEditor({ photo, corners }) {
  const [area, setArea] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    setArea(expandBounds({ x: 0, y: 0, w: layout.width, h: layout.height }, -SPACING.xxl));
  }

  return (
    <View testID="corner-editor" onLayout={handleLayout} style={styles.editor}>
      {area && (
        <PhotoWithCorners
          photo={photo}
          corners={corners}
          photoBounds={getContainedBounds(photo.size, area)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });

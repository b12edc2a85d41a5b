import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { IconButton } from '../../../components/IconButton';
import { containsPoint, expandBounds, getCenter } from '../../../model/geometry/bounds';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

/**
 * A row of `controls` (props of `IconButton`) in the top right corner of `area`. It moves along the top
 * edge where it would cover the center of one of `hotspotBounds` (view coordinates).
 */
export function PlayControls({ controls, area, hotspotBounds }) {
  const insets = useSafeAreaInsets();
  const w = controls.length * (MIN_TOUCH_SIZE + SPACING.sm) - SPACING.sm;
  const leftEdges = [area.w - insets.right - SPACING.lg - w, (area.w - w) / 2, insets.left + SPACING.lg];
  const candidates = leftEdges.map((x) => ({ x, y: insets.top + SPACING.md, w, h: MIN_TOUCH_SIZE }));

  function coversHotspot(candidate) {
    return hotspotBounds.some((bounds) =>
      containsPoint(expandBounds(candidate, SPACING.sm), getCenter(bounds)),
    );
  }

  const rowBounds = candidates.find((candidate) => !coversHotspot(candidate)) ?? candidates[0];
  return (
    <View testID="play-controls" style={[styles.row, getBoundsStyle(rowBounds)]}>
      {controls.map((control) => (
        <IconButton key={control.label} {...control} color="capsuleText" background="capsule" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, opacity: 0.85, pointerEvents: 'box-none' },
});

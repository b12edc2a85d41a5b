import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { showScanText } from './scanActions';
import { useScanState } from './useScanState';
import { AppText } from '../../components/AppText';
import { Capsule } from '../../components/Capsule';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { toViewBounds } from '../../model/geometry/viewport';
import { GESTURE_BLOCKING_STYLE, MIN_TOUCH_SIZE, SHADOWS, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useNonInkItems } from '../hooks/useNonInkItems';

const CHIPS_BY_STATE = {
  pending: { label: 'Reading text…' },
  remote: { label: 'Text not read yet', icon: 'clock-outline' },
  failed: { label: 'Couldn’t read text', icon: 'alert-circle-outline', color: 'capsuleDanger' },
  empty: { label: 'No text found', icon: 'text-recognition' },
  done: { label: 'Scanned text', icon: 'text-recognition' },
};
// In view points.
const SLOT_WIDTH = 220;
const OVERHANG = 14;
const MIN_SCAN_WIDTH = 130;

function ScanStatusChip({ editor, scan }) {
  const { label, icon, color = 'capsuleText' } = CHIPS_BY_STATE[useScanState(scan)];
  const { viewport } = editor.view;
  const { bounds } = scan;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w } = toViewBounds(viewport.get(), bounds);
    return {
      display: w < MIN_SCAN_WIDTH ? 'none' : 'flex',
      transform: [{ translateX: x + (w - SLOT_WIDTH) / 2 }, { translateY: y - OVERHANG }],
    };
  });

  return (
    <Animated.View style={[styles.slot, positionStyle]} pointerEvents="box-none">
      <Touchable aria-label={label} onPress={() => showScanText(editor, scan)} style={styles.touchArea}>
        <Capsule style={styles.chip}>
          {icon ? <Icon name={icon} size={16} color={color} /> : <Spinner color={color} />}
          <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </AppText>
        </Capsule>
      </Touchable>
    </Animated.View>
  );
}

/** A button with the recognition state on each scan's top edge, which the selection's actions leave clear. */
export function ScanStatusOverlay({ editor, surfaceId }) {
  const scans = useNonInkItems(editor.session, surfaceId).filter((item) => item.type === 'scan');
  const isHidden = useStore(
    editor.state,
    (state) => state.isDraggingSelection || Boolean(state.pointRequest),
  );
  return isHidden ? null : scans.map((scan) => <ScanStatusChip key={scan.id} editor={editor} scan={scan} />);
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0, width: SLOT_WIDTH, alignItems: 'center' },
  touchArea: { ...GESTURE_BLOCKING_STYLE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { height: 30, gap: 6, paddingHorizontal: SPACING.md, boxShadow: SHADOWS.card },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToolPopover } from './ToolPopover';
import { ToolSlots } from './ToolSlots';
import { AppText } from '../../components/AppText';
import { Capsule } from '../../components/Capsule';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CAPSULE_CLEARANCE, CAPSULE_HEIGHT, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

export function PointRequestBar({ message, onCancel }) {
  useHardwareBack(onCancel);
  return (
    <Capsule role="status" style={styles.request}>
      <Icon name="gesture-tap" color="capsuleLink" />
      <AppText
        variant="label"
        color="capsuleText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.requestText}
      >
        {message}
      </AppText>
      <IconButton icon="close" label="Cancel" color="capsuleText" onPress={onCancel} />
    </Capsule>
  );
}

/** The tools, along the bottom edge of a view of `size` or, if `isVertical`, along its right edge. */
export function Toolbar({ editor, size, isVertical }) {
  const pointRequest = useStore(editor.state, (state) => state.pointRequest);
  const isTyping = useStore(editor.state, (state) => state.textEditing !== null);
  const insets = useSafeAreaInsets();
  if (isTyping) return null;

  const toolSlots = !pointRequest && (
    <ToolSlots editor={editor} availableLength={isVertical ? size.h : size.w} isVertical={isVertical} />
  );
  return (
    <>
      <View
        style={[styles.bottomEdge, { bottom: insets.bottom + SPACING.md }, isVertical && styles.besideTools]}
      >
        {pointRequest ? (
          <PointRequestBar message={pointRequest.message} onCancel={editor.cancelPointRequest} />
        ) : (
          <ToolPopover editor={editor} />
        )}
        {!isVertical && toolSlots}
      </View>
      {isVertical && <View style={styles.rightEdge}>{toolSlots}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  bottomEdge: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  besideTools: { right: CAPSULE_CLEARANCE },
  rightEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.md,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  request: {
    minHeight: CAPSULE_HEIGHT,
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  requestText: { flexShrink: 1 },
});

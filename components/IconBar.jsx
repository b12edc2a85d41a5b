import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Capsule } from './Capsule';
import { FadeView } from './FadeView';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAdapters } from '../context/AdaptersContext';
import { useOverlays } from '../context/OverlaysContext';
import { createStylesHook } from '../context/ThemeContext';
import { CAPSULE_HEIGHT, DURATIONS_MS, SPACING } from '../theme/metrics';

export const ICON_SLOT_LENGTH = 48;
const INDICATOR_SIZE = 46;
const TIMING = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

/**
 * A capsule of icon buttons with one indicator that slides to the selected one.
 * `slots` is `[{id, label, icon, onPress}]`.
 */
export function IconBar({
  slots,
  selectedId,
  slotLength = ICON_SLOT_LENGTH,
  isVertical = false,
  role = 'toolbar',
}) {
  const { haptics } = useAdapters();
  // The bar would stick out from behind a sheet that is narrower than the window.
  const isCovered = useStore(useOverlays().state, ({ entries }) => entries.some((entry) => !entry.isClosing));
  const styles = useStyles();
  const selectedIndex = slots.findIndex((slot) => slot.id === selectedId);
  const indicatorOffset = selectedIndex * slotLength + (slotLength - INDICATOR_SIZE) / 2;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isVertical ? 0 : indicatorOffset, TIMING) },
      { translateY: withTiming(isVertical ? indicatorOffset : 0, TIMING) },
    ],
  }));

  function pressSlot(slot) {
    haptics.playSelection();
    return slot.onPress();
  }

  return (
    <FadeView isVisible={!isCovered}>
      <Capsule style={isVertical ? styles.verticalBar : styles.horizontalBar}>
        <View role={role} style={!isVertical && styles.row}>
          {selectedIndex >= 0 && <Animated.View style={[styles.indicator, indicatorStyle]} />}
          {slots.map((slot) => (
            <Touchable
              key={slot.id}
              role={role === 'tablist' ? 'tab' : 'button'}
              aria-label={slot.label}
              aria-selected={slot.id === selectedId}
              onPress={() => pressSlot(slot)}
              style={[styles.slot, isVertical ? { height: slotLength } : { width: slotLength }]}
            >
              <Icon name={slot.icon} size={24} color={slot.id === selectedId ? 'onAccent' : 'capsuleIcon'} />
            </Touchable>
          ))}
        </View>
      </Capsule>
    </FadeView>
  );
}

const useStyles = createStylesHook((colors) => ({
  horizontalBar: { height: CAPSULE_HEIGHT, paddingHorizontal: SPACING.sm },
  verticalBar: { width: CAPSULE_HEIGHT, justifyContent: 'center', paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  slot: { width: INDICATOR_SIZE, height: INDICATOR_SIZE, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: 19,
    backgroundColor: colors.accent,
  },
}));

import BottomSheet, { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentOverlay } from '../context/OverlaysContext';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { DURATIONS_MS, RADII, SPACING } from '../theme/metrics';
import { useHardwareBack } from './hooks/useHardwareBack';
import { useLayout } from './hooks/useLayout';
import { useSheetWidth } from './hooks/useSheetWidth';
import { SheetBody } from './SheetBody';

export const IsInSheetContext = createContext(false);

const ANIMATION = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

// The library's own background and handle are two stops for a screen reader, which do nothing.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet as tall as its content, which scrolls when that exceeds the window. Render it from a
 * component passed to `showOverlay`. With `onRequestClose`, dragging does not close the sheet, and the
 * backdrop, the close button and the back button call that function instead, to protect typed text.
 *
 * It shows `title`, `subtitle` and `children`. The buttons `action` and `secondaryAction` stay in view while
 * those scroll, and must hold no state, because they remount when the layout changes. Each new truthy
 * `endKey` scrolls to the end, to show a result or an error there.
 */
export function Sheet({ onRequestClose, isContentDraggable = true, ...bodyProps }) {
  const { close, isClosing } = useCurrentOverlay();
  const { colors } = useTheme();
  const { width } = useLayout();
  const sheetWidth = useSheetWidth();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const requestClose = onRequestClose ?? (() => close());

  useHardwareBack(requestClose, !isClosing);
  useEffect(() => {
    if (isClosing) sheetRef.current.forceClose();
  }, [isClosing]);

  function renderBackdrop(backdropProps) {
    return (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={0}
        onPress={requestClose}
        style={[backdropProps.style, { backgroundColor: colors.scrim }]}
      />
    );
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      enablePanDownToClose={!onRequestClose}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      onClose={() => close()}
      style={{ marginHorizontal: (width - sheetWidth) / 2 }}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <IsInSheetContext value>
        <SheetBody {...bodyProps} onClose={requestClose} />
      </IsInSheetContext>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));

import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useCurrentOverlay } from '../context/OverlaysContext';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { DURATIONS_MS, MAX_SHEET_WIDTH, RADII, SPACING } from '../theme/metrics';
import { useFocusedFieldScroll } from './hooks/useFocusedFieldScroll';
import { useHardwareBack } from './hooks/useHardwareBack';
import { useLayout } from './hooks/useLayout';
import { IconButton } from './IconButton';

export const IsInSheetContext = createContext(false);

const ANIMATION = { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet as tall as its content, which scrolls when that exceeds the window. Render it from a
 * component passed to `showOverlay`. With `onRequestClose`, dragging does not close the sheet, and the
 * backdrop, the close button and the back button call that function instead, to protect typed text.
 */
export function Sheet({ title, subtitle, onRequestClose, isContentDraggable = true, children }) {
  const { close, isClosing } = useCurrentOverlay();
  const { colors } = useTheme();
  const { width } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const scrollProps = useFocusedFieldScroll();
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
      animationConfigs={ANIMATION}
      backdropComponent={renderBackdrop}
      enablePanDownToClose={!onRequestClose}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      onClose={() => close()}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        <View>
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
          {Boolean(subtitle) && <AppText color="secondaryText">{subtitle}</AppText>}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surfaceRaised,
  },
  handle: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.control },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surfaceRaised,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
}));

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ErrorLayoutContext, useFocusedFieldScroll } from './hooks/useFocusedFieldScroll';
import { useLayout } from './hooks/useLayout';
import { IconButton } from './IconButton';
import { createStylesHook } from '../context/ThemeContext';
import { SPACING } from '../theme/metrics';

/** The margin above a full-height sheet, plus its handle. */
const TOP_CLEARANCE = 25;

/** The sticky header, scrolling content and actions of a `Sheet`, which documents the props. */
export function SheetBody({ title, subtitle, action, secondaryAction, endKey, onClose, children }) {
  const { height, isLandscapePhone } = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > height - insets.top - TOP_CLEARANCE;
  const bottomPadding = insets.bottom + SPACING.lg;
  const buttons = action && !isLandscapePhone && (
    <ButtonRow>
      {secondaryAction}
      {action}
    </ButtonRow>
  );
  // Above the keyboard, a pinned footer would take the room of the focused field.
  const hasFooter = buttons && !isKeyboardVisible;
  const footerClearance = footerHeight + (isOverflowing ? SPACING.md : 0);
  const { ref: scrollRef, onLayout, onErrorLayout } = useFocusedFieldScroll(hasFooter ? footerHeight : 0);

  useEffect(() => {
    if (endKey) scrollRef.current.scrollToEnd({ animated: false });
  }, [endKey, scrollRef]);

  return (
    <>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        onLayout={onLayout}
        onContentSizeChange={(width, nextHeight) => setContentHeight(nextHeight)}
      >
        <View>
          <View testID="sheet-header" style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={isLandscapePhone ? 1 : 2}
              style={styles.title}
            >
              {title}
            </AppText>
            {isLandscapePhone && (
              <View style={styles.headerActions}>
                {secondaryAction}
                <View style={styles.headerAction}>{action}</View>
              </View>
            )}
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: hasFooter ? footerClearance : bottomPadding }]}>
          {Boolean(subtitle) && <AppText color="secondaryText">{subtitle}</AppText>}
          <ErrorLayoutContext value={onErrorLayout}>{children}</ErrorLayoutContext>
          {!hasFooter && buttons}
        </View>
      </BottomSheetScrollView>
      {/* The sheet is as tall as the scroll view's content, so the footer overlaps padding of its own height. */}
      {hasFooter && (
        <View
          testID="sheet-footer"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isOverflowing && styles.dividedFooter,
            { marginTop: -footerHeight, paddingBottom: bottomPadding },
          ]}
        >
          {buttons}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.surfaceRaised,
  },
  title: { flex: 1 },
  headerActions: {
    maxWidth: '65%',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  headerAction: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  dividedFooter: { borderColor: colors.border },
}));

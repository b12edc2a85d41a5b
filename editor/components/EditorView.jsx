import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLayout } from '../../components/hooks/useLayout';
import { OpenErrorState } from '../../components/OpenErrorState';
import { CAPSULE_CLEARANCE, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { PlayerOverlay } from '../recording/PlayerOverlay';
import { SURFACE_OVERLAYS } from '../registry';
import { EditorCanvas } from './EditorCanvas';
import { InkAccessibilityHint } from './InkAccessibilityHint';
import { ItemAccessibilityLayer } from './ItemAccessibilityLayer';
import { SelectionOverlay } from './SelectionOverlay';
import { Toolbar } from './Toolbar';

const MIN_AREA_LENGTH = 80;
const BUTTON_ROW_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

function getUncoveredArea({ w, h }, bottomInset, isToolbarVertical) {
  const toolbarSize = isToolbarVertical ? { w: CAPSULE_CLEARANCE, h: 0 } : { w: 0, h: CAPSULE_CLEARANCE };
  return {
    x: SPACING.sm,
    y: SPACING.sm,
    w: Math.max(MIN_AREA_LENGTH, w - 2 * SPACING.sm - toolbarSize.w),
    h: Math.max(MIN_AREA_LENGTH, h - 2 * SPACING.sm - bottomInset - toolbarSize.h),
  };
}

/** Takes no touches during typing, because Android passes gestures through the transparent backdrop above it. */
function TouchableCanvas({ editor }) {
  const isTyping = useStore(editor.state, (state) => state.textEditing !== null);
  return (
    <GestureDetector gesture={editor.input.gesture}>
      <View testID="editor-canvas" collapsable={false} style={[styles.container, isTyping && styles.inert]}>
        <EditorCanvas editor={editor} />
      </View>
    </GestureDetector>
  );
}

function SurfaceOverlays({ editor, area, viewSize, topInset }) {
  const surfaceId = useStore(editor.state, (state) => state.scene?.surfaceId);
  const selection = useStore(editor.state, (state) => state.selection);
  const overlayArea = useMemo(
    () => ({ ...area, y: area.y + topInset, h: area.h - topInset }),
    [area, topInset],
  );
  if (!surfaceId) return null;
  return (
    <>
      <InkAccessibilityHint session={editor.session} surfaceId={surfaceId} area={overlayArea} />
      <ItemAccessibilityLayer editor={editor} surfaceId={surfaceId} />
      {SURFACE_OVERLAYS.map((Overlay, index) => (
        <Overlay key={index} editor={editor} surfaceId={surfaceId} area={overlayArea} viewSize={viewSize} />
      ))}
      {selection && <SelectionOverlay editor={editor} selection={selection} area={area} />}
    </>
  );
}

/**
 * The drawing surface and toolbar of `editor` (see `useEditor`). It fills its parent. `children` are buttons
 * that float along the top edge; callouts stay clear of them.
 */
export function EditorView({ editor, children }) {
  const [size, setSize] = useState(null);
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isToolbarVertical = useLayout().isLandscapePhone;
  const openError = useStore(editor.state, (state) => state.openError);
  const area = useMemo(
    () => size && getUncoveredArea(size, bottomInset, isToolbarVertical),
    [size, bottomInset, isToolbarVertical],
  );

  useEffect(() => {
    if (size) editor.resizeView(size, area);
  }, [editor, size, area]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize({ w: layout.width, h: layout.height });
  }

  if (openError) return <OpenErrorState error={openError} subject="this page" />;
  return (
    <View testID="editor" onLayout={handleLayout} style={styles.container}>
      <TouchableCanvas editor={editor} />
      {children}
      {area && (
        <SurfaceOverlays
          editor={editor}
          area={area}
          viewSize={size}
          topInset={children ? BUTTON_ROW_HEIGHT : 0}
        />
      )}
      <PlayerOverlay editor={editor} />
      {size && <Toolbar editor={editor} size={size} isVertical={isToolbarVertical} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});

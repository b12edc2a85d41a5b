import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ActionBar } from '../../components/ActionBar';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { toViewBounds } from '../../model/geometry/viewport';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { clampNumber } from '../../utils/clampNumber';
import { bindActions } from '../bindActions';
import { EMPTY_SELECTION_ACTIONS, SELECTION_ACTIONS } from '../registry';
import { collapseActions } from '../selection/collapseActions';
import { getLassoCommands } from '../selection/getLassoCommands';
import { getResizeMode, SELECTION_PADDING } from '../selection/selectionGeometry';

const HANDLE_SIZE = 14;
const HANDLE_OFFSET = -HANDLE_SIZE / 2 - 1;
const HANDLE_POSITIONS = ['top left', 'top right', 'bottom right', 'bottom left'];
const BAR_GAP = SELECTION_PADDING + SPACING.lg;

function listActions(editor, { items }) {
  if (items.length === 0) return EMPTY_SELECTION_ACTIONS;
  const itemActions = items.length === 1 ? editor.itemBehaviors[items[0].type]?.actions : null;
  return [...(itemActions ?? []), ...SELECTION_ACTIONS];
}

function SelectionOutline({ viewBounds, hasHandles }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = viewBounds.get();
    return {
      left: x - SELECTION_PADDING,
      top: y - SELECTION_PADDING,
      width: w + 2 * SELECTION_PADDING,
      height: h + 2 * SELECTION_PADDING,
    };
  });
  return (
    <Animated.View testID="selection-outline" style={[styles.outline, positionStyle]}>
      {hasHandles &&
        HANDLE_POSITIONS.map((position) => (
          <View
            key={position}
            style={[
              styles.handle,
              Object.fromEntries(position.split(' ').map((side) => [side, HANDLE_OFFSET])),
            ]}
          />
        ))}
    </Animated.View>
  );
}

/** Keeps the loop of a selection without items on the canvas, because it has no other outline. */
function useRegionOutline({ layers, view }, { items, lassoPolygon }) {
  const { colors } = useTheme();
  const polygon = items.length === 0 ? lassoPolygon : null;
  useEffect(() => {
    if (!polygon) return undefined;
    layers.showPreview(getLassoCommands([...polygon, polygon[0]], colors, view.getViewport().scale));
    return layers.clearPreview;
  }, [colors, layers, polygon, view]);
}

/** Sits above the selection, or below it where there is no room, and always inside `area`. It collapses if it wraps. */
function SelectionActions({ actions, overlays, viewBounds, area }) {
  const styles = useStyles();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [{ width: barWidth, height: barHeight }, setBarLayout] = useState({ width: 0, height: 0 });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = viewBounds.get();
    const topIfAbove = y - BAR_GAP - barHeight;
    const top = topIfAbove >= area.y ? topIfAbove : y + h + BAR_GAP;
    return {
      transform: [
        { translateX: clampNumber(x + (w - barWidth) / 2, area.x, area.x + area.w - barWidth) },
        { translateY: clampNumber(top, area.y, area.y + area.h - barHeight) },
        // Until it is measured it lies over the selection, where it would take touches even if it were transparent.
        { scale: barWidth > 0 ? 1 : 0 },
      ],
    };
  });

  function handleLayout({ nativeEvent: { layout } }) {
    const isWrapped = layout.height >= 2 * MIN_TOUCH_SIZE;
    if (isWrapped && !isCollapsed) setIsCollapsed(true);
    else setBarLayout(layout);
  }

  return (
    <Animated.View testID="selection-bar" style={[styles.bar, { maxWidth: area.w }, positionStyle]}>
      {/* The key forces a layout event even if collapsing leaves the size unchanged. */}
      <View key={String(isCollapsed)} onLayout={handleLayout}>
        <ActionBar label="Selection" actions={isCollapsed ? collapseActions(actions, overlays) : actions} />
      </View>
    </Animated.View>
  );
}

/** The outline, resize handles and actions of `selection`. They follow the viewport on the UI thread. */
export function SelectionOverlay({ editor, selection, area }) {
  const isDragging = useStore(editor.state, (state) => state.isDraggingSelection);
  const { draggedBounds } = editor;
  const { viewport } = editor.view;
  const { bounds } = selection;
  const viewBounds = useDerivedValue(() => toViewBounds(viewport.get(), draggedBounds.get() ?? bounds));
  const actions = bindActions(listActions(editor, selection), editor);
  useRegionOutline(editor, selection);

  // Cleared only after the moved selection has rendered, so that the outline does not jump back.
  useEffect(() => {
    if (!isDragging) draggedBounds.set(null);
  }, [draggedBounds, isDragging, selection]);

  return (
    <>
      {selection.items.length > 0 && (
        <SelectionOutline viewBounds={viewBounds} hasHandles={getResizeMode(selection) !== 'none'} />
      )}
      {!isDragging && actions.length > 0 && (
        <SelectionActions
          key={[area.w, ...actions.map(({ label }) => label)].join()}
          actions={actions}
          overlays={editor.overlays}
          viewBounds={viewBounds}
          area={area}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
  bar: { position: 'absolute', top: 0, left: 0 },
}));

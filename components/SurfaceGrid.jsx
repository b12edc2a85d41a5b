import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { createStore, useStore } from 'zustand';

import { SurfaceTile } from './SurfaceTile';
import { useAdapters } from '../context/AdaptersContext';
import { DURATIONS_MS, SPACING } from '../theme/metrics';
import { clampNumber } from '../utils/clampNumber';

export const GRID_TILE_SIZES = { frame: { width: 80, height: 168 }, page: { width: 106, height: 168 } };
const DRAG_DELAY_MS = 300;
const MOUNT_BATCH_SIZE = 24;
const ROW_GAP = SPACING.sm;
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

/** The sortable grid is not virtualized, so its tiles mount in batches. Returns how many to mount by now. */
function useMountedCount(totalCount, isPaused) {
  const [mountedCount, setMountedCount] = useState(MOUNT_BATCH_SIZE);
  useEffect(() => {
    if (isPaused || mountedCount >= totalCount) return undefined;
    const timer = setTimeout(() => setMountedCount(mountedCount + MOUNT_BATCH_SIZE), DURATIONS_MS.long);
    return () => clearTimeout(timer);
  }, [mountedCount, totalCount, isPaused]);
  return mountedCount;
}

/** A tile that requests its thumbnail only while its row is in view or next below, so that those in view come first. */
function GridTile({ scrollState, rowIndex, viewHeight, ...tileProps }) {
  const rowHeight = tileProps.height + ROW_GAP;
  const isOffscreen = useStore(
    scrollState,
    ({ offset }) => (rowIndex + 1) * rowHeight <= offset || (rowIndex - 1) * rowHeight >= offset + viewHeight,
  );
  return <SurfaceTile {...tileProps} isOffscreen={isOffscreen} />;
}

/**
 * A scrolling grid of frames or pages (`type`), `width` wide. A tap calls `onOpen(id)`; a long press
 * and drag calls `onMove(fromIndex, toIndex)`. `getTileProps(surface, index)` returns props of `SurfaceTile`.
 */
export function SurfaceGrid({ type, surfaces, width, maxHeight, getTileProps, onOpen, onMove }) {
  const { haptics } = useAdapters();
  const scrollRef = useAnimatedRef();
  const [isDragging, setIsDragging] = useState(false);
  const mountedCount = useMountedCount(surfaces.length, isDragging);
  // A store, so that scrolling renders only the tiles that enter or leave the view.
  const [scrollState] = useState(() => createStore(() => ({ offset: 0 })));
  const tileSize = GRID_TILE_SIZES[type];
  const columnCount = Math.floor(width / tileSize.width);

  const renderTile = useCallback(
    ({ item: surface, index }) => {
      function moveByAction({ nativeEvent: { actionName } }) {
        const offset = actionName === 'moveLater' ? 1 : -1;
        onMove(index, clampNumber(index + offset, 0, surfaces.length - 1));
      }
      return (
        <GridTile
          {...tileSize}
          {...getTileProps(surface, index)}
          surface={surface}
          scrollState={scrollState}
          rowIndex={Math.floor(index / columnCount)}
          viewHeight={maxHeight}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={moveByAction}
          onPress={() => onOpen(surface.id)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => haptics.playImpact()}
        />
      );
    },
    [surfaces.length, tileSize, scrollState, columnCount, maxHeight, haptics, getTileProps, onOpen, onMove],
  );

  function handleDragEnd({ key, toIndex }) {
    setIsDragging(false);
    // Sync may have added or deleted a surface during the drag.
    const fromIndex = surfaces.findIndex(({ id }) => id === key);
    if (fromIndex >= 0) onMove(fromIndex, Math.min(toIndex, surfaces.length - 1));
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      style={{ maxHeight }}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => scrollState.setState({ offset: nativeEvent.contentOffset.y })}
    >
      <Sortable.Grid
        data={surfaces.slice(0, mountedCount)}
        columns={columnCount}
        rowGap={ROW_GAP}
        renderItem={renderTile}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemShadowOpacity={0}
        itemEntering={null}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={handleDragEnd}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: ROW_GAP } });

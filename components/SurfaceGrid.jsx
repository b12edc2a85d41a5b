import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SurfaceTile } from './SurfaceTile';
import { useAdapters } from '../context/AdaptersContext';
import { DURATIONS_MS, SPACING } from '../theme/metrics';
import { clampNumber } from '../utils/clampNumber';

export const GRID_TILE_SIZES = { frame: { width: 80, height: 168 }, page: { width: 106, height: 168 } };
const DRAG_DELAY_MS = 300;
const MOUNT_BATCH_SIZE = 24;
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

/**
 * A scrolling grid of frames or pages (`type`), `width` wide. A tap calls `onOpen(id)`; a long press
 * and drag calls `onMove(fromIndex, toIndex)`. `getTileProps(surface, index)` returns props of `SurfaceTile`.
 */
export function SurfaceGrid({ type, surfaces, width, maxHeight, getTileProps, onOpen, onMove }) {
  const { haptics } = useAdapters();
  const scrollRef = useAnimatedRef();
  const [isDragging, setIsDragging] = useState(false);
  const mountedCount = useMountedCount(surfaces.length, isDragging);
  const tileSize = GRID_TILE_SIZES[type];

  const renderTile = useCallback(
    ({ item: surface, index }) => {
      function moveByAction({ nativeEvent: { actionName } }) {
        const offset = actionName === 'moveLater' ? 1 : -1;
        onMove(index, clampNumber(index + offset, 0, surfaces.length - 1));
      }
      return (
        <SurfaceTile
          {...tileSize}
          {...getTileProps(surface, index)}
          surface={surface}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={moveByAction}
          onPress={() => onOpen(surface.id)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => haptics.playImpact()}
        />
      );
    },
    [surfaces.length, tileSize, haptics, getTileProps, onOpen, onMove],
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
    >
      <Sortable.Grid
        data={surfaces.slice(0, mountedCount)}
        columns={Math.floor(width / tileSize.width)}
        rowGap={SPACING.sm}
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

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.sm } });

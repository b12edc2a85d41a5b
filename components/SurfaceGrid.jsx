import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SurfaceTile } from './SurfaceTile';
import { useAdapters } from '../context/AdaptersContext';
import { clampNumber } from '../model/geometry/bounds';
import { SPACING } from '../theme/metrics';

export const GRID_TILE_SIZES = { frame: { width: 80, height: 168 }, page: { width: 106, height: 168 } };
const DRAG_DELAY_MS = 300;
const MOVE_ACTIONS = [
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

/**
 * A scrolling grid of frames or pages (`type`), `width` wide. A tap calls `onOpen(id)`; a long press
 * and drag calls `onMove(fromIndex, toIndex)`. `getTileProps(surface, index)` returns props of `SurfaceTile`.
 */
export function SurfaceGrid({ type, surfaces, width, maxHeight, getTileProps, onOpen, onMove }) {
  const { haptics } = useAdapters();
  const scrollRef = useAnimatedRef();
  const tileSize = GRID_TILE_SIZES[type];

  function renderTile({ item: surface, index }) {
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
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      style={{ maxHeight }}
      contentContainerStyle={styles.content}
    >
      <Sortable.Grid
        data={surfaces}
        columns={Math.floor(width / tileSize.width)}
        rowGap={SPACING.sm}
        renderItem={renderTile}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemShadowOpacity={0}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.sm } });

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../../components/hooks/useLayout';
import { SurfaceTile } from '../../../components/SurfaceTile';
import { describeOpenCount, OpenCountBadge } from '../../../editor/mentor/OpenCountBadge';
import { usePinnedNotes } from '../../../editor/mentor/useMentorNotes';
import { findStartFrame } from '../../../model/prototype/frames';
import { SPACING } from '../../../theme/metrics';
import { useStripScroll } from '../hooks/useStripScroll';

const PHONE_TILE_SIZE = { width: 60, height: 96 };
const TABLET_TILE_SIZE = { width: 108, height: 164 };

/** The notebook's frames, then `children`. A tap opens a frame; a second tap or a long press shows its menu. */
export function FrameStrip({ session, frames, activeIndex, isVertical, onOpen, onShowMenu, children }) {
  const [listLength, setListLength] = useState(0);
  const listRef = useStripScroll({ frames, activeIndex, listLength });
  const insets = useSafeAreaInsets();
  const tileSize = useLayout().isTablet ? TABLET_TILE_SIZE : PHONE_TILE_SIZE;
  const tileLength = isVertical ? tileSize.height : tileSize.width;
  const startFrame = findStartFrame(frames);
  const pinnedNotes = usePinnedNotes(session);

  function renderFrame({ item: frame, index }) {
    const isActive = index === activeIndex;
    const openCount = pinnedNotes.filter(({ parentId }) => parentId === frame.id).length;
    return (
      <SurfaceTile
        {...tileSize}
        surface={frame}
        isActive={isActive}
        isStart={frame === startFrame}
        onPress={() => (isActive ? onShowMenu(frame) : onOpen(frame.id))}
        onLongPress={() => onShowMenu(frame)}
        accessibilityHint={describeOpenCount(openCount)}
      >
        <OpenCountBadge count={openCount} />
      </SurfaceTile>
    );
  }

  return (
    <View style={isVertical ? [styles.column, { paddingBottom: insets.bottom + SPACING.md }] : styles.row}>
      <FlatList
        ref={listRef}
        key={isVertical}
        aria-label="Frames"
        data={frames}
        horizontal={!isVertical}
        renderItem={renderFrame}
        getItemLayout={(_, index) => ({ length: tileLength, offset: index * tileLength, index })}
        windowSize={3}
        onLayout={({ nativeEvent: { layout } }) => setListLength(isVertical ? layout.height : layout.width)}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        style={styles.list}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  column: { alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  list: { flex: 1 },
});

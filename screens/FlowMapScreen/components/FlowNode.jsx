import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { getActivationProps } from '../../../components/getActivationProps';
import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { Icon } from '../../../components/Icon';
import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { Touchable } from '../../../components/Touchable';
import { COLUMN_GAP, NODE_LABEL_HEIGHT } from '../../../model/prototype/flowLayout';
import { SPACING } from '../../../theme/metrics';

const LABEL_OVERHANG = COLUMN_GAP / 2 - SPACING.xs;

/** A frame on the flow map: its name and status above its thumbnail, which fills `bounds`. */
export const FlowNode = memo(function FlowNode({
  frame,
  bounds,
  isStart,
  hasProblem,
  wasPanned,
  onOpen,
  onShowMenu,
}) {
  const statuses = [isStart && 'start frame', frame.isEnding && 'ending', hasProblem && 'needs checking'];
  const outerBounds = {
    x: bounds.x - LABEL_OVERHANG,
    y: bounds.y - NODE_LABEL_HEIGHT,
    w: bounds.w + 2 * LABEL_OVERHANG,
    h: bounds.h + NODE_LABEL_HEIGHT,
  };
  return (
    <Touchable
      aria-label={[`Edit ${frame.name}`, ...statuses].filter(Boolean).join(', ')}
      onPress={() => wasPanned() || onOpen(frame.id)}
      onLongPress={() => wasPanned() || onShowMenu(frame)}
      {...getActivationProps(() => onOpen(frame.id))}
      style={[styles.node, getBoundsStyle(outerBounds)]}
    >
      <View style={styles.label}>
        {hasProblem && <Icon name="alert" size={16} color="accentText" />}
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.name}>
          {frame.name}
        </AppText>
        {isStart && <Badge label="Start" />}
        {frame.isEnding && <Icon name="flag-checkered" size={16} />}
      </View>
      <View style={styles.thumbnail}>
        <SurfaceThumbnail surface={frame} maxWidth={bounds.w} maxHeight={bounds.h} borderRadius={10} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  node: { alignItems: 'center' },
  label: {
    height: NODE_LABEL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  thumbnail: { pointerEvents: 'none' },
});

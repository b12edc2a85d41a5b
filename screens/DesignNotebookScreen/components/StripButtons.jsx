import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { useFlow } from '../../../editor/prototype/useFlow';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

const MAX_BADGE_COUNT = 9;
const ICON_SIZE = 22;

function FlowMapButton({ session, onPress }) {
  const { frames, problems } = useFlow(session);
  const hasProblems = frames.length > 1 && problems.length > 0;
  return (
    <View>
      <IconButton
        icon="sitemap-outline"
        size={ICON_SIZE}
        label="Flow map"
        accessibilityHint={hasProblems ? `${formatCount(problems.length, 'thing')} to check` : undefined}
        onPress={onPress}
      />
      {hasProblems && (
        <View aria-hidden style={styles.badge}>
          <Badge label={problems.length > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : problems.length} />
        </View>
      )}
    </View>
  );
}

/** The buttons at the end of the frame strip. Without `onCollapse`, the strip cannot be hidden. */
export function StripButtons({ session, onAdd, onShowGrid, onShowFlowMap, onCollapse }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.grid, { backgroundColor: colors.surfaceRaised }]}>
      <IconButton icon="view-grid-outline" size={ICON_SIZE} label="All frames" onPress={onShowGrid} />
      <FlowMapButton session={session} onPress={onShowFlowMap} />
      <IconButton icon="plus-circle" size={28} label="Add frame" onPress={onAdd} />
      {onCollapse && (
        <IconButton icon="chevron-double-up" size={ICON_SIZE} label="Hide frames" onPress={onCollapse} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: 2 * MIN_TOUCH_SIZE + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  badge: { position: 'absolute', top: -2, right: -4, pointerEvents: 'none' },
});

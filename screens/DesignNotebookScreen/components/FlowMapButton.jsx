import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { useFlow } from '../../../editor/prototype/useFlow';
import { formatCount } from '../../../utils/formatting';

const MAX_BADGE_COUNT = 9;

/** Shows the count of the flow's problems. `isFloating` is for use over the page, where the header has no room. */
export function FlowMapButton({ session, isFloating, onPress }) {
  const { frames, problems } = useFlow(session);
  const hasProblems = frames.length > 1 && problems.length > 0;
  return (
    <View>
      <IconButton
        icon="sitemap-outline"
        size={22}
        label="Flow map"
        accessibilityHint={hasProblems ? `${formatCount(problems.length, 'thing')} to check` : undefined}
        isFloating={isFloating}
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

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: -4, pointerEvents: 'none' },
});

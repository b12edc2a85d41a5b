import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { formatCount } from '../../utils/formatting';

export function describeOpenCount(count) {
  return count > 0 ? `${formatCount(count, 'question')} to check` : undefined;
}

/** The number of open questions, on the top right corner of its parent, which gives it to screen readers. */
export function OpenCountBadge({ count }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Badge label={count} background="mentor" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -6, pointerEvents: 'none' },
});

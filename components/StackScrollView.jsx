import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READABLE_WIDTH, SPACING } from '../theme/metrics';

/** The body of a pushed screen: one column of groups at a readable width, which ends above the home bar. */
export function StackScrollView({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_READABLE_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});

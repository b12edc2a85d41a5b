import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

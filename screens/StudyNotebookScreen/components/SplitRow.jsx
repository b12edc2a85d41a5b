import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../theme/metrics';

/** A tappable `ListRow` with buttons (`children`) beside it; a screen reader could not reach them inside it. */
export function SplitRow({ children, ...rowProps }) {
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow {...rowProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  main: { flex: 1 },
});

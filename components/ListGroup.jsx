import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useCurrentOverlay } from '../context/OverlaysContext';
import { createStylesHook } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';

export function ListDivider() {
  return <View style={useStyles().divider} />;
}

/** A rounded group of rows with dividers between them, under an optional `title`. */
export function ListGroup({ title, style, children }) {
  const styles = useStyles();
  const isInOverlay = useCurrentOverlay() !== null;
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="caption" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.group, isInOverlay && styles.insetGroup, style]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <ListDivider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
  group: { borderRadius: RADII.card, backgroundColor: colors.surface },
  insetGroup: { backgroundColor: colors.surfaceInset },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: 14, backgroundColor: colors.border },
}));

// The block elements of an answer.
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Latex } from '../Latex';

/** Taller than that of body text, to leave room for inline math. */
const LINE_HEIGHT = 24;
const CELL_WIDTH = 110;

export function Prose({ variant, children }) {
  return (
    <AppText
      variant={variant}
      role={variant === 'headline' ? 'heading' : undefined}
      style={useStyles().prose}
    >
      {children}
    </AppText>
  );
}

export function BlockStack({ gap = SPACING.sm, children }) {
  return <View style={{ gap }}>{children}</View>;
}

export function ListItem({ marker, children }) {
  const styles = useStyles();
  return (
    <View style={styles.listItem}>
      <AppText color="secondaryText" style={[styles.prose, styles.marker]}>
        {marker}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

export function Quote({ children }) {
  return <View style={useStyles().quote}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function DisplayMath({ latex }) {
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={useStyles().math}>
      <Latex isDisplay latex={latex} />
    </ScrollView>
  );
}

export function CodeSample({ code }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} style={styles.frame}>
      <AppText selectable variant="caption" style={styles.code}>
        {code.trimEnd()}
      </AppText>
    </ScrollView>
  );
}

export function Table({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.frame}
      contentContainerStyle={styles.table}
    >
      <View style={styles.table}>{children}</View>
    </ScrollView>
  );
}

export function TableRow({ isHeader, children }) {
  const styles = useStyles();
  return <View style={[styles.row, isHeader ? styles.headerRow : styles.divider]}>{children}</View>;
}

export function TableCell({ children }) {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  prose: { lineHeight: LINE_HEIGHT },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: SPACING.md },
  listContent: { flex: 1, gap: SPACING.xs },
  quote: { gap: SPACING.sm, paddingLeft: SPACING.md, borderLeftWidth: 3, borderColor: colors.control },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  math: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: RADII.field },
  code: { padding: SPACING.md, fontFamily: FONT_FAMILIES.monospace },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceInset },
  cell: { width: CELL_WIDTH, flexGrow: 1, padding: SPACING.sm },
}));

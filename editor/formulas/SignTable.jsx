import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Latex } from '../../components/Latex';
import { ListGroup } from '../../components/ListGroup';
import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

const UNDEFINED_LATEX = '\\|';
const TRENDS_BY_SIGN = new Map([
  [1, { latex: '+', icon: 'arrow-top-right', label: 'Increasing' }],
  [-1, { latex: '-', icon: 'arrow-bottom-right', label: 'Decreasing' }],
  [0, { latex: '0', icon: 'arrow-right', label: 'Constant' }],
]);

/** `cells` holds the LaTeX of the position, the slope and the value. `icon` stands in for the value. */
function Column({ label, cells, icon, style }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={style}>
      {cells.map((latex, index) => (
        <View key={index} style={[styles.cell, index > 0 && styles.lowerCell]}>
          {Boolean(latex) && <Latex latex={latex} fontSize={16} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />}
          {icon && index === cells.length - 1 && <Icon name={icon} size={20} color="accentText" />}
        </View>
      ))}
    </View>
  );
}

function PointColumn({ column: { position, isInfinite, slopeSign, value } }) {
  if (isInfinite) return <Column label={position.text} cells={[position.latex, '', '']} />;
  const slopeLatex = TRENDS_BY_SIGN.get(slopeSign)?.latex ?? UNDEFINED_LATEX;
  return (
    <Column
      label={`At ${position.text}: ${value?.text ?? 'no value'}`}
      cells={[position.latex, slopeLatex, value?.latex ?? UNDEFINED_LATEX]}
    />
  );
}

function IntervalColumn({ sign }) {
  const styles = useStyles();
  const trend = TRENDS_BY_SIGN.get(sign);
  return (
    <Column
      label={trend?.label ?? 'Outside the domain'}
      cells={['', trend?.latex, '']}
      icon={trend?.icon}
      style={[styles.interval, !trend && styles.gap]}
    />
  );
}

/** Shows where the derivative is positive and negative, and so where the function rises and falls. */
export function SignTable({ table: { columns, signs, note }, symbol }) {
  const styles = useStyles();
  const notes = [
    note,
    columns.some(({ isInfinite, slopeSign }) => !isInfinite && slopeSign === null) &&
      'A double bar means undefined.',
    signs.includes(null) && 'Shaded parts are outside the domain.',
  ].filter(Boolean);

  return (
    <>
      <ListGroup title="Sign table">
        <ScrollView horizontal testID="sign-table" style={styles.scroll} contentContainerStyle={styles.table}>
          <Column
            label={`Rows: ${symbol}, slope and value`}
            cells={[symbol, "f'", 'f']}
            style={styles.headings}
          />
          {columns.flatMap((column, index) => [
            index > 0 && <IntervalColumn key={`interval-${index}`} sign={signs[index - 1]} />,
            <PointColumn key={`point-${index}`} column={column} />,
          ])}
        </ScrollView>
      </ListGroup>
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroll: { borderRadius: RADII.card },
  table: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  headings: { minWidth: 32, borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  interval: { flexGrow: 1, minWidth: 24 },
  gap: { backgroundColor: colors.control },
  cell: { height: 46, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  lowerCell: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  note: { marginHorizontal: SPACING.xs },
}));

import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Latex } from '../../components/Latex';
import { getRowAnswer } from '../../model/math/storedStudy';
import { SPACING } from '../../theme/metrics';

const LATEX_BY_SEPARATOR = { comma: ',', union: '\\ \\cup' };

/** One `row` of a study. Its values wrap one by one, and a value wider than the row scrolls. */
export function StudyRow({ row }) {
  const { label, values, separator, words, note } = row;
  return (
    <View accessible aria-label={`${label}: ${getRowAnswer(row).text}`} style={styles.row}>
      <View style={styles.line}>
        <AppText variant="label">{label}</AppText>
        <View style={styles.values}>
          {values.length === 0 && <AppText color="secondaryText">{words}</AppText>}
          {values.map(({ latex, text }, index) => (
            <ScrollView key={index} horizontal alwaysBounceHorizontal={false} style={styles.value}>
              <Latex
                latex={index < values.length - 1 ? latex + LATEX_BY_SEPARATOR[separator] : latex}
                label={text}
                fontSize={18}
              />
            </ScrollView>
          ))}
        </View>
      </View>
      {Boolean(note) && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, justifyContent: 'center', gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  values: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  value: { flexGrow: 0, maxWidth: '100%' },
  note: { textAlign: 'right' },
});

import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { Latex } from '../../components/Latex';
import { normalizeLatex } from '../../model/math/latex/normalizeLatex';
import { typesetFormula } from '../../model/math/latex/typesetLatex';
import { FONT_FAMILIES } from '../../theme/typography';

const FONT_SIZE = 22;

/** Shows `source` as the page does: typeset, scrolling sideways if it is wide, or as raw text if it is invalid. */
export function TypesetFormula({ source, isCentered }) {
  if (typesetFormula(source).error)
    return (
      <AppText numberOfLines={2} style={styles.rawText}>
        {source}
      </AppText>
    );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.scroll}
      contentContainerStyle={isCentered && styles.centered}
    >
      <Latex isDisplay latex={normalizeLatex(source)} label={source} fontSize={FONT_SIZE} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rawText: { fontFamily: FONT_FAMILIES.monospace },
  scroll: { flexGrow: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});

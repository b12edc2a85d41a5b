import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { useHardwareBack } from '../../../components/hooks/useHardwareBack';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { Spinner } from '../../../components/Spinner';
import { createStylesHook } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { formatCount } from '../../../utils/formatting';

function FindResult({ reader, find: { matchNumber, matchCount, isPending }, isRecognizing }) {
  const styles = useStyles();
  if ((isPending || isRecognizing) && matchCount === 0) {
    return <Spinner label="Searching" style={styles.status} />;
  }
  return (
    <>
      <AppText
        role="status"
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {matchCount === 0 ? 'No matches' : `${matchNumber} / ${matchCount}`}
      </AppText>
      {matchCount > 0 && (
        <>
          <IconButton icon="chevron-up" label="Previous match" onPress={() => reader.findAgain('previous')} />
          <IconButton icon="chevron-down" label="Next match" onPress={() => reader.findAgain('next')} />
        </>
      )}
    </>
  );
}

export function FindBar({ reader }) {
  const styles = useStyles();
  const find = useStore(reader.state, (state) => state.find);
  const hasFailed = useStore(reader.state, (state) => state.recognitionStatus === 'failed');
  const isPartial = find.query !== '' && find.unrecognizedPageCount > 0;
  useHardwareBack(reader.closeFind);

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          autoFocus={find.input === ''}
          label="Text to find"
          placeholder="Find in PDF"
          value={find.input}
          onChangeText={reader.findText}
          style={styles.field}
        />
        {find.query !== '' && (
          <FindResult reader={reader} find={find} isRecognizing={isPartial && !hasFailed} />
        )}
        <IconButton icon="close" label="Close find" onPress={reader.closeFind} />
      </View>
      {isPartial && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {`${hasFailed ? 'Couldn’t search' : 'Still searching'} ${formatCount(find.unrecognizedPageCount, 'scanned page')}`}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  field: { flex: 1, backgroundColor: colors.surfaceRaised },
  note: { marginHorizontal: SPACING.xl, marginBottom: SPACING.xs },
  status: { marginLeft: SPACING.md },
}));

import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { describeFormulaError } from './describeFormulaError';
import { TypesetFormula } from './TypesetFormula';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { typesetFormula } from '../../model/math/latex/typesetLatex';
import { RADII, SPACING } from '../../theme/metrics';

const LONG_SOURCE_LENGTH = 250;
const DEBOUNCE_DELAYS_MS = { short: 100, long: 700 };

/** Shows the formula being typed, or its raw text with what is wrong. */
export function FormulaPreview({ source: typedSource }) {
  const styles = useStyles();
  // A long formula is slow to typeset, so it waits for a longer pause in typing.
  const [source] = useDebounce(
    typedSource,
    typedSource.length > LONG_SOURCE_LENGTH ? DEBOUNCE_DELAYS_MS.long : DEBOUNCE_DELAYS_MS.short,
  );
  const layout = typesetFormula(source);

  return (
    <View testID="formula-preview" style={styles.preview}>
      {source ? (
        <TypesetFormula isCentered source={source} />
      ) : (
        <AppText color="secondaryText" style={styles.hint}>
          Type LaTeX, or plain maths such as sqrt(x)/2
        </AppText>
      )}
      {layout.error && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {describeFormulaError(layout).message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    minHeight: 84,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.pageBackground,
  },
  hint: { textAlign: 'center' },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
}));

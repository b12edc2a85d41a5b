import { ScrollView, View } from 'react-native';

import { CODE_TEXT_STYLE } from './codeTextStyle';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { Icon } from '../../components/Icon';
import { IconCaption } from '../../components/IconCaption';
import { createStylesHook } from '../../context/ThemeContext';
import { describeOutcome, STALE_NOTICE, TRUNCATION_NOTICE } from '../../model/code/codeRuns';
import { RADII, SPACING } from '../../theme/metrics';

const HEIGHT_FRACTION = 0.45;

function Stream({ label, text, color }) {
  if (text === '') return null;
  return (
    <View>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText selectable color={color} style={CODE_TEXT_STYLE}>
        {text.trimEnd()}
      </AppText>
    </View>
  );
}

/** What the sandbox reported for `run`: how it ended, its stdout and its stderr. */
export function RunOutput({ run, isStale }) {
  const styles = useStyles();
  const { maxHeight } = useSheetListSize(HEIGHT_FRACTION);
  const outcome = describeOutcome(run);
  const getColor = (color) => (isStale ? 'secondaryText' : color);

  return (
    <View testID="run-output" aria-live="polite" style={styles.container}>
      <View style={styles.header}>
        <Icon name={outcome.icon} size={18} color={getColor(outcome.color)} />
        <AppText variant="label" color={getColor('text')} style={styles.outcome}>
          {outcome.label}
        </AppText>
        {isStale && <Badge label="Out of date" />}
      </View>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.streams}
      >
        <Stream label="Output" text={run.stdout} color={getColor('text')} />
        <Stream label="Errors" text={run.stderr} color={getColor('danger')} />
        {run.stdout + run.stderr === '' && (
          <AppText color="secondaryText">The program printed nothing.</AppText>
        )}
      </ScrollView>
      {run.isTruncated && <IconCaption icon="content-cut" text={TRUNCATION_NOTICE} />}
      {isStale && <IconCaption icon="history" text={STALE_NOTICE} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceInset,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  outcome: { flex: 1 },
  streams: { gap: SPACING.sm },
}));

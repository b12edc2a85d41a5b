import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { createStylesHook } from '../../../context/ThemeContext';
import { describeTaskRoute, formatFrameName, listTaskFigures } from '../../../model/usability/resultText';
import { RADII, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

/** The task of `result` (a `TaskResult`), its headline figures, and where runs stopped. */
export function TaskSummary({ result }) {
  const styles = useStyles();
  return (
    <>
      <View>
        <AppText role="heading" variant="title">
          {result.text}
        </AppText>
        <AppText color="secondaryText">{describeTaskRoute(result)}</AppText>
      </View>
      <View style={styles.figures}>
        {listTaskFigures(result).map(({ value, label }) => (
          <View key={label} accessible aria-label={`${value} ${label}`} style={styles.figure}>
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {result.stops.length > 0 && (
        <ListGroup title={result.reachedCount > 0 ? 'Where the others stopped' : 'Where runs stopped'}>
          {result.stops.map(({ frame, runCount }) => (
            <ListRow
              key={frame.id}
              accessible
              aria-label={`${formatCount(runCount, 'run')} stopped on ${formatFrameName(frame)}`}
              icon="stop-circle-outline"
              title={formatFrameName(frame)}
              value={formatCount(runCount, 'run')}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surface },
}));

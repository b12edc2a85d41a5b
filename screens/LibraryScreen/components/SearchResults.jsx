import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchResultGroup } from './SearchResultGroup';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Spinner } from '../../../components/Spinner';
import { useServices } from '../../../context/ServicesContext';
import { CELL_PADDING } from '../../../theme/grid';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { groupBy } from '../../../utils/collections';
import { formatCount } from '../../../utils/formatting';
import { describeNotebooks } from '../actions/createNotebookActions';

const GROUP_COUNT_STEP = 8;
const FAILURE_FORMATTERS = {
  items: (subject) => `${subject} couldn’t be opened.`,
  handwriting: (subject) => `Handwriting in ${subject} couldn’t be read.`,
  pdf: (subject) => `A PDF in ${subject} is locked, damaged or still downloading.`,
};

function ResultsHeading({ groups, isCorrected }) {
  const hitCount = groups.reduce((total, group) => total + group.hitCount, 0);
  const adjective = isCorrected ? 'close ' : '';
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        Inside notebooks
      </AppText>
      <AppText aria-live="polite" variant="caption" color="secondaryText">
        {formatCount(hitCount, `${adjective}match`, `${adjective}matches`)}
      </AppText>
    </View>
  );
}

function IndexingProgress({ pendingCount }) {
  return (
    <View style={styles.progress}>
      <Spinner />
      <AppText variant="caption" color="secondaryText" style={styles.progressText}>
        {`Still looking through ${formatCount(pendingCount, 'notebook')}…`}
      </AppText>
    </View>
  );
}

function IndexingFailure({ failures }) {
  const { search, library } = useServices();
  const sentences = [...groupBy(failures, ({ sourceName }) => sourceName)].map(([sourceName, group]) => {
    const notebooks = group.map(({ notebookId }) => library.getRecord(notebookId));
    return FAILURE_FORMATTERS[sourceName](describeNotebooks(notebooks));
  });
  return (
    <Banner
      color="accentText"
      title="Results may be missing"
      message={sentences.join(' ')}
      action={{ label: 'Try again', onPress: search.loadIndex }}
    />
  );
}

/** The matches inside notebooks, under the cards that match by name. `matches` is from `useContentMatches`. */
export function SearchResults({ matches, actions }) {
  const { groups, isCorrected, pendingCount, failures } = matches;
  const [visibleCount, setVisibleCount] = useState(GROUP_COUNT_STEP);
  return (
    <View style={styles.results}>
      {groups.length > 0 && <ResultsHeading groups={groups} isCorrected={isCorrected} />}
      {groups.slice(0, visibleCount).map((group) => (
        <SearchResultGroup key={group.notebook.id} group={group} actions={actions} />
      ))}
      {groups.length > visibleCount && (
        <Button
          variant="secondary"
          label="Show more notebooks"
          onPress={() => setVisibleCount(visibleCount + GROUP_COUNT_STEP)}
        />
      )}
      {pendingCount > 0 && <IndexingProgress pendingCount={pendingCount} />}
      {failures.length > 0 && <IndexingFailure failures={failures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.md, paddingHorizontal: CELL_PADDING },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.md,
  },
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  progressText: { flexShrink: 1 },
});

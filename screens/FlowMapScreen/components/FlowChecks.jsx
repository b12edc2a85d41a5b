import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProblemListSheet } from './ProblemListSheet';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useOverlays } from '../../../context/OverlaysContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { MAX_SHEET_WIDTH, SHADOWS, SPACING } from '../../../theme/metrics';
import { summarizeProblems } from '../summarizeProblems';

/** One row for each kind of problem in `flow`. A row opens its only problem, or lists them to choose from. */
export function FlowChecks({ session, flow, isSidePanel, onOpenProblem }) {
  const { showOverlay } = useOverlays();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const summaries = summarizeProblems(flow);

  async function openSummary(summary) {
    const problem =
      summary.problems.length === 1
        ? summary.problems[0]
        : await showOverlay(ProblemListSheet, { session, summary });
    if (problem) onOpenProblem(problem);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={isSidePanel ? styles.sidePanel : styles.bottomPanel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      <ListGroup style={styles.card}>
        {summaries.map((summary) => (
          <ListRow
            key={summary.kind}
            hasChevron
            icon={summary.icon}
            title={summary.title}
            detail={summary.detail}
            onPress={() => openSummary(summary)}
          />
        ))}
        {summaries.length === 0 && (
          <ListRow
            leading={<Icon name="check-circle" color="success" />}
            title="Everything connects"
            detail="No unreachable frames, dead ends or overlaps"
          />
        )}
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  sidePanel: { flexGrow: 0, width: '44%', maxWidth: 360 },
  bottomPanel: { flexGrow: 0, maxHeight: '40%' },
  content: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  card: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.card },
}));

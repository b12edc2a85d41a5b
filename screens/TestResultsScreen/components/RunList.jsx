import { Button } from '../../../components/Button';
import { useNow } from '../../../components/hooks/useNow';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useOverlays } from '../../../context/OverlaysContext';
import { formatFrameName, formatRunDuration } from '../../../model/usability/resultText';
import { formatCount, formatRelativeDate } from '../../../utils/formatting';

/** The `attempts` of a `TaskResult`, each with its time, its path and a button that deletes it. */
export function RunList({ session, attempts }) {
  const { showUndoToast } = useOverlays();
  const now = useNow();

  function deleteRuns(runs) {
    showUndoToast(`${formatCount(runs.length, 'run')} deleted`, session.commitChange({ deletions: runs }));
  }

  function renderAttempt({ run, hasReachedGoal, pathFrames }, index) {
    const outcome = hasReachedGoal ? 'reached the goal in' : 'stopped after';
    return (
      <ListRow
        key={run.id}
        leading={
          hasReachedGoal ? (
            <Icon name="check-circle" color="success" />
          ) : (
            <Icon name="stop-circle-outline" color="secondaryText" />
          )
        }
        title={`Run ${index + 1} ${outcome} ${formatRunDuration(run.durationMs)}`}
        detail={`${formatRelativeDate(run.startedAt, now)} · ${pathFrames.map(formatFrameName).join(' → ')}`}
      >
        <IconButton
          icon="delete-outline"
          size={22}
          color="secondaryText"
          label={`Delete run ${index + 1}`}
          onPress={() => deleteRuns([run])}
        />
      </ListRow>
    );
  }

  return (
    <>
      <ListGroup title="Runs">{attempts.map(renderAttempt)}</ListGroup>
      {attempts.length > 1 && (
        <Button
          variant="text"
          label="Delete all runs of this task"
          onPress={() => deleteRuns(attempts.map(({ run }) => run))}
        />
      )}
    </>
  );
}

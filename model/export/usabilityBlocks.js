import { formatCount } from '../../utils/formatting';
import {
  describeTaskRoute,
  formatFrameName,
  formatRunDuration,
  listTaskFigures,
} from '../usability/resultText';

function describeAttempt({ run, hasReachedGoal, pathFrames }, index) {
  const outcome = `${hasReachedGoal ? 'Reached the goal in' : 'Stopped after'} ${formatRunDuration(run.durationMs)}`;
  return { label: `Run ${index + 1}`, text: `${outcome}: ${pathFrames.map(formatFrameName).join(' → ')}` };
}

/** Returns the `TextBlock`s that report a `TaskResult`. */
export function getTaskResultBlocks(result) {
  const figures = listTaskFigures(result).map(({ value, label }) => `${value} ${label}`);
  const stops = result.stops.map(
    ({ frame, runCount }) => `${formatFrameName(frame)} (${formatCount(runCount, 'run')})`,
  );
  const entries = [
    { label: 'Route', text: describeTaskRoute(result) },
    { label: 'Result', text: figures.join(' · ') },
    ...(stops.length > 0 ? [{ label: 'Stopped on', text: stops.join(', ') }] : []),
    ...result.attempts.map(describeAttempt),
  ];
  return [
    { kind: 'heading', level: 2, text: `Task: ${result.text}` },
    { kind: 'list', entries },
  ];
}

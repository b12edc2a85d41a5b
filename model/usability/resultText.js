/** Returns a duration such as "8 s" or "1 min 20 s". */
export function formatRunDuration(durationMs) {
  const secondCount = Math.round(durationMs / 1000);
  return secondCount < 60 ? `${secondCount} s` : `${Math.floor(secondCount / 60)} min ${secondCount % 60} s`;
}

/** Returns the name of a frame of a `TaskResult`. */
export function formatFrameName({ name, isDeleted }) {
  return isDeleted ? `${name} (deleted)` : name;
}

/** Returns where the task of a `TaskResult` starts and ends. */
export function describeTaskRoute({ startFrame, goalFrame }) {
  const start = `From ${formatFrameName(startFrame)}`;
  return goalFrame ? `${start} to ${formatFrameName(goalFrame)}` : `${start}, with no goal`;
}

/** Returns the headline figures of a `TaskResult` as `{value, label}`. */
export function listTaskFigures({ goalFrame, attempts, reachedCount, medianDurationMs, frameTaps }) {
  const missCount = frameTaps.reduce((count, { misses }) => count + misses.length, 0);
  return [
    goalFrame
      ? { value: `${reachedCount} of ${attempts.length}`, label: 'reached the goal' }
      : { value: `${attempts.length}`, label: attempts.length === 1 ? 'run' : 'runs' },
    { value: medianDurationMs === null ? '–' : formatRunDuration(medianDurationMs), label: 'median time' },
    { value: `${missCount}`, label: missCount === 1 ? 'missed tap' : 'missed taps' },
  ];
}

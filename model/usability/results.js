import { getLastFrameId, hasReachedGoal } from './runs';
import { groupBy, indexById } from '../../utils/collections';
import { getNameKey } from '../library/names';

/**
 * Each frame here is the notebook's record or, once that is deleted, `{id, name, width, height, isDeleted}`.
 *
 * @typedef {object} TaskResult
 * @property {string} key Equal for runs with the same text, start frame and goal frame.
 * @property {string} text
 * @property {object} startFrame
 * @property {object | null} goalFrame
 * @property {{run: object, hasReachedGoal: boolean, pathFrames: object[]}[]} attempts Oldest first.
 * @property {number} reachedCount
 * @property {number | null} medianDurationMs Of the runs that reached the goal or, without a goal, of all.
 * @property {{frame: object, runCount: number}[]} stops Where the other runs ended, most frequent first.
 * @property {{frame: object, hits: object[], misses: object[]}[]} frameTaps Each tapped frame, by first tap.
 */

function getTaskKey({ task: { text, startFrameId, goalFrameId } }) {
  return [startFrameId, goalFrameId, getNameKey(text)].join();
}

function getMedian(values) {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function indexFrames(runs, frames) {
  const snapshots = runs
    .flatMap((run) => run.frameSnapshots)
    .map((snapshot) => ({ ...snapshot, isDeleted: true }));
  return indexById([...snapshots, ...frames]);
}

function summarizeTask(key, runs, framesById) {
  const { text, startFrameId, goalFrameId } = runs.at(-1).task;
  const successfulRuns = runs.filter(hasReachedGoal);
  const stoppedRunsByFrameId = groupBy(
    runs.filter((run) => !hasReachedGoal(run)),
    getLastFrameId,
  );
  const tapsByFrameId = groupBy(
    runs.flatMap((run) => run.taps),
    (tap) => tap.frameId,
  );
  return {
    key,
    text,
    startFrame: framesById.get(startFrameId),
    goalFrame: framesById.get(goalFrameId) ?? null,
    attempts: runs.map((run) => ({
      run,
      hasReachedGoal: hasReachedGoal(run),
      pathFrames: run.path.map(({ frameId }) => framesById.get(frameId)),
    })),
    reachedCount: successfulRuns.length,
    medianDurationMs: getMedian((goalFrameId ? successfulRuns : runs).map((run) => run.durationMs)),
    stops: [...stoppedRunsByFrameId]
      .map(([frameId, stoppedRuns]) => ({ frame: framesById.get(frameId), runCount: stoppedRuns.length }))
      .sort((first, second) => second.runCount - first.runCount),
    frameTaps: [...tapsByFrameId].map(([frameId, taps]) => ({
      frame: framesById.get(frameId),
      hits: taps.filter((tap) => tap.isHit),
      misses: taps.filter((tap) => !tap.isHit),
    })),
  };
}

/** Returns a `TaskResult` for each task among a notebook's `runs`, the most recently run first. */
export function getTaskResults(runs, frames) {
  const sortedRuns = [...runs].sort((first, second) => first.startedAt - second.startedAt);
  const framesById = indexFrames(sortedRuns, frames);
  return [...groupBy(sortedRuns, getTaskKey)]
    .sort(([, firstRuns], [, secondRuns]) => secondRuns.at(-1).startedAt - firstRuns.at(-1).startedAt)
    .map(([key, taskRuns]) => summarizeTask(key, taskRuns, framesById));
}

/** Returns a Map from frame id to the missed taps on it in all `runs`: `{frameId, x, y, taskText}`. */
export function getMissesByFrame(runs) {
  const misses = runs.flatMap(({ task, taps }) =>
    taps.filter((tap) => !tap.isHit).map(({ frameId, x, y }) => ({ frameId, x, y, taskText: task.text })),
  );
  return groupBy(misses, (miss) => miss.frameId);
}

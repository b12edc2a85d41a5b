// The stroke in progress, built on the UI thread. Its path is a settled part, which grows a chunk at a
// time, plus a short tail, so a new sample costs the same on a long stroke as on a short one.
import { Skia } from '@shopify/react-native-skia';

import { buildCenterLinePath, buildOutlinePath } from '../../model/ink/inkPath';
import { appendInkPoint } from '../../model/ink/sampling';

const CHUNK_POINT_COUNT = 24;

export function createLiveInkState() {
  return { points: [], settledCount: 0, settledPath: null, tailPath: null, endedStrokes: [] };
}

function joinPaths(paths) {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  paths.forEach((path) => path && builder.addPath(path));
  const joinedPath = builder.detach();
  builder.dispose();
  return joinedPath;
}

function buildRangePath(points, paint, startIndex, endIndex) {
  'worklet';
  return Skia.Path.MakeFromCmds(
    paint.isOutline
      ? buildOutlinePath(points, paint.width, startIndex, endIndex)
      : buildCenterLinePath(points, startIndex, endIndex),
  );
}

/** Adds `sample` to the stroke in progress. `paint` is the result of `getInkPaint`. */
export function extendLiveStroke(state, sample, paint, isFinal) {
  'worklet';
  const { points } = state;
  appendInkPoint(points, sample, isFinal);
  const chunkEnd = state.settledCount + CHUNK_POINT_COUNT;
  if (points.length > chunkEnd) {
    const parts = [state.settledPath, buildRangePath(points, paint, state.settledCount, chunkEnd)];
    state.settledPath = joinPaths(parts);
    state.settledCount = chunkEnd;
    parts.forEach((path) => path?.dispose());
  }
  state.tailPath?.dispose();
  state.tailPath = buildRangePath(points, paint, state.settledCount, points.length);
}

export function discardLiveStroke(state) {
  'worklet';
  state.settledPath?.dispose();
  state.tailPath?.dispose();
  Object.assign(state, { points: [], settledCount: 0, settledPath: null, tailPath: null });
}

/** Ends the stroke in progress. It stays visible until `releaseEndedStrokes`, so pen-up never flickers. */
export function endLiveStroke(state, gestureId) {
  'worklet';
  state.endedStrokes.push({ gestureId, path: joinPaths([state.settledPath, state.tailPath]) });
  discardLiveStroke(state);
}

/** Drops the ended strokes up to `gestureId`, once the scene's picture shows them. */
export function releaseEndedStrokes(state, gestureId) {
  'worklet';
  while (state.endedStrokes[0]?.gestureId <= gestureId) state.endedStrokes.shift().path.dispose();
}

/** Returns a new path of all live ink. Both threads may read it, so it is left to the garbage collector. */
export function buildLivePath(state) {
  'worklet';
  return joinPaths([...state.endedStrokes.map((stroke) => stroke.path), state.settledPath, state.tailPath]);
}

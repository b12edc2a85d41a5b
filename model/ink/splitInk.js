import { getDistanceToSegment } from '../geometry/polyline';

/** Where the sweep may reach a segment, it is tested at this fraction of the sweep's radius. */
const CUT_PRECISION = 0.2;

function getSweepDistance(point, sweep) {
  return getDistanceToSegment({ x: point[0], y: point[1] }, sweep.start, sweep.end);
}

/** Returns ink points after `from`, up to and including `to`, at most `spacing` apart. */
export function interpolateInk(from, to, spacing) {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / spacing));
  return Array.from({ length: stepCount }, (_, step) =>
    from.map((value, index) => value + ((to[index] - value) * (step + 1)) / stepCount),
  );
}

/** Returns the runs of the ink `points` that lie outside `sweep`: `[points]` itself if it removes nothing. */
export function splitInk(points, sweep) {
  const isErased = (point) => getSweepDistance(point, sweep) <= sweep.radius;

  /** Returns the points that replace the segment ending at `point`. Only a cut segment is subdivided. */
  function subdivideSegment(point, index) {
    const previous = points[index - 1] ?? point;
    const length = Math.hypot(point[0] - previous[0], point[1] - previous[1]);
    if (getSweepDistance(point, sweep) > sweep.radius + length) return [point];
    const steps = interpolateInk(previous, point, sweep.radius * CUT_PRECISION);
    return steps.some(isErased) ? steps : [point];
  }

  const runs = [[]];
  for (const point of points.flatMap(subdivideSegment)) {
    if (isErased(point)) runs.push([]);
    else runs.at(-1).push(point);
  }
  return runs.length === 1 ? [points] : runs.filter((run) => run.length > 1);
}

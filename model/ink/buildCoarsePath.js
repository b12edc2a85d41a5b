import { LINE_TO, MOVE_TO, QUAD_TO } from '../geometry/pathData';

/** In multiples of the spacing. A curve through a long and a short edge would overshoot their joint. */
const MAX_CURVED_EDGE_LENGTH = 2.5;

function getSquaredDistance(start, end) {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  return dx * dx + dy * dy;
}

/**
 * Returns a center line, to be stroked, through `points` (`[x, y]`) that are at least `spacing` apart. One curve
 * runs through each pair of short edges, which is as accurate as three times as many lines.
 */
export function buildCoarsePath(points, spacing) {
  const maxSquaredLength = (MAX_CURVED_EDGE_LENGTH * spacing) ** 2;
  const lastIndex = points.length - 1;
  const path = [[MOVE_TO, points[0][0], points[0][1]]];
  let index = 1;
  while (index < lastIndex) {
    const start = points[index - 1];
    const middle = points[index];
    const end = points[index + 1];
    // The last edge can be shorter than `spacing`, so it is always a line.
    const isCurved =
      index + 1 < lastIndex &&
      getSquaredDistance(start, middle) < maxSquaredLength &&
      getSquaredDistance(middle, end) < maxSquaredLength;
    if (isCurved) {
      const controlX = 2 * middle[0] - (start[0] + end[0]) / 2;
      const controlY = 2 * middle[1] - (start[1] + end[1]) / 2;
      path.push([QUAD_TO, controlX, controlY, end[0], end[1]]);
    } else {
      path.push([LINE_TO, middle[0], middle[1]]);
    }
    index += isCurved ? 2 : 1;
  }
  path.push([LINE_TO, points[lastIndex][0], points[lastIndex][1]]);
  return path;
}

// Ink follows a quadratic B-spline: the piece for point i runs from the midpoint of edge i-1 to the
// midpoint of edge i. Pieces depend only on their neighbors, so a live stroke is built in ranges.
import { CLOSE, CUBIC_TO, MOVE_TO, QUAD_TO } from '../geometry/pathData';

/** A turn whose cosine is below this is drawn as a corner instead of a curve. */
const CORNER_COSINE = 0.2;

/** Returns half the drawn width of a pen of nominal `width` at `pressure` (0.5 gives `width` / 2). */
export function getPenRadius(width, pressure) {
  'worklet';
  return width * (0.25 + 0.5 * pressure);
}

// The `left` and `right` side of a contour are flat lists of x and y values: the start, and then for each curve
// the joint of its first piece, the joint of its last piece and its end.
const VALUES_PER_CURVE = 6;

/**
 * Appends `side`. Two consecutive pieces become one cubic curve with the same ends, end tangents and midpoint,
 * which halves the size of the path. `step` is 2 to follow `side` forwards, and -2 backwards.
 */
function appendSide(path, side, step) {
  'worklet';
  let index = step > 0 ? 0 : side.length - 2;
  let startX = side[index];
  let startY = side[index + 1];
  for (let curveCount = (side.length - 2) / VALUES_PER_CURVE; curveCount > 0; curveCount -= 1) {
    const firstX = side[index + step];
    const firstY = side[index + step + 1];
    const lastX = side[index + 2 * step];
    const lastY = side[index + 2 * step + 1];
    index += 3 * step;
    const endX = side[index];
    const endY = side[index + 1];
    const isSinglePiece = firstX === lastX && firstY === lastY;
    const weight = isSinglePiece ? 2 / 3 : 4 / 3;
    path.push([
      CUBIC_TO,
      startX + (firstX - startX) * weight,
      startY + (firstY - startY) * weight,
      endX + (lastX - endX) * weight,
      endY + (lastY - endY) * weight,
      endX,
      endY,
    ]);
    startX = endX;
    startY = endY;
  }
}

/** Returns a clockwise round cap between the positions at `index` of two sides. */
function createCap(startSide, endSide, index) {
  'worklet';
  const startX = startSide[index];
  const startY = startSide[index + 1];
  const endX = endSide[index];
  const endY = endSide[index + 1];
  const tipX = ((endY - startY) * 2) / 3;
  const tipY = ((startX - endX) * 2) / 3;
  return [CUBIC_TO, startX + tipX, startY + tipY, endX + tipX, endY + tipY, endX, endY];
}

/** Appends one closed clockwise contour. */
function appendContour(path, { left, right }) {
  'worklet';
  // An odd number of pieces leaves a last curve with one joint.
  if ((left.length - 2) % VALUES_PER_CURVE !== 0)
    [left, right].forEach((side) => side.splice(-2, 0, side[side.length - 4], side[side.length - 3]));
  path.push([MOVE_TO, left[0], left[1]]);
  appendSide(path, left, 2);
  path.push(createCap(left, right, left.length - 2));
  appendSide(path, right, -2);
  path.push(createCap(right, left, 0), [CLOSE]);
}

/** Adds the positions on either side of `x`, `y`. The offset leads to the left one. */
function addCrossSection({ left, right }, x, y, offsetX, offsetY) {
  'worklet';
  left.push(x + offsetX, y + offsetY);
  right.push(x - offsetX, y - offsetY);
}

/** The start or end of a contour at a point is also the joint of that point's piece. */
function addEndpoint(contour, x, y, offsetX, offsetY) {
  'worklet';
  addCrossSection(contour, x, y, offsetX, offsetY);
  addCrossSection(contour, x, y, offsetX, offsetY);
}

/**
 * Returns the pressure-aware outline, to be filled, of `points` from `startIndex` up to `endIndex`. Opening a
 * page runs this loop for every point in view, so it creates no object per point.
 */
export function buildOutlinePath(points, width, startIndex, endIndex) {
  'worklet';
  const lastIndex = points.length - 1;
  const firstIndex = Math.max(startIndex - 1, 0);
  const path = [];
  let contour = { left: [], right: [] };
  let radius = getPenRadius(width, points[firstIndex][2]);
  // With no previous normal, the first point counts as a corner.
  let previousNormalX = 0;
  let previousNormalY = 0;
  for (let index = firstIndex; index < endIndex; index += 1) {
    const x = points[index][0];
    const y = points[index][1];
    const next = points[index < lastIndex ? index + 1 : index];
    const nextRadius = getPenRadius(width, next[2]);
    const dx = next[0] - x;
    const dy = next[1] - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    const normalX = length === 0 ? 0 : dy / length;
    const normalY = length === 0 ? -1 : -dx / length;
    const cosine = previousNormalX * normalX + previousNormalY * normalY;

    const isEndpoint = index === lastIndex || cosine < CORNER_COSINE;
    if (!isEndpoint) {
      const miterScale = radius / (1 + cosine);
      addCrossSection(
        contour,
        x,
        y,
        (previousNormalX + normalX) * miterScale,
        (previousNormalY + normalY) * miterScale,
      );
    } else if (index >= startIndex) {
      if (index > 0) {
        addEndpoint(contour, x, y, previousNormalX * radius, previousNormalY * radius);
        if (index === lastIndex) break;
        appendContour(path, contour);
        contour = { left: [], right: [] };
      }
      addEndpoint(contour, x, y, normalX * radius, normalY * radius);
    }

    const endsCurve = contour.left.length % VALUES_PER_CURVE === 0 || index === endIndex - 1;
    if (endsCurve) {
      const edgeRadius = (radius + nextRadius) / 2;
      addCrossSection(contour, x + dx / 2, y + dy / 2, normalX * edgeRadius, normalY * edgeRadius);
    }
    radius = nextRadius;
    previousNormalX = normalX;
    previousNormalY = normalY;
  }
  appendContour(path, contour);
  return path;
}

/** Returns the center line, to be stroked, of `points` from `startIndex` up to `endIndex`. */
export function buildCenterLinePath(points, startIndex, endIndex) {
  'worklet';
  const previous = points[Math.max(startIndex - 1, 0)];
  const path = [
    [MOVE_TO, (previous[0] + points[startIndex][0]) / 2, (previous[1] + points[startIndex][1]) / 2],
  ];
  for (let index = startIndex; index < endIndex; index += 1) {
    const point = points[index];
    const next = points[index + 1] ?? point;
    path.push([QUAD_TO, point[0], point[1], (point[0] + next[0]) / 2, (point[1] + next[1]) / 2]);
  }
  return path;
}

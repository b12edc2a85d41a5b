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

/** Returns the midpoint, radius and unit normal of the edge between two ink points. */
function describeEdge(start, end, width) {
  'worklet';
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const length = Math.sqrt(dx * dx + dy * dy);
  return {
    x: start[0] + dx / 2,
    y: start[1] + dy / 2,
    radius: getPenRadius(width, (start[2] + end[2]) / 2),
    normalX: length === 0 ? 0 : dy / length,
    normalY: length === 0 ? -1 : -dx / length,
  };
}

/** Returns the cross-section at `point` that is parallel to the cross-section of `edge`. */
function describeEndpoint(point, edge, width) {
  'worklet';
  const radius = getPenRadius(width, point[2]);
  return { x: point[0], y: point[1], radius, normalX: edge.normalX, normalY: edge.normalY };
}

/** Returns the curve along the left (`side` 1) or right (`side` -1) edge through two cross-sections. */
function createSideCurve(control, end, side) {
  'worklet';
  const controlOffset = control.radius * side;
  const endOffset = end.radius * side;
  return [
    QUAD_TO,
    control.x + control.normalX * controlOffset,
    control.y + control.normalY * controlOffset,
    end.x + end.normalX * endOffset,
    end.y + end.normalY * endOffset,
  ];
}

/** Returns a round cap from `side` of a cross-section to its other side. */
function createCap({ x, y, radius, normalX, normalY }, side) {
  'worklet';
  const offsetX = normalX * radius * side;
  const offsetY = normalY * radius * side;
  const tipX = x - (offsetY * 4) / 3;
  const tipY = y + (offsetX * 4) / 3;
  return [CUBIC_TO, tipX + offsetX, tipY + offsetY, tipX - offsetX, tipY - offsetY, x - offsetX, y - offsetY];
}

/** Appends one closed clockwise contour. `sections` alternate on-curve and control cross-sections. */
function appendContour(path, sections) {
  'worklet';
  const lastIndex = sections.length - 1;
  const startCap = createCap(sections[0], -1);
  path.push([MOVE_TO, startCap[5], startCap[6]]);
  for (let index = 1; index < lastIndex; index += 2) {
    path.push(createSideCurve(sections[index], sections[index + 1], 1));
  }
  path.push(createCap(sections[lastIndex], 1));
  for (let index = lastIndex - 1; index > 0; index -= 2) {
    path.push(createSideCurve(sections[index], sections[index - 1], -1));
  }
  path.push(startCap, [CLOSE]);
}

/** Returns the pressure-aware outline, to be filled, of `points` from `startIndex` up to `endIndex`. */
export function buildOutlinePath(points, width, startIndex, endIndex) {
  'worklet';
  const lastIndex = points.length - 1;
  const firstIndex = Math.max(startIndex, 1);
  const stopIndex = Math.min(endIndex, lastIndex);
  const path = [];
  let incoming = describeEdge(points[firstIndex - 1], points[Math.min(firstIndex, lastIndex)], width);
  let sections =
    startIndex === 0 ? [describeEndpoint(points[0], incoming, width), incoming, incoming] : [incoming];
  for (let index = firstIndex; index < stopIndex; index += 1) {
    const outgoing = describeEdge(points[index], points[index + 1], width);
    const control = describeEndpoint(points[index], incoming, width);
    const cosine = incoming.normalX * outgoing.normalX + incoming.normalY * outgoing.normalY;
    if (cosine < CORNER_COSINE) {
      sections.push(control, control);
      appendContour(path, sections);
      sections = [describeEndpoint(points[index], outgoing, width), outgoing, outgoing];
    } else {
      control.normalX = (incoming.normalX + outgoing.normalX) / (1 + cosine);
      control.normalY = (incoming.normalY + outgoing.normalY) / (1 + cosine);
      sections.push(control, outgoing);
    }
    incoming = outgoing;
  }
  if (endIndex > lastIndex) sections.push(incoming, describeEndpoint(points[lastIndex], incoming, width));
  appendContour(path, sections);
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

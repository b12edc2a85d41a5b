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

// A cross-section of the stroke is its center `x`, `y` and the `offsetX`, `offsetY` to its left edge.

/** Returns the cross-section midway between two ink points, with the unit normal there. */
function describeEdge(start, end, width) {
  'worklet';
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const length = Math.sqrt(dx * dx + dy * dy);
  const normalX = length === 0 ? 0 : dy / length;
  const normalY = length === 0 ? -1 : -dx / length;
  const radius = getPenRadius(width, (start[2] + end[2]) / 2);
  return {
    x: start[0] + dx / 2,
    y: start[1] + dy / 2,
    offsetX: normalX * radius,
    offsetY: normalY * radius,
    normalX,
    normalY,
  };
}

/** Returns the mitered cross-section at `point` between two edges whose normals have the dot product `cosine`. */
function describeJoint(point, incoming, outgoing, cosine, width) {
  'worklet';
  const scale = getPenRadius(width, point[2]) / (1 + cosine);
  const offsetX = (incoming.normalX + outgoing.normalX) * scale;
  const offsetY = (incoming.normalY + outgoing.normalY) * scale;
  return { x: point[0], y: point[1], offsetX, offsetY };
}

function describeEndpoint(point, edge, width) {
  'worklet';
  return describeJoint(point, edge, edge, 1, width);
}

/**
 * Appends the left (`side` 1) or right (`side` -1) edge along `sections`. Two consecutive pieces become
 * one cubic curve with the same ends, end tangents and midpoint, which halves the size of the path.
 */
function appendSide(path, sections, side) {
  'worklet';
  const lastIndex = sections.length - 1;
  let startX = sections[0].x + sections[0].offsetX * side;
  let startY = sections[0].y + sections[0].offsetY * side;
  for (let index = 0; index < lastIndex; index += 4) {
    const endIndex = index + 4 <= lastIndex ? index + 4 : lastIndex;
    const first = sections[index + 1];
    const second = sections[endIndex - 1];
    const end = sections[endIndex];
    const endX = end.x + end.offsetX * side;
    const endY = end.y + end.offsetY * side;
    const weight = (endIndex - index) / 3;
    path.push([
      CUBIC_TO,
      startX + (first.x + first.offsetX * side - startX) * weight,
      startY + (first.y + first.offsetY * side - startY) * weight,
      endX + (second.x + second.offsetX * side - endX) * weight,
      endY + (second.y + second.offsetY * side - endY) * weight,
      endX,
      endY,
    ]);
    startX = endX;
    startY = endY;
  }
}

/** Returns a round cap from `side` of a cross-section to its other side. */
function createCap(section, side) {
  'worklet';
  const { x, y } = section;
  const offsetX = section.offsetX * side;
  const offsetY = section.offsetY * side;
  const tipX = x - (offsetY * 4) / 3;
  const tipY = y + (offsetX * 4) / 3;
  return [CUBIC_TO, tipX + offsetX, tipY + offsetY, tipX - offsetX, tipY - offsetY, x - offsetX, y - offsetY];
}

/** Appends one closed clockwise contour. `sections` alternate on-curve and control cross-sections. */
function appendContour(path, sections) {
  'worklet';
  const startCap = createCap(sections[0], -1);
  path.push([MOVE_TO, startCap[5], startCap[6]]);
  appendSide(path, sections, 1);
  sections.reverse();
  path.push(createCap(sections[0], 1));
  appendSide(path, sections, -1);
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
    const cosine = incoming.normalX * outgoing.normalX + incoming.normalY * outgoing.normalY;
    if (cosine < CORNER_COSINE) {
      const corner = describeEndpoint(points[index], incoming, width);
      sections.push(corner, corner);
      appendContour(path, sections);
      sections = [describeEndpoint(points[index], outgoing, width), outgoing, outgoing];
    } else {
      sections.push(describeJoint(points[index], incoming, outgoing, cosine, width), outgoing);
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

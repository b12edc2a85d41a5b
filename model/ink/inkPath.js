// Ink follows a quadratic B-spline: the piece for point i runs from the midpoint of edge i-1 to the
// midpoint of edge i. Pieces depend only on their neighbors, so a live stroke is built in ranges.
import { formatPoint } from '../geometry/pathData';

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

/** Returns the left (`side` 1) or right (`side` -1) end of a cross-section. */
function formatSide(section, side) {
  'worklet';
  const offset = section.radius * side;
  return formatPoint(section.x + section.normalX * offset, section.y + section.normalY * offset);
}

/** Returns a round cap from `side` of `section` to its other side. */
function formatCap(section, side) {
  'worklet';
  const offsetX = section.normalX * section.radius * side;
  const offsetY = section.normalY * section.radius * side;
  const tipX = section.x - (offsetY * 4) / 3;
  const tipY = section.y + (offsetX * 4) / 3;
  const firstControl = formatPoint(tipX + offsetX, tipY + offsetY);
  const secondControl = formatPoint(tipX - offsetX, tipY - offsetY);
  return `C${firstControl} ${secondControl} ${formatSide(section, -side)}`;
}

/** Returns one closed clockwise contour. `sections` alternate on-curve and control cross-sections. */
function formatContour(sections) {
  'worklet';
  const lastIndex = sections.length - 1;
  let path = 'M' + formatSide(sections[0], 1);
  for (let index = 1; index < lastIndex; index += 2) {
    path += 'Q' + formatSide(sections[index], 1) + ' ' + formatSide(sections[index + 1], 1);
  }
  path += formatCap(sections[lastIndex], 1);
  for (let index = lastIndex - 1; index > 0; index -= 2) {
    path += 'Q' + formatSide(sections[index], -1) + ' ' + formatSide(sections[index - 1], -1);
  }
  return path + formatCap(sections[0], -1) + 'Z';
}

/** Returns the pressure-aware outline, to be filled, of `points` from `startIndex` up to `endIndex`. */
export function buildOutlinePath(points, width, startIndex, endIndex) {
  'worklet';
  const lastIndex = points.length - 1;
  const firstIndex = Math.max(startIndex, 1);
  let incoming = describeEdge(points[firstIndex - 1], points[Math.min(firstIndex, lastIndex)], width);
  let sections =
    startIndex === 0 ? [describeEndpoint(points[0], incoming, width), incoming, incoming] : [incoming];
  let path = '';
  for (let index = firstIndex; index < Math.min(endIndex, lastIndex); index += 1) {
    const outgoing = describeEdge(points[index], points[index + 1], width);
    const control = describeEndpoint(points[index], incoming, width);
    const cosine = incoming.normalX * outgoing.normalX + incoming.normalY * outgoing.normalY;
    if (cosine < CORNER_COSINE) {
      sections.push(control, control);
      path += formatContour(sections);
      sections = [describeEndpoint(points[index], outgoing, width), outgoing, outgoing];
    } else {
      control.normalX = (incoming.normalX + outgoing.normalX) / (1 + cosine);
      control.normalY = (incoming.normalY + outgoing.normalY) / (1 + cosine);
      sections.push(control, outgoing);
    }
    incoming = outgoing;
  }
  if (endIndex > lastIndex) sections.push(incoming, describeEndpoint(points[lastIndex], incoming, width));
  return path + formatContour(sections);
}

function formatMidpoint(first, second) {
  'worklet';
  return formatPoint((first[0] + second[0]) / 2, (first[1] + second[1]) / 2);
}

/** Returns the center line, to be stroked, of `points` from `startIndex` up to `endIndex`. */
export function buildCenterLinePath(points, startIndex, endIndex) {
  'worklet';
  let path = 'M' + formatMidpoint(points[Math.max(startIndex - 1, 0)], points[startIndex]);
  for (let index = startIndex; index < endIndex; index += 1) {
    const point = points[index];
    path += 'Q' + formatPoint(point[0], point[1]) + ' ' + formatMidpoint(point, points[index + 1] ?? point);
  }
  return path;
}

/** Returns a polyline in whole units through `points`, skipping those within `tolerance` of the last. */
export function buildCoarsePath(points, tolerance) {
  let previous = points[0];
  let path = 'M' + Math.round(previous[0]) + ' ' + Math.round(previous[1]);
  const lastIndex = points.length - 1;
  for (let index = 0; index <= lastIndex; index += 1) {
    const point = points[index];
    const dx = point[0] - previous[0];
    const dy = point[1] - previous[1];
    if (index === lastIndex || dx * dx + dy * dy >= tolerance * tolerance) {
      path += 'L' + Math.round(point[0]) + ' ' + Math.round(point[1]);
      previous = point;
    }
  }
  return path;
}

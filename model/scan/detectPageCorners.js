// A `bitmap` is `{values, w, h}`: one brightness from 0 to 255 per pixel, row by row.
import { isConvexQuad } from './perspective';
import { getDistance } from '../geometry/bounds';
import { getCrossProduct } from '../geometry/polyline';

/** The brightness that separates paper from desk depends on the light, so each of these is tried. */
const THRESHOLDS = [60, 80, 100, 120, 140, 160, 175, 190, 205, 220, 235];
const MIN_AREA_FRACTION = 0.12;
const MIN_EDGE_CONTRAST = 10;
/** In pixels. */
const SAMPLE_OFFSET = 2;
/** The fraction of the outline that may lack an edge, as under a thumb or outside the photo. */
const MAX_HIDDEN_FRACTION = 0.35;
/** In pixels, from the center of a corner pixel toward the page, so that no desk shows at the edges. */
const CORNER_INSET = 0.75;
const CORNER_DIRECTIONS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** Returns the indices of the largest connected group of pixels that are brighter than `threshold`. */
function findLargestRegion({ values, w }, threshold) {
  const unvisited = values.map((value) => (value > threshold ? 1 : 0));
  let largestRegion = [];
  let region;

  function visitPixel(index) {
    if (!unvisited[index]) return;
    unvisited[index] = 0;
    region.push(index);
  }

  for (let seedIndex = unvisited.indexOf(1); seedIndex >= 0; seedIndex = unvisited.indexOf(1, seedIndex)) {
    region = [];
    visitPixel(seedIndex);
    // `region` is also the queue of this breadth-first search.
    for (const index of region) {
      if (index % w > 0) visitPixel(index - 1);
      if (index % w < w - 1) visitPixel(index + 1);
      visitPixel(index - w);
      visitPixel(index + w);
    }
    if (region.length > largestRegion.length) largestRegion = region;
  }
  return largestRegion;
}

/** Returns the leftmost and rightmost point of each row of `region`, which include its convex hull. */
function getOutlinePoints(region, { w, h }) {
  const rows = Array.from({ length: h }, () => ({ left: w, right: -1 }));
  for (const index of region) {
    const row = rows[Math.floor(index / w)];
    row.left = Math.min(row.left, index % w);
    row.right = Math.max(row.right, index % w);
  }
  return rows.flatMap(({ left, right }, y) => (right < 0 ? [] : [left, right].map((x) => ({ x, y }))));
}

function findMaximum(elements, getScore) {
  return elements.reduce((best, element) => (getScore(element) > getScore(best) ? element : best));
}

/** Starts from the diagonal extremes of `points`, then moves each corner to where it adds the most area. */
function fitQuad(points) {
  const corners = CORNER_DIRECTIONS.map(([dx, dy]) => findMaximum(points, ({ x, y }) => x * dx + y * dy));
  for (const index of [0, 1, 2, 3, 0, 1, 2, 3]) {
    const [previous, next] = [corners[(index + 3) % 4], corners[(index + 1) % 4]];
    corners[index] = findMaximum(points, (point) => getCrossProduct(previous, point, next));
  }
  return corners;
}

/** Returns the lengths of the outline of `corners` along which the inside is, and is not, brighter than the outside. */
function measureOutline(corners, { values, w, h }) {
  function getBrightness(x, y) {
    const [column, row] = [Math.round(x), Math.round(y)];
    return column >= 0 && column < w && row >= 0 && row < h ? values[row * w + column] : 255;
  }

  let edgeLength = 0;
  let hiddenLength = 0;
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % 4];
    const sideLength = getDistance(start, end);
    const inwardX = ((start.y - end.y) * SAMPLE_OFFSET) / sideLength;
    const inwardY = ((end.x - start.x) * SAMPLE_OFFSET) / sideLength;
    for (let distance = 0; distance < sideLength; distance += 1) {
      const x = start.x + ((end.x - start.x) * distance) / sideLength;
      const y = start.y + ((end.y - start.y) * distance) / sideLength;
      const contrast = getBrightness(x + inwardX, y + inwardY) - getBrightness(x - inwardX, y - inwardY);
      if (contrast >= MIN_EDGE_CONTRAST) edgeLength += 1;
      else hiddenLength += 1;
    }
  });
  return { edgeLength, hiddenLength };
}

/** Returns the corners, in bitmap pixels, of a bright page on a darker background, or null if there is none. */
export function detectPageCorners(bitmap) {
  const candidates = THRESHOLDS.flatMap((threshold) => {
    const region = findLargestRegion(bitmap, threshold);
    if (region.length < MIN_AREA_FRACTION * bitmap.values.length) return [];
    const corners = fitQuad(getOutlinePoints(region, bitmap));
    if (!isConvexQuad(corners, 2 * SAMPLE_OFFSET)) return [];
    const { edgeLength, hiddenLength } = measureOutline(corners, bitmap);
    if (hiddenLength > MAX_HIDDEN_FRACTION * (edgeLength + hiddenLength)) return [];
    // Length decides, not contrast: the well-lit part of a page has sharper edges than the whole page.
    return [{ corners, score: edgeLength - hiddenLength }];
  });
  if (candidates.length === 0) return null;
  const { corners } = findMaximum(candidates, ({ score }) => score);
  return corners.map(({ x, y }, index) => {
    const [dx, dy] = CORNER_DIRECTIONS[index];
    return { x: x + 0.5 - dx * CORNER_INSET, y: y + 0.5 - dy * CORNER_INSET };
  });
}

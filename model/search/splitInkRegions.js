import { getCenter, uniteBounds } from '../geometry/bounds';

/** In points. A larger picture would have to be scaled down until small writing is illegible. */
export const MAX_REGION_SIDE = 1000;
/** A larger stroke is a drawing. Being under half a region, no stroke can leave one side of a cut empty. */
const MAX_STROKE_SIDE = 480;
const BIN_COUNT = 64;

function isWriting({ tool, bounds }) {
  return tool === 'pen' && Math.max(bounds.w, bounds.h) <= MAX_STROKE_SIDE;
}

/** Returns the coordinate, in the middle half of `bounds` along `axis`, that the fewest strokes cross. */
function findCutPosition(strokes, bounds, [axis, dimension]) {
  const binSize = bounds[dimension] / BIN_COUNT;
  const strokeCounts = new Array(BIN_COUNT + 1).fill(0);
  for (const stroke of strokes) {
    const start = stroke.bounds[axis] - bounds[axis];
    const lastBin = Math.floor((start + stroke.bounds[dimension]) / binSize);
    for (let bin = Math.floor(start / binSize); bin <= lastBin; bin += 1) strokeCounts[bin] += 1;
  }
  const firstBin = BIN_COUNT / 4;
  const middleCounts = strokeCounts.slice(firstBin, BIN_COUNT - firstBin);
  return bounds[axis] + (firstBin + middleCounts.indexOf(Math.min(...middleCounts)) + 0.5) * binSize;
}

async function splitStrokes(strokes, yieldIfDue) {
  await yieldIfDue();
  const bounds = uniteBounds(strokes.map((stroke) => stroke.bounds));
  if (Math.max(bounds.w, bounds.h) <= MAX_REGION_SIDE) return [{ strokes, bounds }];

  const [axis, dimension] = bounds.h > MAX_REGION_SIDE ? ['y', 'h'] : ['x', 'w'];
  const cutPosition = findCutPosition(strokes, bounds, [axis, dimension]);
  const halves = [[], []];
  for (const stroke of strokes) halves[getCenter(stroke.bounds)[axis] < cutPosition ? 0 : 1].push(stroke);
  return [...(await splitStrokes(halves[0], yieldIfDue)), ...(await splitStrokes(halves[1], yieldIfDue))];
}

/** Groups the `strokes` that may be writing into `[{strokes, bounds}]`, cutting through blank space if any. */
export async function splitInkRegions(strokes, yieldIfDue) {
  const writingStrokes = strokes.filter(isWriting);
  return writingStrokes.length > 0 ? splitStrokes(writingStrokes, yieldIfDue) : [];
}

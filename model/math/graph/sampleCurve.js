import { toPlaneX, toViewPoint } from './graphWindow';
import { clampNumber } from '../../../utils/clampNumber';
import { evaluateTree } from '../parsing/evaluateTree';

// In view units.
const INITIAL_STEP = 3.1;
const MAX_DEVIATION = 0.25;
const MAX_CONTINUOUS_GAP = 2;
const OVERDRAW = 20;

const MAX_DEPTH = 22;
const MAX_SAMPLE_COUNT = 10_000;
/** Bounds the work of one graph, whatever the size of its formula. */
const MAX_NODE_EVALUATION_COUNT = 120_000;

/**
 * Returns the curve of `tree` as `polylines` in view coordinates. A step is halved until the curve is straight
 * across it; one that stays steep however small it gets is a pole or a jump, and is left undrawn.
 * `extraPositions` are sampled too, so that a narrow peak is not missed. `isIncomplete` says that the
 * curve has more detail than the sample limit allows.
 */
export function sampleCurve(tree, window, size, extraPositions = []) {
  const polylines = [];
  let remainingSampleCount = 0;

  function takeSample(viewX) {
    remainingSampleCount -= 1;
    const { y } = toViewPoint(window, size, 0, evaluateTree(tree, toPlaneX(window, size, viewX)));
    return { x: viewX, y: clampNumber(y, -OVERDRAW, size.h + OVERDRAW) };
  }

  function drawSegment(start, end) {
    if (polylines.at(-1)?.at(-1) === start) polylines.at(-1).push(end);
    else polylines.push([start, end]);
  }

  function drawStep(start, end, depth) {
    const middle = takeSample((start.x + end.x) / 2);
    const heights = [start.y, middle.y, end.y];
    if (heights.every(Number.isNaN) || heights.every((y) => y < 0) || heights.every((y) => y > size.h))
      return;
    // Beside a pole, the clamped ends can line up with a middle sample by chance.
    const gap = Math.abs(end.y - start.y);
    if (gap < size.h / 8 && Math.abs(middle.y - (start.y + end.y) / 2) < MAX_DEVIATION) {
      drawSegment(start, end);
    } else if (depth < MAX_DEPTH && remainingSampleCount > 0) {
      drawStep(start, middle, depth + 1);
      drawStep(middle, end, depth + 1);
    } else if (gap < MAX_CONTINUOUS_GAP) {
      drawSegment(start, end);
    }
  }

  // The offset keeps samples off the axis, where sgn x takes a value midway between its two sides.
  const gridPositions = Array.from(
    { length: Math.ceil(size.w / INITIAL_STEP) + 2 },
    (_, index) => (index - Math.SQRT1_2) * INITIAL_STEP,
  );
  const samples = [...gridPositions, ...extraPositions.map((x) => toViewPoint(window, size, x, 0).x)]
    .sort((first, second) => first - second)
    .map(takeSample);
  remainingSampleCount = Math.min(MAX_SAMPLE_COUNT, MAX_NODE_EVALUATION_COUNT / tree.size);
  samples.slice(1).forEach((sample, index) => drawStep(samples[index], sample, 0));
  return { polylines, isIncomplete: remainingSampleCount <= 0 };
}

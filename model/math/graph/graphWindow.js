// A window `{xMin, xMax, yMin, yMax}` is the part of the plane that a graph of size `{w, h}` shows. View
// coordinates start at the graph's top left corner.
import { clampNumber } from '../../../utils/clampNumber';
import { evaluateTree } from '../parsing/evaluateTree';

const DEFAULT_RADIUS = 4;
const SAMPLE_COUNT = 60;
/** The fraction of samples at each extreme that may leave the window, as they do beside a pole. */
const OUTLIER_FRACTION = 0.1;
const MAX_COORDINATE = 1e100;
const MIN_SPAN = 1e-100;
/** Below this span, relative to the distance from 0, floats cannot tell neighboring pixels apart. */
const MIN_RELATIVE_SPAN = 1e-9;

const isPlottable = (value) => Math.abs(value) < MAX_COORDINATE;

/** Returns `[min, max]` around `values`, with `margin` times their span on each side. */
function getPaddedRange(values, margin, fallbackRadius) {
  const [min, max] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const hasSpan = max - min > Math.max(MIN_SPAN, MIN_RELATIVE_SPAN * Math.abs(max));
  const padding = hasSpan ? margin * (max - min) : Math.max(fallbackRadius, Math.abs(max) / 4);
  return [min - padding, max + padding];
}

/** Adds 0 to `values` unless that would squeeze them into a small part of the graph. */
function includeAxis(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max || Math.max(min, -max) < 4 * (max - min) ? [...values, 0] : values;
}

/** Returns a window that shows `positions`, the heights `featureValues`, and the shape of `tree` around them. */
export function chooseWindow(tree, positions = [], featureValues = []) {
  const distinctPositions = [...new Set(includeAxis(positions.filter(isPlottable)))];
  const [xMin, xMax] = getPaddedRange(
    distinctPositions,
    distinctPositions.length > 2 ? 0.4 : 1.5,
    DEFAULT_RADIUS,
  );
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    evaluateTree(tree, xMin + ((index + 0.5) * (xMax - xMin)) / SAMPLE_COUNT),
  )
    .filter(isPlottable)
    .sort((first, second) => first - second);
  const outlierCount = Math.floor(OUTLIER_FRACTION * samples.length);
  const typicalValues = samples.slice(outlierCount, samples.length - outlierCount);

  // Steep ends must not flatten the turning points.
  const heights = featureValues.filter(isPlottable);
  const [lowest, highest] =
    new Set(heights).size > 1 ? getPaddedRange(heights, 0.5, 1) : [-Infinity, Infinity];
  const values = [...heights, ...typicalValues.map((value) => clampNumber(value, lowest, highest))];
  const [yMin, yMax] = getPaddedRange(includeAxis(values), 0.18, 1);
  return { xMin, xMax, yMin, yMax };
}

export function toViewPoint({ xMin, xMax, yMin, yMax }, size, x, y) {
  return { x: ((x - xMin) / (xMax - xMin)) * size.w, y: ((yMax - y) / (yMax - yMin)) * size.h };
}

export function toPlaneX({ xMin, xMax }, size, viewX) {
  return xMin + (viewX / size.w) * (xMax - xMin);
}

/** Returns `window` after its content is dragged by `offset`, in view units. */
export function panWindow({ xMin, xMax, yMin, yMax }, size, offset) {
  const dx = (offset.x / size.w) * (xMax - xMin);
  const dy = (offset.y / size.h) * (yMax - yMin);
  return { xMin: xMin - dx, xMax: xMax - dx, yMin: yMin + dy, yMax: yMax + dy };
}

/** Returns `window` magnified by `scale` about the view point `focus`, or unchanged at the limits of floats. */
export function zoomWindow(window, size, scale, focus = { x: size.w / 2, y: size.h / 2 }) {
  function zoomRange(min, max, share) {
    const center = min + share * (max - min);
    return [center - (center - min) / scale, center + (max - center) / scale];
  }
  const ranges = [
    zoomRange(window.xMin, window.xMax, focus.x / size.w),
    zoomRange(window.yMin, window.yMax, 1 - focus.y / size.h),
  ];
  const isUsable = ([min, max]) =>
    scale > 1 ? max - min > Math.max(MIN_SPAN, MIN_RELATIVE_SPAN * Math.abs(max)) : isPlottable(max - min);
  const [xMin, xMax, yMin, yMax] = ranges.flat();
  return ranges.every(isUsable) ? { xMin, xMax, yMin, yMax } : window;
}

// A plot is the `tree` and `symbol` of a function together with the fields that `describeGraph` returns.
import { chooseWindow, toPlaneX } from './graphWindow';
import { sampleCurve } from './sampleCurve';
import { sweepHitsPolyline } from '../../geometry/polyline';
import { catchFormulaError } from '../latex/convertLatex';
import { evaluateTree } from '../parsing/evaluateTree';
import { parseFunction } from '../parsing/parseFunction';
import { clipItems } from '../study/coverage';
import { repeatItems } from '../study/periodicity';

/** More marks than this would hide the curve. */
const MAX_VISIBLE_COUNT = 60;
// In view units.
const SNAP_DISTANCE = 8;
const TOUCH_RADIUS = 22;

export function isPlottable(latex) {
  return !catchFormulaError(() => parseFunction(latex)).error;
}

/** Returns the plot of `latex`, or `{error}`. If `study` failed, the plot is the bare curve. */
export function createPlot(latex, study) {
  return catchFormulaError(() => {
    const { tree, symbol } = parseFunction(latex);
    return {
      tree,
      symbol,
      ...(study.graph ?? { window: chooseWindow(tree), markers: [], poles: [], lines: [], period: null }),
    };
  });
}

/** Returns those of `points`, repeated every `period` if that is not null, whose `x` is in `window`. */
export function listVisiblePoints(points, period, { xMin, xMax }) {
  const bounds = { min: xMin, max: xMax };
  if (period && (xMax - xMin) / period > MAX_VISIBLE_COUNT) return [];
  const visiblePoints = period ? repeatItems(points, period, bounds) : clipItems(points, bounds);
  return visiblePoints.length > MAX_VISIBLE_COUNT ? [] : visiblePoints;
}

/**
 * Returns the point `{x, y, kind?}` of the curve at `viewX`. It snaps to a marker or pole nearby, and otherwise
 * to a round number. `y` is NaN outside the domain.
 */
export function tracePlot({ tree, markers, poles, period }, window, size, viewX) {
  const position = toPlaneX(window, size, viewX);
  const unitsPerPixel = (window.xMax - window.xMin) / size.w;
  const getDistance = ({ x }) => Math.abs(x - position) / unitsPerPixel;
  const targets = [...poles.map((x) => ({ x, y: NaN })), ...markers];
  // Of markers at one position, the last is the most telling: a maximum rather than a root or a hole.
  const [nearest] = listVisiblePoints(targets, period, window)
    .reverse()
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (nearest && getDistance(nearest) < SNAP_DISTANCE) return nearest;
  const step = 10 ** Math.floor(Math.log10(unitsPerPixel));
  const x = Math.round(position / step) * step;
  return { x, y: evaluateTree(tree, x) };
}

export function isNearCurve({ tree }, window, size, viewPoint) {
  const sweep = { start: viewPoint, end: viewPoint, radius: TOUCH_RADIUS };
  return sampleCurve(tree, window, size).polylines.some((polyline) => sweepHitsPolyline(sweep, polyline));
}

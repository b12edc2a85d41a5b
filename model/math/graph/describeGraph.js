import { chooseWindow } from './graphWindow';
import { isSameValue } from '../floats';
import { evaluateTree } from '../parsing/evaluateTree';
import { isInDomain } from '../study/createPointFactory';
import { selectFirstCycle } from '../study/periodicity';

function createMarkers(points, kind) {
  return points.map(({ x, value }) => ({ x, y: value.value, kind }));
}

/** Marks where the curve stops at a breakpoint: an open circle at a limit not reached, a dot at the value. */
function listGapMarkers({ breakpoints, period }) {
  return (period ? selectFirstCycle(breakpoints, period.value) : breakpoints)
    .filter(({ isContinuous }) => !isContinuous)
    .flatMap((point) => {
      const missedLimits = point.limits.filter(
        (limit) => limit && !isSameValue(limit.value, point.value.value),
      );
      const heights = [...new Set(missedLimits.map((limit) => limit.value))];
      return [
        ...heights.map((y) => ({ x: point.x, y, kind: 'hole' })),
        ...createMarkers([point].filter(isInDomain), 'point'),
      ];
    });
}

/** Returns heights beside the poles, so that a branch without a special point still shows. */
function sampleBranches(tree, poles, positions) {
  const offset = (Math.max(0, ...positions) - Math.min(0, ...positions)) / 5 || 0.5;
  return poles.flatMap((x) => [evaluateTree(tree, x - offset), evaluateTree(tree, x + offset)]);
}

/**
 * Returns the JSON that a graph draws beside its curve: the initial `window`, `markers` `[{x, y, kind}]`,
 * the positions of `poles`, asymptotic `lines` `[{slope, intercept}]`, and the `period` at which these repeat.
 */
export function describeGraph({ curve, roots, extrema, inflections, verticalAsymptotes, asymptoticLines }) {
  const { tree, breakpoints } = curve;
  const period = curve.period?.value ?? null;
  const markers = [
    ...listGapMarkers(curve),
    ...roots.items.map(({ x }) => ({ x, y: 0, kind: 'root' })),
    ...extrema.items.flatMap((point) => createMarkers([point], point.kind)),
  ].filter(({ y }) => Number.isFinite(y));
  const poles = verticalAsymptotes.items.map(({ x }) => x);
  const lines = asymptoticLines.items.map(({ slope, intercept }) => ({
    slope: slope.value,
    intercept: intercept.value,
  }));

  const positions = period
    ? [-0.65 * period, 0, 0.65 * period]
    : [...markers, ...inflections.items, ...breakpoints].map(({ x }) => x);
  const heights = [
    ...markers.map(({ y }) => y),
    ...inflections.items.map(({ value }) => value.value),
    ...lines.filter(({ slope }) => slope === 0).map(({ intercept }) => intercept),
    ...sampleBranches(tree, poles, positions),
  ];
  return {
    window: chooseWindow(tree, positions, period && poles.length > 0 ? [] : heights),
    markers,
    poles,
    lines,
    period,
  };
}

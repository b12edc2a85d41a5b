import { buildPolylinePath } from '../../model/geometry/pathData';

/** Returns the draw commands of the lasso through `points`, with a constant line width at the zoom `scale`. */
export function getLassoCommands(points, colors, scale) {
  const path = buildPolylinePath(points);
  return [
    { kind: 'path', path, fill: colors.accent, opacity: 0.08 },
    { kind: 'path', path, stroke: colors.accent, strokeWidth: 1.5 / scale, dash: [5 / scale, 5 / scale] },
  ];
}

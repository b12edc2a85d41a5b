import { buildLinePath, getAxisCommands } from './getAxisCommands';
import { toViewPoint } from './graphWindow';
import { listVisiblePoints } from './plots';
import { sampleCurve } from './sampleCurve';
import { containsPoint, expandBounds } from '../../geometry/bounds';
import { buildEllipsePath, formatPoint } from '../../geometry/pathData';

const CURVE_WIDTH = 2.4;
const MARKER_RADIUS = 4;
const DASH = [4, 5];

function buildCirclePath(center, radius) {
  return buildEllipsePath(expandBounds({ ...center, w: 0, h: 0 }, radius));
}

function getAsymptoteCommands({ plot, window, size, colors }) {
  const verticalPaths = listVisiblePoints(
    plot.poles.map((x) => ({ x })),
    plot.period,
    window,
  ).map((pole) => {
    const { x } = toViewPoint(window, size, pole.x, 0);
    return buildLinePath({ x, y: 0 }, { x, y: size.h });
  });
  const otherPaths = plot.lines.flatMap(({ slope, intercept }) => {
    // The line is cut at the window's edges, because dashing a very long one is slow.
    const crossings = [window.yMin, window.yMax].map((y) => (y - intercept) / slope);
    const ends = [
      Math.max(window.xMin, Math.min(...crossings)),
      Math.min(window.xMax, Math.max(...crossings)),
    ];
    return ends[0] < ends[1]
      ? [buildLinePath(...ends.map((x) => toViewPoint(window, size, x, slope * x + intercept)))]
      : [];
  });
  return [...verticalPaths, ...otherPaths].map((path) => ({
    kind: 'path',
    path,
    stroke: colors.secondaryText,
    strokeWidth: 1,
    dash: DASH,
  }));
}

/** Only a hole is an open circle. Extrema have the color of text, and other points that of the curve. */
function getMarkerCommands(markers, { window, size, colors, backgroundColor }) {
  return markers.flatMap(({ x, y, kind }) => {
    const center = toViewPoint(window, size, x, y);
    if (!containsPoint({ x: 0, y: 0, ...size }, center)) return [];
    const color = kind === 'max' || kind === 'min' ? colors.text : colors.accent;
    const fill = kind === 'hole' ? backgroundColor : color;
    return [
      { kind: 'path', path: buildCirclePath(center, MARKER_RADIUS), fill, stroke: color, strokeWidth: 1.6 },
    ];
  });
}

/**
 * Returns the draw commands, in view coordinates, of `view`: `{plot, window, size, colors, backgroundColor}`.
 * The caller clips them to `size`.
 */
export function getGraphCommands(view) {
  const { plot, window, size, colors } = view;
  const { grid, labels } = getAxisCommands({ ...view, symbol: plot.symbol });
  const markers = listVisiblePoints(plot.markers, plot.period, window);
  const { polylines, isIncomplete } = sampleCurve(
    plot.tree,
    window,
    size,
    markers.map(({ x }) => x),
  );
  const path = polylines
    .map((points) => `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`)
    .join('');
  const notice = {
    kind: 'text',
    text: 'Too detailed to draw in full. Zoom in.',
    x: 0,
    y: size.h - 20,
    width: size.w - 8,
    align: 'right',
    font: 'medium',
    fontSize: 11,
    color: colors.text,
  };
  return [
    ...grid,
    ...getAsymptoteCommands(view),
    ...(path ? [{ kind: 'path', path, stroke: colors.accent, strokeWidth: CURVE_WIDTH }] : []),
    ...getMarkerCommands(markers, view),
    ...labels,
    ...(isIncomplete ? [notice] : []),
  ];
}

/** Returns the draw commands of the cursor at the traced `point`. */
export function getTraceCommands(point, { window, size, colors }) {
  const center = toViewPoint(window, size, point.x, point.y);
  const guide = {
    kind: 'path',
    path: buildLinePath({ x: center.x, y: 0 }, { x: center.x, y: size.h }),
    stroke: colors.accent,
    strokeWidth: 1,
    opacity: 0.5,
  };
  if (!containsPoint({ x: 0, y: 0, ...size }, center)) return [guide];
  return [
    guide,
    { kind: 'path', path: buildCirclePath(center, 3 * MARKER_RADIUS), fill: colors.accent, opacity: 0.3 },
  ];
}

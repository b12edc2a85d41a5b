// Draw commands in frame coordinates, with SVG path data, for any of the app's renderers.
import { constrainBounds, expandBounds } from '../geometry/bounds';
import { buildEllipsePath, buildRectanglePath, formatPoint } from '../geometry/pathData';
import { getSurfaceBounds } from '../records/surfaceTypes';

const HALO_RADIUS = 18;
const SYMBOL_RADIUS = 7;
const NUMBER_BADGE_SIZE = 34;
const NUMBER_FONT_SIZE = 21;

function buildCirclePath({ x, y }, radius) {
  return buildEllipsePath(expandBounds({ x, y, w: 0, h: 0 }, radius));
}

function buildCrossPath({ x, y }, radius) {
  return [radius, -radius]
    .map((rise) => `M${formatPoint(x - radius, y - rise)}L${formatPoint(x + radius, y + rise)}`)
    .join('');
}

function getHaloCommand(tap, fill) {
  return { kind: 'path', path: buildCirclePath(tap, HALO_RADIUS), fill, opacity: 0.2 };
}

/** Returns the draw commands of a green dot at each of `hits` and a red cross at each of `misses`. */
export function getTapMarkCommands({ hits = [], misses }, colors) {
  return [
    ...hits.map((tap) => getHaloCommand(tap, colors.success)),
    ...misses.map((tap) => getHaloCommand(tap, colors.danger)),
    ...hits.map((tap) => ({ kind: 'path', path: buildCirclePath(tap, SYMBOL_RADIUS), fill: colors.success })),
    ...misses.map((tap) => ({
      kind: 'path',
      path: buildCrossPath(tap, SYMBOL_RADIUS),
      stroke: colors.danger,
      strokeWidth: 4,
    })),
  ];
}

/** Returns the draw commands of a numbered outline around each of the miss `clusters` on `frame`. */
export function getClusterCommands(clusters, frame, colors) {
  return clusters.flatMap(({ bounds }, index) => {
    const corner = { x: bounds.x - 6, y: bounds.y - 6, w: 0, h: 0 };
    const badge = constrainBounds(expandBounds(corner, NUMBER_BADGE_SIZE / 2), getSurfaceBounds(frame));
    return [
      {
        kind: 'path',
        path: buildRectanglePath(bounds, 12),
        stroke: colors.danger,
        strokeWidth: 2.5,
        dash: [7, 7],
      },
      { kind: 'path', path: buildEllipsePath(badge), fill: colors.accentFill },
      {
        kind: 'text',
        text: `${index + 1}`,
        x: badge.x,
        y: badge.y + 3,
        width: badge.w,
        align: 'center',
        font: 'bold',
        fontSize: NUMBER_FONT_SIZE,
        color: colors.onAccent,
      },
    ];
  });
}

import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { getPointsBounds } from '../geometry/bounds';
import { sweepHitsPolyline } from '../geometry/polyline';
import { buildCoarsePath } from '../ink/buildCoarsePath';
import { decodeSparsePositions } from '../ink/decodeSparsePositions';
import { buildCenterLinePath, buildOutlinePath, getPenRadius } from '../ink/inkPath';
import { polygonContainsInk, toPositions } from '../ink/inkPositions';
import { decodePoints, encodePoints, translatePoints } from '../ink/pointCodec';
import { boundsSchema, inkColorSchema, timestampSchema } from '../records/fieldSchemas';

const HIGHLIGHTER_OPACITY = 0.34;
const COARSE_SPACING_PIXELS = 4;

/** Returns the `points`, `width` and `bounds` fields of a stroke through the decoded ink `points`. */
export function createStrokeGeometry(points, width) {
  const { x, y, w, h } = getPointsBounds(toPositions(points));
  const radius = getPenRadius(width, 1);
  const left = Math.floor(x - radius);
  const top = Math.floor(y - radius);
  const bounds = { x: left, y: top, w: Math.ceil(x + w + radius) - left, h: Math.ceil(y + h + radius) - top };
  return { points: encodePoints(points), width, bounds };
}

/** Returns how ink with these options is painted: as a filled outline, or as a stroked center line. */
export function getInkPaint({ tool, color, width }, colors) {
  const isOutline = tool === 'pen';
  return { isOutline, width, color: colors.ink[color], opacity: isOutline ? 1 : HIGHLIGHTER_OPACITY };
}

function getDrawCommands(stroke, { colors, pixelSize, isAliased }) {
  const { isOutline, width, color, opacity } = getInkPaint(stroke, colors);
  if (pixelSize > 1) {
    const spacing = COARSE_SPACING_PIXELS * pixelSize;
    const path = buildCoarsePath(decodeSparsePositions(stroke.points, spacing), spacing);
    const strokeWidth = Math.max(width, pixelSize);
    return [{ kind: 'path', path, stroke: color, strokeWidth, opacity, isAliased, isCoarseInk: true }];
  }
  const points = decodePoints(stroke.points);
  if (isOutline)
    return [{ kind: 'path', path: buildOutlinePath(points, width, 0, points.length), fill: color }];
  // One path is painted once, so translucent ink does not darken where it crosses itself.
  return [
    {
      kind: 'path',
      path: buildCenterLinePath(points, 0, points.length),
      stroke: color,
      strokeWidth: width,
      opacity,
    },
  ];
}

function applyTransform(stroke, { scaleX, scaleY, dx, dy }) {
  if (scaleX === 1 && scaleY === 1) {
    const { x, y, w, h } = stroke.bounds;
    return {
      ...stroke,
      points: translatePoints(stroke.points, dx, dy),
      bounds: { x: x + dx, y: y + dy, w, h },
    };
  }
  const points = decodePoints(stroke.points).map((point) => [
    point[0] * scaleX + dx,
    point[1] * scaleY + dy,
    point[2],
    point[3],
  ]);
  return { ...stroke, ...createStrokeGeometry(points, stroke.width * Math.sqrt(scaleX * scaleY)) };
}

export const strokeType = defineItemType({
  type: 'stroke',
  label: 'Ink',
  parentField: 'parentId',
  fields: {
    tool: z.enum(['pen', 'highlighter']),
    color: inkColorSchema,
    width: z.number().positive(),
    // Base64 digits that hold at least the four VLQ values of one point.
    points: z.string().regex(/^([g-z0-9+/]*[A-Za-f]){4}[A-Za-z0-9+/]*$/),
    bounds: boundsSchema,
    createdAt: timestampSchema,
  },
  isErasable: true,
  hasInkColor: true,
  getLayer: (stroke) => (stroke.tool === 'pen' ? LAYERS.ink : LAYERS.highlighter),
  getDrawCommands,
  isHit: (stroke, sweep) =>
    sweepHitsPolyline(
      { ...sweep, radius: sweep.radius + stroke.width / 2 },
      toPositions(decodePoints(stroke.points)),
    ),
  isInsidePolygon: (stroke, polygon) =>
    polygonContainsInk(polygon, stroke.bounds, () => decodePoints(stroke.points)),
  applyTransform,
});

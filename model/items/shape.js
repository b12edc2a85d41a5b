import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { buildEllipsePath, buildPolylinePath } from '../geometry/pathData';
import { sweepHitsPolyline } from '../geometry/polyline';
import { polygonContainsInk } from '../ink/inkPositions';
import { boundsSchema, inkColorSchema } from '../records/fieldSchemas';
import { convertShapeToInk, getShapePolylines, MAX_BARB_LENGTH, SHAPE_LABELS } from '../shapes/shapeGeometry';

function getDrawCommands(shape, { colors }) {
  const path =
    shape.shapeType === 'ellipse'
      ? buildEllipsePath(shape.bounds)
      : getShapePolylines(shape).flatMap(buildPolylinePath);
  return [{ kind: 'path', path, stroke: colors.ink[shape.color], strokeWidth: shape.width }];
}

/** Tests the outline, so that circling the contents of a box leaves the box unselected. */
function isInsidePolygon(shape, polygon) {
  return polygonContainsInk(polygon, shape.bounds, () => convertShapeToInk(shape).flat());
}

export const shapeType = defineItemType({
  type: 'shape',
  label: 'Shape',
  parentField: 'parentId',
  fields: {
    shapeType: z.enum(Object.keys(SHAPE_LABELS)),
    bounds: boundsSchema,
    startCorner: z.number().int().min(0).max(3),
    color: inkColorSchema,
    width: z.number().positive(),
  },
  paintMargin: MAX_BARB_LENGTH / 2,
  resizeMode: 'free',
  isErasable: true,
  hasInkColor: true,
  getLayer: () => LAYERS.ink,
  getAccessibilityLabel: (shape) => SHAPE_LABELS[shape.shapeType],
  getDrawCommands,
  isHit: (shape, sweep) =>
    getShapePolylines(shape).some((polyline) =>
      sweepHitsPolyline({ ...sweep, radius: sweep.radius + shape.width / 2 }, polyline),
    ),
  isInsidePolygon,
});

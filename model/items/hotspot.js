import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { clampNumber } from '../../utils/clampNumber';
import { constrainBounds } from '../geometry/bounds';
import { buildRectanglePath } from '../geometry/pathData';
import { transformBounds } from '../geometry/transform';
import { fitHotspotBounds, getTargetName, isBackHotspot, TRANSITIONS } from '../prototype/hotspots';
import { boundsSchema, idSchema } from '../records/fieldSchemas';
import { getSurfaceBounds } from '../records/surfaceTypes';

const LABEL = { height: 34, padding: 13, maxTextWidth: 210, fontSize: 21, minScale: 0.7 };

/** Returns the draw commands of the tinted rectangle that marks a tappable area. */
export function getHotspotAreaCommands(bounds, colors) {
  const path = buildRectanglePath(bounds, 10);
  return [
    { kind: 'path', path, fill: colors.link, opacity: 0.16 },
    { kind: 'path', path, stroke: colors.link, strokeWidth: 2.5 },
  ];
}

function getLabelCommands(hotspot, { colors, getRecord, measureText }) {
  const text = {
    kind: 'text',
    text: isBackHotspot(hotspot) ? '← Back' : `→ ${getTargetName(hotspot, getRecord)}`,
    width: LABEL.maxTextWidth,
    font: 'semibold',
    fontSize: LABEL.fontSize,
    lineHeight: LABEL.height,
    maxLines: 1,
    color: colors.onAccent,
  };
  const { x, y, w } = hotspot.bounds;
  const fullWidth = measureText(text).width + 2 * LABEL.padding;
  // The labels of narrow links, as in a tab bar, would otherwise cover each other.
  const scale = clampNumber((w + LABEL.padding) / fullWidth, LABEL.minScale, 1);
  const [width, height, padding] = [fullWidth, LABEL.height, LABEL.padding].map((length) => length * scale);
  const bounds = constrainBounds(
    { x: x + w + padding - width, y: y - height * 0.6, w: width, h: height },
    getSurfaceBounds(getRecord(hotspot.frameId)),
  );
  return [
    { kind: 'path', path: buildRectanglePath(bounds, height / 2), fill: colors.linkFill },
    {
      ...text,
      x: bounds.x + padding,
      y: bounds.y,
      width: text.width * scale,
      fontSize: text.fontSize * scale,
      lineHeight: height,
    },
  ];
}

export const hotspotType = defineItemType({
  type: 'hotspot',
  label: 'Link',
  parentField: 'frameId',
  referenceFields: ['targetFrameId'],
  fields: {
    bounds: boundsSchema,
    targetFrameId: idSchema.nullable(),
    transition: z.enum(TRANSITIONS).default('instant'),
  },
  paintMargin: LABEL.maxTextWidth + 2 * LABEL.padding,
  resizeMode: 'free',
  isEditorOnly: true,
  getLayer: () => LAYERS.link,
  getAccessibilityLabel: (hotspot, getRecord) => `Link to ${getTargetName(hotspot, getRecord)}`,
  getLinkTarget: (hotspot) =>
    isBackHotspot(hotspot) ? { kind: 'back' } : { kind: 'surface', surfaceId: hotspot.targetFrameId },
  getDrawCommands: (hotspot, drawContext) => [
    ...getHotspotAreaCommands(hotspot.bounds, drawContext.colors),
    ...getLabelCommands(hotspot, drawContext),
  ],
  applyTransform: (hotspot, transform, frame) => ({
    ...hotspot,
    bounds: fitHotspotBounds(transformBounds(hotspot.bounds, transform), frame),
  }),
  isAllowedOnSurface: (hotspot, frame) => hotspot.targetFrameId !== frame.id,
});

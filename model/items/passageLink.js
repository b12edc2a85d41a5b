// The chip on a note page that links to a PDF passage. A link to an area also shows its picture.
import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { formatExcerpt } from '../../utils/formatting';
import { createPassageBlock } from '../export/passageBlock';
import { buildRectanglePath } from '../geometry/pathData';
import { transformPoint } from '../geometry/transform';
import { mediaFileSchema, pointSchema } from '../records/fieldSchemas';
import { passageFields } from '../records/pdfTypes';
import { constrainToSurface } from '../records/surfaceTypes';

const CAPTION = { height: 36, textStart: 36, textEnd: 14, maxWidth: 290, maxLength: 80 };
const PICTURE = { padding: 6, maxWidth: 240, maxHeight: 180, minChipWidth: 140 };
/** Two chain links, centered on the origin. */
const LINK_ICON_PATH =
  'M-2.6 2.6L2.6 -2.6M-0.6 -4.6L1 -6.2A3.6 3.6 0 0 1 6.2 -1L4.6 0.6M0.6 4.6L-1 6.2A3.6 3.6 0 0 1 -6.2 1L-4.6 -0.6';

function formatCaption({ pageLabel, text, imageUri }) {
  const excerpt = imageUri ? '' : formatExcerpt(text, CAPTION.maxLength);
  return [`p. ${pageLabel}`, excerpt].filter(Boolean).join(' · ');
}

function getCaptionCommand(link, chipWidth) {
  return {
    kind: 'text',
    text: formatCaption(link),
    width: chipWidth - CAPTION.textStart - CAPTION.textEnd / 2,
    font: 'semibold',
    fontSize: 15,
    lineHeight: CAPTION.height,
    maxLines: 1,
  };
}

function getChipBounds({ anchor, size }) {
  return { ...anchor, ...size };
}

function measureTextChip(link, measureText) {
  const textWidth = measureText(getCaptionCommand(link, CAPTION.maxWidth)).width;
  return { w: CAPTION.textStart + textWidth + CAPTION.textEnd, h: CAPTION.height };
}

function getPictureSize({ imageAspectRatio }) {
  const w = Math.min(PICTURE.maxWidth, PICTURE.maxHeight * imageAspectRatio);
  return { w, h: w / imageAspectRatio };
}

function measurePictureChip(link) {
  const { w, h } = getPictureSize(link);
  return {
    w: Math.max(PICTURE.minChipWidth, w + 2 * PICTURE.padding),
    h: PICTURE.padding + h + CAPTION.height,
  };
}

function getAnchorInPage(bounds, page) {
  const { x, y } = constrainToSurface(bounds, page);
  return { x, y };
}

/** Returns the `anchor` and `size` of the chip for `link` that starts at `point` and lies inside `page`. */
export function layOutChip(link, { point, page, measureText }) {
  const size = link.imageUri ? measurePictureChip(link) : measureTextChip(link, measureText);
  const origin = { x: point.x - CAPTION.height / 2, y: point.y - CAPTION.height / 2 };
  return { size, anchor: getAnchorInPage({ ...origin, ...size }, page) };
}

function getPictureCommand(link) {
  const { w, h } = getPictureSize(link);
  const bounds = { x: link.anchor.x + (link.size.w - w) / 2, y: link.anchor.y + PICTURE.padding, w, h };
  return {
    kind: 'group',
    clipPath: buildRectanglePath(bounds, Math.min(h / 4, CAPTION.height / 2 - PICTURE.padding)),
    commands: [{ kind: 'image', fileName: link.imageUri, bounds }],
  };
}

function getDrawCommands(link, { colors }) {
  const bounds = getChipBounds(link);
  const path = buildRectanglePath(bounds, CAPTION.height / 2);
  const captionTop = bounds.y + bounds.h - CAPTION.height;
  return [
    { kind: 'path', path, fill: colors.pageBackground },
    { kind: 'path', path, fill: colors.link, opacity: 0.15 },
    ...(link.imageUri ? [getPictureCommand(link)] : []),
    {
      kind: 'group',
      matrix: [1, 0, 0, 1, bounds.x + 20, captionTop + CAPTION.height / 2],
      commands: [{ kind: 'path', path: LINK_ICON_PATH, stroke: colors.linkText, strokeWidth: 1.7 }],
    },
    {
      ...getCaptionCommand(link, bounds.w),
      x: bounds.x + CAPTION.textStart,
      y: captionTop,
      color: colors.linkText,
    },
  ];
}

export const passageLinkType = defineItemType({
  type: 'passageLink',
  label: 'PDF link',
  parentField: 'pageId',
  referenceFields: ['pdfId'],
  mediaFields: ['imageUri'],
  fields: {
    ...passageFields,
    anchor: pointSchema,
    size: z.object({ w: z.number().positive(), h: z.number().positive() }),
    imageUri: mediaFileSchema.optional(),
    imageAspectRatio: z.number().positive().optional(),
  },
  resizeMode: 'none',
  getLayer: () => LAYERS.link,
  getBounds: getChipBounds,
  getPlainText: (link) => link.text,
  getTextBlocks: (link, getRecord) => [createPassageBlock(link, getRecord(link.pdfId))],
  getLinkTarget: (link) => ({ kind: 'passage', passage: link }),
  getAccessibilityLabel: (link) => `Link to ${formatCaption(link)}`,
  getDrawCommands,
  applyTransform: (link, transform, page) => ({
    ...link,
    anchor: getAnchorInPage({ ...transformPoint(link.anchor, transform), ...link.size }, page),
  }),
});

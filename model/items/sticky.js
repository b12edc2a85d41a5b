import { z } from 'zod';

import { defineItemType } from './defineItemType';
import { expandBounds } from '../geometry/bounds';
import { buildRectanglePath } from '../geometry/pathData';
import { boundsSchema } from '../records/fieldSchemas';
import { createTextSchema } from '../text/textLength';

export const MAX_STICKY_LENGTH = 500;
export const STICKY_COLOR_KEYS = ['yellow', 'orange', 'pink', 'green', 'blue'];
export const STICKY_SIZE = { w: 168, h: 148 };
export const STICKY_CORNER_RADIUS = 6;
const MAX_FONT_SIZE = 17;
export const FONT_SHRINK_FACTOR = 0.92;
const MAX_SHRINK_COUNT = 80;
const MAX_PADDING = 14;

export function getStickyPadding({ bounds }) {
  return Math.min(MAX_PADDING, bounds.w / 6, bounds.h / 6);
}

/** Returns the command, without a color, that draws the text of `sticky` at `fontSize`. */
function getStickyTextCommand(sticky, fontSize) {
  const { x, y, w } = expandBounds(sticky.bounds, -getStickyPadding(sticky));
  return { kind: 'text', text: sticky.text, x, y, width: w, font: 'medium', fontSize };
}

/** Returns the height that `sticky` needs to show all of its text at `fontSize`. */
export function measureStickyHeight(sticky, fontSize, measureText) {
  return measureText(getStickyTextCommand(sticky, fontSize)).height + 2 * getStickyPadding(sticky);
}

/** Returns the largest font size at which all of the text fits inside `sticky`. */
export function fitStickyFontSize(sticky, measureText) {
  let fontSize = MAX_FONT_SIZE;
  for (let shrinkCount = 0; shrinkCount < MAX_SHRINK_COUNT; shrinkCount += 1) {
    if (measureStickyHeight(sticky, fontSize, measureText) <= sticky.bounds.h) break;
    fontSize *= FONT_SHRINK_FACTOR;
  }
  return fontSize;
}

function getDrawCommands(sticky, { colors, measureText }) {
  const { bounds } = sticky;
  const shadowPath = buildRectanglePath({ ...bounds, y: bounds.y + 3 }, STICKY_CORNER_RADIUS);
  return [
    { kind: 'path', path: shadowPath, fill: colors.shadow, opacity: 0.14, blur: 4 },
    {
      kind: 'path',
      path: buildRectanglePath(bounds, STICKY_CORNER_RADIUS),
      fill: colors.sticky[sticky.color],
    },
    { ...getStickyTextCommand(sticky, fitStickyFontSize(sticky, measureText)), color: colors.stickyText },
  ];
}

export const stickyType = defineItemType({
  type: 'sticky',
  label: 'Sticky note',
  parentField: 'pageId',
  fields: {
    text: createTextSchema(MAX_STICKY_LENGTH),
    color: z.enum(STICKY_COLOR_KEYS),
    bounds: boundsSchema,
  },
  paintMargin: 16,
  resizeMode: 'free',
  getPlainText: (sticky) => sticky.text,
  getDrawCommands,
});

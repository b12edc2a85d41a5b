import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { transformBounds } from '../geometry/transform';
import { boundsSchema, inkColorSchema } from '../records/fieldSchemas';
import { createTextSchema } from '../text/textLength';

export const MAX_TEXT_BOX_LENGTH = 2000;

/** Returns the command, without a color, that draws the text of `textBox`. */
export function getTextBoxCommand({ text, fontSize, bounds }) {
  return { kind: 'text', text, x: bounds.x, y: bounds.y, width: bounds.w, font: 'medium', fontSize };
}

export const textBoxType = defineItemType({
  type: 'textBox',
  label: 'Text',
  parentField: 'parentId',
  fields: {
    text: createTextSchema(MAX_TEXT_BOX_LENGTH),
    color: inkColorSchema,
    fontSize: z.number().positive(),
    bounds: boundsSchema,
  },
  // Stacked diacritics and fallback fonts extend beyond the line box.
  paintMargin: 24,
  hasInkColor: true,
  getLayer: () => LAYERS.ink,
  getPlainText: (textBox) => textBox.text,
  getDrawCommands: (textBox, { colors }) => [
    { ...getTextBoxCommand(textBox), color: colors.ink[textBox.color] },
  ],
  applyTransform: (textBox, transform) => ({
    ...textBox,
    bounds: transformBounds(textBox.bounds, transform),
    fontSize: textBox.fontSize * transform.scaleX,
  }),
});

import { z } from 'zod';

import { defineItemType, LAYERS } from './defineItemType';
import { buildRectanglePath } from '../geometry/pathData';
import { boundsSchema, mediaFileSchema } from '../records/fieldSchemas';

export const scanType = defineItemType({
  type: 'scan',
  label: 'Scan',
  parentField: 'pageId',
  mediaFields: ['imageUri'],
  nonConflictingFields: ['status'],
  fields: {
    bounds: boundsSchema,
    imageUri: mediaFileSchema,
    recognizedText: z.string(),
    /** A correction also sets 'done', and recognition never changes a scan that is 'done'. */
    status: z.enum(['pending', 'done', 'failed']),
  },
  getLayer: () => LAYERS.image,
  getPlainText: (scan) => scan.recognizedText,
  getTextBlocks: ({ recognizedText: text }) => [
    text ? { kind: 'paragraph', text } : { kind: 'note', text: 'Scan without recognised text' },
  ],
  getDrawCommands: ({ imageUri, bounds }, { colors }) => [
    { kind: 'image', fileName: imageUri, bounds },
    { kind: 'path', path: buildRectanglePath(bounds), stroke: colors.paperDot, strokeWidth: 1 },
  ],
});

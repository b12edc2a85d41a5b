import { z } from 'zod';

import { idSchema, mediaFileSchema } from './fieldSchemas';

/** Keys of the ink palette. */
export const HIGHLIGHT_COLORS = ['yellow', 'green', 'orange', 'red'];

const segmentFields = { pdfPage: z.int().positive(), quads: z.array(z.array(z.number()).length(8)).min(1) };

/** A `Passage` (see `model/pdf/passages.js`) and the PDF that it is in. */
export const passageFields = {
  pdfId: idSchema,
  ...segmentFields,
  continuations: z.array(z.object(segmentFields)),
  pageLabel: z.string().min(1),
  text: z.string(),
  textOffset: z.int().nonnegative(),
};

export const pdfDocType = {
  type: 'pdfDoc',
  isContainer: true,
  mediaFields: ['fileUri'],
  fields: {
    notebookId: idSchema,
    order: z.number(),
    name: z.string().min(1),
    fileUri: mediaFileSchema,
    pageCount: z.int().positive(),
  },
};

export const pdfHighlightType = {
  type: 'pdfHighlight',
  referenceFields: ['pdfId'],
  fields: { notebookId: idSchema, ...passageFields, color: z.enum(HIGHLIGHT_COLORS) },
};

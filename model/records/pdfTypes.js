import { z } from 'zod';

import { idSchema, mediaFileSchema } from './fieldSchemas';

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

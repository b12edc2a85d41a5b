import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';

const NOTEBOOK_KINDS = ['design', 'study', 'canvas'];
export const MAX_TITLE_LENGTH = 120;
export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_TAG_NAME_LENGTH = 30;

export const notebookType = {
  type: 'notebook',
  isContainer: true,
  nonConflictingFields: ['deletedAt'],
  fields: {
    kind: z.enum(NOTEBOOK_KINDS),
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    folderId: idSchema.nullable(),
    tagIds: z.array(idSchema),
    createdAt: timestampSchema,
    indexed: z.boolean(),
    deletedAt: timestampSchema.nullable(),
  },
};

export const folderType = {
  type: 'folder',
  isContainer: true,
  fields: { name: z.string().min(1).max(MAX_FOLDER_NAME_LENGTH), parentId: idSchema.nullable() },
};

export const tagType = {
  type: 'tag',
  fields: { name: z.string().min(1).max(MAX_TAG_NAME_LENGTH) },
};

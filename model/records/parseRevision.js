import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';
import { getRecordType } from './recordTypes';
import { listTombstoneFields } from './revisions';
import { AppError } from '../../utils/AppError';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const vectorSchema = z
  .record(z.string().regex(/^[0-9a-z-]{1,36}\+*$/), z.int().positive())
  .refine((vector) => Object.keys(vector).length > 0, 'must have a counter');

const METADATA_FIELDS = {
  updatedAt: timestampSchema.max(MAX_TIMESTAMP),
  versionVector: vectorSchema,
  restoredFrom: vectorSchema.optional(),
  copyId: idSchema.optional(),
  isRecovered: z.literal(true).optional(),
  isRestored: z.literal(true).optional(),
  purgeVector: vectorSchema.optional(),
  isTombstone: z.literal(true).optional(),
};

const schemasByType = new Map();

function getSchemas(type) {
  if (!schemasByType.has(type)) {
    const { schema } = getRecordType(type);
    const tombstoneMask = Object.fromEntries(listTombstoneFields(type).map((field) => [field, true]));
    schemasByType.set(type, {
      live: schema.extend(METADATA_FIELDS),
      tombstone: schema.pick(tombstoneMask).extend(METADATA_FIELDS),
    });
  }
  return schemasByType.get(type);
}

/** Validates a revision from the drive or a backup. Returns its declared fields, or throws `record-invalid`. */
export function parseRevision(value) {
  const schemas = getSchemas(value?.type);
  const result = (value.isTombstone ? schemas.tombstone : schemas.live).safeParse(value);
  if (result.success) return result.data;
  throw new AppError(
    'record-invalid',
    `invalid revision of ${value.type} ${value.id}: ${z.prettifyError(result.error)}`,
  );
}

import { z } from 'zod';

import { idSchema } from './fieldSchemas';
import { folderType, notebookType, tagType } from './libraryTypes';
import { pdfDocType, pdfHighlightType } from './pdfTypes';
import { frameType, pageType } from './surfaceTypes';
import { AppError } from '../../utils/AppError';
import { ITEM_TYPES } from '../items/itemTypes';
import { usabilityTestRunType } from '../usability/runs';

/**
 * A record is immutable JSON: `{id, type, updatedAt, versionVector, ...fields}`. Every record inside a
 * notebook has a `notebookId`. Neither that nor a stroke's `parentId` ever changes.
 *
 * @typedef {object} RecordType
 * @property {string} type
 * @property {object} fields Zod schema of each field other than `id`, `type` and revision metadata.
 * @property {boolean} [isContainer] Other records live inside it.
 * @property {string} [parentField] For items, the field with the id of their frame or page.
 * @property {string[]} [referenceFields] Fields with the id of a record that this one cannot outlive.
 * @property {string[]} [mediaFields] Fields with the name of a media file.
 * @property {string[]} [nonConflictingFields] Like `order`, fields whose concurrent edits make no conflict copy.
 */
export const RECORD_TYPES = [
  notebookType,
  folderType,
  tagType,
  frameType,
  pageType,
  pdfDocType,
  usabilityTestRunType,
  pdfHighlightType,
  ...ITEM_TYPES,
].map((definition) => ({
  referenceFields: [],
  mediaFields: [],
  nonConflictingFields: [],
  ...definition,
  schema: z.object({ id: idSchema, type: z.literal(definition.type), ...definition.fields }),
}));

const recordTypesByName = new Map(RECORD_TYPES.map((definition) => [definition.type, definition]));

export function getRecordType(type) {
  const definition = recordTypesByName.get(type);
  if (!definition) throw new AppError('record-invalid', `unknown record type "${type}"`);
  return definition;
}

/** Returns the declared fields of `record`, or throws `record-invalid` naming the field at fault. */
export function parseRecord(record) {
  const result = getRecordType(record.type).schema.safeParse(record);
  if (result.success) return result.data;
  throw new AppError(
    'record-invalid',
    `invalid ${record.type} ${record.id}: ${z.prettifyError(result.error)}`,
  );
}

/** Returns the id of the frame or page that holds `record`, or undefined if it is not an item. */
export function getSurfaceId(record) {
  const { parentField } = getRecordType(record.type);
  return parentField && record[parentField];
}

function getFieldValues(record, fields) {
  return fields.length === 0 ? fields : fields.map((field) => record[field]).filter(Boolean);
}

export function getReferenceIds(record) {
  return getFieldValues(record, getRecordType(record.type).referenceFields);
}

export function getMediaFileNames(record) {
  return getFieldValues(record, getRecordType(record.type).mediaFields);
}

import isEqual from 'fast-deep-equal';

const assignFields = (record, fields) => ({ ...record, ...fields });

/**
 * Returns the change that saves the `fields` of a form that was filled from `baseRecord`. Fields that the form
 * left alone keep their value in `presentRecord`. If an edited field has changed there too, the change is
 * concurrent, and `presentRecord` becomes a conflict copy. Without `presentRecord`, the record is restored.
 * `applyFields(record, fields)` returns the record to save.
 */
export function createDraftChange({
  baseRecord,
  presentRecord = baseRecord,
  fields,
  applyFields = assignFields,
}) {
  const editedEntries = Object.entries(fields).filter(([name, value]) => !isEqual(value, baseRecord[name]));
  const isConcurrent = editedEntries.some(([name]) => !isEqual(presentRecord[name], baseRecord[name]));
  return {
    upserts: [applyFields(presentRecord, Object.fromEntries(editedEntries))],
    baseVector: isConcurrent ? (baseRecord.versionVector ?? {}) : undefined,
  };
}

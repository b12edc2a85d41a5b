import { getRecordType } from './recordTypes';

export const CONFLICT_LABEL = '(conflict)';

/** Returns `record` with the label after its title or name, shortened to fit. Items draw their label instead. */
export function appendConflictLabel(record) {
  const { fields, parentField } = getRecordType(record.type);
  const field = ['title', 'name'].find((name) => typeof record[name] === 'string');
  if (parentField || !field || record[field].endsWith(CONFLICT_LABEL)) return record;
  const maxLength = (fields[field].maxLength ?? Infinity) - CONFLICT_LABEL.length - 1;
  // The cut must not leave half of a surrogate pair.
  const text = record[field].slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
  return { ...record, [field]: `${text} ${CONFLICT_LABEL}` };
}

import { getRecordType } from './recordTypes';
import { appendTitleSuffix } from '../library/createCopyTitle';

export const CONFLICT_LABEL = '(conflict)';

/** Returns `record` with the label after its title or name, shortened to fit. Items draw their label instead. */
export function appendConflictLabel(record) {
  const { fields, parentField } = getRecordType(record.type);
  const field = ['title', 'name'].find((name) => typeof record[name] === 'string');
  if (parentField || !field || record[field].endsWith(CONFLICT_LABEL)) return record;
  const maxLength = fields[field].maxLength ?? Infinity;
  return { ...record, [field]: appendTitleSuffix(record[field], ` ${CONFLICT_LABEL}`, maxLength) };
}

import isEqual from 'fast-deep-equal';

import { getContent } from '../../model/records/revisions';

/** Returns `record` with the values of `previous` in the fields where `previous` and `current` differ. */
function revertFields(record, { previous, current }) {
  const changedFields = Object.keys(getContent({ ...previous, ...current })).filter(
    (field) => !isEqual(previous[field], current[field]),
  );
  const entries = [
    ...Object.entries(record).filter(([field]) => !changedFields.includes(field)),
    ...Object.entries(previous).filter(([field]) => changedFields.includes(field)),
  ];
  return Object.fromEntries(entries);
}

/**
 * Returns the change that reverts `updates` (`{previous, current}` pairs) on the records as they are now.
 * Fields that the updates did not change keep what a remote edit or a background job has put there since,
 * and reverting an edit does not bring back a record that was deleted since.
 */
export function revertUpdates(updates, getRecord) {
  const upserts = [];
  const deletions = [];
  for (const { previous, current } of updates) {
    const record = getRecord((current ?? previous).id);
    if (!record && !current) upserts.push(previous);
    if (record && !previous) deletions.push(record);
    if (record && previous && current) upserts.push(revertFields(record, { previous, current }));
  }
  return { upserts, deletions };
}

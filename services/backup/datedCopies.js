// A dated copy's ids derive from the backup's id, so restoring it again, on any device, adds nothing.
import { format } from 'date-fns/format';

import { copyRecords } from '../../model/library/copyRecords';
import { appendTitleSuffix } from '../../model/library/createCopyTitle';
import { deriveId } from '../../model/records/versions';
import { createRecordTable } from '../storage/createRecordTable';

/** Returns the id seed for a new copy of `notebookId`, or null if a copy from this backup is outside the trash. */
export function findCopySeed(library, backupId, notebookId) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const seed = `${backupId} ${copyNumber}`;
    const copy = library.getRecord(deriveId(notebookId, seed));
    if (!copy) return seed;
    if (copy.deletedAt === null) return null;
  }
}

/** Returns the revisions of a copy of the notebook whose own revisions and contents are `savedRevisions`. */
export function createDatedCopy(savedRevisions, { copySeed, createdAt }) {
  const table = createRecordTable(new Set());
  savedRevisions.forEach(table.mergeRevision);
  const records = [...table.records.values()];
  const titleSuffix = ` (backup ${format(createdAt, 'd MMM yyyy')})`;

  return copyRecords(records, (id) => deriveId(id, copySeed)).map((copy, index) => {
    const { updatedAt, versionVector } = records[index];
    const revision = { ...copy, updatedAt, versionVector };
    if (copy.type !== 'notebook') return revision;
    return { ...revision, title: appendTitleSuffix(copy.title, titleSuffix), deletedAt: null };
  });
}

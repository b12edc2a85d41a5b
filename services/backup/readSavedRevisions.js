import { getRecordsPath, LIBRARY_RECORDS_PATH } from './archiveLayout';
import { AppError } from '../../utils/AppError';
import { decodeBatch } from '../sync/batchCodec';

/** Resolves to the validated revisions that an extracted `backup` holds for `notebookId`, or else for the library. */
export async function readSavedRevisions(fileStore, backup, notebookId) {
  const path = notebookId ? getRecordsPath(notebookId) : LIBRARY_RECORDS_PATH;
  if (!backup.filePaths.has(path)) throw new AppError('backup-entry-missing', `no manifest lists "${path}"`);
  const revisions = await decodeBatch(await fileStore.readBytes(`${backup.directory}/${path}`));
  const misplaced = revisions.find((revision) => revision.notebookId !== notebookId);
  if (misplaced) throw new AppError('backup-damaged', `record ${misplaced.id} does not belong in "${path}"`);
  return revisions;
}

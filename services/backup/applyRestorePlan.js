import { createDatedCopy } from './datedCopies';
import { isMissingOrDeleted } from './planRestore';
import { listMediaFileNames } from './readNotebookRevisions';
import { readSavedRevisions } from './readSavedRevisions';
import { restoreAtomically } from './restoreJournal';
import { getRemainingDayCount } from '../../model/library/trashRetention';
import { AppError } from '../../utils/AppError';
import { processNotebooks } from '../library/processNotebooks';

async function restoreMedia({ media, fileStore }, plan, fileNames) {
  const hasFile = async (path) => (await fileStore.getSize(path)) !== null;
  for (const fileName of fileNames) {
    if (!plan.filePaths.has(fileName) || (await hasFile(fileName))) continue;
    const extractedPath = `${plan.directory}/${fileName}`;
    if (!(await hasFile(extractedPath)))
      throw new AppError('restore-stale', `${fileName} was removed after the backup was verified`);
    await media.commitFile(extractedPath, fileName);
  }
}

/** A notebook from the trash of an old backup would otherwise be purged at once. */
function renewExpiredRetention(revision, now) {
  const isExpired = revision.deletedAt !== null && getRemainingDayCount(revision, now) === 0;
  return isExpired ? { ...revision, deletedAt: now } : revision;
}

async function restoreNotebook(services, plan, { id, action, revisions, copySeed }) {
  const { store, library, fileStore, clock } = services;
  if (action === 'untrash') return library.restoreFromTrash(id);

  const contents = await readSavedRevisions(fileStore, plan, id);
  const savedRevisions = [
    ...revisions.map((revision) => renewExpiredRetention(revision, clock.now())),
    ...contents,
  ];
  const fileNames = listMediaFileNames(contents);
  return services.media.withRetainedFiles(fileNames, async () => {
    await restoreMedia(services, plan, fileNames);
    if (action === 'restore' && !isMissingOrDeleted(store, id))
      throw new AppError('restore-stale', `notebook ${id} arrived by sync after the restore was planned`);
    await restoreAtomically(
      services,
      action === 'copy'
        ? createDatedCopy(savedRevisions, { copySeed, createdAt: plan.createdAt })
        : savedRevisions,
    );
  });
}

/**
 * Carries out the result of `planRestore`, a whole notebook at a time, and adds a dated copy of each notebook
 * in `copyIds`. `progress` and the result are those of `processNotebooks`, plus the `plannedCount`.
 */
export async function applyRestorePlan(services, plan, { copyIds = [], ...progress } = {}) {
  const notebooks = [
    ...plan.notebooks.filter(({ action }) => action),
    ...plan.notebooks
      .filter(({ id, copySeed }) => copySeed && copyIds.includes(id))
      .map((notebook) => ({ ...notebook, action: 'copy' })),
  ];
  await restoreMedia(services, plan, plan.lostFileNames);
  await services.store.restoreRecords(
    plan.libraryRevisions.filter(({ id }) => isMissingOrDeleted(services.store, id)),
  );
  const result = await services.library.throttleNotifications(() =>
    processNotebooks(notebooks, (notebook) => restoreNotebook(services, plan, notebook), progress),
  );
  return { ...result, plannedCount: notebooks.length };
}

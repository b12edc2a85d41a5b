import { findCopySeed } from './datedCopies';
import { listMediaFileNames, readNotebookRevisions } from './readNotebookRevisions';
import { readSavedRevisions } from './readSavedRevisions';
import { groupBy } from '../../utils/collections';
import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';

/**
 * @typedef {object} PlannedNotebook
 * @property {string} id
 * @property {string} title As in the backup.
 * @property {string} kind
 * @property {object[]} revisions The saved revisions of the notebook record.
 * @property {boolean} wasInTrash It was in the trash when the backup was made.
 * @property {'restore' | 'untrash' | null} action What a restore does to the notebook itself.
 * @property {string | null} copySeed Set if its contents differ here and a dated copy can be added.
 * @property {string[]} mediaFileNames The files that its records on this device refer to.
 */

export function isMissingOrDeleted(store, id) {
  return store.libraryPartition.getSiblings(id).every((sibling) => sibling.isTombstone);
}

/** Every edit raises `updatedAt`, and a restore keeps it. */
function haveSameEdits(firstRevisions, secondRevisions) {
  const getEditKey = ({ id, updatedAt }) => `${id} ${updatedAt}`;
  const firstKeys = new Set(firstRevisions.map(getEditKey));
  return (
    firstRevisions.length === secondRevisions.length &&
    secondRevisions.every((revision) => firstKeys.has(getEditKey(revision)))
  );
}

async function planNotebook({ store, library, fileStore }, backup, revisions) {
  const [{ id, title, kind, deletedAt }] = revisions;
  const notebook = { id, title, kind, revisions, wasInTrash: deletedAt !== null };
  // Reading also validates, so an invalid record is reported before anything changes.
  const savedContents = await readSavedRevisions(fileStore, backup, id);
  if (isMissingOrDeleted(store, id))
    return { ...notebook, action: 'restore', copySeed: null, mediaFileNames: [] };

  const isTrashedSince = library.getRecord(id).deletedAt !== null && !notebook.wasInTrash;
  const { revisions: localContents } = await readNotebookRevisions(store, id);
  return {
    ...notebook,
    action: isTrashedSince ? 'untrash' : null,
    copySeed: haveSameEdits(savedContents, localContents) ? null : findCopySeed(library, backup.backupId, id),
    mediaFileNames: listMediaFileNames(localContents),
  };
}

/**
 * Compares an extracted `backup` with the library, and changes nothing. Resolves to `backup` with `notebooks`
 * (`PlannedNotebook`s), `libraryRevisions` (the folders and tags that return), `mediaCount`, and
 * `lostFileNames` (media that the backup has, and a notebook on this device lacks).
 */
export async function planRestore(services, backup, reportProgress) {
  const { store, media, fileStore } = services;
  const savedRevisions = await readSavedRevisions(fileStore, backup);
  const revisionsByNotebookId = groupBy(
    savedRevisions.filter(({ type }) => type === 'notebook'),
    ({ id }) => id,
  );
  const notebooks = [];
  for (const revisions of revisionsByNotebookId.values()) {
    notebooks.push(await planNotebook(services, backup, revisions));
    await reportProgress(notebooks.length / revisionsByNotebookId.size);
  }

  const localFileNames = new Set(await media.listFileNames());
  const usedFileNames = new Set(notebooks.flatMap((notebook) => notebook.mediaFileNames));
  const savedFileNames = [...backup.filePaths].filter((path) => path.startsWith(`${MEDIA_DIRECTORY}/`));
  return {
    ...backup,
    notebooks,
    libraryRevisions: savedRevisions.filter(
      ({ type, id }) => type !== 'notebook' && isMissingOrDeleted(store, id),
    ),
    mediaCount: savedFileNames.length,
    lostFileNames: savedFileNames.filter((name) => usedFileNames.has(name) && !localFileNames.has(name)),
  };
}

import { getRecordsPath, LIBRARY_RECORDS_PATH } from './archiveLayout';
import { listMediaFileNames, readNotebookRevisions } from './readNotebookRevisions';
import { createPathAllocator, planLibraryPaths } from '../../model/export/fileNames';
import { exportNotebookMarkdown } from '../export/exportNotebookText';
import { encodeBatch } from '../sync/batchCodec';

const README_TEXT = `This is a Nibfolio backup.

To get everything back, open Nibfolio, go to Settings and tap "Restore from file".
If the backup is in several parts, select them all.

To read without the app:
- Notebooks and Trash hold the typed text of each notebook, as Markdown.
- media holds your PDFs, images and recordings. A file that ends in .001, .002 and so on
  is one piece of a larger file: join the pieces in that order.

Leave records, media and the manifest as they are, or the backup will not restore.
`;

/** Returns `{notebook, markdownPath}` for every notebook of the library `view`, trashed or not. */
function listNotebooks({ notebooks, trashedNotebooks, folderTree }) {
  const { notebookPaths } = planLibraryPaths({ notebooks, folderTree, suffix: '.md' });
  const allocatePath = createPathAllocator();
  return [
    ...notebooks.map((notebook) => ({
      notebook,
      markdownPath: `Notebooks/${notebookPaths.get(notebook.id)}`,
    })),
    ...trashedNotebooks.map((notebook) => ({
      notebook,
      markdownPath: allocatePath('Trash', notebook.title, '.md'),
    })),
  ];
}

/**
 * Writes the library's records and Markdown to `directory`, a notebook at a time. Resolves to the `files` of
 * a backup (see `planVolumes`) and a summary. Media is immutable, so it is read from where it is.
 */
export async function stageLibrary({ store, library, fileStore }, directory, reportProgress) {
  const notebooks = listNotebooks(library.getView());
  const files = [];
  const mediaFileNames = new Set();
  let hasDamagedRecords = store.libraryPartition.isDamaged;
  let missingMediaCount = 0;

  async function stageFile(path, content) {
    const sourcePath = `${directory}/${files.length}`;
    await fileStore.write(sourcePath, content);
    files.push({ path, sourcePath, size: await fileStore.getSize(sourcePath) });
  }

  async function stageNotebook({ notebook, markdownPath }) {
    const { revisions, isDamaged } = await readNotebookRevisions(store, notebook.id);
    hasDamagedRecords ||= isDamaged;
    listMediaFileNames(revisions).forEach((fileName) => mediaFileNames.add(fileName));
    await stageFile(getRecordsPath(notebook.id), await encodeBatch(revisions));
    // A restore does not need the Markdown, so its failure must not prevent the backup.
    const markdown = await exportNotebookMarkdown(store, notebook).catch((error) =>
      console.warn(`cannot export notebook ${notebook.id} as Markdown`, error),
    );
    if (markdown) await stageFile(markdownPath, markdown);
  }

  await stageFile(LIBRARY_RECORDS_PATH, await encodeBatch(store.libraryPartition.listLiveRevisions()));
  await stageFile('README.txt', README_TEXT);
  for (const [index, notebook] of notebooks.entries()) {
    await stageNotebook(notebook);
    await reportProgress((index + 1) / notebooks.length);
  }
  for (const fileName of mediaFileNames) {
    const size = await fileStore.getSize(fileName);
    if (size === null) missingMediaCount += 1;
    else files.push({ path: fileName, sourcePath: fileName, size });
    await reportProgress(1);
  }

  return {
    files,
    notebookCount: notebooks.length,
    mediaCount: mediaFileNames.size - missingMediaCount,
    missingMediaCount,
    hasDamagedRecords,
  };
}

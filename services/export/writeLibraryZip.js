import { createZipWriter } from './createZipWriter';
import { EXPORT_FORMATS } from './exportFormats';
import { planLibraryPaths } from '../../model/export/fileNames';

/**
 * Writes every notebook outside the trash to a zip at `path` in `cacheStore`, in its folders. Resolves to the
 * `ExportNotice`s, each with its `notebookTitle`. A failed notebook gives a notice, unless all of them fail.
 */
export async function writeLibraryZip(context, path) {
  const { library, cacheStore, options, reportProgress } = context;
  const { suffix, exportNotebook } = EXPORT_FORMATS[options.format];
  const view = library.getView();
  // Among notebooks with one title, the oldest keeps the unnumbered name.
  const notebooks = [...view.notebooks].sort((first, second) => first.createdAt - second.createdAt);
  const { notebookPaths, folderPaths } = planLibraryPaths({ notebooks, folderTree: view.folderTree, suffix });
  const zip = createZipWriter(cacheStore, path);
  const notices = [];

  function exportOrDescribeFailure(notebook, index) {
    const reportNotebookProgress = (fraction) => reportProgress((index + fraction) / notebooks.length);
    return exportNotebook({ ...context, reportProgress: reportNotebookProgress }, notebook).catch(
      (error) => ({
        notices: [{ code: 'notebook-failed', error }],
      }),
    );
  }

  for (const folderPath of folderPaths.values()) await zip.addDirectory(folderPath);
  for (const [index, notebook] of notebooks.entries()) {
    const result = await exportOrDescribeFailure(notebook, index);
    reportProgress((index + 1) / notebooks.length);
    if (result.bytes) await zip.addFile(notebookPaths.get(notebook.id), result.bytes);
    notices.push(...result.notices.map((notice) => ({ ...notice, notebookTitle: notebook.title })));
  }
  const failures = notices.filter(({ code }) => code === 'notebook-failed');
  if (failures.length > 0 && failures.length === notebooks.length) throw failures[0].error;
  await zip.close();
  return notices;
}

import { exportNotebookMarkdown, exportNotebookPlainText } from './exportNotebookText';
import { exportNotebookPdf } from './pdf/exportNotebookPdf';
import { getNotebookId } from '../storage/partitionKeys';

/**
 * @typedef {object} ExportOptions
 * @property {'pdf' | 'markdown' | 'text'} format
 * @property {number[]} [pageNumbers] The 1-based frames or pages to export. By default, all.
 * @property {string[]} optionalTypes The item types with an `exportOptionLabel` to include.
 * @property {boolean} includesTestResults
 * @property {boolean} showsLinkAreas Whether a PDF draws hotspots. They are links either way.
 * @property {boolean} hasExactBackLinks Whether a PDF repeats frames, so that Back follows the route taken.
 * @property {'none' | 'marked' | 'all'} sourcePages The pages of a study notebook's PDFs to append.
 * @property {'fit' | 'a4' | 'letter'} canvasLayout
 *
 * Something that the user should know before sharing an export. `name` is that of a source PDF.
 *
 * @typedef {{code: 'images-missing' | 'links-unresolved', count: number}
 * | {code: 'source-missing' | 'source-too-large' | 'source-locked' | 'source-unreadable' | 'source-decrypted',
 *   name: string}
 * | {code: 'records-damaged'}
 * | {code: 'notebook-failed', error: Error}
 * } ExportNotice
 */
export const DEFAULT_EXPORT_OPTIONS = {
  format: 'pdf',
  optionalTypes: [],
  includesTestResults: false,
  showsLinkAreas: true,
  hasExactBackLinks: false,
  sourcePages: 'none',
  canvasLayout: 'fit',
};

function createTextExporter(exportText) {
  return async ({ store, options }, notebook) => ({
    bytes: new TextEncoder().encode(await exportText(store, notebook, options)),
    notices: [],
  });
}

/** A damaged file is found when its partition loads, so this looks for one after `exportNotebook`. */
function addDamageNotice(exportNotebook) {
  return async (context, notebook) => {
    const { bytes, notices } = await exportNotebook(context, notebook);
    const isDamaged = context.store.status.getState().damagedPaths.map(getNotebookId).includes(notebook.id);
    return { bytes, notices: isDamaged ? [{ code: 'records-damaged' }, ...notices] : notices };
  };
}

/** Each `exportNotebook(context, notebook)` resolves to `{bytes, notices}`. */
export const EXPORT_FORMATS = {
  pdf: { suffix: '.pdf', mimeType: 'application/pdf', exportNotebook: addDamageNotice(exportNotebookPdf) },
  markdown: {
    suffix: '.md',
    mimeType: 'text/markdown',
    exportNotebook: addDamageNotice(createTextExporter(exportNotebookMarkdown)),
  },
  text: {
    suffix: '.txt',
    mimeType: 'text/plain',
    exportNotebook: addDamageNotice(createTextExporter(exportNotebookPlainText)),
  },
};

import { listExportedSurfaces } from './listExportedSurfaces';
import { listTaskResults } from './listTaskResults';
import { formatMarkdown } from '../../model/export/formatMarkdown';
import { formatPlainText } from '../../model/export/formatPlainText';
import { listItemBlocks } from '../../model/export/itemBlocks';
import { createPassageBlock } from '../../model/export/passageBlock';
import { getTaskResultBlocks } from '../../model/export/usabilityBlocks';
import { compareByReadingOrder } from '../../model/pdf/passages';
import { CONFLICT_LABEL } from '../../model/records/conflictLabel';
import { listSurfaces } from '../notebook/listSurfaces';
import { withNotebookSession } from '../notebook/openNotebookSession';

const NO_TEXT_NOTE = { kind: 'note', text: 'No typed text. Handwriting and drawings are in the PDF export.' };

function createSection(title, blocks) {
  return blocks.length > 0 ? [{ kind: 'heading', level: 2, text: title }, ...blocks] : [];
}

function getSurfaceBlocks(session, options) {
  const hasSeveralSurfaces = listSurfaces(session).length > 1;
  return listExportedSurfaces(session, options).flatMap(({ title, nonInkItems }) => {
    const blocks = listItemBlocks(nonInkItems, session.getRecord).flatMap(({ textBlocks, detailBlocks }) => [
      ...textBlocks,
      ...detailBlocks,
    ]);
    return hasSeveralSurfaces ? createSection(title, blocks) : blocks;
  });
}

function getHighlightBlocks(session) {
  return session.getRecords('pdfDoc').flatMap((pdfDoc) => {
    const blocks = session
      .getRecords('pdfHighlight')
      .filter(({ pdfId }) => pdfId === pdfDoc.id)
      .sort(compareByReadingOrder)
      .flatMap((highlight) => [
        ...(highlight.conflict ? [{ kind: 'label', text: CONFLICT_LABEL }] : []),
        createPassageBlock(highlight, pdfDoc),
      ]);
    return createSection(`Highlights in ${pdfDoc.name}`, blocks);
  });
}

function readNotebookBlocks(store, notebook, options) {
  return withNotebookSession(store, notebook.id, (session) => {
    const blocks = [
      ...getSurfaceBlocks(session, options),
      ...getHighlightBlocks(session),
      ...listTaskResults(session, options).flatMap(getTaskResultBlocks),
    ];
    return [
      { kind: 'heading', level: 1, text: notebook.title },
      ...(blocks.length > 0 ? blocks : [NO_TEXT_NOTE]),
    ];
  });
}

/** Resolves to `notebook` as Markdown, without loading its ink. For `options`, see `listExportedSurfaces`. */
export async function exportNotebookMarkdown(store, notebook, options = {}) {
  return formatMarkdown(await readNotebookBlocks(store, notebook, options));
}

/** Like `exportNotebookMarkdown`, as plain text. */
export async function exportNotebookPlainText(store, notebook, options = {}) {
  return formatPlainText(await readNotebookBlocks(store, notebook, options));
}

// Ask in the PDF pane. `study` and `editor` are those of a `PassageContext`.
import { fromByteArray } from 'base64-js';

import { startConversation } from './conversation';
import { PageRangeDialog } from './PageRangeDialog';
import { joinWrappedLines } from '../../model/scan/joinWrappedLines';

/** A page with no more text than this is a scan or a figure, and is sent as a picture. */
const MAX_PICTURE_PAGE_TEXT_LENGTH = 40;
const PAGE_IMAGE = { maxSide: 1600, mimeType: 'image/jpeg' };

function createPdfSubject(study, { title, pages = [], images = [] }) {
  const { id: pdfId } = study.reader.state.getState().pdfDoc;
  return {
    icon: 'file-document-outline',
    title: `${title} · ${study.session.getRecord(pdfId).name}`,
    material: { images, text: '', pages },
    loadUnreadImages: async () => images,
    goToPage: (pdfPage) => study.openTarget({ pdfId, pdfPage }),
  };
}

async function loadPassageSubject(study, { kind, passage }) {
  const page = { pageNumber: passage.pdfPage, label: passage.pageLabel };
  if (kind !== 'area')
    return createPdfSubject(study, {
      title: `Passage on p. ${page.label}`,
      pages: [{ ...page, text: passage.text }],
    });
  // The `text` of an area holds whole lines, which may extend beyond it, so only its picture is used.
  const { bytes } = await study.reader.renderPassageImage(passage);
  const image = { ...page, mimeType: 'image/png', base64: fromByteArray(bytes) };
  return createPdfSubject(study, { title: `Area of p. ${page.label}`, images: [image] });
}

async function loadRangeSubject(study, { firstPage, lastPage }, { onProgress, signal }) {
  const { reader } = study;
  const labels = reader.state.getState().pageLabels.slice(firstPage - 1, lastPage);
  const pages = [];
  const images = [];
  for (const [index, label] of labels.entries()) {
    if (signal.aborted) return null;
    const pageNumber = firstPage + index;
    const text = await reader.readPageText(pageNumber);
    if (text.length > MAX_PICTURE_PAGE_TEXT_LENGTH) {
      pages.push({ pageNumber, label, text: joinWrappedLines(text) });
    } else {
      const { base64 } = await reader.renderPageImage({ pdfPage: pageNumber, ...PAGE_IMAGE });
      images.push({ pageNumber, label, mimeType: PAGE_IMAGE.mimeType, base64 });
    }
    onProgress((index + 1) / labels.length);
  }
  const title = labels.length === 1 ? `Page ${labels[0]}` : `Pages ${labels[0]}–${labels.at(-1)}`;
  return createPdfSubject(study, { title, pages, images });
}

export const askAboutPassageAction = {
  label: 'Ask',
  color: 'capsuleAccent',
  run({ study, editor, selection }) {
    study.reader.clearSelection();
    startConversation(editor, () => loadPassageSubject(study, selection));
  },
};

/** Asks for a range of the open PDF's pages, and opens the Ask sheet on it. */
export async function askAboutPages({ study, editor }) {
  const { pageLabels, position } = study.reader.state.getState();
  const range = await editor.overlays.showOverlay(PageRangeDialog, {
    pageLabels,
    currentPage: position.pdfPage,
  });
  if (range) await startConversation(editor, (progress) => loadRangeSubject(study, range, progress));
}

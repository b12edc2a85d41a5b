import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { usePdfImport } from '../../../components/pdf/usePdfImport';
import { PromptDialog } from '../../../components/PromptDialog';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlays } from '../../../context/OverlaysContext';
import { MAX_TITLE_LENGTH } from '../../../model/records/libraryTypes';
import { formatCount } from '../../../utils/formatting';

/** Pickers give a file without an extension the second type. */
const MIME_TYPES = ['application/pdf', 'application/octet-stream'];

function describeRemoval(session, pdfDoc) {
  const countMarks = (type) => session.getRecords(type).filter(({ pdfId }) => pdfId === pdfDoc.id).length;
  const [linkCount, highlightCount] = ['passageLink', 'pdfHighlight'].map(countMarks);
  const losses = [
    linkCount > 0 && `${formatCount(linkCount, 'link')} in your notes`,
    highlightCount > 0 && formatCount(highlightCount, 'highlight'),
  ].filter(Boolean);
  return losses.length === 0
    ? 'No note links to this PDF.'
    : `${losses.join(' and ')} will be removed with it. The rest of your notes stay.`;
}

/** Imports, renames and removes the PDFs of a study notebook. */
export function usePdfActions({ session, showPdf }) {
  const { documentPicker } = useAdapters();
  const { showOverlay, showToast, showUndoToast } = useOverlays();
  const importFile = usePdfImport();

  async function pickFiles() {
    try {
      return await documentPicker.pickFiles({ mimeTypes: MIME_TYPES, multiple: true });
    } catch (error) {
      console.warn('documentPicker.pickFiles failed', error);
      showToast('Couldn’t get the file. Check your connection and free storage.');
      return [];
    }
  }

  return {
    async importPdfs() {
      for (const file of await pickFiles()) {
        const pdfDoc = await importFile(file, () => session.notebookId);
        if (pdfDoc) showPdf(pdfDoc);
      }
    },

    async renamePdf(pdfDoc) {
      const name = await showOverlay(PromptDialog, {
        title: 'Rename PDF',
        label: 'Name',
        initialValue: pdfDoc.name,
        lengthLimit: MAX_TITLE_LENGTH,
      });
      if (name) session.saveDraft(pdfDoc, { name });
    },

    async removePdf(pdfDoc) {
      const isConfirmed = await showOverlay(ConfirmDialog, {
        title: `Remove “${pdfDoc.name}”?`,
        message: describeRemoval(session, pdfDoc),
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) showUndoToast('PDF removed', session.commitChange({ deletions: [pdfDoc] }));
    },
  };
}

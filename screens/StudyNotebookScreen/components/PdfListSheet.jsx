import { useStore } from 'zustand';

import { SplitRow } from './SplitRow';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet } from '../../../components/Sheet';
import { useRecords } from '../../../context/ServicesContext';
import { formatCount } from '../../../utils/formatting';
import { usePdfActions } from '../hooks/usePdfActions';

/** Switches between the notebook's PDFs, and imports, renames and removes them. */
export function PdfListSheet({ study, onClose }) {
  const pdfDocs = useRecords(study.session, 'pdfDoc');
  const links = useRecords(study.session, 'passageLink');
  const openPdfId = useStore(study.reader.state, (state) => state.pdfDoc?.id);
  const { importPdfs, renamePdf, removePdf } = usePdfActions(study);

  function closeAndRun(action, pdfDoc) {
    onClose();
    action(pdfDoc);
  }

  function renderRow(pdfDoc) {
    const { id, name, pageCount } = pdfDoc;
    const linkCount = links.filter(({ pdfId }) => pdfId === id).length;
    return (
      <SplitRow
        key={id}
        aria-selected={id === openPdfId}
        icon={id === openPdfId ? 'file-check' : 'file-document-outline'}
        color={id === openPdfId ? 'linkText' : 'text'}
        title={name}
        detail={`${formatCount(pageCount, 'page')} · ${formatCount(linkCount, 'link')}`}
        onPress={() => closeAndRun(study.showPdf, pdfDoc)}
      >
        <IconButton
          icon="pencil-outline"
          size={21}
          color="secondaryText"
          label={`Rename ${name}`}
          onPress={() => renamePdf(pdfDoc)}
        />
        <IconButton
          icon="delete-outline"
          size={21}
          color="secondaryText"
          label={`Remove ${name}`}
          onPress={() => closeAndRun(removePdf, pdfDoc)}
        />
      </SplitRow>
    );
  }

  return (
    <Sheet
      title="PDFs"
      subtitle={pdfDocs.length === 0 && 'This notebook has no PDF yet.'}
      action={
        <Button icon="file-import-outline" label="Import PDF" onPress={() => closeAndRun(importPdfs)} />
      }
    >
      {pdfDocs.length > 0 && <ListGroup>{pdfDocs.map(renderRow)}</ListGroup>}
    </Sheet>
  );
}

import { useState } from 'react';

import { ExportOptionFields } from '../../../components/export/ExportOptionFields';
import { ExportSheet } from '../../../components/export/ExportSheet';
import { useLibraryView } from '../../../components/hooks/useLibraryView';
import { ListRow } from '../../../components/ListRow';
import { MessageDialog } from '../../../components/MessageDialog';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { listOptionalItemTypes } from '../../../model/export/itemBlocks';
import { DEFAULT_EXPORT_OPTIONS } from '../../../services/export/exportFormats';
import { formatCount } from '../../../utils/formatting';

const EMPTY_LIBRARY_MESSAGE = {
  title: 'Nothing to export yet',
  message: 'Create a notebook in the Library, then export it from here.',
};

function LibraryExportSheet({ onClose }) {
  const { exporter } = useServices();
  const { notebooks } = useLibraryView();
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const hasKind = (kind) => notebooks.some((notebook) => notebook.kind === kind);
  const contents = {
    hasCanvas: hasKind('canvas'),
    hasSources: hasKind('study'),
    hasTestResults: hasKind('design'),
    optionalItemTypes: listOptionalItemTypes(),
  };

  return (
    <ExportSheet
      title="Export library"
      subtitle="One zip with a file for each notebook, in your folders. Trash is left out."
      label={`Export ${formatCount(notebooks.length, 'notebook')}`}
      createExport={(progress) => exporter.exportLibrary(options, progress)}
      onShared={onClose}
    >
      <ExportOptionFields contents={contents} options={options} onChange={setOptions} />
    </ExportSheet>
  );
}

export function ExportLibraryRow() {
  const { library } = useServices();
  const { showOverlay } = useOverlays();

  function showExportSheet() {
    if (library.getView().notebooks.length > 0) showOverlay(LibraryExportSheet);
    else showOverlay(MessageDialog, EMPTY_LIBRARY_MESSAGE);
  }

  return (
    <ListRow
      hasChevron
      icon="export-variant"
      title="Export"
      detail="PDF, Markdown or plain text"
      onPress={showExportSheet}
    />
  );
}

import { useState } from 'react';

import { ExportOptionFields } from './ExportOptionFields';
import { ExportSheet } from './ExportSheet';
import { FORMAT_PRESENTATIONS } from './FormatPicker';
import { PageStrip } from './PageStrip';
import { usePageRange } from './usePageRange';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_EXPORT_OPTIONS } from '../../services/export/exportFormats';
import { readNotebookContents } from '../../services/export/readNotebookContents';
import { showNotebookFailures } from '../showNotebookFailures';
import { TextField } from '../TextField';

function NotebookExportSheet({ notebook, contents, onClose }) {
  const { exporter } = useServices();
  const { surfaces } = contents;
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const range = usePageRange(surfaces.length);
  // Without a range, pages that sync adds while the sheet is open are exported too.
  const pageNumbers = range.text.trim() ? range.pageNumbers : undefined;

  return (
    <ExportSheet
      title={`Export “${notebook.title}”`}
      label={`Export as ${FORMAT_PRESENTATIONS[options.format].label}`}
      disabled={Boolean(range.error)}
      createExport={(progress) => exporter.exportNotebook(notebook, { ...options, pageNumbers }, progress)}
      onShared={onClose}
    >
      <ExportOptionFields contents={contents} options={options} onChange={setOptions} />
      {surfaces.length > 1 && (
        <>
          <TextField
            label={notebook.kind === 'design' ? 'Frames to export' : 'Note pages to export'}
            placeholder={`All ${surfaces.length}, or a range such as 1–2`}
            value={range.text}
            error={range.error}
            onChangeText={range.setText}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            autoCorrect={false}
          />
          <PageStrip surfaces={surfaces} pageNumbers={range.pageNumbers} onToggle={range.togglePage} />
        </>
      )}
    </ExportSheet>
  );
}

export function showNotebookExportSheet({ overlays, store, notebook }) {
  return readNotebookContents(store, notebook.id).then(
    (contents) => overlays.showOverlay(NotebookExportSheet, { notebook, contents }),
    (error) => showNotebookFailures(overlays, 'export', [{ notebook, error }]),
  );
}

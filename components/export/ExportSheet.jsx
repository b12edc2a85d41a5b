import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getExportErrorMessage } from './exportMessages';
import { ExportNoticesDialog } from './ExportNoticesDialog';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { runWithProgress } from '../runWithProgress';
import { Sheet } from '../Sheet';

/**
 * A sheet of options (`children`) whose button runs `createExport(progress)`, a method of the exporter, and opens
 * the share sheet for its file. Notices are shown first, and a failure stays above the button. Unmounting
 * cancels the export.
 */
export function ExportSheet({ title, subtitle, label, disabled, createExport, onShared, children }) {
  const { sharing } = useAdapters();
  const overlays = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportAndShare(controller) {
    const { file, notices } = await runWithProgress(overlays, 'Exporting…', createExport, controller);
    if (notices.length > 0 && !(await overlays.showOverlay(ExportNoticesDialog, { notices }))) return;
    await sharing.shareFile(file);
    onShared();
  }

  async function startExport() {
    controllerRef.current = new AbortController();
    Keyboard.dismiss();
    setError(null);
    setIsBusy(true);
    await exportAndShare(controllerRef.current).catch((exportError) => {
      if (exportError.code !== 'cancelled') setError(exportError);
    });
    setIsBusy(false);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      endKey={error}
      action={
        <Button
          icon="export-variant"
          label={label}
          disabled={disabled}
          isBusy={isBusy}
          onPress={startExport}
        />
      }
    >
      {children}
      {error && <Banner title="Couldn’t export" message={getExportErrorMessage(error)} />}
    </Sheet>
  );
}

import { createStore } from 'zustand/vanilla';

import { describePdfError } from './describePdfError';
import { PdfPasswordDialog } from './PdfPasswordDialog';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { importPdf } from '../../services/pdf/importPdf';
import { MessageDialog } from '../MessageDialog';
import { ProgressDialog } from '../ProgressDialog';

/**
 * Returns `importFile(file, requestNotebookId)`, which runs `importPdf` behind its progress, password and
 * error dialogs. It resolves to the new record, or to null if the import failed or was cancelled.
 */
export function usePdfImport() {
  const services = useServices();
  const { fileStore } = useAdapters();
  const { showOverlay } = useOverlays();

  return async function importFile(file, requestNotebookId) {
    const { name } = file;
    const controller = new AbortController();
    const progress = createStore(() => ({ fraction: 0, isVisible: false }));
    const hideProgress = () => progress.setState({ isVisible: false });
    let progressClosing;

    function cancelImport() {
      controller.abort();
      hideProgress();
    }

    function showProgress() {
      progress.setState({ isVisible: true });
      progressClosing = showOverlay(ProgressDialog, {
        title: 'Importing PDF',
        message: name,
        barLabel: 'Import progress',
        cancelLabel: 'Cancel',
        state: progress,
        onCancel: cancelImport,
      });
    }

    async function requestPassword({ isRetry }) {
      hideProgress();
      // Closing a dialog dismisses the keyboard, so the password field must open after that.
      await progressClosing;
      const password = await showOverlay(PdfPasswordDialog, { name, isRetry });
      if (password) showProgress();
      return password;
    }

    showProgress();
    try {
      return await importPdf({
        services,
        fileStore,
        file,
        signal: controller.signal,
        onProgress: (fraction) => progress.setState({ fraction }),
        requestPassword,
        requestNotebookId() {
          hideProgress();
          return requestNotebookId();
        },
      });
    } catch (error) {
      hideProgress();
      if (error.code !== 'cancelled') {
        await showOverlay(MessageDialog, {
          title: `Couldn’t import “${name}”`,
          message: describePdfError(error),
        });
      }
      return null;
    }
  };
}

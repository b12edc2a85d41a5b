import { showNotebookExportSheet } from '../components/export/NotebookExportSheet';

export const exportAction = {
  label: 'Export',
  icon: 'export-variant',
  run: ({ overlays, session, services: { store, library } }) =>
    showNotebookExportSheet({ overlays, store, notebook: library.getRecord(session.notebookId) }),
};

import { NoPagesState } from './NoPagesState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useRecords } from '../../context/ServicesContext';

/** Renders `children` unless sync has left a study or canvas notebook with neither a page nor a PDF. */
export function PageGate({ notebook, session, children }) {
  const pages = useRecords(session, 'page');
  const pdfDocs = useRecords(session, 'pdfDoc');
  if (notebook.kind === 'design' || pages.length > 0 || pdfDocs.length > 0) return children;

  return (
    <Screen background="editorBackground">
      <StackHeader title={notebook.title}>
        <SyncStatusButton />
      </StackHeader>
      <NoPagesState session={session} />
    </Screen>
  );
}

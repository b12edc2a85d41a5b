import { NotebookLoader } from '../editor/components/NotebookLoader';
import { PageGate } from '../editor/components/PageGate';
import { CanvasNotebookScreen } from '../screens/CanvasNotebookScreen';
import { DesignNotebookScreen } from '../screens/DesignNotebookScreen';
import { StudyNotebookScreen } from '../screens/StudyNotebookScreen';

const SCREENS_BY_KIND = {
  design: DesignNotebookScreen,
  study: StudyNotebookScreen,
  canvas: CanvasNotebookScreen,
};

/** Params: `notebookId`, and an optional `target` of `{surfaceId, itemId?}` to open at. */
export function NotebookRoute({ route }) {
  const { notebookId, target } = route.params;
  return (
    <NotebookLoader key={notebookId} notebookId={notebookId}>
      {({ notebook, session }) => {
        const KindScreen = SCREENS_BY_KIND[notebook.kind];
        return (
          <PageGate notebook={notebook} session={session}>
            <KindScreen notebook={notebook} session={session} target={target} />
          </PageGate>
        );
      }}
    </NotebookLoader>
  );
}

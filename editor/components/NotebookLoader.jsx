import { useEffect, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { OpenErrorState } from '../../components/OpenErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOverlays } from '../../context/OverlaysContext';
import { useRecord, useServices } from '../../context/ServicesContext';

/** Opens a notebook's shared session and renders `children({notebook, session})`, or why it cannot. */
export function NotebookLoader({ notebookId, children }) {
  const { library, sessions } = useServices();
  const { waitUntilIdle } = useOverlays();
  const notebook = useRecord(library, notebookId);
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const { opening, release } = sessions.acquireSession(notebookId);
    opening.then(
      (session) => setResult({ session }),
      (error) => setResult({ error }),
    );
    return () => {
      // A sheet or an undo toast can outlive the screen, and still edits through the session.
      waitUntilIdle().then(release);
    };
  }, [sessions, notebookId, attemptCount, waitUntilIdle]);

  if (notebook && result.session) return children({ notebook, session: result.session });
  return (
    <Screen background="editorBackground">
      <StackHeader title={notebook?.title} />
      {!notebook && (
        <EmptyState
          icon="notebook-remove-outline"
          title="This notebook was deleted"
          message="Go back to the Library to open another one."
        />
      )}
      {notebook && result.error && (
        <OpenErrorState
          error={result.error}
          subject="this notebook"
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </Screen>
  );
}

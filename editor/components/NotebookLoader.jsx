import { useEffect, useState } from 'react';

import { PageGate } from './PageGate';
import { EmptyState } from '../../components/EmptyState';
import { OpenErrorState } from '../../components/OpenErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRecord, useServices } from '../../context/ServicesContext';

/** Opens a notebook's shared session and renders `children({notebook, session})`, or why it cannot. */
export function NotebookLoader({ notebookId, children }) {
  const { library, sessions } = useServices();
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
      release();
    };
  }, [sessions, notebookId, attemptCount]);

  if (notebook && result.session) {
    return (
      <PageGate notebook={notebook} session={result.session}>
        {children({ notebook, session: result.session })}
      </PageGate>
    );
  }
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

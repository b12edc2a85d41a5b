import { useEffect, useState } from 'react';

import { getSurfaceId } from '../../model/records/recordTypes';

/**
 * Returns the handwriting of a surface that search has already recognized, as `[{text, bounds}]`. It is dropped
 * when a stroke is erased or changed, because nothing is recognized while a notebook is open.
 */
export function useHandwriting({ session, services: { search } }, surfaceId) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isStale = false;
    const changesStroke = ({ previous }) =>
      previous?.type === 'stroke' && getSurfaceId(previous) === surfaceId;

    function discardResult() {
      isStale = true;
      setResult(null);
    }

    search.readHandwriting({ notebookId: session.notebookId, surfaceId }).then(
      (regions) => !isStale && regions.length > 0 && setResult({ surfaceId, regions }),
      (error) => console.warn(`cannot read the handwriting of surface ${surfaceId}`, error),
    );
    const unsubscribe = session.subscribe((updates) => updates.some(changesStroke) && discardResult());
    return () => {
      unsubscribe();
      discardResult();
    };
  }, [search, session, surfaceId]);

  return result?.surfaceId === surfaceId ? result.regions : [];
}

import { useMemo } from 'react';

import { useRecords } from '../../context/ServicesContext';
import { findFlowProblems } from '../../model/prototype/flowChecks';

/** Subscribes to the `{frames, hotspots, problems}` of `session`. See `FlowProblem`. */
export function useFlow(session) {
  const frames = useRecords(session, 'frame');
  const hotspots = useRecords(session, 'hotspot');
  return useMemo(
    () => ({ frames, hotspots, problems: findFlowProblems({ frames, hotspots }) }),
    [frames, hotspots],
  );
}

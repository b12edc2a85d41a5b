import { useEffect, useState } from 'react';

import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { createStudy } from '../createStudy';

/** Returns the result of `createStudy` for `session`, and opens each new `target` in it. */
export function useStudy(session, target) {
  const dependencies = { services: useServices(), adapters: useAdapters(), overlays: useOverlays() };
  const [study] = useState(() => createStudy({ session, ...dependencies }));
  useEffect(() => study.start(), [study]);
  useEffect(() => {
    if (target) study.openTarget(target);
  }, [study, target]);
  return study;
}

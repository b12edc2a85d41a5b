import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';

/** Returns the present time and renders again every `intervalMs`, for relative dates. */
export function useNow(intervalMs = 30_000) {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}

import { useEffect, useMemo, useState } from 'react';

import { useRecords } from '../../../context/ServicesContext';
import { findStartFrame } from '../../../model/prototype/frames';
import { findHotspotAtPoint } from '../../../model/prototype/hotspots';

export const MISS_FLASH_MS = 1500;

/** The state of a running prototype. `missPoint` is set for `MISS_FLASH_MS` after a tap that hits no hotspot. */
export function usePlayback({ session, onExit }) {
  const frames = useRecords(session, 'frame');
  const allHotspots = useRecords(session, 'hotspot');
  const [visitedFrameIds, setVisitedFrameIds] = useState([]);
  const [missPoint, setMissPoint] = useState(null);
  const frame = frames.find(({ id }) => id === visitedFrameIds.at(-1)) ?? findStartFrame(frames);
  const hotspots = useMemo(
    () => allHotspots.filter((hotspot) => hotspot.frameId === frame?.id),
    [allHotspots, frame],
  );

  useEffect(() => {
    if (!missPoint) return undefined;
    const timer = setTimeout(() => setMissPoint(null), MISS_FLASH_MS);
    return () => clearTimeout(timer);
  }, [missPoint]);

  function tapPoint(point) {
    const hotspot = findHotspotAtPoint(hotspots, point);
    setMissPoint(hotspot ? null : point);
    if (hotspot) setVisitedFrameIds([...visitedFrameIds, hotspot.targetFrameId]);
  }

  function goBack() {
    setMissPoint(null);
    if (visitedFrameIds.length === 0) onExit();
    else setVisitedFrameIds(visitedFrameIds.slice(0, -1));
  }

  return { frame, hotspots, missPoint, tapPoint, goBack };
}

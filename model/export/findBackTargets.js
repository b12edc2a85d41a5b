import { getTapDistances, indexHotspotsByFrame } from '../prototype/flowGraph';
import { findStartFrame } from '../prototype/frames';
import { isBackHotspot } from '../prototype/hotspots';

/**
 * Most PDF readers ignore the "go back" action, so a Back link needs a fixed target. Returns a Map from a
 * frame's id to the id of the frame, nearest to the start, that links to it. A frame in `exportedIds` comes first.
 */
export function findBackTargets(frames, hotspots, exportedIds = []) {
  const getFrameHotspots = indexHotspotsByFrame(hotspots);
  const reachableIds = getTapDistances(hotspots, findStartFrame(frames)?.id).keys();
  const backTargets = new Map();
  const frameIds = [...reachableIds, ...frames.map(({ id }) => id)];
  for (const frameId of new Set([...frameIds.filter((id) => exportedIds.includes(id)), ...frameIds])) {
    for (const hotspot of getFrameHotspots(frameId)) {
      if (!isBackHotspot(hotspot) && !backTargets.has(hotspot.targetFrameId))
        backTargets.set(hotspot.targetFrameId, frameId);
    }
  }
  return backTargets;
}

import { getTapDistances, indexHotspotsByFrame } from '../prototype/flowGraph';
import { findStartFrame } from '../prototype/frames';
import { isBackHotspot } from '../prototype/hotspots';

/**
 * Most PDF readers ignore the "go back" action, so a Back link needs a fixed target. Returns a Map from a
 * frame's id to the id of the frame, nearest to the start, that links to it.
 */
export function findBackTargets(frames, hotspots) {
  const getFrameHotspots = indexHotspotsByFrame(hotspots);
  const reachableIds = getTapDistances(hotspots, findStartFrame(frames)?.id).keys();
  const backTargets = new Map();
  for (const frameId of new Set([...reachableIds, ...frames.map(({ id }) => id)])) {
    for (const hotspot of getFrameHotspots(frameId)) {
      if (!isBackHotspot(hotspot) && !backTargets.has(hotspot.targetFrameId))
        backTargets.set(hotspot.targetFrameId, frameId);
    }
  }
  return backTargets;
}

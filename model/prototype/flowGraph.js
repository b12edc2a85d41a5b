import { findCoveringHotspots, findHotspotAtPoint, isBackHotspot } from './hotspots';
import { groupBy } from '../../utils/collections';
import { containsPoint } from '../geometry/bounds';

/** Hotspot bounds are whole points, so this offset from an edge is inside any gap between hotspots. */
const PROBE_OFFSET = 0.5;

/** Returns whether some point of `hotspot` is under no other of `frameHotspots`. */
function isTappable(hotspot, frameHotspots) {
  const covers = findCoveringHotspots(frameHotspots, hotspot);
  // An uncovered region starts at the hotspot's own edge or where a cover ends.
  const leftEdges = [hotspot.bounds.x, ...covers.map(({ bounds }) => bounds.x + bounds.w)];
  const topEdges = [hotspot.bounds.y, ...covers.map(({ bounds }) => bounds.y + bounds.h)];
  return leftEdges
    .flatMap((x) => topEdges.map((y) => ({ x: x + PROBE_OFFSET, y: y + PROBE_OFFSET })))
    .some((point) => containsPoint(hotspot.bounds, point) && !findHotspotAtPoint(covers, point));
}

/** Returns a function from a frame id to that frame's hotspots, bottom first. */
export function indexHotspotsByFrame(hotspots) {
  const hotspotsByFrameId = groupBy(hotspots, (hotspot) => hotspot.frameId);
  return (frameId) => hotspotsByFrameId.get(frameId) ?? [];
}

/** Returns a Map from the id of each frame that taps can reach to its distance in taps, nearest first. */
export function getTapDistances(hotspots, startFrameId) {
  const getFrameHotspots = indexHotspotsByFrame(hotspots);
  const distances = new Map([[startFrameId, 0]]);
  // A Map's iterator also visits entries added during the loop, which makes this a breadth-first search.
  for (const [frameId, distance] of distances) {
    const frameHotspots = getFrameHotspots(frameId);
    for (const hotspot of frameHotspots) {
      if (isBackHotspot(hotspot) || distances.has(hotspot.targetFrameId)) continue;
      if (isTappable(hotspot, frameHotspots)) distances.set(hotspot.targetFrameId, distance + 1);
    }
  }
  return distances;
}

import { containsPoint, expandBounds, getDistance, getPointsBounds } from '../geometry/bounds';
import { findHotspotAtPoint, fitHotspotBounds } from '../prototype/hotspots';

/** In frame units. Taps this close to a common one were probably aimed at the same element. */
const CLUSTER_RADIUS = 56;
const MIN_CLUSTER_SIZE = 2;
const CLUSTER_MARGIN = 22;

function findNeighbors(points, center) {
  return points.filter((point) => getDistance(point, center) <= CLUSTER_RADIUS);
}

/** Returns the groups of nearby `misses` on `frame`, largest first: `{missCount, bounds}`, with valid hotspot bounds. */
export function findMissClusters(misses, frame) {
  const neighborhoods = misses
    .map((miss) => findNeighbors(misses, miss))
    .sort((first, second) => second.length - first.length);
  const clusteredMisses = new Set();
  const clusters = [];
  for (const neighborhood of neighborhoods) {
    const members = neighborhood.filter((miss) => !clusteredMisses.has(miss));
    if (members.length < MIN_CLUSTER_SIZE) continue;
    members.forEach((miss) => clusteredMisses.add(miss));
    const bounds = fitHotspotBounds(expandBounds(getPointsBounds(members), CLUSTER_MARGIN), frame);
    clusters.push({ missCount: members.length, bounds });
  }
  return clusters.sort((first, second) => second.missCount - first.missCount);
}

/** Returns the one of `hotspots` that would now take most of the `misses` within a cluster's `bounds`, if any. */
export function findCoveringHotspot(hotspots, misses, bounds) {
  const hitHotspots = misses
    .filter((miss) => containsPoint(bounds, miss))
    .map((miss) => findHotspotAtPoint(hotspots, miss));
  return hotspots.find(
    (hotspot) => hitHotspots.filter((hit) => hit === hotspot).length > hitHotspots.length / 2,
  );
}

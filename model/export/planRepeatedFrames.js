import { findBackTargets } from './findBackTargets';
import { indexHotspotsByFrame } from '../prototype/flowGraph';
import { isBackHotspot } from '../prototype/hotspots';

/** The number of routes can grow exponentially. The shortest are planned first. */
const MAX_REPEAT_COUNT = 200;

/**
 * A page has one target for its Back link (see `findBackTargets`), so a frame needs a further page for each other
 * way to reach it. Returns those as routes: lists of frame ids that end with the frame to repeat. Only the
 * frames in `exportedIds` take part.
 */
export function planRepeatedFrames(frames, hotspots, exportedIds = frames.map(({ id }) => id)) {
  const getFrameHotspots = indexHotspotsByFrame(hotspots);
  const backTargets = findBackTargets(frames, hotspots, exportedIds);
  const repeatableIds = new Set(exportedIds.filter((id) => getFrameHotspots(id).some(isBackHotspot)));

  function extendRoute(route) {
    const targetIds = new Set(getFrameHotspots(route.at(-1)).map(({ targetFrameId }) => targetFrameId));
    const leadsBackAlready = (id) => route.length === 1 && backTargets.get(id) === route[0];
    return [...targetIds]
      .filter((id) => repeatableIds.has(id) && !route.includes(id) && !leadsBackAlready(id))
      .map((id) => [...route, id]);
  }

  const routes = exportedIds.flatMap((id) => extendRoute([id]));
  for (let index = 0; index < routes.length && routes.length < MAX_REPEAT_COUNT; index += 1) {
    routes.push(...extendRoute(routes[index]));
  }
  return routes.slice(0, MAX_REPEAT_COUNT);
}

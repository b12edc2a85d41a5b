import { buildFrame } from './recordBuilders';
import { BACK_TARGET, createHotspot } from '../../model/prototype/hotspots';

/** Returns the bounds that `buildFlow` gives to the hotspot at `index` of its frame. */
function getHotspotBounds(index) {
  return { x: 20, y: 200 + index * 60, w: 100, h: 40 };
}

/**
 * Returns `{frames, hotspots, framesByName}` for `targetsByName`, such as `{Home: ['Detail'], Detail: ['back']}`.
 * The first frame is the start frame. If `firstFrame` is given, it takes that record's id and notebook.
 */
export function buildFlow(targetsByName, firstFrame = buildFrame()) {
  const frames = Object.keys(targetsByName).map((name, order) => ({
    ...(order === 0 ? firstFrame : buildFrame({ notebookId: firstFrame.notebookId })),
    name,
    order,
  }));
  const framesByName = Object.fromEntries(frames.map((frame) => [frame.name, frame]));
  const hotspots = frames.flatMap((frame) =>
    targetsByName[frame.name].map((targetName, order) =>
      createHotspot({
        frame,
        order,
        bounds: getHotspotBounds(order),
        transition: 'push',
        targetFrameId: targetName === 'back' ? BACK_TARGET : framesByName[targetName].id,
      }),
    ),
  );
  return { frames, hotspots, framesByName };
}

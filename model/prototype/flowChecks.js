import { getTapDistances, indexHotspotsByFrame } from './flowGraph';
import { findStartFrame } from './frames';
import { findCoveringHotspots, getTargetName, isBackHotspot } from './hotspots';
import { indexById } from '../../utils/collections';

/**
 * @typedef {object} FlowProblem
 * @property {'unreachable' | 'deadEnd' | 'overlap'} kind
 * @property {string} frameId
 * @property {string} [hotspotId] For an overlap, the hotspot that is covered.
 * @property {string} description One sentence in the user's words.
 */

function findUnreachableFrames({ frames, hotspots }, startFrame) {
  const distances = getTapDistances(hotspots, startFrame.id);
  return frames
    .filter((frame) => !distances.has(frame.id))
    .map((frame) => ({
      kind: 'unreachable',
      frameId: frame.id,
      description: `${frame.name} can’t be reached from ${startFrame.name}`,
    }));
}

function findDeadEnds({ frames, hotspots }, startFrame) {
  // No frame comes before the start frame, so a Back hotspot there leads nowhere.
  const exits = hotspots.filter((hotspot) => !(isBackHotspot(hotspot) && hotspot.frameId === startFrame.id));
  const frameIdsWithExit = new Set(exits.map((hotspot) => hotspot.frameId));
  return frames
    .filter((frame) => !frame.isEnding && !frameIdsWithExit.has(frame.id))
    .map((frame) => ({ kind: 'deadEnd', frameId: frame.id, description: `${frame.name} has no way out` }));
}

function findOverlaps({ frames, hotspots }) {
  const framesById = indexById(frames);
  const getFrameHotspots = indexHotspotsByFrame(hotspots);
  const getName = (hotspot) => getTargetName(hotspot, (id) => framesById.get(id));

  return frames.flatMap((frame) =>
    getFrameHotspots(frame.id).flatMap((hotspot) => {
      const cover = findCoveringHotspots(getFrameHotspots(frame.id), hotspot).at(-1);
      if (!cover) return [];
      const description = `On ${frame.name}, the link to ${getName(cover)} lies over the link to ${getName(hotspot)}`;
      return [{ kind: 'overlap', frameId: frame.id, hotspotId: hotspot.id, description }];
    }),
  );
}

/** Returns each `FlowProblem` of `flow`, which is `{frames, hotspots}` as a notebook session lists them. */
export function findFlowProblems(flow) {
  const startFrame = findStartFrame(flow.frames);
  if (!startFrame) return [];
  return [
    ...findUnreachableFrames(flow, startFrame),
    ...findDeadEnds(flow, startFrame),
    ...findOverlaps(flow),
  ];
}

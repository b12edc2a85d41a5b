import { compareStrings } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { getNextOrder } from '../records/ordering';
import { getSearchKey } from '../search/getSearchKey';

export const DEVICE_PRESETS = {
  phone: { width: 390, height: 844, cornerRadius: 32 },
  tablet: { width: 820, height: 1180, cornerRadius: 28 },
};

function findUnusedName(frames) {
  const names = new Set(frames.map((frame) => frame.name));
  let frameNumber = frames.length + 1;
  while (names.has(`Frame ${frameNumber}`)) frameNumber += 1;
  return `Frame ${frameNumber}`;
}

/** Returns a new frame of the `device` preset that follows `frames`. */
export function createFrame({ notebookId, device = 'phone', frames = [] }) {
  const { width, height } = DEVICE_PRESETS[device];
  const name = findUnusedName(frames);
  return {
    id: createId(),
    type: 'frame',
    notebookId,
    name,
    device,
    width,
    height,
    order: getNextOrder(frames),
    isStart: false,
    isEnding: false,
  };
}

/** Returns the marked start frame (the lowest id if devices marked several), else the first of `frames`. */
export function findStartFrame(frames) {
  const markedFrames = frames.filter((frame) => frame.isStart);
  return markedFrames.sort((first, second) => compareStrings(first.id, second.id))[0] ?? frames[0];
}

/** Returns the change that makes `frameId` the only start frame among `frames`. */
export function createStartFrameChange(frames, frameId) {
  const changedFrames = frames.filter((frame) => frame.isStart !== (frame.id === frameId));
  return { upserts: changedFrames.map((frame) => ({ ...frame, isStart: frame.id === frameId })) };
}

export function filterFramesByName(frames, query) {
  const queryKey = getSearchKey(query);
  return frames.filter((frame) => getSearchKey(frame.name).includes(queryKey));
}

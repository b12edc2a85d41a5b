// Changes that add frames. `notebook` is `{getRecord, getRecords, getItems}`, as in a notebook session.
import { createFrame } from './frames';
import { filterFrameHotspots } from './hotspots';
import { createId } from '../../utils/createId';
import { createTranslation } from '../geometry/transform';
import { copyItems } from '../items/copyItems';
import { createCopyTitle } from '../library/createCopyTitle';
import { createInsertChange } from '../records/ordering';
import { getRecordType } from '../records/recordTypes';
import { MAX_FRAME_NAME_LENGTH } from '../records/surfaceTypes';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

function findUnusedCopyName(frame, frames) {
  const names = frames.map(({ name }) => name);
  return createCopyTitle(frame.name.replace(COPY_SUFFIX_PATTERN, ''), names, MAX_FRAME_NAME_LENGTH);
}

function copyFrame(notebook, sourceFrame, name) {
  const frame = {
    ...sourceFrame,
    id: createId(),
    name: name || findUnusedCopyName(sourceFrame, notebook.getRecords('frame')),
    isStart: false,
  };
  const sourceItems = notebook
    .getItems(sourceFrame.id)
    .filter((item) => getRecordType(item.type).isSelectable);
  const items = copyItems(sourceItems, {
    surface: frame,
    transform: createTranslation(0, 0),
    firstOrder: 0,
    getRecord: notebook.getRecord,
  });
  return { frame, items };
}

function createEmptyFrame(notebook, sourceFrame, name) {
  const frame = createFrame({ ...sourceFrame, frames: notebook.getRecords('frame') });
  return { frame: { ...frame, name: name || frame.name }, items: [] };
}

function insertFrame(frames, { frame, items }, index) {
  return {
    frameId: frame.id,
    change: { upserts: [...createInsertChange(frames, frame, index).upserts, ...items] },
  };
}

/**
 * Returns `{frameId, change}` for a copy of `sourceFrame`, with its contents and hotspots, that directly
 * follows it. The ink of `sourceFrame` must be loaded.
 */
export function planFrameDuplication(notebook, sourceFrame) {
  const frames = notebook.getRecords('frame');
  const index = frames.findIndex(({ id }) => id === sourceFrame.id) + 1;
  return insertFrame(frames, copyFrame(notebook, sourceFrame), index);
}

/**
 * Returns `{frameId, change}` for a new target of a hotspot on `sourceFrame`: an empty frame or, with
 * `isCopy`, a copy. It follows `sourceFrame` and the targets next to that, so it shows in the frame strip.
 */
export function planTargetFrame(notebook, sourceFrame, { name, isCopy }) {
  const frames = notebook.getRecords('frame');
  const hotspots = filterFrameHotspots(notebook.getRecords('hotspot'), sourceFrame.id);
  const targetIds = new Set(hotspots.map((hotspot) => hotspot.targetFrameId));
  let index = frames.findIndex(({ id }) => id === sourceFrame.id) + 1;
  while (index < frames.length && targetIds.has(frames[index].id)) index += 1;
  const content = isCopy
    ? copyFrame(notebook, sourceFrame, name)
    : createEmptyFrame(notebook, sourceFrame, name);
  return insertFrame(frames, content, index);
}

import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildFlow } from '../../../test/builders/buildFlow';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { compareStrings } from '../../../utils/collections';
import { copyItems } from '../../items/copyItems';
import { transformItem } from '../../items/items';
import { createReorderChange } from '../../records/ordering';
import { getContent } from '../../records/revisions';
import { planFrameDuplication } from '../frameChanges';
import { createFrame, createStartFrameChange } from '../frames';
import { BACK_TARGET, createHotspot } from '../hotspots';

/** Each edit works on `frame`. `pickElement(elements)` chooses one of a list, and `clipboard` persists between edits. */
const EDITS = {
  addFrame({ session, frames, pickElement }) {
    const device = pickElement(['phone', 'tablet']);
    session.commitChange({ upserts: [createFrame({ notebookId: session.notebookId, frames, device })] });
  },
  async duplicateFrame({ session, frame }) {
    const { frameId, change } = planFrameDuplication(session, frame);
    await session.loadInk(frameId);
    session.commitChange(change);
  },
  deleteFrame: ({ session, frame }) => session.deleteSurface(frame),
  moveFrame: ({ session, frames, frame, pickElement }) =>
    session.commitChange(
      createReorderChange(frames, frames.indexOf(frame), frames.indexOf(pickElement(frames))),
    ),
  setStartFrame: ({ session, frames, frame }) =>
    session.commitChange(createStartFrameChange(frames, frame.id)),
  drawStroke: ({ session, frame }) => session.commitChange({ upserts: [buildStroke(frame)] }),
  addHotspot: ({ session, frame, bounds, targetFrameId }) =>
    session.commitChange({ upserts: [createHotspot({ frame, bounds, targetFrameId })] }),
  retargetHotspot: ({ session, items, pickElement, targetFrameId }) =>
    session.updateRecord(pickElement(items.filter(({ type }) => type === 'hotspot'))?.id, { targetFrameId }),
  transformItems: ({ session, frame, items, transform }) =>
    session.commitChange({ upserts: items.map((item) => transformItem(item, transform, frame)) }),
  copyItems({ clipboard, items }) {
    clipboard.items = items;
  },
  cutItems({ session, clipboard, items }) {
    clipboard.items = items;
    session.commitChange({ deletions: items });
  },
  pasteItems({ session, frame, clipboard, transform }) {
    const destination = { surface: frame, transform, firstOrder: 0, getRecord: session.getRecord };
    session.commitChange({ upserts: copyItems(clipboard.items, destination) });
  },
};

const offset = fc.integer({ min: -1300, max: 1300 });
const length = fc.nat(1300);
const scale = fc.constantFrom(0.05, 0.5, 1, 1.7, 3);
const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'undo', 'undo', 'redo'),
  frameIndex: fc.nat(),
  choiceIndex: fc.nat(),
  bounds: fc.record({ x: offset, y: offset, w: length, h: length }),
  transform: fc.record({ dx: offset, dy: offset, scaleX: scale, scaleY: scale }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

/** Opens a linked notebook. The clipboard starts with the hotspots of another notebook. */
async function openNotebook() {
  const { store, session, surface } = await openTestNotebook();
  const { frames, hotspots } = buildFlow({ A: ['B', 'C'], B: ['A', 'back'], C: ['B'] }, surface);
  store.applyChange({ upserts: [...frames, ...hotspots, buildStroke(surface)] });
  const clipboard = { items: buildFlow({ X: ['Y', 'back'], Y: [] }).hotspots };

  async function runStep({ name, frameIndex, choiceIndex, ...geometry }) {
    if (name === 'undo' || name === 'redo') return session[name]();
    const currentFrames = session.getRecords('frame');
    if (currentFrames.length === 0) return undefined;
    const pickElement = (elements) => elements[choiceIndex % elements.length];
    const frame = currentFrames[frameIndex % currentFrames.length];
    const targetFrameId = pickElement([
      BACK_TARGET,
      ...currentFrames.map(({ id }) => id).filter((id) => id !== frame.id),
    ]);
    const items = await session.loadItems(frame.id);
    return EDITS[name]({
      session,
      frames: currentFrames,
      frame,
      items,
      clipboard,
      pickElement,
      targetFrameId,
      ...geometry,
    });
  }

  /** Reads the store, because a session hides dangling records. */
  async function readContent() {
    const records = await store.withPartitions(
      await store.listPartitionKeys(session.notebookId),
      (partitions) => partitions.flatMap((partition) => [...partition.records.values()]),
    );
    return records.map(getContent).sort((first, second) => compareStrings(first.id, second.id));
  }

  return { session, runStep, readContent };
}

function listViolations(records) {
  const framesById = new Map(
    records.filter(({ type }) => type === 'frame').map((frame) => [frame.id, frame]),
  );
  return records
    .filter(({ type }) => type === 'hotspot')
    .flatMap(({ frameId, targetFrameId, bounds: { x, y, w, h } }) => {
      const frame = framesById.get(frameId);
      if (!frame) return ['frame is missing'];
      return [
        targetFrameId !== BACK_TARGET && !framesById.has(targetFrameId) && 'target is missing',
        targetFrameId === frameId && 'targets its own frame',
        (w < 24 || h < 24) && 'under 24×24',
        (x < 0 || y < 0 || x + w > frame.width || y + h > frame.height) && 'out of bounds',
      ].filter(Boolean);
    });
}

test('no sequence of edits, undos and redos breaks a hotspot rule', async () => {
  await assertProperty(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { runStep, readContent } = await openNotebook();

      for (const step of steps) {
        await runStep(step);
        expect(listViolations(await readContent())).toEqual([]);
      }
    }),
    50,
  );
});

test('undoing every step restores the starting content', async () => {
  await assertProperty(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { session, runStep, readContent } = await openNotebook();
      const startingContent = await readContent();
      for (const step of steps) await runStep(step);

      while (session.historyState.getState().canUndo) session.undo();

      expect(await readContent()).toEqual(startingContent);
    }),
    50,
  );
});

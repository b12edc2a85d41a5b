import { createHotspot } from '../../../model/prototype/hotspots';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';

async function openLinkedFrames() {
  const { store, session, surface } = await openTestNotebook();
  const target = buildFrame({ notebookId: session.notebookId, order: 1 });
  const hotspot = createHotspot({
    frame: surface,
    bounds: { x: 0, y: 0, w: 50, h: 50 },
    targetFrameId: target.id,
  });
  const stroke = buildStroke(target);
  await session.loadInk(target.id);
  session.commitChange({ upserts: [target, hotspot, stroke] });
  const getExistingTypes = () =>
    [target, hotspot, stroke].filter(({ id }) => session.getRecord(id)).map(({ type }) => type);
  return { store, session, surface, target, hotspot, getExistingTypes };
}

test('deleting a frame deletes its ink and the hotspots that point to it', async () => {
  const { session, target, getExistingTypes } = await openLinkedFrames();

  await session.deleteSurface(target);

  expect(getExistingTypes()).toEqual([]);
});

test('one undo restores a deleted frame with its ink and those hotspots', async () => {
  const { session, target, getExistingTypes } = await openLinkedFrames();
  await session.deleteSurface(target);

  session.undo();

  expect(getExistingTypes()).toEqual(['frame', 'hotspot', 'stroke']);
});

test('reverting a deletion keeps a stroke drawn after it', async () => {
  const { session, surface, target } = await openLinkedFrames();
  const revertDeletion = await session.deleteSurface(target);
  session.commitChange({ upserts: [buildStroke(surface)] });

  revertDeletion();

  expect(session.getItems(surface.id).map(({ type }) => type)).toEqual(['stroke', 'hotspot']);
});

test('a new edit clears redo', async () => {
  const { session, surface } = await openLinkedFrames();
  session.undo();

  session.commitChange({ upserts: [buildStroke(surface)] });

  expect(session.historyState.getState().canRedo).toBe(false);
});

test('a hotspot whose target does not exist is hidden', async () => {
  const { store, session, hotspot } = await openLinkedFrames();

  store.applyChange({ upserts: [{ ...hotspot, targetFrameId: buildFrame().id }] });

  expect(session.getRecords('hotspot')).toEqual([]);
});

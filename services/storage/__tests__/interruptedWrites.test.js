import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { withInterruption } from '../../../test/fakes/withInterruption';
import { withNotebookSession } from '../../notebook/openNotebookSession';

/** Enough ink to trigger compaction when the notebook closes. */
const LARGE_STROKE_COUNT = 300;

async function editNotebook(fileStore, notebookId, editSession) {
  const store = await openTestStore({ fileStore });
  const result = await withNotebookSession(store, notebookId, editSession);
  await store.flush();
  return { result, status: store.status.getState() };
}

/** Returns the number of strokes on each frame. */
async function countStrokes(session) {
  return Promise.all(
    session.getRecords('frame').map(async (frame) => (await session.loadItems(frame.id)).length),
  );
}

async function addStrokes(session, frame, strokeCount, otherRecords = []) {
  await session.loadInk(frame.id);
  session.commitChange({
    upserts: [...otherRecords, ...Array.from({ length: strokeCount }, () => buildStroke(frame))],
  });
}

function addFrameWithStroke(session) {
  const frame = buildFrame({ notebookId: session.notebookId, order: session.getRecords('frame').length });
  return addStrokes(session, frame, 1, [frame]);
}

/** Returns the disk as each write step of `editSession` would leave it, on a notebook of one frame with two strokes. */
async function interruptEveryStep(editSession) {
  const { fileStore, store, session, surface } = await openTestNotebook();
  await addStrokes(session, surface, 2);
  await store.flush();

  const disks = [];
  for (let isComplete = false; !isComplete;) {
    const disk = createMemoryFileStore(new Map(fileStore.files));
    const interrupted = withInterruption(disk, disks.length);
    const editing = editNotebook(interrupted.fileStore, session.notebookId, editSession);
    isComplete = Boolean(await Promise.race([editing, interrupted.interruption]));
    disks.push(disk);
  }
  return { disks, notebookId: session.notebookId };
}

describe.each([
  ['adding a stroke', (session) => addStrokes(session, session.getRecords('frame')[0], 1), [3]],
  ['adding a frame with ink', addFrameWithStroke, [2, 1]],
  ['deleting a frame with ink', (session) => session.deleteSurface(session.getRecords('frame')[0]), []],
  [
    'compaction',
    (session) => addStrokes(session, session.getRecords('frame')[0], LARGE_STROKE_COUNT),
    [2 + LARGE_STROKE_COUNT],
  ],
])('%s, interrupted at every write step', (_, editSession, newCounts) => {
  test('reopens as the old or the new state', async () => {
    const { disks, notebookId } = await interruptEveryStep(editSession);

    const reopenings = await Promise.all(disks.map((disk) => editNotebook(disk, notebookId, countStrokes)));

    expect(new Set(reopenings.map(({ result }) => result.join()))).toEqual(new Set(['2', newCounts.join()]));
  });

  test('reports no damaged file', async () => {
    const { disks, notebookId } = await interruptEveryStep(editSession);

    const reopenings = await Promise.all(disks.map((disk) => editNotebook(disk, notebookId, countStrokes)));

    expect(reopenings.flatMap(({ status }) => status.damagedPaths)).toEqual([]);
  });

  test('still saves later edits', async () => {
    const { disks, notebookId } = await interruptEveryStep(editSession);

    for (const disk of disks) {
      const before = await editNotebook(disk, notebookId, countStrokes);
      await editNotebook(disk, notebookId, addFrameWithStroke);
      expect((await editNotebook(disk, notebookId, countStrokes)).result).toEqual([...before.result, 1]);
    }
  });
});

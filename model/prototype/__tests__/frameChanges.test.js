import { buildFlow } from '../../../test/builders/buildFlow';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { planFrameDuplication, planTargetFrame } from '../frameChanges';

async function openFlow(targetsByName) {
  const { session, surface } = await openTestNotebook();
  const { frames, hotspots } = buildFlow(targetsByName, surface);
  session.commitChange({ upserts: [...frames, ...hotspots, buildStroke(surface)] });
  return { session, frame: frames[0], getNames: () => session.getRecords('frame').map(({ name }) => name) };
}

async function commitPlan(session, { frameId, change }) {
  await session.loadInk(frameId);
  session.commitChange(change);
  return session.getRecord(frameId);
}

test('a duplicate has the strokes and hotspots of its source', async () => {
  const { session, frame } = await openFlow({ Home: ['Detail', 'back'], Detail: [] });
  const listContents = ({ id }) =>
    session.getItems(id).map(({ type, points, bounds, targetFrameId, transition }) => ({
      type,
      points,
      bounds,
      targetFrameId,
      transition,
    }));

  const copy = await commitPlan(session, planFrameDuplication(session, frame));

  expect(listContents(copy)).toHaveLength(3);
  expect(listContents(copy)).toEqual(listContents(frame));
});

test('duplicates follow their source and have distinct names', async () => {
  const { session, frame, getNames } = await openFlow({ Home: [], Detail: [] });

  await commitPlan(session, planFrameDuplication(session, frame));
  await commitPlan(session, planFrameDuplication(session, frame));

  expect(getNames()).toEqual(['Home', 'Home copy 2', 'Home copy', 'Detail']);
});

test('the name of a duplicate fits the limit without splitting an emoji', async () => {
  const { session, frame } = await openFlow({ ['🌱'.repeat(30)]: [] });

  const copy = await commitPlan(session, planFrameDuplication(session, frame));

  expect(copy.name).toBe(`${'🌱'.repeat(27)} copy`);
});

test('a duplicate of the start frame is not a start frame', async () => {
  const { session, frame } = await openFlow({ Home: [] });

  const copy = await commitPlan(session, planFrameDuplication(session, { ...frame, isStart: true }));

  expect(copy.isStart).toBe(false);
});

test('a new target follows the targets that its source already has', async () => {
  const { session, frame, getNames } = await openFlow({ Home: ['Detail'], Detail: [], Settings: [] });

  await commitPlan(session, planTargetFrame(session, frame, { name: 'Search' }));

  expect(getNames()).toEqual(['Home', 'Detail', 'Search', 'Settings']);
});

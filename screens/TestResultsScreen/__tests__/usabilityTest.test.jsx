import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { followLink, renderFlow, tapInPlay } from '../../../test/drivers/renderFlow';
import { LAST_FRAME_DISPLAY_MS } from '../../PlayScreen/components/RecordedRun';

const FLOW = { Home: ['Detail'], Detail: ['Done'], Done: [], Unlinked: [] };
const MISS_POINT = { x: 250, y: 500 };

async function openSetup(goalName = 'Done') {
  const notebook = await renderFlow(FLOW);
  await pressButton('More');
  await pressButton('Run a test');
  fireEvent.changeText(screen.getByLabelText('Task'), ' Water the plant ');
  await pressButton(/Goal frame/);
  await pressButton(goalName);
  return { ...notebook, getRuns: () => notebook.session.getRecords('usabilityTestRun') };
}

async function startRun() {
  const notebook = await openSetup();
  await pressButton('Start test');
  await pressButton('Start');
  return notebook;
}

/** Records an abandoned run with two misses on Home, and opens the results. */
async function openResults() {
  const notebook = await startRun();
  await tapInPlay(MISS_POINT);
  await tapInPlay(MISS_POINT);
  fireEvent(screen.getByRole('button', { name: 'End this run' }), 'longPress');
  await pressButton('See results');
  return notebook;
}

test('ordinary Play records nothing', async () => {
  const { session } = await renderFlow(FLOW);
  await pressButton('Play');

  await tapInPlay(MISS_POINT);
  await followLink('Detail');

  expect(session.getRecords('usabilityTestRun')).toEqual([]);
});

test('the setup warns of a goal that no links lead to', async () => {
  await openSetup('Unlinked');

  expect(screen.getByText('No links lead from Home to Unlinked yet.')).toBeOnTheScreen();
});

test('closing the setup asks before discarding a typed task', async () => {
  await openSetup();

  await pressButton('Close');

  expect(screen.getByText('Discard this task?')).toBeOnTheScreen();
});

test('a run starts on the chosen starting frame', async () => {
  await openSetup();
  await pressButton(/Starting frame/);
  await pressButton('Detail');

  await pressButton('Start test');
  await pressButton('Start');

  expect(screen.getByLabelText('Playing Detail')).toBeOnTheScreen();
});

test('a run in progress has saved its path, times and taps, including a back swipe', async () => {
  const {
    adapters,
    getRuns,
    framesByName: { Home, Detail },
  } = await startRun();

  adapters.clock.advanceBy(1000);
  await tapInPlay(MISS_POINT);
  adapters.clock.advanceBy(2000);
  await followLink('Detail');
  adapters.clock.advanceBy(500);
  act(() => fireGestureHandler(getByGestureTestId('play-back-swipe'), [{ translationX: 200 }]));
  await advanceTime(20);

  expect(getRuns()).toMatchObject([
    {
      task: { text: 'Water the plant' },
      path: [
        { frameId: Home.id, elapsedMs: 0 },
        { frameId: Detail.id, elapsedMs: 3000 },
        { frameId: Home.id, elapsedMs: 3500 },
      ],
      taps: [
        { frameId: Home.id, isHit: false, elapsedMs: 1000 },
        { frameId: Home.id, isHit: true, elapsedMs: 3000 },
      ],
    },
  ]);
});

test('reaching the goal ends the run, and later taps are not recorded', async () => {
  const { getRuns } = await startRun();
  await followLink('Detail');
  await followLink('Done');

  await tapInPlay(MISS_POINT);
  await advanceTime(LAST_FRAME_DISPLAY_MS);

  expect(screen.getByText('Task complete')).toBeOnTheScreen();
  expect(getRuns()[0].taps).toHaveLength(2);
});

test('recording a run adds no undo step', async () => {
  const { session } = await openResults();

  expect(session.historyState.getState().canUndo).toBe(false);
});

test('a deleted run comes back with Undo', async () => {
  await openResults();
  await pressButton('Delete run 1');
  expect(screen.getByText('No runs yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByLabelText('0 of 1 reached the goal')).toBeOnTheScreen();
});

test('the results of a deleted frame stay, without the actions that need it', async () => {
  const { session, framesByName } = await openResults();
  expect(screen.getByText('Add a link here')).toBeOnTheScreen();

  await act(() => session.deleteSurface(framesByName.Home));

  expect(screen.getByLabelText('1 run stopped on Home (deleted)')).toBeOnTheScreen();
  expect(screen.queryByText('Add a link here')).toBeNull();
  expect(screen.getByRole('button', { name: 'Run again' })).toBeDisabled();
});

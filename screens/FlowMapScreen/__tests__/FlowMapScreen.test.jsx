import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { renderFlow } from '../../../test/drivers/renderFlow';
import { isolateWorklet } from '../../../test/worklets';

async function openFlowMap(targetsByName) {
  const notebook = await renderFlow(targetsByName);
  await pressButton('Flow map');
  fireEvent(await screen.findByTestId('flow-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await advanceTime(20);
  return notebook;
}

function buildChain(frameCount) {
  const names = Array.from({ length: frameCount }, (_, index) => `Step ${index + 1}`);
  return Object.fromEntries(names.map((name, index) => [name, [names[index + 1] ?? 'back']]));
}

test('a flow without problems says so', async () => {
  await openFlowMap({ Home: ['Detail'], Detail: ['back'] });

  expect(screen.getByText('Everything connects')).toBeOnTheScreen();
});

test('a check with several frames lists them, and a tap opens one', async () => {
  const { editor } = await openFlowMap({ Home: ['Add', 'Done'], Add: [], Done: [] });

  await pressButton(/Add and Done have no way out/);
  await pressButton('Done has no way out');

  expect(editor.getSurface().name).toBe('Done');
});

test('marking every dead end as an ending clears the check', async () => {
  await openFlowMap({ Home: ['Add', 'Done'], Add: [], Done: [] });
  await pressButton(/have no way out/);

  await pressButton('Mark Add as an ending');
  await pressButton('Mark Done as an ending');

  expect(screen.getByText('Everything connects')).toBeOnTheScreen();
});

test('panning a map of 200 frames mounts the frames in view in place of the others', async () => {
  await openFlowMap(buildChain(200));
  expect(screen.queryByLabelText('Edit Step 200')).toBeNull();

  act(() =>
    isolateWorklet(getByGestureTestId('flow-map-pan').handlers.onChange)({ changeX: 0, changeY: -1e6 }),
  );
  await advanceTime(50);

  expect(screen.getByLabelText('Edit Step 200')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Edit Step 2')).toBeNull();
});

test('a link that a check opened is not selected again when its frame reopens', async () => {
  const { editor, session, hotspots } = await openFlowMap({ Home: ['Add', 'Done'], Add: [], Done: [] });
  act(() => session.updateRecord(hotspots[1].id, { bounds: hotspots[0].bounds }));
  await pressButton(/Links overlap on Home/);
  expect(editor.getSelectedItems()).toMatchObject([{ id: hotspots[0].id }]);

  await pressButton('Add');
  await pressButton('Home, start frame');

  expect(editor.getSelectedItems()).toEqual([]);
});

test('a slow pan that starts on a frame does not open its menu', async () => {
  await openFlowMap({ Home: ['Add'], Add: ['Home'] });
  act(() => isolateWorklet(getByGestureTestId('flow-map-pan').handlers.onStart)());
  await advanceTime(50);

  fireEvent(screen.getByLabelText('Edit Add'), 'longPress');
  await advanceTime(50);

  expect(screen.queryByText('Play from here')).toBeNull();
});

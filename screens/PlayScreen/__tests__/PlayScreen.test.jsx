import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../../../test/renderApp';
import { renderLinkedFrames } from '../../../test/renderLinkedFrames';

async function startPlaying() {
  await renderLinkedFrames();
  await pressButton('Play');
}

afterEach(() => jest.restoreAllMocks());

test('a missed tap flashes the hotspots for 1.5 s', async () => {
  await startPlaying();

  act(() => fireGestureHandler(getByGestureTestId('play-tap'), [{ x: 200, y: 500 }]));

  await advanceTime(1499);
  expect(screen.queryAllByTestId('hotspot-flash')).toHaveLength(1);
  await advanceTime(1);
  expect(screen.queryAllByTestId('hotspot-flash')).toHaveLength(0);
});

test('Android’s back button returns to the previous frame', async () => {
  await renderLinkedFrames();
  const backListeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove() {} };
  });
  await pressButton('Play');
  fireEvent(screen.getByRole('link', { name: 'Go to Frame 2' }), 'accessibilityAction');
  expect(await screen.findByLabelText('Playing Frame 2')).toBeOnTheScreen();

  act(() => backListeners.at(-1)());

  expect(await screen.findByLabelText('Playing Frame 1')).toBeOnTheScreen();
});

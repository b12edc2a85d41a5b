import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderPng } from '../../../services/rendering/skiaCanvas';
import { buildItem } from '../../../test/builders/itemBuilders';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { followLink, renderFlow } from '../../../test/drivers/renderFlow';
import { renderLinkedFrames } from '../../../test/drivers/renderLinkedFrames';
import { rasterizeDrawing } from '../../../test/pixels';
import { FrameStage } from '../components/FrameStage';

jest.mock('expo-keep-awake');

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

test('an image appears when sync delivers its file', async () => {
  const { editor, session, services, adapters } = await renderLinkedFrames();
  const image = buildItem('imageItem', editor.getSurface(), { bounds: { x: 0, y: 0, w: 100, h: 100 } });
  const bytes = await renderPng(image.bounds, 1, (canvas) => canvas.drawColor(Skia.Color('#FF0000')));
  const stagingPath = services.media.createStagingPath('png');
  await adapters.fileStore.write(stagingPath, bytes);
  await act(async () => session.commitChange({ upserts: [image] }));
  await pressButton('Play');
  await advanceTime(500);

  await act(() => services.media.commitFile(stagingPath, image.imageUri));
  await advanceTime(500);

  const { picture } = screen.UNSAFE_getByType(FrameStage).props.incoming;
  expect(rasterizeDrawing((canvas) => canvas.drawPicture(picture)).getPixel(50, 50)).toEqual([
    255, 0, 0, 255,
  ]);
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

test('a screen reader finds the text on the playing frame', async () => {
  const { editor, session } = await renderLinkedFrames();
  await pressButton('Play');

  await act(async () =>
    session.commitChange({ upserts: [buildItem('textBox', editor.getSurface(), { text: 'Sign in' })] }),
  );

  expect(screen.getByRole('img', { name: /Sign in$/ })).toBeOnTheScreen();
});

test('the screen is kept awake in Play and not in the editor', async () => {
  useKeepAwake.mockClear();
  await renderLinkedFrames();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButton('Play');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a Back link on the first frame says that no frame came before', async () => {
  await renderFlow({ Home: ['back'] });
  await pressButton('Play');

  await followLink('the previous frame');

  expect(screen.getByText('No frame came before this one.')).toBeOnTheScreen();
});

test('deleting the playing frame, as sync may, shows the frame before it', async () => {
  const { session, framesByName } = await renderFlow({ Home: ['Detail'], Detail: [] });
  await pressButton('Play');
  await followLink('Detail');

  await act(() => session.deleteSurface(framesByName.Detail));

  expect(screen.getByLabelText('Playing Home')).toBeOnTheScreen();
});

test('the close button moves off a hotspot in its corner', async () => {
  const { session, hotspots } = await renderFlow({ Home: ['Detail'], Detail: [] });
  await pressButton('Play');
  const getControlsLeft = () => StyleSheet.flatten(screen.getByTestId('play-controls').props.style).left;
  const cornerLeft = getControlsLeft();

  await act(async () => session.updateRecord(hotspots[0].id, { bounds: { x: 320, y: 20, w: 50, h: 50 } }));

  expect(getControlsLeft()).toBeLessThan(cornerLeft - 44);
});

import { act } from '@testing-library/react-native';

import { decodePoints } from '../../model/ink/pointCodec';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime } from '../../test/drivers/renderApp';
import { isolateWorklet } from '../../test/worklets';

const STYLUS = { id: 5, pointerType: 'stylus' };
const PALM = { id: 1 };
const SECOND_FINGER = { id: 2 };
const INITIAL_VIEWPORT = { x: 0, y: 0, scale: 1 };

async function writeWithRestingPalm() {
  const notebook = await renderNewNotebook('canvas');
  const { sendTouch } = notebook;
  sendTouch('down', [300, 500], PALM);
  sendTouch('move', [304, 503], PALM);
  sendTouch('down', [50, 100], STYLUS);
  sendTouch('move', [340, 540], PALM);
  sendTouch('move', [100, 100], STYLUS);
  sendTouch('down', [280, 520], SECOND_FINGER);
  sendTouch('up', [340, 540], PALM);
  sendTouch('up', [150, 100], STYLUS);
  sendTouch('move', [200, 600], SECOND_FINGER);
  sendTouch('up', [200, 600], SECOND_FINGER);
  await advanceTime(20);
  return notebook;
}

async function renderAfterStylusUse() {
  const notebook = await renderNewNotebook('canvas');
  await notebook.dragPointer([[10, 10]], STYLUS);
  await advanceTime(1000);
  return notebook;
}

test('interleaved pen and palm events give one clean stroke', async () => {
  const { getItems } = await writeWithRestingPalm();

  const positions = getItems('stroke').map((stroke) =>
    decodePoints(stroke.points).map(([x, y]) => `${x},${y}`),
  );
  expect(positions).toEqual([['50,100', '100,100', '150,100']]);
});

test('a resting palm does not move the page', async () => {
  const { editor } = await writeWithRestingPalm();

  expect(editor.view.getViewport()).toEqual(INITIAL_VIEWPORT);
});

test('a palm that slid the page just before the pen landed is undone', async () => {
  const { editor, sendTouch } = await renderAfterStylusUse();

  sendTouch('down', [300, 500], PALM);
  sendTouch('move', [330, 530], PALM);
  sendTouch('down', [50, 100], STYLUS);

  expect(editor.view.getViewport()).toEqual(INITIAL_VIEWPORT);
});

test('after the first stylus contact, a finger pans instead of drawing', async () => {
  const { editor, dragPointer, getItems } = await renderAfterStylusUse();

  await dragPointer([
    [100, 100],
    [160, 140],
  ]);

  expect(editor.view.getViewport()).toEqual({ x: 60, y: 40, scale: 1 });
  expect(getItems('stroke')).toHaveLength(1);
});

test('a later stylus contact leaves "Draw with finger" as the user set it', async () => {
  const { services, dragPointer } = await renderAfterStylusUse();
  act(() => services.settings.setState({ drawWithFinger: true }));

  await dragPointer([[20, 20]], STYLUS);

  expect(services.settings.getState().drawWithFinger).toBe(true);
});

test('a second finger cancels a finger stroke and zooms', async () => {
  const { editor, sendTouch, getItems } = await renderNewNotebook('canvas');

  sendTouch('down', [80, 100]);
  sendTouch('move', [100, 100]);
  sendTouch('down', [200, 100], SECOND_FINGER);
  sendTouch('move', [300, 100], SECOND_FINGER);
  sendTouch('up', [100, 100]);
  sendTouch('up', [200, 100], SECOND_FINGER);

  expect(getItems('stroke')).toEqual([]);
  expect(editor.view.getViewport().scale).toBe(2);
});

test.each([
  ['has been drawing keeps its stroke', [200, 100], 1],
  ['has been resting leaves no dot', [82, 100], 0],
])('a finger that %s when a second one lands', async (_, position, expectedCount) => {
  const { sendTouch, getItems } = await renderNewNotebook('canvas');
  sendTouch('down', [80, 100]);
  await advanceTime(1000);
  sendTouch('move', position);

  sendTouch('down', [380, 600], SECOND_FINGER);

  expect(getItems('stroke')).toHaveLength(expectedCount);
});

test('a stylus stroke that the system cancels is kept', async () => {
  const { sendTouch, getItems } = await renderNewNotebook('canvas');

  sendTouch('down', [50, 100], STYLUS);
  sendTouch('move', [150, 100], STYLUS);
  sendTouch('cancel', [150, 100], STYLUS);

  expect(getItems('stroke')).toHaveLength(1);
});

test('a stylus stroke continues when the system cancels a resting palm', async () => {
  const { sendTouch, getItems } = await renderNewNotebook('canvas');

  sendTouch('down', [300, 500], PALM);
  sendTouch('down', [50, 100], STYLUS);
  sendTouch('cancel', [300, 500], PALM);
  sendTouch('up', [150, 100], STYLUS);

  expect(getItems('stroke').map((stroke) => decodePoints(stroke.points).at(-1)[0])).toEqual([150]);
});

test('a stylus stroke is kept when the gesture ends without reporting the lift', async () => {
  const { editor, sendTouch, getItems } = await renderNewNotebook('canvas');
  sendTouch('down', [50, 100], STYLUS);

  act(() => isolateWorklet(editor.input.gesture.handlers.onFinalize)({ velocityX: 0, velocityY: 0 }));

  expect(getItems('stroke')).toHaveLength(1);
});

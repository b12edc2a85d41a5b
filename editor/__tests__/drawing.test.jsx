import { screen } from '@testing-library/react-native';

import { decodePoints } from '../../model/ink/pointCodec';
import { attachEditor, renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, pressButton, renderApp } from '../../test/drivers/renderApp';

const LINE = [
  [50, 100],
  [100, 100],
  [150, 100],
];

test('a drag saves one stroke', async () => {
  const { dragPointer, getItems } = await renderNewNotebook('canvas');

  await dragPointer(LINE);

  expect(getItems('stroke').map((stroke) => decodePoints(stroke.points).map(([x, y]) => [x, y]))).toEqual([
    LINE,
  ]);
});

test('a tap saves a dot', async () => {
  const { dragPointer, getItems } = await renderNewNotebook('canvas');

  await dragPointer([[50, 50]]);

  expect(decodePoints(getItems('stroke')[0].points)).toHaveLength(1);
});

test('a pointer move causes no React render', async () => {
  const { sendTouch, onRender } = await renderNewNotebook('design');
  sendTouch('down', [10, 10]);
  await advanceTime(1000);
  onRender.mockClear();

  LINE.forEach((position) => sendTouch('move', position));
  await advanceTime(100);

  expect(onRender).not.toHaveBeenCalled();
});

test('live ink shows during the stroke and is gone once it is saved', async () => {
  const { editor, sendTouch } = await renderNewNotebook('canvas');

  sendTouch('down', [10, 10]);
  expect(editor.input.livePath.get().isEmpty()).toBe(false);

  sendTouch('up', [90, 90]);
  await advanceTime(50);
  expect(editor.input.livePath.get().isEmpty()).toBe(true);
});

test('one eraser gesture across two strokes is one undo step', async () => {
  const { dragPointer, getItems } = await renderNewNotebook('canvas');
  await dragPointer(LINE);
  await dragPointer([
    [50, 200],
    [150, 200],
  ]);
  await pressButton('Eraser');

  await dragPointer([
    [100, 20],
    [100, 300],
  ]);
  expect(getItems('stroke')).toHaveLength(0);

  await pressButton('Undo');
  expect(getItems('stroke')).toHaveLength(2);
});

test('the pen keeps its colour and width after a restart', async () => {
  const { adapters } = await renderNewNotebook('canvas');
  await pressButton('Pen');
  await pressButton('Red', 'radio');
  await pressButton('Thick', 'radio');
  screen.unmount();

  await renderApp({ adapters: { ...adapters } });
  await pressButton(/^Untitled canvas/);
  const { dragPointer, getItems } = await attachEditor();
  await dragPointer(LINE);

  expect(getItems('stroke')).toMatchObject([{ color: 'red', width: 6 }]);
});

test('leaving the notebook in the middle of a stroke saves it', async () => {
  const { sendTouch } = await renderNewNotebook('canvas');
  sendTouch('down', [10, 10]);
  sendTouch('move', [90, 90]);

  await pressButton('Back');
  await pressButton(/^Untitled canvas/);

  expect((await attachEditor()).getItems('stroke')).toHaveLength(1);
});

test('a failed write shows a banner until a retry succeeds', async () => {
  const { adapters, dragPointer } = await renderNewNotebook('canvas');
  jest.spyOn(adapters.fileStore, 'append').mockRejectedValueOnce(new Error('ENOSPC'));

  await dragPointer(LINE);
  expect(screen.getByText('Can’t save right now')).toBeOnTheScreen();

  await advanceTime(3000);
  expect(screen.queryByText('Can’t save right now')).toBeNull();
});

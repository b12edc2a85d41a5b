import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PHOTO_SIZE, renderPagePhoto } from '../../../test/builders/renderPagePhoto';
import { renderNewNotebook, restartInNotebook } from '../../../test/drivers/editorDriver';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { buildSourceImage } from '../../../test/fakes/imageAdapters';
import { isolateWorklet } from '../../../test/worklets';

const PHOTO = buildSourceImage(renderPagePhoto(), PHOTO_SIZE);

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function openScanner({ kind = 'canvas', isCameraGranted = true } = {}) {
  const app = await renderNewNotebook(kind);
  app.adapters.camera.requestPermission.mockResolvedValue(isCameraGranted);
  app.adapters.camera.takePicture.mockResolvedValue(PHOTO);
  app.adapters.textRecognizer.recognizeText.mockResolvedValue({ text: 'Entrophy', words: [] });
  await pressButtons('Insert', kind === 'design' ? 'Paper sketch' : 'Scan');
  return app;
}

function scanOnePage() {
  return pressButtons('Take picture', 'Done', 'Save 1 page');
}

/** Runs the handle's real worklets in an isolated runtime, with one view point per photo pixel. */
async function dragCorner(label, [absoluteX, absoluteY]) {
  const layout = { width: PHOTO_SIZE.w + 56, height: PHOTO_SIZE.h + 56 };
  fireEvent(screen.getByTestId('corner-editor'), 'layout', { nativeEvent: { layout } });
  await advanceTime(20);
  const { onBegin, onUpdate, onFinalize } = getByGestureTestId(label).handlers;
  act(() => {
    isolateWorklet(onBegin)({ absoluteX: 0, absoluteY: 0 });
    isolateWorklet(onUpdate)({ absoluteX, absoluteY });
    isolateWorklet(onFinalize)();
  });
}

function isLandscape({ bounds }) {
  return bounds.w > bounds.h;
}

test('scans several pages in a row and lays them side by side', async () => {
  const { getItems } = await openScanner();

  await pressButtons('Take picture', 'Next page', 'Take picture', 'Done', 'Save 2 pages');

  const [first, second] = getItems('scan');
  expect([first.status, second.status]).toEqual(['done', 'done']);
  expect(second.bounds.x).toBeGreaterThan(first.bounds.x + first.bounds.w);
});

test('dragging the corners changes the crop', async () => {
  const { getItems } = await openScanner();
  await pressButton('Take picture');

  await dragCorner('Bottom left corner', [25, -190]);
  await dragCorner('Bottom right corner', [-15, -200]);
  await pressButtons('Done', 'Save 1 page');

  expect(getItems('scan').map(isLandscape)).toEqual([true]);
});

test('Rotate turns only the page under review', async () => {
  const { adapters, getItems } = await openScanner();
  adapters.imagePicker.pickImages.mockResolvedValue([PHOTO, PHOTO]);

  await pressButtons('Photos', 'Show page 2', 'Rotate', 'Save 2 pages');

  expect(getItems('scan').map(isLandscape)).toEqual([false, true]);
});

test('Retake replaces a page at its position', async () => {
  const { adapters, getItems } = await openScanner();
  adapters.imagePicker.pickImages.mockResolvedValue([PHOTO, PHOTO]);
  await pressButtons('Photos', 'Show page 2', 'Rotate', 'Show page 1', 'Rotate');

  await pressButtons('Retake', 'Take picture', 'Done', 'Save 2 pages');

  expect(getItems('scan').map(isLandscape)).toEqual([false, true]);
});

test('discarding a scan asks first and leaves no file', async () => {
  const { adapters } = await openScanner();

  await pressButtons('Take picture', 'Done', 'Close scanner', 'Discard');

  expect([...adapters.fileStore.files.keys()].filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

test('each paper sketch fills a frame of its own', async () => {
  const { session } = await openScanner({ kind: 'design' });

  await pressButtons('Take picture', 'Next screen', 'Take picture', 'Done', 'Save 2 screens');

  const sketch = { type: 'imageItem', bounds: { x: 0, y: 0, w: 390, h: 844 } };
  expect(session.getRecords('frame').map(({ id }) => session.getNonInkItems(id))).toMatchObject([
    [sketch],
    [sketch],
  ]);
});

test('a denied camera explains itself and opens the system settings', async () => {
  const { adapters } = await openScanner({ isCameraGranted: false });

  await pressButton('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(adapters.linking.openSystemSettings).toHaveBeenCalled();
});

test('Retry finishes a scan whose recognition failed', async () => {
  const { adapters, getItems } = await openScanner();
  adapters.textRecognizer.recognizeText.mockRejectedValueOnce(new Error('RECOGNITION_FAILED'));
  await scanOnePage();

  await pressButtons('Couldn’t read text', 'Retry');

  expect(getItems('scan')).toMatchObject([{ status: 'done', recognizedText: 'Entrophy' }]);
});

test('closing the sheet during a correction asks before the typed text is lost', async () => {
  const { getItems } = await openScanner();
  await scanOnePage();
  await pressButtons('Show text', 'Correct');
  fireEvent.changeText(screen.getByLabelText('Text of this scan'), 'Entropy');

  await pressButtons('Close', 'Keep editing', 'Save');

  expect(getItems('scan')[0].recognizedText).toBe('Entropy');
});

test('the torch stays on from page to page', async () => {
  await openScanner();
  await pressButton('Torch', 'switch');

  await pressButtons('Take picture', 'Next page');

  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
});

test('the camera starts when the user returns after allowing it in the system settings', async () => {
  await openScanner({ isCameraGranted: false });
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  await act(async () => handleAppStateChange('active'));

  expect(screen.getByRole('button', { name: 'Take picture' })).toBeEnabled();
});

test('a page that cannot be written shows an error and can be accepted again', async () => {
  const { adapters, getItems } = await openScanner();
  await pressButton('Take picture');
  jest.spyOn(adapters.fileStore, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Done');
  expect(screen.getByText('Couldn’t add the image')).toBeOnTheScreen();
  await pressButtons('OK', 'Done', 'Save 1 page');

  expect(getItems('scan')).toHaveLength(1);
});

test('accepted pages can be saved after a restart', async () => {
  const { adapters } = await openScanner();
  await pressButtons('Take picture', 'Next page', 'Take picture', 'Done');

  const { getItems } = await restartInNotebook(adapters, /^Untitled canvas/);
  await pressButtons('Review 2 unsaved scans', 'Save 2 pages');

  expect(getItems('scan')).toHaveLength(2);
  expect(await adapters.fileStore.list('scans')).toEqual([]);
});

test('a photo whose corners were not accepted can be saved after a restart', async () => {
  const { adapters } = await openScanner();
  await pressButton('Take picture');

  const { getItems } = await restartInNotebook(adapters, /^Untitled canvas/);
  await pressButtons('Review 1 unsaved scan', 'Done', 'Save 1 page');

  expect(getItems('scan')).toHaveLength(1);
});

test('a photo that was given up with Retake is not offered after a restart', async () => {
  const { adapters } = await openScanner();
  await pressButtons('Take picture', 'Retake');

  await restartInNotebook(adapters, /^Untitled canvas/);

  expect(screen.queryByRole('button', { name: /unsaved scan/ })).toBeNull();
});

test('Save can be repeated after one of its files failed', async () => {
  const { adapters, getItems } = await openScanner();
  await pressButtons('Take picture', 'Next page', 'Take picture', 'Done');
  jest.spyOn(adapters.fileStore, 'rename').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButtons('Save 2 pages', 'OK', 'Save 2 pages');

  expect(getItems('scan')).toHaveLength(2);
});

test('a sketch that is saved after a restart fills the frame that it was scanned for', async () => {
  const { adapters } = await renderNewNotebook('design');
  await pressButtons('Add frame', /^Tablet/, 'Insert', 'Paper sketch');
  adapters.imagePicker.pickImages.mockResolvedValue([PHOTO]);
  await pressButtons(/photos/i, 'Done');

  const { session } = await restartInNotebook(adapters, /^Untitled design/);
  await pressButtons('Review 1 unsaved scan', 'Save 1 screen');

  expect(session.getRecords('imageItem')).toMatchObject([{ parentId: session.getRecords('frame')[1].id }]);
});

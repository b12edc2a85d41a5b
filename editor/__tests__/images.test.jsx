import { screen } from '@testing-library/react-native';

import { PROGRESS_DELAY_MS } from '../../components/runWithProgress';
import { PHOTO_SIZE, renderPagePhoto } from '../../test/builders/renderPagePhoto';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, pressButton } from '../../test/drivers/renderApp';
import { buildSourceImage } from '../../test/fakes/imageAdapters';

const PHOTO = buildSourceImage(renderPagePhoto(), PHOTO_SIZE);

async function pickImages({ adapters }, sources) {
  adapters.imagePicker.pickImages.mockResolvedValue(sources);
  await pressButton('Insert');
  await pressButton('Photo library');
}

test('adds several photos as one undo step', async () => {
  const app = await renderNewNotebook('canvas');
  await pickImages(app, [PHOTO, PHOTO]);
  expect(app.getItems('imageItem')).toHaveLength(2);

  await pressButton('Undo');

  expect(app.getItems('imageItem')).toEqual([]);
});

test('stores a format with transparency as PNG and any other as JPEG', async () => {
  const app = await renderNewNotebook('canvas');

  await pickImages(
    app,
    ['image/webp', 'image/heic'].map((mimeType) => ({ ...PHOTO, mimeType })),
  );

  expect(app.getItems('imageItem').map(({ imageUri }) => imageUri.slice(-4))).toEqual(['.png', '.jpg']);
});

test('Fill frame covers the frame without distortion', async () => {
  const app = await renderNewNotebook('design');
  await pickImages(app, [PHOTO]);

  await pressButton('Fill frame');

  expect(app.getItems('imageItem')[0].bounds).toEqual({ x: -121.5, y: 0, w: 633, h: 844 });
});

test('Fit in frame shows all of an image that filled the frame', async () => {
  const app = await renderNewNotebook('design');
  await pickImages(app, [PHOTO]);
  await pressButton('Fill frame');

  await pressButton('Fit in frame');

  expect(app.getItems('imageItem')[0].bounds).toEqual({ x: 0, y: 162, w: 390, h: 520 });
});

test('refuses a selection with an image over 50 megapixels before decoding any of it', async () => {
  const app = await renderNewNotebook('canvas');

  await pickImages(app, [PHOTO, { ...PHOTO, width: 12000, height: 9000 }]);

  expect(screen.getByText(/It has 108 megapixels, and the limit is 50/)).toBeOnTheScreen();
  expect(app.adapters.imageManipulator.normalizeImage).not.toHaveBeenCalled();
});

test('names the cause when an image is damaged, and adds nothing', async () => {
  const app = await renderNewNotebook('canvas');

  await pickImages(app, [PHOTO, { uri: 'file:///damaged.jpg', width: -1, height: -1 }]);

  expect(screen.getByText('Can’t open this image')).toBeOnTheScreen();
  expect(app.getItems('imageItem')).toEqual([]);
});

test('cancelling an import adds nothing', async () => {
  const app = await renderNewNotebook('canvas');
  let finishConversion;
  app.adapters.imageManipulator.normalizeImage.mockReturnValue(
    new Promise((resolve) => (finishConversion = resolve)),
  );
  await pickImages(app, [PHOTO]);
  await advanceTime(PROGRESS_DELAY_MS);

  await pressButton('Stop');
  finishConversion({ bytes: renderPagePhoto(), size: PHOTO_SIZE });
  await advanceTime();

  expect(app.getItems('imageItem')).toEqual([]);
});

test('adds a photo from the camera', async () => {
  const { adapters, getItems } = await renderNewNotebook('design');
  adapters.imagePicker.takePhoto.mockResolvedValue([PHOTO]);

  await pressButton('Insert');
  await pressButton('Take photo');

  expect(await adapters.fileStore.readBytes(getItems('imageItem')[0].imageUri)).toEqual(renderPagePhoto());
});

test('offers the system settings when the camera is denied', async () => {
  const { adapters } = await renderNewNotebook('design');
  adapters.camera.requestPermission.mockResolvedValue(false);

  await pressButton('Insert');
  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(adapters.linking.openSystemSettings).toHaveBeenCalled();
});

import { expect, test } from './support/fixtures';
import {
  pickPhotos,
  PRINTED_HEADING,
  PRINTED_PARAGRAPHS,
  renderSkewedPagePhoto,
  setCameraPicture,
  takePicture,
} from './support/pagePhotos';

/** An APP1 segment with one tag: Orientation = 6, a quarter turn clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Turns the network off. The recognizer's files come from disk, as a phone has them in the app. */
async function enableAirplaneMode(context, baseURL) {
  await context.route(`${baseURL}/tesseract/*`, (route) =>
    route.fulfill({ path: `dev/public${new URL(route.request().url()).pathname}` }),
  );
  await context.setOffline(true);
}

async function waitForRecognizedScan(app) {
  await expect.poll(() => app.readRecords('scan'), { timeout: 60_000 }).toMatchObject([{ status: 'done' }]);
  const [scan] = await app.readRecords('scan');
  return { ...scan, recognizedText: scan.recognizedText.replace(/\s+/g, ' ') };
}

/** Returns a 4000 × 3000 JPEG whose left half is white and whose EXIF orientation turns that half to the top. */
async function renderRotatedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    Object.assign(context, { fillStyle: 'white' }).fillRect(0, 0, 2000, 3000);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

function inspectStoredImage(page, imageUri) {
  return page.evaluate(async (path) => {
    const bitmap = await createImageBitmap(
      new Blob([await window.nibfolioDev.adapters.fileStore.readBytes(path)]),
    );
    const context = new OffscreenCanvas(2, 2).getContext('2d', { willReadFrequently: true });
    context.drawImage(bitmap, 0, 0, 2, 2);
    const { data } = context.getImageData(0, 0, 2, 2);
    const quadrants = [0, 4, 8, 12].map((offset) => (data[offset] > 128 ? 'white' : 'black'));
    return { width: bitmap.width, height: bitmap.height, quadrants };
  }, imageUri);
}

test('acceptance 6: offline, a skewed printed page is scanned and its text stored', async ({
  app,
  page,
  browser,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await setCameraPicture(page, await renderSkewedPagePhoto(browser));
  await app.createNotebook('canvas');
  await enableAirplaneMode(context, baseURL);
  await app.tapButton('Insert');
  await app.tapButton('Scan');
  await takePicture(app);

  await test.step('a corner follows the finger under a loupe', async () => {
    const handle = app.getButton('Bottom right corner');
    const start = await app.getPointIn(handle);
    await app.dragFinger([start, { x: start.x - 50, y: start.y - 60 }], {
      beforeLift: () => expect(page.getByTestId('loupe')).toHaveCSS('opacity', '1'),
    });
    await expect.poll(async () => (await app.getPointIn(handle)).x).toBeCloseTo(start.x - 50, 0);
  });

  await test.step('the detected corners give an A4 page and its text', async () => {
    await app.tapButton('Find edges');
    await app.tapButton('Done');
    await app.tapButton('Save 1 page');
    const { recognizedText, bounds } = await waitForRecognizedScan(app);
    expect(recognizedText).toBe([PRINTED_HEADING, ...PRINTED_PARAGRAPHS].join(' '));
    expect(bounds.w / bounds.h).toBeCloseTo(210 / 297, 1);
  });

  await test.step('the text can be read, corrected and copied', async () => {
    await app.tapButton('Scanned text');
    await expect(page.getByText(PRINTED_HEADING)).toBeVisible();
    await app.tapButton('Correct');
    await page.getByRole('textbox', { name: 'Text of this scan' }).fill('ΔS ≥ 0');
    await app.tapButton('Save');
    await app.tapButton('Copy text');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('ΔS ≥ 0');
  });
});

test('with the camera denied, a photo is scanned and a restart resumes its recognition', async ({
  app,
  browser,
}) => {
  const photo = await renderSkewedPagePhoto(browser);
  await app.runDevCommand('Stall text recognition');
  await app.createNotebook('study');
  await app.tapButton('Page', 'tab');
  await app.tapButton('Insert');
  await app.tapButton('Scan');
  await expect(app.getButton('Open Settings')).toBeVisible();

  await pickPhotos(app, 'Photos', [photo]);
  await app.tapButton('Done');
  await app.tapButton('Save 1 page');
  await expect(app.getButton('Reading text…')).toBeVisible();
  await app.restartApp();

  expect((await waitForRecognizedScan(app)).recognizedText).toContain(PRINTED_PARAGRAPHS[0]);
});

test('a large photo is stored upright and scaled down, and fills a frame', async ({ app, page }) => {
  const photo = await renderRotatedPhoto(page);
  await app.createNotebook('design');
  await app.tapButton('Insert');

  await pickPhotos(app, 'Photo library', [photo]);
  await app.tapButton('Fill frame');

  await expect.poll(() => app.readRecords('imageItem')).toMatchObject([{ bounds: { y: 0, h: 844 } }]);
  const [{ imageUri }] = await app.readRecords('imageItem');
  expect(await inspectStoredImage(page, imageUri)).toEqual({
    width: 1536,
    height: 2048,
    quadrants: ['white', 'white', 'black', 'black'],
  });
});

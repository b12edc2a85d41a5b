import { test } from '../support/fixtures';
import { pickPhotos, renderSkewedPagePhoto, setCameraPicture, takePicture } from '../support/pagePhotos';

test('scanner', async ({ app, page, browser, saveScreenshot }) => {
  test.slow();
  await setCameraPicture(page, await renderSkewedPagePhoto(browser));
  await app.runDevCommand('Fail text recognition');
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await app.tapButton('Scan');
  await takePicture(app);
  const corner = await app.getPointIn(app.getButton('Top right corner'));
  await app.dragFinger([corner, { x: corner.x + 2, y: corner.y }], {
    beforeLift: () => saveScreenshot('scan-corners'),
  });

  await app.tapButton('Next page');
  await app.getButton('Take picture').waitFor();
  await saveScreenshot('scan-camera');

  await takePicture(app);
  await app.tapButton('Done');
  await app.tapButton('Whiten', 'switch');
  await page.getByRole('switch', { name: 'Whiten', checked: true }).waitFor();
  await saveScreenshot('scan-review');

  await app.tapButton('Save 2 pages');
  await app.tapButton('Show text');
  await saveScreenshot('scan-failed');

  await app.runDevCommand('Restore text recognition');
  await app.tapButton('Retry');
  await app.getButton('Copy text').waitFor({ timeout: 60_000 });
  await saveScreenshot('scan-text');
  await app.tapButton('Correct');
  await saveScreenshot('scan-correction');
  await app.tapButton('Cancel');

  await app.tapButton('Close');
  await saveScreenshot('scan-on-page');
});

test('scanner errors', async ({ app, saveScreenshot }) => {
  await app.createNotebook('design');
  await app.tapButton('Insert');
  await app.tapButton('Paper sketch');
  await app.getButton('Open Settings').waitFor();
  await saveScreenshot('scan-camera-denied');

  await pickPhotos(app, 'Photos', [Buffer.from('not an image')]);
  await saveScreenshot('scan-damaged-image');
});

test('unsaved scan', async ({ app, page, browser, saveScreenshot }) => {
  test.slow();
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await app.tapButton('Scan');
  await pickPhotos(app, 'Photos', [await renderSkewedPagePhoto(browser)]);
  await app.tapButton('Done');
  await app.getButton('Save 1 page').waitFor();

  await page.reload();
  await app.tapButton(/^Untitled canvas/);
  await app.getButton('Review 1 unsaved scan').waitFor();
  await saveScreenshot('scan-unsaved');

  await app.tapButton('Review 1 unsaved scan');
  await app.getButton('Save 1 page').waitFor();
  await saveScreenshot('scan-resumed');
});

test('camera failure', async ({ app, page, saveScreenshot }) => {
  // The browser still refuses the camera, so the viewfinder reports an error.
  await page.evaluate(() => {
    const isGranted = async () => true;
    Object.assign(window.nibfolioDev.adapters.camera, {
      requestPermission: isGranted,
      hasPermission: isGranted,
    });
  });
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await app.tapButton('Scan');
  await app.getButton('Try again').waitFor();
  await saveScreenshot('scan-camera-failed');
});

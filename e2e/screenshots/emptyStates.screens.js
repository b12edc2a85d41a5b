import { test } from '../support/fixtures';

/** Deletes every record of `type`, as sync does after a deletion on another device. */
async function deleteRecords(app, type) {
  await app.page.evaluate(
    (deletions) => window.nibfolioDev.services.store.loadAndApplyChange({ deletions }),
    await app.readRecords(type),
  );
}

test('an empty design notebook', async ({ app, saveScreenshot }) => {
  await app.createNotebook('design');
  await saveScreenshot('empty-design');
  await app.chooseAction('Test results');
  await saveScreenshot('empty-test-results');
  await app.tapButton('Back');

  await app.tapButton('Flow map');
  await app.getButton('Fit to screen').waitFor();
  await app.tapButton('Play');
  await deleteRecords(app, 'frame');
  await saveScreenshot('empty-play');
  await app.tapButton('Back');
  await saveScreenshot('empty-flow');
  await app.tapButton('Back');
  await saveScreenshot('empty-no-frames');
});

test('an empty canvas notebook', async ({ app, saveScreenshot }) => {
  await app.createNotebook('canvas');
  await saveScreenshot('empty-canvas');
  await app.tapButton('Insert');
  await app.tapButton('Formula');
  await saveScreenshot('empty-formula');
  await app.tapButton('Close');
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.tapButton('Insert');
  await app.tapButton('Record');
  await app.getButton('Open Settings').waitFor();
  await saveScreenshot('recording-denied');
  await app.tapButton('Not now');

  await deleteRecords(app, 'page');
  await saveScreenshot('empty-no-pages');
  await deleteRecords(app, 'notebook');
  await saveScreenshot('empty-notebook-deleted');
});

import { test } from '../support/fixtures';
import { openSample } from '../support/prototypeDriver';

test('frames and links', async ({ app, page, saveScreenshot }) => {
  await openSample(app, 'Recipe app');
  await app.tapButton('Ramen');
  await app.tapButton('Select');
  await app.tapOver(page.getByRole('img', { name: 'Link to Broth' }));
  await saveScreenshot('prototype-link-selected');

  await app.tapButton('Edit link');
  await saveScreenshot('prototype-edit-link');
  await app.tapButton('Close');

  await app.chooseAction('All frames');
  await saveScreenshot('prototype-all-frames');
  await app.tapButton('Close');

  if (app.isLandscape) return;
  await app.tapButton('Hide frames');
  await saveScreenshot('prototype-strip-hidden');
});

test('flow map of 25 frames', async ({ app, saveScreenshot }) => {
  await openSample(app, 'Recipe app');
  await app.tapButton('Flow map');
  await saveScreenshot('prototype-flow-large');

  await app.tapButton('Fit to screen');
  await saveScreenshot('prototype-flow-fitted');
});

test('flow map checks', async ({ app, page, saveScreenshot }) => {
  await openSample(app, 'Plant care app');
  await app.tapButton('Flow map');
  await saveScreenshot('prototype-flow-small');
  await app.tapButton('Back');

  await app.tapButton('Add frame');
  await saveScreenshot('prototype-add-frame');
  await page.getByRole('button', { name: /Tablet/ }).tap();
  await app.tapButton('Flow map');
  await page.getByRole('button', { name: /no way out/ }).tap();
  await saveScreenshot('prototype-flow-problems');
});

import { test } from '../support/fixtures';

test('design notebook', async ({ app, saveScreenshot }) => {
  await app.runDevCommand('Add Plant care app');
  await app.openNotebook('Plant care app');
  await app.tapButton('Pen');
  await saveScreenshot('design-pen-options');

  await app.tapButton('Select');
  await app.dragFinger(
    await app.getEditorPoints([
      [-130, -80],
      [130, -80],
      [130, 12],
      [-130, 12],
    ]),
  );
  await saveScreenshot('design-selection');
  await app.tapButton('Colour');
  await saveScreenshot('design-recolor');
  await app.tapButton('Close');
  await app.waitForOverlays();

  await app.tapButton('Link');
  await app.dragFinger(
    await app.getEditorPoints([
      [-80, 30],
      [80, 80],
    ]),
  );
  await saveScreenshot('design-link-target');
  await app.tapButton('Close');

  await app.tapButton('Home, start frame');
  await saveScreenshot('design-frame-menu');
  await app.tapButton('Delete frame');
  await saveScreenshot('design-delete-frame');
});

test('play', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Plant care app');
  await app.openNotebook('Plant care app');
  await app.tapButton('Play');
  await saveScreenshot('play-missed-tap', async () => {
    await app.tapOver(page.getByRole('img', { name: 'Playing Home' }));
    await page.waitForTimeout(300);
  });
});

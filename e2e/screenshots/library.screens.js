import { test } from '../support/fixtures';

test('library, trash and settings', async ({ app, saveScreenshot }) => {
  await saveScreenshot('library-empty');
  await app.runDevCommand('Add all samples');
  await app.createNotebook('canvas');
  await app.dragFinger(
    await app.getEditorPoints([
      [-80, 30],
      [0, -60],
      [80, 80],
    ]),
  );
  await saveScreenshot('canvas');
  await app.tapButton('Back');
  await saveScreenshot('library');
  await app.tapButton('Options for Plant care app');
  await saveScreenshot('library-card-menu');
  await app.tapButton('Delete');
  await app.tapButton('Trash', 'tab');
  await saveScreenshot('trash');
  await app.tapButton('Settings', 'tab');
  await saveScreenshot('settings');
});

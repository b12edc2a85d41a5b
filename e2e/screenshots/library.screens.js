import { test } from '../support/fixtures';

test('library', async ({ app, page, saveScreenshot }) => {
  await saveScreenshot('library-empty');
  await app.runDevCommand('Add folders, tags and notebooks');
  await app.runDevCommand('Add Plant care app');
  await saveScreenshot('library');
  await app.tapButton('Select notebooks');
  await app.tapButton(/^Plant care app/, 'checkbox');
  await saveScreenshot('library-selection');
  await app.tapButton('Done');
  await page.getByRole('searchbox').fill('exam');
  await saveScreenshot('library-search');
  await page.getByRole('searchbox').fill('volcano');
  await page.getByText('No results').waitFor();
  await saveScreenshot('library-no-results');
  await app.tapButton('Clear search');
  await app.tapButton(/^Semester 3, folder/);
  await saveScreenshot('library-folder');
  await app.tapButton(/^Archive, folder/);
  await saveScreenshot('library-folder-empty');
  await app.tapButton('Folder options');
  await saveScreenshot('library-folder-menu');
});

test('library sheets', async ({ app, saveScreenshot }) => {
  await app.runDevCommand('Add folders, tags and notebooks');
  const buttonNamesByScreenshot = {
    'library-create': ['New'],
    'library-card-menu': ['Options for Linear algebra'],
    'library-move': ['Options for Linear algebra', 'Move'],
    'library-assign-tags': ['Options for Linear algebra', 'Tags'],
    'library-sort': ['Sort by: Last edited'],
    'library-edit-tags': ['Edit tags'],
  };
  for (const [screenshotName, buttonNames] of Object.entries(buttonNamesByScreenshot)) {
    for (const buttonName of buttonNames) await app.tapButton(buttonName);
    await saveScreenshot(screenshotName);
    await app.tapButton('Close');
  }

  await app.tapButton('New');
  await app.tapButton('New tag');
  await app.page.getByLabel('Tag name').fill('exam');
  await saveScreenshot('library-tag-error');
  await app.tapButton('Cancel');
  await app.tapButton('Options for Linear algebra');
  await app.tapButton('Delete');
  await saveScreenshot('library-undo');
});

test('trash and settings', async ({ app, saveScreenshot }) => {
  await app.tapButton('Trash', 'tab');
  await saveScreenshot('trash-empty');
  await app.runDevCommand('Add folders, tags and notebooks');
  await saveScreenshot('trash');
  await app.tapButton('Empty Trash');
  await saveScreenshot('trash-confirmation');
  await app.tapButton('Cancel');
  await app.tapButton('Settings', 'tab');
  await saveScreenshot('settings');
  await app.getButton('Privacy').hover();
  await app.page.mouse.wheel(0, 1000);
  await saveScreenshot('settings-end');
  await app.tapButton('Privacy');
  await saveScreenshot('settings-privacy');
});

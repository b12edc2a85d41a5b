import { test } from '../support/fixtures';
import { selectDrive } from '../support/selectDrive';

test('sync set-up, details and conflicts', async ({ app, page, saveScreenshot }) => {
  test.slow();
  await selectDrive(app);
  await app.runDevCommand('Add Calculus, week 6');
  await app.tapButton('Settings', 'tab');
  await page.getByRole('switch', { name: 'Sync with your cloud drive' }).tap();
  await saveScreenshot('sync-1-setup');
  await app.tapButton('Choose folder');
  await page.getByText('Up to date').waitFor();
  await saveScreenshot('sync-2-settings');
  await app.tapButton('Sync details');
  await saveScreenshot('sync-3-details');

  await app.runDevCommand('Simulate conflicts');
  await app.tapButton('Review');
  await saveScreenshot('sync-4-conflicts');
  await page.getByTestId('conflict-card').filter({ hasText: 'Sticky' }).getByText('Open').tap();
  await saveScreenshot('sync-5-conflict-copies');

  await app.runDevCommand('Fill the drive');
  await app.dragFinger(
    await app.getEditorPoints([
      [0, 0],
      [60, 40],
    ]),
  );
  await app.tapButton('Back');
  await app.tapButton('Back');
  await page.getByRole('heading', { name: 'Your drive is full' }).waitFor();
  await saveScreenshot('sync-6-full');
  await app.runDevCommand('Deny access to the drive');
  await app.getButton('Choose folder again').waitFor();
  await saveScreenshot('sync-7-denied');
  await app.tapButton('Back');
  await app.tapButton('Library', 'tab');
  await saveScreenshot('sync-8-library');
});

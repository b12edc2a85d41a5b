import { test } from '../support/fixtures';
import { selectDrive } from '../support/selectDrive';

test('sync set-up, details and conflicts', async ({ app, page, saveScreenshot }) => {
  test.slow();
  await selectDrive(app);
  await app.runDevCommand('Add Calculus, week 6');
  await app.tapButton('Settings', 'tab');
  await page.getByRole('switch', { name: 'Sync with your cloud drive' }).tap();
  await saveScreenshot('sync-setup');
  await app.tapButton('Choose folder');
  await page.getByText('Up to date').waitFor();
  await saveScreenshot('sync-settings');
  await app.tapButton('Sync details');
  await saveScreenshot('sync-details');
  await app.tapButton('Change folder');
  await saveScreenshot('sync-change-folder');
  await app.tapButton('Cancel');

  await app.runDevCommand('Simulate conflicts');
  await app.tapButton('Review');
  await saveScreenshot('sync-conflicts');
  await page.getByTestId('conflict-card').filter({ hasText: 'Sticky' }).getByText('Open').tap();
  await saveScreenshot('sync-conflict-copies');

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
  await saveScreenshot('sync-full');
  await app.runDevCommand('Deny access to the drive');
  await app.getButton('Choose folder again').waitFor();
  await saveScreenshot('sync-denied');
  await app.tapButton('Back');
  await app.tapButton('Library', 'tab');
  await saveScreenshot('sync-library');
});

test('a recovered frame and an image that is downloading', async ({ app, page, saveScreenshot }) => {
  await selectDrive(app);
  await app.runDevCommand('Add Plant care app');
  const [frame] = await app.readRecords('frame');
  await page.evaluate(async (deletedFrame) => {
    const { store, sync } = window.nibfolioDev.services;
    const { id: parentId, notebookId, versionVector } = deletedFrame;
    const bounds = { x: 70, y: 600, w: 250, h: 110 };
    const image = { id: crypto.randomUUID(), type: 'imageItem', notebookId, parentId, order: 0, bounds };
    await store.loadAndApplyChange({ upserts: [{ ...image, imageUri: `media/${image.id}.png` }] });
    await store.mergeRevisions([
      {
        ...deletedFrame,
        isTombstone: true,
        updatedAt: Date.now(),
        versionVector: { ...versionVector, tablet: 1 },
      },
    ]);
    await sync.chooseLocation();
  }, frame);

  await page.getByRole('button', { name: 'Sync status' }).tap();
  await saveScreenshot('sync-waiting');
  await app.tapButton('Review');
  await saveScreenshot('sync-recovered');
  await app.tapButton('Open Plant care app');
  await saveScreenshot('sync-downloading');
  await app.tapButton('Back');
  await page.getByTestId('conflict-card').getByText('Keep', { exact: true }).tap();
  await page.getByText('No conflicts').waitFor();
  await saveScreenshot('sync-no-conflicts');
});

test('a notebook whose pages have not arrived', async ({ app, page, saveScreenshot }) => {
  const notebook = await app.runDevCommand('Add Calculus, week 6');
  await page.evaluate((original) => {
    const copy = { ...original, id: crypto.randomUUID(), title: 'Calculus, week 7' };
    return window.nibfolioDev.services.store.loadAndApplyChange({ upserts: [copy] });
  }, notebook);
  await app.tapButton(/^Calculus, week 7/);
  await page.getByText('Downloading notebook').waitFor();
  await saveScreenshot('sync-downloading-notebook');
});

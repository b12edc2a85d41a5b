import { expect, test as baseTest } from './support/fixtures';
import { openApp } from './support/openApp';
import { createStudyDriver } from './support/pdf/createStudyDriver';
import { selectDrive } from './support/selectDrive';

const test = baseTest.extend({
  /** A second installation, in its own browser context, whose picker returns the same drive as `app`'s. */
  async otherApp({ app, browser, safeAreaInsets }, use) {
    const context = await browser.newContext();
    const page = await context.newPage();
    const otherApp = await openApp(page, safeAreaInsets);
    await selectDrive(otherApp, await selectDrive(app));
    await use(otherApp);
    expect(await page.pageErrors()).toEqual([]);
    await context.close();
  },
});

test.slow();

function getStatusButton(app, status = '') {
  return app.page.getByRole('button', { name: `Sync status: ${status}` });
}

async function turnOnSync(app) {
  await app.tapButton('Settings', 'tab');
  await app.page.getByRole('switch', { name: 'Sync with your cloud drive' }).tap();
  await app.tapButton('Choose folder');
  await app.tapButton('Library', 'tab');
  await expect(getStatusButton(app, 'Up to date')).toBeVisible();
}

/** Runs a sync on each of `apps` in turn, in place of waiting for their timers. */
async function runSync(...apps) {
  for (const { page } of apps) await page.evaluate(() => window.nibfolioDev.services.sync.syncNow());
}

async function drawStroke(app) {
  await app.dragFinger(
    await app.getEditorPoints([
      [-60, -40],
      [60, 40],
    ]),
  );
}

async function renameNotebook(app, title) {
  await app.tapButton('Options for Untitled design');
  await app.tapButton('Rename');
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.page.keyboard.press('Enter');
  await app.getButton(`Options for ${title}`).waitFor();
}

test('two devices exchange a prototype and a PDF with its links', async ({ app, otherApp }) => {
  await app.runDevCommand('Add Plant care app');
  await otherApp.runDevCommand('Add Thermodynamics');
  await turnOnSync(app);
  await turnOnSync(otherApp);
  await runSync(app);

  await test.step('the prototype plays on the other device', async () => {
    await otherApp.openNotebook('Plant care app');
    await otherApp.tapButton('Play');
    await otherApp.tapOver(otherApp.page.getByRole('link', { name: 'Go to Add' }));
    await expect(otherApp.page.getByRole('img', { name: 'Playing Add' })).toBeVisible();
  });

  await test.step('a link opens its passage in the received PDF', async () => {
    const study = createStudyDriver(app);
    await app.openNotebook('Thermodynamics');
    await expect(study.positionButton).toBeVisible({ timeout: 60_000 });
    await study.showPane('Page');
    await app.tapOver(study.getChip('p. 142 · The total entropy'));
    await expect(study.getLine('The total entropy')).toBeInViewport();
  });
});

test('offline edits merge, and a conflict is resolved on both devices', async ({ app, otherApp }) => {
  await app.createNotebook('design');
  await app.tapButton('Back');
  await turnOnSync(app);
  await turnOnSync(otherApp);

  await test.step('both devices draw and rename while the drive is unreachable', async () => {
    for (const [title, device] of Object.entries({ Checkout: app, Basket: otherApp })) {
      await device.runDevCommand('Make the drive unreachable');
      await device.openNotebook('Untitled design');
      await drawStroke(device);
      await device.tapButton('Back');
      await renameNotebook(device, title);
    }
  });

  await test.step('after reconnecting, both hold both strokes', async () => {
    for (const device of [app, otherApp]) await device.runDevCommand('Repair the drive');
    await runSync(app, otherApp, app);
    for (const device of [app, otherApp]) expect(await device.readRecords('stroke')).toHaveLength(2);
  });

  await test.step('the list shows both titles', async () => {
    await getStatusButton(app, 'Up to date, 1 conflict to review').tap();
    await app.tapButton('Review');
    await expect(app.page.getByTestId('conflict-card')).toContainText(/Basket.*Checkout \(conflict\)/);
  });

  await test.step('keeping the earlier title settles it on the other device', async () => {
    await app.tapButton('Keep this earlier version');
    await expect(app.page.getByText('No conflicts')).toBeVisible();
    await runSync(app, otherApp);
    await expect(otherApp.getButton('Options for Checkout')).toBeVisible();
    await expect(otherApp.getButton('Sync status: Up to date')).toBeVisible();
  });
});

test('a notebook gets through after each drive fault', async ({ app, otherApp }) => {
  const getHeading = (name) => app.getButton(name, 'heading');
  const receivedCards = otherApp.page.getByTestId('notebook-card');
  await turnOnSync(app);
  await turnOnSync(otherApp);
  await otherApp.runDevCommand('List new drive files late');

  await test.step('unreachable', async () => {
    await app.runDevCommand('Make the drive unreachable');
    await app.runDevCommand('Add Plant care app');
    await getStatusButton(app).tap();
    await expect(getHeading('Can’t reach your drive')).toBeVisible();
    await expect(app.page.getByText('1 notebook to send')).toBeVisible();
  });

  await test.step('full', async () => {
    await app.runDevCommand('Fill the drive');
    await app.tapButton('Try again');
    await expect(getHeading('Your drive is full')).toBeVisible();
  });

  await test.step('denied, until the folder is chosen again', async () => {
    await app.runDevCommand('Deny access to the drive');
    await runSync(app);
    await expect(getHeading('Sync turned off: no access')).toBeVisible();
    await app.runDevCommand('Repair the drive');
    await app.tapButton('Choose folder again');
    await expect(getHeading('Up to date')).toBeVisible();
  });

  await test.step('listed late', async () => {
    await runSync(otherApp);
    await expect(receivedCards).toHaveCount(0);
  });

  await test.step('truncated', async () => {
    await otherApp.runDevCommand('Truncate drive files');
    await runSync(otherApp);
    await expect(getStatusButton(otherApp, 'Waiting for your drive')).toBeVisible();
    await expect(receivedCards).toHaveCount(0);
  });

  await test.step('repaired', async () => {
    await otherApp.runDevCommand('Repair the drive');
    await runSync(otherApp);
    await expect(receivedCards).toHaveCount(1);
  });
});

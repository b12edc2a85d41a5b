import { expect } from '@playwright/test';

import { createPointer } from './createPointer';

/** Opens the preview in `page` and returns the driver that tests use it through. */
export async function openApp(page, safeAreaInsets, fontScale) {
  const devTools = await page.context().newCDPSession(page);
  if (safeAreaInsets) await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  const waitForStartup = () => page.waitForFunction(() => window.nibfolioDev, null, { timeout: 90_000 });
  await page.addInitScript("window.clickCount = 0; addEventListener('click', () => clickCount++, true);");
  await page.goto(fontScale ? `/?fontScale=${fontScale}` : '/');
  await waitForStartup();

  const pointer = createPointer(devTools);

  function getButton(name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
  }

  /** Chromium sends a tap's click after the touch has been acknowledged, so this also waits for the click. */
  async function tapButton(name, role) {
    const clickCount = await page.evaluate(() => window.clickCount);
    await getButton(name, role).tap();
    await page.waitForFunction((previousCount) => window.clickCount > previousCount, clickCount);
  }

  async function getPointIn(locator, fractionX = 0.5, fractionY = 0.5) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width * fractionX, y: y + height * fractionY };
  }

  return {
    page,
    ...pointer,
    isTablet: Math.min(...Object.values(page.viewportSize())) >= 600,
    isLandscape: page.viewportSize().width > page.viewportSize().height,
    getButton,
    /** Returns the window point at the given fractions of the element's width and height. */
    getPointIn,
    tapButton,
    runDevCommand: (label) =>
      page.evaluate((commandLabel) => window.nibfolioDev.runCommand(commandLabel), label),

    /** Waits until only `overlayCount` sheets and dialogs remain. */
    waitForOverlays: (overlayCount = 0) => expect(page.locator('[role=dialog]')).toHaveCount(overlayCount),

    /** Taps the locator `button`, and answers the file picker that it opens with `files`. */
    async chooseFiles(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.tap()]);
      await chooser.setFiles(files);
    },

    /** Returns window points for `[dx, dy]` offsets from the center of the editor. */
    async getEditorPoints(offsets) {
      const center = await getPointIn(page.getByTestId('editor'));
      return offsets.map(([dx, dy]) => ({ x: center.x + dx, y: center.y + dy }));
    },

    /** Taps the canvas over `locator`, an accessibility element that takes no touches itself. */
    async tapOver(locator, fractionX, fractionY) {
      const { x, y } = await getPointIn(locator, fractionX, fractionY);
      await page.touchscreen.tap(x, y);
    },

    /** In a sheet of frames or pages, holds the tile `name` and drops it at `fractionX` of the tile `targetName`. */
    async dragTile(name, targetName, fractionX) {
      const [tile, targetTile] = [name, targetName].map((tileName) =>
        page.getByRole('dialog').getByRole('button', { name: tileName, exact: true }),
      );
      await tile.tap({ trial: true });
      const getTileWidth = async () => (await tile.boundingBox()).width;
      const restingWidth = await getTileWidth();
      await pointer.dragFinger([await getPointIn(tile), await getPointIn(targetTile, fractionX)], {
        afterPress: () => expect.poll(getTileWidth).toBeGreaterThan(restingWidth * 1.09),
      });
    },

    /** Runs a notebook action, which is in the More menu where the layout has no button for it. */
    async chooseAction(name) {
      if (!(await getButton(name).isVisible())) await getButton('More').tap();
      await getButton(name).tap();
    },

    /** Creates and opens a notebook from the Library, whether that is empty or not. */
    async createNotebook(kind) {
      const kindButton = getButton(`New ${kind} notebook`);
      if (!(await kindButton.isVisible())) await getButton('New').tap();
      await kindButton.tap();
      await getButton('More').waitFor();
    },

    async openNotebook(title) {
      await page.getByTestId('notebook-card').getByText(title, { exact: true }).tap();
      await getButton('More').waitFor();
    },

    /** Returns the stored live records of one `type` in all notebooks. */
    readRecords: (type) =>
      page.evaluate(async (recordType) => {
        const { store, library } = window.nibfolioDev.services;
        const keys = await Promise.all(
          library.getRecords('notebook').map(({ id }) => store.listPartitionKeys(id)),
        );
        return store.withPartitions(['library', ...keys.flat()], (partitions) =>
          partitions
            .flatMap(({ records }) => [...records.values()])
            .filter((record) => record.type === recordType),
        );
      }, type),

    /** Reloads the page once the writes in flight have landed; a browser, unlike the phone, writes asynchronously. */
    async restartApp() {
      await page.evaluate(() => window.nibfolioDev.services.store.flush());
      await page.reload();
      await waitForStartup();
    },
  };
}

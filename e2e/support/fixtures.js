import { test as baseTest, expect } from '@playwright/test';

import { listAccessibilityViolations } from './listAccessibilityViolations';
import { openApp } from './openApp';

/** Long enough for a sheet to finish opening, and for a stale thumbnail to be requested again. */
const SCREENSHOT_DELAY_MS = 650;
/** Chromium's software compositor skips the wrong part of a WebGL canvas behind an opaque layer. */
const SCREENSHOT_STYLE = '[role=dialog] { opacity: 0.999 }';

async function waitForThumbnails(page) {
  // The cache serves requests in order and renders nothing for an aborted one, so this drains its queue.
  await page.evaluate(async () => {
    await window.nibfolioDev?.services.thumbnails.getUri(
      { notebookId: 'none' },
      'light',
      AbortSignal.abort(),
    );
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

export const test = baseTest.extend({
  safeAreaInsets: [null, { option: true }],
  fontScale: [null, { option: true }],

  /** A fresh install. The test fails if the page throws an uncaught error. */
  async app({ page, safeAreaInsets, fontScale }, use) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(await openApp(page, safeAreaInsets, fontScale));
    expect(pageErrors).toEqual([]);
  },

  /**
   * `saveScreenshot(name, prepare?)` saves the screen in light and dark, running `prepare` before each.
   * An accessibility violation fails the test, which still saves its remaining screenshots.
   */
  async saveScreenshot({ page }, use, testInfo) {
    const device = testInfo.project.name.replace('screenshots-', '');
    await use(async (name, prepare) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SCREENSHOT_DELAY_MS);
        await waitForThumbnails(page);
        await prepare?.();
        const path = `build/screenshots/${name}-${device}-${colorScheme}.png`;
        await page.screenshot({ path, style: SCREENSHOT_STYLE });
        expect.soft(await listAccessibilityViolations(page), path).toEqual([]);
      }
    });
  },
});

export { expect };

import { test as baseTest, expect } from '@playwright/test';

import { openApp } from './openApp';

/** Long enough for a sheet or thumbnail to finish appearing. */
const SCREENSHOT_DELAY_MS = 900;

export const test = baseTest.extend({
  safeAreaInsets: [null, { option: true }],

  /** A fresh install. The test fails if the page throws an uncaught error. */
  async app({ page, safeAreaInsets }, use) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(await openApp(page, safeAreaInsets));
    expect(pageErrors).toEqual([]);
  },

  /** `saveScreenshot(name, prepare?)` saves the screen in light and dark, running `prepare` before each. */
  async saveScreenshot({ page }, use, testInfo) {
    const device = testInfo.project.name.replace('screenshots-', '');
    await use(async (name, prepare) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SCREENSHOT_DELAY_MS);
        await prepare?.();
        await page.screenshot({ path: `build/screenshots/${name}-${device}-${colorScheme}.png` });
      }
    });
  },
});

export { expect };

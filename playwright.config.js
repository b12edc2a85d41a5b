const { defineConfig } = require('@playwright/test');
const { availableParallelism } = require('node:os');

const { DRIVE_PORT, PRINTER_PORT, READY_URL } = require('./dev/backendAddresses');
const { SHELL_LAUNCH_OPTIONS } = require('./e2e/support/launchOptions');

const PREVIEW_PORT = 8190;
const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 22 } },
  smallPhone: { viewport: { width: 375, height: 667 }, safeAreaInsets: { top: 20 } },
  landscapePhone: {
    viewport: { width: 812, height: 375 },
    safeAreaInsets: { left: 44, right: 44, bottom: 21 },
  },
  tablet: { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 16 } },
};

// With PREVIEW_URL set, tests use that running `npm run dev` instead of building the preview.
const previewUrl = process.env.PREVIEW_URL;

const PREVIEW_SERVERS = [
  {
    command: 'npm run dev:backend',
    url: READY_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  {
    command: `npm run preview:build && sirv dev/dist --quiet --etag --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
    timeout: 600_000,
  },
];

const DRIVE_SERVER = { command: 'npm run dev:drive', port: DRIVE_PORT, reuseExistingServer: true };
const PRINTER_SERVER = { command: 'npm run dev:printer', port: PRINTER_PORT, reuseExistingServer: true };

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: SHELL_LAUNCH_OPTIONS,
  },
  projects: [
    // Every test runs at phone size. A test tagged @tablet runs at tablet size too; @tablet-only, just there.
    { name: 'e2e-phone', testMatch: '*.spec.js', grepInvert: /@tablet-only/, use: DEVICES.phone },
    { name: 'e2e-tablet', testMatch: '*.spec.js', grep: /@tablet/, use: DEVICES.tablet },
    { name: 'screenshots-phone', testMatch: '*.screens.js', use: DEVICES.smallPhone },
    { name: 'screenshots-landscape', testMatch: '*.screens.js', use: DEVICES.landscapePhone },
    { name: 'screenshots-tablet', testMatch: '*.screens.js', use: DEVICES.tablet },
    {
      name: 'screenshots-large-text',
      testMatch: '*.screens.js',
      use: { ...DEVICES.smallPhone, fontScale: 2 },
    },
  ],
  webServer: [DRIVE_SERVER, PRINTER_SERVER, ...(previewUrl ? [] : PREVIEW_SERVERS)],
});

const { defineConfig } = require('@playwright/test');

const { LAUNCH_OPTIONS } = require('../support/launchOptions');

module.exports = defineConfig({
  testMatch: 'manifest.corpus.js',
  outputDir: '../../build/corpus',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { viewport: { width: 600, height: 700 }, screenshot: 'on', launchOptions: LAUNCH_OPTIONS },
});

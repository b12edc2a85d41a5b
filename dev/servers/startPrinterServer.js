// Stands in for the phone's print engine in the browser preview: prints posted HTML with headless Chromium.
const { chromium } = require('@playwright/test');
const cors = require('cors');
const express = require('express');

const { LAUNCH_OPTIONS } = require('../../e2e/support/launchOptions');
const { HOST, LOOPBACK_ORIGIN_PATTERN, PRINTER_PORT } = require('../backendAddresses');

const POINTS_PER_INCH = 72;

/** Like Android's print engine, it runs no scripts. It is offline, so the document must be self-contained. */
async function printToPdf({ html, width, height }) {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
  } finally {
    await browser.close();
  }
}

express()
  .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }))
  .post('/', express.json({ limit: '256mb' }), async (request, response) =>
    response.type('pdf').send(await printToPdf(request.body)),
  )
  .listen(PRINTER_PORT, HOST)
  .on('listening', () => console.log(`Printer stand-in at http://${HOST}:${PRINTER_PORT}`));

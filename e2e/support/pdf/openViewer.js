import { expect } from '@playwright/test';

import { loadViewerPage, VIEWER_URL } from './loadViewerPage';
import { recognizeTextOnNode } from './recognizeTextOnNode';
import { removeNewerApis } from './removeNewerApis';
import { createPdfReader } from '../../../services/pdf/createPdfReader';
import { openPdfService } from '../../../services/pdf/openPdfService';
import { openMediaFiles } from '../../../services/storage/openMediaFiles';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';

const EMPTY_STORE = { getItem: async () => null, setItem: async () => {} };

/** Returns the list that collects the page's uncaught errors, console errors and network requests. */
function collectFaults(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  page.on('request', (request) => {
    const url = request.url();
    if (url !== VIEWER_URL && !/^(blob|data):/.test(url)) faults.push(`request for ${url}`);
  });
  return faults;
}

/** Opens the PDF `bytes` with the app's reader and the built viewer alone, limited to Safari 16.4's APIs. */
export async function openViewer(page, bytes, { password, listeners } = {}) {
  const fileStore = createMemoryFileStore();
  const cacheStore = createMemoryFileStore();
  const recognizeText = async (uri) =>
    recognizeTextOnNode(await cacheStore.readBytes(new URL(uri).pathname.slice(1)));
  const media = await openMediaFiles(fileStore);
  const pdf = await openPdfService({
    fileStore,
    cacheStore,
    keyValueStore: EMPTY_STORE,
    secureStore: EMPTY_STORE,
    textRecognizer: { recognizeText },
  });
  const reader = createPdfReader({ pdf, media, fileStore, clock: Date, listeners });
  const { getState } = reader.state;
  const faults = collectFaults(page);

  reader.openPdf({ id: 'pdf', fileUri: await media.saveBytes(bytes, 'pdf') });
  await page.addInitScript(removeNewerApis);
  await loadViewerPage(page, getState().connection);
  if (password) {
    await expect.poll(() => getState().status).toBe('locked');
    expect(await reader.unlockPdf(`not ${password}`)).toBe('locked');
    await reader.unlockPdf(password);
  }
  await expect.poll(() => getState().status).toBe('ready');
  return { reader, getState, faults, callViewer: getState().connection.call };
}

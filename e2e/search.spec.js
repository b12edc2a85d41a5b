import { expect, test } from './support/fixtures';
import { createStudyDriver } from './support/pdf/createStudyDriver';

/** Covers text recognition and PDF extraction on a loaded machine. */
const INDEXING_TIMEOUT_MS = 90_000;

/** Searches for `query`, and opens the result whose label matches `hitName`. */
async function openHit({ page }, query, hitName) {
  await page.getByRole('searchbox').fill(query);
  // Results may be reordered until indexing has finished.
  const hit = page.getByTestId('search-hit').and(page.getByLabel(hitName)).first();
  await expect(hit).toBeVisible({ timeout: INDEXING_TIMEOUT_MS });
  await expect(page.getByText(/^Still looking/)).toBeHidden({ timeout: INDEXING_TIMEOUT_MS });
  await hit.tap();
}

test('a word in each kind of item is found and opened', async ({ app, page }) => {
  await app.runDevCommand('Add Plant biology');
  const searches = [
    { query: 'photosyn', hitName: 'Text · Page 1', itemName: /^Text: Photosynthesis/ },
    { query: 'zoe chlorophyl', hitName: 'Sticky note · Page 1', itemName: /^Sticky note: Ask Zoë/ },
    { query: '\\lambda', hitName: 'Formula · Page 1', itemName: /^Formula/ },
    { query: 'stomtaa', hitName: 'Scan · Page 2', itemName: /^Scan: Stomata/ },
    { query: 'growth', hitName: 'Code · Page 2', itemName: /^Code: def leaf_growth/ },
  ];
  for (const { query, hitName, itemName } of searches) {
    await test.step(hitName, async () => {
      await openHit(app, query, hitName);
      await expect(page.getByRole('img', { name: itemName })).toBeInViewport();
      await expect(app.getButton('Delete')).toBeAttached();
      await app.tapButton('Back');
    });
  }

  await test.step('handwriting opens with its word selected, and leaves the index when deleted', async () => {
    await openHit(app, 'need', 'Handwriting · Page 1');
    await app.tapButton('Delete');
    await app.tapButton('Back');
    await expect(page.getByText('No results')).toBeVisible({ timeout: INDEXING_TIMEOUT_MS });
    await page.getByRole('searchbox').fill('roots');
    await expect(page.getByTestId('search-match')).toHaveText('ROOTS');
  });
});

test('a PDF page, a linked passage, a moment of audio and a frame are found and opened', async ({
  app,
  page,
}) => {
  const study = createStudyDriver(app);
  for (const title of ['Thermodynamics', 'Neurons, lecture 4', 'Plant care app']) {
    await app.runDevCommand(`Add ${title}`);
  }

  await test.step('PDF text', async () => {
    await openHit(app, 'on a chart', /Heat and work\.pdf$/);
    await expect(study.viewer.locator('.highlight.selected').first()).toBeInViewport({ timeout: 60_000 });
    await expect(page.getByLabel('Text to find')).toHaveValue('On a chart');
    await app.tapButton('Back');
  });

  await test.step('linked passage', async () => {
    await openHit(app, 'on a chart', 'PDF link · Page 2');
    await expect(page.getByRole('img', { name: /^Link to .*On a chart/ })).toBeInViewport();
    await app.tapButton('Back');
  });

  await test.step('transcript', async () => {
    await openHit(app, 'potassium', '0:18 · Lecture 4');
    await expect(page.getByRole('toolbar', { name: 'Player' })).toContainText('0:18');
    await app.tapButton('Back');
  });

  await test.step('frame name', async () => {
    await openHit(app, 'detail', 'Detail, Frame');
    await expect(page.getByText('Detail · 2 of 4')).toBeVisible();
  });
});

test('system search and deep links open a notebook', async ({ app, page }) => {
  const readEntries = () => page.evaluate(() => window.nibfolioDev.adapters.systemSearch.getEntries());
  const launchWithUrl = (url) => page.goto(`/?url=${encodeURIComponent(url)}`);
  await app.createNotebook('canvas');
  await app.tapButton('Back');

  await test.step('the notebook is listed once the setting is on', async () => {
    expect(await readEntries()).toEqual([]);
    await app.tapButton('Settings', 'tab');
    await app.tapButton(/^Show in system search/, 'switch');
    await expect.poll(readEntries).toMatchObject([{ title: 'Untitled canvas' }]);
  });

  await test.step('its link opens it from a cold start, above the Library', async () => {
    const [{ url }] = await readEntries();
    await page.evaluate(() => window.nibfolioDev.services.store.flush());
    await launchWithUrl(url);
    await expect(page.getByTestId('editor')).toBeVisible({ timeout: 90_000 });
    await app.tapButton('Back');
    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  await test.step('a link to a missing notebook lands in the Library with a message', async () => {
    await app.openNotebook('Untitled canvas');
    await page.evaluate(() => window.nibfolioDev.adapters.linking.receiveUrl('nibfolio://notebook/missing'));
    await expect(page.getByText('That notebook was deleted, or isn’t on this device')).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});

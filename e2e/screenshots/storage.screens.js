import { test } from '../support/fixtures';
import { openSample } from '../support/prototypeDriver';

const NEWER_FORMAT_LINE = '{"formatVersion":999,"revisions":[]}\n';

/** Writes `text` as a journal file of the partition at `partitionPath`, and restarts the app. */
async function restartWithJournal(app, partitionPath, text) {
  await app.page.evaluate(
    ([path, contents]) =>
      window.nibfolioDev.adapters.fileStore.write(path, new TextEncoder().encode(contents)),
    [`${partitionPath}/999.journal`, text],
  );
  await app.page.evaluate(() => window.nibfolioDev.services.store.flush());
  await app.page.reload();
}

test('full disk', async ({ app, page, saveScreenshot }) => {
  await openSample(app, 'Plant care app');
  await app.runDevCommand('Fill the disk');
  await app.dragFinger(await app.getEditorPoints([[0, -40]]));
  await page.getByText('Can’t save right now').waitFor();
  await saveScreenshot('storage-full');
});

test('damaged file', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Plant care app');
  await restartWithJournal(app, 'library', 'not JSON\n');
  await page.getByText('Some work couldn’t be read').waitFor();
  await saveScreenshot('storage-damaged');
});

test('data from a newer version', async ({ app, page, saveScreenshot }) => {
  const notebook = await app.runDevCommand('Add Plant care app');
  await restartWithJournal(app, `notebooks/${notebook.id}/items`, NEWER_FORMAT_LINE);
  await app.tapButton(/^Plant care app/);
  await page.getByText('Update the app to open this').waitFor();
  await saveScreenshot('storage-newer-notebook');

  await restartWithJournal(app, 'library', NEWER_FORMAT_LINE);
  await page.getByText('Update the app to open this').waitFor();
  await saveScreenshot('storage-newer-library');
});

test('unreadable storage', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Plant care app');
  await page.evaluate(() => {
    window.nibfolioDev.services.sessions.acquireSession = () => ({
      opening: Promise.reject(new Error('EIO: input/output error')),
      release() {},
    });
  });
  await app.tapButton(/^Plant care app/);
  await page.getByText('Couldn’t open this notebook').waitFor();
  await saveScreenshot('storage-unreadable-notebook');

  await page.addInitScript('delete IDBObjectStore.prototype.getAllKeys');
  await page.reload();
  await page.getByText('Couldn’t open your library').waitFor();
  await saveScreenshot('storage-unreadable-library');
});

test('a crash while rendering', async ({ app, page, saveScreenshot }) => {
  await page.evaluate(() => {
    window.nibfolioDev.services.library.getView = null;
  });
  await app.tapButton('Trash', 'tab');
  await page.getByText('Something went wrong').waitFor();
  await saveScreenshot('crash');
});

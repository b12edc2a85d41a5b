import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { createTestRenderer } from '../../../test/pixels';
import { createThumbnailCache } from '../createThumbnailCache';

async function renderCover() {
  const { store, library, session, surface } = await openTestNotebook();
  const dependencies = {
    store,
    library,
    cacheStore: createMemoryFileStore(),
    renderer: await createTestRenderer(),
  };
  const thumbnails = createThumbnailCache(dependencies);
  const target = { notebookId: session.notebookId };
  return {
    session,
    surface,
    dependencies,
    thumbnails,
    target,
    uri: await thumbnails.getUri(target, 'light'),
  };
}

test('a later launch reuses the rendered cover', async () => {
  const { dependencies, target, uri } = await renderCover();

  expect(uri).toMatch(/\.png$/);
  expect(await createThumbnailCache(dependencies).getUri(target, 'light')).toBe(uri);
});

test('an edit replaces the cover', async () => {
  const { session, surface, thumbnails, target, uri } = await renderCover();

  session.commitChange({ upserts: [buildStroke(surface)] });

  expect(await thumbnails.getUri(target, 'light')).not.toBe(uri);
});

test('an aborted request is skipped, and a later one renders the thumbnail', async () => {
  const { thumbnails, target } = await renderCover();
  const controller = new AbortController();
  const skippedUri = thumbnails.getUri(target, 'dark', controller.signal);

  controller.abort();

  expect(await skippedUri).toBeNull();
  expect(await thumbnails.getUri(target, 'dark')).toMatch(/\.png$/);
});

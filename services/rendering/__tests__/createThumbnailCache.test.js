import { buildStroke } from '../../../test/builders';
import { createMemoryFileStore } from '../../../test/createMemoryFileStore';
import { openTestNotebook } from '../../../test/openTestNotebook';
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

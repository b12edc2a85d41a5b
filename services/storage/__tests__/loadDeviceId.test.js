import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { loadDeviceId } from '../loadDeviceId';

function createStores() {
  return { fileStore: createMemoryFileStore(), cacheStore: createMemoryFileStore() };
}

test('keeps the id across launches', async () => {
  const stores = createStores();

  expect(await loadDeviceId(stores)).toBe(await loadDeviceId(stores));
});

test.each([
  ['restored by the operating system', 'cacheStore'],
  ['new', 'fileStore'],
])('takes a new id when storage is %s', async (_, emptyStoreName) => {
  const stores = createStores();
  const firstId = await loadDeviceId(stores);

  expect(await loadDeviceId({ ...stores, [emptyStoreName]: createMemoryFileStore() })).not.toBe(firstId);
});

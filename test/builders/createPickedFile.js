import { createId } from '../../utils/createId';

/** Returns a `PickedFile` with the content `bytes` that `fileStore` can import. */
export function createPickedFile(fileStore, bytes, name = 'backup.zip') {
  const uri = `picked:///${createId()}`;
  fileStore.externalFiles.set(uri, bytes);
  return { uri, name, size: bytes.length, release: jest.fn() };
}

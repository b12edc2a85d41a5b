import { Skia } from '@shopify/react-native-skia';

import { createEmitter } from '../../utils/createEmitter';

const MAX_ENCODED_BYTE_COUNT = 96 * 1024 * 1024;

/** Holds Skia images of media files, evicting the least recently used. Skia decodes them when drawn. */
export function createImageCache({ fileStore, media }) {
  const entries = new Map();
  const emitter = createEmitter();
  let totalByteCount = 0;

  function evictImages() {
    for (const [fileName, entry] of entries) {
      if (totalByteCount <= MAX_ENCODED_BYTE_COUNT) return;
      if (!entry.image) continue;
      entries.delete(fileName);
      totalByteCount -= entry.byteCount;
      entry.image.dispose();
    }
  }

  async function readImage(fileName, entry) {
    entry.isMissing = (await fileStore.getSize(fileName)) === null;
    if (entry.isMissing) {
      emitter.emit(fileName);
      return;
    }
    const bytes = await fileStore.readBytes(fileName);
    entry.image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    if (!entry.image) return;
    entry.byteCount = bytes.length;
    totalByteCount += bytes.length;
    emitter.emit(fileName);
    evictImages();
  }

  function getEntry(fileName) {
    const entry = entries.get(fileName) ?? { image: null, byteCount: 0 };
    entry.loading ??= readImage(fileName, entry).catch((error) =>
      console.warn(`cannot load ${fileName}`, error),
    );
    entries.delete(fileName);
    entries.set(fileName, entry);
    return entry;
  }

  media.subscribe((fileName) => {
    const wasMissing = entries.get(fileName)?.image === null;
    if (!wasMissing) return;
    entries.delete(fileName);
    getEntry(fileName);
  });

  return {
    /** Calls the listener with the name of each image that finishes loading or is found missing. */
    subscribe: emitter.subscribe,
    /** Returns the image, or null while it is loading, missing or undecodable. */
    getImage: (fileName) => getEntry(fileName).image,
    isMissing: (fileName) => getEntry(fileName).isMissing === true,
    loadImage: (fileName) => getEntry(fileName).loading,
  };
}

import { Skia } from '@shopify/react-native-skia';

import { createEmitter } from '../../utils/createEmitter';

const MAX_ENCODED_BYTE_COUNT = 96 * 1024 * 1024;
/** Hermes counts every Skia image at its decoded size, and aborts when its heap reaches 3 GB. */
export const MAX_IMAGE_COUNT = 48;

/** Holds the encoded data of image files, evicting the least recently used. Skia decodes them when drawn. */
export function createImageCache({ fileStore, media }) {
  const entries = new Map();
  const images = new Map();
  const emitter = createEmitter();
  let totalByteCount = 0;

  function disposeImage(fileName) {
    images.get(fileName)?.dispose();
    images.delete(fileName);
  }

  function evictEntries() {
    for (const [fileName, entry] of entries) {
      if (totalByteCount <= MAX_ENCODED_BYTE_COUNT) return;
      if (!entry.data) continue;
      entries.delete(fileName);
      totalByteCount -= entry.byteCount;
      disposeImage(fileName);
      entry.data.dispose();
    }
  }

  async function readImage(fileName, entry) {
    entry.isMissing = (await fileStore.getSize(fileName)) === null;
    if (entry.isMissing) {
      emitter.emit(fileName);
      return;
    }
    const bytes = await fileStore.readBytes(fileName);
    entry.data = Skia.Data.fromBytes(bytes);
    entry.byteCount = bytes.length;
    totalByteCount += bytes.length;
    emitter.emit(fileName);
    evictEntries();
  }

  function getEntry(fileName) {
    const entry = entries.get(fileName) ?? { data: null, byteCount: 0 };
    entry.loading ??= readImage(fileName, entry).catch((error) =>
      console.warn(`cannot load ${fileName}`, error),
    );
    entries.delete(fileName);
    entries.set(fileName, entry);
    return entry;
  }

  function getImage(fileName) {
    const { data } = getEntry(fileName);
    if (!data) return null;
    if (!images.has(fileName)) {
      if (images.size >= MAX_IMAGE_COUNT) disposeImage(images.keys().next().value);
      images.set(fileName, Skia.Image.MakeImageFromEncoded(data));
    }
    return images.get(fileName);
  }

  media.subscribe((fileName) => {
    const wasMissing = entries.get(fileName)?.data === null;
    if (!wasMissing) return;
    entries.delete(fileName);
    getEntry(fileName);
  });

  return {
    /** Calls the listener with the name of each image that finishes loading or is found missing. */
    subscribe: emitter.subscribe,
    /** Returns the image, valid until the next call, or null while it is loading, missing or undecodable. */
    getImage,
    isMissing: (fileName) => getEntry(fileName).isMissing === true,
    loadImage: (fileName) => getEntry(fileName).loading,
  };
}

import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';

/** Returns the bytes that records, media files and the cache take on this device, and their total. */
export async function measureStorageUsage({ fileStore, cacheStore }) {
  const sizes = await Promise.all([
    fileStore.getSize(''),
    fileStore.getSize(MEDIA_DIRECTORY),
    cacheStore.getSize(''),
  ]);
  const [storedBytes, mediaBytes, cacheBytes] = sizes.map((size) => size ?? 0);
  return {
    totalBytes: storedBytes + cacheBytes,
    recordBytes: storedBytes - mediaBytes,
    mediaBytes,
    cacheBytes,
  };
}

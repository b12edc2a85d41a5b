import { createId } from '../../utils/createId';

const DEVICE_ID_PATH = 'device-id';
const DEVICE_ID_LENGTH = 12;

async function readDeviceId(store) {
  return (await store.getSize(DEVICE_ID_PATH)) === DEVICE_ID_LENGTH ? store.readText(DEVICE_ID_PATH) : null;
}

/**
 * Returns this installation's key in version vectors. The id is kept in both stores. The operating
 * system backs up `fileStore` but not `cacheStore`, so restored storage gets a new id and never reuses
 * a counter of the device that it was copied from.
 */
export async function loadDeviceId({ fileStore, cacheStore }) {
  const [storedId, cachedId] = await Promise.all([fileStore, cacheStore].map(readDeviceId));
  if (storedId && storedId === cachedId) return storedId;

  const deviceId = createId().slice(-DEVICE_ID_LENGTH);
  try {
    await Promise.all([fileStore, cacheStore].map((store) => store.write(DEVICE_ID_PATH, deviceId)));
  } catch (error) {
    // The app must open on a full disk. The next launch takes another id.
    console.warn('cannot save the device id', error);
  }
  return deviceId;
}

import { AppError } from '../../utils/AppError';

/** Like `mediaStore.put`, and rejects with `drive-unreachable` if the drive kept only part of `bytes`. */
export async function putVerified(mediaStore, name, bytes) {
  await mediaStore.put(name, bytes);
  const storedBytes = await mediaStore.get(name);
  if (storedBytes && storedBytes.length !== bytes.length) {
    throw new AppError('drive-unreachable', `${name} has ${storedBytes.length} of ${bytes.length} bytes`);
  }
}

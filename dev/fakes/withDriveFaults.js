import { AppError } from '../../utils/AppError';

/**
 * Returns `mediaStore` with the fault that `getFault()` names at the time of each call:
 * 'unreachable', 'denied', 'full', 'late' (other devices' new files are not listed) or 'truncated'
 * (other devices' files are read half-written).
 */
export function withDriveFaults(mediaStore, getFault) {
  const writtenNames = new Set();
  let listedNames = new Set();

  function assertAccess() {
    const fault = getFault();
    if (['unreachable', 'denied'].includes(fault)) {
      throw new AppError(`drive-${fault}`, `simulated drive fault "${fault}"`);
    }
  }

  return {
    async put(name, bytes) {
      assertAccess();
      if (getFault() === 'full') throw new AppError('drive-full', `no space for ${bytes.length} bytes`);
      writtenNames.add(name);
      await mediaStore.put(name, bytes);
    },

    async get(name) {
      assertAccess();
      const bytes = await mediaStore.get(name);
      const isTruncated = bytes && getFault() === 'truncated' && !writtenNames.has(name);
      return isTruncated ? bytes.slice(0, bytes.length / 2) : bytes;
    },

    async list() {
      assertAccess();
      const names = await mediaStore.list();
      if (getFault() !== 'late') listedNames = new Set(names);
      return names.filter((name) => listedNames.has(name) || writtenNames.has(name));
    },

    async remove(name) {
      assertAccess();
      await mediaStore.remove(name);
    },
  };
}

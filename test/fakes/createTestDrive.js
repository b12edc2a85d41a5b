import { withDriveFaults } from '../../dev/fakes/withDriveFaults';

/** A `MediaStore` on `files`, a Map from names to bytes. */
export function createMemoryMediaStore(files = new Map()) {
  return {
    async put(name, bytes) {
      files.set(name, bytes.slice());
    },
    get: async (name) => files.get(name)?.slice() ?? null,
    list: async () => [...files.keys()],
    async remove(name) {
      files.delete(name);
    },
  };
}

/** The `drive` adapter in memory. Devices that share `files` share a drive. Set `fault` as in `withDriveFaults`. */
export function createTestDrive(files = new Map()) {
  const mediaStore = withDriveFaults(createMemoryMediaStore(files), () => drive.fault);
  const drive = {
    files,
    fault: null,
    pickLocation: async () => ({ id: 'test-drive', name: 'Nibfolio' }),
    openMediaStore: () => mediaStore,
  };
  return drive;
}

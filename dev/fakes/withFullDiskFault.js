import { faults } from './faults';

/** Returns `fileStore` with writes that fail while the `isDiskFull` fault is on. */
export function withFullDiskFault(fileStore) {
  const failingMethods = ['write', 'append', 'importFile'].map((name) => [
    name,
    async (...methodArguments) => {
      if (faults.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
      return fileStore[name](...methodArguments);
    },
  ]);
  return { ...fileStore, ...Object.fromEntries(failingMethods) };
}

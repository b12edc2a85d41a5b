import { AppError } from '../../utils/AppError';

const FAULT_PROBABILITIES = { unreachable: 0.02, full: 0.02, truncated: 0.05, unlisted: 0.06 };

/** A drive in memory whose every call may fail, be cut short or list files late, until `stopFaults`. */
export function createSimulatedDrive(random) {
  const files = new Map();
  let hasFaults = true;
  let writeCount = 0;
  const hasFault = (name) => hasFaults && random() < FAULT_PROBABILITIES[name];
  const truncateBytes = (bytes) => bytes.slice(0, random() * bytes.length);

  function throwOnFault(name) {
    if (hasFault(name)) throw new AppError(`drive-${name}`, `simulated drive fault "${name}"`);
  }

  /** `runStep()` is awaited wherever the device can be killed. */
  function openMediaStore(runStep) {
    return {
      async put(name, bytes) {
        await runStep();
        throwOnFault('unreachable');
        writeCount += 1;
        files.set(name, truncateBytes(bytes));
        await runStep();
        throwOnFault('full');
        if (!hasFault('truncated')) files.set(name, bytes);
        await runStep();
      },
      async get(name) {
        await runStep();
        throwOnFault('unreachable');
        const bytes = files.get(name) ?? null;
        return bytes && hasFault('truncated') ? truncateBytes(bytes) : bytes;
      },
      async list() {
        await runStep();
        throwOnFault('unreachable');
        return [...files.keys()].filter(() => !hasFault('unlisted'));
      },
      async remove(name) {
        await runStep();
        throwOnFault('unreachable');
        writeCount += 1;
        files.delete(name);
      },
    };
  }

  return {
    openMediaStore,
    getWriteCount: () => writeCount,
    stopFaults() {
      hasFaults = false;
    },
    /** Deletes every file, or about half of them. */
    deleteFiles() {
      const probability = random() < 0.5 ? 1 : 0.5;
      [...files.keys()].filter(() => random() < probability).forEach((name) => files.delete(name));
    },
  };
}

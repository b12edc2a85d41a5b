import { openSyncDevice } from './openSyncDevice';

const COMPACTION = { minBatchCount: 3 };

/** Launches a device whose process can be killed at any step of its disk and drive operations. */
export async function launchSimulatedDevice({ disk, drive, deviceId, clock }) {
  let remainingStepCount = Infinity;
  let reportKill;

  /** Returns a promise that never settles once the process is killed. */
  function runStep() {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) return undefined;
    reportKill();
    return new Promise(() => {});
  }

  const writeMethods = ['write', 'append', 'rename', 'remove'].map((name) => [
    name,
    async (path, content) => {
      const isPartialWrite = remainingStepCount === 0 && ['write', 'append'].includes(name);
      if (isPartialWrite) disk[name](path, content.slice(0, content.length / 2));
      return runStep() ?? disk[name](path, content);
    },
  ]);
  const fileStore = { ...disk, ...Object.fromEntries(writeMethods) };
  const mediaStore = drive.openMediaStore(runStep);

  return {
    ...(await openSyncDevice({ fileStore, deviceId, clock, mediaStore, compaction: COMPACTION })),
    disk,

    /** Kills the process `stepCount` steps into `task()`, or as soon as that ends. */
    async killDuring(task, stepCount) {
      remainingStepCount = stepCount;
      const kill = new Promise((resolve) => {
        reportKill = resolve;
      });
      await Promise.race([task(), kill]);
      remainingStepCount = -1;
    },
  };
}

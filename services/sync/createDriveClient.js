import { millisecondsInWeek } from 'date-fns/constants';

import { parseListing } from './driveNames';
import { putVerified } from './putVerified';
import { computeChecksum } from '../../utils/checksum';

const MAX_CONSECUTIVE_READ_FAILURE_COUNT = 3;

/** Verified transfers for one run. `uploadMarkers` holds the names of the uploads that have not finished. */
export function createDriveClient({ mediaStore, store, ledger, uploadMarkers, clock }) {
  const incompleteTimes = ledger.getIncompleteTimes();
  let readFailureCount = 0;

  /** One file that the provider cannot deliver must not hold up the others. */
  async function readBytes(name) {
    try {
      const bytes = await mediaStore.get(name);
      readFailureCount = 0;
      return bytes;
    } catch (error) {
      readFailureCount += 1;
      if (error.code !== 'drive-unreachable' || readFailureCount > MAX_CONSECUTIVE_READ_FAILURE_COUNT)
        throw error;
      return null;
    }
  }

  return {
    removeFile: mediaStore.remove,

    /** Removes what this device's interrupted uploads left behind, and returns the parsed listing. */
    async listFiles() {
      for (const name of uploadMarkers.list()) {
        await mediaStore.remove(name);
        uploadMarkers.delete(name);
      }
      const names = await mediaStore.list();
      for (const name of Object.keys(incompleteTimes)) {
        if (!names.includes(name)) delete incompleteTimes[name];
      }
      return parseListing(names);
    },

    /** Resolves to the bytes of a listed file, or to null if it has not arrived whole. */
    async downloadFile({ name, checksum }) {
      const bytes = await readBytes(name);
      if (!bytes) return null;
      if ((await computeChecksum(bytes)) === checksum) {
        delete incompleteTimes[name];
        return bytes;
      }
      incompleteTimes[name] ??= clock.now();
      // A file that stays damaged is removed, which makes each device that has its contents upload them.
      if (clock.now() - incompleteTimes[name] > millisecondsInWeek) await mediaStore.remove(name);
      return null;
    },

    async uploadFile(name, bytes) {
      uploadMarkers.add(name);
      // This also saves every revision in `bytes`. If a crash lost one, its counter would be used twice.
      await store.flush();
      await putVerified(mediaStore, name, bytes);
      uploadMarkers.delete(name);
    },
  };
}

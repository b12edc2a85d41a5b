import { format } from 'date-fns/format';

import { applyRestorePlan } from './applyRestorePlan';
import { planVolumes, sumSizes, VOLUME_BYTE_COUNT } from './archiveLayout';
import { createProgressReporter, scaleProgress } from './createProgressReporter';
import { parseDriveBackups, removeVolumes, uploadVolumes } from './driveBackups';
import { assertArchiveSize, extractBackup } from './extractBackup';
import { planRestore } from './planRestore';
import { finishInterruptedRestore } from './restoreJournal';
import { stageLibrary } from './stageLibrary';
import { writeVolume } from './writeVolume';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';
import { openPersistentState } from '../storage/openPersistentState';
import { guardMediaStore } from '../sync/guardMediaStore';

/** In the cache. It is emptied at launch and not after sharing, because the receiving app may read late. */
const SHARED_DIRECTORY = 'backups';
const BACKUP_ID_LENGTH = 8;
const EXTRACTION_FRACTION = 0.8;

const DEFAULT_STATE = {
  /** The `DriveLocation` that the user picked for backups. Without one, sync's is used. */
  location: null,
  /** `{backupId, createdAt, size, isDeleted?}` of the last backup that was saved to a directory. */
  lastBackup: null,
  /** `{createdAt, size}` of a later zip for the share sheet, which does not report whether it was saved. */
  lastArchive: null,
  /** Backups whose upload this device began and did not complete. */
  unfinishedIds: [],
};

/**
 * Backs up and restores the library. Each has two steps, with the user's decision between them: a draft is
 * prepared and then saved, and a restore is planned and then applied. Pass every draft and plan to
 * `discardFiles` in the end. `progress` is the `{onProgress, signal}` of `runWithProgress`.
 */
export async function openBackups(
  adapters,
  { store, library, media, settings },
  volumeByteCount = VOLUME_BYTE_COUNT,
) {
  const { fileStore, cacheStore, keyValueStore, drive, sharing, clock } = adapters;
  const services = { store, library, media, fileStore, clock };
  const state = await openPersistentState(keyValueStore, 'backups', { defaults: DEFAULT_STATE });
  await cacheStore.remove(SHARED_DIRECTORY);
  await finishInterruptedRestore(services).catch((error) => console.warn('cannot finish the restore', error));

  const getLocation = () => state.getState().location ?? settings.getState().syncLocation;
  // A canceled upload still has to remove its volumes, so the guard only adds timeouts.
  const openMediaStore = () => guardMediaStore(drive.openMediaStore(getLocation()), () => false);

  /** Resolves to the result of `task(directory)`. The directory is removed if that fails, and at launch. */
  async function runInNewDirectory(task) {
    const directory = media.createStagingPath('backup');
    try {
      return await task(directory);
    } catch (error) {
      await fileStore.remove(directory);
      throw error;
    }
  }

  /** `readFile(file, directory)` resolves to the bytes of one of `files`. */
  function planFromArchives(files, readFile, progress) {
    return runInNewDirectory(async (directory) => {
      const reportProgress = createProgressReporter(progress);
      const sources = files.map((file) => ({ ...file, readBytes: () => readFile(file, directory) }));
      const reportExtraction = scaleProgress(reportProgress, 0, EXTRACTION_FRACTION);
      const backup = await extractBackup(services, { sources, directory }, reportExtraction);
      return planRestore(services, backup, scaleProgress(reportProgress, EXTRACTION_FRACTION, 1));
    });
  }

  async function readPickedFile({ uri }, directory) {
    const path = `${directory}/picked.zip`;
    await fileStore.importFile(uri, path);
    // A drive on Android may not report the size of a picked file.
    assertArchiveSize(await fileStore.getSize(path));
    return fileStore.readBytes(path).finally(() => fileStore.remove(path));
  }

  async function readDriveFile({ name }) {
    const bytes = await openMediaStore().get(name);
    if (!bytes) throw new AppError('backup-removed', `"${name}" is no longer on the drive`);
    return bytes;
  }

  return {
    /** Zustand store of the fields of `DEFAULT_STATE`. */
    state,
    getLocation,
    discardFiles: ({ directory }) => fileStore.remove(directory),

    /** Lets the user pick the directory for backups. Resolves to whether they picked one. */
    async chooseLocation() {
      const location = await drive.pickLocation();
      if (location) state.setState({ location });
      return location !== null;
    },

    /** Resolves to a draft: the summary of `stageLibrary`, its `volumes` and their uncompressed `size`. */
    prepareBackup(progress) {
      return runInNewDirectory(async (directory) => {
        const header = { backupId: createId().slice(0, BACKUP_ID_LENGTH), createdAt: clock.now(), directory };
        const { files, ...summary } = await stageLibrary(
          services,
          directory,
          createProgressReporter(progress),
        );
        return { ...header, ...summary, size: sumSizes(files), volumes: planVolumes(files, volumeByteCount) };
      });
    },

    async saveToDrive(draft, progress) {
      const { backupId, createdAt } = draft;
      const { unfinishedIds } = state.getState();
      const reportProgress = createProgressReporter(progress);
      state.setState({ unfinishedIds: [...unfinishedIds, backupId] });
      const size = await uploadVolumes({ fileStore, mediaStore: openMediaStore(), draft, reportProgress });
      state.setState({
        unfinishedIds: unfinishedIds.filter((id) => id !== backupId),
        lastBackup: { backupId, createdAt, size },
        lastArchive: null,
      });
    },

    /** Zips a `draft` of one volume, and resolves to the argument of `shareArchive`. */
    async createArchive(draft, progress) {
      const { createdAt, volumes } = draft;
      if (volumes.length > 1) throw new Error(`a draft of ${volumes.length} volumes is not one archive`);
      const fileName = `Nibfolio backup ${format(createdAt, 'yyyy-MM-dd HH.mm')}.zip`;
      const path = `${SHARED_DIRECTORY}/${createId()}/${fileName}`;
      const writeBlock = (block) => cacheStore.append(path, block);
      const reportProgress = createProgressReporter(progress);
      await writeVolume({ fileStore, draft, volumeIndex: 0, writeBlock, reportProgress }).catch(
        async (error) => {
          await cacheStore.remove(path);
          throw error;
        },
      );
      return { path, fileName, createdAt };
    },

    async shareArchive({ path, fileName, createdAt }) {
      const size = await cacheStore.getSize(path);
      await sharing.shareFile({ uri: await cacheStore.getUri(path), fileName, mimeType: 'application/zip' });
      state.setState({ lastArchive: { createdAt, size } });
    },

    /** Resolves to the result of `parseDriveBackups`. */
    listDriveBackups: async () =>
      parseDriveBackups(await openMediaStore().list(), state.getState().unfinishedIds),

    async deleteDriveBackup({ backupId, names }) {
      await removeVolumes(openMediaStore(), names);
      const { lastBackup } = state.getState();
      if (lastBackup?.backupId === backupId)
        state.setState({ lastBackup: { ...lastBackup, isDeleted: true } });
    },

    /** Verifies the `PickedFile`s of one backup, and resolves to the result of `planRestore`. */
    planFromFiles: (files, progress) => planFromArchives(files, readPickedFile, progress),

    /** Like `planFromFiles`, for one of `listDriveBackups`. */
    async planFromDrive({ names, volumeCount }, progress) {
      if (names.length < volumeCount)
        throw new AppError('backup-incomplete', `the drive has ${names.length} of ${volumeCount} volumes`);
      const files = names.map((name) => ({ name }));
      return planFromArchives(files, readDriveFile, progress);
    },

    applyPlan: (plan, options) => applyRestorePlan(services, plan, options),
  };
}

import { createEmitter } from '../../utils/createEmitter';
import { createId } from '../../utils/createId';

export const MEDIA_DIRECTORY = 'media';
const STAGING_DIRECTORY = 'staging';

/**
 * Manages PDFs, images and audio: immutable files that records refer to by relative name. A file is
 * written under `staging/`, which is emptied at launch, and renamed into `media/` when it is complete.
 */
export async function openMediaFiles(fileStore) {
  const emitter = createEmitter();
  const newFileNames = new Set();
  const retainedLists = new Set();
  await fileStore.remove(STAGING_DIRECTORY);

  function createStagingPath(extension) {
    return `${STAGING_DIRECTORY}/${createId()}.${extension}`;
  }

  /** Moves the complete file at `stagingPath` to `fileName`, and returns that name for a record. */
  async function commitFile(stagingPath, fileName = stagingPath.replace(STAGING_DIRECTORY, MEDIA_DIRECTORY)) {
    newFileNames.add(fileName);
    await fileStore.rename(stagingPath, fileName);
    emitter.emit(fileName);
    return fileName;
  }

  return {
    createStagingPath,
    commitFile,
    /** Calls the listener with the name of each file that becomes available. */
    subscribe: emitter.subscribe,
    /** Returns whether the file was committed since launch. */
    isNewFile: (fileName) => newFileNames.has(fileName),
    isRetained: (fileName) => [...retainedLists].some((fileNames) => fileNames.includes(fileName)),
    /** For `removeUnreferencedMedia`, since any number of records may share a file. */
    removeFile: (fileName) => fileStore.remove(fileName),

    /** Keeps `fileNames` from being removed while `task()` runs, and resolves to its result. */
    withRetainedFiles(fileNames, task) {
      retainedLists.add(fileNames);
      return task().finally(() => retainedLists.delete(fileNames));
    },

    async listFileNames() {
      return (await fileStore.list(MEDIA_DIRECTORY)).map((name) => `${MEDIA_DIRECTORY}/${name}`);
    },

    /** Stores `bytes` as a new media file and returns its name. */
    async saveBytes(bytes, extension) {
      const stagingPath = createStagingPath(extension);
      await fileStore.write(stagingPath, bytes);
      return commitFile(stagingPath);
    },
  };
}

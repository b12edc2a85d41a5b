const ROOT_DIRECTORY = 'search';
/** Increase it when tokenization, documents or shards change. The files of other versions are removed. */
const FORMAT_VERSION = '1';
const MANIFESTS_DIRECTORY = `${ROOT_DIRECTORY}/${FORMAT_VERSION}/manifests`;
const ENTRIES_DIRECTORY = `${ROOT_DIRECTORY}/${FORMAT_VERSION}/entries`;

async function removeOtherFiles(cacheStore, directory, isRetained) {
  for (const name of await cacheStore.list(directory)) {
    if (!isRetained(name)) await cacheStore.remove(`${directory}/${name}`);
  }
}

/**
 * The cache files of one source. An entry is `{fingerprint, value}`. A notebook's manifest lists the
 * entries that are its shards, and exists only while they are up to date.
 */
export function createIndexFiles(cacheStore, sourceName) {
  const manifestsDirectory = `${MANIFESTS_DIRECTORY}/${sourceName}`;
  const entriesDirectory = `${ENTRIES_DIRECTORY}/${sourceName}`;

  /** Resolves to null if the system has deleted the file, or a kill has truncated it. */
  function readJson(path) {
    return cacheStore
      .readText(path)
      .then(JSON.parse)
      .catch(() => null);
  }

  /** Resolves to whether the file was written. On a full disk, search continues from memory. */
  async function writeJson(path, value) {
    try {
      await cacheStore.write(path, JSON.stringify(value));
      return true;
    } catch (error) {
      console.warn(`cannot write ${path}`, error);
      return false;
    }
  }

  function removeManifest(notebookId) {
    return cacheStore.remove(`${manifestsDirectory}/${notebookId}`);
  }

  return {
    listIndexedIds: () => cacheStore.list(manifestsDirectory),
    readManifest: (notebookId) => readJson(`${manifestsDirectory}/${notebookId}`),
    writeManifest: (notebookId, names) => writeJson(`${manifestsDirectory}/${notebookId}`, names),
    removeManifest,
    readEntry: (notebookId, name) => readJson(`${entriesDirectory}/${notebookId}/${name}`),
    writeEntry: (notebookId, name, entry) => writeJson(`${entriesDirectory}/${notebookId}/${name}`, entry),
    retainEntries: (notebookId, isRetainedName) =>
      removeOtherFiles(cacheStore, `${entriesDirectory}/${notebookId}`, isRetainedName),

    async removeNotebook(notebookId) {
      await removeManifest(notebookId);
      await cacheStore.remove(`${entriesDirectory}/${notebookId}`);
    },

    async retainNotebooks(isRetainedId) {
      await removeOtherFiles(cacheStore, ROOT_DIRECTORY, (name) => name === FORMAT_VERSION);
      await removeOtherFiles(cacheStore, manifestsDirectory, isRetainedId);
      await removeOtherFiles(cacheStore, entriesDirectory, isRetainedId);
    },
  };
}

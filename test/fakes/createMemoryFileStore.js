function toBytes(content) {
  return new Uint8Array(Buffer.from(content));
}

/** A `FileStore` in memory. `files` maps paths to bytes, and `externalFiles` maps importable URIs to bytes. */
export function createMemoryFileStore(files = new Map()) {
  const externalFiles = new Map();

  function getBytes(path) {
    if (!files.has(path)) throw new Error(`file "${path}" does not exist`);
    return files.get(path);
  }

  function findPaths(path) {
    return [...files.keys()].filter(
      (filePath) => path === '' || filePath === path || filePath.startsWith(`${path}/`),
    );
  }

  return {
    files,
    externalFiles,
    readText: async (path) => Buffer.from(getBytes(path)).toString(),
    readBytes: async (path) => getBytes(path).slice(),
    readRange: async (path, offset, length) => getBytes(path).slice(offset, offset + length),
    readRanges: async (path, ranges) =>
      ranges.map(({ offset, length }) => getBytes(path).slice(offset, offset + length)),
    async write(path, content) {
      files.set(path, toBytes(content));
    },
    async append(path, content) {
      files.set(path, toBytes(Buffer.concat([files.get(path) ?? toBytes(''), toBytes(content)])));
    },
    async rename(sourcePath, targetPath) {
      if (files.has(targetPath)) throw new Error(`targetPath "${targetPath}" exists`);
      files.set(targetPath, getBytes(sourcePath));
      files.delete(sourcePath);
    },
    async importFile(sourceUri, path) {
      files.set(path, toBytes(externalFiles.get(sourceUri)));
    },
    remove: async (path) => findPaths(path).forEach((filePath) => files.delete(filePath)),
    list: async (path) => [
      ...new Set(findPaths(path).map((filePath) => filePath.slice(path.length).split('/').find(Boolean))),
    ],
    async getSize(path) {
      const paths = findPaths(path);
      return paths.length === 0
        ? null
        : paths.reduce((total, filePath) => total + files.get(filePath).length, 0);
    },
    getUri: async (path) => `memory:///${path}`,
  };
}

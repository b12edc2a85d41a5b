import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * Files under one root, addressed by relative paths with forward slashes. Writing creates missing
 * directories. `write` and `append` are not atomic; `rename` is. Reading a missing file rejects.
 *
 * @typedef {object} FileStore
 * @property {(path: string) => Promise<string>} readText
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} readRange Shorter at the end of the file.
 * @property {(path: string, ranges: {offset: number, length: number}[]) => Promise<Uint8Array[]>} readRanges Opens the file once.
 * @property {(path: string, content: string | Uint8Array) => Promise<void>} write
 * @property {(path: string, content: string | Uint8Array) => Promise<void>} append Creates a missing file.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} rename Files only. Rejects if the target exists.
 * @property {(sourceUri: string, path: string) => Promise<void>} importFile Copies a file from outside the store.
 * @property {(path: string) => Promise<void>} remove Removes a file or a directory tree, if it exists.
 * @property {(path: string) => Promise<string[]>} list Names in a directory; empty if it is missing.
 * @property {(path: string) => Promise<number | null>} getSize Bytes of a file or directory tree; null if missing.
 * @property {(path: string) => Promise<string>} getUri A URI for image views and players. Never store it.
 */

function withFileHandle(file, mode, callback) {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

function readFileRanges(file, ranges) {
  return withFileHandle(file, FileMode.ReadOnly, (handle) =>
    ranges.map(({ offset, length }) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  );
}

/**
 * @param [contentUriModule] The module in `modules/content-uri`, which `importFile` needs for an Android content URI.
 * @returns {FileStore}
 */
export function createFileStore(rootDirectory, contentUriModule) {
  // `Paths.join` leaves these characters unescaped, and Android's URI parser rejects them.
  const resolveUri = (path) => Paths.join(rootDirectory, path).replace(/[[\]^]/g, encodeURIComponent);
  const getFile = (path) => new File(resolveUri(path));

  function prepareFile(path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function findEntry(path) {
    const { exists, isDirectory } = Paths.info(resolveUri(path));
    if (!exists) return null;
    return isDirectory ? new Directory(resolveUri(path)) : getFile(path);
  }

  return {
    readText: async (path) => getFile(path).text(),
    readBytes: async (path) => getFile(path).bytes(),
    readRange: async (path, offset, length) => readFileRanges(getFile(path), [{ offset, length }])[0],
    readRanges: async (path, ranges) => readFileRanges(getFile(path), ranges),
    write: async (path, content) => prepareFile(path).write(content),
    async append(path, content) {
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      // On a full disk, iOS raises an Objective-C exception in `write({append: true})`; a handle throws an error.
      withFileHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
    rename: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareFile(targetPath)),
    async importFile(sourceUri, path) {
      // expo-file-system writes an empty file when a provider serves its content through a pipe.
      if (sourceUri.startsWith('content:'))
        await contentUriModule.copyToFile(sourceUri, prepareFile(path).uri);
      else await new File(sourceUri).copy(prepareFile(path));
    },
    remove: async (path) => findEntry(path)?.delete(),
    list: async (path) =>
      findEntry(path)
        ?.list()
        .map((entry) => entry.name) ?? [],
    getSize: async (path) => findEntry(path)?.size ?? null,
    getUri: async (path) => getFile(path).uri,
  };
}
